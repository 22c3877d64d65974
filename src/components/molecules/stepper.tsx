import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/theme';

import { AppText } from '../atoms/app-text';
import { IconButton } from '../atoms/icon-button';

interface StepperProps {
  value: number;
  range: { min: number; max: number };
  step?: number;
  /** Defaults to `value`. */
  valueLabel?: string;
  /** Read by screen readers, as is `increaseLabel`. */
  decreaseLabel: string;
  increaseLabel: string;
  onChange(value: number): void;
}

export function Stepper({ value, range, step = 1, onChange, ...labels }: StepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={labels.decreaseLabel}
        hasSurface
        disabled={value <= range.min}
        onPress={() => onChange(Math.max(range.min, value - step))}
      />
      <AppText aria-live="polite" variant="subtitle" maxScale={1.6}>
        {labels.valueLabel ?? value}
      </AppText>
      <IconButton
        icon="add"
        label={labels.increaseLabel}
        hasSurface
        disabled={value >= range.max}
        onPress={() => onChange(Math.min(range.max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
