import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clampValue } from '@/styles/clamp-value';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { AppPressable } from '../atoms/app-pressable';
import { AppText } from '../atoms/app-text';
import { ProgressBar } from '../atoms/progress';

const STEP_PERCENT = 10;

interface TextSizeControlProps {
  fontScale: number;
  range: { min: number; max: number };
  onChange(fontScale: number): void;
}

export function TextSizeControl({ fontScale, range, onChange }: TextSizeControlProps) {
  const { t } = useTranslation('common', { keyPrefix: 'textSize' });
  const styles = useStyles();
  const percent = Math.round(fontScale * 100);

  function renderStepButton(labelKey: 'smaller' | 'larger', stepPercent: number) {
    const newScale = clampValue((percent + stepPercent) / 100, range.min, range.max);
    return (
      <AppPressable
        aria-label={t(labelKey)}
        disabled={newScale === fontScale}
        onPress={() => onChange(newScale)}
        style={styles.button}
      >
        <AppText variant={stepPercent < 0 ? 'caption' : 'heading'} maxScale={1}>
          {t('sampleLetter')}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <View style={styles.row}>
      {renderStepButton('smaller', -STEP_PERCENT)}
      <View style={styles.meter}>
        <View style={styles.labels}>
          <AppText variant="label" color="textSecondary" maxScale={1.3}>
            {t('title')}
          </AppText>
          <AppText aria-live="polite" variant="label" color="textSecondary" maxScale={1.3}>
            {`${percent}%`}
          </AppText>
        </View>
        <ProgressBar fraction={(fontScale - range.min) / (range.max - range.min)} />
      </View>
      {renderStepButton('larger', STEP_PERCENT)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  meter: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
