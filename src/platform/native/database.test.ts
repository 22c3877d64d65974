import { openDatabaseAsync } from 'expo-sqlite';

import { database } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('open bypasses the connection cache of expo-sqlite', async () => {
  await database.open();

  expect(openDatabaseAsync).toHaveBeenCalledWith('vidhivat.db', { useNewConnection: true });
});
