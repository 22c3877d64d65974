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

/** Returns the checked ids. One transaction reads and writes, so rapid taps lose nothing. */
export function toggleFestivalCheck(
  database: Database,
  key: FestivalChecklistKey,
  itemId: string,
  nowMs: number,
): Promise<string[]> {
  return database.runTransaction(async (transaction) => {
    const previousIds = await readFestivalChecks(transaction, key);
    const checkedItemIds = previousIds.includes(itemId)
      ? previousIds.filter((id) => id !== itemId)
      : [...previousIds, itemId];
    await transaction.run(
      'REPLACE INTO festival_checks (festivalId, year, checkedItemIds, updatedAt) VALUES (?, ?, ?, ?)',
      [key.festivalId, key.year, JSON.stringify(checkedItemIds), nowMs],
    );
    return checkedItemIds;
  });
}
