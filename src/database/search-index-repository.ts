import type { Database } from './database';

/** `host` is built from the host's search documents, and `device` from what is on the phone. */
export type SearchIndexSource = 'host' | 'device';

export interface SerializedSearchIndex {
  source: SearchIndexSource;
  formatVersion: number;
  revision: string;
  /** JSON documents, in order. */
  chunks: string[];
}

/** Returns null also when the stored index has another `formatVersion`. */
export async function readSearchIndex(
  database: Database,
  source: SearchIndexSource,
  formatVersion: number,
): Promise<SerializedSearchIndex | null> {
  const condition = 'WHERE source = ? AND formatVersion = ?';
  // Both queries are queued together, so no update can run between them.
  const [header, chunkRows] = await Promise.all([
    database.getFirst<{ revision: string }>(`SELECT revision FROM search_indexes ${condition}`, [
      source,
      formatVersion,
    ]),
    database.getAll<{ json: string }>(
      `SELECT json FROM search_indexes JOIN search_index_chunks USING (source)
       ${condition} ORDER BY position`,
      [source, formatVersion],
    ),
  ]);
  return header && { source, formatVersion, ...header, chunks: chunkRows.map((row) => row.json) };
}

export function saveSearchIndex(
  database: Database,
  { source, formatVersion, revision, chunks }: SerializedSearchIndex,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    // REPLACE deletes the previous row, which cascades to its chunks.
    await transaction.run('REPLACE INTO search_indexes VALUES (?, ?, ?)', [
      source,
      formatVersion,
      revision,
    ]);
    for (const [position, json] of chunks.entries()) {
      await transaction.run('INSERT INTO search_index_chunks VALUES (?, ?, ?)', [
        source,
        position,
        json,
      ]);
    }
  });
}
