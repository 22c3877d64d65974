import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, AppPressable, AppText, Icon, OptionsSheet } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { countCompletedSteps } from '../rules/player-state';
import type { PlayerProps } from './player-props';

/** Steps before these start collapsed, so that the sheet opens with the current step in view. */
const VISIBLE_EARLIER_STEP_COUNT = 3;

interface StepRowProps {
  stepNumber: number;
  title: string;
  isCurrent: boolean;
  isCompleted: boolean;
  onPress(): void;
}

function StepRow({ stepNumber, title, isCurrent, isCompleted, onPress }: StepRowProps) {
  const { t } = useTranslation('player');
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={t(isCompleted ? 'stepList.completedStep' : 'stepList.step', {
        stepNumber,
        title,
      })}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <View style={[styles.badge, isCurrent && styles.currentBadge]}>
        <AppText variant="label" color={isCurrent ? 'onAccent' : 'textSecondary'} maxScale={1.3}>
          {stepNumber}
        </AppText>
      </View>
      <AppText
        variant={isCurrent ? 'bodyStrong' : 'body'}
        color={isCurrent ? 'textAccent' : 'textPrimary'}
        style={styles.title}
      >
        {title}
      </AppText>
      {isCompleted && <Icon name="checkmark-circle" color="success" />}
    </AppPressable>
  );
}

export function StepListSheet({ session, state, onClose }: PlayerProps & { onClose(): void }) {
  const { t } = useTranslation('player');
  const language = useLanguage();
  const { steps } = state.rite;
  const [firstIndex, setFirstIndex] = useState(state.stepIndex - VISIBLE_EARLIER_STEP_COUNT);
  const counts = { completedCount: countCompletedSteps(state), stepCount: steps.length };

  function selectStep(stepIndex: number) {
    if (stepIndex !== state.stepIndex) session.dispatchAction({ type: 'selectStep', stepIndex });
    onClose();
  }

  return (
    <OptionsSheet
      isOpen
      title={t('stepList.title')}
      subtitle={t('stepList.summary', counts)}
      onClose={onClose}
    >
      <View>
        {firstIndex > 0 && (
          <ActionButton
            variant="text"
            isCompact
            icon="chevron-up"
            label={t('stepList.showEarlier')}
            onPress={() => setFirstIndex(0)}
          />
        )}
        {steps.map(
          (step, stepIndex) =>
            stepIndex >= firstIndex && (
              <StepRow
                key={step.id}
                stepNumber={stepIndex + 1}
                title={step.title[language]}
                isCurrent={stepIndex === state.stepIndex}
                isCompleted={state.completedStepIds.includes(step.id)}
                onPress={() => selectStep(stepIndex)}
              />
            ),
        )}
      </View>
    </OptionsSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  currentRow: { backgroundColor: colors.surfaceAccent },
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  currentBadge: { backgroundColor: colors.accent },
  title: { flex: 1 },
}));
