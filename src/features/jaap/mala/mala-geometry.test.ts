import { BEAD_POSITIONS, getCountedBeadCount } from './mala-geometry';

test('the mala has 108 beads, each one bead width from the next', () => {
  const distances = BEAD_POSITIONS.slice(1).map(({ x, y }, index) =>
    Math.round(Math.hypot(x - BEAD_POSITIONS[index].x, y - BEAD_POSITIONS[index].y)),
  );

  expect(distances).toEqual(Array(107).fill(18));
});

test('a finished mala stays full until the next count', () => {
  expect([0, 1, 108, 109, 216].map(getCountedBeadCount)).toEqual([0, 1, 108, 1, 108]);
});
