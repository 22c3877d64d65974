import type { DateRule, DayWindow, Festival } from '@/catalog/types';
import { MS_PER_MINUTE, type IsoDate } from '@/time/zoned-time';

import { findCrossingMs, MOON_ELONGATION } from './angles';
import { toEpochDay, type EpochDay } from './civil-day';
import { calculateDayWindow, calculateLocalDay, findDayWindow, type LocalDay } from './day-window';
import type { GeoLocation } from './geo-location';
import { PURNIMA_TITHI } from './lunar-date';
import { getDaytime, getNighttime } from './sun-times';
import {
  getDurationMs,
  getInstantAtFraction,
  hasOverlap,
  intersectRanges,
  type TimeRange,
} from './time-range';
import { calculateTithiRange, listCandidateLunations } from './tithi-rule';

export type FestivalWindow = TimeRange & {
  /** The festival's part of the day, or null when the window had to move out of it. */
  dayWindow: DayWindow | null;
  /** What shortened or moved the window. */
  constraint: 'tithi' | 'bhadra' | null;
};

/** One ghati. A shorter remainder is too brief for a pooja. */
const MIN_WINDOW_MS = 24 * MS_PER_MINUTE;
/** Shravana and Phalguna, whose Purnima rites are the two that tradition bars during Bhadra. */
const BHADRA_AMANTA_MONTHS = [5, 12];
/** The middle of Purnima, whose first half is Bhadra. */
const BHADRA_END_ELONGATION_DEG = 174;

function isLongEnough(range: TimeRange): boolean {
  return getDurationMs(range) >= MIN_WINDOW_MS;
}

function isBhadraExcluded({ tithi, amantaMonth }: DateRule): boolean {
  return tithi === PURNIMA_TITHI && BHADRA_AMANTA_MONTHS.some((month) => month === amantaMonth);
}

/** False where the tithi at sunrise holds for the whole day, and for a rite fixed at midnight. */
function isTithiRequired({ window, exception }: DateRule, poojaWindow: DayWindow): boolean {
  if (poojaWindow === 'nishita') return false;
  return window === poojaWindow || exception?.type === 'ends_soon_after_sunrise';
}

/** Null for a festival that is not observed on a tithi of its own. */
function findTithiRange({ tithi, offsetDays }: DateRule, epochDay: EpochDay): TimeRange | null {
  if (tithi === undefined || offsetDays) return null;
  const [lunation] = listCandidateLunations(tithi, { firstDay: epochDay, lastDay: epochDay });
  return lunation === undefined ? null : calculateTithiRange(lunation, tithi);
}

function narrowWindow(
  window: FestivalWindow,
  allowedRange: TimeRange,
  constraint: FestivalWindow['constraint'],
): FestivalWindow | null {
  const range = intersectRanges(window, allowedRange);
  if (!isLongEnough(range)) return null;
  return getDurationMs(range) < getDurationMs(window)
    ? { ...window, ...range, constraint }
    : window;
}

/** From `startMs` to the end of pradosha, or else to the middle or the end of the night. */
function findRangeAfterBhadra(startMs: number, day: LocalDay): TimeRange | undefined {
  const nighttime = getNighttime(day);
  const pradosha = findDayWindow('pradosha', day);
  if (!nighttime || !pradosha) return undefined;
  return [pradosha.endMs, getInstantAtFraction(nighttime, 1 / 2), nighttime.endMs]
    .map((endMs) => ({ startMs, endMs }))
    .find(isLongEnough);
}

function excludeBhadra(
  window: FestivalWindow,
  purnima: TimeRange,
  day: LocalDay,
): FestivalWindow | null {
  const bhadraEndMs = findCrossingMs(MOON_ELONGATION, BHADRA_END_ELONGATION_DEG, purnima.startMs);
  const allowedRange = { startMs: bhadraEndMs, endMs: purnima.endMs };
  const constraint = bhadraEndMs > window.startMs ? 'bhadra' : 'tithi';
  const narrowedWindow = narrowWindow(window, allowedRange, constraint);
  if (narrowedWindow) return narrowedWindow;

  if (constraint === 'bhadra') {
    const range = findRangeAfterBhadra(bhadraEndMs, day);
    return range ? { ...range, dayWindow: null, constraint } : null;
  }

  // Purnima ends too early. A daytime rite moves earlier; a night rite is never held by day.
  const daytime = getDaytime(day);
  if (!daytime || !hasOverlap(daytime, window)) return window;
  const daytimeWindow = { ...daytime, dayWindow: null, constraint: null };
  return narrowWindow(daytimeWindow, allowedRange, constraint) ?? window;
}

/**
 * The time for a festival's pooja on `date` (docs/panchang.md, "Festival pooja window"). An instant,
 * such as moonrise, has equal bounds. Null without a `poojaWindow`, or where it does not occur.
 */
export function calculateFestivalWindow(
  { dateRule, poojaWindow }: Pick<Festival, 'dateRule' | 'poojaWindow'>,
  date: IsoDate,
  location: GeoLocation,
): FestivalWindow | null {
  const range = poojaWindow && calculateDayWindow(poojaWindow, date, location);
  if (!range) return null;

  const window = { ...range, dayWindow: poojaWindow, constraint: null };
  const epochDay = toEpochDay(date);
  const tithiRange = findTithiRange(dateRule, epochDay);
  if (!tithiRange || getDurationMs(range) === 0) return window;
  if (isBhadraExcluded(dateRule)) {
    return excludeBhadra(window, tithiRange, calculateLocalDay(epochDay, location));
  }
  if (!isTithiRequired(dateRule, poojaWindow)) return window;
  return narrowWindow(window, tithiRange, 'tithi') ?? window;
}
