import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Screen } from '@/components';
import { CityPicker, LOCATION_FAILURES } from '@/features/location';

import { LocationStepHeader } from './location-step-header';
import { StepIndicator } from './step-indicator';
import { useCompleteLocationStep } from './use-complete-location-step';

export function CityScreen() {
  const { t } = useTranslation(['onboarding', 'location']);
  const params = useLocalSearchParams();
  const completeStep = useCompleteLocationStep();
  const failure = LOCATION_FAILURES.find((candidate) => candidate === params.failure);
  const message = t('city.message');

  return (
    <Screen>
      <LocationStepHeader />
      <CityPicker
        introduction={
          <View>
            <AppText role="heading" variant="title">
              {t('city.title')}
            </AppText>
            {/* At a larger scale this pushes the focused field under a small phone's keyboard. */}
            <AppText color="textSecondary" maxScale={1.3}>
              {failure ? `${t(`location:failures.${failure}`)} ${message}` : message}
            </AppText>
          </View>
        }
        progressIndicator={<StepIndicator currentStep="location" />}
        autoFocus
        onConfirm={completeStep}
      />
    </Screen>
  );
}
