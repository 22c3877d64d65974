import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCatalogIndex } from '@/catalog';
import { HeroCard } from '@/components';
import { useLanguage } from '@/locales/use-language';

export function HavanCards() {
  const { t } = useTranslation('poojas', { keyPrefix: 'havan' });
  const language = useLanguage();
  const havans = useCatalogIndex().items.filter(({ kind }) => kind === 'havan');
  return havans.map(({ id, title, durationMin }) => (
    <HeroCard
      key={id}
      gradient="maroon"
      artId="havan-kund"
      label={t('guide')}
      title={title[language]}
      detail={t('summary', { minuteCount: durationMin })}
      actionLabel={t('prepare')}
      onPress={() => router.navigate(`/havan/${id}`)}
    />
  ));
}
