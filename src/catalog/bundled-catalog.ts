import type { CatalogIndex, Entity, IndexItem } from './types';

export const BUNDLE_NAMES = ['festivals', 'jaap-mantras', 'shlokas'] as const;

type BundleName = (typeof BUNDLE_NAMES)[number];

/** Each file holds entities by id, and is evaluated on first use. */
const BUNDLE_LOADERS: Record<BundleName, () => Record<string, Entity>> = {
  festivals: () => require('@assets/catalog/festivals.gen.json'),
  'jaap-mantras': () => require('@assets/catalog/jaap-mantras.gen.json'),
  shlokas: () => require('@assets/catalog/shlokas.gen.json'),
};

export function loadBundledIndex(): CatalogIndex {
  return require('@assets/catalog/index.gen.json');
}

export function getBundleName({ kind, category, jaapEnabled }: IndexItem): BundleName | null {
  if (kind === 'festival') return 'festivals';
  if (kind === 'mantra' && jaapEnabled) return 'jaap-mantras';
  return kind === 'text' && category === 'shloka' ? 'shlokas' : null;
}

/** Whether the app keeps `item` on the device, without audio, with no download by the user. */
export function isBundledItem(item: IndexItem): boolean {
  return getBundleName(item) !== null;
}

/** Returns undefined also for an item that was published after this app was built. */
export function findBundledEntity(item: IndexItem): Entity | undefined {
  const bundleName = getBundleName(item);
  return bundleName ? BUNDLE_LOADERS[bundleName]()[item.id] : undefined;
}
