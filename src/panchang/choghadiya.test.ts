import { addDays } from '@/time/zoned-time';
import { TROMSO } from '@test/fixtures/panchang-locations';
import { createTwelveHourPanchang, formatIstRange } from '@test/fixtures/panchang-times';

import { calculatePanchang, getDayChoghadiya, getNightChoghadiya } from '.';

const SUNDAY = '2027-01-03';
/** The names of the Sun, Venus, Mercury, Moon, Saturn, Jupiter and Mars: the order of the horas. */
const HORA_ORDER = ['udveg', 'char', 'labh', 'amrit', 'kaal', 'shubh', 'rog'];

function listHoraNames(firstIndex: number, stride: number) {
  return Array.from({ length: 8 }, (_, index) => HORA_ORDER[(firstIndex + index * stride) % 7]);
}

describe.each([0, 1, 2, 3, 4, 5, 6])('%d days after Sunday', (dayCount) => {
  const panchang = createTwelveHourPanchang(addDays(SUNDAY, dayCount));
  const sunriseHoraIndex = dayCount * 24;

  test('the day starts with the hora of sunrise and advances by one', () => {
    const names = getDayChoghadiya(panchang).map(({ name }) => name);

    expect(names).toEqual(listHoraNames(sunriseHoraIndex, 1));
  });

  test('the night starts with the hora of sunset and advances by five', () => {
    const names = getNightChoghadiya(panchang).map(({ name }) => name);

    expect(names).toEqual(listHoraNames(sunriseHoraIndex + 12, 5));
  });
});

test('the night periods run from sunset to the next sunrise', () => {
  const ranges = getNightChoghadiya(createTwelveHourPanchang(SUNDAY)).map(formatIstRange);

  expect([ranges[0], ranges[7]]).toEqual(['18:00-19:30', '04:30-06:00']);
});

test('only the period that coincides with Rahu Kaal is flagged', () => {
  const periods = getDayChoghadiya(createTwelveHourPanchang('2027-01-05'));

  expect(periods.filter(({ isRahuKaal }) => isRahuKaal)).toMatchObject([
    { name: 'shubh', rating: 'good' },
  ]);
});

test('polar night has no Choghadiya', () => {
  const panchang = calculatePanchang('2027-12-21', TROMSO);

  expect([...getDayChoghadiya(panchang), ...getNightChoghadiya(panchang)]).toEqual([]);
});

test('a date with two sunrises has no night Choghadiya', () => {
  const vorkuta = { lat: 67.5, lon: 64, tz: 'Europe/Moscow' };

  expect(getNightChoghadiya(calculatePanchang('2027-05-22', vorkuta))).toEqual([]);
});
