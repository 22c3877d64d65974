import { View } from 'react-native';

import { AppPressable, AppText } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';
import { getIsoWeekday, parseIsoDate, type IsoDate } from '@/time/zoned-time';

import { MAX_CELL_TEXT_SCALE } from '../calendar-grid';
import { ObservanceMark } from '../observance-mark';
import type { CalendarDay } from '../observances';
import { useCalendarFormatters } from '../use-calendar-formatters';

interface WeekStripProps {
  days: CalendarDay[];
  selectedDate: IsoDate;
  todayDate: IsoDate;
  onSelect(date: IsoDate): void;
}

export function WeekStrip({ days, selectedDate, todayDate, onSelect }: WeekStripProps) {
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  const { formatDayLabel } = useCalendarFormatters();
  return (
    <View style={styles.strip}>
      {days.map((day) => {
        const isSelected = day.date === selectedDate;
        const [observance] = day.observances;
        return (
          <AppPressable
            key={day.date}
            aria-label={formatDayLabel(day)}
            aria-selected={isSelected}
            onPress={() => onSelect(day.date)}
            style={[
              styles.day,
              day.date === todayDate && styles.today,
              isSelected && styles.selectedDay,
            ]}
          >
            <AppText
              variant="caption"
              color={isSelected ? 'onAccent' : 'textSecondary'}
              maxScale={MAX_CELL_TEXT_SCALE}
            >
              {formatWeekday(getIsoWeekday(day.date), 'short')}
            </AppText>
            <AppText
              variant="subtitle"
              color={isSelected ? 'onAccent' : 'textPrimary'}
              maxScale={MAX_CELL_TEXT_SCALE}
            >
              {parseIsoDate(day.date).day}
            </AppText>
            {observance && !isSelected && (
              <ObservanceMark type={observance.type} size={9} style={styles.mark} />
            )}
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Extends into the gutter, so that each day is 48 pt wide on a 360 pt screen.
  strip: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent },
  selectedDay: { backgroundColor: colors.accent },
  mark: { position: 'absolute', bottom: 2 },
}));
