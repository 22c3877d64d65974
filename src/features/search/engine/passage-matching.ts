import { hasDevanagari } from '@/locales/scripts';

import { filterPassages, findBestMatch, getWordQuality, hasReliableMatch } from './field-matching';
import { getNameQuality } from './name-matching';
import { foldPhrase, joinWordKeys } from './phonetic-keys';
import { parseQuery, QUALITY, sumWeights } from './query';
import type {
  Field,
  FoldedText,
  IndexedItem,
  ItemMatcher,
  Match,
  PassageField,
  Query,
  Term,
} from './types';

/** Shorter keys occur in unrelated verses by chance. */
const MIN_TERM_LENGTH = 3;
const MIN_PHRASE_LENGTH = 7;
/** With fewer terms, the rest says too little when one of them is missing. */
const MIN_PARTIAL_TERM_COUNT = 3;
/** By weight. It lets a query omit a stop word of the name, but no other word. */
const MIN_CHAPTER_NAME_COVERAGE = 0.8;
/** "dhyanyog" matches "dhyan ka marg" only as two words. */
const ATTACHED_YOGA_PATTERN = /(\S)(yog|योग)/;
const LATIN_LETTER_PATTERN = /[a-z]/;

const SCORE = {
  verseNumber: 200,
  chapterName: 120,
  phrase: 100,
  /** Added when the phrase begins its verse, which is how verses are quoted. */
  opening: 10,
  words: 50,
  /** Added in proportion to the pairs of terms that are adjacent in the passage. */
  adjacency: 30,
  /** Added in proportion to how much of the passage the query covers. */
  coverage: 10,
  /** Added when a specific term names the item, as in "gita anger". */
  namedItem: 20,
};

export function createPassageMatch(field: PassageField, score: number): Match {
  return { field, score, location: { chapter: field.chapter, verse: field.verse } };
}

function hasWholeWord({ wordKeys }: FoldedText, term: Term): boolean {
  return getWordQuality(wordKeys, term) >= QUALITY.relatedWord;
}

/** Finds "gita 2.47", or "2.47" by itself, in a text of several chapters. */
export const matchVerseNumber: ItemMatcher = (item, { location, requiredTerms }) => {
  if (!location || item.chapterCount < 2) return null;
  const isNamed = requiredTerms.every(
    (term) => term.role === 'generic' || getNameQuality(item, term) > 0,
  );
  if (!isNamed) return null;
  const field = item.blocks
    .flatMap((block) => block.fields)
    .find(({ chapter, verse }) => chapter === location.chapter && verse === location.verse);
  return field ? { ...createPassageMatch(field, SCORE.verseNumber), isExact: true } : null;
};

/** Finds "karma yoga" or "gita karma yoga". A chapter's names are meanings of its first verse. */
export const matchChapterName: ItemMatcher = (item, typedQuery) => {
  if (item.chapterCount < 2) return null;
  const spelling = typedQuery.spelling.replace(ATTACHED_YOGA_PATTERN, '$1 $2');
  const query = (spelling !== typedQuery.spelling && parseQuery(spelling)) || typedQuery;
  const terms = query.requiredTerms.filter((term) => !hasWholeWord(item, term));
  const phraseKey = foldPhrase(
    query.terms.flatMap((term) => (terms.includes(term) ? term.key : [])),
  );
  if (phraseKey === '') return null;

  const fields = filterPassages(
    item,
    (text) => text.phraseKey.includes(phraseKey) || terms.every((term) => hasWholeWord(text, term)),
  );
  return findBestMatch(fields, query, (field) => {
    if (field.verse !== 1 || field.type !== 'meaning') return null;
    const coverage =
      sumWeights(query.terms.filter((term) => hasWholeWord(field, term))) / field.weight;
    const isWholePhrase = field.phraseKey === phraseKey;
    if (!isWholePhrase && coverage < MIN_CHAPTER_NAME_COVERAGE) return null;
    const phraseRange = isWholePhrase ? { start: 0, end: phraseKey.length } : undefined;
    return { ...createPassageMatch(field, SCORE.chapterName), isExact: true, phraseRange };
  });
};

