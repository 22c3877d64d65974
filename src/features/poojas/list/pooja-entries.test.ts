import { findNextWeekdayDate, sortEntries, splitIntoRows } from './pooja-entries';

function createEntry(id: string, { date = undefined, ...fields } = {}) {
  return {
    item: { id, title: { en: id, hi: id }, deity: 'shiva', durationMin: 20, ...fields },
    date,
  };
}

const listIds = (entries) => entries.map(({ item }) => item.id);

test("daily poojas begin with Ganesha's, then run from the shortest", () => {
  const entries = [
    createEntry('long', { durationMin: 35 }),
    createEntry('short', { durationMin: 8 }),
    createEntry('ganesha', { deity: 'ganesha' }),
  ];

  expect(listIds(sortEntries(entries, 'daily', 'en'))).toEqual(['ganesha', 'short', 'long']);
});

test('festival poojas are in date order, and one without a date is last', () => {
  const entries = [
    createEntry('absent'),
    createEntry('january', { date: '2028-01-15' }),
    createEntry('october', { date: '2027-10-29' }),
  ];

  expect(listIds(sortEntries(entries, 'festival', 'en'))).toEqual(['october', 'january', 'absent']);
});

test("life events are in the alphabetical order of the user's language", () => {
  const entries = [
    createEntry('bhoomi', { title: { en: 'Bhoomi Pooja', hi: 'भूमि पूजन' } }),
    createEntry('griha', { title: { en: 'Griha Pravesh', hi: 'गृह प्रवेश' } }),
  ];

  expect(listIds(sortEntries(entries, 'life_event', 'hi'))).toEqual(['griha', 'bhoomi']);
});

test.each([
  [2, '2027-10-26'],
  [7, '2027-10-31'],
  [1, '2027-11-01'],
])('on Tuesday 26 October, weekday %i next falls on %s', (weekday, expectedDate) => {
  expect(findNextWeekdayDate(weekday, '2027-10-26')).toBe(expectedDate);
});

test('an odd number of entries leaves a shorter last row', () => {
  const entries = ['first', 'second', 'third'].map((id) => createEntry(id));

  expect(splitIntoRows(entries, 2).map(listIds)).toEqual([['first', 'second'], ['third']]);
});
