import { FakeDatabaseService } from '@test/fakes/fake-database';

import { openDatabase } from './database';

const CREATE_NOTES = 'CREATE TABLE notes (body TEXT)';
const INSERT_NOTE = 'INSERT INTO notes VALUES (?)';
const SELECT_NOTES = 'SELECT * FROM notes';

test('a failed transaction does not undo a write requested during it', async () => {
  const database = await openDatabase(new FakeDatabaseService(), [CREATE_NOTES]);

  const transactionResult = database.runTransaction(async (transaction) => {
    await transaction.run(INSERT_NOTE, ['discarded']);
    throw new Error('transaction failure');
  });
  const writeResult = database.run(INSERT_NOTE, ['kept']);
  await Promise.allSettled([transactionResult, writeResult]);

  expect(await database.getAll(SELECT_NOTES)).toEqual([{ body: 'kept' }]);
});

test('a later migration keeps existing rows', async () => {
  const service = new FakeDatabaseService();
  const oldDatabase = await openDatabase(service, [CREATE_NOTES]);
  await oldDatabase.run(INSERT_NOTE, ['kept']);
  await oldDatabase.close();

  const database = await openDatabase(service, [CREATE_NOTES, 'ALTER TABLE notes ADD tag TEXT']);

  expect(await database.getAll(SELECT_NOTES)).toEqual([{ body: 'kept', tag: null }]);
});

test('a failed migration leaves the data untouched', async () => {
  const service = new FakeDatabaseService();
  const oldDatabase = await openDatabase(service, [CREATE_NOTES]);
  await oldDatabase.run(INSERT_NOTE, ['kept']);
  await oldDatabase.close();

  const upgrade = openDatabase(service, [CREATE_NOTES, 'DELETE FROM notes; INVALID SQL']);
  await expect(upgrade).rejects.toThrow('syntax error');

  const database = await openDatabase(service, [CREATE_NOTES]);
  expect(await database.getAll(SELECT_NOTES)).toEqual([{ body: 'kept' }]);
});

test('a database from a newer app is refused', async () => {
  const service = new FakeDatabaseService();
  await (await openDatabase(service, [CREATE_NOTES])).close();

  await expect(openDatabase(service, [])).rejects.toThrow('user_version 1 is newer');
});
