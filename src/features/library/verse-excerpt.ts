import type { Verse } from '@/catalog/types';
import { chooseMeaningText, getVerseMeaning, isProse, splitLines } from '@/scripture';
import type { Language } from '@/store/settings';

/** The first line of a verse, or a katha's paragraph in `language`. */
export function getVerseExcerpt(verse: Verse, language: Language): string {
  if (isProse(verse)) return chooseMeaningText(getVerseMeaning(verse), language).text;
  return splitLines(verse.original)[0] ?? '';
}
