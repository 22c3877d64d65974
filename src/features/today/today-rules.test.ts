import { readBundledCatalog } from '@test/data-assets';
import {
  createToday,
  createTwelveHourPanchang,
  formatIstRange,
  parseIstTime,
} from '@test/fixtures/panchang-times';
import { TROMSO, VARANASI } from '@test/locations';

import { findAuspiciousPeriod } from './auspicious-period';
import { getSkyPhase } from './sky-phase';
import { listShortcuts } from './weekday-worship';

test.each([
  ['before sunrise', 'night', '2027-10-26T05:55:00+05:30', VARANASI],
  ['after sunrise', 'morning', '2027-10-26T06:10:00+05:30', VARANASI],
  ['before sunset', 'afternoon', '2027-10-26T17:15:00+05:30', VARANASI],
  ['after sunset', 'night', '2027-10-26T17:30:00+05:30', VARANASI],
  ['at noon in polar night', 'night', '2027-12-15T12:00:00+01:00', TROMSO],
  ['under the midnight sun', 'morning', '2027-06-21T01:00:00+02:00', TROMSO],
  ['before a sunset that follows midnight', 'morning', '2027-07-27T00:01:00+02:00', TROMSO],
  ['at 21:00 without a location', 'night', '2027-10-26T21:00:00+05:30', null],
])('the sky %s is that of %s', (_, expectedPhase, isoInstant, location) => {
  expect(getSkyPhase(createToday(isoInstant, location))).toBe(expectedPhase);
});

test.each([
  ['before dawn', '2027-10-26', '03:00', 'brahma 04:24-05:12'],
  ['in the morning', '2027-10-26', '09:00', 'abhijit 11:36-12:24'],
  ['when the Shubh Choghadiya is in Rahu Kaal', '2027-10-26', '14:00', 'choghadiya 19:30-21:00'],
  ['on a Wednesday, which has no Abhijit', '2027-10-27', '09:30', 'choghadiya 10:30-12:00'],
  ['on a Friday, when Rahu Kaal ends at noon', '2027-10-29', '09:00', 'abhijit 12:00-12:24'],
])('the next auspicious period %s', (_, date, time, expected) => {
  const period = findAuspiciousPeriod(createTwelveHourPanchang(date), parseIstTime(date, time));

  expect(`${period.id} ${formatIstRange(period)}`).toBe(expected);
});

test.each([1, 2, 3, 4, 5, 6, 7])('the catalog has all four shortcuts of weekday %i', (weekday) => {
  expect(listShortcuts(weekday, readBundledCatalog().index.items)).toHaveLength(4);
});

test('a shortcut whose item is not in the index is omitted', () => {
  const items = readBundledCatalog().index.items.filter(({ id }) => id !== 'hanuman-aarti');

  expect(listShortcuts(2, items).map(({ path }) => path)).toEqual([
    '/pooja/tuesday-hanuman',
    '/counter/hanuman-mantra',
    '/reader/hanuman-chalisa',
  ]);
});
