import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { clampDate, parseDateParameter, useToday } from '@/almanac';
import { ActionButton, EmptyState, Screen, ScreenHeader, ScreenScrollView } from '@/components';
import type { IsoDate } from '@/time/zoned-time';

import { DayView } from './day/day-view';
import { GlossaryProvider } from './glossary';
import { MonthView } from './month/month-view';
import { PanchangHeader, type ViewMode } from './panchang-header';

function MissingLocationScreen() {
  const { t } = useTranslation(['calendar', 'panchang']);
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenScrollView>
        <EmptyState
          artId="surya"
          badgeIcon="location"
          title={t('noLocation.title')}
          message={t('noLocation.message')}
        >
          <ActionButton
            label={t('panchang:setLocation')}
            onPress={() => router.navigate('/location')}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

export function PanchangScreen() {
  const parameters = useLocalSearchParams();
  const { nowMs, date: todayDate, location } = useToday();
  const [viewMode, setViewMode] = useState<ViewMode>('day');
  // Null follows the current date across midnight.
  const [fixedDate, setFixedDate] = useState(parseDateParameter(parameters.date));
  if (location === null) return <MissingLocationScreen />;

  function selectDate(date: IsoDate) {
    setFixedDate(date === todayDate ? null : clampDate(date));
    setViewMode('day');
  }

  const viewProps = { date: fixedDate ?? todayDate, todayDate, location, onSelectDate: selectDate };
  return (
    <Screen>
      <PanchangHeader location={location} viewMode={viewMode} onSelectViewMode={setViewMode} />
      <GlossaryProvider>
        {viewMode === 'day' ? (
          <DayView {...viewProps} nowMs={nowMs} />
        ) : (
          <MonthView {...viewProps} />
        )}
      </GlossaryProvider>
    </Screen>
  );
}
