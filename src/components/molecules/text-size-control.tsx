import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { createThemedStyles, SystemFontScaleContext } from '@/styles/theme-context';

import { AppPressable } from '../atoms/app-pressable';
import { AppText, MAX_TEXT_SCALE } from '../atoms/app-text';
import { Icon } from '../atoms/icon';
import { LiveText } from '../atoms/live-region';

const STEP_PERCENT = 10;

interface TextSizeControlProps {
  fontScale: number;
  range: { min: number; max: number };
  onChange(fontScale: number): void;
}

/** Ends at the first step that reaches MAX_TEXT_SCALE, since a larger one changes nothing. */
function listStepPercents(range: TextSizeControlProps['range'], systemScale: number): number[] {
  const percents = [];
  for (
    let percent = Math.round(range.min * 100);
    percent / 100 <= range.max;
    percent += STEP_PERCENT
  ) {
    percents.push(percent);
    if ((percent / 100) * systemScale >= MAX_TEXT_SCALE) break;
  }
  return percents;
}

/** Two buttons, which unlike a slider need no steady drag, around one segment per size. */
export function TextSizeControl({ fontScale, range, onChange }: TextSizeControlProps) {
  const { t } = useTranslation('common', { keyPrefix: 'textSize' });
  const styles = useStyles();
  const percents = listStepPercents(range, useContext(SystemFontScaleContext));
  const currentPercent = Math.min(Math.round(fontScale * 100), Math.max(...percents));
  const smallerPercent = percents.filter((percent) => percent < currentPercent).at(-1);
  const largerPercent = percents.find((percent) => percent > currentPercent);

  function renderStepButton(labelKey: 'smaller' | 'larger', newPercent: number | undefined) {
    const isLarger = labelKey === 'larger';
    return (
      <AppPressable
        aria-label={t(labelKey)}
        disabled={newPercent === undefined}
        onPress={() => newPercent && onChange(newPercent / 100)}
        style={styles.button}
      >
        <AppText variant={isLarger ? 'heading' : 'bodyStrong'} color="textAccent" maxScale={1.15}>
          {t('sampleLetter')}
        </AppText>
        <Icon name={isLarger ? 'add' : 'remove'} size={18} color="textAccent" />
      </AppPressable>
    );
  }

  return (
    <View style={styles.row}>
      {renderStepButton('smaller', smallerPercent)}
      <View style={styles.meter}>
        <View style={styles.labels}>
          <AppText variant="label" color="textSecondary" maxScale={1.3}>
            {t('title')}
          </AppText>
          <LiveText variant="label" color="textSecondary" maxScale={1.3}>
            {`${currentPercent}%`}
          </LiveText>
        </View>
        <View style={styles.segments}>
          {percents.map((percent) => (
            <View
              key={percent}
              style={[styles.segment, percent <= currentPercent && styles.filledSegment]}
            />
          ))}
        </View>
      </View>
      {renderStepButton('larger', largerPercent)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  meter: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 8, borderRadius: radii.full, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.accent },
  button: {
    width: 54,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceAccent,
  },
}));
