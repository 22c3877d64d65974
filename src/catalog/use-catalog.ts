import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/services/services-context';

import type { BundledCatalog } from './bundled-catalog';
import { mapById, selectFestivals, selectJaapMantras, type CatalogState } from './catalog-state';
import { FALLBACK_EMBLEM_ID } from './response-validation';
import type { CatalogIndex, Deity, Festival, IndexItem, Mantra } from './types';

const UNKNOWN_DEITY: Deity = {
  id: '',
  name: { hi: '', en: '' },
  emblemId: FALLBACK_EMBLEM_ID,
  aliases: [],
};

function useCatalogState<Selection>(selector: (state: CatalogState) => Selection): Selection {
  return useStore(useServices().catalog.store, selector);
}

export function useIsOnline(): boolean {
  return useCatalogState((state) => state.isOnline);
}

/** Never empty. Includes stored items that the host has withdrawn. */
export function useCatalogIndex(): CatalogIndex {
  return useCatalogState((state) => state.index);
}

export function useBundledCatalog(): BundledCatalog {
  return useCatalogState((state) => state.bundledCatalog);
}

export function useIndexItem(id: string | undefined): IndexItem | undefined {
  return useCatalogState((state) => (id === undefined ? undefined : state.itemsById.get(id)));
}

/** The items that open without a network: bundled, downloaded, or part of a downloaded pooja. */
export function useStoredItemIds(): ReadonlySet<string> {
  return useCatalogState(useShallow((state) => state.storedItemIds));
}

/** For an id that the index lacks, the lookup returns the Om emblem and an empty name. */
export function useDeityLookup(): (deityId: string | undefined) => Deity {
  const deities = useCatalogState((state) => state.index.deities);
  return useMemo(() => {
    const deitiesById = mapById(deities);
    return (deityId = UNKNOWN_DEITY.id) => deitiesById.get(deityId) ?? UNKNOWN_DEITY;
  }, [deities]);
}

/** The array keeps its identity until a festival changes. */
export function useFestivals(): Festival[] {
  return useCatalogState(useShallow(selectFestivals));
}

/** The bundled copies have no audio fields. To play a mantra, read it with `useMantra`. */
export function useJaapMantras(): Mantra[] {
  return useCatalogState(useShallow(selectJaapMantras));
}
