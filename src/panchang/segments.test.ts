import { findSegmentAt } from '.';

const segments = [
  { index: 30, endMs: 1000 },
  { index: 1, endMs: 2000 },
];

test('a segment is in force until just before its end', () => {
  expect(findSegmentAt(segments, 999)?.index).toBe(30);
  expect(findSegmentAt(segments, 1000)?.index).toBe(1);
});

test('no segment is in force after the last one ends', () => {
  expect(findSegmentAt(segments, 2000)).toBeNull();
});
