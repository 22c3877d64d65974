import { useTranslation } from 'react-i18next';

import { roundToMinute } from '@/locales/formatters';
import { useFormatters } from '@/locales/use-formatters';
import {
  calculateFestivalWindow,
  getDurationMs,
  type FestivalOccurrence,
  type FestivalWindow,
  type GeoLocation,
} from '@/panchang';
import { getZonedDate, type IsoDate } from '@/time/zoned-time';

import { usePanchangNames } from './use-panchang-names';

interface WindowLabels {
  name: string;
  times: string;
  /** Null unless the window starts on a later civil date than the festival's. */
  afterMidnightNote: string | null;
}

export function useFestivalWindowLabels() {
  const { t } = useTranslation('festivals', { keyPrefix: 'window' });
  const { formatDayAndMonth, formatTime, formatTimeRange } = useFormatters();
  const { getPeriodName } = usePanchangNames();

  function getWindowLabels(window: FestivalWindow, date: IsoDate, tz: string): WindowLabels {
    const startDate = getZonedDate(roundToMinute(window.startMs), tz);
    const afterMidnightNote =
      startDate > date ? t('afterMidnight', { date: formatDayAndMonth(startDate) }) : null;
    const period = window.dayWindow && getPeriodName(window.dayWindow);
    if (period && getDurationMs(window) === 0) {
      return { name: period, times: formatTime(window.startMs, tz), afterMidnightNote };
    }
    const name = period ? t('inPeriod', { period }) : t('moved');
    return { name, times: formatTimeRange(window, tz), afterMidnightNote };
  }

  /** "Moonrise 7:59 PM", "Pooja 5:19 – 7:07 PM". Undefined without a `location` or a window. */
  function formatWindowSummary(
    { festival, date }: FestivalOccurrence,
    location: GeoLocation | null,
  ): string | undefined {
    const window = location && calculateFestivalWindow(festival, date, location);
    if (!window) return undefined;
    const { name, times, afterMidnightNote } = getWindowLabels(window, date, location.tz);
    const summary = `${getDurationMs(window) === 0 ? name : t('shortName')} ${times}`;
    return afterMidnightNote ? `${summary}\n${afterMidnightNote}` : summary;
  }

  return { formatWindowSummary, getWindowLabels };
}
