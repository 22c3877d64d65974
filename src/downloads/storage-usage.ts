import type { Kind } from '@/catalog/types';
import type { Download } from '@/database/download-repository';

export const STORAGE_USAGE_QUERY_KEY = ['storage-usage'];

export interface DownloadWithClips {
  download: Download;
  clipPaths: string[];
}

export interface StorageUsage {
  totalBytes: number;
  /** Includes the havan. */
  poojaBytes: number;
  textBytes: number;
  mantraBytes: number;
}

/** Content that a pooja shares with a downloaded text or mantra is counted under the latter. */
export function calculateStorageUsage(
  downloads: DownloadWithClips[],
  bytesByEntityId: ReadonlyMap<string, number>,
  bytesByClipPath: ReadonlyMap<string, number>,
): StorageUsage {
  const sumDistinct = (keys: string[], bytesByKey: ReadonlyMap<string, number>) =>
    [...new Set(keys)].reduce((total, key) => total + (bytesByKey.get(key) ?? 0), 0);

  function countBytes(kinds: Kind[]): number {
    const matches = downloads.filter(({ download }) => kinds.includes(download.kind));
    const entityIds = matches.flatMap(({ download }) => download.entityIds);
    const clipPaths = matches.flatMap((match) => match.clipPaths);
    return sumDistinct(entityIds, bytesByEntityId) + sumDistinct(clipPaths, bytesByClipPath);
  }

  const totalBytes = countBytes(['text', 'mantra', 'pooja', 'havan']);
  const textBytes = countBytes(['text']);
  const mantraBytes = countBytes(['text', 'mantra']) - textBytes;
  return { totalBytes, poojaBytes: totalBytes - textBytes - mantraBytes, textBytes, mantraBytes };
}
