import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components';
import { countMalas } from '@/practice/mala';
import { spacing } from '@/styles/theme';

import { DISC_DIAMETER } from '../mala/mala-geometry';
import { getMilestone } from './session-rules';

/** The digits that fit the disc at the full size of the `counter` variant. */
const MAX_DIGIT_COUNT = 3.6;
/** The height of the digits themselves, which is less than their line height. */
const DIGIT_HEIGHT = 88;
const MIN_HINT_SCALE = 0.8;
const MAX_TEXT_SCALE = 1.1;

interface CountReadoutProps {
  totalCount: number;
  goal: number;
  isPaused: boolean;
  /** The mala's scale. It applies to the digits only, so that the captions stay readable. */
  scale: number;
}

export function CountReadout({ totalCount, goal, isPaused, scale }: CountReadoutProps) {
  const { t } = useTranslation('jaap', { keyPrefix: 'counter' });
  const digitScale = scale * Math.min(1, MAX_DIGIT_COUNT / String(totalCount).length);
  const isMalaComplete = getMilestone(totalCount, goal) === 'mala';
  const isSuccess = !isPaused && (isMalaComplete || totalCount >= goal);
  const hasHintLine = scale >= MIN_HINT_SCALE;

  function getCaption() {
    if (isPaused) return t('paused');
    if (totalCount === 0 && !hasHintLine) return t('hint');
    if (isMalaComplete) return t('malaComplete', { count: countMalas(totalCount) });
    return totalCount >= goal ? t('goalReached') : t('ofGoal', { goal });
  }

  return (
    <View style={styles.readout}>
      <View style={[styles.digitBox, { height: DIGIT_HEIGHT * scale }]}>
        <View style={[styles.digits, { transform: [{ scale: digitScale }] }]}>
          <AppText variant="counter" align="center" maxScale={1}>
            {totalCount}
          </AppText>
        </View>
      </View>
      <View style={styles.caption}>
        {isSuccess && <Icon name="checkmark-circle" size={18} color="success" />}
        <AppText
          variant="bodyStrong"
          color={isSuccess ? 'success' : 'textSecondary'}
          maxScale={MAX_TEXT_SCALE}
        >
          {getCaption()}
        </AppText>
      </View>
      {hasHintLine && (
        <AppText
          variant="bodySmall"
          color="textSecondary"
          align="center"
          maxScale={MAX_TEXT_SCALE}
          style={(isPaused || isSuccess) && styles.hiddenHint}
        >
          {t('hint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { width: DISC_DIAMETER },
  digitBox: { alignItems: 'center', justifyContent: 'center' },
  digits: { position: 'absolute', width: 2 * DISC_DIAMETER },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  hiddenHint: { opacity: 0 },
});
