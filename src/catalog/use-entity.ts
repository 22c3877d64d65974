import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services/services-context';

import { ENTITY_QUERY_PREFIX } from './entity-queries';
import { useIndexItem } from './use-catalog';

/** Stays pending while `id` is undefined. */
function useEntityQuery<Data>(
  id: string | undefined,
  partName: string,
  loadData: (id: string) => Promise<Data>,
): UseQueryResult<Data> {
  const { downloads } = useServices();
  const item = useIndexItem(id);
  // A bundled item gains its audio fields from the host, so an open one is refreshed first.
  useEffect(() => {
    if (item) void downloads.refreshBundledItems([item]);
  }, [downloads, item]);

  return useQuery({
    queryKey: [ENTITY_QUERY_PREFIX, id, partName],
    queryFn: id === undefined ? skipToken : () => loadData(id),
    staleTime: Infinity,
    // Reading again is cheap, and reflects a deletion or a newer release.
    gcTime: 0,
  });
}

/** A pooja or a havan. */
export function usePooja(id: string | undefined) {
  return useEntityQuery(id, 'pooja', useServices().catalog.loadPooja);
}

export function useMantra(id: string | undefined) {
  return useEntityQuery(id, 'mantra', useServices().catalog.loadMantra);
}

/** Parses every chapter. For a long text, use `useTextOutline` and `useChapter`. */
export function useText(id: string | undefined) {
  return useEntityQuery(id, 'text', useServices().catalog.loadText);
}

export function useTextOutline(id: string | undefined) {
  return useEntityQuery(id, 'outline', useServices().catalog.loadTextOutline);
}

/** `data` is null when the text has no such chapter. */
export function useChapter(id: string | undefined, chapterNumber: number) {
  const { catalog } = useServices();
  return useEntityQuery(id, `chapter-${chapterNumber}`, (textId) =>
    catalog.loadChapter(textId, chapterNumber),
  );
}
