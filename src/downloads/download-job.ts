import { listAudioFiles } from '@/catalog/audio-files';
import { assertNotAborted, forEachConcurrently } from '@/catalog/concurrency';
import type { AudioFile, CatalogEntry } from '@/catalog/types';
import type { Download } from '@/database/download-repository';

import { assertFreeSpace, sumBytes } from './disk-space';
import type { DownloadContext } from './download-context';
import { createDownloadResolver, type ResolvedDownload } from './download-resolver';
import { includesAudio, markDone, needsTextJob } from './download-transitions';

const RESOLVE_CONCURRENCY = 4;

const listEntryIds = (entries: CatalogEntry[]) => entries.map(({ item }) => item.id);

const listEntryClips = (entries: CatalogEntry[]) =>
  listAudioFiles(entries.map(({ entity }) => entity));

const listAudioEntries = ({ download, entries }: ResolvedDownload) =>
  includesAudio(download) ? entries : [];

function createPendingRow(resolvedDownload: ResolvedDownload, clips: AudioFile[]): Download {
  const { download, entries, jsonBytes } = resolvedDownload;
  return {
    ...download,
    ...(!download.savedContent && { entityIds: listEntryIds(entries), bytes: jsonBytes }),
    pendingClipPaths: clips.map(({ path }) => path),
  };
}

function createDoneRow(resolvedDownload: ResolvedDownload): Download {
  const { download, entries, jsonBytes } = resolvedDownload;
  const entityIds = listEntryIds(entries);
  const bytes = jsonBytes + sumBytes(listEntryClips(listAudioEntries(resolvedDownload)));
  return markDone({ ...download, entityIds, bytes }, download.requestedContent);
}

/** A first download stores its text before its clips; a stored entity is replaced only after them. */
async function storeBatch(
  context: DownloadContext,
  batch: ResolvedDownload[],
  signal: AbortSignal,
) {
  const { platform, catalog, clips, storage } = context;
  const getStoredVersion = (id: string) =>
    catalog.store.getState().databaseItemsById.get(id)?.version;
  const isMissing = ({ item }: CatalogEntry) => getStoredVersion(item.id) === undefined;
  const isChanged = ({ item }: CatalogEntry) => getStoredVersion(item.id) !== item.version;
  const allEntries = batch.flatMap(({ entries }) => entries);
  const distinctEntries = [...new Map(allEntries.map((entry) => [entry.item.id, entry])).values()];
  const jsonBytes = batch.reduce((total, member) => total + member.jsonBytes, 0);

  /** Writes `rows`, and those of their entities that `isIncluded` accepts. */
  function commitStage(rows: Download[], isIncluded: (entry: CatalogEntry) => boolean) {
    const entityIds = new Set(rows.flatMap((row) => row.entityIds));
    return storage.runExclusively(async () => {
      assertNotAborted(signal);
      const entries = distinctEntries
        .filter(({ item }) => entityIds.has(item.id))
        .filter(isIncluded);
      const isUpdate = !entries.every(isMissing);
      if (entries.length > 0) assertFreeSpace(platform.files, jsonBytes);
      await storage.commitChanges({ entries, downloads: rows });
      if (isUpdate) await storage.deleteUnusedContent();
    });
  }

  if (batch.every(({ download }) => needsTextJob(download))) {
    const textRows = batch.map((member) => createPendingRow(member, []));
    return commitStage(textRows, isMissing);
  }

  const { audioEntityIds } = storage.store.getState();
  const audioFiles = listEntryClips([
    ...batch.flatMap(listAudioEntries),
    // Replacing an entity must not leave another download without its audio.
    ...distinctEntries.filter((entry) => isChanged(entry) && audioEntityIds.has(entry.item.id)),
  ]);
  const totalBytes = jsonBytes + sumBytes(audioFiles);

  function reportProgress(remainingBytes: number) {
    const receivedBytes = totalBytes - Math.max(0, remainingBytes);
    const percent = Math.floor((100 * receivedBytes) / totalBytes);
    if (percent === storage.store.getState().progress?.percent) return;
    storage.store.setState({ progress: { receivedBytes, totalBytes, percent } });
  }

  if (audioFiles.length > 0) {
    const pendingRows = batch.map((member) => createPendingRow(member, audioFiles));
    await commitStage(pendingRows, isMissing);
    await clips.saveClips(audioFiles, signal, reportProgress);
  }
  await commitStage(batch.map(createDoneRow), isChanged);
}

/**
 * Brings each of `downloads` to the state `done`, or passes it to `onFailure`. Downloads that need a
 * text job stay queued for their clips. Safe to repeat after an interruption at any point.
 */
export async function runDownloadJob(
  context: DownloadContext,
  downloads: Download[],
  signal: AbortSignal,
  onFailure: (download: Download, error: unknown) => Promise<void>,
) {
  const resolveDownload = createDownloadResolver(context, signal);
  const batch: ResolvedDownload[] = [];
  await forEachConcurrently(downloads, RESOLVE_CONCURRENCY, async (download) => {
    try {
      batch.push(await resolveDownload(download));
    } catch (error) {
      await onFailure(download, error);
    }
  });

  try {
    await storeBatch(context, batch, signal);
  } catch (error) {
    for (const { download } of batch) await onFailure(download, error);
  }
}
