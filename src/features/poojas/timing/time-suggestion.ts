import type { PeriodId } from '@/almanac';
import {
  calculateFestivalWindow,
  getCachedPanchang,
  getDaytime,
  getDurationMs,
  getRahuKaal,
  hasOverlap,
  subtractRange,
  suggestPoojaWindow,
  type FestivalOccurrence,
  type GeoLocation,
  type PoojaTiming,
  type PoojaWindow,
  type TimeRange,
} from '@/panchang';
import { getIsoWeekday, getStartOfDayMs, MS_PER_MINUTE, type IsoDate } from '@/time/zoned-time';

import type { PoojaOccurrence } from './pooja-occurrences';

/** Buildings or clouds can hide the moon for this long after it rises. */
const MOONRISE_GRACE_MS = 60 * MS_PER_MINUTE;

export interface SuggestedWindow extends TimeRange {
  type: 'window';
  /** The date of the Hindu day, so a window after midnight has the previous civil date. */
  date: IsoDate;
  periodId: PeriodId | null;
  /** The festival's whole window. Present only when Rahu Kaal was removed from it. */
  festivalRange?: TimeRange;
  /** Present only for a festival whose rite ends at moonrise. */
  moonriseMs?: number;
}

/** `passed`: the festival is today and its window has ended. `unavailable`: polar day or night. */
export type TimeSuggestion = SuggestedWindow | { type: 'passed' | 'unavailable' };

interface SuggestionRequest {
  timing: PoojaTiming;
  nowMs: number;
  location: GeoLocation;
}

function convertPoojaWindow({ reason, ...window }: PoojaWindow): SuggestedWindow {
  return { type: 'window', ...window, periodId: reason };
}

/** The first part whose remainder holds the whole pooja, or else the one with the longest. */
function selectPart(
  parts: TimeRange[],
  { timing, nowMs }: SuggestionRequest,
): TimeRange | undefined {
  const getRemainingMs = ({ startMs, endMs }: TimeRange) => endMs - Math.max(startMs, nowMs);
  const remainingParts = parts.filter(({ endMs }) => endMs > nowMs);
  return (
    remainingParts.find((part) => getRemainingMs(part) >= timing.durationMin * MS_PER_MINUTE) ??
    remainingParts.sort((first, second) => getRemainingMs(second) - getRemainingMs(first))[0]
  );
}

/** Starts at `sunsetMs`, or earlier where the pooja would otherwise not end by `moonriseMs`. */
function getMoonriseRiteRange(
  moonriseMs: number,
  sunsetMs: number | null,
  { timing, nowMs }: SuggestionRequest,
): TimeRange {
  return {
    startMs: Math.min(sunsetMs ?? Infinity, moonriseMs - timing.durationMin * MS_PER_MINUTE),
    endMs: nowMs < moonriseMs ? moonriseMs : moonriseMs + MOONRISE_GRACE_MS,
  };
}

/** Null when the festival has no window of its own outside Rahu Kaal. */
function suggestFestivalTime(
  { festival, date }: FestivalOccurrence,
  request: SuggestionRequest,
): TimeSuggestion | null {
  const window = calculateFestivalWindow(festival, date, request.location);
  if (!window) return null;

  const panchang = getCachedPanchang(date, request.location);
  const moonriseMs = window.dayWindow === 'moonrise' ? window.startMs : undefined;
  const range =
    moonriseMs === undefined
      ? { startMs: window.startMs, endMs: window.endMs }
      : getMoonriseRiteRange(moonriseMs, panchang.sunset, request);
  const rahuKaal = getRahuKaal(panchang);
  const hasRahuKaal = rahuKaal !== null && getDurationMs(range) > 0 && hasOverlap(range, rahuKaal);
  const parts = hasRahuKaal ? subtractRange(range, rahuKaal) : [range];
  if (parts.length === 0) return null;

  const part = selectPart(parts, request);
  if (!part) return { type: 'passed' };
  const festivalRange = hasRahuKaal ? range : undefined;
  return { type: 'window', ...part, date, periodId: window.dayWindow, festivalRange, moonriseMs };
}

function suggestTimeOnDate(
  date: IsoDate,
  { timing, nowMs, location }: SuggestionRequest,
): TimeSuggestion {
  const dayStartMs = getStartOfDayMs(date, location.tz);
  const window = suggestPoojaWindow(
    { ...timing, weekday: getIsoWeekday(date) },
    Math.max(nowMs, dayStartMs),
    location,
  );
  if (window?.date === date) return convertPoojaWindow(window);

  const daytime = getDaytime(getCachedPanchang(date, location));
  return { type: daytime && daytime.startMs < nowMs ? 'passed' : 'unavailable' };
}

/** A window that has not ended and avoids Rahu Kaal; on the date of `occurrence`, if given. */
export function suggestTime(
  request: SuggestionRequest,
  occurrence: PoojaOccurrence | undefined,
): TimeSuggestion {
  if (!occurrence) {
    const window = suggestPoojaWindow(request.timing, request.nowMs, request.location);
    return window ? convertPoojaWindow(window) : { type: 'unavailable' };
  }
  const festivalSuggestion =
    'festival' in occurrence ? suggestFestivalTime(occurrence, request) : null;
  return festivalSuggestion ?? suggestTimeOnDate(occurrence.date, request);
}
