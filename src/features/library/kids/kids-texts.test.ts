import { readBundledCatalog } from '@test/data-assets';

import { findPrayerForHour, groupKidsTexts } from './kids-texts';

const { items } = readBundledCatalog().index;
const { dailyPrayers, aartis, otherPrayers } = groupKidsTexts(items);

test('every text for children is in exactly one group', () => {
  const groupedItems = [...dailyPrayers.map(({ item }) => item), ...aartis, ...otherPrayers];
  const listIds = (texts) => texts.map(({ id }) => id).sort();

  expect(listIds(groupedItems)).toEqual(listIds(items.filter(({ isKids }) => isKids)));
});

test('the daily prayers run from waking to bedtime, one for each occasion', () => {
  const occasions = dailyPrayers.map(({ occasion }) => occasion);

  expect(occasions).toEqual(['waking', 'bathing', 'study', 'meal', 'lamp', 'bedtime']);
});

test.each([
  [1, 'bedtime'],
  [6, 'waking'],
  [13, 'meal'],
  [18, 'lamp'],
  [21, 'bedtime'],
])('at hour %i the featured prayer is for %s', (hour, expectedOccasion) => {
  expect(findPrayerForHour(dailyPrayers, hour).occasion).toBe(expectedOccasion);
});
