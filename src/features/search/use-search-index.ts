import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useCatalogIndex, useIsOnline, useStoredItemIds } from '@/catalog';
import { useServices } from '@/services/services-context';

import type { SearchIndex } from './engine/types';
import {
  buildTitleIndex,
  combineIndexes,
  coversVersion,
  fetchHostIndex,
  loadDeviceIndex,
  planDeviceIndex,
} from './storage/index-sources';
import { loadStoredIndex, type StoredIndex } from './storage/index-storage';

const HOST_INDEX_KEY = ['search-index', 'host'];

/** Structural sharing would compare megabytes of an index in one blocking step. */
const INDEX_QUERY_OPTIONS = { staleTime: 'static', structuralSharing: false } as const;

export type SearchAvailability = 'complete' | 'offline' | 'hostFailed';

export interface SearchIndexState {
  /** Holds only titles at first. While offline, it holds only the stored items. */
  searchIndex: SearchIndex;
  /** Whether `searchIndex` is about to cover more. */
  isLoading: boolean;
  availability: SearchAvailability;
  retryHost(): void;
}

function useTitleIndex(): SearchIndex | undefined {
  const { clock } = useServices().platform;
  const index = useCatalogIndex();
  return useQuery({
    ...INDEX_QUERY_OPTIONS,
    queryKey: ['search-index', 'titles'],
    queryFn: () => buildTitleIndex(clock, index),
  }).data;
}

/** The stored index stays in use while that of a newer release is fetched and built. */
function useHostIndex() {
  const services = useServices();
  const isOnline = useIsOnline();
  const { version } = useCatalogIndex();
  const { data: hostIndex } = useQuery({
    ...INDEX_QUERY_OPTIONS,
    queryKey: HOST_INDEX_KEY,
    queryFn: () => loadStoredIndex(services, 'host'),
  });
  const isOutdated = hostIndex !== undefined && !coversVersion(hostIndex, version);
  // The key has no version, so that a catalog index that arrives meanwhile starts no second build.
  const { isFetching, isError, refetch } = useQuery({
    queryKey: ['search-index', 'refresh'],
    enabled: isOnline && isOutdated,
    async queryFn() {
      const fetchedIndex = await fetchHostIndex(services);
      services.queryClient.setQueryData(HOST_INDEX_KEY, fetchedIndex);
      return fetchedIndex.revision;
    },
  });
  return {
    hostIndex,
    isRefreshing: isFetching,
    hasRefreshFailed: isOutdated && isError && !isFetching,
    retryRefresh() {
      if (isOutdated) void refetch({ cancelRefetch: false });
    },
  };
}

/** `hostIndex` is undefined until it is known whether one is stored. */
function useDeviceIndex(hostIndex: StoredIndex | null | undefined) {
  const services = useServices();
  const index = useCatalogIndex();
  const storedItemIds = useStoredItemIds();
  const databaseItemsById = useStore(services.catalog.store, (state) => state.databaseItemsById);
  const plan = useMemo(
    () =>
      hostIndex === undefined
        ? undefined
        : planDeviceIndex({ index, databaseItemsById, storedItemIds }, hostIndex),
    [index, databaseItemsById, storedItemIds, hostIndex],
  );
  const { data, isPending, isPlaceholderData } = useQuery({
    ...INDEX_QUERY_OPTIONS,
    queryKey: ['search-index', 'device', plan?.revision],
    queryFn: plan ? ({ signal }) => loadDeviceIndex(services, plan, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
  if (plan?.items.length === 0) return { deviceIndex: undefined, isCurrent: true };
  return { deviceIndex: data, isCurrent: !isPending && !isPlaceholderData };
}

/** Nothing is read, fetched or built until a screen calls this hook. */
export function useSearchIndex(): SearchIndexState {
  const { catalog } = useServices();
  const { items } = useCatalogIndex();
  const storedItemIds = useStoredItemIds();
  const isOnline = useIsOnline();
  const isHostReachable = useStore(catalog.store, (state) => state.isHostReachable);
  const titleIndex = useTitleIndex();
  const { hostIndex, isRefreshing, hasRefreshFailed, retryRefresh } = useHostIndex();
  const { deviceIndex, isCurrent: isDeviceIndexCurrent } = useDeviceIndex(hostIndex);

  const searchIndex = useMemo(() => {
    // A device index that was planned before `hostIndex` arrived must not override it.
    const indexes = isDeviceIndexCurrent
      ? [hostIndex, deviceIndex]
      : [titleIndex, deviceIndex, hostIndex];
    return combineIndexes(
      indexes.flatMap((index) => index ?? []),
      items.filter(({ id }) => isOnline || storedItemIds.has(id)),
    );
  }, [titleIndex, hostIndex, deviceIndex, isDeviceIndexCurrent, items, isOnline, storedItemIds]);

  const onlineAvailability = hasRefreshFailed || !isHostReachable ? 'hostFailed' : 'complete';
  return {
    searchIndex,
    isLoading: isRefreshing || !isDeviceIndexCurrent,
    availability: isOnline ? onlineAvailability : 'offline',
    retryHost() {
      void catalog.refreshIndex();
      retryRefresh();
    },
  };
}
