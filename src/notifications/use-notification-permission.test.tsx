import { act, renderHook, waitFor } from '@testing-library/react-native';

import { AppProviders } from '@/shell/app-providers';
import { createFakePlatform } from '@test/fakes/fake-platform';

import { useEnableAlerts, useNotificationPermission } from '.';

async function renderPermissionHooks(platform) {
  const { result } = renderHook(
    () => ({ permission: useNotificationPermission(), enableAlerts: useEnableAlerts() }),
    { wrapper: ({ children }) => <AppProviders platform={platform}>{children}</AppProviders> },
  );
  await waitFor(() => expect(result.current?.permission?.isGranted).toBe(false));
  return result;
}

test('the permission is read again on a return to the foreground', async () => {
  const platform = createFakePlatform();
  const result = await renderPermissionHooks(platform);

  await act(async () => platform.lifecycle.setForeground(false));
  platform.notifications.permission = { isGranted: true, canAskAgain: true };
  await act(async () => platform.lifecycle.setForeground(true));

  await waitFor(() => expect(result.current.permission.isGranted).toBe(true));
});

test('the permission reflects the answer to the system prompt', async () => {
  const result = await renderPermissionHooks(createFakePlatform());

  await act(() => result.current.enableAlerts());

  await waitFor(() => expect(result.current.permission.isGranted).toBe(true));
});
