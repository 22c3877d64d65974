import { countDaysBetween } from '@/time/zoned-time';
import { APIA, HONOLULU, NEW_DELHI, TROMSO } from '@test/fixtures/panchang-locations';

import { calculateEkadashiDates, calculateEkadashis } from '.';

const delhiEkadashis = [2024, 2026].flatMap((year) => calculateEkadashis(year, NEW_DELHI));

test.each([
  ['nirjala', '2024-06-18', 'the second of two sunrises'],
  ['yogini', '2026-07-10', 'Ekadashi contains no sunrise'],
  ['papankusha', '2024-10-13', 'Dwadashi contains no sunrise'],
  ['padmini', '2026-05-27', 'Shukla paksha of an adhika month'],
  ['parama', '2026-06-11', 'Krishna paksha of an adhika month'],
])('%s Ekadashi is on %s: %s', (id, date) => {
  expect(delhiEkadashis).toContainEqual({ id, date });
});

test.each([NEW_DELHI, TROMSO, APIA, HONOLULU])(
  'consecutive Ekadashis in $tz are 13 to 17 days apart, across years too',
  (location) => {
    const dates = [2025, 2026].flatMap((year) => calculateEkadashiDates(year, location));

    const gaps = dates.slice(1).map((date, index) => countDaysBetween(dates[index] ?? '', date));

    expect(dates).toHaveLength(49);
    expect(gaps.filter((dayCount) => dayCount < 13 || dayCount > 17)).toEqual([]);
  },
);
