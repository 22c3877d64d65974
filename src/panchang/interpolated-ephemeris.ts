import { MS_PER_DAY } from '@/time/zoned-time';

import { floorMod, unwrapAngle } from './arithmetic';
import { BoundedCache } from './bounded-cache';
import { calculatePosition, type BodyPosition, type CelestialBody } from './ephemeris';

/** `position` has its angles unwrapped, so that they are continuous across the nodes of one day. */
type InterpolationNode = { dayOffset: number; weight: number; position: BodyPosition };

/**
 * Barycentric weights of six equally spaced nodes: alternating binomial coefficients (Berrut and
 * Trefethen, "Barycentric Lagrange Interpolation", SIAM Review 46, 2004).
 */
const NODE_WEIGHTS = [1, -5, 10, -10, 5, -1];
const FIRST_NODE_DAY_OFFSET = -2;
const CACHED_DAY_COUNT = 128;

function createBodyCaches() {
  return {
    samples: new BoundedCache<number, BodyPosition>(CACHED_DAY_COUNT),
    nodes: new BoundedCache<number, InterpolationNode[]>(CACHED_DAY_COUNT),
  };
}

const cachesByBody = { sun: createBodyCaches(), moon: createBodyCaches() };

function getSample(body: CelestialBody, utcDay: number): BodyPosition {
  return cachesByBody[body].samples.getOrCompute(utcDay, () =>
    calculatePosition(body, utcDay * MS_PER_DAY),
  );
}

function createNodes(body: CelestialBody, utcDay: number): InterpolationNode[] {
  const reference = getSample(body, utcDay);
  return NODE_WEIGHTS.map((weight, nodeIndex) => {
    const dayOffset = FIRST_NODE_DAY_OFFSET + nodeIndex;
    const sample = getSample(body, utcDay + dayOffset);
    const position = {
      ...sample,
      siderealLongitudeDeg: unwrapAngle(
        sample.siderealLongitudeDeg,
        reference.siderealLongitudeDeg,
      ),
      rightAscensionDeg: unwrapAngle(sample.rightAscensionDeg, reference.rightAscensionDeg),
    };
    return { dayOffset, weight, position };
  });
}

/**
 * The position of `body`, interpolated between cached samples at 00:00 UTC, so that all searches of
 * one Panchang share about eight evaluations of the lunar series. It differs from
 * `calculatePosition` by under 1″ in longitude and 5″ in the equatorial coordinates.
 */
export function interpolatePosition(body: CelestialBody, instantMs: number): BodyPosition {
  const utcDay = Math.floor(instantMs / MS_PER_DAY);
  const dayFraction = instantMs / MS_PER_DAY - utcDay;
  // The barycentric formula divides by zero at a node.
  if (dayFraction === 0) return getSample(body, utcDay);

  const nodes = cachesByBody[body].nodes.getOrCompute(utcDay, () => createNodes(body, utcDay));
  let factorSum = 0;
  let longitudeSum = 0;
  let rightAscensionSum = 0;
  let declinationSum = 0;
  let distanceSum = 0;
  for (const { dayOffset, weight, position } of nodes) {
    const factor = weight / (dayFraction - dayOffset);
    factorSum += factor;
    longitudeSum += factor * position.siderealLongitudeDeg;
    rightAscensionSum += factor * position.rightAscensionDeg;
    declinationSum += factor * position.declinationDeg;
    distanceSum += factor * position.distanceKm;
  }
  return {
    siderealLongitudeDeg: floorMod(longitudeSum / factorSum, 360),
    rightAscensionDeg: floorMod(rightAscensionSum / factorSum, 360),
    declinationDeg: declinationSum / factorSum,
    distanceKm: distanceSum / factorSum,
  };
}
