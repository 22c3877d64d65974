import { MS_PER_DAY } from '@/time/zoned-time';

import { floorMod, subtractAngles } from './arithmetic';
import { interpolatePosition } from './interpolated-ephemeris';

/** An angle in [0, 360) that increases monotonically and completes a turn in `meanPeriodMs`. */
export type CyclicAngle = { calculateDeg: (instantMs: number) => number; meanPeriodMs: number };

export const SYNODIC_MONTH_MS = 29.530588861 * MS_PER_DAY;
export const SIDEREAL_YEAR_MS = 365.256363 * MS_PER_DAY;
const SIDEREAL_MONTH_MS = 27.321662 * MS_PER_DAY;

const TOLERANCE_MS = 10;
const MAX_ITERATION_COUNT = 20;

function calculateSunLongitudeDeg(instantMs: number): number {
  return interpolatePosition('sun', instantMs).siderealLongitudeDeg;
}

function calculateMoonLongitudeDeg(instantMs: number): number {
  return interpolatePosition('moon', instantMs).siderealLongitudeDeg;
}

/** The Moon's longitude east of the Sun: 0 at new moon, 180 at full moon, above 180 when waning. */
export function calculateMoonElongationDeg(instantMs: number): number {
  return floorMod(calculateMoonLongitudeDeg(instantMs) - calculateSunLongitudeDeg(instantMs), 360);
}

function calculateLongitudeSumDeg(instantMs: number): number {
  return floorMod(calculateMoonLongitudeDeg(instantMs) + calculateSunLongitudeDeg(instantMs), 360);
}

export const SUN_LONGITUDE: CyclicAngle = {
  calculateDeg: calculateSunLongitudeDeg,
  meanPeriodMs: SIDEREAL_YEAR_MS,
};
export const MOON_LONGITUDE: CyclicAngle = {
  calculateDeg: calculateMoonLongitudeDeg,
  meanPeriodMs: SIDEREAL_MONTH_MS,
};
export const MOON_ELONGATION: CyclicAngle = {
  calculateDeg: calculateMoonElongationDeg,
  meanPeriodMs: SYNODIC_MONTH_MS,
};
export const LONGITUDE_SUM: CyclicAngle = {
  calculateDeg: calculateLongitudeSumDeg,
  meanPeriodMs: 1 / (1 / SIDEREAL_MONTH_MS + 1 / SIDEREAL_YEAR_MS),
};

/** The instant nearest `estimateMs` at which `angle` equals `targetDeg`, by the secant method. */
export function findCrossingMs(angle: CyclicAngle, targetDeg: number, estimateMs: number): number {
  let instantMs = estimateMs;
  let remainingDeg = subtractAngles(targetDeg, angle.calculateDeg(instantMs));
  let msPerDegree = angle.meanPeriodMs / 360;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const stepMs = remainingDeg * msPerDegree;
    instantMs += stepMs;
    if (Math.abs(stepMs) < TOLERANCE_MS) return Math.round(instantMs);

    const nextRemainingDeg = subtractAngles(targetDeg, angle.calculateDeg(instantMs));
    msPerDegree = stepMs / (remainingDeg - nextRemainingDeg);
    remainingDeg = nextRemainingDeg;
  }
  throw new Error(`search for targetDeg ${targetDeg} from estimateMs ${estimateMs} diverged`);
}
