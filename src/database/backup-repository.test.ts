import { FakeDatabaseService } from '@test/fakes/fake-database';
import { buildDailySessions, buildSession } from '@test/fixtures/practice-records';
import { buildBookmark, buildSampleRecords, buildUserRecords } from '@test/fixtures/user-records';

import { countUserRecords, mergeUserRecords, readUserRecords } from './backup-repository';
import { USER_TABLE_NAMES, userRecordsSchema, type UserRecords } from './backup-schema';
import { listBookmarks } from './bookmark-repository';
import { openDatabase, type Database } from './database';
import { findLastMantraSession } from './jaap-session-repository';
import { listMantraTotals } from './practice-statistics-repository';

const TODAY = '2027-10-26';
/** Triggers rebuild these from the imported rows. */
const DERIVED_TABLE_NAMES = ['daily_totals', 'mantra_totals', 'streaks'];
/** The catalog host supplies these again. */
const CATALOG_TABLE_NAMES = [
  'catalog_index',
  'downloads',
  'search_index_chunks',
  'search_indexes',
  'stored_chapters',
  'stored_entities',
];

let service: FakeDatabaseService;
let database: Database;
beforeEach(async () => {
  service = new FakeDatabaseService();
  database = await openDatabase(service);
});
afterEach(() => database.close());

const mergeTables = (tables: Partial<UserRecords>) =>
  mergeUserRecords(database, buildUserRecords(tables));

async function listNames(sql: string): Promise<string[]> {
  return (await database.getAll<{ name: string }>(sql)).map(({ name }) => name).sort();
}

test('every table is backed up, or is declared as derived or catalog data', async () => {
  const tableNames = await listNames("SELECT name FROM sqlite_schema WHERE type = 'table'");

  expect(tableNames).toEqual(
    [...USER_TABLE_NAMES, ...DERIVED_TABLE_NAMES, ...CATALOG_TABLE_NAMES].sort(),
  );
});

test.each(USER_TABLE_NAMES)('every stored column of %s is backed up', async (table) => {
  const columnNames = await listNames(`SELECT name FROM pragma_table_info('${table}')`);

  expect(Object.keys(userRecordsSchema.entries[table].item.entries).sort()).toEqual(columnNames);
});

test('records are read back exactly as they were merged', async () => {
  const records = buildSampleRecords();

  await mergeUserRecords(database, records);

  expect(await readUserRecords(database)).toEqual(records);
});

test('a merge reports the rows that it changed, and a repeated one changes none', async () => {
  const records = buildSampleRecords();

  expect(await mergeUserRecords(database, records)).toBe(USER_TABLE_NAMES.length);
  expect(await mergeUserRecords(database, records)).toBe(0);
});

test.each([
  { updatedAt: 1001, expectedCount: 70 },
  { updatedAt: 1000, expectedCount: 50 },
  { updatedAt: 999, expectedCount: 50 },
])(
  'a row updated at 1000 and its copy updated at $updatedAt leave the count $expectedCount',
  async ({ updatedAt, expectedCount }) => {
    const session = buildSession(TODAY, { count: 50, updatedAt: 1000 });
    await mergeTables({ jaap_sessions: [session] });

    await mergeTables({ jaap_sessions: [{ ...session, count: 70, updatedAt }] });

    expect(await listMantraTotals(database)).toMatchObject([{ jaapCount: expectedCount }]);
  },
);

test('a merge keeps the rows that the backup lacks', async () => {
  const records = buildSampleRecords();
  await mergeUserRecords(database, records);

  await mergeTables({});

  expect(await readUserRecords(database)).toEqual(records);
});

test('a failure in the last table rolls back every table', async () => {
  service.failurePattern = /INSERT INTO chapter_progress/;

  await expect(mergeUserRecords(database, buildSampleRecords())).rejects.toThrow('disk is full');

  expect(await readUserRecords(database)).toEqual(buildUserRecords());
});

test('rows beyond the first batch are merged', async () => {
  await mergeTables({ jaap_sessions: buildDailySessions(TODAY, 2001) });

  expect(await countUserRecords(database)).toMatchObject({ jaap_sessions: 2001 });
});

test('two sessions in progress for one mantra both count, and the later one resumes', async () => {
  const openFields = { status: 'in_progress', endedAt: null } as const;
  const laterSession = buildSession(TODAY, { ...openFields, count: 64 });
  await mergeTables({ jaap_sessions: [laterSession] });

  await mergeTables({ jaap_sessions: [buildSession('2027-10-25', { ...openFields, count: 30 })] });

  expect(await listMantraTotals(database)).toMatchObject([{ jaapCount: 94 }]);
  expect(await findLastMantraSession(database, laterSession.mantraId)).toMatchObject(laterSession);
});

describe('a verse that both phones have bookmarked', () => {
  async function importTwice(storedNote: string, importedNotes: string[]) {
    await mergeTables({ bookmarks: [buildBookmark({ note: storedNote })] });
    const bookmarks = importedNotes.map((note, index) =>
      buildBookmark({ id: `other-${index}`, note }),
    );
    await mergeTables({ bookmarks });
    await mergeTables({ bookmarks });
    return (await listBookmarks(database)).map(({ note }) => note);
  }

  test.each([
    ['', [''], ''],
    ['Mine', [''], 'Mine'],
    ['', ['Theirs'], 'Theirs'],
    ['Mine', ['Mine, extended'], 'Mine, extended'],
    ['Mine', ['Theirs'], 'Mine\n\nTheirs'],
    ['Mine', ['First', 'Second'], 'Mine\n\nFirst\n\nSecond'],
  ])('with notes %j and %j has one bookmark', async (storedNote, importedNotes, expectedNote) => {
    expect(await importTwice(storedNote, importedNotes)).toEqual([expectedNote]);
  });

  test('keeps both bookmarks when their notes are too long to join', async () => {
    const [storedNote, importedNote] = ['क'.repeat(300), 'ख'.repeat(300)];

    expect(await importTwice(storedNote, [importedNote])).toEqual([storedNote, importedNote]);
  });
});
