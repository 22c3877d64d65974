import type { BundledCatalog } from '@/catalog/bundled-catalog';
import type { Entity, IndexItem } from '@/catalog/types';
import { splitLines } from '@/scripture/passage';
import { getUtcMidnightMs, MS_PER_DAY, type IsoDate } from '@/time/zoned-time';

import { listTexts } from '../text-items';

const MAX_CARD_LINE_COUNT = 4;
/** About how many Devanagari code points fit on one line of the card. */
const CARD_LINE_LENGTH = 36;

function canFitCard(entity: Entity | undefined): boolean {
  if (!entity || !('chapters' in entity)) return false;
  const lineCount = entity.chapters
    .flatMap(({ verses }) => verses.flatMap(({ original }) => splitLines(original)))
    .reduce((count, line) => count + Math.ceil(line.length / CARD_LINE_LENGTH), 0);
  return lineCount <= MAX_CARD_LINE_COUNT;
}

/** Cycles, one a day, through the shlokas that fit the card and are bundled, so work offline. */
export function chooseDailyShloka(
  items: IndexItem[],
  { entitiesById }: BundledCatalog,
  date: IsoDate,
): IndexItem | undefined {
  const shlokas = listTexts(items, 'shloka').filter(({ id }) => canFitCard(entitiesById[id]));
  return shlokas.at((getUtcMidnightMs(date) / MS_PER_DAY) % shlokas.length);
}
