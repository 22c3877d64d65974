import { isBundledItem, type BundledCatalog } from './bundled-catalog';
import type { CatalogEntry, CatalogIndex, Entity, Festival, IndexItem, Mantra } from './types';

type ItemsById = ReadonlyMap<string, IndexItem>;

interface IndexSources {
  bundledCatalog: BundledCatalog;
  /** The last index that the host served, or else the bundled one, which is at version 0. */
  publishedIndex: CatalogIndex;
  /** The entities in the database, at their stored versions. */
  databaseItemsById: ItemsById;
}

interface IndexState extends IndexSources {
  /** `publishedIndex`, and the withdrawn items that are still on the device. */
  index: CatalogIndex;
  itemsById: ItemsById;
  /** The items that open without a network, from the database or the bundle. */
  storedItemIds: ReadonlySet<string>;
}

export interface CatalogState extends IndexState {
  isOnline: boolean;
  /** False while offline, and after a failed index request. */
  isHostReachable: boolean;
  /** Successful index requests in this run. */
  indexFetchCount: number;
  /** The database's festivals and jaap mantras, which are listed synchronously. */
  preloadedEntitiesById: ReadonlyMap<string, Entity>;
}

export function mapById<Value extends { id: string }>(values: Value[]): Map<string, Value> {
  return new Map(values.map((value) => [value.id, value]));
}

export function createEntry(item: IndexItem, entity: Entity): CatalogEntry {
  return { item: { ...item, version: entity.version }, entity };
}

export function deriveIndexState({
  bundledCatalog,
  publishedIndex,
  databaseItemsById,
}: IndexSources): IndexState {
  const publishedItemsById = mapById(publishedIndex.items);
  const bundledItems = bundledCatalog.index.items.filter(
    (item) => isBundledItem(item) && isBundledItem(publishedItemsById.get(item.id) ?? item),
  );
  const storedItemsById = mapById([...bundledItems, ...databaseItemsById.values()]);
  // A withdrawn festival must leave the calendar and the alerts.
  const withdrawnItems = [...storedItemsById.values()].filter(
    ({ id, kind }) => kind !== 'festival' && !publishedItemsById.has(id),
  );
  const items = [...publishedIndex.items, ...withdrawnItems];
  return {
    bundledCatalog,
    publishedIndex,
    databaseItemsById,
    index: withdrawnItems.length > 0 ? { ...publishedIndex, items } : publishedIndex,
    itemsById: mapById(items),
    storedItemIds: new Set(storedItemsById.keys()),
  };
}

/** Whether the database holds the version of `id` that the index lists. */
export function hasCurrentVersion(state: CatalogState, id: string): boolean {
  const storedItem = state.databaseItemsById.get(id);
  if (!storedItem) return false;
  // The bundled index has no versions to compare.
  return state.index.version === 0 || storedItem.version === state.itemsById.get(id)?.version;
}

const isFestival = (item: IndexItem) => item.kind === 'festival';
const isJaapMantra = (item: IndexItem) => item.jaapEnabled === true;

export function isPreloadedItem(item: IndexItem): boolean {
  return isFestival(item) || isJaapMantra(item);
}

function selectEntities(state: CatalogState, isSelected: (item: IndexItem) => boolean): Entity[] {
  const { index, preloadedEntitiesById, bundledCatalog } = state;
  return index.items
    .filter(isSelected)
    .flatMap(({ id }) => preloadedEntitiesById.get(id) ?? bundledCatalog.entitiesById[id] ?? []);
}

export function selectFestivals(state: CatalogState): Festival[] {
  return selectEntities(state, isFestival) as Festival[];
}

export function selectJaapMantras(state: CatalogState): Mantra[] {
  return selectEntities(state, isJaapMantra) as Mantra[];
}
