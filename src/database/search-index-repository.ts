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

/** No reader requests this version, so an index that has it counts as absent. */
const INCOMPLETE_FORMAT_VERSION = -1;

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

/**
 * Commits each chunk separately, so that another query waits for one chunk instead of megabytes.
 * A later call with the same `source` and another `revision` cancels this one.
 */
export async function saveSearchIndex(
  database: Database,
  { source, formatVersion, revision, chunks }: SerializedSearchIndex,
): Promise<void> {
  const condition = 'WHERE source = ? AND revision = ?';
  // REPLACE would cascade to every previous chunk in one statement.
  await database.run(
    `INSERT INTO search_indexes VALUES (?, ?, ?) ON CONFLICT DO UPDATE
     SET formatVersion = excluded.formatVersion, revision = excluded.revision`,
    [source, INCOMPLETE_FORMAT_VERSION, revision],
  );
  for (const [position, json] of chunks.entries()) {
    const { changedRowCount } = await database.run(
      `REPLACE INTO search_index_chunks SELECT source, ?, ? FROM search_indexes ${condition}`,
      [position, json, source, revision],
    );
    if (changedRowCount === 0) return;
  }
  await database.run(
    `DELETE FROM search_index_chunks
     WHERE position >= ? AND source = (SELECT source FROM search_indexes ${condition})`,
    [chunks.length, source, revision],
  );
  const parameters = [formatVersion, source, revision];
  await database.run(`UPDATE search_indexes SET formatVersion = ? ${condition}`, parameters);
}
