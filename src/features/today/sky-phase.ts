import type { Today } from '@/almanac';
import { containsInstant, getDaytime, type Panchang } from '@/panchang';
import { getZonedTime, parseIsoDate } from '@/time/zoned-time';

export type SkyPhase = 'morning' | 'afternoon' | 'night';

const NOON_HOUR = 12;
/** The daylight hours that are assumed while there is no location. */
const NOMINAL_DAYLIGHT = { startHour: 6, endHour: 18 };

/** A date without a sunrise or sunset is polar day in the hemisphere's summer half of the year. */
function isPolarDay({ date, lat }: Panchang): boolean {
  const { month } = parseIsoDate(date);
  const isNorthernSummer = month >= 4 && month <= 9;
  return lat > 0 ? isNorthernSummer : !isNorthernSummer;
}

function isDaylight(nowMs: number, hour: number, panchang: Panchang | null): boolean {
  if (!panchang) return hour >= NOMINAL_DAYLIGHT.startHour && hour < NOMINAL_DAYLIGHT.endHour;
  const daytime = getDaytime(panchang);
  return daytime ? containsInstant(daytime, nowMs) : isPolarDay(panchang);
}

export function getSkyPhase({ nowMs, tz, panchang }: Today): SkyPhase {
  const { hour } = getZonedTime(nowMs, tz);
  if (!isDaylight(nowMs, hour, panchang)) return 'night';
  return hour < NOON_HOUR ? 'morning' : 'afternoon';
}
