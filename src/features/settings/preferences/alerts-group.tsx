import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup, StatusBanner, Stepper, ToggleSwitch } from '@/components';
import { useEnableAlerts, useNotificationPermission } from '@/notifications';
import { usePlatform } from '@/services/services-context';
import { NOTIFY_DAYS_RANGE } from '@/store/settings';
import { useSetting, useUpdateSettings } from '@/store/use-settings';
import { spacing } from '@/styles/theme';

import { ControlRow } from '../setting-rows';

function PermissionBanner() {
  const { t } = useTranslation('settings', { keyPrefix: 'alerts.denied' });
  const { lifecycle } = usePlatform();
  const updateSettings = useUpdateSettings();

  function openSystemSettings() {
    // The alerts then start as soon as the user returns with the permission granted.
    updateSettings({ notificationsEnabled: true });
    void lifecycle.openSystemSettings();
  }

  return (
    <StatusBanner
      tone="warning"
      icon="notifications-off-outline"
      title={t('title')}
      detail={t('detail')}
      action={{ label: t('action'), onPress: openSystemSettings }}
      style={styles.banner}
    />
  );
}

export function AlertsGroup() {
  const { t } = useTranslation('settings', { keyPrefix: 'alerts' });
  const updateSettings = useUpdateSettings();
  const enableAlerts = useEnableAlerts();
  const permission = useNotificationPermission();
  const isEnabled = useSetting('notificationsEnabled');
  const dayCount = useSetting('notifyDaysBefore');
  const [isPromptRefused, setIsPromptRefused] = useState(false);
  // A permission that was never requested is not granted either, and the switch requests it.
  const isDenied =
    permission?.isGranted === false && (!permission.canAskAgain || isEnabled || isPromptRefused);

  async function toggleAlerts(isOn: boolean) {
    if (isOn) setIsPromptRefused(!(await enableAlerts()));
    else updateSettings({ notificationsEnabled: false });
  }

  return (
    <RowGroup>
      {isDenied ? (
        <PermissionBanner />
      ) : (
        <ControlRow icon="notifications">
          <ToggleSwitch
            label={t('switch')}
            detail={dayCount === 0 ? t('sameDay') : t('daysBefore', { count: dayCount })}
            isOn={isEnabled}
            onChange={toggleAlerts}
          />
        </ControlRow>
      )}
      <ControlRow icon="calendar" title={t('leadDays')}>
        <Stepper
          value={dayCount}
          range={NOTIFY_DAYS_RANGE}
          decreaseLabel={t('fewerDays')}
          increaseLabel={t('moreDays')}
          onChange={(notifyDaysBefore) => updateSettings({ notifyDaysBefore })}
        />
      </ControlRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.lg, marginBottom: spacing.md } });
