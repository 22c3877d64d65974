import type { Festival } from '@/catalog/types';
import {
  calculateFestivalWindow,
  findFestivalsBetween,
  findUpcomingFestivals,
  type FestivalOccurrence,
  type GeoLocation,
} from '@/panchang';
import { addDays, countDaysBetween } from '@/time/zoned-time';

import type { Today } from './use-today';

const NEW_DELHI: GeoLocation = { lat: 28.6139, lon: 77.209, tz: 'Asia/Kolkata' };

/** Without a chosen location, festivals take the dates that are published for India. */
export function getFestivalLocation(location: GeoLocation | null): GeoLocation {
  return location ?? NEW_DELHI;
}

/** Negative once the festival is over. It stays 0 while a pooja window runs past midnight. */
export function countDaysUntilFestival(
  { festival, date }: FestivalOccurrence,
  today: Today,
): number {
  const dayCount = countDaysBetween(today.date, date);
  if (dayCount !== -1 || today.location === null) return dayCount;

  const window = calculateFestivalWindow(festival, date, today.location);
  return window && today.nowMs < window.endMs ? 0 : dayCount;
}

/** The first of `festivals` that is not over. */
export function findNextFestival(
  festivals: readonly Festival[],
  today: Today,
): FestivalOccurrence | undefined {
  const location = getFestivalLocation(today.location);
  const previousDate = addDays(today.date, -1);
  return [
    ...findFestivalsBetween(festivals, previousDate, previousDate, location),
    ...findUpcomingFestivals(festivals, today.date, location, 1),
  ].find((occurrence) => countDaysUntilFestival(occurrence, today) >= 0);
}

export function getFestivalPath({ festival, date }: FestivalOccurrence): string {
  return `/festival/${festival.id}?date=${date}`;
}
