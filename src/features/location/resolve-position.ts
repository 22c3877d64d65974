import type { Clock, Coordinates } from '@/platform/platform-services';
import type { UserLocation } from '@/store/settings';
import { getUtcOffsetMinutes, isTimeZone, MS_PER_DAY } from '@/time/zoned-time';

import type { City } from './city-list';

const KM_PER_DEGREE = 111.2;
const SEASON_DURATION_MS = 91 * MS_PER_DAY;
/** Further than this from every listed city, the list is no evidence of the time zone. */
const MAX_CITY_DISTANCE_KM = 200;
/** A well-known city is preferred to one of its suburbs that is up to this much nearer. */
const SUBURB_MARGIN_KM = 8;

interface NearbyCity {
  city: City;
  distanceKm: number;
}

/** The equirectangular approximation, which is accurate at the distances compared here. */
function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const lonDelta = ((to.lon - from.lon + 540) % 360) - 180;
  const lonScale = Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(to.lat - from.lat, lonDelta * lonScale) * KM_PER_DEGREE;
}

/** The cities that can be on the user's side of a border, nearest first. */
function listNearbyCities(cities: City[], position: Coordinates): NearbyCity[] {
  const candidates = cities.map((city) => ({
    city,
    distanceKm: calculateDistanceKm(position, city),
  }));
  const nearestKm = candidates.reduce((minKm, next) => Math.min(minKm, next.distanceKm), Infinity);
  // The radius grows where cities are sparse, and exceeds the 20 km error of a coarse position.
  const radiusKm = 3 * nearestKm + 50;
  return candidates
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((left, right) => left.distanceKm - right.distanceKm);
}

/** Compares offsets in each season, since one zone can have two names (Kolkata and Calcutta). */
function hasSameOffsets(leftTz: string, rightTz: string, nowMs: number): boolean {
  return [0, 1, 2, 3].every((seasonIndex) => {
    const instantMs = nowMs + seasonIndex * SEASON_DURATION_MS;
    return getUtcOffsetMinutes(instantMs, leftTz) === getUtcOffsetMinutes(instantMs, rightTz);
  });
}

function filterByTimeZone(nearbyCities: NearbyCity[], tz: string, nowMs: number): NearbyCity[] {
  const matchingZones = [...new Set(nearbyCities.map(({ city }) => city.tz))].filter((cityTz) =>
    hasSameOffsets(cityTz, tz, nowMs),
  );
  return nearbyCities.filter(({ city }) => matchingZones.includes(city.tz));
}

function chooseCity(nearbyCities: NearbyCity[]): NearbyCity {
  const [nearest] = nearbyCities;
  if (!nearest) throw new RangeError('nearbyCities must not be empty');
  const wellKnown = nearbyCities.find(
    ({ city, distanceKm }) =>
      city.isWellKnown && distanceKm <= nearest.distanceKm + SUBURB_MARGIN_KM,
  );
  return wellKnown ?? nearest;
}

/**
 * Gives `position` a city name and a time zone. Near a border the nearest city can be on the other
 * side, so a nearby city that keeps the same time as the device is preferred.
 */
export function resolvePosition(position: Coordinates, cities: City[], clock: Clock): UserLocation {
  const deviceTz = clock.getTimeZone();
  const isDeviceTzValid = isTimeZone(deviceTz);
  const nearbyCities = listNearbyCities(cities, position);
  const sameTimeCities = isDeviceTzValid
    ? filterByTimeZone(nearbyCities, deviceTz, clock.getNowMs())
    : [];
  const { city, distanceKm } = chooseCity(
    sameTimeCities.length > 0 ? sameTimeCities : nearbyCities,
  );
  return {
    // A hundredth of a degree moves sunrise by seconds, so a more precise position is not stored.
    lat: Number(position.lat.toFixed(2)),
    lon: Number(position.lon.toFixed(2)),
    tz: isDeviceTzValid && distanceKm > MAX_CITY_DISTANCE_KM ? deviceTz : city.tz,
    cityName: city.name,
  };
}
