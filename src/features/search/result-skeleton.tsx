import { StyleSheet, View } from 'react-native';

import { RowGroup, Skeleton } from '@/components';
import { radii, spacing } from '@/styles/theme';

const TITLE_WIDTHS = ['72%', '56%', '64%'] as const;

/** The layout of one collapsed group of results. */
export function ResultSkeleton() {
  return (
    <View style={styles.group}>
      <Skeleton height={22} width={88} />
      <RowGroup>
        {TITLE_WIDTHS.map((titleWidth) => (
          <View key={titleWidth} style={styles.row}>
            <Skeleton height={48} width={48} borderRadius={radii.full} />
            <View style={styles.text}>
              <Skeleton height={16} width={titleWidth} />
              <Skeleton height={12} width="40%" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, paddingTop: spacing.md },
  row: { height: 68, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
