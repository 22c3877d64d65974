import { createMutex } from '@/catalog/concurrency';
import type { DatabaseService, SqlConnection, SqlValue } from '@/platform/platform-services';

import { MIGRATIONS } from './migrations';

export type Transaction = Omit<SqlConnection, 'close'>;

/**
 * Runs operations one at a time, in call order, on one connection. A query therefore sees every
 * write that was requested before it, and never joins another caller's transaction.
 */
export interface Database {
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
  run: SqlConnection['run'];
  /** `operation` must use only its argument; a call on the Database would wait for itself. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Waits for queued operations. Later operations reject. */
  close(): Promise<void>;
}

function createDatabase(connection: SqlConnection): Database {
  const runExclusively = createMutex();
  let isClosed = false;

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (isClosed) return Promise.reject(new Error('The database is closed'));
    return runExclusively(operation);
  }

  return {
    getAll: (sql, parameters) => enqueueOperation(() => connection.getAll(sql, parameters)),
    getFirst: <Row>(sql: string, parameters?: SqlValue[]) =>
      enqueueOperation(async () => (await connection.getAll<Row>(sql, parameters))[0] ?? null),
    run: (sql, parameters) => enqueueOperation(() => connection.run(sql, parameters)),
    runTransaction: (operation) =>
      enqueueOperation(async () => {
        await connection.execute('BEGIN IMMEDIATE');
        try {
          const result = await operation(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          // After a full disk SQLite has already rolled back, and ROLLBACK itself fails.
          await connection.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    close() {
      if (isClosed) return Promise.resolve();
      const result = enqueueOperation(() => connection.close());
      isClosed = true;
      return result;
    },
  };
}

async function applyMigrations(database: Database, migrations: readonly string[]) {
  const row = await database.getFirst<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`user_version ${storedVersion} is newer than this app's ${migrations.length}`);
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction(async (transaction) => {
      await transaction.execute(sql);
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Opens and migrates the database. A migration that fails is rolled back whole. */
export async function openDatabase(
  service: DatabaseService,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const connection = await service.open();
  const database = createDatabase(connection);
  try {
    await connection.execute(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000',
    );
    // Without this, a row that REPLACE removes fires no delete trigger.
    await connection.execute('PRAGMA recursive_triggers = ON');
    await applyMigrations(database, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
