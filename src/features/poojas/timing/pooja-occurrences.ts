import { countDaysUntilFestival, getFestivalLocation } from '@/almanac/festival-occurrences';
import type { Today } from '@/almanac/use-today';
import type { Festival, IndexItem } from '@/catalog/types';
import {
  findEkadashisBetween,
  findFestivalsBetween,
  type Ekadashi,
  type FestivalOccurrence,
  type GeoLocation,
} from '@/panchang';
import { addDays, type IsoDate } from '@/time/zoned-time';

/** Ekadashis are not catalog entities, so no catalog field can link them to their pooja. */
const EKADASHI_POOJA_ID = 'ekadashi-pooja';
/** Each exceeds the longest interval between two occurrences. */
const SEARCH_DAY_COUNTS = { festival: 400, ekadashi: 20 };

/** A date on which a festival pooja is performed. */
export type PoojaOccurrence = FestivalOccurrence | Ekadashi;

/**
 * The coming dates of a pooja, ascending, from every festival that links to it. A festival of the
 * day before `todayDate` is included, since its window can run past midnight.
 */
export function listPoojaOccurrences(
  { id, category }: Pick<IndexItem, 'id' | 'category'>,
  festivals: readonly Festival[],
  todayDate: IsoDate,
  userLocation: GeoLocation | null,
): PoojaOccurrence[] {
  if (category !== 'festival') return [];

  const location = getFestivalLocation(userLocation);
  if (id === EKADASHI_POOJA_ID) {
    return findEkadashisBetween(
      todayDate,
      addDays(todayDate, SEARCH_DAY_COUNTS.ekadashi),
      location,
    );
  }
  return findFestivalsBetween(
    festivals.filter(({ poojaId }) => poojaId === id),
    addDays(todayDate, -1),
    addDays(todayDate, SEARCH_DAY_COUNTS.festival),
    location,
  );
}

/** The first of `occurrences` that is not over. */
export function findNextOccurrence(
  occurrences: readonly PoojaOccurrence[],
  today: Today,
): PoojaOccurrence | undefined {
  return occurrences.find((occurrence) =>
    'festival' in occurrence
      ? countDaysUntilFestival(occurrence, today) >= 0
      : occurrence.date >= today.date,
  );
}
