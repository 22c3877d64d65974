import { createEntry, hasCurrentVersion } from '@/catalog/catalog-state';
import { assertNotAborted } from '@/catalog/concurrency';
import type { CatalogEntry, Entity, IndexItem, Kind } from '@/catalog/types';
import type { Download } from '@/database/download-repository';
import { readEntity } from '@/database/stored-entity-repository';

import type { DownloadContext } from './download-context';

export interface ResolvedDownload {
  download: Download;
  /** The item, and a pooja's texts and mantras. */
  entries: CatalogEntry[];
  jsonBytes: number;
}

function countJsonBytes(entries: CatalogEntry[]): number {
  const json = entries.map(({ entity }) => JSON.stringify(entity)).join('');
  return new TextEncoder().encode(json).length;
}

/** The returned function fetches only the missing or outdated entities, each once. */
export function createDownloadResolver(context: DownloadContext, signal: AbortSignal) {
  const { catalog, database } = context;
  const entityPromisesById = new Map<string, Promise<Entity>>();

  async function loadCurrentEntity(item: IndexItem): Promise<Entity> {
    const isCurrent = hasCurrentVersion(catalog.store.getState(), item.id);
    const storedEntity = isCurrent ? await readEntity(database, item) : undefined;
    return storedEntity ?? catalog.fetchEntity(item, signal);
  }

  async function resolveEntry(id: string, kind: Kind, embeddedEntity?: Entity) {
    const item = await catalog.resolveItem(id, [kind]);
    if (embeddedEntity && embeddedEntity.version >= item.version) {
      return createEntry(item, embeddedEntity);
    }
    const entityPromise = entityPromisesById.get(id) ?? loadCurrentEntity(item);
    entityPromisesById.set(id, entityPromise);
    return createEntry(item, await entityPromise);
  }

  return async function resolveDownload(download: Download): Promise<ResolvedDownload> {
    assertNotAborted(signal);
    const rootEntry = await resolveEntry(download.contentId, download.kind);
    const pooja = 'steps' in rootEntry.entity ? rootEntry.entity : undefined;
    const entries = [rootEntry];
    for (const textId of new Set(pooja?.steps.flatMap((step) => step.textId ?? []))) {
      entries.push(await resolveEntry(textId, 'text'));
    }
    // The pooja's JSON already contains its mantras.
    const jsonBytes = countJsonBytes(entries);
    for (const mantra of pooja?.mantras ?? []) {
      entries.push(await resolveEntry(mantra.id, 'mantra', mantra));
    }
    return { download, entries, jsonBytes };
  };
}
