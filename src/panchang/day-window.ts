import type { DayWindow } from '@/catalog/types';
import type { IsoDate } from '@/time/zoned-time';

import { toEpochDay, type EpochDay } from './civil-day';
import { validateLocation, type GeoLocation } from './geo-location';
import { getHinduDayRange } from './hindu-day';
import { findHorizonCrossingMs } from './rise-set';
import { calculateSunTimes, getDaytime, getNighttime, type SunTimes } from './sun-times';
import { createTimeRange, getEqualPart, type TimeRange } from './time-range';

/** A Hindu day at one location. */
export type LocalDay = SunTimes & { epochDay: EpochDay; location: GeoLocation };

export function calculateLocalDay(epochDay: EpochDay, location: GeoLocation): LocalDay {
  return { epochDay, location, ...calculateSunTimes(epochDay, location) };
}

function createInstantRange(instantMs: number | null): TimeRange | null {
  return createTimeRange(instantMs, instantMs);
}

/** The moonrise between two sunrises, which can fall after midnight, unlike a Panchang's. */
function findMoonriseMs({ epochDay, location }: LocalDay): number | null {
  return findHorizonCrossingMs('moon', 'rise', getHinduDayRange(epochDay, location), location);
}

/** Definitions: docs/panchang.md, "Parts of the day". */
export function findDayWindow(window: DayWindow, day: LocalDay): TimeRange | null {
  const daytime = getDaytime(day);
  const nighttime = getNighttime(day);
  switch (window) {
    case 'sunrise':
      return createInstantRange(day.sunrise);
    case 'purvahna':
      return daytime && getEqualPart(daytime, 1, 2);
    case 'madhyahna':
      return daytime && getEqualPart(daytime, 3, 5);
    case 'aparahna':
      return daytime && getEqualPart(daytime, 4, 5);
    case 'sunset':
      return createInstantRange(day.sunset);
    case 'pradosha':
      return nighttime && getEqualPart(nighttime, 1, 5);
    case 'nishita':
      return nighttime && getEqualPart(nighttime, 8, 15);
    case 'moonrise':
      return createInstantRange(findMoonriseMs(day));
  }
}

/**
 * The interval of `window` in the Hindu day that begins on `date`; `sunrise`, `sunset` and
 * `moonrise` have equal bounds. Null when a rise or set that defines the window does not occur.
 */
export function calculateDayWindow(
  window: DayWindow,
  date: IsoDate,
  location: GeoLocation,
): TimeRange | null {
  validateLocation(location);
  return findDayWindow(window, calculateLocalDay(toEpochDay(date), location));
}
