import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/theme';

import { AppPressable } from '../atoms/app-pressable';
import { AppText } from '../atoms/app-text';
import { Icon } from '../atoms/icon';

interface RadioRowProps {
  title: string;
  detail: string;
  isSelected: boolean;
  /** Lies outside the radio button, so it can be a control. */
  trailing?: ReactNode;
  onSelect(): void;
}

/** One row of a RowGroup that has the `radiogroup` role. */
export function RadioRow({ title, detail, isSelected, trailing, onSelect }: RadioRowProps) {
  return (
    <View style={styles.row}>
      <AppPressable role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.option}>
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={26}
          color={isSelected ? 'accent' : 'borderStrong'}
        />
        <View style={styles.text}>
          <AppText variant="subtitle">{title}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </AppPressable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
