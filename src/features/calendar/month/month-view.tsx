import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { clampDate, usePanchangNames, type PanchangNames } from '@/almanac';
import { useFestivals } from '@/catalog';
import { RowGroup, ScreenScrollView, SectionHeader } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { calculateMonthGrid, type GeoLocation, type MonthGridDay } from '@/panchang';
import { parseIsoDate, type IsoDate } from '@/time/zoned-time';

import { getMonthStart } from '../calendar-dates';
import { DateNavigator } from '../date-navigator';
import { ObservanceRow } from '../observance-row';
import { addObservances } from '../observances';
import { MonthCard } from './month-card';
import { UpcomingFestivals } from './upcoming-festivals';

interface MonthViewProps {
  /** A date in the month that is shown first. */
  date: IsoDate;
  todayDate: IsoDate;
  location: GeoLocation;
  onSelectDate(date: IsoDate): void;
}

/** "Ashvina – Kartika 2084" */
function formatLunarMonths(days: MonthGridDay[], names: PanchangNames): string {
  const boundaryDays = [...days.slice(0, 1), ...days.slice(-1)];
  const months = new Set(boundaryDays.map((day) => names.getMonthName(day, day.tithi)));
  const years = new Set(boundaryDays.map((day) => day.vikramSamvat));
  return `${[...months].join(' – ')} ${[...years].join('–')}`;
}

export function MonthView({ date, todayDate, location, onSelectDate }: MonthViewProps) {
  const { t } = useTranslation('calendar');
  const { formatDate, formatMonth } = useFormatters();
  const names = usePanchangNames();
  const festivals = useFestivals();
  const [shownDate, setShownDate] = useState(date);
  const monthStart = getMonthStart(shownDate);
  const days = useMemo(() => {
    const { year, month } = parseIsoDate(shownDate);
    return addObservances(calculateMonthGrid(year, month, location), festivals, location);
  }, [shownDate, festivals, location]);

  return (
    <ScreenScrollView>
      <DateNavigator
        date={shownDate}
        subtitle={formatLunarMonths(days, names)}
        previousLabel={t('steps.previousMonth')}
        nextLabel={t('steps.nextMonth')}
        onStep={(direction) => setShownDate(clampDate(getMonthStart(shownDate, direction)))}
        onPickDate={onSelectDate}
      />
      <MonthCard
        monthStart={monthStart}
        days={days}
        todayDate={todayDate}
        onSelect={onSelectDate}
      />
      {monthStart === getMonthStart(todayDate) && (
        <UpcomingFestivals todayDate={todayDate} location={location} />
      )}
      <SectionHeader
        title={t('monthObservances', { month: formatMonth(parseIsoDate(shownDate).month) })}
      />
      <RowGroup>
        {days.flatMap((day) =>
          day.observances.map((observance, index) => (
            <ObservanceRow
              key={`${day.date}-${index}`}
              observance={observance}
              day={day}
              detail={formatDate(day.date)}
              onPressLunarDay={() => onSelectDate(day.date)}
            />
          )),
        )}
      </RowGroup>
    </ScreenScrollView>
  );
}
