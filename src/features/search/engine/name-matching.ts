import {
  findBestMatch,
  getWordQuality,
  hasReliableMatch,
  selectBetterMatch,
} from './field-matching';
import { QUALITY, sumWeights } from './query';
import type {
  Field,
  FieldType,
  FoldedText,
  IndexedItem,
  ItemMatcher,
  Match,
  Query,
  Term,
} from './types';

/** The score of a name that holds the whole query. */
const SCORE_BY_TYPE: Partial<Record<FieldType, number>> = { title: 100, alias: 84, deity: 40 };
/** Added in proportion to how much of the name the query covers. */
const COVERAGE_SCORE = 30;
/** The share of its quality that a term keeps when it matches another name of the item. */
const OTHER_NAME_FACTOR = 0.55;

const PHRASE_QUALITY = { whole: 0.97, prefix: 0.8, infix: 0.7 };
export const MIN_NAME_PHRASE_LENGTH = { whole: 4, prefix: 4, infix: 5 };

/** `quality` and `coverage` are between 0 and 1. */
export function scoreName({ type }: Field, quality: number, coverage: number): number {
  return (SCORE_BY_TYPE[type] ?? 0) * quality + COVERAGE_SCORE * coverage;
}

/** Also finds "lakshmi" inside "Mahalakshmi". */
export function getNameQuality({ wordKeys, phraseKey }: FoldedText, term: Term): number {
  const quality = getWordQuality(wordKeys, term);
  if (quality > 0 || term.phraseKey.length < MIN_NAME_PHRASE_LENGTH.infix) return quality;
  return phraseKey.includes(term.phraseKey) ? QUALITY.infix : 0;
}

function matchNameWords(item: IndexedItem, query: Query): Match | null {
  const itemTerms = query.terms
    .map((term) => ({ term, itemQuality: getNameQuality(item, term) }))
    .filter(({ itemQuality }) => itemQuality > 0);

  return findBestMatch(item.names, query, (field) => {
    let weightedQuality = 0;
    let coveredWeight = 0;
    let hasEveryTerm = true;
    itemTerms.forEach(({ term, itemQuality }) => {
      const quality = getNameQuality(field, term);
      weightedQuality += term.weight * (quality || itemQuality * OTHER_NAME_FACTOR);
      coveredWeight += term.weight * quality;
      hasEveryTerm &&= quality > 0 || term.role === 'optional';
    });
    if (coveredWeight === 0 && field.type !== 'title') return null;
    const coverage = Math.min(coveredWeight / (field.weight || 1), 1);
    return {
      field,
      score: scoreName(field, weightedQuality / query.totalWeight, coverage),
      isExact: hasEveryTerm && coverage >= QUALITY.relatedWord && field.type !== 'deity',
    };
  });
}

function matchNamePhrase(item: IndexedItem, query: Query): Match | null {
  const phraseKey = query.phraseKeys.find(
    (key) => key.length >= MIN_NAME_PHRASE_LENGTH.whole && item.phraseKey.includes(key),
  );
  if (phraseKey === undefined) return null;

  return findBestMatch(item.names, query, (field) => {
    const start = field.phraseKey.indexOf(phraseKey);
    if (start < 0) return null;
    const coverage = phraseKey.length / field.phraseKey.length;
    const partialExtent = start === 0 ? 'prefix' : 'infix';
    const extent = coverage === 1 ? 'whole' : partialExtent;
    if (phraseKey.length < MIN_NAME_PHRASE_LENGTH[extent]) return null;
    return {
      field,
      score: scoreName(field, PHRASE_QUALITY[extent], coverage),
      isExact: extent === 'whole' && field.type !== 'deity',
      phraseRange: { start, end: start + phraseKey.length },
    };
  });
}

/** Matches when the names hold every required term, or the query with other word boundaries. */
export const matchNames: ItemMatcher = (item, query) => {
  const { requiredTerms } = query;
  const hasEveryTerm =
    requiredTerms.length > 0 && requiredTerms.every((term) => getNameQuality(item, term) > 0);
  const wordMatch = hasEveryTerm ? matchNameWords(item, query) : null;
  return selectBetterMatch(wordMatch, matchNamePhrase(item, query), query);
};

/** Matches when the names hold at least half of the required terms by weight. */
export const matchNamesPartially: ItemMatcher = (item, query) => {
  const matchingTerms = query.requiredTerms.filter((term) => hasReliableMatch(item, term));
  const isSufficient =
    matchingTerms.some((term) => term.role === 'specific') &&
    sumWeights(matchingTerms) >= sumWeights(query.requiredTerms) / 2;
  return isSufficient ? matchNameWords(item, query) : null;
};
