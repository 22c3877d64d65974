import { MIN_TOUCH_SIZE, radii, type ColorName } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { AppPressable, type AppPressableProps } from './app-pressable';
import { Icon, type IconName } from './icon';

interface IconButtonProps extends Omit<AppPressableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  /** Draws a bordered disc behind the icon. */
  hasSurface?: boolean;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color,
  hasSurface = false,
  size = MIN_TOUCH_SIZE,
  style,
  ...pressableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={label}
      {...pressableProps}
      style={[styles.button, { width: size, height: size }, hasSurface && styles.surface, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
