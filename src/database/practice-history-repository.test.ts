import { addDays } from '@/time/zoned-time';
import { FakeDatabaseService } from '@test/fakes/fake-database';
import { buildCompletion, buildSession } from '@test/fixtures/practice-records';

import { openDatabase } from './database';
import { getHistoryPage, restoreHistoryEntry } from './practice-history-repository';

async function listPagedIds(entries) {
  const database = await openDatabase(new FakeDatabaseService());
  for (const entry of entries) await restoreHistoryEntry(database, entry);
  const ids = [];
  let cursor = null;
  do {
    const page = await getHistoryPage(database, cursor);
    ids.push(...page.entries.map((entry) => entry.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

test('pages merge jaap and poojas, newest first', async () => {
  const dates = Array.from({ length: 40 }, (_, index) => addDays('2027-10-26', -index));
  const entries = dates.flatMap((date) => [
    { kind: 'pooja', ...buildCompletion(date) },
    { kind: 'jaap', ...buildSession(date) },
  ]);

  expect(await listPagedIds(entries)).toEqual(entries.map((entry) => entry.id));
});

test('entries with the same start time are each listed once', async () => {
  const entries = Array.from({ length: 70 }, () => ({
    kind: 'jaap',
    ...buildSession('2027-10-26'),
  }));

  expect((await listPagedIds(entries)).sort()).toEqual(entries.map((entry) => entry.id).sort());
});

test('a resumed session is not listed before its first count', async () => {
  const fields = { count: 0, carriedCount: 64, status: 'in_progress', endedAt: null };

  expect(await listPagedIds([{ kind: 'jaap', ...buildSession('2027-10-26', fields) }])).toEqual([]);
});
