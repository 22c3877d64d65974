import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  findNextFestival,
  getFestivalLocation,
  parseDateParameter,
  useToday,
  type Today,
} from '@/almanac';
import { useFestivals, type Festival } from '@/catalog';
import { ActionButton, EmptyState, Screen, ScreenHeader, ScreenScrollView } from '@/components';
import { findUpcomingFestivals, type FestivalOccurrence } from '@/panchang';
import { addDays, type IsoDate } from '@/time/zoned-time';

import { FestivalDetail } from './festival-detail';

/** The date in a link belongs to the location at that time. Another location can shift it. */
const MAX_DATE_SHIFT_DAYS = 2;

function findOccurrence(
  festival: Festival,
  linkDate: IsoDate | null,
  today: Today,
): FestivalOccurrence | undefined {
  if (linkDate === null) return findNextFestival([festival], today);
  const earliestDate = addDays(linkDate, -MAX_DATE_SHIFT_DAYS);
  return findUpcomingFestivals([festival], earliestDate, getFestivalLocation(today.location), 1)[0];
}

function MissingFestivalScreen() {
  const { t } = useTranslation('festivals');
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <EmptyState artId="kalash" title={t('notFound.title')} message={t('notFound.message')}>
          <ActionButton label={t('notFound.action')} onPress={() => router.replace('/panchang')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

export function FestivalScreen() {
  const parameters = useLocalSearchParams();
  const today = useToday();
  const festival = useFestivals().find(({ id }) => id === parameters.id);
  const occurrence =
    festival && findOccurrence(festival, parseDateParameter(parameters.date), today);
  return occurrence ? (
    <FestivalDetail occurrence={occurrence} today={today} />
  ) : (
    <MissingFestivalScreen />
  );
}
