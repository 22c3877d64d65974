import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components';
import { useDeviceLocation } from '@/features/location';

import { LocationStepHeader } from './location-step-header';
import { OnboardingPage, PageMessage } from './onboarding-page';
import { SkyPicture } from './sky-picture';
import { useCompleteLocationStep } from './use-complete-location-step';

export function LocationScreen() {
  const { t } = useTranslation(['onboarding', 'location']);
  const completeStep = useCompleteLocationStep();
  const { isLocating, requestLocation } = useDeviceLocation((result) => {
    if ('location' in result) completeStep(result.location);
    else router.navigate({ pathname: '/onboarding/city', params: { failure: result.failure } });
  });

  return (
    <OnboardingPage
      step="location"
      Picture={SkyPicture}
      header={<LocationStepHeader />}
      actions={
        <>
          <ActionButton
            icon="navigate"
            label={t('location:useMyLocation')}
            isBusy={isLocating}
            onPress={requestLocation}
          />
          <ActionButton
            variant="text"
            label={t('location.typeCity')}
            onPress={() => router.navigate('/onboarding/city')}
          />
        </>
      }
    >
      <PageMessage title={t('location.title')} message={t('location.message')} />
    </OnboardingPage>
  );
}
