import { NEW_DELHI, TROMSO, VARANASI } from '@test/fixtures/panchang-locations';
import { createTwelveHourPanchang, formatIstRange } from '@test/fixtures/panchang-times';

import { calculateDayWindow, calculatePanchang } from '.';
import { toEpochDay } from './civil-day';
import { findDayWindow } from './day-window';

describe.each([
  ['sunrise', '06:00-06:00'],
  ['purvahna', '06:00-12:00'],
  ['madhyahna', '10:48-13:12'],
  ['aparahna', '13:12-15:36'],
  ['sunset', '18:00-18:00'],
  ['pradosha', '18:00-20:24'],
  ['nishita', '23:36-00:24'],
] as const)('%s', (window, expectedRange) => {
  test(`is ${expectedRange} on a twelve-hour day`, () => {
    const panchang = createTwelveHourPanchang('2027-01-04');
    const day = { ...panchang, epochDay: toEpochDay(panchang.date), location: NEW_DELHI };

    expect(formatIstRange(findDayWindow(window, day))).toBe(expectedRange);
  });

  test('is null in polar night', () => {
    expect(calculateDayWindow(window, '2027-12-21', TROMSO)).toBeNull();
  });
});

test('pradosha follows the sunset of the location', () => {
  const pradosha = calculateDayWindow('pradosha', '2027-10-29', VARANASI);

  expect(formatIstRange(pradosha)).toBe('17:19-19:52');
});

test('a moonrise after midnight belongs to the previous date', () => {
  const { moonrise } = calculatePanchang('2027-10-26', VARANASI);

  expect(calculateDayWindow('moonrise', '2027-10-25', VARANASI)?.startMs).toBeCloseTo(
    moonrise ?? NaN,
    -3,
  );
});
