import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCueFraction, isRunning, usePlaybackState } from '@/audio';
import { ActionBar, AppPressable, AppText, Icon, IconButton, ProgressRing } from '@/components';
import { isUserTurn } from '@/scripture';
import { usePressThrottle } from '@/services/double-tap';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import type { RepeatPractice } from './use-repeat-practice';

/** A clip and the silence after it. */
const CUES_PER_REPETITION = 2;

const PHASE_APPEARANCES = {
  ready: { icon: 'happy-outline', color: 'textPrimary' },
  listening: { icon: 'ear-outline', color: 'textAccent' },
  repeating: { icon: 'chatbubble-ellipses', color: 'success' },
  paused: { icon: 'pause-circle-outline', color: 'textSecondary' },
  complete: { icon: 'star', color: 'textGold' },
} as const;

function getPhase({ status, isComplete }: RepeatPractice, isRepeating: boolean) {
  if (status === 'idle') return isComplete ? 'complete' : 'ready';
  if (!isRunning(status)) return 'paused';
  return isRepeating ? 'repeating' : 'listening';
}

function PracticePrompt({ practice }: { practice: RepeatPractice }) {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const { requestId, repeatCount, status } = practice;
  const isRepeating = usePlaybackState(requestId, ({ cue }) => isUserTurn(cue));
  const repetitionIndex = usePlaybackState(
    requestId,
    ({ cueIndex }) => Math.floor(cueIndex / CUES_PER_REPETITION) % repeatCount,
  );
  const phase = getPhase(practice, isRepeating);
  const { icon, color } = PHASE_APPEARANCES[phase];
  return (
    <View style={styles.prompt}>
      <Icon name={icon} size={26} color={color} />
      <AppText variant="heading" color={color} maxScale={1.2}>
        {t(`kids.phases.${phase}`)}
      </AppText>
      {status !== 'idle' && repeatCount > 1 && (
        <AppText variant="label" color="textSecondary" maxScale={1.2}>
          {t('labelOfTotal', { label: repetitionIndex + 1, total: repeatCount })}
        </AppText>
      )}
    </View>
  );
}

/** The ring fills during the child's turn. */
function PlayButton({
  practice: { requestId, status, togglePlayback },
}: {
  practice: RepeatPractice;
}) {
  const { t } = useTranslation('audio');
  const styles = useStyles();
  const turnFraction = usePlaybackState(requestId, (state) =>
    isUserTurn(state.cue) ? getCueFraction(state) : 0,
  );
  const runThrottled = usePressThrottle();
  const action = isRunning(status) ? 'pause' : 'play';
  return (
    <ProgressRing size={88} thickness={5} color="success" fraction={turnFraction}>
      <AppPressable
        aria-label={t(action)}
        onPress={() => runThrottled(togglePlayback)}
        style={styles.playButton}
      >
        <Icon name={action} size={34} color="onAccent" />
      </AppPressable>
    </ProgressRing>
  );
}

export function PracticeControls({ practice }: { practice: RepeatPractice }) {
  const { t } = useTranslation('library', { keyPrefix: 'kids' });
  const styles = useStyles();
  const { verses, verseIndex, hasAudio, selectVerse } = practice;
  const runThrottled = usePressThrottle();
  const hasSeveralVerses = verses.length > 1;
  if (!hasAudio && !hasSeveralVerses) return null;

  return (
    <ActionBar style={styles.bar}>
      {hasAudio && <PracticePrompt practice={practice} />}
      <View style={styles.buttons}>
        {hasSeveralVerses && (
          <IconButton
            icon="chevron-back"
            label={t('previousVerse')}
            hasSurface
            size={60}
            disabled={verseIndex === 0}
            onPress={() => runThrottled(() => selectVerse(verseIndex - 1))}
          />
        )}
        {hasAudio && <PlayButton practice={practice} />}
        {hasSeveralVerses && (
          <IconButton
            icon="chevron-forward"
            label={t('nextVerse')}
            hasSurface
            size={60}
            disabled={verseIndex === verses.length - 1}
            onPress={() => runThrottled(() => selectVerse(verseIndex + 1))}
          />
        )}
      </View>
    </ActionBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'column', gap: spacing.sm },
  prompt: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  playButton: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
