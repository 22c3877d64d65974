import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PolarDayBanner, TimeZoneNote, useFestivalWindowLabels } from '@/almanac';
import { useFestivals } from '@/catalog';
import { ActionButton, AppText, RowGroup, ScreenScrollView, StatusBanner } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import {
  calculateWeekGrid,
  DAYS_PER_WEEK,
  getCachedPanchang,
  getDaytime,
  type GeoLocation,
} from '@/panchang';
import { addDays, getStartOfDayMs, type IsoDate } from '@/time/zoned-time';

import { getWeekStart } from '../calendar-dates';
import { DateNavigator } from '../date-navigator';
import { useExplainTerm } from '../glossary';
import { ObservanceRow } from '../observance-row';
import { addObservances, type CalendarDay } from '../observances';
import { ChoghadiyaSection } from './choghadiya-section';
import { ElementCard, LunarCalendarCard } from './element-cards';
import { MuhuratSection } from './muhurat-section';
import { SunArc } from './sun-arc';
import { TithiCard } from './tithi-card';
import { WeekStrip } from './week-strip';

interface DayViewProps {
  date: IsoDate;
  todayDate: IsoDate;
  nowMs: number;
  location: GeoLocation;
  onSelectDate(date: IsoDate): void;
}

function DayObservances({ day, location }: { day: CalendarDay; location: GeoLocation }) {
  const { formatWindowSummary } = useFestivalWindowLabels();
  const explainTerm = useExplainTerm();
  if (day.observances.length === 0) return null;
  return (
    <RowGroup>
      {day.observances.map((observance, index) => (
        <ObservanceRow
          key={index}
          observance={observance}
          day={day}
          detail={
            observance.type === 'festival'
              ? formatWindowSummary({ festival: observance.festival, date: day.date }, location)
              : undefined
          }
          onPressLunarDay={explainTerm}
        />
      ))}
    </RowGroup>
  );
}

export function DayView({ date, todayDate, nowMs, location, onSelectDate }: DayViewProps) {
  const { t } = useTranslation('calendar');
  const { formatTime } = useFormatters();
  const festivals = useFestivals();
  const weekStart = getWeekStart(date);
  const week = useMemo(
    () => addObservances(calculateWeekGrid(weekStart, location), festivals, location),
    [weekStart, festivals, location],
  );
  const selectedDay = week.find((day) => day.date === date);

  const { tz } = location;
  const panchang = getCachedPanchang(date, location);
  const daytime = getDaytime(panchang);
  const sectionProps = { panchang, nowMs, tz };
  const isToday = date === todayDate;
  const moonInstantMs = isToday ? nowMs : (panchang.sunrise ?? getStartOfDayMs(date, tz));

  return (
    <ScreenScrollView>
      <DateNavigator
        date={date}
        previousLabel={t('steps.previousWeek')}
        nextLabel={t('steps.nextWeek')}
        onStep={(direction) => onSelectDate(addDays(date, direction * DAYS_PER_WEEK))}
        onPickDate={onSelectDate}
      />
      <WeekStrip days={week} selectedDate={date} todayDate={todayDate} onSelect={onSelectDate} />
      {weekStart !== getWeekStart(todayDate) && (
        <ActionButton
          variant="tonal"
          isCompact
          label={t('goToToday')}
          onPress={() => onSelectDate(todayDate)}
        />
      )}
      <TimeZoneNote date={date} />
      {isToday && daytime && nowMs < daytime.startMs && (
        <StatusBanner
          tone="info"
          title={t('beforeSunrise.title', { time: formatTime(daytime.startMs, tz) })}
          detail={t('beforeSunrise.detail')}
          action={{
            label: t('beforeSunrise.action'),
            onPress: () => onSelectDate(addDays(date, -1)),
          }}
        />
      )}
      <TithiCard panchang={panchang} tz={tz} moonInstantMs={moonInstantMs} />
      {selectedDay && <DayObservances day={selectedDay} location={location} />}
      {daytime ? (
        <SunArc {...sectionProps} daytime={daytime} />
      ) : (
        <PolarDayBanner sunTimes={panchang} />
      )}
      <ElementCard panchang={panchang} tz={tz} />
      <AppText variant="bodySmall" color="textSecondary" align="center">
        {t('tapTerm')}
      </AppText>
      <LunarCalendarCard panchang={panchang} tz={tz} />
      {daytime && <MuhuratSection {...sectionProps} isToday={isToday} />}
      {daytime && <ChoghadiyaSection key={date} {...sectionProps} />}
    </ScreenScrollView>
  );
}
