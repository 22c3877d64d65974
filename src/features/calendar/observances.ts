import type { PanchangNames } from '@/almanac';
import type { Festival } from '@/catalog';
import {
  AMAVASYA_TITHI,
  findFestivalsBetween,
  PURNIMA_TITHI,
  type EkadashiId,
  type GeoLocation,
  type MonthGridDay,
} from '@/panchang';
import type { Language } from '@/store/settings';

export type Observance =
  | { type: 'festival'; festival: Festival }
  | { type: 'ekadashi'; ekadashiId: EkadashiId }
  | { type: 'purnima' | 'amavasya'; tithi: number };

export type CalendarDay = MonthGridDay & { observances: Observance[] };

function listLunarObservances({ ekadashiId, isPurnima, isAmavasya }: MonthGridDay): Observance[] {
  if (ekadashiId) return [{ type: 'ekadashi', ekadashiId }];
  if (isPurnima) return [{ type: 'purnima', tithi: PURNIMA_TITHI }];
  return isAmavasya ? [{ type: 'amavasya', tithi: AMAVASYA_TITHI }] : [];
}

/** `days` must be consecutive. */
export function addObservances(
  days: MonthGridDay[],
  festivals: Festival[],
  location: GeoLocation,
): CalendarDay[] {
  const [firstDay, lastDay] = [days.at(0), days.at(-1)];
  if (!firstDay || !lastDay) return [];

  const occurrences = findFestivalsBetween(festivals, firstDay.date, lastDay.date, location);
  return days.map((day) => {
    const festivalObservances = occurrences
      .filter(({ date }) => date === day.date)
      .map(({ festival }): Observance => ({ type: 'festival', festival }));
    return { ...day, observances: [...festivalObservances, ...listLunarObservances(day)] };
  });
}

export function hasFestival({ observances }: CalendarDay): boolean {
  return observances.some(({ type }) => type === 'festival');
}

export function getObservanceName(
  observance: Observance,
  day: CalendarDay,
  names: PanchangNames,
  language: Language,
): string {
  switch (observance.type) {
    case 'festival':
      return observance.festival.name[language];
    case 'ekadashi':
      return names.getEkadashiName(observance.ekadashiId);
    default:
      return names.getLunarDateName(day, observance.tithi);
  }
}
