import { setImmediate as waitForWrites } from 'node:timers/promises';

import * as fc from 'fast-check';

import { openDatabase } from '@/database/database';
import { findLastMantraSession } from '@/database/jaap-session-repository';
import { getStreak, listDailyTotals } from '@/database/practice-statistics-repository';
import { createFakePlatform } from '@test/fakes/fake-platform';

import { createJaapCounter, selectTotalCount } from './jaap-counter';

const MANTRA_ID = 'ganesh-mantra';
const PROPERTY_SEED = 108;

async function openCounter(platform = createFakePlatform(), requestedGoal = undefined) {
  const database = await openDatabase(platform.database);
  const milestones = [];
  const counter = createJaapCounter({
    platform,
    database,
    mantraId: MANTRA_ID,
    lastSession: await findLastMantraSession(database, MANTRA_ID),
    requestedGoal,
    onCount: (milestone) => milestones.push(milestone),
  });
  counter.rollOverDay();
  return {
    ...counter,
    platform,
    database,
    milestones,
    getCount: () => selectTotalCount(counter.store.getState()),
    addCounts: (count) => Array.from({ length: count }, () => counter.addCount()),
    async listRows() {
      await waitForWrites();
      return database.getAll('SELECT * FROM jaap_sessions ORDER BY rowid');
    },
    /** Kills the process with no lifecycle event, and opens the counter again. */
    async restartProcess(goal = undefined) {
      await waitForWrites();
      platform.database.dropConnection();
      return openCounter(platform, goal);
    },
  };
}

describe('counting', () => {
  test('each count is a bead, a mala or the goal, also past the goal', async () => {
    const counter = await openCounter();
    counter.setGoal(1008);

    counter.addCounts(1188);

    const listCounts = (expected) =>
      counter.milestones.flatMap((milestone, index) => (milestone === expected ? index + 1 : []));
    expect(listCounts('goal')).toEqual([1008]);
    expect(listCounts('mala')).toEqual([108, 216, 324, 432, 540, 648, 756, 864, 972, 1080, 1188]);
    expect(await counter.listRows()).toMatchObject([{ count: 1188, malas: 11 }]);
  });

  test('a session is completed at the goal, before it is finished', async () => {
    const counter = await openCounter();

    counter.addCounts(108);

    expect(await counter.listRows()).toMatchObject([{ status: 'completed', endedAt: null }]);
  });

  test('a session that is undone below the goal finishes as stopped', async () => {
    const counter = await openCounter();
    counter.addCounts(108);

    counter.undoCount();
    await counter.finishSession();

    expect(await counter.listRows()).toMatchObject([{ status: 'stopped', count: 107 }]);
  });

  test('a session that is finished at 0 is discarded', async () => {
    const counter = await openCounter();
    counter.addCount();
    counter.undoCount();

    await counter.finishSession();

    expect(await counter.listRows()).toEqual([]);
  });

  test('a tap after Finish does not reopen the session', async () => {
    const counter = await openCounter();
    counter.addCounts(5);

    void counter.finishSession();
    counter.addCount();

    expect(await counter.listRows()).toMatchObject([{ status: 'stopped', count: 5 }]);
  });

  test('a new session takes the goal of the last one', async () => {
    const counter = await openCounter();
    counter.setGoal(51);
    counter.addCounts(51);
    await counter.finishSession();

    const nextCounter = await counter.restartProcess();

    expect(nextCounter.store.getState().session).toMatchObject({ goal: 51, count: 0 });
  });

  test('a requested goal does not replace the goal of a resumed session', async () => {
    const counter = await openCounter();
    counter.addCounts(64);

    const nextCounter = await counter.restartProcess(11);

    expect(nextCounter.store.getState().session).toMatchObject({ goal: 108, count: 64 });
  });
});

describe('active duration', () => {
  test('excludes a pause', async () => {
    const { platform, ...counter } = await openCounter();
    counter.addCount();
    platform.clock.advanceTime(4000);

    counter.setPaused(true);
    platform.clock.advanceTime(60_000);
    counter.setPaused(false);
    platform.clock.advanceTime(3000);
    counter.addCount();

    expect(await counter.listRows()).toMatchObject([{ activeDurationMs: 7000 }]);
  });

  test('gains at most two minutes on an unattended counter', async () => {
    const { platform, ...counter } = await openCounter();
    counter.addCount();

    platform.clock.advanceTime(3_000_000);
    counter.addCount();

    expect(await counter.listRows()).toMatchObject([{ activeDurationMs: 120_000 }]);
  });
});

