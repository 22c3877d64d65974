import { addDays, getZonedDate, getZonedInstantMs, type ClockTime } from '@/time/zoned-time';

/** The first instant from `nowMs`, which is a whole minute, at which the clock in `tz` is `time`. */
export function resolvePlannedStartMs(time: ClockTime, nowMs: number, tz: string): number {
  const date = getZonedDate(nowMs, tz);
  const todayStartMs = getZonedInstantMs(date, time, tz);
  return todayStartMs >= nowMs ? todayStartMs : getZonedInstantMs(addDays(date, 1), time, tz);
}
