import { MS_PER_DAY } from '@/time/zoned-time';

import { SIDEREAL_YEAR_MS, SYNODIC_MONTH_MS } from './angles';
import { listIntegers } from './arithmetic';
import type { DayRange } from './civil-day';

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

/** Covers the error of a mean motion, the UTC offset and a rule's move to an adjacent day. */
const MAX_OBSERVANCE_DISTANCE_DAYS = 3;

/** The number of cycles since the epoch, with its fraction. */
export function countCycles(motion: MeanMotion, instantMs: number): number {
  return (instantMs - motion.epochMs) / motion.periodMs;
}

export function estimateCrossingMs(motion: MeanMotion, cycle: number, angleDeg: number): number {
  return motion.epochMs + (cycle + angleDeg / 360) * motion.periodMs;
}

/** The cycles in which an observance at `angleDeg` can fall within `range`, in any time zone. */
export function listCandidateCycles(
  motion: MeanMotion,
  angleDeg: number,
  range: DayRange,
): number[] {
  const startMs = (range.firstDay - MAX_OBSERVANCE_DISTANCE_DAYS) * MS_PER_DAY;
  const endMs = (range.lastDay + 1 + MAX_OBSERVANCE_DISTANCE_DAYS) * MS_PER_DAY;
  return listIntegers(
    Math.ceil(countCycles(motion, startMs) - angleDeg / 360),
    Math.floor(countCycles(motion, endMs) - angleDeg / 360),
  );
}
