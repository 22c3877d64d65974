import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeZoneNote, useToday } from '@/almanac';
import { useFestivals, type Pooja } from '@/catalog';
import { RowGroup, StatusBanner } from '@/components';

import { OccurrenceRow } from './occurrence-row';
import { PlannedStartRow, type PlannedStartProps } from './planned-start-row';
import { findNextOccurrence, listPoojaOccurrences } from './pooja-occurrences';
import { SuggestedWindowBanner } from './suggested-window-banner';
import { suggestTime } from './time-suggestion';

/** The suggested window, the festival's date and the planned start. All depend on the location. */
export function TimingSection({
  pooja,
  ...plannedStartProps
}: PlannedStartProps & { pooja: Pooja }) {
  const { t } = useTranslation(['poojas', 'panchang']);
  const festivals = useFestivals();
  const today = useToday();
  const { nowMs, date, location } = today;
  const occurrences = useMemo(
    () => listPoojaOccurrences(pooja, festivals, date, location),
    [pooja, festivals, date, location],
  );

  if (location === null) {
    return (
      <StatusBanner
        tone="info"
        title={t('suggestion.noLocation.title')}
        detail={t('suggestion.noLocation.detail')}
        action={{ label: t('panchang:setLocation'), onPress: () => router.navigate('/location') }}
      />
    );
  }

  const occurrence = findNextOccurrence(occurrences, today);
  const suggestion = suggestTime({ timing: pooja, nowMs, location }, occurrence);
  const weeklyDate = pooja.weekday && suggestion.type === 'window' ? suggestion.date : undefined;
  return (
    <>
      {suggestion.type === 'window' ? (
        <SuggestedWindowBanner window={suggestion} location={location} />
      ) : (
        <StatusBanner
          tone="info"
          icon="time-outline"
          title={t(`suggestion.${suggestion.type}.title`)}
          detail={t(`suggestion.${suggestion.type}.detail`)}
        />
      )}
      <RowGroup>
        {occurrence && <OccurrenceRow occurrence={occurrence} />}
        <PlannedStartRow {...plannedStartProps} scheduledDate={occurrence?.date ?? weeklyDate} />
      </RowGroup>
      <TimeZoneNote />
    </>
  );
}
