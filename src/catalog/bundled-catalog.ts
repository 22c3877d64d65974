import type { FileService } from '@/platform/platform-services';

import type { CatalogIndex, Entity, IndexItem } from './types';

/** The part of the catalog that ships in the app, at version 0 and without audio. */
export interface BundledCatalog {
  index: CatalogIndex;
  /** Lacks the items that were published after this app was built. */
  entitiesById: Partial<Record<string, Entity>>;
}

export async function loadBundledCatalog(files: FileService): Promise<BundledCatalog> {
  return JSON.parse(await files.readDataAsset('catalog'));
}

/** Whether the app keeps `item` on the device, without audio, with no download by the user. */
export function isBundledItem({ kind, category, jaapEnabled }: IndexItem): boolean {
  if (kind === 'mantra') return jaapEnabled === true;
  if (kind === 'text') return category === 'shloka';
  return kind === 'festival';
}
