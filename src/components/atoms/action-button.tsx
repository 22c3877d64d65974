import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing, type ColorName } from '@/styles/theme';
import { useTheme } from '@/styles/theme-context';

import { AppPressable, type AppPressableProps } from './app-pressable';
import { AppText, MAX_BUTTON_TEXT_SCALE } from './app-text';
import { Icon, type IconName } from './icon';

type ButtonVariant = 'primary' | 'tonal' | 'surface' | 'outline' | 'text' | 'destructive' | 'hero';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { label: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { label: 'onAccent', fill: 'accent' },
  tonal: { label: 'textAccent', fill: 'surfaceAccent' },
  surface: { label: 'textAccent', fill: 'surface' },
  outline: { label: 'textPrimary', border: 'borderStrong' },
  text: { label: 'textAccent' },
  destructive: { label: 'surface', fill: 'warning' },
  hero: { label: 'onGradient', fill: 'onHeroAccent' },
};

interface ActionButtonProps extends Omit<AppPressableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A drawing that takes the position of `icon`. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** A 48 pt pill, for use inside a card or a row. */
  isCompact?: boolean;
  isBusy?: boolean;
}

export function ActionButton({
  label,
  variant = 'primary',
  icon,
  leading,
  trailingIcon,
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...pressableProps
}: ActionButtonProps) {
  const { colors } = useTheme();
  const { label: labelColor, fill, border } = VARIANT_COLORS[variant];
  const iconSize = isCompact ? 18 : 22;
  return (
    <AppPressable
      aria-busy={isBusy}
      {...pressableProps}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {!isBusy && (leading ?? (icon && <Icon name={icon} size={iconSize} color={labelColor} />))}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'subtitle'}
        color={labelColor}
        align="center"
        maxScale={MAX_BUTTON_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={labelColor} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compactButton: { minHeight: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2 },
  label: { flexShrink: 1 },
});
