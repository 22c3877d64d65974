import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable, AppText, ProgressBar } from '@/components';
import { FONT_SCALE_RANGE } from '@/store/settings';
import { useSetting, useUpdateSettings } from '@/store/use-settings';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

const STEP_PERCENT = 10;
const { min: MIN_SCALE, max: MAX_SCALE } = FONT_SCALE_RANGE;

export function TextSizeControl() {
  const { t } = useTranslation('library', { keyPrefix: 'options' });
  const styles = useStyles();
  const fontScale = useSetting('fontScale');
  const updateSettings = useUpdateSettings();
  const percent = Math.round(fontScale * 100);

  function renderStepButton(labelKey: 'smallerText' | 'largerText', stepPercent: number) {
    const newScale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, (percent + stepPercent) / 100));
    return (
      <AppPressable
        aria-label={t(labelKey)}
        disabled={newScale === fontScale}
        onPress={() => updateSettings({ fontScale: newScale })}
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
      {renderStepButton('smallerText', -STEP_PERCENT)}
      <View style={styles.meter}>
        <View style={styles.labels}>
          <AppText variant="label" color="textSecondary" maxScale={1.3}>
            {t('textSize')}
          </AppText>
          <AppText aria-live="polite" variant="label" color="textSecondary" maxScale={1.3}>
            {`${percent}%`}
          </AppText>
        </View>
        <ProgressBar fraction={(fontScale - MIN_SCALE) / (MAX_SCALE - MIN_SCALE)} />
      </View>
      {renderStepButton('largerText', STEP_PERCENT)}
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
