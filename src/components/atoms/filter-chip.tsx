import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { AppPressable, type AppPressableProps } from './app-pressable';
import { AppText } from './app-text';
import { TAB_ROLE } from './tab-roles';

interface FilterChipProps extends Omit<AppPressableProps, 'children'> {
  label: string;
  isSelected: boolean;
  maxLabelScale?: number;
}

export function FilterChip({
  label,
  isSelected,
  maxLabelScale,
  style,
  ...pressableProps
}: FilterChipProps) {
  const styles = useStyles();
  return (
    <AppPressable
      role={TAB_ROLE}
      aria-selected={isSelected}
      hitSlop={2}
      {...pressableProps}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onAccent' : 'textSecondary'}
        maxScale={maxLabelScale}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.accent },
}));
