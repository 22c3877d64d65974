/** Overlapping touches that begin within this interval are one tap with several fingers. */
const SIMULTANEOUS_INTERVAL_MS = 150;
/** A touch that has lasted this long when another one counts is resting on the screen. */
const RESTING_DURATION_MS = 500;

/**
 * A touch counts when it ends, whatever its distance or duration. It then disqualifies the other
 * touches on the screen, except one that is the start of the next tap. A palm or a second finger
 * therefore neither blocks a count nor adds one.
 */
export function createTouchTracker() {
  const startMsByTouchId = new Map<number, number>();
  return {
    startTouch(touchId: number, nowMs: number) {
      startMsByTouchId.set(touchId, nowMs);
    },
    cancelTouch(touchId: number) {
      startMsByTouchId.delete(touchId);
    },
    /** Returns whether the touch counts. */
    endTouch(touchId: number, nowMs: number): boolean {
      const startMs = startMsByTouchId.get(touchId);
      if (startMs === undefined) return false;
      for (const [otherTouchId, otherStartMs] of startMsByTouchId) {
        const isNextTap =
          otherStartMs - startMs > SIMULTANEOUS_INTERVAL_MS &&
          nowMs - otherStartMs < RESTING_DURATION_MS;
        if (!isNextTap) startMsByTouchId.delete(otherTouchId);
      }
      return true;
    },
  };
}
