import { View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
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
      {...pressableProps}
      style={[styles.chip, style]}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]} />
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
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  pill: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  selectedPill: { backgroundColor: colors.accent },
}));
