import { addDays, type IsoDate } from '@/time/zoned-time';

import type { Database } from './database';

export interface Streak {
  /** A streak that ended yesterday is current until today ends. */
  currentDayCount: number;
  longestDayCount: number;
}

export interface DailyTotal {
  localDate: IsoDate;
  jaapCount: number;
  malaCount: number;
  poojaCount: number;
  /** Completed jaap sessions and poojas. A day with at least one is part of a streak. */
  completedCount: number;
}

export interface MantraTotal {
  mantraId: string;
  jaapCount: number;
}

/** After travel to the west the current streak can end later than `today`, and keeps its length. */
export async function getStreak(database: Database, today: IsoDate): Promise<Streak> {
  const row = await database.getFirst<Record<keyof Streak, number | null>>(
    `SELECT
       (SELECT dayCount FROM streaks WHERE lastDate >= ? AND firstDate <= ? ORDER BY lastDate)
         AS currentDayCount,
       (SELECT max(dayCount) FROM streaks) AS longestDayCount`,
    [addDays(today, -1), today],
  );
  return { currentDayCount: row?.currentDayCount ?? 0, longestDayCount: row?.longestDayCount ?? 0 };
}

/** One total for each of the `dayCount` dates up to `lastDate`, oldest first. */
export async function listDailyTotals(
  database: Database,
  lastDate: IsoDate,
  dayCount: number,
): Promise<DailyTotal[]> {
  const firstDate = addDays(lastDate, 1 - dayCount);
  const rows = await database.getAll<DailyTotal>(
    'SELECT * FROM daily_totals WHERE localDate BETWEEN ? AND ?',
    [firstDate, lastDate],
  );
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const localDate = addDays(firstDate, dayIndex);
    const emptyTotal = { localDate, jaapCount: 0, malaCount: 0, poojaCount: 0, completedCount: 0 };
    return rows.find((row) => row.localDate === localDate) ?? emptyTotal;
  });
}

/** Totals over the whole history, largest first. */
export function listMantraTotals(database: Database): Promise<MantraTotal[]> {
  return database.getAll(
    'SELECT * FROM mantra_totals WHERE jaapCount > 0 ORDER BY jaapCount DESC, mantraId',
  );
}
