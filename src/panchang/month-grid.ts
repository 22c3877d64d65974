import type { IsoDate } from '@/time/zoned-time';

import { listIntegers } from './arithmetic';
import { getMonthRange, toEpochDay, toIsoDate, type DayRange } from './civil-day';
import { findEkadashis, type EkadashiId } from './ekadashi';
import { validateLocation, type GeoLocation } from './geo-location';
import { getHinduDayRange } from './hindu-day';
import {
  AMAVASYA_TITHI,
  calculateLunarDate,
  findSkippedTithi,
  PURNIMA_TITHI,
  type LunarDate,
} from './lunar-date';
import { calculateSegmentIndex } from './segments';

/** One cell of the month view. The lunar date is the one at sunrise. */
export type MonthGridDay = LunarDate & {
  date: IsoDate;
  /** The kshaya tithi that begins and ends during this day, and so names no day. */
  skippedTithi: number | null;
  isPurnima: boolean;
  isAmavasya: boolean;
  /** Set on the day of the fast, whose `tithi` is not always Ekadashi. */
  ekadashiId: EkadashiId | null;
};

export const DAYS_PER_WEEK = 7;

function calculateGridDays(range: DayRange, location: GeoLocation): MonthGridDay[] {
  validateLocation(location);
  const ekadashis = findEkadashis(range, location);
  return listIntegers(range.firstDay, range.lastDay).map((epochDay) => {
    const date = toIsoDate(epochDay);
    const { startMs, endMs } = getHinduDayRange(epochDay, location);
    const lunarDate = calculateLunarDate(startMs);
    const skippedTithi = findSkippedTithi(lunarDate.tithi, calculateSegmentIndex('tithi', endMs));
    const tithis = [lunarDate.tithi, skippedTithi];
    return {
      ...lunarDate,
      date,
      skippedTithi,
      isPurnima: tithis.includes(PURNIMA_TITHI),
      isAmavasya: tithis.includes(AMAVASYA_TITHI),
      ekadashiId: ekadashis.find((ekadashi) => ekadashi.date === date)?.id ?? null,
    };
  });
}

/** One entry for each date of the civil `month` (1 to 12). */
export function calculateMonthGrid(
  year: number,
  month: number,
  location: GeoLocation,
): MonthGridDay[] {
  return calculateGridDays(getMonthRange(year, month), location);
}

/** One entry for each of the seven dates from `firstDate`. */
export function calculateWeekGrid(firstDate: IsoDate, location: GeoLocation): MonthGridDay[] {
  const firstDay = toEpochDay(firstDate);
  return calculateGridDays({ firstDay, lastDay: firstDay + DAYS_PER_WEEK - 1 }, location);
}
