import { View } from 'react-native';

import { spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText } from '@/styles/theme-context';

import { AppPressable } from '../atoms/app-pressable';
import { AppText } from '../atoms/app-text';
import { Icon } from '../atoms/icon';

interface ChecklistRowProps {
  label: string;
  detail?: string;
  quantity?: string;
  isChecked: boolean;
  onToggle(): void;
}

export function ChecklistRow({ label, detail, quantity, isChecked, onToggle }: ChecklistRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const quantityText = quantity !== undefined && (
    <AppText variant="bodySmall" color="textSecondary" style={!isLargeText && styles.quantity}>
      {quantity}
    </AppText>
  );
  return (
    <AppPressable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={styles.row}>
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="checkmark-sharp" size={20} color="surface" />}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={isChecked ? 'textSecondary' : 'textPrimary'}>
          {label}
        </AppText>
        {isLargeText && quantityText}
        {detail !== undefined && (
          <AppText variant="bodySmall" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {!isLargeText && quantityText}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checkedBox: { borderColor: colors.success, backgroundColor: colors.success },
  text: { flex: 1 },
  quantity: { maxWidth: '32%', textAlign: 'right' },
}));
