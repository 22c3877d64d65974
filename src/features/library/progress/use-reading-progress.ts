import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useCatalogIndex, type IndexItem } from '@/catalog';
import { listChapterProgress } from '@/database/chapter-progress-repository';
import { listReadingProgress, type ReadingProgress } from '@/database/reading-progress-repository';
import { useServices } from '@/services/services-context';

import { isFinished } from './reading-position';

export const READING_QUERY_PREFIX = 'reading';

export interface RecentText {
  item: IndexItem;
  progress: ReadingProgress;
}

/** A screen beneath the reader unsubscribes, so that it does not render at each change of verse. */
function useReadingQuery<Data>(key: string[], queryFn: () => Promise<Data>) {
  return useQuery({
    queryKey: [READING_QUERY_PREFIX, ...key],
    queryFn,
    subscribed: useIsFocused(),
  });
}

/** The most recently read text comes first. A text that the catalog no longer lists is omitted. */
export function useRecentTexts(): { recentTexts: RecentText[]; isPending: boolean } {
  const { database } = useServices();
  const { items } = useCatalogIndex();
  const { data = [], isPending } = useReadingQuery(['texts'], () => listReadingProgress(database));
  const recentTexts = data.flatMap((progress) => {
    const item = items.find(({ id }) => id === progress.textId);
    return item ? { item, progress } : [];
  });
  return { recentTexts, isPending };
}

/** Undefined for a text that is unread or finished. */
export function useResumePosition(textId: string): ReadingProgress | undefined {
  const progress = useRecentTexts().recentTexts.find(({ item }) => item.id === textId)?.progress;
  return progress && !isFinished(progress) ? progress : undefined;
}

export function useChapterProgress(textId: string) {
  const { database } = useServices();
  return useReadingQuery(['chapters', textId], () => listChapterProgress(database, textId));
}
