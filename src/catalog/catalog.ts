import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { readCatalogIndex } from '@/database/catalog-index-repository';
import type { Database } from '@/database/database';
import { listStoredItems, readEntityRows } from '@/database/stored-entity-repository';
import type { PlatformServices } from '@/platform/platform-services';

import { loadBundledCatalog } from './bundled-catalog';
import { requestSearchDocuments } from './catalog-client';
import { deriveIndexState, isPreloadedItem, mapById, type CatalogState } from './catalog-state';
import { createEntityLoader } from './entity-loader';
import { reloadEntityQueries } from './entity-queries';
import { startIndexRefresh } from './index-refresh';
import type { CatalogEntry, Entity } from './types';

interface CatalogDependencies {
  platform: PlatformServices;
  database: Database;
  queryClient: QueryClient;
}

async function loadInitialState({
  platform,
  database,
}: CatalogDependencies): Promise<CatalogState> {
  const [isOnline, bundledCatalog, storedIndex, databaseItems] = await Promise.all([
    platform.network.isOnline(),
    loadBundledCatalog(platform.files),
    readCatalogIndex(database),
    listStoredItems(database),
  ]);
  const preloadedIds = databaseItems.filter(isPreloadedItem).map((item) => item.id);
  return {
    ...deriveIndexState({
      bundledCatalog,
      publishedIndex: storedIndex ?? bundledCatalog.index,
      databaseItemsById: mapById(databaseItems),
    }),
    isOnline,
    isHostReachable: isOnline,
    indexFetchCount: 0,
    preloadedEntitiesById: mapById(await readEntityRows<Entity>(database, preloadedIds)),
  };
}

/** Reads the catalog from the device or the host. Only the downloads service stores entities. */
export async function createCatalog(dependencies: CatalogDependencies) {
  const { platform, queryClient } = dependencies;
  const initialState = await loadInitialState(dependencies);
  const store = createStore(() => initialState);
  const lifetime = new AbortController();
  const context = { ...dependencies, store, lifetimeSignal: lifetime.signal };
  const refreshIndex = startIndexRefresh(context);

  return {
    store,
    refreshIndex,
    ...createEntityLoader(context, refreshIndex),

    /** Always asks the host, and stores nothing. */
    fetchSearchDocuments: () => requestSearchDocuments(platform, lifetime.signal),

    /** Must follow each commit of `entries` to the database. */
    registerEntities(entries: CatalogEntry[]) {
      const items = entries.map(({ item }) => item);
      const preloadedEntities = entries
        .filter(({ item }) => isPreloadedItem(item))
        .map(({ entity }) => entity);
      store.setState((state) => ({
        ...deriveIndexState({
          ...state,
          databaseItemsById: mapById([...state.databaseItemsById.values(), ...items]),
        }),
        preloadedEntitiesById: mapById([
          ...state.preloadedEntitiesById.values(),
          ...preloadedEntities,
        ]),
      }));
      const ids = items.map((item) => item.id);
      void reloadEntityQueries(queryClient, ids);
    },

    /** Must follow each deletion of `ids` from the database. An open screen keeps its content. */
    unregisterEntities(ids: string[]) {
      const state = store.getState();
      const remainingItems = [...state.databaseItemsById.values()].filter(
        ({ id }) => !ids.includes(id),
      );
      store.setState(deriveIndexState({ ...state, databaseItemsById: mapById(remainingItems) }));
    },

    dispose: () => lifetime.abort(),
  };
}

export type Catalog = Awaited<ReturnType<typeof createCatalog>>;
