import type { Today } from '@/almanac';
import { isSunAboveHorizon } from '@/panchang';
import { getZonedTime } from '@/time/zoned-time';

export type SkyPhase = 'morning' | 'afternoon' | 'night';

const NOON_HOUR = 12;
/** The daylight hours that are assumed while there is no location. */
const NOMINAL_DAYLIGHT = { startHour: 6, endHour: 18 };

export function getSkyPhase({ nowMs, tz, location }: Today): SkyPhase {
  const { hour } = getZonedTime(nowMs, tz);
  const isDaylight = location
    ? isSunAboveHorizon(nowMs, location)
    : hour >= NOMINAL_DAYLIGHT.startHour && hour < NOMINAL_DAYLIGHT.endHour;
  if (!isDaylight) return 'night';
  return hour < NOON_HOUR ? 'morning' : 'afternoon';
}
