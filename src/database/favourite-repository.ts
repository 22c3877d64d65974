import type { Database } from './database';

/** In the order in which they were added. */
export async function listFavouriteMantraIds(database: Database): Promise<string[]> {
  const rows = await database.getAll<{ mantraId: string }>(
    'SELECT mantraId FROM favourites ORDER BY addedAt, rowid',
  );
  return rows.map((row) => row.mantraId);
}

export async function addFavourite(database: Database, mantraId: string, nowMs: number) {
  await database.run(
    'INSERT OR IGNORE INTO favourites (mantraId, addedAt, updatedAt) VALUES (?, ?, ?)',
    [mantraId, nowMs, nowMs],
  );
}

export async function deleteFavourite(database: Database, mantraId: string) {
  await database.run('DELETE FROM favourites WHERE mantraId = ?', [mantraId]);
}
