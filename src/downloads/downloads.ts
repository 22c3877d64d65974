import type { AudioFile } from '@/catalog/types';

import { createBundledRefresh } from './bundled-refresh';
import { createClipStore } from './clip-store';
import { createDownloadCommands } from './download-commands';
import type { DownloadDependencies } from './download-context';
import { createDownloadQueue } from './download-queue';
import { selectDownloadStatus } from './download-state';
import { createDownloadStorage } from './download-storage';

/** Keeps the refresh of the bundled items out of the app's first frames. */
const BUNDLED_REFRESH_DELAY_MS = 3000;

const logMaintenanceError = (error: unknown) => console.error('Download maintenance failed', error);

export async function createDownloads(dependencies: DownloadDependencies) {
  const { platform, database, catalog } = dependencies;
  const lifetime = new AbortController();
  const clips = createClipStore(platform);
  const storage = await createDownloadStorage(database, catalog, clips);
  const context = { ...dependencies, clips, storage, lifetimeSignal: lifetime.signal };
  const queue = createDownloadQueue(context);
  const { retryNetworkFailures, ...commands } = createDownloadCommands(context, queue);
  const runBundledRefresh = createBundledRefresh(context);
  const backgroundTasks = new Set<Promise<void>>();
  let cancelRefreshTimer: (() => void) | undefined;

  function trackTask(task: Promise<void>): Promise<void> {
    backgroundTasks.add(task);
    return task.finally(() => backgroundTasks.delete(task));
  }

  function refreshBundledItems(items = catalog.store.getState().index.items): Promise<void> {
    return trackTask(runBundledRefresh(items));
  }

  function scheduleBundledRefresh() {
    cancelRefreshTimer?.();
    cancelRefreshTimer = platform.clock.startTimer(
      () => void refreshBundledItems(),
      BUNDLED_REFRESH_DELAY_MS,
    );
  }

  async function recoverFromPreviousRun() {
    await clips.limitPrefetchedClips();
    await storage.deleteUnusedContent();
    await storage.requeueDownloadsWithMissingClips();
  }

  function resumeDownloads() {
    void retryNetworkFailures().catch(logMaintenanceError).then(queue.startNextJob);
  }

  await clips.deleteTemporaryFiles().catch(logMaintenanceError);
  storage.runExclusively(recoverFromPreviousRun).catch(logMaintenanceError);
  resumeDownloads();

  if (catalog.store.getState().indexFetchCount > 0) scheduleBundledRefresh();
  const unsubscribeFromCatalog = catalog.store.subscribe((state, previousState) => {
    if (state.indexFetchCount !== previousState.indexFetchCount) scheduleBundledRefresh();
    if (!state.isOnline) void queue.abortJob();
    // Requests fail before the system reports a lost network, so those failures are requeued too.
    const hasLostNetwork = previousState.isOnline && !state.isOnline;
    const hasReachedHost = state.isHostReachable && !previousState.isHostReachable;
    if (hasLostNetwork || hasReachedHost) resumeDownloads();
  });
  const unsubscribeFromLifecycle = platform.lifecycle.subscribe((isForeground) => {
    if (isForeground) resumeDownloads();
  });

  return {
    ...commands,
    store: storage.store,
    getStatus: (id: string) =>
      selectDownloadStatus(id, storage.store.getState(), catalog.store.getState()),
    getStorageUsage: storage.getStorageUsage,
    refreshBundledItems,

    /** Resolves when no download is running or can start. */
    waitUntilIdle: queue.waitUntilIdle,

    /** The local file of the clip at a catalog path if there is one, or else its URL on the host. */
    resolveClipUri: clips.resolveClipUri,

    /** Caches `audioFiles` in order until `signal` aborts. Never rejects. */
    prefetchClips: (audioFiles: readonly AudioFile[], signal: AbortSignal) =>
      trackTask(clips.prefetchClips(audioFiles, AbortSignal.any([signal, lifetime.signal]))),

    /** No file is written after this resolves. */
    async dispose() {
      unsubscribeFromCatalog();
      unsubscribeFromLifecycle();
      cancelRefreshTimer?.();
      lifetime.abort();
      await Promise.all([queue.abortJob(), queue.waitUntilIdle(), ...backgroundTasks]);
    },
  };
}

export type Downloads = Awaited<ReturnType<typeof createDownloads>>;
