import { parseIstTime } from '@test/fixtures/panchang-times';

import { calculateLunarDate, getMonthNumber, getPaksha, getPakshaTithi } from '.';

const CHAITRA = 1;
const VAISHAKHA = 2;
const SHRAVANA = 5;
const BHADRAPADA = 6;

const calculateMorningLunarDate = (date: string) => calculateLunarDate(parseIstTime(date, '06:00'));

test.each([
  [1, 'shukla', 1],
  [15, 'shukla', 15],
  [16, 'krishna', 1],
  [30, 'krishna', 15],
])('tithi %d is %s %d', (tithi, expectedPaksha, expectedNumber) => {
  expect([getPaksha(tithi), getPakshaTithi(tithi)]).toEqual([expectedPaksha, expectedNumber]);
});

test('2025-04-20 is in purnimanta Vaishakha and amanta Chaitra', () => {
  const lunarDate = calculateMorningLunarDate('2025-04-20');

  expect(getMonthNumber(lunarDate, lunarDate.tithi, 'purnimanta')).toBe(VAISHAKHA);
  expect(getMonthNumber(lunarDate, lunarDate.tithi, 'amanta')).toBe(CHAITRA);
});

test.each([
  ['2023-07-10', 'krishna', SHRAVANA, false],
  ['2023-07-25', 'shukla', SHRAVANA, true],
  ['2023-08-08', 'krishna', SHRAVANA, true],
  ['2023-08-24', 'shukla', SHRAVANA, false],
  ['2023-09-07', 'krishna', BHADRAPADA, false],
])('%s is %s of purnimanta month %d, adhika: %s', (date, paksha, month, isAdhika) => {
  const lunarDate = calculateMorningLunarDate(date);

  expect(lunarDate).toMatchObject({ paksha, isAdhika });
  expect(getMonthNumber(lunarDate, lunarDate.tithi, 'purnimanta')).toBe(month);
});

test('purnimanta Chaitra begins in the old year', () => {
  const lunarDate = calculateMorningLunarDate('2025-03-20');

  expect(getMonthNumber(lunarDate, lunarDate.tithi, 'purnimanta')).toBe(CHAITRA);
  expect(lunarDate.vikramSamvat).toBe(2081);
});

test('the tithi, month and year change together at the new moon', () => {
  const before = calculateLunarDate(Date.parse('2025-03-29T10:56:00Z'));
  const after = calculateLunarDate(Date.parse('2025-03-29T11:00:00Z'));

  expect(before).toMatchObject({ tithi: 30, amantaMonth: 12, vikramSamvat: 2081 });
  expect(after).toMatchObject({ tithi: 1, amantaMonth: 1, vikramSamvat: 2082 });
});
