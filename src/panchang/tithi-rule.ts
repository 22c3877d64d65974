import type { DateException, DayWindow, TieBreak } from '@/catalog/types';

import { findCrossingMs, MOON_ELONGATION } from './angles';
import { listIntegers } from './arithmetic';
import type { DayRange, EpochDay } from './civil-day';
import { applyException } from './date-exceptions';
import { findDayWindow } from './day-window';
import type { GeoLocation } from './geo-location';
import { findHinduDay } from './hindu-day';
import { estimateCrossingMs, listCandidateCycles, MEAN_ELONGATION } from './mean-motion';
import { calculateNominalDay } from './nominal-day';
import { calculateCoverage, type TimeRange } from './time-range';

/** Selects the day on which a tithi is observed, in any month. */
export type TithiRule = {
  tithi: number;
  window: DayWindow;
  tieBreak: TieBreak;
  exception?: DateException;
};

/** `coverage` is the fraction of the day's window that lies inside the tithi. */
type CandidateDay = { epochDay: EpochDay; coverage: number };

const TITHI_WIDTH_DEG = 12;

export function calculateTithiRange(lunation: number, tithi: number): TimeRange {
  const findBoundaryMs = (elongationDeg: number) => {
    const estimateMs = estimateCrossingMs(MEAN_ELONGATION, lunation, elongationDeg);
    return findCrossingMs(MOON_ELONGATION, elongationDeg, estimateMs);
  };
  return {
    startMs: findBoundaryMs((tithi - 1) * TITHI_WIDTH_DEG),
    endMs: findBoundaryMs(tithi * TITHI_WIDTH_DEG),
  };
}

function applyTieBreak(
  tieBreak: TieBreak,
  first: CandidateDay,
  second: CandidateDay,
): CandidateDay {
  switch (tieBreak) {
    case 'first':
      return first;
    case 'second':
      return second;
    case 'larger':
      return second.coverage > first.coverage ? second : first;
  }
}

/** The lunations in which `tithi` can be observed within `range`. Evaluates no ephemeris. */
export function listCandidateLunations(tithi: number, range: DayRange): number[] {
  return listCandidateCycles(MEAN_ELONGATION, (tithi - 1 / 2) * TITHI_WIDTH_DEG, range);
}

/** The procedure of docs/panchang.md, "Tithi rules". */
export function findObservanceDay(
  { tithi, window, tieBreak, exception }: TithiRule,
  lunation: number,
  location: GeoLocation,
): EpochDay {
  const tithiRange = calculateTithiRange(lunation, tithi);
  const startDay = findHinduDay(tithiRange.startMs, location);
  const endDay = findHinduDay(tithiRange.endMs, location);

  const [first, second] = listIntegers(startDay, endDay)
    .map((epochDay) => {
      const range = findDayWindow(window, calculateNominalDay(epochDay, location));
      return { epochDay, coverage: range ? calculateCoverage(range, tithiRange) : 0 };
    })
    .filter(({ coverage }) => coverage > 0);
  const candidate = first && second ? applyTieBreak(tieBreak, first, second) : first;
  const sunriseDay = Math.min(startDay + 1, endDay);
  const epochDay = candidate?.epochDay ?? sunriseDay;
  if (!exception) return epochDay;

  const selectedDay = calculateNominalDay(epochDay, location);
  return applyException(exception, { tithi, tithiRange, window, startDay, selectedDay });
}
