import Sanscript from '@indic-transliteration/sanscript';

import { getTransliteration } from '@/scripture/easy-spelling';
import type { Settings } from '@/store/settings';

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/;
const DEVANAGARI_RUN_PATTERN = /[\u0900-\u097f]+/g;

/** Text whose filled-in parts are highlighted. */
export type Phrase = { text: string; isFilledIn: boolean }[];

/** Replaces each `{{key}}` of `template`. The values themselves are never parsed. */
export function fillTemplate(template: string, values: Partial<Record<string, string>>): Phrase {
  return template
    .split(PLACEHOLDER_PATTERN)
    .map((token, tokenIndex) => {
      const isFilledIn = tokenIndex % 2 === 1;
      return { text: isFilledIn ? (values[token] ?? '') : token, isFilledIn };
    })
    .filter(({ text }) => text !== '');
}

/** Converts only Devanagari, so that a name or city in another script stays as typed. */
export function transliteratePhrase(
  phrase: Phrase,
  style: Settings['transliterationStyle'],
): Phrase {
  const transliterateRun = (run: string) =>
    getTransliteration(
      { language: 'sa', transliteration: Sanscript.t(run, 'devanagari', 'iast') },
      style,
    );
  return phrase.map((part) => ({
    ...part,
    text: part.text.replace(DEVANAGARI_RUN_PATTERN, transliterateRun),
  }));
}
