import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { AppPressable } from '../atoms/app-pressable';
import { AppText } from '../atoms/app-text';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" collapsable={false} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.selection} />}
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'textAccent' : 'textSecondary'}
              align="center"
              maxScale={1.3}
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, isDark }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.hero,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  selection: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: isDark ? colors.surfaceAccent : colors.surface,
    borderColor: isDark ? colors.accent : colors.border,
    boxShadow: shadows.card,
  },
}));