/** Finds the query in a verse, wherever either of them has its spaces. */
export const matchPassagePhrase: ItemMatcher = (item, query) => {
  for (const phraseKey of query.phraseKeys) {
    if (phraseKey.length < MIN_PHRASE_LENGTH) break;
    const fields = filterPassages(item, (text) => text.phraseKey.includes(phraseKey));
    const match = findBestMatch(fields, query, (field) => {
      const start = field.phraseKey.indexOf(phraseKey);
      const bonus = start === 0 ? SCORE.opening : 0;
      return {
        ...createPassageMatch(field, SCORE.phrase + bonus),
        phraseRange: { start, end: start + phraseKey.length },
      };
    });
    if (match) return match;
  }
  return null;
};

function scorePassageWords({ wordKeys, weight }: PassageField, query: Query): number {
  const { terms, totalWeight } = query;
  let score = SCORE.coverage * Math.min(totalWeight / weight, 1);
  terms.forEach((term, termIndex) => {
    const quality = getWordQuality(wordKeys, term);
    score += (SCORE.words * quality * term.weight) / totalWeight;
    const nextTerm = terms[termIndex + 1];
    if (quality === 0 || !nextTerm) return;
    const pairPattern = joinWordKeys([term.key, nextTerm.key]).trimEnd();
    if (wordKeys.includes(pairPattern)) score += SCORE.adjacency / (terms.length - 1);
  });
  return score;
}

/** Returns `field` if it is in Devanagari, or else its counterpart, which precedes it. */
function findDevanagariField({ blocks }: IndexedItem, field: Field): Field {
  if (hasDevanagari(field.text)) return field;
  const fields: Field[] = blocks.flatMap((block) => block.fields);
  return (
    fields.slice(0, fields.indexOf(field)).findLast(({ text }) => hasDevanagari(text)) ?? field
  );
}

/** A term that names the item need not occur in the passage. */
function matchWords(item: IndexedItem, query: Query, maxMissingCount: number): Match | null {
  if (item.blocks.length === 0) return null;
  const terms = query.requiredTerms.filter((term) => !hasWholeWord(item, term));
  const minTermCount = maxMissingCount > 0 ? MIN_PARTIAL_TERM_COUNT : 1;
  const isSelective =
    terms.length >= minTermCount && terms.some((term) => term.key.length >= MIN_TERM_LENGTH);
  if (!isSelective) return null;

  // After other words, even the first letter of the word being typed narrows the search.
  const unfinishedTerm = query.terms.length > 1 ? query.terms.at(-1) : undefined;
  const fields = filterPassages(item, (text) => {
    let missingCount = 0;
    return terms.every((term) => {
      const isFound =
        term === unfinishedTerm
          ? getWordQuality(text.wordKeys, term) > 0
          : hasReliableMatch(text, term);
      return isFound || ++missingCount <= maxMissingCount;
    });
  });
  const isNamed = query.requiredTerms.some(
    (term) => term.role === 'specific' && !terms.includes(term),
  );
  const match = findBestMatch(fields, query, (field) =>
    createPassageMatch(field, scorePassageWords(field, query) + (isNamed ? SCORE.namedItem : 0)),
  );
  if (!match || LATIN_LETTER_PATTERN.test(query.spelling)) return match;
  // The rank does not depend on the query's script, but the excerpt does.
  return { ...match, field: findDevanagariField(item, match.field) };
}

/** Matches a verse or a meaning that holds every required term, in any order. */
export const matchPassageWords: ItemMatcher = (item, query) => matchWords(item, query, 0);

/** Matches a verse or a meaning that lacks one required term. */
export const matchPassagePartially: ItemMatcher = (item, query) => matchWords(item, query, 1);
