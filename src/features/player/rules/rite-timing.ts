import type { PoojaProgress } from '@/database/pooja-progress-repository';
import { getZonedDate, MS_PER_MINUTE } from '@/time/zoned-time';

/** A longer interval with neither guidance nor a touch is a break, and not part of the rite. */
const MAX_IDLE_MS = 30 * MS_PER_MINUTE;

export type RiteTiming = Pick<PoojaProgress, 'localDate' | 'startedAt' | 'updatedAt'>;

/** Excludes the time since `timing.updatedAt`, and moves the rite to the date of `nowMs`. */
export function resumeTiming(timing: RiteTiming | null, nowMs: number, tz: string): RiteTiming {
  const elapsedMs = timing ? timing.updatedAt - timing.startedAt : 0;
  return { localDate: getZonedDate(nowMs, tz), startedAt: nowMs - elapsedMs, updatedAt: nowMs };
}

/** A clock that was set back is treated as a break, so that the duration never decreases. */
export function advanceTiming(timing: RiteTiming, nowMs: number, tz: string): RiteTiming {
  const idleMs = nowMs - timing.updatedAt;
  const isBreak = idleMs > MAX_IDLE_MS || idleMs < 0;
  return isBreak ? resumeTiming(timing, nowMs, tz) : { ...timing, updatedAt: nowMs };
}

export function countMinutes({ startedAt, updatedAt }: RiteTiming): number {
  return Math.max(1, Math.round((updatedAt - startedAt) / MS_PER_MINUTE));
}
