import { isPassageField } from './field-matching';
import { createField } from './index-segments';
import { getNameQuality, MIN_NAME_PHRASE_LENGTH } from './name-matching';
import { foldPhrase, foldWord, joinWordKeys, splitWordKeys, WORD_PATTERN } from './phonetic-keys';
import type { Field, Match, Query, Range } from './types';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** The number of characters, at most, that an excerpt shows before its first match. */
const MAX_LEADING_LENGTH = 18;
/** More than two lines of a row can hold. */
const MAX_EXCERPT_LENGTH = 140;

function findPhraseRange({ phraseKey }: Field, query: Query): Range | undefined {
  for (const key of query.phraseKeys) {
    const start = phraseKey.indexOf(key);
    const minLength = MIN_NAME_PHRASE_LENGTH[start === 0 ? 'prefix' : 'infix'];
    if (start >= 0 && key.length >= minLength) return { start, end: start + key.length };
  }
  return undefined;
}

/** Ranges cover whole words, since a boundary inside a Devanagari word would break its shaping. */
function listMatchRanges(field: Field, query: Query, phraseRange: Range | undefined): Range[] {
  const wordKeys = splitWordKeys(field.wordKeys);
  // The terms of a phrase can be fragments of words, which would also match elsewhere in a verse.
  const terms = phraseRange && isPassageField(field) ? [] : query.requiredTerms;
  const ranges: Range[] = [];
  let precedingPhraseKey = '';
  [...field.text.matchAll(WORD_PATTERN)].forEach(({ 0: word, index: start }, wordIndex) => {
    const key = wordKeys[wordIndex] ?? '';
    let isInPhrase = false;
    if (phraseRange && precedingPhraseKey.length < phraseRange.end) {
      precedingPhraseKey = foldPhrase([precedingPhraseKey, key]);
      isInPhrase = precedingPhraseKey.length > phraseRange.start;
    }
    const foldedWord = {
      wordKeys: joinWordKeys([key]),
      phraseKey: isPassageField(field) ? '' : foldPhrase([key]),
    };
    if (isInPhrase || terms.some((term) => getNameQuality(foldedWord, term) > 0)) {
      ranges.push({ start, end: start + word.length });
    }
  });
  return ranges;
}

function splitText(text: string, { start, end }: Range, matchRanges: Range[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = start;
  for (const range of matchRanges.filter((matchRange) => matchRange.start < end)) {
    segments.push({ text: text.slice(offset, range.start), isMatch: false });
    segments.push({ text: text.slice(range.start, range.end), isMatch: true });
    offset = range.end;
  }
  segments.push({ text: text.slice(offset, end), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

export function highlightTitle(title: string, query: Query): TextSegment[] {
  const field = createField('title', title, foldWord);
  const ranges = listMatchRanges(field, query, findPhraseRange(field, query));
  return splitText(title, { start: 0, end: title.length }, ranges);
}

/** Returns the matched field as one line that begins at, or a few words before, its first match. */
export function highlightExcerpt({ field, phraseRange }: Match, query: Query): TextSegment[] {
  const ranges = listMatchRanges(field, query, phraseRange);
  const matchStart = ranges[0]?.start ?? 0;
  const lineStart = field.text.lastIndexOf('\n', matchStart) + 1;
  const text = field.text.replaceAll('\n', ' ');
  const isTruncated = matchStart - lineStart > MAX_LEADING_LENGTH;
  const leadingWords = text
    .slice(matchStart - MAX_LEADING_LENGTH, matchStart)
    .replace(/^\S*\s*/, '');
  const start = isTruncated ? matchStart - leadingWords.length : lineStart;
  const segments = splitText(text, { start, end: start + MAX_EXCERPT_LENGTH }, ranges);
  return isTruncated ? [{ text: '…', isMatch: false }, ...segments] : segments;
}
