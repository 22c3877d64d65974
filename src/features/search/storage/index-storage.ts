import type { SearchDocument } from '@/catalog/types';
import type { Database } from '@/database/database';
import {
  readSearchIndex,
  saveSearchIndex,
  type SearchIndexSource,
} from '@/database/search-index-repository';
import type { Clock } from '@/platform/platform-services';

import {
  appendSegment,
  createEmptyIndex,
  generateSegments,
  INDEX_FORMAT_VERSION,
} from '../engine/index-segments';
import type { IndexSegment, SearchIndex } from '../engine/types';
import { forEachInTimeSlices } from './time-slices';

/** Few enough to parse within a time slice, and enough to keep the number of rows small. */
const CHUNK_SEGMENT_COUNT = 20;

interface StorageServices {
  database: Database;
  platform: { clock: Clock };
}

export interface StoredIndex extends SearchIndex {
  /** Identifies the indexed content. */
  revision: string;
}

/** Resolves to null when the index is absent or unreadable, so that the caller builds it again. */
export async function loadStoredIndex(
  { database, platform }: StorageServices,
  source: SearchIndexSource,
): Promise<StoredIndex | null> {
  try {
    const serializedIndex = await readSearchIndex(database, source, INDEX_FORMAT_VERSION);
    if (!serializedIndex) return null;
    const index = createEmptyIndex();
    await forEachInTimeSlices(platform.clock, serializedIndex.chunks, (chunk) => {
      const segments: IndexSegment[] = JSON.parse(chunk);
      segments.forEach((segment) => appendSegment(index, segment));
    });
    return { ...index, revision: serializedIndex.revision };
  } catch {
    return null;
  }
}

export async function buildStoredIndex(
  { database, platform }: StorageServices,
  source: SearchIndexSource,
  { revision, documents }: { revision: string; documents: SearchDocument[] },
): Promise<StoredIndex> {
  const index = createEmptyIndex();
  const chunks: string[] = [];
  const pendingSegments: IndexSegment[] = [];
  const flushSegments = () => chunks.push(JSON.stringify(pendingSegments.splice(0)));

  await forEachInTimeSlices(platform.clock, generateSegments(documents), (segment) => {
    appendSegment(index, segment);
    pendingSegments.push(segment);
    if (pendingSegments.length === CHUNK_SEGMENT_COUNT) flushSegments();
  });
  flushSegments();

  const serializedIndex = { source, formatVersion: INDEX_FORMAT_VERSION, revision, chunks };
  // On a full disk the index still serves this run.
  await saveSearchIndex(database, serializedIndex).catch(() => undefined);
  return { ...index, revision };
}
