import { calculateEndMargin, calculateLineOffset, calculateScrollOffset } from './scroll-offset';

describe('calculateScrollOffset', () => {
  test('keeps a target that fits at its top', () => {
    expect(calculateScrollOffset({ y: 50, height: 280 }, 300, 1)).toBe(50);
  });

  test.each([0, 0.2, 0.5, 0.77, 1])('shows the point %f of a tall target', (fraction) => {
    const offset = calculateScrollOffset({ y: 50, height: 1000 }, 300, fraction);

    const positionInViewport = 50 + 1000 * fraction - offset;
    expect(positionInViewport).toBeGreaterThanOrEqual(0);
    expect(positionInViewport).toBeLessThanOrEqual(300);
  });
});

test.each([
  ['fits without scrolling', { y: 100, height: 200 }, 0],
  ['is shorter than the viewport', { y: 150, height: 260 }, 40],
  ['is taller than the viewport', { y: 150, height: 500 }, 0],
])('the end margin of a last target that %s', (_, lastTarget, expectedMargin) => {
  expect(calculateEndMargin(lastTarget, 300)).toBe(expectedMargin);
});

test.each([
  ['lines that are visible from the top', { y: 100, height: 150 }, 1, 0],
  ['lines that fit but end below the viewport', { y: 200, height: 150 }, 0, 50],
  ['the first of lines that overflow', { y: 100, height: 600 }, 0, 100],
  ['the middle of lines that overflow', { y: 100, height: 600 }, 0.5, 250],
  ['the last of lines that overflow', { y: 100, height: 600 }, 1, 400],
])('the scroll offset for %s', (_, layout, fraction, expectedOffset) => {
  expect(calculateLineOffset({ ...layout, fraction }, 300)).toBe(expectedOffset);
});
