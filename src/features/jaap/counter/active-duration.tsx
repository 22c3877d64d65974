import { useCallback, useSyncExternalStore } from 'react';

import { usePlatform } from '@/services/services-context';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/time/zoned-time';

import { getActiveDurationMs, type JaapCounter } from './jaap-counter';

/** "4:16", "1:04:16" */
function formatDuration(durationMs: number): string {
  const hours = Math.floor(durationMs / MS_PER_HOUR);
  const minutes = String(Math.floor((durationMs % MS_PER_HOUR) / MS_PER_MINUTE));
  const seconds = String(Math.floor((durationMs % MS_PER_MINUTE) / MS_PER_SECOND)).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Text that changes each second while the counter's timer runs. */
export function ActiveDuration({ counter }: { counter: JaapCounter }) {
  const { clock } = usePlatform();
  const getDurationMs = useCallback(
    () => getActiveDurationMs(counter.store.getState(), clock.getNowMs()),
    [clock, counter],
  );
  const subscribeToSeconds = useCallback(
    (onChange: () => void) => {
      const startTimer = () =>
        clock.startTimer(handleTick, MS_PER_SECOND - (getDurationMs() % MS_PER_SECOND));
      function handleTick() {
        cancelTimer = startTimer();
        onChange();
      }
      let cancelTimer = startTimer();
      return () => cancelTimer();
    },
    [clock, getDurationMs],
  );
  return useSyncExternalStore(subscribeToSeconds, () => formatDuration(getDurationMs()));
}
