import { MS_PER_DAY, type IsoDate } from '@/time/zoned-time';

import { BoundedCache } from './bounded-cache';
import { getCivilDayRange, type EpochDay } from './civil-day';
import { formatLocationKey, type GeoLocation } from './geo-location';
import { findHorizonCrossingMs } from './rise-set';
import { createTimeRange, getDurationMs, type TimeRange } from './time-range';

/** Epoch milliseconds, or null where the event does not occur (polar day and night). */
export type SunTimes = {
  sunrise: number | null;
  /** The first sunset in the 24 hours after `sunrise`; it can fall after local midnight. */
  sunset: number | null;
  nextSunrise: number | null;
};

/** The fields of a Panchang from which the periods that depend on the weekday are derived. */
export type DatedSunTimes = SunTimes & { date: IsoDate };

const sunriseCache = new BoundedCache<string, number | null>(128);

export function getSunriseMs(epochDay: EpochDay, location: GeoLocation): number | null {
  return sunriseCache.getOrCompute(`${epochDay},${formatLocationKey(location)}`, () =>
    findHorizonCrossingMs('sun', 'rise', getCivilDayRange(epochDay, location.tz), location),
  );
}

function findSunsetMs(sunriseMs: number, location: GeoLocation): number | null {
  const searchRange = { startMs: sunriseMs, endMs: sunriseMs + MS_PER_DAY };
  return findHorizonCrossingMs('sun', 'set', searchRange, location);
}

export function calculateSunTimes(epochDay: EpochDay, location: GeoLocation): SunTimes {
  const sunrise = getSunriseMs(epochDay, location);
  return {
    sunrise,
    sunset: sunrise === null ? null : findSunsetMs(sunrise, location),
    nextSunrise: getSunriseMs(epochDay + 1, location),
  };
}

/** Sunrise to sunset, or null if either is missing. */
export function getDaytime({ sunrise, sunset }: SunTimes): TimeRange | null {
  return createTimeRange(sunrise, sunset);
}

/**
 * Sunset to the next sunrise, or null if either is missing. Also null on a date with a second
 * sunrise just before midnight, as near polar day, where `nextSunrise` is over 24 hours away.
 */
export function getNighttime({ sunset, nextSunrise }: SunTimes): TimeRange | null {
  const nighttime = createTimeRange(sunset, nextSunrise);
  return nighttime && getDurationMs(nighttime) < MS_PER_DAY ? nighttime : null;
}
