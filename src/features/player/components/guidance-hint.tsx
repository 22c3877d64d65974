import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isRunning, usePlaybackState } from '@/audio';
import { LiveText } from '@/components';
import { spacing } from '@/styles/theme';

import { countRemainingAhutis, getStep, isLastStep, type PlayerState } from '../rules/player-state';
import { isClosingSegment } from '../rules/segment-order';
import type { PlayerProps } from './player-props';

function getHint(t: TFunction<'player'>, state: PlayerState, isAudioRunning: boolean) {
  const { segment } = state;
  const { type, repeatCount = 1 } = getStep(state);
  if (segment.type === 'awaitingUser') {
    return t(isLastStep(state) ? 'hints.awaitingFinish' : 'hints.awaitingNext');
  }
  if (segment.type === 'vow') return t('hints.vow');
  if (type === 'sankalp' && isClosingSegment(segment)) return t('hints.afterVow');
  if (segment.type === 'mantra' && repeatCount > 1) {
    return t('hints.repetition', { repetitionNumber: segment.repetitionIndex + 1, repeatCount });
  }
  if (type !== 'ahuti') return segment.type === 'countdown' ? t('hints.countdown') : null;
  if (countRemainingAhutis(state) === 0) return t('hints.ahutisOffered');
  return t(state.isHandsFree && isAudioRunning ? 'hints.guidedAhuti' : 'hints.manualAhuti');
}

/** Says what guidance expects of the user, where the step's own text does not. */
export function GuidanceHint({ session, state }: PlayerProps) {
  const { t } = useTranslation('player');
  const isAudioRunning = usePlaybackState(session.requestId, ({ status }) => isRunning(status));
  const hint = getHint(t, state, isAudioRunning);
  if (hint === null) return null;
  return (
    <LiveText variant="label" color="textGold" align="center" maxScale={1.15} style={styles.hint}>
      {hint}
    </LiveText>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: spacing.sm } });
