import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/services/services-context';

import { playHapticPattern } from './haptic-patterns';
import { createJaapCounter, type CounterOptions, type JaapCounter } from './jaap-counter';

/** `start` is read once, on mount. Leaving the screen saves the session and keeps it open. */
export function useJaapCounter(
  start: Pick<CounterOptions, 'mantraId' | 'lastSession' | 'requestedGoal'>,
): JaapCounter {
  const { database, platform, playback, queryClient, settingsStore } = useServices();
  const [counter] = useState(() =>
    createJaapCounter({
      ...start,
      platform,
      database,
      onCount(milestone) {
        playHapticPattern(platform, milestone);
        const { isJaapBellEnabled } = settingsStore.getState().settings;
        if (milestone !== 'bead' && isJaapBellEnabled) playback.playEffect('bell');
      },
    }),
  );

  useFocusEffect(
    useCallback(() => {
      function suspendCounter() {
        counter.stopTimer();
        return counter.flushSessions();
      }
      counter.rollOverDay();
      const unsubscribe = platform.lifecycle.subscribe((isForeground) =>
        isForeground ? counter.rollOverDay() : suspendCounter(),
      );
      return () => {
        unsubscribe();
        void suspendCounter().then(() => queryClient.invalidateQueries({ queryKey: ['practice'] }));
      };
    }, [counter, platform, queryClient]),
  );

  return counter;
}
