import { calculateMoonElongationDeg, findCrossingMs, MOON_ELONGATION } from './angles';
import { floorMod, unwrapAngle } from './arithmetic';
import { BoundedCache } from './bounded-cache';
import { calculatePosition } from './ephemeris';
import {
  countCycles,
  estimateCrossingMs,
  MEAN_ELONGATION,
  MEAN_SUN_LONGITUDE,
} from './mean-motion';

/** A month from new moon to new moon. */
export type LunarMonth = {
  /** 1 is Chaitra. An adhika month has the number of the month after it. */
  amantaMonth: number;
  isAdhika: boolean;
  vikramSamvat: number;
};

export const MONTHS_PER_YEAR = 12;
const SIGN_WIDTH_DEG = 30;
/** The year whose Chaitra contains the epoch of MEAN_SUN_LONGITUDE. */
const EPOCH_VIKRAM_SAMVAT = 2057;
/** An upper bound on the Sun's motion between a mean new moon and the true one. */
const MEAN_NEW_MOON_ERROR_DEG = 0.75;

const monthOrdinalCache = new BoundedCache<number, number>(32);

/** The number of sidereal signs that the Sun has traversed since the epoch, with its fraction. */
function countSolarSigns(instantMs: number): number {
  const meanLongitudeDeg = countCycles(MEAN_SUN_LONGITUDE, instantMs) * 360;
  const { siderealLongitudeDeg } = calculatePosition('sun', instantMs);
  return unwrapAngle(siderealLongitudeDeg, meanLongitudeDeg) / SIGN_WIDTH_DEG;
}

/**
 * The number of month names since Chaitra of the epoch. A month is named after the first solar
 * ingress that follows its new moon; the ingress into Mesha gives Chaitra.
 */
function getMonthOrdinal(lunation: number): number {
  return monthOrdinalCache.getOrCompute(lunation, () => {
    const meanNewMoonMs = estimateCrossingMs(MEAN_ELONGATION, lunation, 0);
    const signCount = countSolarSigns(meanNewMoonMs);
    const ingressDistanceDeg = Math.abs(signCount - Math.round(signCount)) * SIGN_WIDTH_DEG;
    if (ingressDistanceDeg > MEAN_NEW_MOON_ERROR_DEG) return Math.ceil(signCount);
    return Math.ceil(countSolarSigns(findCrossingMs(MOON_ELONGATION, 0, meanNewMoonMs)));
  });
}

/** `lunation` is a cycle of MEAN_ELONGATION. A month without a solar ingress is adhika. */
export function getLunarMonth(lunation: number): LunarMonth {
  const ordinal = getMonthOrdinal(lunation);
  return {
    amantaMonth: floorMod(ordinal, MONTHS_PER_YEAR) + 1,
    isAdhika: getMonthOrdinal(lunation + 1) === ordinal,
    vikramSamvat: EPOCH_VIKRAM_SAMVAT + Math.floor(ordinal / MONTHS_PER_YEAR),
  };
}

export function getLunarMonthAt(instantMs: number): LunarMonth {
  const elapsedFraction = calculateMoonElongationDeg(instantMs) / 360;
  return getLunarMonth(Math.round(countCycles(MEAN_ELONGATION, instantMs) - elapsedFraction));
}

/**
 * Whether the festivals of `amantaMonth` fall in `lunation`. A lunation takes the festivals of one
 * month for each ingress in it: none if it is adhika, two if it absorbs a kshaya month.
 */
export function isRegularMonth(lunation: number, amantaMonth: number): boolean {
  const ordinal = getMonthOrdinal(lunation);
  const ingressCount = getMonthOrdinal(lunation + 1) - ordinal;
  return floorMod(amantaMonth - 1 - ordinal, MONTHS_PER_YEAR) < ingressCount;
}
