import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable, AppText, ScreenHeader } from '@/components';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/theme';

import { useCompleteLocationStep } from './use-complete-location-step';

export function LocationStepHeader() {
  const { t } = useTranslation('onboarding');
  const completeStep = useCompleteLocationStep();
  return (
    <ScreenHeader
      actions={
        // A text ActionButton's accent colour lacks contrast on the sky.
        <AppPressable onPress={() => completeStep(null)} style={styles.skipButton}>
          <AppText variant="bodyStrong" maxScale={1.3}>
            {t('location.skip')}
          </AppText>
        </AppPressable>
      }
    />
  );
}

const styles = StyleSheet.create({
  skipButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
