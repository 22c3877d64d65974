import { getIsoWeekday, MS_PER_DAY, type IsoDate, type IsoWeekday } from '@/time/zoned-time';

import { getLocalHourMs, toIsoDate, type EpochDay } from './civil-day';
import { validateLocation, type GeoLocation } from './geo-location';
import { getSunriseMs } from './sun-times';
import type { TimeRange } from './time-range';

/** The local hour at which a day without a sunrise begins. This is not a traditional rule. */
const FALLBACK_SUNRISE_HOUR = 6;

/** A Hindu day runs from sunrise to the next sunrise and has the civil date of the first. */
export function getHinduDayStartMs(epochDay: EpochDay, location: GeoLocation): number {
  return (
    getSunriseMs(epochDay, location) ?? getLocalHourMs(epochDay, FALLBACK_SUNRISE_HOUR, location.tz)
  );
}

export function getHinduDayRange(epochDay: EpochDay, location: GeoLocation): TimeRange {
  return {
    startMs: getHinduDayStartMs(epochDay, location),
    endMs: getHinduDayStartMs(epochDay + 1, location),
  };
}

export function findHinduDay(instantMs: number, location: GeoLocation): EpochDay {
  if (!Number.isFinite(instantMs)) {
    throw new RangeError(`instantMs must be finite, received ${instantMs}`);
  }
  let epochDay = Math.floor(instantMs / MS_PER_DAY);
  while (instantMs < getHinduDayStartMs(epochDay, location)) epochDay--;
  while (instantMs >= getHinduDayStartMs(epochDay + 1, location)) epochDay++;
  return epochDay;
}

/** The date of the Hindu day in force at `instantMs`: the previous civil date until sunrise. */
export function getHinduDate(instantMs: number, location: GeoLocation): IsoDate {
  validateLocation(location);
  return toIsoDate(findHinduDay(instantMs, location));
}

/** The vara, which changes at sunrise and not at midnight. */
export function getHinduWeekday(instantMs: number, location: GeoLocation): IsoWeekday {
  return getIsoWeekday(getHinduDate(instantMs, location));
}
