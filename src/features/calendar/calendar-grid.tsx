import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { spacing } from '@/styles/theme';
import type { IsoDate } from '@/time/zoned-time';

import { splitIntoWeeks, WEEKDAY_COLUMNS } from './calendar-dates';

/** Seven columns must fit the narrowest phone. */
export const MAX_CELL_TEXT_SCALE = 1.25;

interface CalendarGridProps {
  monthStart: IsoDate;
  /** One element for each day of the month. */
  children: ReactElement[];
}

export function CalendarGrid({ monthStart, children }: CalendarGridProps) {
  const { formatWeekday } = useFormatters();
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEKDAY_COLUMNS.map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            maxScale={MAX_CELL_TEXT_SCALE}
            style={styles.column}
          >
            {formatWeekday(weekday, 'short')}
          </AppText>
        ))}
      </View>
      {splitIntoWeeks(monthStart, children).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((cell, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekdays: { paddingVertical: spacing.sm },
  column: { flex: 1 },
});
