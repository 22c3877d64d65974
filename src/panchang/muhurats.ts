import { getIsoWeekday, MS_PER_MINUTE } from '@/time/zoned-time';

import { getDaytime, type DatedSunTimes } from './sun-times';
import { getEqualPart, type TimeRange } from './time-range';

export type MuhuratName = 'brahma' | 'abhijit';
/** `start` and `end` are epoch milliseconds. */
export type Muhurat = { name: MuhuratName; start: number; end: number };

// Definitions: docs/panchang.md, "Parts of the day".
export const DAYTIME_MUHURTA_COUNT = 15;
const ABHIJIT_MUHURTA_NUMBER = 8;
const BRAHMA_START_OFFSET_MS = -96 * MS_PER_MINUTE;
const BRAHMA_END_OFFSET_MS = -48 * MS_PER_MINUTE;
const WEDNESDAY = 3;

/** Null on a day without a sunrise. */
export function getBrahmaMuhurat({ sunrise }: DatedSunTimes): TimeRange | null {
  if (sunrise === null) return null;
  return { startMs: sunrise + BRAHMA_START_OFFSET_MS, endMs: sunrise + BRAHMA_END_OFFSET_MS };
}

/** Null on a Wednesday, and on a day without a sunrise or sunset. */
export function getAbhijitMuhurat(day: DatedSunTimes): TimeRange | null {
  const daytime = getDaytime(day);
  if (daytime === null || getIsoWeekday(day.date) === WEDNESDAY) return null;
  return getEqualPart(daytime, ABHIJIT_MUHURTA_NUMBER, DAYTIME_MUHURTA_COUNT);
}

export function listMuhurats(day: DatedSunTimes): Muhurat[] {
  const muhurats: Muhurat[] = [];
  const brahma = getBrahmaMuhurat(day);
  const abhijit = getAbhijitMuhurat(day);
  if (brahma) muhurats.push({ name: 'brahma', start: brahma.startMs, end: brahma.endMs });
  if (abhijit) muhurats.push({ name: 'abhijit', start: abhijit.startMs, end: abhijit.endMs });
  return muhurats;
}
