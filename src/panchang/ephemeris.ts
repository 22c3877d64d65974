import {
  DeltaT_JplHorizons,
  Ecliptic,
  EclipticGeoMoon,
  EquatorFromVector,
  MakeTime,
  RotateVector,
  Rotation_ECL_EQJ,
  Rotation_ECT_EQD,
  SetDeltaTFunction,
  SiderealTime,
  SphereFromVector,
  Spherical,
  SunPosition,
  VectorFromSphere,
  KM_PER_AU,
  type AstroTime,
} from 'astronomy-engine';

import { floorMod } from './arithmetic';

// The default model extrapolates ΔT to 76 s in 2027, where the observed value is near 69 s.
// This model holds ΔT at 70 s from 2017 on.
SetDeltaTFunction(DeltaT_JplHorizons);

export type CelestialBody = 'sun' | 'moon';

/** Apparent geocentric coordinates. The equatorial ones refer to the true equator of date. */
export type BodyPosition = {
  siderealLongitudeDeg: number;
  rightAscensionDeg: number;
  declinationDeg: number;
  distanceKm: number;
};

const DEGREES_PER_HOUR = 15;
/** Sidereal 0° on the J2000 ecliptic: the mean ayanamsa of Swiss Ephemeris's SE_SIDM_LAHIRI. */
const LAHIRI_ORIGIN = new Spherical(0, 23.857092, 1);

/** The longitude of the sidereal origin from the true equinox, so precession plus nutation. */
function calculateAyanamsaDeg(time: AstroTime): number {
  return Ecliptic(RotateVector(Rotation_ECL_EQJ(), VectorFromSphere(LAHIRI_ORIGIN, time))).elon;
}

/** Evaluates the full series. A search should call `interpolatePosition` instead. */
export function calculatePosition(body: CelestialBody, instantMs: number): BodyPosition {
  const time = MakeTime(new Date(instantMs));
  const eclipticVector =
    body === 'sun' ? SunPosition(time).vec : VectorFromSphere(EclipticGeoMoon(time), time);
  const tropicalLongitudeDeg = SphereFromVector(eclipticVector).lon;
  const equatorial = EquatorFromVector(RotateVector(Rotation_ECT_EQD(time), eclipticVector));
  return {
    siderealLongitudeDeg: floorMod(tropicalLongitudeDeg - calculateAyanamsaDeg(time), 360),
    rightAscensionDeg: equatorial.ra * DEGREES_PER_HOUR,
    declinationDeg: equatorial.dec,
    distanceKm: equatorial.dist * KM_PER_AU,
  };
}

export function calculateGreenwichSiderealTimeDeg(instantMs: number): number {
  return SiderealTime(new Date(instantMs)) * DEGREES_PER_HOUR;
}
