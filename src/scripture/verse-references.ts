import type { TFunction } from 'i18next';

import type { Chapter, Verse, VerseLabel } from '@/catalog/types';

import { isProse } from './passage';

type VerseKind = VerseLabel | 'shloka' | 'stanza' | 'paragraph';

export interface VerseReference {
  kind: VerseKind;
  /** "14" or "2.47". Null for a refrain, and for the only verse that has its label. */
  number: string | null;
  /** How many verses of the chapter are of this kind. */
  kindCount: number;
}

function getVerseKind(verse: Verse): VerseKind {
  if (verse.label) return verse.label;
  if (isProse(verse)) return 'paragraph';
  return verse.language === 'sa' ? 'shloka' : 'stanza';
}

/** "2.47" in a text of several chapters, otherwise "47". */
export function formatVerseNumber(
  chapterNumber: number,
  verseNumber: number,
  chapterCount: number,
): string {
  return chapterCount > 1 ? `${chapterNumber}.${verseNumber}` : String(verseNumber);
}

/** One reference per verse. Each kind is counted by itself, so a chalisa has chaupais 1 to 40. */
export function listVerseReferences(
  chapter: Pick<Chapter, 'number' | 'verses'>,
  chapterCount: number,
): VerseReference[] {
  const countsByKind = new Map<VerseKind, number>();
  const countedVerses = chapter.verses.map((verse) => {
    const kind = getVerseKind(verse);
    const ordinal = (countsByKind.get(kind) ?? 0) + 1;
    countsByKind.set(kind, ordinal);
    return { kind, ordinal, hasLabel: verse.label !== undefined };
  });
  return countedVerses.map(({ kind, ordinal, hasLabel }) => {
    const kindCount = countsByKind.get(kind) ?? ordinal;
    const isUnnumbered = kind === 'refrain' || (hasLabel && kindCount === 1);
    const number = isUnnumbered ? null : formatVerseNumber(chapter.number, ordinal, chapterCount);
    return { kind, number, kindCount };
  });
}

/** "Chaupai 14", "Verse 2.47", "Refrain" */
export function formatVerseLabel(
  t: TFunction<'scripture'>,
  { kind, number }: Pick<VerseReference, 'kind' | 'number'>,
): string {
  const label = t(`labels.${kind}`);
  return number === null ? label : t('numberedLabel', { label, number });
}
