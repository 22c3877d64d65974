import { useCallback, useLayoutEffect, useRef } from 'react';

import type { Clock } from '@/platform/platform-services';

import { usePlatform } from './services-context';

export const DOUBLE_TAP_INTERVAL_MS = 500;

type ActionRunner = (action: () => void) => void;

function hasIntervalElapsed(clock: Clock, startMs: number): boolean {
  // The difference is negative after the clock has been set back.
  return Math.abs(clock.getNowMs() - startMs) >= DOUBLE_TAP_INTERVAL_MS;
}

/**
 * Returns a function that runs at most one `action` per DOUBLE_TAP_INTERVAL_MS. `startsOnMount` is
 * for controls that appear under the finger after the first tap.
 */
export function usePressThrottle({ startsOnMount = false } = {}): ActionRunner {
  const { clock } = usePlatform();
  const lastPressMsRef = useRef(startsOnMount ? clock.getNowMs() : -Infinity);
  return useCallback(
    (action) => {
      if (!hasIntervalElapsed(clock, lastPressMsRef.current)) return;
      lastPressMsRef.current = clock.getNowMs();
      action();
    },
    [clock],
  );
}

/**
 * Returns a function that runs `action` unless `contentKey` changed within DOUBLE_TAP_INTERVAL_MS,
 * so that a second tap cannot act on content that the user has not seen.
 */
export function useTapGuard(contentKey: string): ActionRunner {
  const { clock } = usePlatform();
  const shownAtMsRef = useRef(0);
  useLayoutEffect(() => {
    shownAtMsRef.current = clock.getNowMs();
  }, [clock, contentKey]);

  return (action) => {
    if (hasIntervalElapsed(clock, shownAtMsRef.current)) action();
  };
}
