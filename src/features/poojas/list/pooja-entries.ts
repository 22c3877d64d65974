import type { IndexItem, PoojaCategory } from '@/catalog/types';
import { DAYS_PER_WEEK } from '@/panchang';
import type { Language } from '@/store/settings';
import { addDays, countDaysBetween, getIsoWeekday, type IsoDate } from '@/time/zoned-time';

export const LIST_CATEGORIES = [
  'daily',
  'weekly',
  'festival',
  'life_event',
] as const satisfies PoojaCategory[];
export type ListCategory = (typeof LIST_CATEGORIES)[number];

export interface PoojaEntry {
  item: IndexItem;
  /** The next date of a weekly or a festival pooja. */
  date: IsoDate | undefined;
}

/** By tradition, worship begins with Ganesha. */
const FIRST_DEITY_ID = 'ganesha';

/** The first date on or after `todayDate` with the ISO weekday `weekday`. */
export function findNextWeekdayDate(weekday: number, todayDate: IsoDate): IsoDate {
  return addDays(todayDate, (weekday - getIsoWeekday(todayDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** An entry without a date comes last. */
function compareDates({ date: first }: PoojaEntry, { date: second }: PoojaEntry): number {
  return first && second ? countDaysBetween(second, first) : Number(!first) - Number(!second);
}

function compareForBeginner({ item: first }: PoojaEntry, { item: second }: PoojaEntry): number {
  return (
    Number(second.deity === FIRST_DEITY_ID) - Number(first.deity === FIRST_DEITY_ID) ||
    (first.durationMin ?? 0) - (second.durationMin ?? 0)
  );
}

/** Daily poojas: Ganesha's, then from the shortest. Others: by date. Ties are ordered by title. */
export function sortEntries(
  entries: readonly PoojaEntry[],
  category: ListCategory,
  language: Language,
): PoojaEntry[] {
  const compareEntries = category === 'daily' ? compareForBeginner : compareDates;
  return [...entries].sort(
    (first, second) =>
      compareEntries(first, second) ||
      first.item.title[language].localeCompare(second.item.title[language], language),
  );
}

export function splitIntoRows(entries: readonly PoojaEntry[], columnCount: number): PoojaEntry[][] {
  return Array.from({ length: Math.ceil(entries.length / columnCount) }, (_, rowIndex) =>
    entries.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
