import { containsInstant, getCachedPanchang, getDaytime, type GeoLocation } from '@/panchang';
import { getZonedDate } from '@/time/zoned-time';

/** False on a polar date, which has no sunrise or no sunset. */
export function isNightAt(instantMs: number, location: GeoLocation): boolean {
  const daytime = getDaytime(getCachedPanchang(getZonedDate(instantMs, location.tz), location));
  return daytime !== null && !containsInstant(daytime, instantMs);
}
