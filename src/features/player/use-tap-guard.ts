import { useLayoutEffect, useRef } from 'react';

import { usePlatform } from '@/services/services-context';

export const TAP_GUARD_MS = 500;

/**
 * Returns a function that runs `action` unless `contentKey` changed less than TAP_GUARD_MS ago. The
 * second tap of a double tap therefore cannot act on content that the user has not seen.
 */
export function useTapGuard(contentKey: string): (action: () => void) => void {
  const { clock } = usePlatform();
  const shownAtMs = useRef(0);
  useLayoutEffect(() => {
    shownAtMs.current = clock.getNowMs();
  }, [clock, contentKey]);

  return (action) => {
    // The difference is negative after the clock has been set back.
    if (Math.abs(clock.getNowMs() - shownAtMs.current) >= TAP_GUARD_MS) action();
  };
}
