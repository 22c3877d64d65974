import { FakeDatabaseService } from '@test/fakes/fake-database';

import { openDatabase, type Database } from './database';
import {
  readSearchIndex,
  saveSearchIndex,
  type SerializedSearchIndex,
} from './search-index-repository';

const FORMAT_VERSION = 1;

let service: FakeDatabaseService;
let database: Database;
beforeEach(async () => {
  service = new FakeDatabaseService();
  database = await openDatabase(service);
});
afterEach(() => database.close());

function buildIndex(revision: string, chunkCount: number): SerializedSearchIndex {
  const chunks = Array.from({ length: chunkCount }, (_, position) => `"${revision}/${position}"`);
  return { source: 'host', formatVersion: FORMAT_VERSION, revision, chunks };
}

const readIndex = () => readSearchIndex(database, 'host', FORMAT_VERSION);

/** The queue alternates between these queries and the statements of a running write. */
async function waitForStatements(statementCount: number) {
  for (let index = 0; index < statementCount; index++) await database.getAll('SELECT 1');
}

test('a query waits for at most one chunk of a running write', async () => {
  const countChunks = async () =>
    (await database.getAll('SELECT 1 FROM search_index_chunks')).length;
  const write = saveSearchIndex(database, buildIndex('1', 50));
  await waitForStatements(5);

  const initialCount = await countChunks();

  expect(await countChunks()).toBe(initialCount + 1);
  await write;
  expect(await readIndex()).toEqual(buildIndex('1', 50));
});

test.each([1, 3, 5])(
  'process death after %i statements leaves no index, and a later write succeeds',
  async (statementCount) => {
    await saveSearchIndex(database, buildIndex('1', 8));
    void saveSearchIndex(database, buildIndex('2', 6));
    await waitForStatements(statementCount);

    service.dropConnection();
    database = await openDatabase(service);

    expect(await readIndex()).toBeNull();
    await saveSearchIndex(database, buildIndex('2', 6));
    expect(await readIndex()).toEqual(buildIndex('2', 6));
  },
);

test.each([/INTO search_index_chunks/, /^DELETE/, /^UPDATE/])(
  'a write that fails at %s leaves no index',
  async (failurePattern) => {
    await saveSearchIndex(database, buildIndex('1', 8));
    service.failurePattern = failurePattern;

    await expect(saveSearchIndex(database, buildIndex('2', 6))).rejects.toThrow('disk is full');

    expect(await readIndex()).toBeNull();
  },
);

test.each([0, 1, 4, 8, 9, 10])(
  'a write that starts %i statements into another replaces it',
  async (statementCount) => {
    const firstWrite = saveSearchIndex(database, buildIndex('1', 8));
    await waitForStatements(statementCount);

    await Promise.all([firstWrite, saveSearchIndex(database, buildIndex('2', 2))]);

    expect(await readIndex()).toEqual(buildIndex('2', 2));
  },
);
