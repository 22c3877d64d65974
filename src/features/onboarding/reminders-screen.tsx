import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components';
import { useEnableAlerts } from '@/notifications';
import { useUpdateSettings } from '@/store/use-settings';

import { FestivalPicture } from './festival-picture';
import { OnboardingPage, PageMessage } from './onboarding-page';

/** The last step. Once `isOnboarded` is set, the root layout replaces onboarding with Today. */
export function RemindersScreen() {
  const { t } = useTranslation('onboarding');
  const enableAlerts = useEnableAlerts();
  const updateSettings = useUpdateSettings();
  const [isRequesting, setIsRequesting] = useState(false);

  async function acceptReminders() {
    setIsRequesting(true);
    await enableAlerts();
    updateSettings({ isOnboarded: true });
  }

  return (
    <OnboardingPage
      step="reminders"
      Picture={FestivalPicture}
      actions={
        <>
          <ActionButton
            icon="notifications"
            label={t('reminders.accept')}
            isBusy={isRequesting}
            onPress={acceptReminders}
          />
          <ActionButton
            variant="text"
            label={t('reminders.decline')}
            onPress={() => updateSettings({ notificationsEnabled: false, isOnboarded: true })}
          />
        </>
      }
    >
      <PageMessage title={t('reminders.title')} message={t('reminders.message')} />
    </OnboardingPage>
  );
}
