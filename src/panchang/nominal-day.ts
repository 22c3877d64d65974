import type { EpochDay } from './civil-day';
import { calculateLocalDay, type LocalDay } from './day-window';
import type { GeoLocation } from './geo-location';
import { getHinduDayRange } from './hindu-day';
import { containsInstant, getInstantAtFraction } from './time-range';

/**
 * A day in which a conventional value replaces each rise or set that does not occur, so that a date
 * rule gives a date at every latitude. These times are never displayed.
 */
export type NominalDay = LocalDay & { sunrise: number; sunset: number; nextSunrise: number };

export function calculateNominalDay(epochDay: EpochDay, location: GeoLocation): NominalDay {
  const dayRange = getHinduDayRange(epochDay, location);
  const { sunset } = calculateLocalDay(epochDay, location);
  const hasSunset = sunset !== null && containsInstant(dayRange, sunset);
  return {
    epochDay,
    location,
    sunrise: dayRange.startMs,
    sunset: hasSunset ? sunset : getInstantAtFraction(dayRange, 1 / 2),
    nextSunrise: dayRange.endMs,
  };
}
