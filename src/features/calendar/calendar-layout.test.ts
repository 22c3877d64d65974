import { getMonthStart, getWeekStart, listMonthDates, splitIntoWeeks } from './calendar-dates';
import { hasBoxOverlap, layoutArcLabels } from './day/sun-arc-layout';

test.each(['2027-12-26', '2028-01-01'])('the week of %s begins on Sunday 26 December', (date) => {
  expect(getWeekStart(date)).toBe('2027-12-26');
});

test('the month after 31 January is February', () => {
  expect(getMonthStart('2028-01-31', 1)).toBe('2028-02-01');
});

test('a leap February has 29 dates', () => {
  expect(listMonthDates('2028-02-01').at(-1)).toBe('2028-02-29');
});

test('each date of a month lies under its weekday', () => {
  const weeks = splitIntoWeeks('2027-10-01', listMonthDates('2027-10-01'));

  expect(weeks.at(0)).toEqual([null, null, null, null, null, '2027-10-01', '2027-10-02']);
  expect(weeks.at(-1)).toEqual(['2027-10-31', null, null, null, null, null, null]);
});

describe('sun arc labels', () => {
  const NARROW_WIDTH = 320;

  test.each([2, 3, 4, 6, 7, 8])(
    'Rahu Kaal in part %i stays on screen and clear of Abhijit',
    (partNumber) => {
      const fractions = { rahuKaal: (partNumber - 0.5) / 8, abhijit: 0.5, now: null };

      const { rahuKaal, abhijit } = layoutArcLabels(fractions, NARROW_WIDTH);

      expect(hasBoxOverlap(rahuKaal, abhijit)).toBe(false);
      expect(rahuKaal.left).toBeGreaterThanOrEqual(0);
      expect(rahuKaal.left + rahuKaal.width).toBeLessThanOrEqual(NARROW_WIDTH);
    },
  );

  test.each([
    [0.25, true],
    [0.5, false],
    [0.8, false],
  ])('"Now" at %f of a Tuesday is shown: %s', (now, isShown) => {
    const labels = layoutArcLabels({ rahuKaal: 6.5 / 8, abhijit: 0.5, now }, NARROW_WIDTH);

    expect(labels.now !== null).toBe(isShown);
  });
});
