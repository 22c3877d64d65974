import { useTranslation } from 'react-i18next';

import { TimingNote, usePanchangNames, useToday } from '@/almanac';
import { StatusBanner } from '@/components';
import { roundToMinute } from '@/locales/formatters';
import { useFormatters } from '@/locales/use-formatters';
import { getCachedPanchang, getDurationMs, getRahuKaal, type GeoLocation } from '@/panchang';
import { countDaysBetween, getZonedDate } from '@/time/zoned-time';

import type { SuggestedWindow } from './time-suggestion';

interface SuggestedWindowBannerProps {
  window: SuggestedWindow;
  location: GeoLocation;
}

export function SuggestedWindowBanner({ window, location }: SuggestedWindowBannerProps) {
  const { t } = useTranslation('poojas', { keyPrefix: 'suggestion' });
  const { formatDayAndMonth, formatTime, formatTimeRange } = useFormatters();
  const { getPeriodName } = usePanchangNames();
  const { nowMs, tz, date: todayDate } = useToday();

  const panchang = getCachedPanchang(window.date, location);
  const rahuKaal = getRahuKaal(panchang);
  const isInstant = getDurationMs(window) === 0;
  const isAtNight = panchang.sunset !== null && window.endMs > panchang.sunset;
  const civilDate = getZonedDate(roundToMinute(window.startMs), tz);

  function formatTitle(): string {
    if (window.startMs <= nowMs) return t('now', { time: formatTime(window.endMs, tz) });

    const time = isInstant ? formatTime(window.startMs, tz) : formatTimeRange(window, tz);
    const dayCount = countDaysBetween(todayDate, window.date);
    if (dayCount > 1) return t('later', { date: formatDayAndMonth(window.date, 'short'), time });
    return t(dayCount === 1 ? 'tomorrow' : 'today', { time });
  }

  const details = [
    window.moonriseMs === undefined
      ? window.periodId && getPeriodName(window.periodId)
      : t('moonriseAt', { time: formatTime(window.moonriseMs, tz) }),
    isInstant && t('beginEarly'),
    civilDate > window.date && t('afterMidnight', { date: formatDayAndMonth(civilDate) }),
    rahuKaal &&
      !window.festivalRange &&
      rahuKaal.startMs >= window.endMs &&
      t('rahuKaalAt', { time: formatTime(rahuKaal.startMs, tz) }),
  ].filter(Boolean);

  return (
    <>
      <StatusBanner
        tone="success"
        icon={isAtNight ? 'moon' : 'sunny'}
        title={formatTitle()}
        detail={details.join(' · ') || undefined}
      />
      {rahuKaal && window.festivalRange && (
        <TimingNote
          icon="hourglass-outline"
          text={t('rahuKaalRemoved', {
            festivalRange: formatTimeRange(window.festivalRange, tz),
            rahuKaalRange: formatTimeRange(rahuKaal, tz),
          })}
        />
      )}
    </>
  );
}
