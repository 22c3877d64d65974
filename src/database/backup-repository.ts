import {
  USER_TABLE_NAMES,
  userRecordsSchema,
  type RowCounts,
  type UserRecords,
  type UserTableName,
} from './backup-schema';
import { mergeBookmarks } from './bookmark-merge';
import type { Database, Transaction } from './database';

const UPSERT_BATCH_SIZE = 2000;

function listColumns(table: UserTableName) {
  return Object.entries(userRecordsSchema.entries[table].item.entries).map(([name, { type }]) => ({
    name,
    isJson: type === 'array' || type === 'record',
  }));
}

/** SQLite builds the JSON, so one string crosses the native boundary instead of every value. */
async function readRows<Table extends UserTableName>(
  transaction: Transaction,
  table: Table,
): Promise<UserRecords[Table]> {
  const fields = listColumns(table).map(
    ({ name, isJson }) => `'${name}', ${isJson ? `json(${name})` : name}`,
  );
  const [result] = await transaction.getAll<{ json: string }>(
    `SELECT json_group_array(json_object(${fields.join()})) AS json FROM ${table}`,
  );
  return JSON.parse(result?.json ?? '[]');
}

/** Returns the number of rows that were inserted, or that replaced an older version. */
async function upsertRows(transaction: Transaction, table: UserTableName, rows: object[]) {
  const names = listColumns(table).map(({ name }) => name);
  // Without a WHERE clause, SQLite reads the ON of ON CONFLICT as part of a join.
  const sql = `
    INSERT INTO ${table} (${names.join()})
    SELECT ${names.map((name) => `value ->> '${name}'`).join()} FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join()}
    WHERE excluded.updatedAt > ${table}.updatedAt`;

  let changedRowCount = 0;
  for (let startIndex = 0; startIndex < rows.length; startIndex += UPSERT_BATCH_SIZE) {
    const batch = rows.slice(startIndex, startIndex + UPSERT_BATCH_SIZE);
    changedRowCount += (await transaction.run(sql, [JSON.stringify(batch)])).changedRowCount;
  }
  return changedRowCount;
}

export function countUserRecords(database: Database): Promise<RowCounts | null> {
  const columns = USER_TABLE_NAMES.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`);
  return database.getFirst(`SELECT ${columns.join()}`);
}

export function readUserRecords(database: Database): Promise<UserRecords> {
  return database.runTransaction(async (transaction) => {
    const entries = [];
    for (const table of USER_TABLE_NAMES) entries.push([table, await readRows(transaction, table)]);
    return Object.fromEntries(entries);
  });
}

/**
 * Merges all of `records` or none, and deletes nothing. Of two versions of a row, the one with the
 * later `updatedAt` is kept. Returns the number of rows added or updated.
 */
export function mergeUserRecords(database: Database, records: UserRecords): Promise<number> {
  return database.runTransaction(async (transaction) => {
    const bookmarks = mergeBookmarks(await readRows(transaction, 'bookmarks'), records.bookmarks);
    const rowsByTable = { ...records, bookmarks };
    let changedRowCount = 0;
    for (const table of USER_TABLE_NAMES) {
      changedRowCount += await upsertRows(transaction, table, rowsByTable[table]);
    }
    return changedRowCount;
  });
}
