/**
 * The yaml package resolves to an ES module in the React Native environment.
 *
 * @jest-environment node
 */
import { createI18n } from '@/locales/i18n';
import { calculatePanchang } from '@/panchang';
import { readFestival } from '@test/fixtures/festival-schedules';
import { NEW_DELHI, TORONTO, TROMSO, VARANASI } from '@test/fixtures/panchang-locations';
import { createToday, parseIstTime } from '@test/fixtures/panchang-times';

import { findRahuKaalAt } from './day-periods';
import { findNextFestival } from './festival-occurrences';
import { createPanchangNames } from './panchang-names';
import { parseDateParameter } from './supported-dates';

function createNames(language, monthSystem = 'purnimanta') {
  return createPanchangNames(createI18n(language).getFixedT(language, 'panchang'), monthSystem);
}

describe('names', () => {
  test.each([
    ['2025-04-20', 'purnimanta', 'Vaishakha'],
    ['2025-04-20', 'amanta', 'Chaitra'],
    ['2026-06-05', 'purnimanta', 'Adhika Jyeshtha'],
  ])('%s in the %s system is in %s', (date, monthSystem, expected) => {
    const panchang = calculatePanchang(date, NEW_DELHI);

    expect(createNames('en', monthSystem).getMonthName(panchang, panchang.tithi[0].index)).toBe(
      expected,
    );
  });

  test.each([
    ['tithi', 1, 'प्रतिपदा'],
    ['tithi', 15, 'पूर्णिमा'],
    ['tithi', 29, 'चतुर्दशी'],
    ['tithi', 30, 'अमावस्या'],
    ['nakshatra', 27, 'रेवती'],
    ['yoga', 27, 'वैधृति'],
    ['karana', 1, 'किंस्तुघ्न'],
    ['karana', 29, 'विष्टि (भद्रा)'],
  ])('%s %i is %s', (element, index, expected) => {
    expect(createNames('hi').getSegmentName(element, index)).toBe(expected);
  });
});

describe('findRahuKaalAt', () => {
  test.each([
    ['14:31', false],
    ['14:32', true],
    ['15:56', true],
    ['15:57', false],
  ])('at %s on a Tuesday in Varanasi: %s', (time, isExpected) => {
    expect(findRahuKaalAt(parseIstTime('2027-10-26', time), VARANASI) !== null).toBe(isExpected);
  });

  test('finds none at any hour of polar night', () => {
    const instants = Array.from({ length: 24 }, (_, hour) => Date.UTC(2027, 11, 15, hour));

    expect(instants.filter((instantMs) => findRahuKaalAt(instantMs, TROMSO))).toEqual([]);
  });
});

describe('findNextFestival', () => {
  test.each([
    ['Toronto', '2023-10-31', TORONTO],
    ['no location', '2023-11-01', null],
  ])('Karwa Chauth for %s is on %s', (_, expectedDate, location) => {
    const today = createToday('2023-10-20T12:00:00Z', location);

    expect(findNextFestival([readFestival('karwa-chauth')], today).date).toBe(expectedDate);
  });

  test.each([
    ['00:10', '2027-08-25'],
    ['01:00', '2028-08-13'],
  ])('at %s after the midnight pooja began, Janmashtami is that of %s', (time, expectedDate) => {
    const today = createToday(`2027-08-26T${time}:00+05:30`, VARANASI);

    expect(findNextFestival([readFestival('janmashtami')], today).date).toBe(expectedDate);
  });
});

test.each([
  [undefined],
  ['2027-02-30'],
  ['tomorrow'],
  ['9999-12-31'],
  [['2027-01-01', '2027-01-02']],
])('the date parameter %j is ignored', (value) => {
  expect(parseDateParameter(value)).toBeNull();
});
