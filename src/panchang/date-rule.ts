import type { DateRule } from '@/catalog/types';
import type { IsoDate } from '@/time/zoned-time';

import { findCrossingMs, SUN_LONGITUDE } from './angles';
import { containsDay, getYearRange, toIsoDate, type DayRange, type EpochDay } from './civil-day';
import { validateLocation, type GeoLocation } from './geo-location';
import { findHinduDay } from './hindu-day';
import { isRegularMonth } from './lunar-month';
import { estimateCrossingMs, listCandidateCycles, MEAN_SUN_LONGITUDE } from './mean-motion';
import { calculateNominalDay } from './nominal-day';
import { getRequiredField } from './rule-field';
import { findObservanceDay, listCandidateLunations } from './tithi-rule';

function findTithiDaysNear(rule: DateRule, range: DayRange, location: GeoLocation): EpochDay[] {
  const amantaMonth = getRequiredField(rule, 'amantaMonth');
  const tithiRule = {
    tithi: getRequiredField(rule, 'tithi'),
    window: getRequiredField(rule, 'window'),
    tieBreak: getRequiredField(rule, 'tieBreak'),
    exception: rule.exception,
  };
  return listCandidateLunations(tithiRule.tithi, range)
    .filter((lunation) => isRegularMonth(lunation, amantaMonth))
    .map((lunation) => findObservanceDay(tithiRule, lunation, location));
}

/** docs/panchang.md, "Solar rules". */
function findSolarDaysNear(rule: DateRule, range: DayRange, location: GeoLocation): EpochDay[] {
  const longitudeDeg = getRequiredField(rule, 'solarLongitude');
  return listCandidateCycles(MEAN_SUN_LONGITUDE, longitudeDeg, range).map((cycle) => {
    const estimateMs = estimateCrossingMs(MEAN_SUN_LONGITUDE, cycle, longitudeDeg);
    const ingressMs = findCrossingMs(SUN_LONGITUDE, longitudeDeg, estimateMs);
    const { epochDay, sunset } = calculateNominalDay(findHinduDay(ingressMs, location), location);
    return ingressMs > sunset ? epochDay + 1 : epochDay;
  });
}

/** The days within `range` that `rule` gives, ascending. */
export function findRuleDays(rule: DateRule, range: DayRange, location: GeoLocation): EpochDay[] {
  const offsetDays = rule.offsetDays ?? 0;
  const baseRange = { firstDay: range.firstDay - offsetDays, lastDay: range.lastDay - offsetDays };
  const findDaysNear = rule.type === 'solar' ? findSolarDaysNear : findTithiDaysNear;
  return findDaysNear(rule, baseRange, location)
    .map((epochDay) => epochDay + offsetDays)
    .filter((epochDay) => containsDay(range, epochDay));
}

/**
 * The dates in `year` that `dateRule` gives at `location`, ascending. An observance near 1 January
 * can fall twice in one year and not at all in the next.
 */
export function calculateFestivalDates(
  dateRule: DateRule,
  year: number,
  location: GeoLocation,
): IsoDate[] {
  validateLocation(location);
  return findRuleDays(dateRule, getYearRange(year), location).map(toIsoDate);
}
