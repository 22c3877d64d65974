import { DAYS_PER_WEEK } from '@/panchang';
import {
  addDays,
  countDaysBetween,
  getZonedDate,
  getZonedInstantMs,
  type ClockTime,
  type IsoDate,
} from '@/time/zoned-time';

/** An earlier clock time belongs to the night that follows a pooja's date. */
const EARLIEST_START_TIME = { hour: 3, minute: 0 };

function findNextInstantMs(time: ClockTime, fromMs: number, tz: string): number {
  const date = getZonedDate(fromMs, tz);
  const instantMs = getZonedInstantMs(date, time, tz);
  return instantMs >= fromMs ? instantMs : getZonedInstantMs(addDays(date, 1), time, tz);
}

/**
 * The first instant from `nowMs`, which is a whole minute, at which the clock in `tz` is `time`.
 * If `scheduledDate` is less than a week ahead, the search begins on that date instead.
 */
export function resolvePlannedStartMs(
  time: ClockTime,
  nowMs: number,
  tz: string,
  scheduledDate?: IsoDate,
): number {
  if (!scheduledDate || countDaysBetween(getZonedDate(nowMs, tz), scheduledDate) >= DAYS_PER_WEEK) {
    return findNextInstantMs(time, nowMs, tz);
  }
  const earliestStartMs = getZonedInstantMs(scheduledDate, EARLIEST_START_TIME, tz);
  return findNextInstantMs(time, Math.max(nowMs, earliestStartMs), tz);
}
