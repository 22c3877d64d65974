import {
  formatIsoDate,
  getUtcMidnightMs,
  getUtcOffsetMinutes,
  getZonedInstantMs,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type IsoDate,
} from '@/time/zoned-time';

import { BoundedCache } from './bounded-cache';
import type { TimeRange } from './time-range';

/** A civil date as the number of days since 1970-01-01. */
export type EpochDay = number;
/** Both bounds are inclusive. */
export type DayRange = { firstDay: EpochDay; lastDay: EpochDay };

const MS_PER_WEEK = 7 * MS_PER_DAY;
const weeklyOffsetCache = new BoundedCache<string, number>(128);

export function toEpochDay(date: IsoDate): EpochDay {
  return getUtcMidnightMs(date) / MS_PER_DAY;
}

export function toIsoDate(epochDay: EpochDay): IsoDate {
  return formatIsoDate({ year: 1970, month: 1, day: 1 + epochDay });
}

/** `month` is 1 to 12. Throws a RangeError for an invalid `year` or `month`. */
export function getMonthRange(year: number, month: number): DayRange {
  if (!Number.isInteger(year) || year < 1 || year > 9998) {
    throw new RangeError(`year must be an integer from 1 to 9998, received ${year}`);
  }
  if (!Number.isInteger(month) || month < 1 || month > 12) {
    throw new RangeError(`month must be an integer from 1 to 12, received ${month}`);
  }
  return {
    firstDay: toEpochDay(formatIsoDate({ year, month, day: 1 })),
    lastDay: toEpochDay(formatIsoDate({ year, month: month + 1, day: 1 })) - 1,
  };
}

export function getYearRange(year: number): DayRange {
  return { firstDay: getMonthRange(year, 1).firstDay, lastDay: getMonthRange(year, 12).lastDay };
}

export function containsDay(range: DayRange, epochDay: EpochDay): boolean {
  return range.firstDay <= epochDay && epochDay <= range.lastDay;
}

export function intersectDayRanges(first: DayRange, second: DayRange): DayRange {
  return {
    firstDay: Math.max(first.firstDay, second.firstDay),
    lastDay: Math.min(first.lastDay, second.lastDay),
  };
}

function getWeeklyOffsetMinutes(weekIndex: number, tz: string): number {
  return weeklyOffsetCache.getOrCompute(`${weekIndex},${tz}`, () =>
    getUtcOffsetMinutes(weekIndex * MS_PER_WEEK, tz),
  );
}

/**
 * The instant of `hour`:00 on `epochDay` in `tz`. Intl is slow on Hermes, so the UTC offset is
 * sampled once a week, and an exact conversion runs only in a week in which the offset changes.
 */
export function getLocalHourMs(epochDay: EpochDay, hour: number, tz: string): number {
  const localMs = epochDay * MS_PER_DAY + hour * MS_PER_HOUR;
  const offsetBefore = getWeeklyOffsetMinutes(Math.floor((localMs - MS_PER_DAY) / MS_PER_WEEK), tz);
  const offsetAfter = getWeeklyOffsetMinutes(Math.ceil((localMs + MS_PER_DAY) / MS_PER_WEEK), tz);
  return offsetBefore === offsetAfter
    ? localMs - offsetBefore * MS_PER_MINUTE
    : getZonedInstantMs(toIsoDate(epochDay), { hour, minute: 0 }, tz);
}

/** Local midnight to local midnight: 23 or 25 hours on a daylight saving change. */
export function getCivilDayRange(epochDay: EpochDay, tz: string): TimeRange {
  return { startMs: getLocalHourMs(epochDay, 0, tz), endMs: getLocalHourMs(epochDay + 1, 0, tz) };
}
