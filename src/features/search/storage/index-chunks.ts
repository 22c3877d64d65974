import type { SearchDocument } from '@/catalog/types';
import type { Clock } from '@/platform/platform-services';

import { appendSegment, createEmptyIndex, generateSegments } from '../engine/index-segments';
import type { IndexSegment, SearchIndex } from '../engine/types';
import { forEachInTimeSlices } from './time-slices';

/** Few enough to parse within a time slice, and enough to keep the number of rows small. */
const CHUNK_SEGMENT_COUNT = 20;

/** Builds the index and its JSON `chunks` in time slices. */
export async function buildIndexChunks(
  clock: Clock,
  documents: SearchDocument[],
): Promise<{ index: SearchIndex; chunks: string[] }> {
  const index = createEmptyIndex();
  const chunks: string[] = [];
  const pendingSegments: IndexSegment[] = [];
  const flushSegments = () => chunks.push(JSON.stringify(pendingSegments.splice(0)));

  await forEachInTimeSlices(clock, generateSegments(documents), (segment) => {
    appendSegment(index, segment);
    pendingSegments.push(segment);
    if (pendingSegments.length === CHUNK_SEGMENT_COUNT) flushSegments();
  });
  flushSegments();
  return { index, chunks };
}

/** Restores the index in time slices, without folding any text. */
export async function parseIndexChunks(clock: Clock, chunks: string[]): Promise<SearchIndex> {
  const index = createEmptyIndex();
  await forEachInTimeSlices(clock, chunks, (chunk) => {
    const segments: IndexSegment[] = JSON.parse(chunk);
    segments.forEach((segment) => appendSegment(index, segment));
  });
  return index;
}
