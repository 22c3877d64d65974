import { BEADS_PER_MALA } from '@/practice/mala';
import { clampValue } from '@/styles/clamp-value';

export const CHART_DAY_COUNT = 30;

/** Below half a mala, the axis is rounded to this step instead of to whole malas. */
const SMALL_AXIS_STEP = 10;

/** A positive, even number that is at least `maxCount`, so the middle line is an integer too. */
export function calculateAxisMax(maxCount: number): number {
  const step = maxCount > 0 && maxCount < BEADS_PER_MALA / 2 ? SMALL_AXIS_STEP : BEADS_PER_MALA;
  return Math.max(1, Math.ceil(maxCount / step)) * step;
}

export function clampDayIndex(dayIndex: number): number {
  return clampValue(dayIndex, 0, CHART_DAY_COUNT - 1);
}
