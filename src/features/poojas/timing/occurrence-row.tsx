import { router } from 'expo-router';

import { getFestivalPath, useFestivalLabels, usePanchangNames, useToday } from '@/almanac';
import { ContentRow, Icon } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { useLanguage } from '@/locales/use-language';
import { countDaysBetween } from '@/time/zoned-time';

import type { PoojaOccurrence } from './pooja-occurrences';

/** Names the next date of a festival pooja, and opens its festival or its day in the Panchang. */
export function OccurrenceRow({ occurrence }: { occurrence: PoojaOccurrence }) {
  const { appendYear, formatDate } = useFormatters();
  const { formatCountdown } = useFestivalLabels();
  const { getEkadashiName } = usePanchangNames();
  const language = useLanguage();
  const today = useToday();

  const { date } = occurrence;
  const { name, path } =
    'festival' in occurrence
      ? { name: occurrence.festival.name[language], path: getFestivalPath(occurrence) }
      : { name: getEkadashiName(occurrence.id), path: `/panchang?date=${date}` };
  const countdown = formatCountdown(Math.max(0, countDaysBetween(today.date, date)));
  return (
    <ContentRow
      leading={<Icon name="calendar-outline" size={26} color="textGold" />}
      title={name}
      detail={`${appendYear(formatDate(date), date, today.date)} · ${countdown}`}
      onPress={() => router.navigate(path)}
    />
  );
}
