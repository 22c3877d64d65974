import { addDays } from '@/time/zoned-time';
import { readBundledCatalog } from '@test/data-assets';

import { chooseDailyShloka } from './daily-shloka';

const LONG_SHLOKA_IDS = [
  'dyauh-shanti-shloka',
  'purnamadah-shloka',
  'shantakaram-shloka',
  'ya-kundendu-shloka',
];

const bundledCatalog = readBundledCatalog();
const { items } = bundledCatalog.index;
const shlokas = items.filter(({ category }) => category === 'shloka');

function listChosenIds(dayCount: number) {
  return Array.from(
    { length: dayCount },
    (_, dayIndex) => chooseDailyShloka(items, bundledCatalog, addDays('2027-12-20', dayIndex)).id,
  );
}

test('every short shloka is chosen once before any repeats', () => {
  const expectedIds = shlokas.map(({ id }) => id).filter((id) => !LONG_SHLOKA_IDS.includes(id));

  expect(listChosenIds(expectedIds.length).sort()).toEqual(expectedIds.sort());
});

test.each(LONG_SHLOKA_IDS)('%s needs more than four lines and is never chosen', (id) => {
  expect(listChosenIds(shlokas.length)).not.toContain(id);
});

test('a shloka that is not bundled is never chosen', () => {
  const newShloka = { ...shlokas[0], id: 'new-shloka' };

  expect(chooseDailyShloka([newShloka], bundledCatalog, '2027-10-26')).toBeUndefined();
});
