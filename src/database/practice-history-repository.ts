import type { Database } from './database';
import { deleteJaapSession, saveJaapSession, type JaapSession } from './jaap-session-repository';
import { insertPoojaCompletion, type PoojaCompletion } from './pooja-completion-repository';

const HISTORY_PAGE_SIZE = 30;

export type HistoryEntry = ({ kind: 'jaap' } & JaapSession) | ({ kind: 'pooja' } & PoojaCompletion);

export type HistoryCursor = Pick<HistoryEntry, 'localDate' | 'startedAt' | 'id'>;

export interface HistoryPage {
  entries: HistoryEntry[];
  /** Null on the last page. */
  nextCursor: HistoryCursor | null;
}

/** Equals the ORDER BY of `listEntries`. */
function compareNewestFirst(left: HistoryEntry, right: HistoryEntry): number {
  if (left.localDate !== right.localDate) return left.localDate < right.localDate ? 1 : -1;
  return right.startedAt - left.startedAt || (left.id < right.id ? 1 : -1);
}

/** The entries after `cursor`, newest first. A page costs the same at any depth. */
export async function getHistoryPage(
  database: Database,
  cursor: HistoryCursor | null,
): Promise<HistoryPage> {
  const listEntries = (selectSql: string) =>
    database.getAll<HistoryEntry>(
      `SELECT * FROM (${selectSql}) ${cursor ? 'WHERE (localDate, startedAt, id) < (?, ?, ?)' : ''}
       ORDER BY localDate DESC, startedAt DESC, id DESC LIMIT ${HISTORY_PAGE_SIZE}`,
      cursor ? [cursor.localDate, cursor.startedAt, cursor.id] : [],
    );
  const entryLists = await Promise.all([
    listEntries(`SELECT 'jaap' AS kind, * FROM jaap_sessions WHERE count > 0`),
    listEntries(`SELECT 'pooja' AS kind, * FROM pooja_completions`),
  ]);
  const entries = entryLists.flat().sort(compareNewestFirst).slice(0, HISTORY_PAGE_SIZE);
  return { entries, nextCursor: entries[HISTORY_PAGE_SIZE - 1] ?? null };
}

export async function deleteHistoryEntry(database: Database, { kind, id }: HistoryEntry) {
  if (kind === 'jaap') await deleteJaapSession(database, id);
  else await database.run('DELETE FROM pooja_completions WHERE id = ?', [id]);
}

export async function restoreHistoryEntry(database: Database, entry: HistoryEntry) {
  if (entry.kind === 'jaap') await saveJaapSession(database, entry);
  else await insertPoojaCompletion(database, entry);
}
