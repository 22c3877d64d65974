import type { IndexItem } from '@/catalog/types';
import { getUtcMidnightMs, MS_PER_DAY, type IsoDate } from '@/time/zoned-time';

import { listTexts } from '../text-items';

/** Cycles through the stored shlokas, one a day. */
export function chooseDailyShloka(
  items: IndexItem[],
  storedItemIds: ReadonlySet<string>,
  date: IsoDate,
): IndexItem | undefined {
  const shlokas = listTexts(items, 'shloka').filter(({ id }) => storedItemIds.has(id));
  return shlokas.at((getUtcMidnightMs(date) / MS_PER_DAY) % shlokas.length);
}
