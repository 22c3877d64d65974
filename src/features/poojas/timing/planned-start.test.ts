import { resolvePlannedStartMs } from './planned-start';

const NOW_MS = Date.parse('2027-11-06T09:41:00-04:00');

test.each([
  ['a later time is today', { hour: 18, minute: 30 }, '2027-11-06T18:30:00-04:00'],
  ['the current minute is now', { hour: 9, minute: 41 }, '2027-11-06T09:41:00-04:00'],
  [
    'a past time is tomorrow, across a clock change',
    { hour: 7, minute: 0 },
    '2027-11-07T07:00:00-05:00',
  ],
])('%s', (_title, time, expectedInstant) => {
  expect(resolvePlannedStartMs(time, NOW_MS, 'America/Toronto')).toBe(Date.parse(expectedInstant));
});
