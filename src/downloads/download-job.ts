import { listAudioFiles } from '@/catalog/audio-files';
import { createEntry, hasCurrentVersion } from '@/catalog/catalog-state';
import { assertNotAborted } from '@/catalog/concurrency';
import type { CatalogEntry, Entity, Kind } from '@/catalog/types';
import type { Download } from '@/database/download-repository';
import { readEntity } from '@/database/stored-entity-repository';

import { assertFreeSpace, sumBytes } from './disk-space';
import type { DownloadContext } from './download-context';
import { markDone } from './download-transitions';

function countJsonBytes(entries: CatalogEntry[]): number {
  const json = entries.map(({ entity }) => JSON.stringify(entity)).join('');
  return new TextEncoder().encode(json).length;
}

/** Returns the item, and a pooja's texts and mantras. Fetches only what is missing or outdated. */
async function collectEntries(
  { catalog, database }: DownloadContext,
  download: Download,
  signal: AbortSignal,
): Promise<{ entries: CatalogEntry[]; jsonBytes: number }> {
  async function obtainEntry(id: string, kind: Kind, embeddedEntity?: Entity) {
    const item = await catalog.resolveItem(id, [kind]);
    if (embeddedEntity && embeddedEntity.version >= item.version) {
      return createEntry(item, embeddedEntity);
    }
    const isCurrent = hasCurrentVersion(catalog.store.getState(), id);
    const storedEntity = isCurrent ? await readEntity(database, item) : undefined;
    return createEntry(item, storedEntity ?? (await catalog.fetchEntity(item, signal)));
  }

  const rootEntry = await obtainEntry(download.contentId, download.kind);
  const pooja = 'steps' in rootEntry.entity ? rootEntry.entity : undefined;
  const entries = [rootEntry];
  for (const textId of new Set(pooja?.steps.flatMap((step) => step.textId ?? []))) {
    entries.push(await obtainEntry(textId, 'text'));
  }
  // The pooja's JSON already contains its mantras.
  const jsonBytes = countJsonBytes(entries);
  for (const mantra of pooja?.mantras ?? []) {
    entries.push(await obtainEntry(mantra.id, 'mantra', mantra));
  }
  return { entries, jsonBytes };
}

/**
 * Brings `download` to the state `done`. Safe to repeat after an interruption at any point.
 * A first download stores its text before its clips; a stored entity is replaced only after them.
 */
export async function runDownloadJob(
  context: DownloadContext,
  download: Download,
  signal: AbortSignal,
) {
  const { platform, catalog, clips, storage } = context;
  const getStoredVersion = (id: string) =>
    catalog.store.getState().databaseItemsById.get(id)?.version;
  const isMissing = ({ item }: CatalogEntry) => getStoredVersion(item.id) === undefined;
  const isChanged = ({ item }: CatalogEntry) => getStoredVersion(item.id) !== item.version;
  const { entries, jsonBytes } = await collectEntries(context, download, signal);

  function commitStage(isIncluded: (entry: CatalogEntry) => boolean, nextDownload: Download) {
    return storage.runExclusively(async () => {
      assertNotAborted(signal);
      const includedEntries = entries.filter(isIncluded);
      const isUpdate = !includedEntries.every(isMissing);
      if (includedEntries.length > 0) assertFreeSpace(platform.files, jsonBytes);
      await storage.commitChanges({ entries: includedEntries, downloads: [nextDownload] });
      if (isUpdate) await storage.deleteUnusedContent();
    });
  }

  const includesAudio = download.requestedContent === 'textAndAudio';
  const { audioEntityIds } = storage.store.getState();
  // Replacing an entity must not leave another download without its audio.
  const audioFiles = listAudioFiles(
    entries
      .filter((entry) => includesAudio || (isChanged(entry) && audioEntityIds.has(entry.item.id)))
      .map(({ entity }) => entity),
  );
  const entityIds = entries.map(({ item }) => item.id);
  const totalBytes = jsonBytes + sumBytes(audioFiles);

  function reportProgress(remainingBytes: number) {
    const receivedBytes = totalBytes - Math.max(0, remainingBytes);
    const percent = Math.floor((100 * receivedBytes) / totalBytes);
    if (percent === storage.store.getState().progress?.percent) return;
    storage.store.setState({ progress: { receivedBytes, totalBytes, percent } });
  }

  if (audioFiles.length > 0) {
    const pendingClipPaths = audioFiles.map((file) => file.path);
    if (download.savedContent) await commitStage(() => false, { ...download, pendingClipPaths });
    else await commitStage(isMissing, { ...download, pendingClipPaths, entityIds });
    await clips.saveClips(audioFiles, signal, reportProgress);
  }
  const bytes = includesAudio ? totalBytes : jsonBytes;
  await commitStage(
    isChanged,
    markDone({ ...download, entityIds, bytes }, download.requestedContent),
  );
}
