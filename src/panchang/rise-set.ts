import { DEG2RAD, RAD2DEG } from 'astronomy-engine';

import { MS_PER_HOUR, MS_PER_MINUTE } from '@/time/zoned-time';

import { calculateGreenwichSiderealTimeDeg, type CelestialBody } from './ephemeris';
import type { GeoLocation } from './geo-location';
import { interpolatePosition } from './interpolated-ephemeris';
import { getInstantAtFraction, type TimeRange } from './time-range';

const HORIZON_REFRACTION_DEG = 34 / 60;
const EARTH_EQUATORIAL_RADIUS_KM = 6378.137;
const EARTH_FLATTENING = 1 / 298.257;
const RADIUS_KM_BY_BODY = { sun: 695_700, moon: 1738.1 };

/** Upper bounds on the rates of change of hour angle and declination, for either body. */
const MAX_HOUR_ANGLE_DEG_PER_HOUR = 15.05;
const MAX_DECLINATION_DEG_PER_HOUR = 0.35;
const MIN_STEP_MS = MS_PER_MINUTE;

/**
 * The apparent altitude of the upper limb at sea level; exact only near the horizon. Meeus,
 * Astronomical Algorithms: formula 13.6 for the altitude, chapter 15 for the corrections.
 */
function calculateLimbAltitudeDeg(
  body: CelestialBody,
  instantMs: number,
  { lat, lon }: GeoLocation,
): number {
  const { rightAscensionDeg, declinationDeg, distanceKm } = interpolatePosition(body, instantMs);
  const hourAngleDeg = calculateGreenwichSiderealTimeDeg(instantMs) + lon - rightAscensionDeg;
  const sinLatitude = Math.sin(lat * DEG2RAD);
  const declinationRad = declinationDeg * DEG2RAD;
  const sinAltitude =
    sinLatitude * Math.sin(declinationRad) +
    Math.cos(lat * DEG2RAD) * Math.cos(declinationRad) * Math.cos(hourAngleDeg * DEG2RAD);

  const earthRadiusKm = EARTH_EQUATORIAL_RADIUS_KM * (1 - EARTH_FLATTENING * sinLatitude ** 2);
  const parallaxRad = earthRadiusKm / distanceKm;
  const semidiameterRad = RADIUS_KM_BY_BODY[body] / distanceKm;
  return (
    (Math.asin(sinAltitude) - parallaxRad + semidiameterRad) * RAD2DEG + HORIZON_REFRACTION_DEG
  );
}

/** True from sunrise to sunset and throughout polar day. Evaluates one position, with no search. */
export function isSunAboveHorizon(instantMs: number, location: GeoLocation): boolean {
  return calculateLimbAltitudeDeg('sun', instantMs, location) >= 0;
}

/**
 * The first rise or set of `body` within `range`, or null. Each step is the shortest time in which
 * the body could reach the horizon, so the search skips no crossing at any latitude.
 *
 * astronomy-engine's SearchRiseSet evaluates the full series at every step, which costs more than
 * the rest of a Panchang together. The tests compare this function with it.
 */
export function findHorizonCrossingMs(
  body: CelestialBody,
  direction: 'rise' | 'set',
  range: TimeRange,
  location: GeoLocation,
): number | null {
  const sign = direction === 'rise' ? 1 : -1;
  const maxDegPerHour =
    MAX_HOUR_ANGLE_DEG_PER_HOUR * Math.cos(location.lat * DEG2RAD) + MAX_DECLINATION_DEG_PER_HOUR;

  let startMs = range.startMs;
  let startAltitudeDeg = sign * calculateLimbAltitudeDeg(body, startMs, location);
  while (startMs < range.endMs) {
    const stepMs = (Math.abs(startAltitudeDeg) / maxDegPerHour) * MS_PER_HOUR;
    const endMs = Math.min(startMs + Math.max(stepMs, MIN_STEP_MS), range.endMs);
    const endAltitudeDeg = sign * calculateLimbAltitudeDeg(body, endMs, location);
    if (startAltitudeDeg < 0 && endAltitudeDeg >= 0) {
      const fraction = startAltitudeDeg / (startAltitudeDeg - endAltitudeDeg);
      return getInstantAtFraction({ startMs, endMs }, fraction);
    }
    startMs = endMs;
    startAltitudeDeg = endAltitudeDeg;
  }
  return null;
}
