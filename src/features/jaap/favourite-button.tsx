import { useTranslation } from 'react-i18next';

import type { Mantra } from '@/catalog';
import { IconButton } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { usePlatform } from '@/services/services-context';

import { useFavourite } from './use-favourites';

export function FavouriteButton({ mantra }: { mantra: Pick<Mantra, 'id' | 'title'> }) {
  const { t } = useTranslation('jaap');
  const { haptics } = usePlatform();
  const title = mantra.title[useLanguage()];
  const { isFavourite, setFavourite } = useFavourite(mantra.id);

  function toggleFavourite() {
    haptics.playPulse('selection');
    setFavourite(!isFavourite);
  }

  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      label={t(isFavourite ? 'removeFavourite' : 'addFavourite', { title })}
      color={isFavourite ? 'textGold' : 'textSecondary'}
      onPress={toggleFavourite}
    />
  );
}
