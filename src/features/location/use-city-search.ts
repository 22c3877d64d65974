import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

import { usePlatform } from '@/services/services-context';

import { loadCityList, type City } from './city-list';
import { createCityIndex, searchCities } from './city-search';

/** Undefined while `query` is blank, and until the first search has loaded the city list. */
export function useCitySearch(query: string): City[] | undefined {
  const { files } = usePlatform();
  const deferredQuery = useDeferredValue(query.trim());
  const { data: index } = useQuery({
    queryKey: ['city-index'],
    queryFn: async () => createCityIndex(await loadCityList(files)),
    enabled: deferredQuery !== '',
    staleTime: 'static',
    throwOnError: true,
  });
  return useMemo(
    () => (index && deferredQuery !== '' ? searchCities(index, deferredQuery) : undefined),
    [index, deferredQuery],
  );
}
