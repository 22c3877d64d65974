import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

import { usePlatform } from '@/services/services-context';

import { loadCityList } from './city-list';
import { createCityIndex, searchCities } from './city-search';

/** `cities` is undefined while `query` is blank, and until a search has loaded the city list. */
export function useCitySearch(query: string) {
  const { files } = usePlatform();
  const deferredQuery = useDeferredValue(query.trim());
  const indexQuery = useQuery({
    queryKey: ['city-index'],
    queryFn: async () => createCityIndex(await loadCityList(files)),
    enabled: deferredQuery !== '',
    staleTime: 'static',
  });
  const index = indexQuery.data;
  const cities = useMemo(
    () => (index && deferredQuery !== '' ? searchCities(index, deferredQuery) : undefined),
    [index, deferredQuery],
  );
  return { cities, isError: indexQuery.isError, retryLoad: () => void indexQuery.refetch() };
}
