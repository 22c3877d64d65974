import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import {
  addFavourite,
  deleteFavourite,
  listFavouriteMantraIds,
} from '@/database/favourite-repository';
import { useServices } from '@/services/services-context';

const QUERY_KEY = ['practice', 'favourites'];

export function useFavouriteIds() {
  const { database } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => listFavouriteMantraIds(database),
    // Every row of the list observes this query, and must not refetch it on mount.
    staleTime: Infinity,
  });
}

export function useFavourite(mantraId: string) {
  const { t } = useTranslation();
  const { database, platform, queryClient } = useServices();
  const favouriteIds = useFavouriteIds().data ?? [];
  const { mutate: setFavourite } = useMutation({
    mutationFn: (isFavourite: boolean) =>
      isFavourite
        ? addFavourite(database, mantraId, platform.clock.getNowMs())
        : deleteFavourite(database, mantraId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    onError: () => showToast({ message: t('saveFailed') }),
  });
  return { isFavourite: favouriteIds.includes(mantraId), setFavourite };
}
