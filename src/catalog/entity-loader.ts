import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { Database } from '@/database/database';
import { readChapter, readEntity, readEntityRows } from '@/database/stored-entity-repository';
import type { PlatformServices } from '@/platform/platform-services';

import { isBundledItem } from './bundled-catalog';
import { requestEntity } from './catalog-client';
import type { CatalogState } from './catalog-state';
import { RESPONSE_QUERY_PREFIX } from './entity-queries';
import { extractChapter, extractOutline } from './text-parts';
import type { Entity, IndexItem, Kind, Mantra, Pooja, Text, TextOutline } from './types';

export interface CatalogContext {
  platform: PlatformServices;
  database: Database;
  queryClient: QueryClient;
  store: StoreApi<CatalogState>;
  /** Aborts when the services are disposed of. */
  lifetimeSignal: AbortSignal;
}

/** Each `load` function tries the database, then the bundle, then the host. */
export function createEntityLoader(context: CatalogContext, refreshIndex: () => Promise<void>) {
  const { platform, database, queryClient, store, lifetimeSignal } = context;
  const isDatabaseText = (id: string) =>
    store.getState().databaseItemsById.get(id)?.kind === 'text';

  /** Rejects when even a refreshed index lists no item `id` of one of `kinds`. */
  async function resolveItem(id: string, kinds: Kind[]): Promise<IndexItem> {
    if (!store.getState().itemsById.has(id)) await refreshIndex();
    const item = store.getState().itemsById.get(id);
    if (item && kinds.includes(item.kind)) return item;
    throw new Error(`The index lists no ${kinds.join(' or ')} with id "${id}"`);
  }

  /** Always asks the host. */
  async function fetchEntity(item: IndexItem, signal: AbortSignal): Promise<Entity> {
    const entity = await requestEntity(platform, item, signal);
    const { isHostReachable, itemsById } = store.getState();
    if (!isHostReachable || entity.version !== itemsById.get(item.id)?.version) void refreshIndex();
    return entity;
  }

  function fetchEntityOnce(item: IndexItem): Promise<Entity> {
    return queryClient.fetchQuery<Entity>({
      queryKey: [RESPONSE_QUERY_PREFIX, item.id],
      queryFn: () => fetchEntity(item, lifetimeSignal),
      staleTime: ({ state }) => (state.data && state.data.version < item.version ? 0 : Infinity),
      gcTime: Infinity,
    });
  }

  /** An item that the host has moved out of the bundled categories is no longer kept current. */
  function findBundledEntity(item: IndexItem): Entity | undefined {
    return isBundledItem(item) ? store.getState().bundledCatalog.entitiesById[item.id] : undefined;
  }

  async function loadEntity(id: string, kinds: Kind[]): Promise<Entity> {
    const item = await resolveItem(id, kinds);
    return (await readEntity(database, item)) ?? findBundledEntity(item) ?? fetchEntityOnce(item);
  }

  const loadText = (id: string) => loadEntity(id, ['text']) as Promise<Text>;

  return {
    resolveItem,
    fetchEntity,
    loadPooja: (id: string) => loadEntity(id, ['pooja', 'havan']) as Promise<Pooja>,
    loadMantra: (id: string) => loadEntity(id, ['mantra']) as Promise<Mantra>,
    loadText,
    async loadTextOutline(id: string) {
      const [outline] = isDatabaseText(id) ? await readEntityRows<TextOutline>(database, [id]) : [];
      return outline ?? extractOutline(await loadText(id));
    },
    /** Resolves to null when the text has no such chapter. */
    async loadChapter(id: string, chapterNumber: number) {
      return isDatabaseText(id)
        ? readChapter(database, id, chapterNumber)
        : extractChapter(await loadText(id), chapterNumber);
    },
  };
}
