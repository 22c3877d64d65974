import type { IsoDate } from '@/time/zoned-time';

import { BoundedCache } from './bounded-cache';
import { getCivilDayRange, toEpochDay } from './civil-day';
import { formatLocationKey, validateLocation, type GeoLocation } from './geo-location';
import { getHinduDayStartMs } from './hindu-day';
import { getRahuKaal } from './kaal';
import { getLunarMonthAt, type LunarMonth } from './lunar-month';
import { listMuhurats, type Muhurat } from './muhurats';
import { findHorizonCrossingMs } from './rise-set';
import { calculateSegments, type SegmentList } from './segments';
import { calculateSunTimes, type DatedSunTimes, type SunTimes } from './sun-times';

/**
 * One Hindu day. Instants are epoch milliseconds, or null where the event does not occur. The month
 * and year are those at sunrise. Each segment list runs from the segment in force at sunrise, which
 * names the day, through the one in force at the next sunrise.
 */
export type Panchang = DatedSunTimes &
  LunarMonth & {
    lat: number;
    lon: number;
    /** The first moonrise between the two local midnights of `date`. */
    moonrise: number | null;
    tithi: SegmentList;
    nakshatra: SegmentList;
    yoga: SegmentList;
    karana: SegmentList;
    rahuStart: number | null;
    rahuEnd: number | null;
    muhurats: Muhurat[];
  };

const panchangCache = new BoundedCache<string, Panchang>(64);

/**
 * `date` is a civil date in `location.tz`. Each field of `sunTimesOverride` replaces the calculated
 * one. Throws a RangeError for an invalid date, coordinate or time zone.
 */
export function calculatePanchang(
  date: IsoDate,
  location: GeoLocation,
  sunTimesOverride?: Partial<SunTimes>,
): Panchang {
  validateLocation(location);
  const epochDay = toEpochDay(date);
  const day = { date, ...calculateSunTimes(epochDay, location), ...sunTimesOverride };
  const hinduDay = {
    startMs: day.sunrise ?? getHinduDayStartMs(epochDay, location),
    endMs: day.nextSunrise ?? getHinduDayStartMs(epochDay + 1, location),
  };
  const civilDay = getCivilDayRange(epochDay, location.tz);
  const rahuKaal = getRahuKaal(day);
  return {
    ...day,
    lat: location.lat,
    lon: location.lon,
    moonrise: findHorizonCrossingMs('moon', 'rise', civilDay, location),
    tithi: calculateSegments('tithi', hinduDay),
    nakshatra: calculateSegments('nakshatra', hinduDay),
    yoga: calculateSegments('yoga', hinduDay),
    karana: calculateSegments('karana', hinduDay),
    rahuStart: rahuKaal?.startMs ?? null,
    rahuEnd: rahuKaal?.endMs ?? null,
    muhurats: listMuhurats(day),
    ...getLunarMonthAt(hinduDay.startMs),
  };
}

/** `calculatePanchang` behind a bounded cache. Callers share the result and must not mutate it. */
export function getCachedPanchang(date: IsoDate, location: GeoLocation): Panchang {
  return panchangCache.getOrCompute(`${date},${formatLocationKey(location)}`, () =>
    calculatePanchang(date, location),
  );
}
