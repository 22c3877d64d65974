import { createStore } from 'zustand';

import { isBundledItem } from '@/catalog/bundled-catalog';
import type { Catalog } from '@/catalog/catalog';
import { createMutex } from '@/catalog/concurrency';
import type { Database } from '@/database/database';
import * as downloadRepository from '@/database/download-repository';
import * as entityRepository from '@/database/stored-entity-repository';

import type { ClipStore } from './clip-store';
import { deriveDownloadState, type DownloadState } from './download-state';
import { includesAudio, markQueued, type StorageChanges } from './download-transitions';
import { calculateStorageUsage, type DownloadWithClips } from './storage-usage';

/**
 * Keeps the download rows, stored entities, clips and their in-memory state consistent. A caller
 * holds `runExclusively` around each change, and never waits for the network while holding it.
 */
export async function createDownloadStorage(
  database: Database,
  catalog: Catalog,
  clips: ClipStore,
) {
  const storedDownloads = await downloadRepository.listDownloads(database);
  const store = createStore<DownloadState>(() => ({
    ...deriveDownloadState(storedDownloads),
    runningContentIds: [],
    progress: null,
  }));
  const listDownloads = () => [...store.getState().downloadsById.values()];

  async function commitChanges(changes: StorageChanges) {
    const { entries = [], downloads = [], deletedContentIds = [] } = changes;
    if (entries.length + downloads.length + deletedContentIds.length === 0) return;
    await database.runTransaction(async (transaction) => {
      await entityRepository.saveEntities(transaction, entries);
      await downloadRepository.saveDownloads(transaction, downloads);
      await downloadRepository.deleteDownloads(transaction, deletedContentIds);
    });
    if (entries.length > 0) catalog.registerEntities(entries);
    const keptDownloads = listDownloads().filter(
      ({ contentId }) => !deletedContentIds.includes(contentId),
    );
    store.setState(deriveDownloadState([...keptDownloads, ...downloads]));
  }

  async function listDownloadsWithClips(): Promise<DownloadWithClips[]> {
    const downloads = listDownloads();
    const listAudioEntityIds = (download: downloadRepository.Download) =>
      includesAudio(download) ? download.entityIds : [];
    const clipPathsByEntityId = await entityRepository.readClipPathsByEntityId(
      database,
      downloads.flatMap(listAudioEntityIds),
    );
    return downloads.map((download) => ({
      download,
      clipPaths: [
        ...listAudioEntityIds(download).flatMap((id) => clipPathsByEntityId.get(id) ?? []),
        ...download.pendingClipPaths,
      ],
    }));
  }

  /** Deletes the clips that no download names, treating `ignoredContentIds` as deleted. */
  async function deleteUnusedClips(ignoredContentIds: string[] = []) {
    const usedClipPaths = new Set(
      (await listDownloadsWithClips())
        .filter(({ download }) => !ignoredContentIds.includes(download.contentId))
        .flatMap(({ clipPaths }) => clipPaths),
    );
    for (const clipPath of await clips.listClipPaths()) {
      if (!usedClipPaths.has(clipPath)) await clips.deleteClip(clipPath);
    }
  }

  async function deleteUnusedEntities() {
    const { index, databaseItemsById } = catalog.store.getState();
    const usedIds = new Set([
      ...index.items.filter(isBundledItem).map((item) => item.id),
      ...listDownloads().flatMap((download) => download.entityIds),
    ]);
    const unusedIds = [...databaseItemsById.keys()].filter((id) => !usedIds.has(id));
    if (unusedIds.length === 0) return;
    await entityRepository.deleteEntities(database, unusedIds);
    catalog.unregisterEntities(unusedIds);
  }

  return {
    store,
    runExclusively: createMutex(),
    listDownloads,
    commitChanges,
    deleteUnusedClips,

    async deleteUnusedContent() {
      await deleteUnusedClips();
      await deleteUnusedEntities();
    },

    async requeueDownloadsWithMissingClips() {
      const savedClipPaths = new Set(await clips.listClipPaths());
      const downloads = (await listDownloadsWithClips())
        .filter(({ download }) => download.state === 'done')
        .filter(({ clipPaths }) => clipPaths.some((clipPath) => !savedClipPaths.has(clipPath)))
        .map(({ download }) => markQueued({ ...download, savedContent: 'text' }));
      await commitChanges({ downloads });
    },

    getStorageUsage: async () =>
      calculateStorageUsage(
        await listDownloadsWithClips(),
        await entityRepository.readBytesByEntityId(database),
        await clips.readBytesByClipPath(),
      ),
  };
}

export type DownloadStorage = Awaited<ReturnType<typeof createDownloadStorage>>;
