import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list, without padding. Consecutive items look like one RowGroup. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
