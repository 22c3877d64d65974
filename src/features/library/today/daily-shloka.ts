import { findBundledEntity } from '@/catalog/bundled-catalog';
import type { IndexItem } from '@/catalog/types';
import { splitLines } from '@/scripture/passage';
import { getUtcMidnightMs, MS_PER_DAY, type IsoDate } from '@/time/zoned-time';

import { listTexts } from '../text-items';

const MAX_CARD_LINE_COUNT = 4;
/** About how many Devanagari code points fit on one line of the card. */
const CARD_LINE_LENGTH = 36;

/** False also for a shloka that is not bundled, which could be unavailable offline. */
function canFitCard(item: IndexItem): boolean {
  const entity = findBundledEntity(item);
  if (!entity || !('chapters' in entity)) return false;
  const lineCount = entity.chapters
    .flatMap(({ verses }) => verses.flatMap(({ original }) => splitLines(original)))
    .reduce((count, line) => count + Math.ceil(line.length / CARD_LINE_LENGTH), 0);
  return lineCount <= MAX_CARD_LINE_COUNT;
}

/** Cycles through the bundled shlokas that fit the card, one a day. */
export function chooseDailyShloka(items: IndexItem[], date: IsoDate): IndexItem | undefined {
  const shlokas = listTexts(items, 'shloka').filter(canFitCard);
  return shlokas.at((getUtcMidnightMs(date) / MS_PER_DAY) % shlokas.length);
}
