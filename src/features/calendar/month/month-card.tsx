import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable, AppText, Card } from '@/components';
import { getPakshaTithi } from '@/panchang';
import { radii, spacing, type ColorName } from '@/styles/theme';
import { createThemedStyles, useTheme } from '@/styles/theme-context';
import { parseIsoDate, type IsoDate } from '@/time/zoned-time';

import { CalendarGrid, MAX_CELL_TEXT_SCALE } from '../calendar-grid';
import { ObservanceMark } from '../observance-mark';
import { hasFestival, type CalendarDay } from '../observances';
import { useCalendarFormatters } from '../use-calendar-formatters';

const LEGEND_TYPES = ['festival', 'ekadashi', 'purnima', 'amavasya'] as const;

function getCellColors(
  day: CalendarDay,
  isToday: boolean,
): Record<'fill' | 'date' | 'tithi', ColorName> {
  if (isToday) return { fill: 'accent', date: 'onAccent', tithi: 'onAccent' };
  if (day.ekadashiId) return { fill: 'successSurface', date: 'success', tithi: 'success' };
  if (hasFestival(day)) return { fill: 'surfaceAccent', date: 'textAccent', tithi: 'textAccent' };
  return { fill: 'surface', date: 'textPrimary', tithi: 'textSecondary' };
}

interface MonthCellProps {
  day: CalendarDay;
  isToday: boolean;
  onPress(): void;
}

function MonthCell({ day, isToday, onPress }: MonthCellProps) {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  const { formatDayLabel } = useCalendarFormatters();
  const styles = useStyles();
  const cellColors = getCellColors(day, isToday);
  return (
    <AppPressable
      aria-label={formatDayLabel(day)}
      aria-selected={isToday}
      onPress={onPress}
      style={[styles.cell, { backgroundColor: colors[cellColors.fill] }]}
    >
      <AppText variant="subtitle" color={cellColors.date} maxScale={MAX_CELL_TEXT_SCALE}>
        {parseIsoDate(day.date).day}
      </AppText>
      {day.isPurnima || day.isAmavasya ? (
        <ObservanceMark type={day.isPurnima ? 'purnima' : 'amavasya'} size={17} />
      ) : (
        <AppText variant="caption" color={cellColors.tithi} maxScale={MAX_CELL_TEXT_SCALE}>
          {`${t(`pakshaInitials.${day.paksha}`)} ${getPakshaTithi(day.tithi)}`}
        </AppText>
      )}
      {hasFestival(day) && (
        <ObservanceMark
          type="festival"
          size={9}
          style={[
            styles.festivalMark,
            { backgroundColor: colors[isToday ? 'onAccent' : 'accent'] },
          ]}
        />
      )}
    </AppPressable>
  );
}

interface MonthCardProps {
  monthStart: IsoDate;
  days: CalendarDay[];
  todayDate: IsoDate;
  onSelect(date: IsoDate): void;
}

export function MonthCard({ monthStart, days, todayDate, onSelect }: MonthCardProps) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <CalendarGrid monthStart={monthStart}>
        {days.map((day) => (
          <MonthCell
            key={day.date}
            day={day}
            isToday={day.date === todayDate}
            onPress={() => onSelect(day.date)}
          />
        ))}
      </CalendarGrid>
      <View aria-hidden style={styles.legend}>
        {LEGEND_TYPES.map((type) => (
          <View key={type} style={styles.legendEntry}>
            <ObservanceMark type={type} size={12} />
            <AppText variant="caption" color="textSecondary">
              {type === 'festival' ? t('legend.festival') : t(`terms.${type}.name`)}
            </AppText>
          </View>
        ))}
        <AppText variant="caption" color="textSecondary" align="center">
          {t('legend.pakshas')}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Extends into the gutter, so that each cell is 48 pt wide on a 360 pt screen.
  card: {
    marginHorizontal: -spacing.md,
    paddingHorizontal: 3,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: 2,
    paddingBottom: spacing.xs,
    borderRadius: radii.verse,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  festivalMark: { position: 'absolute', top: 3, right: 2 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: 2,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
