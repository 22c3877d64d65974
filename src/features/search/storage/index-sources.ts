import { mapById, type CatalogState } from '@/catalog/catalog-state';
import { assertNotAborted } from '@/catalog/concurrency';
import type { CatalogIndex, IndexItem, SearchDocument } from '@/catalog/types';
import type { Clock } from '@/platform/platform-services';
import type { AppServices } from '@/services/app-services';

import type { SearchIndex } from '../engine/types';
import { createTitleDocument, loadDeviceDocument } from './device-documents';
import { buildIndexChunks } from './index-chunks';
import { buildStoredIndex, loadStoredIndex, type StoredIndex } from './index-storage';

// Search reads two stored indexes. The host index covers one whole release, and its revision is the
// release's version. The device index covers what the host index lacks, from what is on the phone.
// Until they have loaded, the title index answers.

export type CatalogSnapshot = Pick<CatalogState, 'index' | 'databaseItemsById' | 'storedItemIds'>;

export interface DeviceIndexPlan {
  items: IndexItem[];
  revision: string;
}

const KIDS_ALIASES = ['For kids', 'For children', 'बच्चों के लिए', 'बाल पाठ'];

const isSearchable = ({ kind }: IndexItem) => kind !== 'festival';

/** Only the catalog index says which texts are for children. */
function addKidsAliases(documents: SearchDocument[], items: IndexItem[]): SearchDocument[] {
  const itemsById = mapById(items);
  return documents.map((document) =>
    itemsById.get(document.id)?.isKids
      ? { ...document, aliases: [...document.aliases, ...KIDS_ALIASES] }
      : document,
  );
}

export function coversVersion(hostIndex: StoredIndex | null, version: number): boolean {
  return hostIndex !== null && Number(hostIndex.revision) >= version;
}

/** Needs neither the database nor the network. */
export async function buildTitleIndex(
  clock: Clock,
  { items, deities }: CatalogIndex,
): Promise<SearchIndex> {
  const documents = items.filter(isSearchable).map((item) => createTitleDocument(item, deities));
  return (await buildIndexChunks(clock, documents)).index;
}

export async function fetchHostIndex(services: AppServices): Promise<StoredIndex> {
  const { version, documents } = await services.catalog.fetchSearchDocuments();
  const { items } = services.catalog.store.getState().index;
  return buildStoredIndex(services, 'host', {
    revision: String(version),
    documents: addKidsAliases(documents, items),
  });
}

/** Selects the items that `hostIndex` lacks, or holds at an older version than the phone. */
export function planDeviceIndex(
  { index, databaseItemsById, storedItemIds }: CatalogSnapshot,
  hostIndex: StoredIndex | null,
): DeviceIndexPlan {
  const hostItemsById = mapById(hostIndex?.items ?? []);
  const getStoredVersion = (id: string) => databaseItemsById.get(id)?.version ?? 0;
  const items = index.items
    .filter(isSearchable)
    .filter(({ id }) => !(hostItemsById.has(id) && coversVersion(hostIndex, getStoredVersion(id))));
  const itemRevisions = items.map(({ id, version }) =>
    storedItemIds.has(id) ? `${id}:content:${getStoredVersion(id)}` : `${id}:title:${version}`,
  );
  return { items, revision: itemRevisions.join(' ') };
}

/** Builds the index only when the stored one has another revision. */
export async function loadDeviceIndex(
  services: AppServices,
  { items, revision }: DeviceIndexPlan,
  signal: AbortSignal,
): Promise<StoredIndex> {
  const storedIndex = await loadStoredIndex(services, 'device');
  if (storedIndex?.revision === revision) return storedIndex;

  const documents: SearchDocument[] = [];
  for (const item of items) {
    documents.push(await loadDeviceDocument(services.catalog, item));
    assertNotAborted(signal);
  }
  return buildStoredIndex(services, 'device', {
    revision,
    documents: addKidsAliases(documents, items),
  });
}

/** Returns an index of `items` only. A later one of `indexes` overrides an earlier one. */
export function combineIndexes(indexes: SearchIndex[], items: IndexItem[]): SearchIndex {
  const indexedItemsById = mapById(indexes.flatMap((index) => index.items));
  return {
    items: items.flatMap(({ id }) => indexedItemsById.get(id) ?? []),
    vocabulary: indexes.flatMap((index) => index.vocabulary),
  };
}
