import type { IndexItem } from '@/catalog';
import { isBundledItem } from '@/catalog/bundled-catalog';
import type { DownloadStatus, DownloadWithItem } from '@/downloads';

export function summarizeTextGroup(
  textDownloads: DownloadWithItem[],
  catalogItems: IndexItem[],
  getStatus: (id: string) => DownloadStatus,
) {
  const states = textDownloads.map(({ contentId }) => getStatus(contentId).state);
  const countStates = (...matches: DownloadStatus['state'][]) =>
    states.filter((state) => matches.includes(state)).length;
  const queuedCount = countStates('queued', 'downloading');
  const failedCount = countStates('failed');
  return {
    totalCount: states.length,
    savedCount: states.length - queuedCount - failedCount,
    queuedCount,
    failedCount,
    outdatedCount: countStates('outdated'),
    isCatalogStored: catalogItems.every(
      (item) => isBundledItem(item) || getStatus(item.id).isStored,
    ),
  };
}
