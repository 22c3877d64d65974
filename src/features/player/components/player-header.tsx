import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, navigateBack, ScreenHeader } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText } from '@/styles/theme-context';

import type { PlayerState } from '../rules/player-state';

/** With more steps than this, the usual gap would be as wide as a segment. */
const MAX_WIDE_SEGMENT_COUNT = 24;
/** A longer title takes the margin that otherwise centres it against the two actions. */
const MAX_CENTERED_TITLE_LENGTH = 20;

function StepProgress({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  const styles = useStyles();
  const gap = stepCount > MAX_WIDE_SEGMENT_COUNT ? 2 : spacing.xs;
  return (
    <View aria-hidden style={[styles.progress, { gap }]}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
    </View>
  );
}

interface PlayerHeaderProps {
  state: PlayerState;
  onOpenSteps(): void;
  onOpenVoice(): void;
}

export function PlayerHeader({ state, onOpenSteps, onOpenVoice }: PlayerHeaderProps) {
  const { t } = useTranslation(['player', 'common']);
  const styles = useStyles();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { rite, stepIndex } = state;
  const stepCount = rite.steps.length;
  const title = rite.title[language];
  const isCentered = !isLargeText && title.length <= MAX_CENTERED_TITLE_LENGTH;
  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={t('stepPosition', { stepNumber: stepIndex + 1, stepCount })}
        leading={
          <IconButton
            icon="close"
            label={t('common:close')}
            onPress={navigateBack}
            style={isCentered && styles.centeringMargin}
          />
        }
        actions={
          <>
            <IconButton icon="options-outline" label={t('voiceAndPace')} onPress={onOpenVoice} />
            <IconButton icon="list" label={t('stepList.title')} onPress={onOpenSteps} />
          </>
        }
      />
      <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  centeringMargin: { marginRight: MIN_TOUCH_SIZE },
  progress: {
    flexDirection: 'row',
    marginTop: spacing.xs,
    marginBottom: spacing.xs,
    marginHorizontal: spacing.gutter,
  },
  segment: { flex: 1, height: 5, borderRadius: radii.full, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
}));
