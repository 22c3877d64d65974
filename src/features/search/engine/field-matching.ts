import { hasDevanagari } from '@/locales/scripts';

import { QUALITY } from './query';
import type { Field, FoldedText, IndexedItem, Match, PassageField, Query, Term } from './types';

/** A shorter key begins, or is one edit away from, many unrelated words. */
const MIN_DISTINCTIVE_KEY_LENGTH = 4;

export function isPassageField({ type }: Field): boolean {
  return type === 'original' || type === 'meaning';
}

export function isInQueryScript({ text }: Field, { spelling }: Query): boolean {
  return hasDevanagari(text) === hasDevanagari(spelling);
}

/** The quality of the best variant of `term` that occurs in `wordKeys`, or 0. */
export function getWordQuality(wordKeys: string, { variants }: Term): number {
  let quality = 0;
  // This is the innermost loop of a query, where an interpreter makes `for...of` costly.
  for (let index = 0, variant = variants[0]; variant; variant = variants[++index]) {
    if (variant.wordQuality <= quality) continue;
    const offset = wordKeys.indexOf(variant.prefixPattern);
    if (offset < 0) continue;
    const isWholeWord = wordKeys.includes(variant.wordPattern, offset);
    quality = Math.max(quality, isWholeWord ? variant.wordQuality : variant.prefixQuality);
  }
  return quality;
}

/** Whether a word begins with `term` itself, as opposed to one of its other variants. */
export function hasTypedWord({ wordKeys }: FoldedText, { variants: [variant] }: Term): boolean {
  return variant !== undefined && wordKeys.includes(variant.prefixPattern);
}

/** Whether `term` occurs as a whole word, or is long enough for an inexact match to count. */
export function hasReliableMatch({ wordKeys }: FoldedText, term: Term): boolean {
  const quality = getWordQuality(wordKeys, term);
  if (quality === 0) return false;
  return quality >= QUALITY.relatedWord || term.key.length >= MIN_DISTINCTIVE_KEY_LENGTH;
}

/** `isCandidate` is tested on a block first, so it must accept a block if it accepts a field of it. */
export function filterPassages(
  { blocks }: IndexedItem,
  isCandidate: (text: FoldedText) => boolean,
): PassageField[] {
  const fields: PassageField[] = [];
  blocks.forEach((block) => {
    if (isCandidate(block)) fields.push(...block.fields.filter(isCandidate));
  });
  return fields;
}

/** Between equal matches, prefers the earlier one unless only the later is in the query's script. */
export function selectBetterMatch(
  match: Match | null,
  laterMatch: Match | null,
  query: Query,
): Match | null {
  if (!match || !laterMatch) return match ?? laterMatch;
  if (match.score !== laterMatch.score) return match.score > laterMatch.score ? match : laterMatch;
  return [match, laterMatch].find(({ field }) => isInQueryScript(field, query)) ?? match;
}

export function findBestMatch<MatchedField extends Field>(
  fields: MatchedField[],
  query: Query,
  matchField: (field: MatchedField) => Match | null,
): Match | null {
  if (fields.length === 0) return null;
  return fields.reduce<Match | null>((bestMatch, field) => {
    const match = matchField(field);
    return match ? selectBetterMatch(bestMatch, match, query) : bestMatch;
  }, null);
}
