/**
 * The yaml package resolves to an ES module in the React Native environment.
 *
 * @jest-environment node
 */
import { readFestival, readFestivals } from '@test/fixtures/festival-schedules';
import { APIA, HONOLULU, NEW_DELHI, TORONTO } from '@test/fixtures/panchang-locations';

import {
  findFestivalsBetween,
  findUpcomingFestivals,
  resolveFestivalDates,
  type FestivalOccurrence,
} from '.';

const festivals = ['makar-sankranti', 'diwali', 'dhanteras', 'gita-jayanti'].map(readFestival);
/** Its published date differs from that of the rule, so that a result shows which was used. */
const rescheduledDiwali = { ...readFestival('diwali'), publishedDates: ['2027-11-20'] };

function formatOccurrence({ festival, date }: FestivalOccurrence<{ id: string }>): string {
  return `${date} ${festival.id}`;
}

describe('resolveFestivalDates', () => {
  test.each(['Asia/Kolkata', 'Asia/Calcutta'])('uses the published date in %s', (tz) => {
    const dates = resolveFestivalDates(rescheduledDiwali, 2027, { ...NEW_DELHI, tz });

    expect(dates).toEqual(['2027-11-20']);
  });

  test('uses the rule in a year without a published date', () => {
    expect(resolveFestivalDates(rescheduledDiwali, 2028, NEW_DELHI)).toEqual(['2028-10-17']);
  });

  test('uses the rule outside India', () => {
    expect(resolveFestivalDates(rescheduledDiwali, 2027, TORONTO)).toEqual(['2027-10-28']);
  });
});

describe('findFestivalsBetween', () => {
  test('includes both bounds', () => {
    const occurrences = findFestivalsBetween(festivals, '2027-10-27', '2027-10-29', NEW_DELHI);

    expect(occurrences.map(formatOccurrence)).toEqual([
      '2027-10-27 dhanteras',
      '2027-10-29 diwali',
    ]);
  });
});

describe('findUpcomingFestivals', () => {
  test('starts with a festival on fromDate and continues into the next year', () => {
    const upcoming = findUpcomingFestivals(festivals, '2027-10-29', NEW_DELHI, 3);

    expect(upcoming.map(formatOccurrence)).toEqual([
      '2027-10-29 diwali',
      '2027-12-09 gita-jayanti',
      '2028-01-15 makar-sankranti',
    ]);
  });

  test('finds a published date that is far from the date of the rule', () => {
    const upcoming = findUpcomingFestivals([rescheduledDiwali], '2027-10-01', NEW_DELHI, 1);

    expect(upcoming.map(formatOccurrence)).toEqual(['2027-11-20 diwali']);
  });

  test('finds an occurrence 13 lunations after the previous one', () => {
    const upcoming = findUpcomingFestivals([readFestival('diwali')], '2028-10-18', NEW_DELHI, 1);

    expect(upcoming.map(formatOccurrence)).toEqual(['2029-11-05 diwali']);
  });

  test('lists each festival once when limit exceeds their number', () => {
    expect(findUpcomingFestivals(festivals, '2027-10-20', NEW_DELHI, 10)).toHaveLength(4);
  });

  test.each([APIA, HONOLULU])('agrees with the dates of the whole year in $tz', (location) => {
    const allFestivals = readFestivals();

    const upcoming = findUpcomingFestivals(allFestivals, '2029-01-01', location, Infinity);

    const expected = findFestivalsBetween(allFestivals, '2029-01-01', '2029-12-31', location);
    expect(upcoming.map(formatOccurrence)).toEqual(expected.map(formatOccurrence));
  });
});
