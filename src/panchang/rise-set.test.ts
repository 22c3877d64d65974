import { Body, Observer, SearchRiseSet } from 'astronomy-engine';

import { MS_PER_DAY } from '@/time/zoned-time';

import { listIntegers } from './arithmetic';
import { findHorizonCrossingMs } from './rise-set';

const TOLERANCE_MS = 5000;

test.each([
  ['sun', 'rise', Body.Sun, 1],
  ['sun', 'set', Body.Sun, -1],
  ['moon', 'rise', Body.Moon, 1],
] as const)(
  '%s%s agrees with SearchRiseSet from latitude -75 to 75',
  (body, direction, libraryBody, libraryDirection) => {
    const mismatchedLatitudes = listIntegers(-75, 75).filter((lat) => {
      const location = { lat, lon: lat * 2.3, tz: 'UTC' };
      const startMs = Date.UTC(2035, 0) + lat * 37 * MS_PER_DAY;
      const range = { startMs, endMs: startMs + MS_PER_DAY };
      const observer = new Observer(lat, location.lon, 0);

      const actualMs = findHorizonCrossingMs(body, direction, range, location);

      const expected = SearchRiseSet(libraryBody, observer, libraryDirection, new Date(startMs), 1);
      if (actualMs === null || expected === null) return actualMs !== expected;
      return Math.abs(actualMs - expected.date.getTime()) > TOLERANCE_MS;
    });

    expect(mismatchedLatitudes).toEqual([]);
  },
);
