import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  countDaysUntilFestival,
  findNextFestival,
  getFestivalPath,
  useFestivalLabels,
  useToday,
} from '@/almanac';
import { useFestivals } from '@/catalog';
import { HeroCard } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { useLanguage } from '@/locales/use-language';

export function NextFestivalCard() {
  const { t } = useTranslation('today');
  const { formatDate } = useFormatters();
  const { formatCountdown, getArtId } = useFestivalLabels();
  const language = useLanguage();
  const today = useToday();
  const majorFestivals = useFestivals().filter(({ isMajor }) => isMajor);
  const occurrence = findNextFestival(majorFestivals, today);
  if (!occurrence) return null;

  const dayCount = countDaysUntilFestival(occurrence, today);
  const date = formatDate(occurrence.date, 'short');
  return (
    <HeroCard
      gradient="maroon"
      label={formatCountdown(dayCount)}
      title={occurrence.festival.name[language]}
      detail={t(dayCount === 0 ? 'festival.current' : 'festival.upcoming', { date })}
      artId={getArtId(occurrence.festival)}
      onPress={() => router.push(getFestivalPath(occurrence))}
    />
  );
}
