import type { Download } from '@/database/download-repository';

import { isFullDiskError } from './disk-space';
import type { DownloadContext } from './download-context';
import { runDownloadJob } from './download-job';
import { deriveDownloadState } from './download-state';
import { STORAGE_USAGE_QUERY_KEY } from './storage-usage';

interface RunningJob {
  contentId: string;
  controller: AbortController;
  completion: Promise<void>;
}

/** A download with audio goes first, so that it does not wait behind "Save all texts". */
function findNextDownload(downloads: Download[]): Download | undefined {
  const queuedDownloads = downloads.filter(({ state }) => state === 'queued');
  return (
    queuedDownloads.find(({ requestedContent }) => requestedContent === 'textAndAudio') ??
    queuedDownloads[0]
  );
}

/** Runs the queued downloads one at a time while the device is online. */
export function createDownloadQueue(context: DownloadContext) {
  const { platform, queryClient, catalog, storage, lifetimeSignal } = context;
  let runningJob: RunningJob | null = null;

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

  async function runJob(download: Download, signal: AbortSignal) {
    let hasLifecycleChanged = false;
    const unsubscribe = platform.lifecycle.subscribe(() => (hasLifecycleChanged = true));
    try {
      await runDownloadJob(context, download, signal);
    } catch (error) {
      // The system closes a suspended app's connections, so such a download stays queued.
      if (hasLifecycleChanged) return;
      await storage.runExclusively(() => recordFailure(download.contentId, error, signal));
    } finally {
      unsubscribe();
    }
  }

  function startNextJob() {
    if (runningJob || lifetimeSignal.aborted || !catalog.store.getState().isOnline) return;
    const download = findNextDownload(storage.listDownloads());
    if (!download) return;

    const controller = new AbortController();
    const completion = runJob(download, controller.signal).then(() => {
      runningJob = null;
      storage.store.setState({ runningContentId: null, progress: null });
      startNextJob();
      // Measuring lists every clip, which is too slow to repeat for each of hundreds of texts.
      if (download.requestedContent === 'textAndAudio' || !runningJob) {
        void queryClient.invalidateQueries({ queryKey: STORAGE_USAGE_QUERY_KEY });
      }
    });
    runningJob = { contentId: download.contentId, controller, completion };
    storage.store.setState({ runningContentId: download.contentId });
  }

  return {
    startNextJob,

    /**
     * Aborts the running job if it is one of `contentIds`, or in any case without that argument.
     * Resolves once it has stopped. A download that is still queued starts again.
     */
    async abortJob(contentIds?: string[]) {
      if (!runningJob || (contentIds && !contentIds.includes(runningJob.contentId))) return;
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
