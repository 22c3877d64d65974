import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { useServices } from '@/services/services-context';
import { useUpdateSettings } from '@/store/use-settings';

import { PERMISSION_QUERY_KEY } from './use-notification-permission';

/**
 * Returns a function that requests the notification permission, stores the answer as
 * `notificationsEnabled` and resolves to it. It reports a failure to the user and never rejects.
 */
export function useEnableAlerts(): () => Promise<boolean> {
  const { platform, queryClient } = useServices();
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();

  return async function enableAlerts() {
    try {
      await platform.notifications.setChannelName(t('alerts.channelName'));
      const permission = await platform.notifications.requestPermission();
      queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
      updateSettings({ notificationsEnabled: permission.isGranted });
      return permission.isGranted;
    } catch {
      showToast({ message: t('alerts.enableFailed') });
      return false;
    }
  };
}
