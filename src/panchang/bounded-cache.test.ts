import { BoundedCache } from './bounded-cache';

test('a null value is cached', () => {
  const cache = new BoundedCache<string, number | null>(2);
  cache.getOrCompute('key', () => null);

  expect(cache.getOrCompute('key', () => 1)).toBeNull();
});

test('only the oldest entry is evicted at capacity', () => {
  const cache = new BoundedCache<string, number>(2);
  for (const key of ['first', 'second', 'third']) cache.getOrCompute(key, () => 1);

  expect(cache.getOrCompute('second', () => 2)).toBe(1);
  expect(cache.getOrCompute('first', () => 2)).toBe(2);
});
