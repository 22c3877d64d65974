import { filterPassages, findBestMatch } from './field-matching';
import { scoreName } from './name-matching';
import { createPassageMatch } from './passage-matching';
import type { Field, FoldedText, ItemMatcher, Query } from './types';

const MIN_PHRASE_LENGTH = 8;
const ANCHOR_LENGTH = 4;
const TRIGRAM_LENGTH = 3;
const MIN_SIMILARITY = 0.66;
/** How far insertions and deletions may shift the ends of a phrase. */
const MAX_SHIFT = 2;
const MAX_PASSAGE_SCORE = 100;

/**
 * Returns a matcher of the names and verses that sound nearly like `query`. It aligns the query on
 * an exact anchor from its start, middle or end, and counts its trigrams that occur there.
 */
export function createSimilarPhraseMatcher(query: Query): ItemMatcher {
  const phraseKey = query.phraseKeys.at(-1) ?? '';
  if (phraseKey.length < MIN_PHRASE_LENGTH) return () => null;
  const lastOffset = phraseKey.length - ANCHOR_LENGTH;
  const anchors = [0, Math.floor(lastOffset / 2), lastOffset].map((offset) => ({
    offset,
    key: phraseKey.slice(offset, offset + ANCHOR_LENGTH),
  }));
  const trigrams = Array.from({ length: phraseKey.length - TRIGRAM_LENGTH + 1 }, (_, offset) =>
    phraseKey.slice(offset, offset + TRIGRAM_LENGTH),
  );
  const hasAnchor = (text: FoldedText) => anchors.some(({ key }) => text.phraseKey.includes(key));

  function alignPhrase(field: Field) {
    for (const anchor of anchors) {
      const anchorOffset = field.phraseKey.indexOf(anchor.key);
      if (anchorOffset < 0) continue;
      const start = Math.max(anchorOffset - anchor.offset, 0);
      const end = start + phraseKey.length;
      const alignedKey = field.phraseKey.slice(Math.max(start - MAX_SHIFT, 0), end + MAX_SHIFT);
      const sharedTrigrams = trigrams.filter((trigram) => alignedKey.includes(trigram));
      const similarity = sharedTrigrams.length / trigrams.length;
      if (similarity >= MIN_SIMILARITY) return { similarity, phraseRange: { start, end } };
    }
    return null;
  }

  return (item) =>
    findBestMatch(hasAnchor(item) ? item.names : [], query, (field) => {
      const alignment = alignPhrase(field);
      if (!alignment) return null;
      const coverage = Math.min(phraseKey.length / field.phraseKey.length, 1);
      const score = scoreName(field, alignment.similarity, coverage);
      return { field, score, phraseRange: alignment.phraseRange };
    }) ??
    findBestMatch(filterPassages(item, hasAnchor), query, (field) => {
      const alignment = alignPhrase(field);
      if (!alignment) return null;
      const match = createPassageMatch(field, MAX_PASSAGE_SCORE * alignment.similarity);
      return { ...match, phraseRange: alignment.phraseRange };
    });
}
