import type { TimeOfDay } from '@/catalog/types';
import { MS_PER_MINUTE } from '@/time/zoned-time';
import { TORONTO, TROMSO, VARANASI } from '@test/fixtures/panchang-locations';
import { formatIstRange, parseIstTime } from '@test/fixtures/panchang-times';

import {
  getCachedPanchang,
  getRahuKaal,
  hasOverlap,
  suggestPoojaWindow,
  type PoojaTiming,
} from '.';
import { listIntegers } from './arithmetic';

/** In Varanasi: sunrise 06:02, Abhijit 11:19-12:04, Rahu Kaal 14:31-15:56, sunset 17:21. */
const TUESDAY = '2027-10-26';
const WEDNESDAY = '2027-10-27';

function suggestVaranasiWindow(timing: Partial<PoojaTiming>, date: string, time: string) {
  const nowMs = parseIstTime(date, time);
  return suggestPoojaWindow({ timeOfDay: 'any', durationMin: 20, ...timing }, nowMs, VARANASI);
}

test('a pooja for any time prefers Abhijit', () => {
  const window = suggestVaranasiWindow({}, TUESDAY, '08:00');

  expect([window?.reason, formatIstRange(window)]).toEqual(['abhijit', '11:19-12:04']);
});

test('a pooja for any time takes a good Choghadiya after Abhijit', () => {
  const window = suggestVaranasiWindow({}, TUESDAY, '12:15');

  expect([window?.reason, formatIstRange(window)]).toEqual(['choghadiya', '12:15-13:06']);
});

test('a good Choghadiya in Rahu Kaal is skipped', () => {
  expect(suggestVaranasiWindow({}, TUESDAY, '14:00')?.reason).toBe('pradosha');
});

test('a window ends where Rahu Kaal starts', () => {
  const window = suggestVaranasiWindow({ timeOfDay: 'afternoon' }, TUESDAY, '13:00');

  expect(formatIstRange(window)).toBe('13:00-14:31');
});

test('a midday pooja on Wednesday takes madhyahna', () => {
  const window = suggestVaranasiWindow({ timeOfDay: 'midday' }, WEDNESDAY, '08:00');

  expect(window).toMatchObject({ date: WEDNESDAY, reason: 'madhyahna' });
});

test('a morning pooja moves to the next day after noon', () => {
  const window = suggestVaranasiWindow({ timeOfDay: 'morning' }, TUESDAY, '13:00');

  expect(window).toMatchObject({ date: WEDNESDAY, reason: 'morning' });
});

test('a weekly pooja whose window has passed moves to the next week', () => {
  const window = suggestVaranasiWindow({ timeOfDay: 'morning', weekday: 2 }, TUESDAY, '13:00');

  expect(window?.date).toBe('2027-11-02');
});

test('a pooja longer than its part of the day starts inside it and overruns', () => {
  const window = suggestVaranasiWindow({ timeOfDay: 'sunrise', durationMin: 90 }, TUESDAY, '04:00');

  expect(formatIstRange(window)).toBe('06:01-07:31');
});

test('nishita after midnight belongs to the previous date', () => {
  const nowMs = Date.parse('2027-08-25T00:30:00-04:00');

  const window = suggestPoojaWindow({ timeOfDay: 'midnight', durationMin: 30 }, nowMs, TORONTO);

  expect(window).toMatchObject({ date: '2027-08-24', reason: 'nishita' });
});

test('polar night has no window', () => {
  const nowMs = Date.parse('2027-12-10T09:00:00+01:00');

  expect(suggestPoojaWindow({ timeOfDay: 'any', durationMin: 20 }, nowMs, TROMSO)).toBeNull();
});

test.each<TimeOfDay>([
  'sunrise',
  'morning',
  'midday',
  'afternoon',
  'evening',
  'midnight',
  'moonrise',
  'any',
])('throughout a week, a window for %s is not past, too short or in Rahu Kaal', (timeOfDay) => {
  const durationMin = 45;
  const instantsMs = listIntegers(0, 104).map(
    (step) => Date.UTC(2027, 10, 3) + step * 97 * MS_PER_MINUTE,
  );

  const failedInstantsMs = instantsMs.filter((nowMs) => {
    const window = suggestPoojaWindow({ timeOfDay, durationMin }, nowMs, TORONTO);
    const rahuKaal = window && getRahuKaal(getCachedPanchang(window.date, TORONTO));
    if (!window || !rahuKaal) return true;
    const isTooShort = window.endMs - window.startMs < durationMin * MS_PER_MINUTE;
    return window.startMs < nowMs || isTooShort || hasOverlap(window, rahuKaal);
  });

  expect(failedInstantsMs).toEqual([]);
});
