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

  await clips.deleteTemporaryFiles().catch(logMaintenanceError);
  void storage.runExclusively(async () => {
    await recoverFromPreviousRun().catch(logMaintenanceError);
    queue.startNextJob();
  });

  if (catalog.store.getState().indexFetchCount > 0) scheduleBundledRefresh();
  const unsubscribe = catalog.store.subscribe((state, previousState) => {
    if (state.indexFetchCount !== previousState.indexFetchCount) scheduleBundledRefresh();
    if (!state.isOnline) void queue.abortJob();
    if (state.isHostReachable && !previousState.isHostReachable) {
      queue.startNextJob();
      retryNetworkFailures().catch(logMaintenanceError);
    }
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
      unsubscribe();
      cancelRefreshTimer?.();
      lifetime.abort();
      await Promise.all([queue.abortJob(), queue.waitUntilIdle(), ...backgroundTasks]);
    },
  };
}

export type Downloads = Awaited<ReturnType<typeof createDownloads>>;
