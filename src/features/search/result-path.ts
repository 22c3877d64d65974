import type { IndexItem } from '@/catalog/types';

import type { VerseLocation } from './engine/types';

/** Without `location`, a text of several chapters opens its chapter list and any other resumes. */
export function getResultPath(
  { id, kind, jaapEnabled, chapterCount = 1 }: IndexItem,
  location: VerseLocation | undefined,
): string {
  if (kind === 'mantra') return jaapEnabled ? `/counter/${id}` : `/mantra/${id}`;
  if (kind !== 'text') return `/${kind}/${id}`;
  if (location) return `/reader/${id}?chapter=${location.chapter}&verse=${location.verse}`;
  return chapterCount > 1 ? `/text/${id}` : `/reader/${id}`;
}
