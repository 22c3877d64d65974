import type { TFunction } from 'i18next';

import type { TimeRange } from '@/panchang';
import {
  getIsoWeekday,
  getZonedTime,
  MS_PER_MINUTE,
  parseIsoDate,
  type IsoDate,
} from '@/time/zoned-time';

type NameLength = 'long' | 'short';

function getDayPeriod(hour: number) {
  if (hour < 4) return 'lateNight';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** Almanacs print the nearest minute, and so does every formatter here. */
export function roundToMinute(instantMs: number): number {
  return Math.round(instantMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** Names come from the translations, since Intl's differ between Hermes on Android and on iOS. */
export function createFormatters(t: TFunction) {
  function getTimeParts(instantMs: number, tz: string) {
    const { hour, minute } = getZonedTime(roundToMinute(instantMs), tz);
    return {
      clock: `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`,
      period: t(`time.periods.${getDayPeriod(hour)}`),
    };
  }

  /** "6:02" */
  function formatClock(instantMs: number, tz: string): string {
    return getTimeParts(instantMs, tz).clock;
  }

  /** "6:02 AM", "सुबह 6:02" */
  function formatTime(instantMs: number, tz: string): string {
    return t('time.withPeriod', getTimeParts(instantMs, tz));
  }

  /** "2:31 – 3:56 PM", "11:19 AM – 12:04 PM" */
  function formatTimeRange({ startMs, endMs }: TimeRange, tz: string): string {
    const [start, end] = [getTimeParts(startMs, tz), getTimeParts(endMs, tz)];
    return start.period === end.period
      ? t('time.withPeriod', { clock: `${start.clock} – ${end.clock}`, period: start.period })
      : `${t('time.withPeriod', start)} – ${t('time.withPeriod', end)}`;
  }

  /** For a narrow column. Hindi names only the first period: "सुबह 11:19 – 12:04". */
  function formatShortTimeRange(range: TimeRange, tz: string): string {
    const [start, end] = [getTimeParts(range.startMs, tz), getTimeParts(range.endMs, tz)];
    if (start.period === end.period) return formatTimeRange(range, tz);
    return t('time.shortRange', { start, end });
  }

  /** `weekday` 1 is Monday. */
  function formatWeekday(weekday: number, length: NameLength = 'long'): string {
    const key = length === 'long' ? 'time.weekdays' : 'time.shortWeekdays';
    return t(key, { returnObjects: true })[weekday - 1] ?? '';
  }

  /** `month` 1 is January. */
  function formatMonth(month: number, length: NameLength = 'long'): string {
    const key = length === 'long' ? 'time.months' : 'time.shortMonths';
    return t(key, { returnObjects: true })[month - 1] ?? '';
  }

  /** "26 October", "26 Oct" */
  function formatDayAndMonth(date: IsoDate, length: NameLength = 'long'): string {
    const { day, month } = parseIsoDate(date);
    return `${day} ${formatMonth(month, length)}`;
  }

  /** "Tuesday, 26 October", "Tue, 26 Oct" */
  function formatDate(date: IsoDate, length: NameLength = 'long'): string {
    return `${formatWeekday(getIsoWeekday(date), length)}, ${formatDayAndMonth(date, length)}`;
  }

  /** Adds the year of `date` to `dateText`, unless it is also the year of `todayDate`. */
  function appendYear(dateText: string, date: IsoDate, todayDate: IsoDate): string {
    const { year } = parseIsoDate(date);
    return year === parseIsoDate(todayDate).year ? dateText : `${dateText} ${year}`;
  }

  /** "640 KB", "2.4 MB", "86 MB" */
  function formatBytes(bytes: number): string {
    const kilobytes = Math.ceil(bytes / 1000);
    if (kilobytes < 1000) return t('kilobytes', { size: kilobytes });
    return t('megabytes', { size: Number((kilobytes / 1000).toFixed(kilobytes < 10_000 ? 1 : 0)) });
  }

  return {
    appendYear,
    formatBytes,
    formatClock,
    formatDate,
    formatDayAndMonth,
    formatMonth,
    formatShortTimeRange,
    formatTime,
    formatTimeRange,
    formatWeekday,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
