import type { Verse } from '@/catalog/types';
import type { Bookmark } from '@/database/bookmark-repository';
import type { Settings } from '@/store/settings';

import type { TranslationChoice } from './translation-choices';
import type { VerseScroller } from './verse-scroller';

export type VerseDisplay = Pick<
  Settings,
  'isTransliterationShown' | 'isMeaningShown' | 'isWordByWordShown'
> & {
  /** Undefined unless the text offers a choice. */
  translation: TranslationChoice | undefined;
};

/** Every value keeps its identity while the user scrolls or listens, so rows can be memoized. */
export interface VerseRowProps {
  verse: Verse;
  verseIndex: number;
  /** "Verse 2.47" */
  name: string;
  bookmark: Bookmark | undefined;
  display: VerseDisplay;
  scroller: VerseScroller;
  onOpen(verseIndex: number): void;
  onToggleBookmark(verseIndex: number, bookmark: Bookmark | undefined): void;
}
