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

test.each([
  ['a time is on that date', '2027-11-09', 18, '2027-11-09T18:00:00-05:00'],
  ['a time after midnight is in its night', '2027-11-09', 0, '2027-11-10T00:00:00-05:00'],
  ['a time is never in the past', '2027-11-06', 7, '2027-11-07T07:00:00-05:00'],
  ['a date a week ahead is ignored', '2027-11-13', 18, '2027-11-06T18:00:00-04:00'],
])('with a scheduled date, %s', (_title, scheduledDate, hour, expectedInstant) => {
  const startMs = resolvePlannedStartMs(
    { hour, minute: 0 },
    NOW_MS,
    'America/Toronto',
    scheduledDate,
  );

  expect(startMs).toBe(Date.parse(expectedInstant));
});
