import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { CatalogIndex, IndexItem } from '@/catalog/types';

import { attachAudio } from './synthetic-audio';

const EXPORT_DIRECTORY = join(__dirname, '../../build/catalog');
const FIRST_VERSION = 1_800_000_000;

function readExportedDocument(name: string) {
  return JSON.parse(readFileSync(join(EXPORT_DIRECTORY, `${name}.json`), 'utf8'));
}

/** The export in build/catalog, as a published release that a test can change. */
export class FakeRelease {
  private index: CatalogIndex | undefined;
  private readonly entitiesById = new Map<string, any>();

  getIndex(): CatalogIndex {
    if (!this.index) {
      this.index = { ...readExportedDocument('index'), version: FIRST_VERSION };
      this.index.items.forEach((item) => (item.version = FIRST_VERSION));
    }
    return this.index;
  }

  findItem(id: string): IndexItem | undefined {
    return this.getIndex().items.find((item) => item.id === id);
  }

  /** The entity as the host serves it, with its audio fields. */
  getEntity(id: string) {
    if (!this.entitiesById.has(id)) {
      this.storeEntity(readExportedDocument(`${this.findItem(id).kind}/${id}`));
    }
    return this.entitiesById.get(id);
  }

  getSearchDocuments() {
    const { documents } = readExportedDocument('search-index');
    return {
      version: this.getIndex().version,
      documents: documents.filter(({ id }) => this.findItem(id)),
    };
  }

  /** Publishes a release in which only the index has changed. */
  publishIndex(editIndex: (index: any) => void = () => undefined) {
    this.getIndex().version += 1;
    editIndex(this.getIndex());
  }

  /** Publishes a newer version of item `id`, and of every pooja that embeds it. */
  publishUpdate(id: string, editEntity: (entity: any) => void = () => undefined) {
    const item = this.findItem(id);
    const embeddingIds = item.kind === 'mantra' ? this.listEmbeddingPoojaIds(id) : [];
    const entity = JSON.parse(JSON.stringify(this.getEntity(id)));
    editEntity(entity);
    this.publishIndex(({ version }) =>
      Object.assign(item, { version, title: entity.title ?? entity.name }),
    );
    this.storeEntity(entity);
    embeddingIds.forEach((poojaId) => this.publishUpdate(poojaId));
  }

  /** Publishes a release without item `id`. Its clips stay, as on the real host. */
  withdrawItem(id: string) {
    this.publishIndex((index) => (index.items = index.items.filter((item) => item.id !== id)));
  }

  private listEmbeddingPoojaIds(mantraId: string): string[] {
    return this.getIndex()
      .items.filter(({ kind }) => kind === 'pooja' || kind === 'havan')
      .map(({ id }) => id)
      .filter((id) => this.getEntity(id).mantras.some((mantra) => mantra.id === mantraId));
  }

  private storeEntity(entity) {
    entity.version = this.findItem(entity.id).version;
    if (entity.mantras) {
      entity.mantras = entity.mantras.map((mantra) =>
        this.findItem(mantra.id) ? this.getEntity(mantra.id) : mantra,
      );
    }
    attachAudio(entity);
    this.entitiesById.set(entity.id, entity);
  }
}
