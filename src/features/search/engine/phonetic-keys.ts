import { romanizeWord } from './romanization';

type FoldingRules = readonly (readonly [pattern: RegExp, replacement: string])[];

const LETTER = 'a-zA-Z\\u00c0-\\u024f\\u0300-\\u036f\\u0900-\\u0963\\u1e00-\\u1eff';

/** A run of Latin or Devanagari letters, or of digits. */
export const WORD_PATTERN = new RegExp(
  `[${LETTER}]+(?:(?:['’]|\\u200c|\\u200d)[${LETTER}]+)*|[0-9०-९]+`,
  'g',
);

/** Applied in order. The words beside a rule are the spellings that it makes equal. */
const WORD_RULES: FoldingRules = [
  [/ee/g, 'i'], // geeta, gita
  [/oo/g, 'u'], // pooja, puja
  [/a+u/g, 'o'], // aum, om
  [/ay+/g, 'ai'], // jay, jai
  [/iy+/g, 'i'], // maiya, maia
  [/ph/g, 'f'], // phal, fal
  [/w/g, 'v'], // diwali, divali
  [/x/g, 'ks'], // laxmi, laksmi
  [/z/g, 'j'], // zameen, jameen
  [/jn(?=[aeo])/g, 'gy'], // jnana, gyana
  [/([bdghkmnpstv]r)(?=[bcdgjkmnpstv])/g, '$1i'], // krsna, krisna
  [/([cst])h+/g, '$1'], // shiva, siva; geetha, geeta
  [/([a-z])\1+/g, '$1'], // aarti, arti
  [/([aeiou][^aeiou]+[aeiou]+)ha?$/, '$1'], // namaha, namah, nama
];

const PHRASE_RULES: FoldingRules = [
  [/[ah]+/g, ''], // eva adhi, evadhi
  [/[ey]/g, 'i'], // karmanyeva, karmani eva; kije, kijai
  [/m/g, 'n'], // shubham karoti, shubhankaroti
  [/b/g, 'v'], // basant, vasant
  [/f/g, 'p'], // tap haran, tapharan
  [/ou/g, 'o'], // gouri, gauri
  [/ru/g, 'ri'], // om rudraya, omrudraya
  [/([a-z])\1+/g, '$1'],
];

function applyRules(text: string, rules: FoldingRules): string {
  return rules.reduce((result, rule) => result.replace(rule[0], rule[1]), text);
}

export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

/**
 * Returns the word key, which the common spellings of `word` in both scripts share. The first
 * syllable keeps its vowel. A later "a" is dropped, since Hindi omits it where Sanskrit does not.
 */
export function foldWord(word: string): string {
  const spelling = applyRules(romanizeWord(word), WORD_RULES);
  const tailIndex = spelling.search(/[aeiou]/) + 1;
  const key = spelling.slice(0, tailIndex) + spelling.slice(tailIndex).replaceAll('a', '');
  // Western and southern India pronounce ऋ as "ru": amrut, amrit.
  return key.replace(/([^aeiou]r)u/g, '$1i');
}

/**
 * Returns "Jai Siv " for `['jai', 'siv']`. A capital marks the start of a word, since a native
 * substring search is several times faster when its first character is rare.
 */
export function joinWordKeys(keys: string[]): string {
  return keys.map((key) => `${key.charAt(0).toUpperCase()}${key.slice(1)} `).join('');
}

export function splitWordKeys(wordKeys: string): string[] {
  return wordKeys.toLowerCase().split(' ').slice(0, -1);
}

/**
 * Returns the phrase key of consecutive words, which does not depend on where the spaces are.
 * It merges more sounds than a word key, so only a long one identifies a text.
 */
export function foldPhrase(wordKeys: string[]): string {
  return applyRules(wordKeys.join(''), PHRASE_RULES);
}
