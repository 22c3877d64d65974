import { roundToMinute } from '@/locales/formatters';
import {
  containsInstant,
  getCachedPanchang,
  getHinduDate,
  getRahuKaal,
  type GeoLocation,
  type Panchang,
  type TimeRange,
} from '@/panchang';

/** Compares with the displayed bounds, so that a period is current exactly when its times say so. */
export function isDuringPeriod(instantMs: number, period: TimeRange | null): boolean {
  if (period === null) return false;
  const { startMs, endMs } = period;
  return containsInstant(
    { startMs: roundToMinute(startMs), endMs: roundToMinute(endMs) },
    instantMs,
  );
}

/** The Panchang of the Hindu day in force: until sunrise, that of the previous civil date. */
export function getPanchangAt(instantMs: number, location: GeoLocation): Panchang {
  return getCachedPanchang(getHinduDate(instantMs, location), location);
}

/** The Rahu Kaal that contains `instantMs`, or null. */
export function findRahuKaalAt(instantMs: number, location: GeoLocation): TimeRange | null {
  const rahuKaal = getRahuKaal(getPanchangAt(instantMs, location));
  return isDuringPeriod(instantMs, rahuKaal) ? rahuKaal : null;
}