describe('saving', () => {
  test('random taps, undos and restarts always recover the count', async () => {
    const stepArbitrary = fc.record({
      action: fc.constantFrom('tap', 'undo', 'restart'),
      repeatCount: fc.integer({ min: 1, max: 130 }),
    });
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5 }), async (steps) => {
      let counter = await openCounter();
      let expectedCount = 0;
      for (const { action, repeatCount } of [...steps, { action: 'restart' }]) {
        if (action === 'tap') {
          counter.addCounts(repeatCount);
          expectedCount += repeatCount;
        } else if (action === 'undo') {
          Array.from({ length: repeatCount }, () => counter.undoCount());
          expectedCount = Math.max(0, expectedCount - repeatCount);
        } else {
          counter = await counter.restartProcess();
        }
        expect(counter.getCount()).toBe(expectedCount);
      }
      await counter.database.close();
    });

    await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 50 });
  });

  test('taps count while storage never answers', async () => {
    const { platform, ...counter } = await openCounter();
    platform.database.dropConnection();

    counter.addCounts(30);

    expect(counter.getCount()).toBe(30);
    expect(counter.milestones).toHaveLength(30);
  });

  test('a failed Finish leaves the session open for another attempt', async () => {
    const { platform, ...counter } = await openCounter();
    platform.database.failurePattern = /jaap_sessions/;
    counter.addCounts(5);
    await counter.finishSession();
    expect(counter.store.getState()).toMatchObject({ isFinished: false, hasSaveFailed: true });
    await waitForWrites();

    platform.database.failurePattern = null;
    counter.addCount();
    await counter.finishSession();

    expect(await counter.listRows()).toMatchObject([{ status: 'stopped', count: 6 }]);
  });
});

describe('dates', () => {
  test("a jaap resumed the next day keeps yesterday's counts and completes today", async () => {
    const yesterdayCounter = await openCounter();
    yesterdayCounter.addCounts(64);
    yesterdayCounter.platform.clock.setTime('2027-10-27T04:00:00+05:30');

    const counter = await yesterdayCounter.restartProcess();
    expect(counter.getCount()).toBe(64);
    counter.addCounts(44);

    expect(await counter.listRows()).toMatchObject([
      { status: 'stopped' },
      { status: 'completed' },
    ]);
    expect(await listDailyTotals(counter.database, '2027-10-27', 2)).toMatchObject([
      { jaapCount: 64, malaCount: 0, completedCount: 0 },
      { jaapCount: 44, malaCount: 1, completedCount: 1 },
    ]);
    expect(await getStreak(counter.database, '2027-10-27')).toMatchObject({ currentDayCount: 1 });
  });

  test('a resumed count survives a day on which the counter was only opened', async () => {
    let counter = await openCounter();
    counter.addCounts(64);

    for (const date of ['2027-10-27', '2027-10-28']) {
      counter.platform.clock.setTime(`${date}T04:00:00+05:30`);
      counter = await counter.restartProcess();
    }
    counter.addCount();

    expect(await counter.listRows()).toMatchObject([
      { localDate: '2027-10-26', count: 64 },
      { localDate: '2027-10-28', count: 1, carriedCount: 64 },
    ]);
  });

  test('a counter left open overnight after its goal starts again', async () => {
    const { platform, ...counter } = await openCounter();
    counter.addCounts(108);

    platform.clock.setTime('2027-10-27T04:00:00+05:30');
    counter.addCount();

    expect(await counter.listRows()).toMatchObject([
      { localDate: '2027-10-26', count: 108, status: 'completed' },
      { localDate: '2027-10-27', count: 1, carriedCount: 0 },
    ]);
  });

  test('a jaap that runs through midnight stays on the date on which it began', async () => {
    const { platform, ...counter } = await openCounter();
    platform.clock.setTime('2027-10-26T23:58:00+05:30');
    counter.addCounts(50);

    platform.clock.setTime('2027-10-27T00:03:00+05:30');
    counter.addCounts(58);

    expect(await counter.listRows()).toMatchObject([{ localDate: '2027-10-26', count: 108 }]);
  });

  test('a clock that is set back neither moves nor loses an open session', async () => {
    const firstCounter = await openCounter();
    firstCounter.addCounts(64);
    firstCounter.platform.clock.setTime('2027-10-20T09:00:00+05:30');

    const counter = await firstCounter.restartProcess();
    counter.addCount();

    expect(await counter.listRows()).toMatchObject([{ localDate: '2027-10-26', count: 65 }]);
  });
});
