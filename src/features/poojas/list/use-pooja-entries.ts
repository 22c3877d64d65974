import { useMemo } from 'react';

import type { Today } from '@/almanac';
import { useCatalogIndex, useFestivals } from '@/catalog';
import { useLanguage } from '@/locales/use-language';

import { findNextOccurrence, listPoojaOccurrences } from '../timing/pooja-occurrences';
import {
  findNextWeekdayDate,
  sortEntries,
  type ListCategory,
  type PoojaEntry,
} from './pooja-entries';

export function usePoojaEntries(category: ListCategory, today: Today): PoojaEntry[] {
  const { items } = useCatalogIndex();
  const festivals = useFestivals();
  const language = useLanguage();
  const { date, location } = today;
  // `today` changes each minute, but a year of festival dates is calculated once a day.
  const schedules = useMemo(
    () =>
      items
        .filter((item) => item.kind === 'pooja' && item.category === category)
        .map((item) => ({
          item,
          occurrences: listPoojaOccurrences(item, festivals, date, location),
        })),
    [items, category, festivals, date, location],
  );
  const entries = schedules.map(({ item, occurrences }) => ({
    item,
    date: item.weekday
      ? findNextWeekdayDate(item.weekday, date)
      : findNextOccurrence(occurrences, today)?.date,
  }));
  return sortEntries(entries, category, language);
}
