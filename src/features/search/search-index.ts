import type { Kind, SearchDocuments } from '@/catalog/types';

import { hasTypedWord, isPassageField } from './engine/field-matching';
import { appendSegment, createEmptyIndex, generateSegments } from './engine/index-segments';
import { matchNames, matchNamesPartially } from './engine/name-matching';
import {
  matchChapterName,
  matchPassagePartially,
  matchPassagePhrase,
  matchPassageWords,
  matchVerseNumber,
} from './engine/passage-matching';
import { parseQuery } from './engine/query';
import { createSimilarPhraseMatcher } from './engine/similar-phrases';
import { correctQuery, matchMisspeltTitle } from './engine/spelling-correction';
import type { IndexedItem, ItemMatcher, Match, Query, SearchIndex } from './engine/types';

export interface SearchResult extends Match {
  id: string;
  /** Zero-based, over all groups. */
  rank: number;
  /** The query as it was matched, with any spelling corrections. */
  query: Query;
  /** Some words of the query were not found. */
  isPartial: boolean;
}

export type ResultGroup = 'poojas' | 'mantras' | 'texts';

/** Each list has one result per item, best first. */
export type SearchResults = Record<ResultGroup, SearchResult[]>;

interface ItemMatch {
  item: IndexedItem;
  match: Match;
  rankScore: number;
}

const GROUP_BY_KIND: Partial<Record<Kind, ResultGroup>> = {
  pooja: 'poojas',
  havan: 'poojas',
  mantra: 'mantras',
  text: 'texts',
};

/** Exceeds every score, so that any name ranks above any passage. */
const NAME_BOOST = 1000;
const JAAP_BOOST = 12;
const MIN_CERTAIN_PHRASE_LENGTH = 10;

/** An alias that quotes a verse keeps its rank, and opens at that verse. */
const matchNamesOrNumber: ItemMatcher = (item, query) => {
  const match = matchVerseNumber(item, query) ?? matchNames(item, query);
  if (item.kind !== 'text' || match?.field.type !== 'alias') return match;
  return { ...match, location: matchPassagePhrase(item, query)?.location };
};

const matchAsTyped: ItemMatcher = (item, query) =>
  matchNamesOrNumber(item, query) ??
  matchMisspeltTitle(item, query) ??
  matchChapterName(item, query) ??
  matchPassagePhrase(item, query) ??
  matchPassageWords(item, query);

function findMatches(index: SearchIndex, query: Query, matchItem: ItemMatcher): ItemMatch[] {
  const matches: ItemMatch[] = [];
  index.items.forEach((item) => {
    const match = matchItem(item, query);
    if (!match) return;
    const nameBoost = isPassageField(match.field) && !match.isExact ? 0 : NAME_BOOST;
    const rankScore = match.score + nameBoost + (item.isJaap ? JAAP_BOOST : 0);
    matches.push({ item, match, rankScore });
  });
  return matches.sort(
    (left, right) =>
      right.rankScore - left.rankScore || right.item.verseCount - left.item.verseCount,
  );
}

/** False for a match on a stem or on part of a word, which a misspelling can make by chance. */
function isCertainMatch({ item, match }: ItemMatch, { requiredTerms }: Query): boolean {
  const { field, phraseRange } = match;
  const phraseLength = phraseRange ? phraseRange.end - phraseRange.start : 0;
  if (phraseLength >= MIN_CERTAIN_PHRASE_LENGTH) return true;
  return requiredTerms.every((term) => hasTypedWord(field, term) || hasTypedWord(item, term));
}

/** Tries the query as typed, then as a misspelling, then without some of its words. */
function findClosestMatches(index: SearchIndex, typedQuery: Query) {
  const typedMatches = findMatches(index, typedQuery, matchAsTyped);
  if (typedMatches.some((match) => isCertainMatch(match, typedQuery))) {
    return { matches: typedMatches, query: typedQuery, isPartial: false };
  }

  const query = correctQuery(typedQuery, index.vocabulary);
  const typedMatchesByItem = new Map(typedMatches.map(({ item, match }) => [item, match]));
  const matchUncorrected: ItemMatcher =
    typedMatches.length > 0
      ? (item) => typedMatchesByItem.get(item) ?? null
      : createSimilarPhraseMatcher(query);
  const fuzzyMatches = findMatches(
    index,
    query,
    (item) => matchNamesOrNumber(item, query) ?? matchUncorrected(item, query),
  );
  if (fuzzyMatches.length > 0) return { matches: fuzzyMatches, query, isPartial: false };

  const partialMatches = findMatches(
    index,
    query,
    (item) => matchNamesPartially(item, query) ?? matchPassagePartially(item, typedQuery),
  );
  return { matches: partialMatches, query, isPartial: true };
}

/** Builds the whole index in one call. The app runs the same steps in time slices. */
export function buildSearchIndex({ documents }: SearchDocuments): SearchIndex {
  const index = createEmptyIndex();
  for (const segment of generateSegments(documents)) appendSegment(index, segment);
  return index;
}

export function searchCatalog(searchIndex: SearchIndex, queryText: string): SearchResults {
  const results: SearchResults = { poojas: [], mantras: [], texts: [] };
  const typedQuery = parseQuery(queryText);
  if (!typedQuery) return results;

  const { matches, query, isPartial } = findClosestMatches(searchIndex, typedQuery);
  matches.forEach(({ item, match }, rank) => {
    const group = GROUP_BY_KIND[item.kind];
    if (group) results[group].push({ id: item.id, rank, ...match, query, isPartial });
  });
  return results;
}
