import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ArtId } from '@/styles/artwork';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText } from '@/styles/theme-context';
import { useIsCompactLayout } from '@/styles/use-is-compact-layout';

import { AppText } from '../atoms/app-text';
import { ArchFrame } from '../atoms/arch-frame';
import { Icon, type IconName } from '../atoms/icon';
import { Mandala } from '../atoms/ornaments';

interface EmptyStateProps {
  artId: ArtId;
  badgeIcon?: IconName;
  title: string;
  message: string;
  /** The action that leads out of this state. */
  children?: ReactNode;
}

export function EmptyState({ artId, badgeIcon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  const hasMandala = !useIsLargeText();
  const [mandalaSize, archWidth] = useIsCompactLayout() ? [170, 100] : [290, 150];
  return (
    <View>
      <View style={[styles.picture, hasMandala && { height: mandalaSize + spacing.lg }]}>
        {hasMandala && <Mandala size={mandalaSize} />}
        <View>
          <ArchFrame artId={artId} width={archWidth} />
          {badgeIcon && (
            <View style={styles.badge}>
              <Icon name={badgeIcon} size={26} color="textAccent" />
            </View>
          )}
        </View>
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  picture: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm },
  badge: {
    position: 'absolute',
    right: -22,
    bottom: -14,
    padding: 13,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  actions: { gap: spacing.sm, marginTop: spacing.gutter },
}));
