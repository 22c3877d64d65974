import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import {
  deleteHistoryEntry,
  getHistoryPage,
  restoreHistoryEntry,
  type HistoryCursor,
  type HistoryEntry,
  type HistoryPage,
} from '@/database/practice-history-repository';
import { useServices } from '@/services/services-context';
import type { IsoDate } from '@/time/zoned-time';

export interface HistorySection {
  key: IsoDate;
  data: HistoryEntry[];
}

function groupEntriesByDate({ pages }: InfiniteData<HistoryPage>): HistorySection[] {
  const sections: HistorySection[] = [];
  for (const entry of pages.flatMap((page) => page.entries)) {
    const lastSection = sections.at(-1);
    if (lastSection?.key === entry.localDate) lastSection.data.push(entry);
    else sections.push({ key: entry.localDate, data: [entry] });
  }
  return sections;
}

/** `data` is the loaded pages, as one section for each date. */
export function useHistory() {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['practice', 'history'],
    queryFn: ({ pageParam }) => getHistoryPage(database, pageParam),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: groupEntriesByDate,
  });
}

/** Returns a function that deletes an entry and offers to undo that. */
export function useDeleteEntry(): (entry: HistoryEntry) => Promise<void> {
  const { t } = useTranslation(['sadhana', 'common']);
  const { database, queryClient } = useServices();
  return useCallback(
    async (entry) => {
      const refreshPractice = () => queryClient.invalidateQueries({ queryKey: ['practice'] });

      async function restoreEntry() {
        try {
          await restoreHistoryEntry(database, entry);
          await refreshPractice();
        } catch {
          const action = { label: t('common:retry'), onPress: restoreEntry };
          showToast({ message: t('common:saveFailed'), action });
        }
      }

      try {
        await deleteHistoryEntry(database, entry);
        const action = { label: t('common:undo'), onPress: restoreEntry };
        showToast({ message: t('history.deleted'), action });
        await refreshPractice();
      } catch {
        showToast({ message: t('history.deleteFailed') });
      }
    },
    [database, queryClient, t],
  );
}
