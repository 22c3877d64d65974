import { isBundledItem } from '@/catalog/bundled-catalog';
import { hasCurrentVersion, type CatalogState } from '@/catalog/catalog-state';
import type { Download, DownloadFailure } from '@/database/download-repository';

export interface DownloadProgress {
  receivedBytes: number;
  totalBytes: number;
  /** An integer from 0 to 100. */
  percent: number;
}

export interface DownloadState {
  downloadsById: ReadonlyMap<string, Download>;
  /** The entities whose clips are all saved. */
  audioEntityIds: ReadonlySet<string>;
  runningContentIds: readonly string[];
  /** Of the running job. Null until its text, which lists the clips, has arrived. */
  progress: DownloadProgress | null;
}

export interface DownloadStatus {
  /**
   * `offline`: not stored, and the device is offline or the host is unreachable.
   * `textSaved`: readable offline, without audio. `saved`: with audio.
   */
  state:
    | 'notSaved'
    | 'offline'
    | 'queued'
    | 'downloading'
    | 'failed'
    | 'outdated'
    | 'textSaved'
    | 'saved';
  /** Whether the item opens without a network, as it can during a download or after a failure. */
  isStored: boolean;
  /** Size with audio. Null at version 0, whose sizes exclude it, and while only text is queued. */
  bytes: number | null;
  /** Size of what the item's own download has stored. Null without a completed one. */
  savedBytes: number | null;
  failure: DownloadFailure | null;
}

export function deriveDownloadState(downloads: Download[]) {
  const downloadsById = new Map(downloads.map((download) => [download.contentId, download]));
  const audioEntityIds = new Set(
    [...downloadsById.values()]
      .filter((download) => download.savedContent === 'textAndAudio')
      .flatMap((download) => download.entityIds),
  );
  return { downloadsById, audioEntityIds };
}

/** Ignores bundled entities, which are refreshed silently. */
export function isOutdated(download: Download, catalogState: CatalogState): boolean {
  return download.entityIds.some((id) => {
    const item = catalogState.itemsById.get(id);
    return item !== undefined && !isBundledItem(item) && !hasCurrentVersion(catalogState, id);
  });
}

function getStatusState(
  id: string,
  downloadState: DownloadState,
  catalogState: CatalogState,
): DownloadStatus['state'] {
  const download = downloadState.downloadsById.get(id);
  if (download?.state === 'failed') return 'failed';
  if (download?.state === 'queued') {
    return downloadState.runningContentIds.includes(id) ? 'downloading' : 'queued';
  }
  if (download && isOutdated(download, catalogState)) return 'outdated';
  if (downloadState.audioEntityIds.has(id)) return 'saved';
  if (catalogState.storedItemIds.has(id)) return 'textSaved';
  return catalogState.isHostReachable ? 'notSaved' : 'offline';
}

export function selectDownloadStatus(
  id: string,
  downloadState: DownloadState,
  catalogState: CatalogState,
): DownloadStatus {
  const item = catalogState.itemsById.get(id);
  const download = downloadState.downloadsById.get(id);
  const isTextQueued = download?.state === 'queued' && download.requestedContent === 'text';
  return {
    state: getStatusState(id, downloadState, catalogState),
    isStored: catalogState.storedItemIds.has(id),
    bytes: item && catalogState.index.version !== 0 && !isTextQueued ? item.bytes : null,
    savedBytes: download?.savedContent ? download.bytes : null,
    failure: download?.failure ?? null,
  };
}
