import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/theme';

import { AppText } from '../atoms/app-text';

interface SectionHeaderProps {
  title: string;
  /** A short figure at the right, such as "3 of 9 ready". */
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="label" color="textSecondary">
          {detail}
        </AppText>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
