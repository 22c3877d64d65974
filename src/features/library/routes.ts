import type { Href } from 'expo-router';

import type { VersePosition } from '@/database/reading-progress-repository';

/** Without `chapter` and `verse`, the reader resumes. */
export function getReaderHref({
  textId,
  chapter,
  verse,
}: Pick<VersePosition, 'textId'> & Partial<VersePosition>): Href {
  return {
    pathname: '/reader/[id]',
    params: { id: textId, ...(chapter && { chapter }), ...(verse && { verse }) },
  };
}

/** Without `bookmarkId`, saving the note creates a bookmark. */
export function getNoteHref({ textId, chapter, verse }: VersePosition, bookmarkId?: string): Href {
  return {
    pathname: '/note/[id]',
    params: { id: textId, chapter, verse, ...(bookmarkId && { bookmarkId }) },
  };
}

/** Returns undefined unless `parameter` is a positive integer. */
export function parseNumberParameter(parameter: unknown): number | undefined {
  const number = Number(parameter);
  return Number.isSafeInteger(number) && number > 0 ? number : undefined;
}
