import { useCallback, useRef } from 'react';

import { usePlatform } from './services-context';

export const PRESS_INTERVAL_MS = 500;

/**
 * Returns a function that runs at most one `action` per PRESS_INTERVAL_MS, so that a double tap
 * counts once. `startsOnMount` is for controls that appear under the finger after the first tap.
 */
export function usePressThrottle({ startsOnMount = false } = {}): (action: () => void) => void {
  const { clock } = usePlatform();
  const lastPressMsRef = useRef(startsOnMount ? clock.getNowMs() : -Infinity);
  return useCallback(
    (action) => {
      const nowMs = clock.getNowMs();
      // The difference is negative after the clock has been set back.
      if (Math.abs(nowMs - lastPressMsRef.current) < PRESS_INTERVAL_MS) return;
      lastPressMsRef.current = nowMs;
      action();
    },
    [clock],
  );
}
