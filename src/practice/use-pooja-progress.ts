import { useQuery } from '@tanstack/react-query';

import { findLatestPoojaProgress, findPoojaProgress } from '@/database/pooja-progress-repository';
import { useServices } from '@/services/services-context';

/** `data` is null unless the rite is unfinished. */
export function usePoojaProgress(poojaId: string) {
  const { database } = useServices();
  return useQuery({
    queryKey: ['practice', 'poojaProgress', poojaId],
    queryFn: () => findPoojaProgress(database, poojaId),
  });
}

/** `data` is the unfinished rite that was performed most recently, or null. */
export function useLatestPoojaProgress() {
  const { database } = useServices();
  return useQuery({
    queryKey: ['practice', 'latestPoojaProgress'],
    queryFn: () => findLatestPoojaProgress(database),
  });
}
