import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, Icon, type IconName } from '@/components';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { IconBadge } from './icon-badge';

export function GroupHeading({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={styles.heading}>
      {title}
    </AppText>
  );
}

interface LinkRowProps {
  icon: IconName;
  title: string;
  value?: string;
  isDestructive?: boolean;
  onPress(): void;
}

/** Opens a screen or a sheet. A `value` that does not fit beside the title goes under it. */
export function LinkRow({ icon, title, value, isDestructive = false, onPress }: LinkRowProps) {
  return (
    <AppPressable
      aria-label={value === undefined ? title : `${title}, ${value}`}
      onPress={onPress}
      style={styles.row}
    >
      <IconBadge icon={icon} isDestructive={isDestructive} />
      <View style={styles.titleAndValue}>
        <AppText variant="bodyMedium" color={isDestructive ? 'warning' : 'textPrimary'}>
          {title}
        </AppText>
        {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
      </View>
      <Icon name="chevron-forward" size={20} color="textSecondary" />
    </AppPressable>
  );
}

interface ControlRowProps {
  icon: IconName;
  /** Omit it for a control that shows its own label. */
  title?: string;
  children: ReactNode;
}

/** Holds its control. With large text the control goes under the title. */
export function ControlRow({ icon, title, children }: ControlRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} />
      <View style={isLargeText || title === undefined ? styles.column : styles.titleAndValue}>
        {title !== undefined && <AppText variant="bodyMedium">{title}</AppText>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs, paddingBottom: 6 },
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  titleAndValue: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  column: { flex: 1, gap: spacing.xs },
});
