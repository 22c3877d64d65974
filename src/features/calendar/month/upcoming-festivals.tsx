import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getFestivalPath, useFestivalLabels } from '@/almanac';
import { useFestivals } from '@/catalog';
import { AppPressable, AppText, ContentRow, RowGroup, SectionHeader } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { useLanguage } from '@/locales/use-language';
import { findUpcomingFestivals, type GeoLocation } from '@/panchang';
import { countDaysBetween, type IsoDate } from '@/time/zoned-time';

const FESTIVAL_COUNT = 5;

export function UpcomingFestivals({
  todayDate,
  location,
}: {
  todayDate: IsoDate;
  location: GeoLocation;
}) {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatters();
  const { formatCountdown, getArtId } = useFestivalLabels();
  const language = useLanguage();
  const festivals = useFestivals();
  const occurrences = useMemo(
    () => findUpcomingFestivals(festivals, todayDate, location, FESTIVAL_COUNT),
    [festivals, todayDate, location],
  );
  if (occurrences.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('upcoming')} />
      <RowGroup>
        {occurrences.map(({ festival, date }) => (
          <AppPressable
            key={festival.id}
            onPress={() => router.navigate(getFestivalPath({ festival, date }))}
          >
            <ContentRow
              artId={getArtId(festival)}
              title={festival.name[language]}
              detail={formatDate(date, 'short')}
              trailing={
                <AppText variant="label" color="textAccent" maxScale={1.2}>
                  {formatCountdown(countDaysBetween(todayDate, date))}
                </AppText>
              }
            />
          </AppPressable>
        ))}
      </RowGroup>
    </>
  );
}
