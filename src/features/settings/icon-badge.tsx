import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components';
import { radii } from '@/styles/theme';
import { useTheme } from '@/styles/theme-context';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
  isDestructive?: boolean;
}

export function IconBadge({ icon, size = 38, isDestructive = false }: IconBadgeProps) {
  const { colors } = useTheme();
  const backgroundColor = isDestructive ? colors.warningSurface : colors.surfaceAccent;
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={isDestructive ? 'warning' : 'textAccent'} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
