import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import {
  readFestivalChecks,
  toggleFestivalCheck,
  type FestivalChecklistKey,
} from '@/database/festival-check-repository';
import { useServices } from '@/services/services-context';

export function useFestivalChecks(key: FestivalChecklistKey) {
  const { database, platform, queryClient } = useServices();
  const { t } = useTranslation();
  const queryKey = ['festival-checks', key];
  const query = useQuery({ queryKey, queryFn: () => readFestivalChecks(database, key) });
  const { mutate: toggleItem } = useMutation({
    mutationFn: (itemId: string) =>
      toggleFestivalCheck(database, key, itemId, platform.clock.getNowMs()),
    onSuccess: (checkedItemIds) => queryClient.setQueryData(queryKey, checkedItemIds),
    onError: () => showToast({ message: t('saveFailed') }),
  });
  return { query, toggleItem };
}
