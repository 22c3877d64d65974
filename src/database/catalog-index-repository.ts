import type { CatalogIndex } from '@/catalog/types';

import type { Database } from './database';

export async function readCatalogIndex(database: Database): Promise<CatalogIndex | null> {
  const row = await database.getFirst<{ json: string }>('SELECT json FROM catalog_index');
  return row && JSON.parse(row.json);
}

export async function saveCatalogIndex(database: Database, index: CatalogIndex) {
  await database.run('REPLACE INTO catalog_index VALUES (1, ?)', [JSON.stringify(index)]);
}
