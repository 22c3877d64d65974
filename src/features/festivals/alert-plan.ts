import type { i18n as I18n } from 'i18next';

import { getFestivalLocation } from '@/almanac/festival-occurrences';
import type { Festival } from '@/catalog';
import { createFormatters } from '@/locales/formatters';
import { findUpcomingFestivals } from '@/panchang';
import type { ScheduledAlert } from '@/platform/platform-services';
import type { Settings } from '@/store/settings';
import {
  addDays,
  getZonedDate,
  getZonedInstantMs,
  MS_PER_SECOND,
  type IsoDate,
} from '@/time/zoned-time';

const ALERT_TIME = { hour: 7, minute: 0 };
/** iOS keeps at most 64 pending notifications. */
const MAX_PENDING_ALERT_COUNT = 60;
/** A nearer trigger can pass before it is scheduled, which iOS rejects. */
const MIN_LEAD_MS = 5 * MS_PER_SECOND;

export interface AlertPlanOptions extends Pick<
  Settings,
  'language' | 'location' | 'notifyDaysBefore'
> {
  festivals: readonly Festival[];
  i18n: I18n;
}

function getFirstAlertDate(nowMs: number, tz: string): IsoDate {
  const date = getZonedDate(nowMs, tz);
  return getZonedInstantMs(date, ALERT_TIME, tz) - nowMs >= MIN_LEAD_MS ? date : addDays(date, 1);
}

function getTitleKey(dayCount: number) {
  if (dayCount === 0) return 'alert.today';
  return dayCount === 1 ? 'alert.tomorrow' : 'alert.later';
}

/** The next alert of each major festival, nearest first. `deviceTz` applies without a location. */
export function planFestivalAlerts(
  { festivals, i18n, language, location, notifyDaysBefore }: AlertPlanOptions,
  nowMs: number,
  deviceTz: string,
): ScheduledAlert[] {
  const t = i18n.getFixedT(language, 'festivals');
  const { formatDate } = createFormatters(i18n.getFixedT(language));
  const tz = location?.tz ?? deviceTz;
  const occurrences = findUpcomingFestivals(
    festivals.filter(({ isMajor }) => isMajor),
    addDays(getFirstAlertDate(nowMs, tz), notifyDaysBefore),
    getFestivalLocation(location),
    MAX_PENDING_ALERT_COUNT,
  );
  return occurrences.map(({ festival, date }) => ({
    id: `${festival.id}-${date}`,
    festivalId: festival.id,
    triggerMs: getZonedInstantMs(addDays(date, -notifyDaysBefore), ALERT_TIME, tz),
    title: t(getTitleKey(notifyDaysBefore), {
      name: festival.name[language],
      dayCount: notifyDaysBefore,
    }),
    body: t('alert.body', { date: formatDate(date), prepGuide: festival.prepGuide[language] }),
  }));
}
