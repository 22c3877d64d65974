import { NEW_DELHI, TORONTO, TROMSO, VARANASI } from '@test/fixtures/panchang-locations';

import { calculateMonthGrid, calculatePanchang } from '.';

test('a leap February has 29 days', () => {
  const dates = calculateMonthGrid(2028, 2, NEW_DELHI).map(({ date }) => date);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([29, '2028-02-01', '2028-02-29']);
});

test.each([NEW_DELHI, TORONTO, TROMSO])('each tithi in $tz is that of the Panchang', (location) => {
  const days = calculateMonthGrid(2027, 11, location);

  const expected = days.map(({ date }) => calculatePanchang(date, location).tithi[0].index);
  expect(days.map(({ tithi }) => tithi)).toEqual(expected);
});

test('Purnima and Amavasya are marked on the days that they name', () => {
  const days = calculateMonthGrid(2027, 10, VARANASI);

  expect(days.filter((day) => day.isPurnima)).toMatchObject([{ date: '2027-10-15' }]);
  expect(days.filter((day) => day.isAmavasya)).toMatchObject([{ date: '2027-10-29' }]);
});

test('a kshaya Purnima is marked on the day that contains it', () => {
  const days = calculateMonthGrid(2027, 2, NEW_DELHI).filter((day) => day.isPurnima);

  expect(days).toMatchObject([{ date: '2027-02-20', tithi: 14, skippedTithi: 15 }]);
});

test('a kshaya Amavasya is marked on the day that contains it', () => {
  const days = calculateMonthGrid(2024, 2, NEW_DELHI).filter((day) => day.isAmavasya);

  expect(days).toMatchObject([{ date: '2024-02-09', tithi: 29, skippedTithi: 30 }]);
});

test('each Ekadashi is named on the day of its fast', () => {
  const days = calculateMonthGrid(2027, 10, VARANASI).filter((day) => day.ekadashiId);

  expect(days).toMatchObject([
    { date: '2027-10-11', ekadashiId: 'papankusha' },
    { date: '2027-10-25', ekadashiId: 'rama' },
  ]);
});

test('rejects a zero-based month', () => {
  expect(() => calculateMonthGrid(2027, 0, NEW_DELHI)).toThrow(
    'month must be an integer from 1 to 12, received 0',
  );
});
