import type { Database, Transaction } from './database';

export async function readSamagriChecks(
  connection: Database | Transaction,
  poojaId: string,
): Promise<string[]> {
  const [row] = await connection.getAll<{ checkedItemIds: string }>(
    'SELECT checkedItemIds FROM samagri_checks WHERE poojaId = ?',
    [poojaId],
  );
  return row ? JSON.parse(row.checkedItemIds) : [];
}

export async function saveSamagriChecks(
  transaction: Transaction,
  poojaId: string,
  checkedItemIds: string[],
  nowMs: number,
) {
  await transaction.run(
    'REPLACE INTO samagri_checks (poojaId, checkedItemIds, updatedAt) VALUES (?, ?, ?)',
    [poojaId, JSON.stringify(checkedItemIds), nowMs],
  );
}
