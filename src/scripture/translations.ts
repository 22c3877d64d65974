import type { LocalizedText, Verse } from '@/catalog/types';
import type { Language } from '@/store/settings';

import { isProse } from './passage';

/** Every verse has this translation. */
export const DEFAULT_TRANSLATION_ID = 'simple';

export type Meaning = Partial<LocalizedText>;

/** Falls back to the default translation. A katha's Hindi is its original. */
export function getVerseMeaning(verse: Verse, translationId = DEFAULT_TRANSLATION_ID): Meaning {
  const meaning = verse.translations[translationId] ?? verse.translations[DEFAULT_TRANSLATION_ID];
  return isProse(verse) ? { ...meaning, hi: verse.original } : (meaning ?? {});
}

/** The returned `language` differs from `preferredLanguage` when `meaning` lacks that language. */
export function chooseMeaningText(
  meaning: Meaning,
  preferredLanguage: Language,
): { text: string; language: Language } {
  const otherLanguage = preferredLanguage === 'hi' ? 'en' : 'hi';
  const language = meaning[preferredLanguage] ? preferredLanguage : otherLanguage;
  return { text: meaning[language] ?? '', language };
}
