import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { listDailyTotals } from '@/database/practice-statistics-repository';
import { useDeviceDate } from '@/practice/use-device-date';
import { useServices } from '@/services/services-context';

/** The last `dayCount` days, ending with today. */
export function useDailyTotals(dayCount: number) {
  const { database } = useServices();
  const today = useDeviceDate();
  return useQuery({
    queryKey: ['practice', 'dailyTotals', today, dayCount],
    queryFn: () => listDailyTotals(database, today, dayCount),
    placeholderData: keepPreviousData,
  });
}
