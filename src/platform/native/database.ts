import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from '../platform-services';

const DATABASE_NAME = 'vidhivat.db';

export const database: DatabaseService = {
  async open() {
    const connection = await openDatabaseAsync(DATABASE_NAME);
    return {
      execute: (sql) => connection.execAsync(sql),
      async run(sql, parameters = []) {
        const { changes } = await connection.runAsync(sql, parameters);
        return { changedRowCount: changes };
      },
      getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
      close: () => connection.closeAsync(),
    };
  },
  // SQLite removes the -wal and -shm files when the last connection closes.
  delete: () => deleteDatabaseAsync(DATABASE_NAME),
};
