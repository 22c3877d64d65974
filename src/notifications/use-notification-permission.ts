import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { NotificationPermission } from '@/platform/platform-services';
import { usePlatform } from '@/services/services-context';

export const PERMISSION_QUERY_KEY = ['notification-permission'];

/**
 * Undefined until the first read. It is read again on each return to the foreground, since the user
 * can change it in the system settings.
 */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { lifecycle, notifications } = usePlatform();
  const { data: permission, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });

  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (isForeground) void refetch();
      }),
    [lifecycle, refetch],
  );

  return permission;
}
