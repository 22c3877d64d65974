import { isBundledItem } from '@/catalog/bundled-catalog';
import type { CatalogState } from '@/catalog/catalog-state';
import type { CatalogEntry, IndexItem } from '@/catalog/types';
import type { Download, DownloadContent } from '@/database/download-repository';

import { isOutdated } from './download-state';

/** What one transaction writes. */
export interface StorageChanges {
  entries?: CatalogEntry[];
  downloads?: Download[];
  deletedContentIds?: string[];
}

function createDownload({ id, kind }: IndexItem, requestedContent: DownloadContent): Download {
  return {
    contentId: id,
    kind,
    state: 'queued',
    failure: null,
    requestedContent,
    savedContent: null,
    bytes: 0,
    entityIds: [],
    pendingClipPaths: [],
  };
}

export function includesAudio({ requestedContent }: Download): boolean {
  return requestedContent === 'textAndAudio';
}

/** A first download with audio takes two jobs: one for its text, then one for its clips. */
export function needsTextJob(download: Download): boolean {
  return includesAudio(download) && download.entityIds.length === 0;
}

export function markQueued(download: Download): Download {
  return { ...download, state: 'queued', failure: null };
}

export function markDone(download: Download, content: DownloadContent): Download {
  return {
    ...download,
    state: 'done',
    failure: null,
    requestedContent: content,
    savedContent: content,
    pendingClipPaths: [],
  };
}

/** A repeated request changes nothing, and a request for the text never discards audio. */
export function planEnqueue(
  item: IndexItem,
  content: DownloadContent,
  download: Download | undefined,
): StorageChanges {
  if (!download) return { downloads: [createDownload(item, content)] };
  if (content === 'textAndAudio' && download.requestedContent === 'text') {
    return { downloads: [markQueued({ ...download, requestedContent: content })] };
  }
  return download.state === 'failed' ? { downloads: [markQueued(download)] } : {};
}

export function planRequeue(downloads: Download[]): StorageChanges {
  return { downloads: downloads.filter(({ state }) => state !== 'queued').map(markQueued) };
}

/**
 * A cancelled download returns to what it had saved before, or is deleted if that is nothing.
 * Unless `isOnline`, it also keeps a text that has arrived, since that cannot be fetched again.
 */
export function planCancellation(downloads: Download[], isOnline: boolean): StorageChanges {
  const getKeptContent = ({ savedContent, entityIds }: Download) =>
    savedContent ?? (!isOnline && entityIds.length > 0 ? 'text' : null);
  return {
    downloads: downloads.flatMap((download) => {
      const keptContent = getKeptContent(download);
      return keptContent ? markDone(download, keptContent) : [];
    }),
    deletedContentIds: downloads
      .filter((download) => !getKeptContent(download))
      .map((download) => download.contentId),
  };
}

/**
 * Queues the text of every item that lacks a download, and each failed or outdated text. A download
 * that failed before its text was stored is retried as it was requested, with any audio.
 */
export function planSaveAllTexts(
  downloadsById: ReadonlyMap<string, Download>,
  catalogState: CatalogState,
): StorageChanges {
  const downloads = catalogState.index.items.flatMap((item) => {
    const download = downloadsById.get(item.id);
    if (isBundledItem(item) || download?.state === 'queued') return [];
    if (!download) return createDownload(item, 'text');
    if (!catalogState.storedItemIds.has(item.id)) return markQueued(download);
    const isIncomplete = download.state === 'failed' || isOutdated(download, catalogState);
    return isIncomplete && download.requestedContent === 'text' ? markQueued(download) : [];
  });
  return { downloads };
}
