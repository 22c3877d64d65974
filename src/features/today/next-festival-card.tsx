import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countDaysUntilFestival,
  findNextFestival,
  getFestivalPath,
  useFestivalLabels,
  useFestivalWindowLabels,
  useToday,
  type Today,
} from '@/almanac';
import { useFestivals } from '@/catalog';
import { HeroCard, Skeleton } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { useLanguage } from '@/locales/use-language';
import { radii } from '@/styles/theme';

const CARD_HEIGHT = 114;

export function NextFestivalCard() {
  const { t } = useTranslation('today');
  const { formatDate } = useFormatters();
  const { formatCountdown, getArtId } = useFestivalLabels();
  const { formatWindowSummary } = useFestivalWindowLabels();
  const language = useLanguage();
  // Null in the first frame, which the search for the festival must not delay.
  const today = useDeferredValue<Today | null>(useToday(), null);
  const majorFestivals = useFestivals().filter(({ isMajor }) => isMajor);
  if (today === null) return <Skeleton height={CARD_HEIGHT} borderRadius={radii.hero} />;

  const occurrence = findNextFestival(majorFestivals, today);
  if (!occurrence) return null;

  const dayCount = countDaysUntilFestival(occurrence, today);
  const date = formatDate(occurrence.date, 'short');
  const detail =
    dayCount === 0
      ? (formatWindowSummary(occurrence, today.location) ?? t('festival.current', { date }))
      : t('festival.upcoming', { date });
  return (
    <HeroCard
      gradient="maroon"
      label={formatCountdown(dayCount)}
      title={occurrence.festival.name[language]}
      detail={detail}
      artId={getArtId(occurrence.festival)}
      onPress={() => router.navigate(getFestivalPath(occurrence))}
    />
  );
}
