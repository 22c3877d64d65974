/**
 * The yaml package resolves to an ES module in the React Native environment.
 *
 * @jest-environment node
 */
import type { DateRule } from '@/catalog/types';
import { countDaysBetween, parseIsoDate } from '@/time/zoned-time';
import { readFestival, readFestivals } from '@test/fixtures/festival-schedules';
import { APIA, HONOLULU, NEW_DELHI, TORONTO, TROMSO } from '@test/fixtures/panchang-locations';

import { calculateFestivalDates } from '.';

const festivals = readFestivals();

function calculateDates(festivalId: string, year: number, location = NEW_DELHI): string[] {
  return calculateFestivalDates(readFestival(festivalId).dateRule, year, location);
}

test.each([
  ['makar-sankranti', '2022-01-14', 'the ingress precedes sunset'],
  ['makar-sankranti', '2027-01-15', 'the ingress follows sunset'],
  ['holi', '2021-03-29', 'offsetDays'],
  ['vasant-panchami', '2020-01-29', 'tieBreak first'],
  ['ram-navami', '2024-04-17', 'tieBreak second'],
  ['diwali', '2024-10-31', 'tieBreak larger'],
  ['raksha-bandhan', '2022-08-11', 'ends_soon_after_sunrise'],
  ['dhanteras', '2016-10-28', 'lasts_past_next_sunset'],
  ['janmashtami', '2016-08-25', 'nakshatra_on_next_day'],
  ['dussehra', '2022-10-05', 'nakshatra_on_next_day with a late start'],
  ['holika-dahan', '2026-03-03', 'late_bhadra'],
  ['sharad-navratri', '2020-10-17', 'the adhika month is skipped'],
])('%s is on %s in New Delhi: %s', (festivalId, expectedDate) => {
  expect(calculateDates(festivalId, parseIsoDate(expectedDate).year)).toEqual([expectedDate]);
});

test('Karwa Chauth 2023 is a day earlier in Toronto than in New Delhi', () => {
  expect(calculateDates('karwa-chauth', 2023, NEW_DELHI)).toEqual(['2023-11-01']);
  expect(calculateDates('karwa-chauth', 2023, TORONTO)).toEqual(['2023-10-31']);
});

test('the rules give at least 99% of the published dates in the catalog', () => {
  const matches = festivals.flatMap(({ dateRule, publishedDates }) =>
    publishedDates.map((date) =>
      calculateFestivalDates(dateRule, parseIsoDate(date).year, NEW_DELHI).includes(date),
    ),
  );

  expect(matches.filter(Boolean).length / matches.length).toBeGreaterThanOrEqual(0.99);
});

test.each([TROMSO, APIA, HONOLULU])(
  'every festival has one date in $tz, within two days of its date in New Delhi',
  (location) => {
    const mismatches = festivals.filter(({ dateRule }) => {
      const [delhiDate = ''] = calculateFestivalDates(dateRule, 2027, NEW_DELHI);
      const dates = calculateFestivalDates(dateRule, 2027, location);
      const isDistant = (date: string) => Math.abs(countDaysBetween(delhiDate, date)) > 2;
      return dates.length !== 1 || dates.some(isDistant);
    });

    expect(mismatches.map(({ id }) => id)).toEqual([]);
  },
);

describe('an observance near 1 January', () => {
  const paushaEkadashi: DateRule = {
    type: 'tithi',
    amantaMonth: 10,
    tithi: 11,
    window: 'sunrise',
    tieBreak: 'second',
  };

  test('can fall twice in a year', () => {
    const dates = calculateFestivalDates(paushaEkadashi, 2025, NEW_DELHI);

    expect(dates).toEqual(['2025-01-10', '2025-12-30']);
  });

  test('can be absent from a year', () => {
    expect(calculateFestivalDates(paushaEkadashi, 2026, NEW_DELHI)).toEqual([]);
  });
});

test('a festival of the kshaya month Magha of 1983 still has a date', () => {
  expect(calculateDates('vasant-panchami', 1983)).toHaveLength(1);
});

test('an incomplete rule names the missing field', () => {
  expect(() => calculateFestivalDates({ type: 'solar' }, 2027, NEW_DELHI)).toThrow(
    'dateRule: type "solar" requires solarLongitude',
  );
});

test('rejects a year that is not an integer', () => {
  expect(() => calculateDates('diwali', 2027.5)).toThrow('year must be an integer');
});
