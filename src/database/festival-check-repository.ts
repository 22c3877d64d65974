import type { Database, Transaction } from './database';

/** A festival's preparation checklist starts empty each year. */
export interface FestivalChecklistKey {
  festivalId: string;
  year: number;
}

export async function readFestivalChecks(
  connection: Database | Transaction,
  { festivalId, year }: FestivalChecklistKey,
): Promise<string[]> {
  const [row] = await connection.getAll<{ checkedItemIds: string }>(
    'SELECT checkedItemIds FROM festival_checks WHERE festivalId = ? AND year = ?',
    [festivalId, year],
  );
  return row ? JSON.parse(row.checkedItemIds) : [];
}

export async function saveFestivalChecks(
  transaction: Transaction,
  { festivalId, year }: FestivalChecklistKey,
  checkedItemIds: string[],
  nowMs: number,
) {
  await transaction.run(
    'REPLACE INTO festival_checks (festivalId, year, checkedItemIds, updatedAt) VALUES (?, ?, ?, ?)',
    [festivalId, year, JSON.stringify(checkedItemIds), nowMs],
  );
}
