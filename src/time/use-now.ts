import { useCallback, useSyncExternalStore } from 'react';

import { usePlatform } from '@/services/services-context';

import { MS_PER_MINUTE } from './zoned-time';

/** The start of the current minute. Updates each minute, and on a return from the background. */
export function useNowMs(): number {
  const { clock, lifecycle } = usePlatform();

  const subscribeToMinutes = useCallback(
    (onChange: () => void) => {
      const startMinuteTimer = () =>
        clock.startTimer(handleTick, MS_PER_MINUTE - (clock.getNowMs() % MS_PER_MINUTE));
      function handleTick() {
        cancelTimer();
        cancelTimer = startMinuteTimer();
        onChange();
      }
      let cancelTimer = startMinuteTimer();
      const unsubscribe = lifecycle.subscribe(handleTick);
      return () => {
        cancelTimer();
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );

  return useSyncExternalStore(
    subscribeToMinutes,
    () => Math.floor(clock.getNowMs() / MS_PER_MINUTE) * MS_PER_MINUTE,
  );
}
