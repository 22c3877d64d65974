import type { Festival } from '@/catalog/types';
import { parseIsoDate, type IsoDate } from '@/time/zoned-time';

import { listIntegers } from './arithmetic';
import {
  getYearRange,
  intersectDayRanges,
  toEpochDay,
  toIsoDate,
  type DayRange,
} from './civil-day';
import { findRuleDays } from './date-rule';
import { validateLocation, type GeoLocation } from './geo-location';

/** The fields of a festival that determine its dates. */
export type FestivalSchedule = Pick<Festival, 'dateRule' | 'publishedDates'>;
export type FestivalOccurrence<Entity = Festival> = { festival: Entity; date: IsoDate };

/** Some devices report India's zone under its former name. */
const INDIA_TIME_ZONES = ['Asia/Kolkata', 'Asia/Calcutta'];
/** Longer than 13 lunations, the longest interval between two occurrences of a festival. */
const UPCOMING_SEARCH_DAY_COUNT = 400;
const UPCOMING_BATCH_DAY_COUNT = 7;

/** `range` must lie within `year`. The result is grouped by festival. */
function findOccurrencesInYear<Entity extends FestivalSchedule>(
  festivals: readonly Entity[],
  year: number,
  range: DayRange,
  location: GeoLocation,
): FestivalOccurrence<Entity>[] {
  const isInIndia = INDIA_TIME_ZONES.includes(location.tz);
  const yearPrefix = `${year}-`;
  const firstDate = toIsoDate(range.firstDay);
  const lastDate = toIsoDate(range.lastDay);
  return festivals.flatMap((festival) => {
    const { publishedDates, dateRule } = festival;
    const dates =
      isInIndia && publishedDates.some((date) => date.startsWith(yearPrefix))
        ? publishedDates.filter((date) => firstDate <= date && date <= lastDate)
        : findRuleDays(dateRule, range, location).map(toIsoDate);
    return dates.map((date) => ({ festival, date }));
  });
}

function findOccurrences<Entity extends FestivalSchedule>(
  festivals: readonly Entity[],
  range: DayRange,
  location: GeoLocation,
): FestivalOccurrence<Entity>[] {
  validateLocation(location);
  const firstYear = parseIsoDate(toIsoDate(range.firstDay)).year;
  const lastYear = parseIsoDate(toIsoDate(range.lastDay)).year;
  return listIntegers(firstYear, lastYear)
    .flatMap((year) => {
      const rangeInYear = intersectDayRanges(range, getYearRange(year));
      return findOccurrencesInYear(festivals, year, rangeInYear, location);
    })
    .sort((first, second) => toEpochDay(first.date) - toEpochDay(second.date));
}

/** In India, the published dates of `year` if it has any; otherwise the dates of the rule. */
export function resolveFestivalDates(
  festival: FestivalSchedule,
  year: number,
  location: GeoLocation,
): IsoDate[] {
  return findOccurrences([festival], getYearRange(year), location).map(({ date }) => date);
}

/** The occurrences from `firstDate` through `lastDate`, in date order. */
export function findFestivalsBetween<Entity extends FestivalSchedule>(
  festivals: readonly Entity[],
  firstDate: IsoDate,
  lastDate: IsoDate,
  location: GeoLocation,
): FestivalOccurrence<Entity>[] {
  const range = { firstDay: toEpochDay(firstDate), lastDay: toEpochDay(lastDate) };
  return findOccurrences(festivals, range, location);
}

/**
 * The first `limit` festivals on or after `fromDate`, in date order, each at most once. The search
 * advances a week at a time, so only the rules of nearby festivals are evaluated.
 */
export function findUpcomingFestivals<Entity extends FestivalSchedule>(
  festivals: readonly Entity[],
  fromDate: IsoDate,
  location: GeoLocation,
  limit: number,
): FestivalOccurrence<Entity>[] {
  const upcoming: FestivalOccurrence<Entity>[] = [];
  const pendingFestivals = new Set(festivals);
  let firstDay = toEpochDay(fromDate);
  const searchEndDay = firstDay + UPCOMING_SEARCH_DAY_COUNT;
  while (upcoming.length < limit && pendingFestivals.size > 0 && firstDay < searchEndDay) {
    const batchRange = { firstDay, lastDay: firstDay + UPCOMING_BATCH_DAY_COUNT - 1 };
    for (const occurrence of findOccurrences([...pendingFestivals], batchRange, location)) {
      upcoming.push(occurrence);
      pendingFestivals.delete(occurrence.festival);
    }
    firstDay += UPCOMING_BATCH_DAY_COUNT;
  }
  return upcoming.slice(0, limit);
}
