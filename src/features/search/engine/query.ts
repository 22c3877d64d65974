import { foldPhrase, foldWord, joinWordKeys, splitWords } from './phonetic-keys';
import type { Query, Term, TermRole, TermVariant } from './types';
import { getWordRole, getWordWeight, listSynonymKeys } from './word-classes';

// A pasted page is searched by its beginning.
const MAX_CHARACTER_COUNT = 160;
const MAX_TERM_COUNT = 10;
const MAX_PHRASE_KEY_LENGTH = 32;

/** Applies to every term but the last, which the user may still be typing. */
const MIN_PREFIX_LENGTH = 3;

/** English inflections, Sanskrit's final "m", and an attached "ji". The suffixes are folded. */
const STEM_PATTERN = /^(.{4,}?)(?:nes|ies|ing|ed|es|s|m)$|^(.{3,})ji$/;

/** How well a word of a field satisfies a term. */
export const QUALITY = {
  word: 1,
  relatedWord: 0.9,
  lastPrefix: 0.88,
  correction: 0.85,
  prefix: 0.7,
  infix: 0.7,
};

const isRequired = (term: Term) => term.role !== 'optional';
const isNumber = (key: string) => /^\d/.test(key);
const getRole = (key: string) => (isNumber(key) ? 'optional' : getWordRole(key));

export function createVariant(key: string, wordQuality: number, prefixQuality = 0): TermVariant {
  const wordPattern = joinWordKeys([key]);
  return { prefixPattern: wordPattern.trimEnd(), wordPattern, prefixQuality, wordQuality };
}

function getPrefixQuality(key: string, role: TermRole, isLast: boolean): number {
  if (isLast) return QUALITY.lastPrefix;
  return role !== 'optional' && key.length >= MIN_PREFIX_LENGTH ? QUALITY.prefix : 0;
}

function createTerm(spelling: string, key: string, role: TermRole, isLast: boolean): Term {
  const stem = key.replace(STEM_PATTERN, '$1$2');
  return {
    spelling,
    key,
    phraseKey: foldPhrase([key]),
    role,
    weight: getWordWeight(key),
    variants: [
      createVariant(key, QUALITY.word, getPrefixQuality(key, role, isLast)),
      ...(stem === key ? [] : [createVariant(stem, QUALITY.relatedWord, QUALITY.prefix)]),
      ...listSynonymKeys(key).map((synonymKey) => createVariant(synonymKey, QUALITY.relatedWord)),
    ],
  };
}

function listPhraseKeys(terms: Term[]): string[] {
  const innerTerms = terms.slice(terms.findIndex(isRequired), terms.findLastIndex(isRequired) + 1);
  const phraseKeys = [terms, innerTerms].map((phraseTerms) =>
    foldPhrase(phraseTerms.map((term) => term.key)).slice(0, MAX_PHRASE_KEY_LENGTH),
  );
  return [...new Set(phraseKeys)].filter(Boolean);
}

/** Returns null when `text` has no word. */
export function parseQuery(text: string): Query | null {
  const words = splitWords(text.trimStart().slice(0, MAX_CHARACTER_COUNT).toLowerCase())
    .map((spelling) => ({ spelling, key: foldWord(spelling) }))
    .filter(({ key }) => key !== '');
  if (words.length === 0) return null;

  const keys = words.map((word) => word.key);
  const [chapter, verse = 1] = keys.filter(isNumber).map(Number);
  // "mata" or "shri" by itself is what the user is looking for.
  const hasOnlyOptionalWords =
    chapter === undefined && keys.every((key) => getRole(key) === 'optional');
  const terms = words.map(({ spelling, key }, wordIndex) => {
    const role = hasOnlyOptionalWords ? 'specific' : getRole(key);
    return createTerm(spelling, key, role, wordIndex === words.length - 1);
  });
  return {
    ...summarizeTerms(terms.slice(0, MAX_TERM_COUNT)),
    phraseKeys: listPhraseKeys(terms),
    location: chapter === undefined ? null : { chapter, verse },
    spelling: words.map((word) => word.spelling).join(' '),
  };
}

export function summarizeTerms(
  terms: Term[],
): Pick<Query, 'terms' | 'requiredTerms' | 'totalWeight'> {
  // A specific, long term rejects most fields, so it is tested first.
  const requiredTerms = terms
    .filter(isRequired)
    .sort((left, right) => right.weight - left.weight || right.key.length - left.key.length);
  return { terms, requiredTerms, totalWeight: sumWeights(terms) };
}

export function sumWeights(terms: Term[]): number {
  return terms.reduce((sum, term) => sum + term.weight, 0);
}
