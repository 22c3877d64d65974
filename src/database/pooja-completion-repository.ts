import type { IsoDate } from '@/time/zoned-time';

import type { Database, Transaction } from './database';
import { deletePoojaProgress } from './pooja-progress-repository';

export interface PoojaCompletion {
  id: string;
  poojaId: string;
  stepsCompleted: number;
  /** Null for a rite without ahutis. */
  ahutiCount: number | null;
  localDate: IsoDate;
  /** Moved forward by each break, so that `completedAt - startedAt` is the time spent in the rite. */
  startedAt: number;
  completedAt: number;
  updatedAt: number;
}

export async function insertPoojaCompletion(
  transaction: Pick<Transaction, 'run'>,
  completion: PoojaCompletion,
) {
  await transaction.run(
    `INSERT INTO pooja_completions (id, poojaId, stepsCompleted, ahutiCount, localDate, startedAt,
       completedAt, updatedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      completion.id,
      completion.poojaId,
      completion.stepsCompleted,
      completion.ahutiCount,
      completion.localDate,
      completion.startedAt,
      completion.completedAt,
      completion.updatedAt,
    ],
  );
}

/** Records `completion` and removes the rite's progress, both or neither. */
export function completePooja(database: Database, completion: PoojaCompletion): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await insertPoojaCompletion(transaction, completion);
    await deletePoojaProgress(transaction, completion.poojaId);
  });
}

export async function findLastCompletionDate(
  database: Database,
  poojaId: string,
): Promise<IsoDate | null> {
  const row = await database.getFirst<Pick<PoojaCompletion, 'localDate'>>(
    'SELECT localDate FROM pooja_completions WHERE poojaId = ? ORDER BY localDate DESC LIMIT 1',
    [poojaId],
  );
  return row?.localDate ?? null;
}
