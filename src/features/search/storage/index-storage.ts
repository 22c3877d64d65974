import type { SearchDocument } from '@/catalog/types';
import {
  readSearchIndex,
  saveSearchIndex,
  type SearchIndexSource,
} from '@/database/search-index-repository';
import type { AppServices } from '@/services/app-services';

import { INDEX_FORMAT_VERSION } from '../engine/index-segments';
import type { SearchIndex } from '../engine/types';
import { buildIndexChunks, parseIndexChunks } from './index-chunks';

export interface StoredIndex extends SearchIndex {
  /** Identifies the indexed content. */
  revision: string;
}

/** Resolves to null when the index is absent or unreadable, so that the caller builds it again. */
export async function loadStoredIndex(
  { database, platform }: AppServices,
  source: SearchIndexSource,
): Promise<StoredIndex | null> {
  try {
    const serializedIndex = await readSearchIndex(database, source, INDEX_FORMAT_VERSION);
    if (!serializedIndex) return null;
    const index = await parseIndexChunks(platform.clock, serializedIndex.chunks);
    return { ...index, revision: serializedIndex.revision };
  } catch {
    return null;
  }
}

export async function buildStoredIndex(
  { database, platform }: AppServices,
  source: SearchIndexSource,
  { revision, documents }: { revision: string; documents: SearchDocument[] },
): Promise<StoredIndex> {
  const { index, chunks } = await buildIndexChunks(platform.clock, documents);
  const serializedIndex = { source, formatVersion: INDEX_FORMAT_VERSION, revision, chunks };
  // Results do not wait for the write, and on a full disk the index still serves this run.
  saveSearchIndex(database, serializedIndex).catch(() => undefined);
  return { ...index, revision };
}
