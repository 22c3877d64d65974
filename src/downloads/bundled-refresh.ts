import { isBundledItem } from '@/catalog/bundled-catalog';
import { requestEntity } from '@/catalog/catalog-client';
import { createEntry, hasCurrentVersion } from '@/catalog/catalog-state';
import { forEachConcurrently } from '@/catalog/concurrency';
import type { CatalogEntry, IndexItem } from '@/catalog/types';

import type { DownloadContext } from './download-context';

const REFRESH_CONCURRENCY = 4;

/**
 * Returns a function that stores the host's version of the bundled items among `items`, in one
 * commit. It never rejects: an item that fails keeps its copy until the next index fetch.
 */
export function createBundledRefresh(context: DownloadContext) {
  const { platform, catalog, clips, storage, lifetimeSignal } = context;
  const refreshingIds = new Set<string>();
  const hasSavedAudio = ({ id }: IndexItem) => storage.store.getState().audioEntityIds.has(id);

  const needsRefresh = (item: IndexItem) =>
    isBundledItem(item) &&
    item.version !== 0 &&
    !refreshingIds.has(item.id) &&
    !hasCurrentVersion(catalog.store.getState(), item.id);

  const keepsSavedAudio = ({ item, entity: { audioFiles = [] } }: CatalogEntry) =>
    !hasSavedAudio(item) || audioFiles.every(clips.hasClip);

  async function fetchEntry(item: IndexItem): Promise<CatalogEntry> {
    const entity = await requestEntity(platform, item, lifetimeSignal);
    if (hasSavedAudio(item)) await clips.saveClips(entity.audioFiles ?? [], lifetimeSignal);
    return createEntry(item, entity);
  }

  return async function refreshBundledItems(items: IndexItem[]) {
    const staleItems = items.filter(needsRefresh);
    if (staleItems.length === 0) return;
    staleItems.forEach(({ id }) => refreshingIds.add(id));

    const entries: CatalogEntry[] = [];
    await forEachConcurrently(staleItems, REFRESH_CONCURRENCY, async (item) => {
      const entry = await fetchEntry(item).catch(() => null);
      if (entry) entries.push(entry);
    });
    await storage
      .runExclusively(() => storage.commitChanges({ entries: entries.filter(keepsSavedAudio) }))
      .catch(() => undefined);

    staleItems.forEach(({ id }) => refreshingIds.delete(id));
  };
}
