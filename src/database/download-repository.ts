import type { Kind } from '@/catalog/types';

import type { Database, Transaction } from './database';

export type DownloadContent = 'text' | 'textAndAudio';
export type DownloadFailure = 'network' | 'storage';

/** A request to keep an item on the device. Versions belong to its stored entities. */
export interface Download {
  contentId: string;
  kind: Kind;
  /** `queued` includes the download that is running. */
  state: 'queued' | 'failed' | 'done';
  failure: DownloadFailure | null;
  requestedContent: DownloadContent;
  /** What the last completed run stored. Null until one completes. */
  savedContent: DownloadContent | null;
  /** Size of `savedContent`. While that is null, size of the text that has been stored. */
  bytes: number;
  /** The item itself, and a pooja's mantras and texts. */
  entityIds: string[];
  /** Clips of an unfinished run, which are kept so that a retry resumes. */
  pendingClipPaths: string[];
}

type JsonColumn = 'entityIds' | 'pendingClipPaths';
type DownloadRow = Omit<Download, JsonColumn> & Record<JsonColumn, string>;

export async function listDownloads(database: Database): Promise<Download[]> {
  const rows = await database.getAll<DownloadRow>('SELECT * FROM downloads ORDER BY rowid');
  return rows.map((row) => ({
    ...row,
    entityIds: JSON.parse(row.entityIds),
    pendingClipPaths: JSON.parse(row.pendingClipPaths),
  }));
}

/** Uses one statement, since "Save all texts" writes hundreds of rows. */
export async function saveDownloads(transaction: Transaction, downloads: Download[]) {
  await transaction.run(
    `REPLACE INTO downloads
     SELECT value ->> 'contentId', value ->> 'kind', value ->> 'state', value ->> 'failure',
       value ->> 'requestedContent', value ->> 'savedContent', value ->> 'bytes',
       value ->> 'entityIds', value ->> 'pendingClipPaths'
     FROM json_each(?)`,
    [JSON.stringify(downloads)],
  );
}

export async function deleteDownloads(transaction: Transaction, contentIds: string[]) {
  if (contentIds.length === 0) return;
  await transaction.run(
    'DELETE FROM downloads WHERE contentId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(contentIds)],
  );
}
