import type { CatalogState } from '@/catalog/catalog-state';
import type { Download } from '@/database/download-repository';

import { isFullDiskError } from './disk-space';
import type { DownloadContext } from './download-context';
import { runDownloadJob } from './download-job';
import { deriveDownloadState } from './download-state';
import { includesAudio, needsTextJob } from './download-transitions';
import { STORAGE_USAGE_QUERY_KEY } from './storage-usage';

/** The texts of one job, which share a transaction and a screen update. */
const TEXT_BATCH_SIZE = 16;
/** Measuring the usage lists every clip, which is too slow to repeat after each batch of texts. */
const USAGE_REFRESH_INTERVAL_MS = 5000;

interface RunningJob {
  contentIds: string[];
  isTextOnly: boolean;
  controller: AbortController;
  completion: Promise<void>;
}

/**
 * Orders the work for a connection that may not last: the texts of the downloads with audio, the
 * text-only downloads, and then the clips of one item at a time, from the smallest.
 */
function selectNextBatch(downloads: Download[], { itemsById }: CatalogState): Download[] {
  const queuedDownloads = downloads.filter(({ state }) => state === 'queued');
  const textDownloads = [
    queuedDownloads.filter(needsTextJob),
    queuedDownloads.filter((download) => !includesAudio(download)),
  ].find((group) => group.length > 0);
  if (textDownloads) return textDownloads.slice(0, TEXT_BATCH_SIZE);

  const getBytes = ({ contentId }: Download) => itemsById.get(contentId)?.bytes ?? 0;
  return queuedDownloads.sort((left, right) => getBytes(left) - getBytes(right)).slice(0, 1);
}

/** Runs the queued downloads, one job at a time, while the device is online. */
export function createDownloadQueue(context: DownloadContext) {
  const { platform, queryClient, catalog, storage, lifetimeSignal } = context;
  let runningJob: RunningJob | null = null;
  let usageRefreshedAtMs = 0;

  async function recordFailure(contentId: string, error: unknown, signal: AbortSignal) {
    const download = storage.store.getState().downloadsById.get(contentId);
    if (signal.aborted || download?.state !== 'queued') return;
    const failure = isFullDiskError(platform.files, error) ? 'storage' : 'network';
    const failedDownload: Download = { ...download, state: 'failed', failure };
    await storage.commitChanges({ downloads: [failedDownload] }).catch(() => {
      // A full disk rejects this write too. The row stays queued for the next launch.
      storage.store.setState(deriveDownloadState([...storage.listDownloads(), failedDownload]));
    });
  }

  async function runJob(downloads: Download[], signal: AbortSignal) {
    let hasLifecycleChanged = false;
    const unsubscribe = platform.lifecycle.subscribe(() => (hasLifecycleChanged = true));
    await runDownloadJob(context, downloads, signal, async ({ contentId }, error) => {
      // The system closes a suspended app's connections, so such a download stays queued.
      if (hasLifecycleChanged) return;
      await storage.runExclusively(() => recordFailure(contentId, error, signal));
    });
    unsubscribe();
  }

  function refreshStorageUsage() {
    const nowMs = platform.clock.getNowMs();
    if (runningJob?.isTextOnly && nowMs - usageRefreshedAtMs < USAGE_REFRESH_INTERVAL_MS) return;
    usageRefreshedAtMs = nowMs;
    void queryClient.invalidateQueries({ queryKey: STORAGE_USAGE_QUERY_KEY });
  }

  function startNextJob() {
    if (runningJob || lifetimeSignal.aborted || !catalog.store.getState().isOnline) return;
    const downloads = selectNextBatch(storage.listDownloads(), catalog.store.getState());
    if (downloads.length === 0) return;

    const contentIds = downloads.map(({ contentId }) => contentId);
    const controller = new AbortController();
    const completion = runJob(downloads, controller.signal).then(() => {
      runningJob = null;
      storage.store.setState({ runningContentIds: [], progress: null });
      startNextJob();
      refreshStorageUsage();
    });
    runningJob = { contentIds, isTextOnly: !downloads.some(includesAudio), controller, completion };
    storage.store.setState({ runningContentIds: contentIds });
  }

  return {
    startNextJob,

    /**
     * Aborts the running job if it has one of `contentIds`, or in any case without that argument.
     * Resolves once it has stopped. A download that is still queued starts again.
     */
    async abortJob(contentIds?: string[]) {
      if (!runningJob) return;
      if (contentIds && !runningJob.contentIds.some((id) => contentIds.includes(id))) return;
      runningJob.controller.abort();
      await runningJob.completion;
    },

    async waitUntilIdle() {
      await storage.runExclusively(async () => undefined);
      while (runningJob) await runningJob.completion;
    },
  };
}

export type DownloadQueue = ReturnType<typeof createDownloadQueue>;
