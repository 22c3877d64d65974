import { MS_PER_HOUR } from '@/time/zoned-time';

import { listIntegers, subtractAngles } from './arithmetic';
import { calculatePosition } from './ephemeris';
import { interpolatePosition } from './interpolated-ephemeris';

const ARCSECONDS_PER_DEGREE = 3600;

describe.each(['sun', 'moon'] as const)('%s', (body) => {
  const cases = listIntegers(0, 360).map((step) => {
    const instantMs = Date.UTC(2027, 0) + step * 25 * MS_PER_HOUR;
    return {
      actual: interpolatePosition(body, instantMs),
      expected: calculatePosition(body, instantMs),
    };
  });

  test.each([
    ['siderealLongitudeDeg', 1],
    ['rightAscensionDeg', 5],
    ['declinationDeg', 5],
  ] as const)('%s is within %d″ of the full series all year', (field, toleranceArcseconds) => {
    const errorsDeg = cases.map(({ actual, expected }) =>
      Math.abs(subtractAngles(actual[field], expected[field])),
    );

    expect(Math.max(...errorsDeg) * ARCSECONDS_PER_DEGREE).toBeLessThan(toleranceArcseconds);
  });
});
