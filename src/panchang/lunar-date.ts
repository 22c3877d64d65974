import { floorMod } from './arithmetic';
import { getLunarMonthAt, MONTHS_PER_YEAR, type LunarMonth } from './lunar-month';
import { calculateSegmentIndex } from './segments';

export type Paksha = 'shukla' | 'krishna';
export type MonthSystem = 'purnimanta' | 'amanta';
/** `tithi` is 1 to 30; 16 to 30 are Krishna paksha. */
export type LunarDate = LunarMonth & { tithi: number; paksha: Paksha };

export const PURNIMA_TITHI = 15;
export const AMAVASYA_TITHI = 30;
const TITHIS_PER_PAKSHA = 15;
const TITHIS_PER_MONTH = 30;

export function getPaksha(tithi: number): Paksha {
  return tithi <= TITHIS_PER_PAKSHA ? 'shukla' : 'krishna';
}

/** The number of `tithi` within its paksha, 1 to 15. */
export function getPakshaTithi(tithi: number): number {
  return ((tithi - 1) % TITHIS_PER_PAKSHA) + 1;
}

/** The kshaya tithi that begins and ends between two consecutive sunrises, or null. */
export function findSkippedTithi(sunriseTithi: number, nextSunriseTithi: number): number | null {
  const boundaryCount = floorMod(nextSunriseTithi - sunriseTithi, TITHIS_PER_MONTH);
  return boundaryCount > 1 ? (sunriseTithi % TITHIS_PER_MONTH) + 1 : null;
}

/**
 * The month (1 is Chaitra) that names a tithi in `monthSystem`. Purnimanta calendars name a Krishna
 * paksha after the following month, but an adhika month runs from new moon to new moon in both
 * systems, so `isAdhika` never depends on `monthSystem`.
 */
export function getMonthNumber(
  { amantaMonth, isAdhika }: Pick<LunarMonth, 'amantaMonth' | 'isAdhika'>,
  tithi: number,
  monthSystem: MonthSystem,
): number {
  const takesNextName = monthSystem === 'purnimanta' && getPaksha(tithi) === 'krishna' && !isAdhika;
  return takesNextName ? (amantaMonth % MONTHS_PER_YEAR) + 1 : amantaMonth;
}

/** The year, month, paksha and tithi in force at `instantMs`, which are the same everywhere. */
export function calculateLunarDate(instantMs: number): LunarDate {
  const tithi = calculateSegmentIndex('tithi', instantMs);
  return { ...getLunarMonthAt(instantMs), tithi, paksha: getPaksha(tithi) };
}
