import { getCalendars } from 'expo-localization';

import type { Clock } from '../platform-services';

export const clock: Clock = {
  getNowMs: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
