import type { SamagriItem } from '@/catalog/types';

export interface SamagriGroup {
  id: 'essential' | 'optional';
  items: SamagriItem[];
}

/** Essentials first, each group in the catalog's order. An empty group is omitted. */
export function groupSamagri(items: readonly SamagriItem[]): SamagriGroup[] {
  const groups: SamagriGroup[] = [
    { id: 'essential', items: items.filter(({ isEssential }) => isEssential) },
    { id: 'optional', items: items.filter(({ isEssential }) => !isEssential) },
  ];
  return groups.filter((group) => group.items.length > 0);
}

/** Ignores a checked id that a catalog update has removed from `items`. */
export function countChecks(items: readonly SamagriItem[], checkedItemIds: ReadonlySet<string>) {
  return {
    checkedCount: items.filter(({ id }) => checkedItemIds.has(id)).length,
    itemCount: items.length,
  };
}
