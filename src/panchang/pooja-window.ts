import type { TimeOfDay } from '@/catalog/types';
import { getIsoWeekday, MS_PER_HOUR, MS_PER_MINUTE, type IsoDate } from '@/time/zoned-time';

import { listIntegers } from './arithmetic';
import { getDayChoghadiya, isAuspiciousChoghadiya } from './choghadiya';
import { toIsoDate } from './civil-day';
import { calculateLocalDay, findDayWindow, type LocalDay } from './day-window';
import { validateLocation, type GeoLocation } from './geo-location';
import { findHinduDay } from './hindu-day';
import { getRahuKaal } from './kaal';
import { getAbhijitMuhurat } from './muhurats';
import { getDurationMs, hasOverlap, subtractRange, type TimeRange } from './time-range';

/** `weekday` is an ISO weekday, for a pooja that belongs to one. */
export type PoojaTiming = { timeOfDay: TimeOfDay; durationMin: number; weekday?: number };

/** The part of the day in which a window lies; `choghadiya` is Amrit, Shubh or Labh. */
export type PoojaWindowReason =
  | 'sunrise'
  | 'morning'
  | 'abhijit'
  | 'madhyahna'
  | 'aparahna'
  | 'choghadiya'
  | 'pradosha'
  | 'nishita'
  | 'moonrise';

/** `date` is that of the Hindu day, so a window after midnight has the previous civil date. */
export type PoojaWindow = TimeRange & { date: IsoDate; reason: PoojaWindowReason };

type DatedLocalDay = LocalDay & { date: IsoDate };

/** In order of preference. */
const REASONS_BY_TIME_OF_DAY: Record<TimeOfDay, PoojaWindowReason[]> = {
  sunrise: ['sunrise'],
  morning: ['morning'],
  midday: ['abhijit', 'madhyahna'],
  afternoon: ['aparahna'],
  evening: ['pradosha'],
  midnight: ['nishita'],
  moonrise: ['moonrise'],
  any: ['abhijit', 'choghadiya', 'pradosha'],
};

/** Two weeks, so that a weekly pooja has two candidate days after the current one. */
const SEARCH_DAY_COUNT = 14;
const WINDOW_AFTER_RISE_MS = MS_PER_HOUR;
/** A pooja that overruns its part of the day must spend at least this long inside it. */
const MIN_OVERLAP_MS = 15 * MS_PER_MINUTE;

function findWindowAfterRise(rise: 'sunrise' | 'moonrise', day: LocalDay): TimeRange | null {
  const instant = findDayWindow(rise, day);
  return instant && { startMs: instant.startMs, endMs: instant.startMs + WINDOW_AFTER_RISE_MS };
}

function listPeriods(reason: PoojaWindowReason, day: DatedLocalDay): (TimeRange | null)[] {
  switch (reason) {
    case 'sunrise':
    case 'moonrise':
      return [findWindowAfterRise(reason, day)];
    case 'morning':
      return [findDayWindow('purvahna', day)];
    case 'abhijit':
      return [getAbhijitMuhurat(day)];
    case 'choghadiya':
      return getDayChoghadiya(day).filter(isAuspiciousChoghadiya);
    default:
      return [findDayWindow(reason, day)];
  }
}

function findWindowOnDay(
  { timeOfDay, durationMin }: PoojaTiming,
  earliestStartMs: number,
  day: DatedLocalDay,
): PoojaWindow | undefined {
  const durationMs = durationMin * MS_PER_MINUTE;
  const rahuKaal = getRahuKaal(day);
  const candidates = REASONS_BY_TIME_OF_DAY[timeOfDay].flatMap((reason) =>
    listPeriods(reason, day)
      .filter((period) => period !== null)
      .flatMap((period) => (rahuKaal ? subtractRange(period, rahuKaal) : [period]))
      .map(({ startMs, endMs }) => ({
        startMs: Math.max(startMs, earliestStartMs),
        endMs,
        date: day.date,
        reason,
      })),
  );

  const containingWindow = candidates.find((window) => getDurationMs(window) >= durationMs);
  if (containingWindow) return containingWindow;

  return candidates
    .filter((window) => getDurationMs(window) >= MIN_OVERLAP_MS)
    .map((window) => ({ ...window, endMs: window.startMs + durationMs }))
    .find((window) => !rahuKaal || !hasOverlap(window, rahuKaal));
}

/**
 * The next window that suits `timing`, starts at or after `nowMs`, lasts at least `durationMin` and
 * does not overlap Rahu Kaal. Null if there is none within two weeks, as in polar night.
 */
export function suggestPoojaWindow(
  timing: PoojaTiming,
  nowMs: number,
  location: GeoLocation,
): PoojaWindow | null {
  validateLocation(location);
  const currentDay = findHinduDay(nowMs, location);
  for (const epochDay of listIntegers(currentDay, currentDay + SEARCH_DAY_COUNT)) {
    const date = toIsoDate(epochDay);
    if (timing.weekday !== undefined && timing.weekday !== getIsoWeekday(date)) continue;

    const day = { ...calculateLocalDay(epochDay, location), date };
    const window = findWindowOnDay(timing, nowMs, day);
    if (window) return window;
  }
  return null;
}
