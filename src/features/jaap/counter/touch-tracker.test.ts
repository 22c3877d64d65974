import { createTouchTracker } from './touch-tracker';

/** Each touch is `[startMs, endMs]`. */
function countTouches(touches) {
  const tracker = createTouchTracker();
  const events = touches.flatMap(([startMs, endMs], touchId) => [
    { timeMs: startMs, applyEvent: () => tracker.startTouch(touchId, startMs) },
    { timeMs: endMs, applyEvent: () => tracker.endTouch(touchId, endMs) },
  ]);
  events.sort((left, right) => left.timeMs - right.timeMs);
  return events.filter(({ applyEvent }) => applyEvent()).length;
}

// prettier-ignore
test.each([
  ['a finger held for a whole mantra', 1, [[0, 8000]]],
  ['three taps at 20 a second', 3, [[0, 30], [50, 80], [100, 130]]],
  ['a tap with two fingers', 1, [[0, 120], [40, 170]]],
  ['a second finger that grazes during a tap', 1, [[0, 400], [200, 250]]],
  ['two thumbs that alternate and overlap', 3, [[0, 350], [300, 650], [600, 900]]],
  ['two taps beside a resting palm', 2, [[0, 9000], [1000, 1100], [3000, 3100]]],
  ['two taps beside a palm that lands during the first', 2, [[0, 400], [300, 9000], [3000, 3100]]],
  ['a tap beside a palm with two contact points', 1, [[0, 9000], [700, 9200], [3000, 3100]]],
])('%s: count %i', (_, expectedCount, touches) => {
  expect(countTouches(touches)).toBe(expectedCount);
});

test('a touch that the system cancels does not count', () => {
  const tracker = createTouchTracker();
  tracker.startTouch(0, 0);

  tracker.cancelTouch(0);

  expect(tracker.endTouch(0, 100)).toBe(false);
});
