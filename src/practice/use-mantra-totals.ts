import { useQuery } from '@tanstack/react-query';

import { listMantraTotals } from '@/database/practice-statistics-repository';
import { useServices } from '@/services/services-context';

export function useMantraTotals() {
  const { database } = useServices();
  return useQuery({
    queryKey: ['practice', 'mantraTotals'],
    queryFn: () => listMantraTotals(database),
  });
}
