import type { IsoDate } from '@/time/zoned-time';

import type { Database, Transaction } from './database';

/** An unfinished pooja or havan. */
export interface PoojaProgress {
  poojaId: string;
  stepId: string;
  completedStepIds: string[];
  /** By step id. */
  ahutiCounts: Record<string, number>;
  /** Overrides the target of a step with `isAhutiTargetAdjustable`. */
  mainAhutiTarget: number | null;
  isExperienced: boolean;
  /** The device's date when the rite began, or was last resumed. */
  localDate: IsoDate;
  /** Moved forward by each break, so that `updatedAt - startedAt` is the time spent in the rite. */
  startedAt: number;
  updatedAt: number;
}

type JsonColumn = 'completedStepIds' | 'ahutiCounts';
type ProgressRow = Omit<PoojaProgress, JsonColumn | 'isExperienced'> &
  Record<JsonColumn, string> & { isExperienced: number };

function parseRow(row: ProgressRow): PoojaProgress {
  return {
    ...row,
    completedStepIds: JSON.parse(row.completedStepIds),
    ahutiCounts: JSON.parse(row.ahutiCounts),
    isExperienced: row.isExperienced === 1,
  };
}

export async function findPoojaProgress(
  database: Database,
  poojaId: string,
): Promise<PoojaProgress | null> {
  const row = await database.getFirst<ProgressRow>(
    'SELECT * FROM pooja_progress WHERE poojaId = ?',
    [poojaId],
  );
  return row && parseRow(row);
}

export async function findLatestPoojaProgress(database: Database): Promise<PoojaProgress | null> {
  const row = await database.getFirst<ProgressRow>(
    'SELECT * FROM pooja_progress ORDER BY updatedAt DESC LIMIT 1',
  );
  return row && parseRow(row);
}

export async function savePoojaProgress(database: Database, progress: PoojaProgress) {
  await database.run(
    `REPLACE INTO pooja_progress (poojaId, stepId, completedStepIds, ahutiCounts, mainAhutiTarget,
       isExperienced, localDate, startedAt, updatedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      progress.poojaId,
      progress.stepId,
      JSON.stringify(progress.completedStepIds),
      JSON.stringify(progress.ahutiCounts),
      progress.mainAhutiTarget,
      Number(progress.isExperienced),
      progress.localDate,
      progress.startedAt,
      progress.updatedAt,
    ],
  );
}

export async function deletePoojaProgress(transaction: Pick<Transaction, 'run'>, poojaId: string) {
  await transaction.run('DELETE FROM pooja_progress WHERE poojaId = ?', [poojaId]);
}
