/**
 * The yaml package resolves to an ES module in the React Native environment.
 *
 * @jest-environment node
 */
import { readFestival } from '@test/fixtures/festival-schedules';
import { HONOLULU, NEW_DELHI, TORONTO, TROMSO } from '@test/fixtures/panchang-locations';

import { listIntegers } from './arithmetic';
import { calculateDayWindow } from './day-window';
import { resolveFestivalDates } from './festival-dates';
import { calculateFestivalWindow } from './festival-window';
import { getKaranaNameIndex } from './karana';
import { calculatePanchang } from './panchang';
import { calculateSegments } from './segments';

const VISHTI_NAME_INDEX = 7;
const PURNIMA_BHADRA_KARANA = 29;

function calculateDelhiWindow(festivalId: string, date: string) {
  return calculateFestivalWindow(readFestival(festivalId), date, NEW_DELHI);
}

function getSegmentEndMs(date: string, element: 'tithi' | 'karana', index: number): number {
  return calculatePanchang(date, NEW_DELHI)[element].find((segment) => segment.index === index)
    .endMs;
}

test("Diwali's Pradosh ends when Amavasya does", () => {
  const date = '2027-10-29';

  expect(calculateDelhiWindow('diwali', date)).toEqual({
    startMs: calculatePanchang(date, NEW_DELHI).sunset,
    endMs: expect.closeTo(getSegmentEndMs(date, 'tithi', 30), -3),
    dayWindow: 'pradosha',
    constraint: 'tithi',
  });
});

test("Vasant Panchami's morning begins when Panchami does", () => {
  const { startMs } = calculateDelhiWindow('vasant-panchami', '2025-02-02');

  expect(startMs).toBeCloseTo(getSegmentEndMs('2025-02-02', 'tithi', 4), -3);
});

test.each([
  ['the tithi covers it', 'diwali', '2025-10-20', 'pradosha'],
  ['the tithi at sunrise holds all day', 'hanuman-jayanti', '2023-04-06', 'purvahna'],
  ['the rite is fixed at midnight', 'janmashtami', '2027-08-25', 'nishita'],
  ['it is an instant', 'karwa-chauth', '2023-11-01', 'moonrise'],
  ['Purnima ends before the bonfire', 'holika-dahan', '2023-03-07', 'pradosha'],
  ['Bhadra ends before it', 'raksha-bandhan', '2024-08-19', 'aparahna'],
])('the part of the day stays whole when %s', (_, festivalId, date, dayWindow) => {
  expect(calculateDelhiWindow(festivalId, date)).toEqual({
    ...calculateDayWindow(dayWindow, date, NEW_DELHI),
    dayWindow,
    constraint: null,
  });
});

test.each([
  ['holika-dahan', '2024-03-24'],
  ['raksha-bandhan', '2023-08-30'],
])('%s on %s waits until Bhadra ends', (festivalId, date) => {
  expect(calculateDelhiWindow(festivalId, date)).toMatchObject({
    startMs: expect.closeTo(getSegmentEndMs(date, 'karana', PURNIMA_BHADRA_KARANA), -3),
    dayWindow: null,
    constraint: 'bhadra',
  });
});

test('Raksha Bandhan moves to the morning when Purnima ends before the afternoon', () => {
  const date = '2025-08-09';

  expect(calculateDelhiWindow('raksha-bandhan', date)).toMatchObject({
    startMs: calculatePanchang(date, NEW_DELHI).sunrise,
    endMs: expect.closeTo(getSegmentEndMs(date, 'tithi', 15), -3),
  });
});

test.each(['holika-dahan', 'raksha-bandhan'])('%s is never timed in Bhadra', (festivalId) => {
  const festival = readFestival(festivalId);
  const karanaNameIndexes = [NEW_DELHI, TORONTO, HONOLULU].flatMap((location) =>
    listIntegers(2020, 2040).flatMap((year) => {
      const [date] = resolveFestivalDates(festival, year, location);
      const { startMs, endMs } = calculateFestivalWindow(festival, date, location);
      const karanas = calculateSegments('karana', { startMs: startMs + 1000, endMs });
      return karanas.map(({ index }) => getKaranaNameIndex(index));
    }),
  );

  expect(karanaNameIndexes).not.toContain(VISHTI_NAME_INDEX);
});

test('a festival without a part of the day has no window', () => {
  expect(calculateDelhiWindow('holi', '2027-03-22')).toBeNull();
});

test('there is no window in polar night', () => {
  expect(calculateFestivalWindow(readFestival('gita-jayanti'), '2027-12-09', TROMSO)).toBeNull();
});
