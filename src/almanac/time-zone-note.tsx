import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/locales/use-language';
import { usePlatform } from '@/services/services-context';
import { getUtcOffsetMinutes, getZonedInstantMs, type IsoDate } from '@/time/zoned-time';

import { TimingNote } from './timing-note';
import { useToday } from './use-today';

const NOON = { hour: 12, minute: 0 };

/** "+5:30", "−4:00" */
function formatUtcOffset(offsetMinutes: number): string {
  const minuteCount = Math.abs(offsetMinutes);
  const minutes = String(minuteCount % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '−' : '+'}${Math.floor(minuteCount / 60)}:${minutes}`;
}

/**
 * Names the location's time zone when its clock differs from the device's. Offsets are compared,
 * since one zone can have two names, such as Asia/Kolkata and Asia/Calcutta. They are those at noon
 * on `date`, or the current ones without it.
 */
export function TimeZoneNote({ date }: { date?: IsoDate }) {
  const { t } = useTranslation('panchang');
  const language = useLanguage();
  const { clock } = usePlatform();
  const { nowMs, tz, location } = useToday();
  const deviceTz = clock.getTimeZone();
  if (location === null || tz === deviceTz) return null;

  const instantMs = date ? getZonedInstantMs(date, NOON, tz) : nowMs;
  const offsetMinutes = getUtcOffsetMinutes(instantMs, tz);
  if (offsetMinutes === getUtcOffsetMinutes(instantMs, deviceTz)) return null;

  const values = { city: location.cityName[language], offset: formatUtcOffset(offsetMinutes) };
  return <TimingNote icon="globe-outline" text={t('timeZoneNote', values)} />;
}
