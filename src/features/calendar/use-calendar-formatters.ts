import { useTranslation } from 'react-i18next';

import { usePanchangNames } from '@/almanac';
import { roundToMinute } from '@/locales/formatters';
import { useFormatters } from '@/locales/use-formatters';
import { useLanguage } from '@/locales/use-language';
import type { TimeRange } from '@/panchang';
import { getZonedDate, MS_PER_MINUTE, parseIsoDate, type IsoDate } from '@/time/zoned-time';

import { getObservanceName, type CalendarDay } from './observances';

export function useCalendarFormatters() {
  const { t } = useTranslation(['calendar', 'common']);
  const language = useLanguage();
  const names = usePanchangNames();
  const { formatDate, formatDayAndMonth, formatMonth, formatTime } = useFormatters();

  /** "October 2027" */
  function formatMonthAndYear(date: IsoDate): string {
    const { year, month } = parseIsoDate(date);
    return `${formatMonth(month)} ${year}`;
  }

  /** "2:34 PM" on `shownDate`, and "1:04 AM, 27 Oct" on any other date. */
  function formatDatedTime(instantMs: number, shownDate: IsoDate, tz: string): string {
    const date = getZonedDate(roundToMinute(instantMs), tz);
    const time = formatTime(instantMs, tz);
    return date === shownDate
      ? time
      : t('datedTime', { time, date: formatDayAndMonth(date, 'short') });
  }

  /** "35 min", "11 h 19 min": the difference between the displayed bounds. */
  function formatDuration({ startMs, endMs }: TimeRange): string {
    const totalMinutes = (roundToMinute(endMs) - roundToMinute(startMs)) / MS_PER_MINUTE;
    const [hourCount, minuteCount] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    const minutes = t('common:minutes', { minuteCount });
    return hourCount === 0 ? minutes : `${t('hours', { count: hourCount })} ${minutes}`;
  }

  /** The accessible name of a day's cell: its date, tithi and observances. */
  function formatDayLabel(day: CalendarDay): string {
    return [
      formatDate(day.date),
      names.getFullTithiName(day.tithi),
      ...day.observances.map((observance) => getObservanceName(observance, day, names, language)),
    ].join(', ');
  }

  return { formatDatedTime, formatDayLabel, formatDuration, formatMonthAndYear };
}
