import * as fc from 'fast-check';

import { addDays } from '@/time/zoned-time';
import { FakeDatabaseService } from '@test/fakes/fake-database';
import { buildCompletion, buildDailySessions, buildSession } from '@test/fixtures/practice-records';

import { openDatabase } from './database';
import { saveJaapSession, saveJaapSessions } from './jaap-session-repository';
import { MIGRATIONS } from './migrations';
import { PRACTICE_TOTALS } from './migrations/003-practice-totals';
import { insertPoojaCompletion } from './pooja-completion-repository';
import { getStreak, listDailyTotals, listMantraTotals } from './practice-statistics-repository';

const TODAY = '2027-10-26';
const DAY_COUNT = 6;
const PROPERTY_SEED = 1008;
const RAW_SESSION_SQL = `INTO jaap_sessions (id, mantraId, goal, count, status, activeDurationMs,
  localDate, startedAt, updatedAt) VALUES ('raw', 'ram-mantra', 11, ?, 'completed', 0, ?, 0, 0)`;

const dateArbitrary = fc.nat(DAY_COUNT - 1).map((dayOffset) => addDays(TODAY, -dayOffset));
const writeArbitrary = fc.oneof(
  // Ids repeat, so a save is an insert, an update or, at count 0, a deletion.
  fc
    .record({
      id: fc.constantFrom(...'abcdef'),
      localDate: dateArbitrary,
      count: fc.constantFrom(0, 64, 216),
      status: fc.constantFrom('completed', 'stopped'),
    })
    .map((fields) => (database) => saveJaapSession(database, buildSession(TODAY, fields))),
  dateArbitrary.map((date) => (database) => insertPoojaCompletion(database, buildCompletion(date))),
  dateArbitrary.map((date) => (database) => database.run(`REPLACE ${RAW_SESSION_SQL}`, [11, date])),
  dateArbitrary.map(
    (date) => (database) =>
      database.run('DELETE FROM pooja_completions WHERE localDate = ?', [date]),
  ),
);

async function expectStatisticsToMatchRows(database) {
  const days = await listDailyTotals(database, TODAY, DAY_COUNT);
  for (const day of days) {
    const expected = await database.getFirst(
      `WITH poojas AS (SELECT count(*) AS total FROM pooja_completions WHERE localDate = ?1)
       SELECT ?1 AS localDate, total(count) AS jaapCount, total(malas) AS malaCount,
         (SELECT total FROM poojas) AS poojaCount,
         (SELECT total FROM poojas) + total(status = 'completed') AS completedCount
       FROM jaap_sessions WHERE localDate = ?1`,
      [day.localDate],
    );
    expect(day).toEqual(expected);
  }

  const marks = days.map((day) => (day.completedCount > 0 ? 'x' : '-')).join('');
  expect(await getStreak(database, TODAY)).toEqual({
    currentDayCount: /(x*)-?$/.exec(marks)[1].length,
    longestDayCount: Math.max(...marks.split('-').map((streak) => streak.length)),
  });
  expect(await listMantraTotals(database)).toEqual(
    await database.getAll(
      'SELECT mantraId, sum(count) AS jaapCount FROM jaap_sessions GROUP BY 1 ORDER BY 2 DESC',
    ),
  );
}

test('totals and streaks equal a recount after every random write', async () => {
  const property = fc.asyncProperty(fc.array(writeArbitrary, { minLength: 15 }), async (writes) => {
    const database = await openDatabase(new FakeDatabaseService());
    for (const applyWrite of writes) {
      await applyWrite(database);
      await expectStatisticsToMatchRows(database);
    }
    await database.close();
  });

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 15 });
});

test('the migration counts the records that precede it', async () => {
  const service = new FakeDatabaseService();
  const oldDatabase = await openDatabase(
    service,
    MIGRATIONS.slice(0, MIGRATIONS.indexOf(PRACTICE_TOTALS)),
  );
  await oldDatabase.run(`INSERT ${RAW_SESSION_SQL}`, [216, TODAY]);
  await insertPoojaCompletion(oldDatabase, buildCompletion(addDays(TODAY, -1)));
  await oldDatabase.close();

  await expectStatisticsToMatchRows(await openDatabase(service));
});

test('travel to an earlier date does not shorten the streak', async () => {
  const database = await openDatabase(new FakeDatabaseService());
  await saveJaapSessions(database, buildDailySessions(TODAY, 5));

  expect(await getStreak(database, addDays(TODAY, -1))).toMatchObject({ currentDayCount: 5 });
});
