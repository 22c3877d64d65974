import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { IndexItem } from '@/catalog';
import type { Download } from '@/database/download-repository';
import { useServices } from '@/services/services-context';

import type { DownloadProgress, DownloadStatus } from './download-state';
import { STORAGE_USAGE_QUERY_KEY } from './storage-usage';

export type DownloadWithItem = Download & { item: IndexItem };

/** Progress events do not change it. */
export function useDownloadStatus(id: string): DownloadStatus {
  const { catalog, downloads } = useServices();
  const subscribeToStores = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        catalog.store.subscribe(onChange),
        downloads.store.subscribe(onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [catalog, downloads],
  );
  const getStableStatus = useShallow(downloads.getStatus);
  return useSyncExternalStore(subscribeToStores, () => getStableStatus(id));
}

/** Null unless the clips of item `id` are downloading. Changes once per percent. */
export function useDownloadProgress(id: string): DownloadProgress | null {
  return useStore(useServices().downloads.store, (state) =>
    state.runningContentIds.includes(id) ? state.progress : null,
  );
}

/** What the user has asked to save, in any state. */
export function useDownloads(): DownloadWithItem[] {
  const { catalog, downloads } = useServices();
  const downloadsById = useStore(downloads.store, (state) => state.downloadsById);
  const itemsById = useStore(catalog.store, (state) => state.itemsById);
  return useMemo(
    () =>
      [...downloadsById.values()].flatMap((download) => {
        const item = itemsById.get(download.contentId);
        return item ? { ...download, item } : [];
      }),
    [downloadsById, itemsById],
  );
}

/** Counts shared content once. */
export function useStorageUsage() {
  const { downloads } = useServices();
  return useQuery({ queryKey: STORAGE_USAGE_QUERY_KEY, queryFn: downloads.getStorageUsage });
}
