import Sanscript from '@indic-transliteration/sanscript';

// Both folds keep `|` and line breaks, so that one call can fold the names of every city.

const DEVANAGARI_WORD_PATTERN = /[\u0900-\u097f]+/g;

/** Latin diacritics, the nukta, zero-width joiners, full stops and apostrophes. */
const IGNORED_MARK_PATTERN = /[\u0300-\u036f]|\u093c|\u200c|\u200d|[.'’]/g;

/** The chandrabindu and half nasals, which are also written as an anusvara: वृन्दावन, वृंदावन. */
const NASAL_PATTERN = /ँ|[ङञणन]्|म्(?=[पफबभ])/g;

/** ड and ढ after a vowel, which English writes as r (Bhilwara) or as d (Vijayawada). */
const FLAP_PATTERN = /([^ \u0902\u094d])[डढ]/g;

const SOUND_BY_SPELLING: Record<string, string> = {
  ' ': '',
  cch: 'c',
  ch: 'c',
  c: 'k',
  ee: 'i',
  eo: 'ev',
  f: 'p',
  ganv: 'gun',
  o: 'u',
  pore: 'pur',
  q: 'k',
  w: 'v',
  x: 'ks',
  y: 'i',
  z: 'j',
};
const SPELLING_PATTERN = new RegExp(Object.keys(SOUND_BY_SPELLING).join('|'), 'g');

/** Removes differences of case, punctuation and optional marks. */
export function foldSpelling(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(/[^a-z0-9|\n\u0900-\u0963]+/g, ' ')
    .replace(NASAL_PATTERN, 'ं');
}

function transliterateWord(word: string): string {
  // IAST has no letters for the vowel of English loanwords.
  const iast = Sanscript.t(word.replace(/ॉ/g, 'ो').replace(/ऑ/g, 'ओ'), 'devanagari', 'iast');
  return iast
    .replace(/ṛ/g, 'ri')
    .replace(/ṃ/g, 'n')
    .replace(/jñ/g, 'gy')
    .replace(/c/g, 'ch')
    .normalize('NFD')
    .replace(/[^a-z]/g, '');
}

/**
 * Reduces the output of `foldSpelling` to approximate sounds, so that देवरिया, Devariya and Deoria
 * are equal. A non-initial "a" or "h" is dropped: English spellings add and omit them freely.
 */
export function foldPronunciation(spelling: string): string {
  return spelling
    .replace(DEVANAGARI_WORD_PATTERN, transliterateWord)
    .replace(SPELLING_PATTERN, (letters) => SOUND_BY_SPELLING[letters] ?? letters)
    .replace(/\B[ah]+/g, '')
    .replace(/m(?=[bp])/g, 'n')
    .replace(/([a-z])\1+/g, '$1');
}

/** `foldPronunciation` for each way in which English can write `spelling`. */
export function listPronunciations(spelling: string): string[] {
  return [...new Set([spelling, spelling.replace(FLAP_PATTERN, '$1र')])].map(foldPronunciation);
}
