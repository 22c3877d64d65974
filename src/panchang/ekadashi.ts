import type { IsoDate } from '@/time/zoned-time';

import { containsDay, getYearRange, toEpochDay, toIsoDate, type DayRange } from './civil-day';
import { validateLocation, type GeoLocation } from './geo-location';
import { getPaksha } from './lunar-date';
import { getLunarMonth } from './lunar-month';
import { findObservanceDay, listCandidateLunations, type TithiRule } from './tithi-rule';

/** In the order of the amanta months, from Chaitra. */
const REGULAR_MONTH_IDS = [
  { shukla: 'kamada', krishna: 'varuthini' },
  { shukla: 'mohini', krishna: 'apara' },
  { shukla: 'nirjala', krishna: 'yogini' },
  { shukla: 'devshayani', krishna: 'kamika' },
  { shukla: 'shravana-putrada', krishna: 'aja' },
  { shukla: 'parivartini', krishna: 'indira' },
  { shukla: 'papankusha', krishna: 'rama' },
  { shukla: 'devutthana', krishna: 'utpanna' },
  { shukla: 'mokshada', krishna: 'saphala' },
  { shukla: 'pausha-putrada', krishna: 'shattila' },
  { shukla: 'jaya', krishna: 'vijaya' },
  { shukla: 'amalaki', krishna: 'papamochani' },
] as const;
const ADHIKA_MONTH_IDS = { shukla: 'padmini', krishna: 'parama' } as const;

type MonthIds = (typeof REGULAR_MONTH_IDS)[number] | typeof ADHIKA_MONTH_IDS;
export type EkadashiId = MonthIds[keyof MonthIds];
export type Ekadashi = { id: EkadashiId; date: IsoDate };

const EKADASHI_TITHIS = [11, 26];
/** The Smarta rule (docs/panchang.md, "Ekadashi"). */
const EKADASHI_RULE: Omit<TithiRule, 'tithi'> = {
  window: 'sunrise',
  tieBreak: 'second',
  exception: { type: 'skipped_dwadashi' },
};

function getEkadashiId(lunation: number, tithi: number): EkadashiId {
  const { amantaMonth, isAdhika } = getLunarMonth(lunation);
  const ids = isAdhika ? ADHIKA_MONTH_IDS : REGULAR_MONTH_IDS[amantaMonth - 1];
  if (!ids) throw new RangeError(`amantaMonth must be from 1 to 12, received ${amantaMonth}`);
  return ids[getPaksha(tithi)];
}

export function findEkadashis(range: DayRange, location: GeoLocation): Ekadashi[] {
  const candidates = EKADASHI_TITHIS.flatMap((tithi) =>
    listCandidateLunations(tithi, range).map((lunation) => ({
      id: getEkadashiId(lunation, tithi),
      epochDay: findObservanceDay({ ...EKADASHI_RULE, tithi }, lunation, location),
    })),
  );
  return candidates
    .filter(({ epochDay }) => containsDay(range, epochDay))
    .sort((first, second) => first.epochDay - second.epochDay)
    .map(({ id, epochDay }) => ({ id, date: toIsoDate(epochDay) }));
}

/** The Smarta Ekadashis from `firstDate` through `lastDate`, in date order. */
export function findEkadashisBetween(
  firstDate: IsoDate,
  lastDate: IsoDate,
  location: GeoLocation,
): Ekadashi[] {
  validateLocation(location);
  const range = { firstDay: toEpochDay(firstDate), lastDay: toEpochDay(lastDate) };
  return findEkadashis(range, location);
}

/** The Smarta Ekadashis of `year` at `location` with their name ids, in date order. */
export function calculateEkadashis(year: number, location: GeoLocation): Ekadashi[] {
  validateLocation(location);
  return findEkadashis(getYearRange(year), location);
}

export function calculateEkadashiDates(year: number, location: GeoLocation): IsoDate[] {
  return calculateEkadashis(year, location).map(({ date }) => date);
}
