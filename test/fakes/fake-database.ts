import { randomUUID } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import type { DatabaseService, SqlConnection } from '@/platform/platform-services';

/** Real SQLite in a temporary file. */
export class FakeDatabaseService implements DatabaseService {
  /** Statements that match this pattern fail, as they do on a full disk. */
  failurePattern: RegExp | null = null;
  statementCount = 0;
  private readonly path = join(globalThis.temporaryDirectory, `${randomUUID()}.db`);
  private connection: Database | null = null;

  async open(): Promise<SqlConnection> {
    const connection = new Database(this.path);
    this.connection = connection;
    // This build supports write-ahead logging only with an exclusive lock.
    connection.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF');

    const runStatement = async (sql: string, operation: () => any) => {
      if (!connection.isOpen) return new Promise(() => undefined);
      if (this.failurePattern?.test(sql)) throw new Error('database or disk is full');
      this.statementCount += 1;
      return operation();
    };
    return {
      execute: (sql) => runStatement(sql, () => connection.exec(sql)),
      run: (sql, parameters) =>
        runStatement(sql, () => ({ changedRowCount: connection.run(sql, parameters).changes })),
      getAll: (sql, parameters) => runStatement(sql, () => connection.all(sql, parameters)),
      async close() {
        if (connection.isOpen) connection.close();
      },
    };
  }

  async delete() {
    if (this.connection?.isOpen) throw new Error('An open database cannot be deleted');
    rmSync(this.path);
  }

  hasFiles(): boolean {
    return existsSync(this.path) || existsSync(`${this.path}-wal`);
  }

  /** As process death does: an open transaction is lost, and queued statements never run. */
  dropConnection() {
    if (this.connection?.isOpen) this.connection.close();
  }
}
