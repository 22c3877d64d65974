import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

const STEPS = ['language', 'location', 'reminders'] as const;
export type OnboardingStep = (typeof STEPS)[number];

export function StepIndicator({ currentStep }: { currentStep: OnboardingStep }) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const label = t('progress', {
    stepNumber: STEPS.indexOf(currentStep) + 1,
    stepCount: STEPS.length,
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {STEPS.map((step) => (
        <View key={step} style={[styles.dot, step === currentStep && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: 6, paddingVertical: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radii.full, backgroundColor: colors.borderStrong },
  currentDot: { width: 24, backgroundColor: colors.accent },
}));
