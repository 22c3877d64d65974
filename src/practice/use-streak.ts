import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getStreak } from '@/database/practice-statistics-repository';
import { useServices } from '@/services/services-context';

import { useDeviceDate } from './use-device-date';

/** Whoever writes a session or a completion must invalidate the `['practice']` queries. */
export function useStreak() {
  const { database } = useServices();
  const today = useDeviceDate();
  return useQuery({
    queryKey: ['practice', 'streak', today],
    queryFn: () => getStreak(database, today),
    placeholderData: keepPreviousData,
  });
}
