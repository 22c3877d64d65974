import { getIsoWeekday, type IsoWeekday } from '@/time/zoned-time';

import { getDaytime, type DatedSunTimes } from './sun-times';
import { getEqualPart, type TimeRange } from './time-range';

/** One-based eighth of the daytime by ISO weekday (docs/panchang.md, "Parts of the day"). */
type PartByWeekday = Record<IsoWeekday, number>;

const DAYTIME_PART_COUNT = 8;
const RAHU_PART_BY_WEEKDAY: PartByWeekday = { 1: 2, 2: 7, 3: 5, 4: 6, 5: 4, 6: 3, 7: 8 };
const YAMAGANDA_PART_BY_WEEKDAY: PartByWeekday = { 1: 4, 2: 3, 3: 2, 4: 1, 5: 7, 6: 6, 7: 5 };
const GULIKA_PART_BY_WEEKDAY: PartByWeekday = { 1: 6, 2: 5, 3: 4, 4: 3, 5: 2, 6: 1, 7: 7 };

function calculateKaal(day: DatedSunTimes, partByWeekday: PartByWeekday): TimeRange | null {
  const daytime = getDaytime(day);
  const partNumber = partByWeekday[getIsoWeekday(day.date)];
  return daytime && getEqualPart(daytime, partNumber, DAYTIME_PART_COUNT);
}

/** Null on a day without a sunrise or sunset. */
export function getRahuKaal(day: DatedSunTimes): TimeRange | null {
  return calculateKaal(day, RAHU_PART_BY_WEEKDAY);
}

/** Null on a day without a sunrise or sunset. */
export function getYamaganda(day: DatedSunTimes): TimeRange | null {
  return calculateKaal(day, YAMAGANDA_PART_BY_WEEKDAY);
}

/** Null on a day without a sunrise or sunset. */
export function getGulikaKaal(day: DatedSunTimes): TimeRange | null {
  return calculateKaal(day, GULIKA_PART_BY_WEEKDAY);
}
