import type { Settings } from '@/store/settings';

import type { Passage } from './passage';

/** A word, including an avagraha inside it or at its start. */
export const WORD_PATTERN = /[\p{L}\p{M}’]+/gu;

const IAST_LETTER_PATTERN = /ai|au|[kgcjṭḍtdpb]h|m̐|./gu;
const ANUSVARA_PATTERN = /^(ṃ|m̐)$/;
/** Before these an anusvara sounds as n. Elsewhere it is m, as the catalog's audio has it. */
const NON_LABIAL_STOP_PATTERN = /^[kgcjṭḍtdn]/;

const EASY_SPELLINGS: Record<string, string> = {
  ā: 'a',
  ī: 'i',
  ū: 'u',
  ï: 'i',
  ü: 'u',
  ṛ: 'ri',
  ṝ: 'ri',
  ḷ: 'li',
  ḹ: 'li',
  ḥ: 'h',
  c: 'ch',
  ch: 'chh',
  ñ: 'n',
  ṭ: 't',
  ṭh: 'th',
  ḍ: 'd',
  ḍh: 'dh',
  ṇ: 'n',
  ḻ: 'l',
  ś: 'sh',
  ṣ: 'sh',
  '’': '',
};

/** Splits a word into lowercase IAST letters, of which `kh` and `ai` are one each. */
export function splitIastLetters(word: string): string[] {
  return word.normalize('NFC').toLowerCase().match(IAST_LETTER_PATTERN) ?? [];
}

/** Returns the easy spelling of `letter`, which is `letters[index]`. */
export function spellLetter(letter: string, index: number, letters: string[]): string {
  const [previous, next] = [letters[index - 1], letters[index + 1] ?? ''];
  if (letter === 'm̐' && next === 'l') return 'n';
  if (ANUSVARA_PATTERN.test(letter)) return NON_LABIAL_STOP_PATTERN.test(next) ? 'n' : 'm';
  if (letter === 'ṅ') return /^[kg]/.test(next) ? 'n' : 'ng';
  if (letter === 'j' && next === 'ñ') return 'g';
  if (letter === 'ñ' && previous === 'j') return 'y';
  if (letter === 'v' && previous === 'ś') return 'w';
  return EASY_SPELLINGS[letter] ?? letter;
}

/** Spells IAST without diacritics, as it is usually written in India: "om namah shivaya". */
export function convertToEasySpelling(iast: string): string {
  return iast.replace(WORD_PATTERN, (word) => {
    const spelling = splitIastLetters(word).map(spellLetter).join('');
    return /^\p{Lu}/u.test(word) ? spelling.charAt(0).toUpperCase() + spelling.slice(1) : spelling;
  });
}

/** Hindi and Awadhi are published as sung, and so are the same in both styles. */
export function getTransliteration(
  { language, transliteration }: Pick<Passage, 'language' | 'transliteration'>,
  style: Settings['transliterationStyle'],
): string {
  return language === 'sa' && style === 'easy'
    ? convertToEasySpelling(transliteration)
    : transliteration;
}
