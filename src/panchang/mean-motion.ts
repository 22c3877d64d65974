import { SIDEREAL_YEAR_MS, SYNODIC_MONTH_MS } from './angles';
import { listIntegers } from './arithmetic';
import type { TimeRange } from './time-range';

/** A uniform approximation of an angle, which is 0° in cycle 0 at `epochMs`. */
export type MeanMotion = { epochMs: number; periodMs: number };

/**
 * The Moon's elongation, within 15 hours; a cycle is a lunation. Meeus, Astronomical Algorithms,
 * formula 49.1 (JDE 2451550.09766).
 */
export const MEAN_ELONGATION: MeanMotion = {
  epochMs: Date.UTC(2000, 0, 6, 14, 20),
  periodMs: SYNODIC_MONTH_MS,
};

/**
 * The Sun's sidereal longitude, within 2 days. At the epoch, the mean longitude of Meeus's formula
 * 25.2 (280.46646° at J2000) equals the ayanamsa.
 */
export const MEAN_SUN_LONGITUDE: MeanMotion = {
  epochMs: Date.UTC(2000, 3, 15, 9, 36),
  periodMs: SIDEREAL_YEAR_MS,
};

/** The number of cycles since the epoch, with its fraction. */
export function countCycles(motion: MeanMotion, instantMs: number): number {
  return (instantMs - motion.epochMs) / motion.periodMs;
}

export function estimateCrossingMs(motion: MeanMotion, cycle: number, angleDeg: number): number {
  return motion.epochMs + (cycle + angleDeg / 360) * motion.periodMs;
}

/** The cycles in which the mean angle reaches `angleDeg` within `range`. */
export function listCrossingCycles(
  motion: MeanMotion,
  angleDeg: number,
  range: TimeRange,
): number[] {
  return listIntegers(
    Math.ceil(countCycles(motion, range.startMs) - angleDeg / 360),
    Math.floor(countCycles(motion, range.endMs) - angleDeg / 360),
  );
}
