import { saveCatalogIndex } from '@/database/catalog-index-repository';

import { requestIndex } from './catalog-client';
import { deriveIndexState } from './catalog-state';
import { createMutex } from './concurrency';
import type { CatalogContext } from './entity-loader';
import { retryFailedEntityQueries } from './entity-queries';

async function fetchAndApplyIndex({ platform, database, store, lifetimeSignal }: CatalogContext) {
  const index = await requestIndex(platform, lifetimeSignal).catch(() => null);
  if (!index) return store.setState({ isHostReachable: false });

  const isNewRelease = index.version !== store.getState().publishedIndex.version;
  // On a full disk the new index still serves this run, and the stored one serves the next.
  if (isNewRelease) await saveCatalogIndex(database, index).catch(() => undefined);
  store.setState((state) => ({
    ...(isNewRelease && deriveIndexState({ ...state, publishedIndex: index })),
    isHostReachable: state.isOnline,
    indexFetchCount: state.indexFetchCount + 1,
  }));
}

/**
 * Refreshes the index now, on each return to the foreground and on each reconnection.
 * Returns a function that refreshes it on demand, and never rejects.
 */
export function startIndexRefresh(context: CatalogContext): () => Promise<void> {
  const { platform, queryClient, store, lifetimeSignal } = context;
  const runExclusively = createMutex();
  let queuedRefresh: Promise<void> | null = null;

  // A running request may predate the caller's reason to refresh, so callers share the next one.
  function refreshIndex(): Promise<void> {
    queuedRefresh ??= runExclusively(() => {
      queuedRefresh = null;
      return fetchAndApplyIndex(context);
    });
    return queuedRefresh;
  }

  async function applyNetworkState(isOnline: boolean) {
    // Android repeats the state whenever the signal strength changes.
    const hasChanged = isOnline !== store.getState().isOnline;
    if (hasChanged) store.setState({ isOnline, isHostReachable: isOnline });
    if (!isOnline) return;
    await refreshIndex();
    if (store.getState().isHostReachable) await retryFailedEntityQueries(queryClient);
  }

  const unsubscribeFromNetwork = platform.network.subscribe((isOnline) => {
    if (!isOnline || !store.getState().isHostReachable) void applyNetworkState(isOnline);
  });
  // A suspended app misses network events.
  const unsubscribeFromLifecycle = platform.lifecycle.subscribe((isForeground) => {
    if (isForeground) void platform.network.isOnline().then(applyNetworkState);
  });
  lifetimeSignal.addEventListener('abort', () => {
    unsubscribeFromNetwork();
    unsubscribeFromLifecycle();
  });

  if (store.getState().isOnline) void refreshIndex();
  return refreshIndex;
}
