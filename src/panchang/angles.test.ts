import { calculateMoonElongationDeg } from '.';

test('the elongation is 180° at the full moon of a total lunar eclipse', () => {
  expect(calculateMoonElongationDeg(Date.parse('2025-09-07T18:09:00Z'))).toBeCloseTo(180, 1);
});
