import { loadBundledIndex } from '@/catalog/bundled-catalog';
import { addDays } from '@/time/zoned-time';

import { chooseDailyShloka } from './daily-shloka';

const { items } = loadBundledIndex();

test('every stored shloka has its day before any repeats', () => {
  const shlokaIds = items.filter(({ category }) => category === 'shloka').map(({ id }) => id);
  const storedItemIds = new Set(items.map(({ id }) => id));

  const chosenIds = shlokaIds.map(
    (_, dayIndex) => chooseDailyShloka(items, storedItemIds, addDays('2027-12-20', dayIndex)).id,
  );

  expect(chosenIds.sort()).toEqual(shlokaIds.sort());
});

test('a shloka that is not on the device is never chosen', () => {
  const shloka = chooseDailyShloka(items, new Set(['karagre-shloka']), '2027-10-26');

  expect(shloka.id).toBe('karagre-shloka');
});
