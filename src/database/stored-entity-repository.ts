import { extractChapter, extractOutline, isText, joinText } from '@/catalog/text-parts';
import type { CatalogEntry, Entity, IndexItem, TextChapter, TextOutline } from '@/catalog/types';
import type { SqlValue } from '@/platform/platform-services';

import type { Database, Transaction } from './database';

type JsonRow = { json: string };

const ID_IS_IN_JSON_ARRAY = 'id IN (SELECT value FROM json_each(?))';

/** Each item's `version` is that of the stored entity. */
export async function listStoredItems(database: Database): Promise<IndexItem[]> {
  const rows = await database.getAll<JsonRow>('SELECT indexItem AS json FROM stored_entities');
  return rows.map((row) => JSON.parse(row.json));
}

/** Reads no chapter rows, so a text comes back as its outline. */
export async function readEntityRows<Value extends Entity | TextOutline>(
  database: Database,
  ids: string[],
): Promise<Value[]> {
  const rows = await database.getAll<JsonRow>(
    `SELECT json FROM stored_entities WHERE ${ID_IS_IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => JSON.parse(row.json));
}

export async function readChapter(
  database: Database,
  textId: string,
  chapterNumber: number,
): Promise<TextChapter | null> {
  const row = await database.getFirst<JsonRow>(
    'SELECT json FROM stored_chapters WHERE textId = ? AND number = ?',
    [textId, chapterNumber],
  );
  return row && JSON.parse(row.json);
}

export async function readEntity(database: Database, item: IndexItem): Promise<Entity | undefined> {
  if (item.kind !== 'text') return (await readEntityRows<Entity>(database, [item.id]))[0];
  // Both queries are queued together, so no update can run between them.
  const [[outline], chapterRows] = await Promise.all([
    readEntityRows<TextOutline>(database, [item.id]),
    database.getAll<JsonRow>('SELECT json FROM stored_chapters WHERE textId = ? ORDER BY number', [
      item.id,
    ]),
  ]);
  const chapters: TextChapter[] = chapterRows.map((row) => JSON.parse(row.json));
  return outline && joinText(outline, chapters);
}

/**
 * Appends `rows` to `sqlPrefix` as one statement. Each statement of a transaction waits for the
 * JavaScript thread, so one per row would block the queue for seconds while that thread is busy.
 */
async function insertRows(transaction: Transaction, sqlPrefix: string, rows: SqlValue[][]) {
  if (rows.length === 0) return;
  const placeholders = rows.map((row) => `(${row.map(() => '?').join()})`).join();
  await transaction.run(`${sqlPrefix} VALUES ${placeholders}`, rows.flat());
}

/** The IDs of `entries` must be distinct. */
export async function saveEntities(transaction: Transaction, entries: CatalogEntry[]) {
  const entityRows = entries.map(({ item, entity }) => [
    entity.id,
    JSON.stringify(item),
    JSON.stringify(entity.audioFiles?.map((file) => file.path) ?? []),
    JSON.stringify(isText(entity) ? extractOutline(entity) : entity),
  ]);
  const texts = entries.map(({ entity }) => entity).filter(isText);
  const chapterRows = texts.flatMap((text) =>
    text.chapters.map(({ number }) => [
      text.id,
      number,
      JSON.stringify(extractChapter(text, number)),
    ]),
  );
  // REPLACE deletes the previous row, which cascades to its chapters.
  await insertRows(transaction, 'REPLACE INTO stored_entities', entityRows);
  await insertRows(transaction, 'INSERT INTO stored_chapters', chapterRows);
}

export async function deleteEntities(database: Database, ids: string[]) {
  await database.run(`DELETE FROM stored_entities WHERE ${ID_IS_IN_JSON_ARRAY}`, [
    JSON.stringify(ids),
  ]);
}

export async function readClipPathsByEntityId(
  database: Database,
  ids: string[],
): Promise<Map<string, string[]>> {
  const rows = await database.getAll<{ id: string; clipPaths: string }>(
    `SELECT id, clipPaths FROM stored_entities WHERE ${ID_IS_IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, JSON.parse(row.clipPaths)]));
}

export async function readBytesByEntityId(database: Database): Promise<Map<string, number>> {
  const rows = await database.getAll<{ id: string; bytes: number }>(`
    SELECT id, octet_length(entity.json) + (
      SELECT coalesce(sum(octet_length(chapter.json)), 0)
      FROM stored_chapters AS chapter WHERE chapter.textId = entity.id
    ) AS bytes
    FROM stored_entities AS entity`);
  return new Map(rows.map((row) => [row.id, row.bytes]));
}
