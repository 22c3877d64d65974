import type { Verse } from '@/catalog/types';

/** The fields that a mantra and a verse share. */
export type Passage = Pick<
  Verse,
  'language' | 'original' | 'transliteration' | 'audioUrl' | 'lineOffsetsMs'
>;

export function splitLines(text: string): string[] {
  return text.split('\n');
}

/** True for a katha's paragraph. */
export function isProse(passage: Pick<Passage, 'transliteration'>): boolean {
  return passage.transliteration === '';
}
