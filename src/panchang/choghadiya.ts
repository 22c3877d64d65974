import { getIsoWeekday, type IsoWeekday } from '@/time/zoned-time';

import { getRahuKaal } from './kaal';
import { getDaytime, getNighttime, type DatedSunTimes } from './sun-times';
import { getEqualPart, hasOverlap, type TimeRange } from './time-range';

export type ChoghadiyaName = 'amrit' | 'shubh' | 'labh' | 'char' | 'udveg' | 'kaal' | 'rog';
export type ChoghadiyaRating = 'best' | 'good' | 'neutral' | 'avoid';
export type Choghadiya = TimeRange & {
  name: ChoghadiyaName;
  /** The rating of `name` alone; `isRahuKaal` overrides it. */
  rating: ChoghadiyaRating;
  isRahuKaal: boolean;
};

type NamesByWeekday = Record<IsoWeekday, ChoghadiyaName[]>;

const RATING_BY_NAME: Record<ChoghadiyaName, ChoghadiyaRating> = {
  amrit: 'best',
  shubh: 'good',
  labh: 'good',
  char: 'neutral',
  udveg: 'avoid',
  kaal: 'avoid',
  rog: 'avoid',
};

// The traditional tables (docs/panchang.md, "Parts of the day").
const DAY_NAMES_BY_WEEKDAY: NamesByWeekday = {
  1: ['amrit', 'kaal', 'shubh', 'rog', 'udveg', 'char', 'labh', 'amrit'],
  2: ['rog', 'udveg', 'char', 'labh', 'amrit', 'kaal', 'shubh', 'rog'],
  3: ['labh', 'amrit', 'kaal', 'shubh', 'rog', 'udveg', 'char', 'labh'],
  4: ['shubh', 'rog', 'udveg', 'char', 'labh', 'amrit', 'kaal', 'shubh'],
  5: ['char', 'labh', 'amrit', 'kaal', 'shubh', 'rog', 'udveg', 'char'],
  6: ['kaal', 'shubh', 'rog', 'udveg', 'char', 'labh', 'amrit', 'kaal'],
  7: ['udveg', 'char', 'labh', 'amrit', 'kaal', 'shubh', 'rog', 'udveg'],
};
const NIGHT_NAMES_BY_WEEKDAY: NamesByWeekday = {
  1: ['char', 'rog', 'kaal', 'labh', 'udveg', 'shubh', 'amrit', 'char'],
  2: ['kaal', 'labh', 'udveg', 'shubh', 'amrit', 'char', 'rog', 'kaal'],
  3: ['udveg', 'shubh', 'amrit', 'char', 'rog', 'kaal', 'labh', 'udveg'],
  4: ['amrit', 'char', 'rog', 'kaal', 'labh', 'udveg', 'shubh', 'amrit'],
  5: ['rog', 'kaal', 'labh', 'udveg', 'shubh', 'amrit', 'char', 'rog'],
  6: ['labh', 'udveg', 'shubh', 'amrit', 'char', 'rog', 'kaal', 'labh'],
  7: ['shubh', 'amrit', 'char', 'rog', 'kaal', 'labh', 'udveg', 'shubh'],
};

function listChoghadiya(
  day: DatedSunTimes,
  range: TimeRange | null,
  namesByWeekday: NamesByWeekday,
): Choghadiya[] {
  if (range === null) return [];
  const rahuKaal = getRahuKaal(day);
  const names = namesByWeekday[getIsoWeekday(day.date)];
  return names.map((name, index) => {
    const period = getEqualPart(range, index + 1, names.length);
    const isRahuKaal = rahuKaal !== null && hasOverlap(period, rahuKaal);
    return { ...period, name, rating: RATING_BY_NAME[name], isRahuKaal };
  });
}

/** The eight periods from sunrise to sunset; empty if either is missing. */
export function getDayChoghadiya(day: DatedSunTimes): Choghadiya[] {
  return listChoghadiya(day, getDaytime(day), DAY_NAMES_BY_WEEKDAY);
}

/** The eight periods from sunset to the next sunrise; empty if either is missing. */
export function getNightChoghadiya(day: DatedSunTimes): Choghadiya[] {
  return listChoghadiya(day, getNighttime(day), NIGHT_NAMES_BY_WEEKDAY);
}

/** True for Amrit, Shubh and Labh outside Rahu Kaal. */
export function isAuspiciousChoghadiya({ rating, isRahuKaal }: Choghadiya): boolean {
  return !isRahuKaal && (rating === 'best' || rating === 'good');
}
