import { TROMSO } from '@test/fixtures/panchang-locations';
import { createTwelveHourPanchang, formatIstRange } from '@test/fixtures/panchang-times';

import { calculatePanchang, getGulikaKaal, getRahuKaal, getYamaganda } from '.';

describe.each([
  ['Monday', '2027-01-04', '07:30-09:00', '10:30-12:00', '13:30-15:00'],
  ['Tuesday', '2027-01-05', '15:00-16:30', '09:00-10:30', '12:00-13:30'],
  ['Wednesday', '2027-01-06', '12:00-13:30', '07:30-09:00', '10:30-12:00'],
  ['Thursday', '2027-01-07', '13:30-15:00', '06:00-07:30', '09:00-10:30'],
  ['Friday', '2027-01-08', '10:30-12:00', '15:00-16:30', '07:30-09:00'],
  ['Saturday', '2027-01-09', '09:00-10:30', '13:30-15:00', '06:00-07:30'],
  ['Sunday', '2027-01-10', '16:30-18:00', '12:00-13:30', '15:00-16:30'],
])('%s', (_weekday, date, rahuKaal, yamaganda, gulikaKaal) => {
  const panchang = createTwelveHourPanchang(date);

  test(`Rahu Kaal is ${rahuKaal}`, () => {
    expect(formatIstRange(getRahuKaal(panchang))).toBe(rahuKaal);
  });

  test(`Yamaganda is ${yamaganda}`, () => {
    expect(formatIstRange(getYamaganda(panchang))).toBe(yamaganda);
  });

  test(`Gulika Kaal is ${gulikaKaal}`, () => {
    expect(formatIstRange(getGulikaKaal(panchang))).toBe(gulikaKaal);
  });
});

test.each([getRahuKaal, getYamaganda, getGulikaKaal])('%p is null in polar night', (getKaal) => {
  expect(getKaal(calculatePanchang('2027-12-21', TROMSO))).toBeNull();
});
