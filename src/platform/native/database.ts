import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from '../platform-services';

const DATABASE_NAME = 'vidhivat.db';

export const database: DatabaseService = {
  async open() {
    // A recreated Android activity can open the database before the previous one has closed it.
    // A shared connection would then be destroyed when its first handle is garbage-collected.
    const connection = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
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
