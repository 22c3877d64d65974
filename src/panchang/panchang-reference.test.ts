import { readFileSync } from 'node:fs';

import { calculatePanchang, type GeoLocation, type LunarMonth, type PanchangElement } from '.';

const HORIZON_EVENTS = ['sunrise', 'sunset', 'nextSunrise', 'moonrise'] as const;
const ELEMENTS: PanchangElement[] = ['tithi', 'nakshatra', 'yoga', 'karana'];
const TOLERANCE_MS = 15_000;

/** Computed with Swiss Ephemeris 2.10.03. Instants are ISO 8601, rounded to the second. */
type ReferenceRow = GeoLocation &
  LunarMonth &
  Record<(typeof HORIZON_EVENTS)[number], string | null> &
  Record<PanchangElement, { index: number; end: string }[]> & { city: string; date: string };

const cases = readFileSync('test/fixtures/panchang.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line) as ReferenceRow)
  .map((expected) => ({ expected, actual: calculatePanchang(expected.date, expected) }));

function listMismatches(isMatch: (testCase: (typeof cases)[number]) => boolean): string[] {
  return cases
    .filter((testCase) => !isMatch(testCase))
    .map(({ expected }) => `${expected.city} ${expected.date}`);
}

function isWithinTolerance(actualMs: number | null, expected: string | null): boolean {
  if (actualMs === null || expected === null) return actualMs === expected;
  return Math.abs(actualMs - Date.parse(expected)) <= TOLERANCE_MS;
}

function joinIndices(segments: { index: number }[]): string {
  return segments.map(({ index }) => index).join();
}

test('the reference table has 400 rows', () => {
  expect(cases).toHaveLength(400);
});

test.each(HORIZON_EVENTS)('every %s is within 15 s, or absent as in the reference', (event) => {
  const mismatches = listMismatches(({ actual, expected }) =>
    isWithinTolerance(actual[event], expected[event]),
  );

  expect(mismatches).toEqual([]);
});

test.each(ELEMENTS)('every %s index matches', (element) => {
  const mismatches = listMismatches(
    ({ actual, expected }) => joinIndices(actual[element]) === joinIndices(expected[element]),
  );

  expect(mismatches).toEqual([]);
});

test.each(ELEMENTS)('every %s ends within 15 s of the reference', (element) => {
  const mismatches = listMismatches(({ actual, expected }) =>
    expected[element].every(({ end }, index) =>
      isWithinTolerance(actual[element][index]?.endMs ?? null, end),
    ),
  );

  expect(mismatches).toEqual([]);
});

test.each(['amantaMonth', 'isAdhika', 'vikramSamvat'] as const)('every %s matches', (field) => {
  expect(listMismatches(({ actual, expected }) => actual[field] === expected[field])).toEqual([]);
});
