import { scoreName } from './name-matching';
import { foldPhrase } from './phonetic-keys';
import { createVariant, parseQuery, QUALITY, summarizeTerms } from './query';
import type { ItemMatcher, Query, Term, VocabularyWord } from './types';

// A shorter string is one edit away from too many others.
const MIN_SPELLING_LENGTH = 4;
const MIN_KEY_LENGTH = 5;
const MIN_TITLE_LENGTH = 6;

const MIN_COMPOUND_PART_LENGTH = 3;
const MISSPELT_TITLE_QUALITY = 0.75;

/** An edit inserts, deletes or replaces a character, or swaps two adjacent ones. */
function isWithinOneEdit(left: string, right: string): boolean {
  const lengthDifference = left.length - right.length;
  if (lengthDifference > 1 || lengthDifference < -1) return false;
  let index = 0;
  while (index < left.length && left[index] === right[index]) index++;
  if (lengthDifference > 0) return left.endsWith(right.slice(index));
  if (lengthDifference < 0) return right.endsWith(left.slice(index));
  const isSwap = left[index] === right[index + 1] && left[index + 1] === right[index];
  return left.endsWith(right.slice(index + (isSwap ? 2 : 1)));
}

/** Compares spellings as well as keys, since one wrong letter can change several of a key. */
function addCorrections(term: Term, vocabulary: VocabularyWord[]): Term {
  const { spelling, key, role, variants } = term;
  if (role !== 'specific' || spelling.length < MIN_SPELLING_LENGTH) return term;
  const corrections = vocabulary.filter(
    (word) =>
      isWithinOneEdit(word.spelling, spelling) ||
      (key.length >= MIN_KEY_LENGTH && isWithinOneEdit(word.key, key)),
  );
  if (corrections.length === 0) return term;
  const correctedVariants = [...new Set(corrections.map((word) => word.key))].map((correctedKey) =>
    createVariant(correctedKey, QUALITY.correction),
  );
  return { ...term, variants: [...variants, ...correctedVariants] };
}

/** Returns "rudra" and "abhishek" for "rudrabhishek", and any other term by itself. */
function splitCompound(term: Term, vocabulary: VocabularyWord[]): Term[] {
  if (term.role !== 'specific' || term.key.length < 2 * MIN_COMPOUND_PART_LENGTH) return [term];
  for (const firstWord of vocabulary.filter((word) => term.key.startsWith(word.key))) {
    const phraseKey = foldPhrase([term.key.slice(firstWord.key.length)]);
    if (Math.min(firstWord.key.length, phraseKey.length) < MIN_COMPOUND_PART_LENGTH) continue;
    const secondWord = vocabulary.find((word) => word.phraseKey === phraseKey);
    const splitQuery = secondWord && parseQuery(`${firstWord.spelling} ${secondWord.spelling}`);
    if (splitQuery) return splitQuery.terms;
  }
  return [term];
}

/** Lets each term also match the words that are one edit away, or else splits it into two words. */
export function correctQuery(query: Query, vocabulary: VocabularyWord[]): Query {
  const terms = query.terms.flatMap((term) => {
    const correctedTerm = addCorrections(term, vocabulary);
    return correctedTerm === term ? splitCompound(term, vocabulary) : correctedTerm;
  });
  return { ...query, ...summarizeTerms(terms) };
}

/** Matches a whole title with one edit, even in a short word or one that becomes another word. */
export const matchMisspeltTitle: ItemMatcher = ({ names, titleSpellings }, { spelling }) => {
  if (spelling.length < MIN_TITLE_LENGTH) return null;
  const titleIndex = titleSpellings.findIndex((title) => isWithinOneEdit(title, spelling));
  const field = titleIndex < 0 ? undefined : names[titleIndex];
  return field
    ? { field, score: scoreName(field, MISSPELT_TITLE_QUALITY, 1), isExact: true }
    : null;
};
