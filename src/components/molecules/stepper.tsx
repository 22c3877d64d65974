import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/theme';

import { MAX_BUTTON_TEXT_SCALE } from '../atoms/app-text';
import { IconButton } from '../atoms/icon-button';
import { LiveText } from '../atoms/live-region';

interface StepperProps {
  value: number;
  range: { min: number; max: number };
  /** Read by screen readers, as is `increaseLabel`. */
  decreaseLabel: string;
  increaseLabel: string;
  onChange(value: number): void;
}

export function Stepper({ value, range, decreaseLabel, increaseLabel, onChange }: StepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={decreaseLabel}
        hasSurface
        disabled={value <= range.min}
        onPress={() => onChange(value - 1)}
      />
      <LiveText variant="subtitle" maxScale={MAX_BUTTON_TEXT_SCALE}>
        {value}
      </LiveText>
      <IconButton
        icon="add"
        label={increaseLabel}
        hasSurface
        disabled={value >= range.max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
