import type { IndexItem, TextCategory } from '@/catalog/types';

export const KIDS_TRANSLATION_ID = 'kids';

const TEXT_CATEGORIES: TextCategory[] = [
  'aarti',
  'chalisa',
  'shloka',
  'stotram',
  'katha',
  'gita',
  'other',
];

/** A category that a newer catalog has added counts as `other`. */
export function parseTextCategory(category: unknown): TextCategory {
  return TEXT_CATEGORIES.find((knownCategory) => knownCategory === category) ?? 'other';
}

export function listTexts(items: IndexItem[], category: TextCategory): IndexItem[] {
  return items.filter(
    (item) => item.kind === 'text' && parseTextCategory(item.category) === category,
  );
}

export function listKidsTexts(items: IndexItem[]): IndexItem[] {
  return items.filter(({ kind, isKids }) => kind === 'text' && isKids);
}

export function hasChapters({ chapterCount = 1 }: IndexItem): boolean {
  return chapterCount > 1;
}

/** What the verses of a text are called when they are counted. */
export function getVerseUnit({ category }: { category: TextCategory }): 'paragraph' | 'verse' {
  return category === 'katha' ? 'paragraph' : 'verse';
}
