import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/styles/theme';
import { useIsLargeText, useTheme } from '@/styles/theme-context';

import { ActionButton } from '../atoms/action-button';
import { AppText } from '../atoms/app-text';
import { Icon, type IconName } from '../atoms/icon';
import { useLiveRegion } from '../atoms/live-region';

const TONE_COLORS = {
  success: { text: 'success', fill: 'successSurface' },
  warning: { text: 'warning', fill: 'warningSurface' },
  info: { text: 'textPrimary', fill: 'surfaceMuted' },
} as const;

interface StatusBannerProps {
  tone: keyof typeof TONE_COLORS;
  title: string;
  detail?: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function StatusBanner({
  tone,
  title,
  detail,
  icon,
  leading,
  trailing,
  action,
  style,
}: StatusBannerProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { text, fill } = TONE_COLORS[tone];
  const liveRegionProps = useLiveRegion(title, { announcesOnMount: tone === 'warning' });
  const actionButton = action && <ActionButton variant="surface" isCompact {...action} />;
  return (
    <View
      {...liveRegionProps}
      collapsable={false}
      style={[styles.banner, { backgroundColor: colors[fill] }, style]}
    >
      <View style={styles.row}>
        {leading ?? (icon && <Icon name={icon} size={24} color={text} />)}
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={text}>
            {title}
          </AppText>
          {detail !== undefined && <AppText variant="bodySmall">{detail}</AppText>}
        </View>
        {trailing}
        {!isLargeText && actionButton}
      </View>
      {isLargeText && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.sm,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
