import type { DateException, DayWindow } from '@/catalog/types';
import { MS_PER_MINUTE } from '@/time/zoned-time';

import type { EpochDay } from './civil-day';
import { findDayWindow } from './day-window';
import { findSkippedTithi } from './lunar-date';
import { DAYTIME_MUHURTA_COUNT } from './muhurats';
import { calculateNominalDay, type NominalDay } from './nominal-day';
import { getRequiredField } from './rule-field';
import { calculateSegmentIndex, calculateSegments } from './segments';
import { containsInstant, getInstantAtFraction, type TimeRange } from './time-range';

/** The outcome of a tithi rule before its exception. */
export type DaySelection = {
  tithi: number;
  tithiRange: TimeRange;
  window: DayWindow;
  /** The Hindu day during which the tithi begins. */
  startDay: EpochDay;
  selectedDay: NominalDay;
};

/** The Vishti karana that occupies the first half of every Purnima. */
const PURNIMA_BHADRA_KARANA = 29;
/** Three and a half of the daytime's four praharas. */
const LATE_BHADRA_DAYTIME_FRACTION = 7 / 8;

function getDaytimeInstantMs(day: NominalDay, fraction: number): number {
  return getInstantAtFraction({ startMs: day.sunrise, endMs: day.sunset }, fraction);
}

function getMuhurtaEndMs(day: NominalDay, muhurtaCount: number): number {
  return getDaytimeInstantMs(day, muhurtaCount / DAYTIME_MUHURTA_COUNT);
}

function calculateNextDay({ epochDay, location }: NominalDay): NominalDay {
  return calculateNominalDay(epochDay + 1, location);
}

function hasNakshatra(day: NominalDay, window: DayWindow, nakshatra: number): boolean {
  const range = findDayWindow(window, day);
  if (range === null) return false;
  return calculateSegments('nakshatra', range).some(({ index }) => index === nakshatra);
}

function endsSoonAfterSunrise(exception: DateException, selection: DaySelection): boolean {
  const muhurtaCount = getRequiredField(exception, 'muhurtaCount');
  return selection.tithiRange.endMs < getMuhurtaEndMs(selection.selectedDay, muhurtaCount);
}

function lastsPastNextSunset(exception: DateException, selection: DaySelection): boolean {
  const marginMs = getRequiredField(exception, 'minuteCount') * MS_PER_MINUTE;
  return selection.tithiRange.endMs >= calculateNextDay(selection.selectedDay).sunset + marginMs;
}

function hasLateStart({ tithiRange, window, selectedDay }: DaySelection): boolean {
  const range = findDayWindow(window, selectedDay);
  return range !== null && tithiRange.startMs > range.startMs;
}

function hasNakshatraOnNextDayOnly(exception: DateException, selection: DaySelection): boolean {
  const nakshatra = getRequiredField(exception, 'nakshatra');
  if (exception.requiresLateStart && !hasLateStart(selection)) return false;

  const { tithiRange, window, selectedDay } = selection;
  const nextDay = calculateNextDay(selectedDay);
  return (
    tithiRange.endMs > getMuhurtaEndMs(nextDay, exception.muhurtaCount ?? 0) &&
    hasNakshatra(nextDay, window, nakshatra) &&
    !hasNakshatra(selectedDay, window, nakshatra)
  );
}

function hasLateBhadra({ tithiRange, selectedDay }: DaySelection): boolean {
  const nighttime = { startMs: selectedDay.sunset, endMs: selectedDay.nextSunrise };
  const midnightKarana = calculateSegmentIndex('karana', getInstantAtFraction(nighttime, 1 / 2));
  if (midnightKarana !== PURNIMA_BHADRA_KARANA) return false;

  const nextDay = calculateNextDay(selectedDay);
  return tithiRange.endMs >= getDaytimeInstantMs(nextDay, LATE_BHADRA_DAYTIME_FRACTION);
}

/** Whether the tithi contains exactly one sunrise and the following tithi contains none. */
function isNextTithiSkipped({ tithi, tithiRange, startDay, selectedDay }: DaySelection): boolean {
  const isFirstSunrise =
    selectedDay.epochDay === startDay + 1 && containsInstant(tithiRange, selectedDay.sunrise);
  const nextSunriseTithi = calculateSegmentIndex('tithi', selectedDay.nextSunrise);
  return isFirstSunrise && findSkippedTithi(tithi, nextSunriseTithi) !== null;
}

/** The day of the observance after `exception` (docs/panchang.md, "Exceptions"). */
export function applyException(exception: DateException, selection: DaySelection): EpochDay {
  const { startDay } = selection;
  const { epochDay } = selection.selectedDay;
  switch (exception.type) {
    case 'ends_soon_after_sunrise':
      return endsSoonAfterSunrise(exception, selection) ? startDay : epochDay;
    case 'skipped_dwadashi':
      return isNextTithiSkipped(selection) ? startDay : epochDay;
    case 'lasts_past_next_sunset':
      return lastsPastNextSunset(exception, selection) ? epochDay + 1 : epochDay;
    case 'nakshatra_on_next_day':
      return hasNakshatraOnNextDayOnly(exception, selection) ? epochDay + 1 : epochDay;
    case 'late_bhadra':
      return hasLateBhadra(selection) ? epochDay + 1 : epochDay;
  }
}
