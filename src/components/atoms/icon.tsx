import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/styles/theme';
import { useTheme } from '@/styles/theme-context';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
