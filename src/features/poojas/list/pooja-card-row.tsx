import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/theme';
import type { IsoDate } from '@/time/zoned-time';

import { PoojaCard } from './pooja-card';
import type { PoojaEntry } from './pooja-entries';

const CELL_PADDING = spacing.md / 2;

interface PoojaCardRowProps {
  entries: PoojaEntry[];
  columnCount: number;
  todayDate: IsoDate;
}

export function PoojaCardRow({ entries, columnCount, todayDate }: PoojaCardRowProps) {
  return (
    <View style={styles.row}>
      {entries.map((entry) => (
        <View key={entry.item.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <PoojaCard {...entry} todayDate={todayDate} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.gutter - CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
