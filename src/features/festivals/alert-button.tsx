import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton, showToast } from '@/components';
import { useEnableAlerts, useNotificationPermission } from '@/notifications';
import { usePlatform } from '@/services/services-context';
import { useSetting } from '@/store/use-settings';

/** Turns festival alerts on, or leads to their settings once they are on. */
export function AlertButton() {
  const { t } = useTranslation('festivals');
  const { lifecycle } = usePlatform();
  const enableAlerts = useEnableAlerts();
  const permission = useNotificationPermission();
  const isEnabled = useSetting('notificationsEnabled') && permission?.isGranted !== false;

  async function handleEnable() {
    if (await enableAlerts()) return showToast({ message: t('bell.enabled') });
    showToast({
      message: t('bell.denied'),
      action: { label: t('bell.allow'), onPress: () => void lifecycle.openSystemSettings() },
    });
  }

  return (
    <IconButton
      icon={isEnabled ? 'notifications' : 'notifications-outline'}
      label={t(isEnabled ? 'bell.manage' : 'bell.enable')}
      color="onHero"
      onPress={isEnabled ? () => router.navigate('/settings') : handleEnable}
    />
  );
}
