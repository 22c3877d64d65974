import type { DownloadContent } from '@/database/download-repository';

import type { DownloadContext } from './download-context';
import type { DownloadQueue } from './download-queue';
import {
  planCancellation,
  planEnqueue,
  planRequeue,
  planSaveAllTexts,
  type StorageChanges,
} from './download-transitions';
import { STORAGE_USAGE_QUERY_KEY } from './storage-usage';

/** Each command resolves once it is recorded, and rejects if the database refuses it. */
export function createDownloadCommands(context: DownloadContext, queue: DownloadQueue) {
  const { catalog, queryClient, storage } = context;
  const findDownloads = (ids: string[]) =>
    ids.flatMap((id) => storage.store.getState().downloadsById.get(id) ?? []);

  function applyPlan(createPlan: () => StorageChanges): Promise<void> {
    return storage.runExclusively(async () => {
      const { downloads = [], deletedContentIds = [] } = createPlan();
      await storage.commitChanges({ downloads, deletedContentIds });
      // A job works from the row that it started with, so it must not outlive a change to it.
      void queue.abortJob([...downloads.map(({ contentId }) => contentId), ...deletedContentIds]);
      queue.startNextJob();
    });
  }

  async function releaseContent(ids: string[]) {
    await queue.abortJob(ids);
    await storage.runExclusively(storage.deleteUnusedContent);
    void queryClient.invalidateQueries({ queryKey: STORAGE_USAGE_QUERY_KEY });
  }

  const requeueDownload = (id: string) => applyPlan(() => planRequeue(findDownloads([id])));

  return {
    /** Offline, the download waits for the network. */
    enqueueDownload: (id: string, content: DownloadContent = 'textAndAudio') =>
      applyPlan(() => {
        const item = catalog.store.getState().itemsById.get(id);
        if (!item) throw new Error(`The index lists no item with id "${id}"`);
        return planEnqueue(item, content, findDownloads([id])[0]);
      }),

    /** Queues the whole catalog without audio. */
    saveAllTexts: () =>
      applyPlan(() =>
        planSaveAllTexts(storage.store.getState().downloadsById, catalog.store.getState()),
      ),

    retryDownload: requeueDownload,
    updateDownload: requeueDownload,

    retryNetworkFailures: () =>
      applyPlan(() =>
        planRequeue(storage.listDownloads().filter(({ failure }) => failure === 'network')),
      ),

    /** Keeps what each item had saved before its unfinished download or update. */
    async cancelDownloads(ids: string[]) {
      await applyPlan(() =>
        planCancellation(findDownloads(ids), catalog.store.getState().isOnline),
      );
      await releaseContent(ids);
    },

    /** Keeps user records, and whatever another download includes. */
    async deleteDownloads(ids: string[]) {
      const deleteRows = () => applyPlan(() => ({ deletedContentIds: ids }));
      await deleteRows().catch(async () => {
        // On a full disk, SQLite can record the deletion only after the clips have made room.
        await storage.runExclusively(() => storage.deleteUnusedClips(ids));
        await deleteRows();
      });
      await releaseContent(ids);
    },
  };
}
