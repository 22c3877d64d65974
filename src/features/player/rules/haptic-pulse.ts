import type { HapticPulse } from '@/platform/platform-services';

import { countRemainingAhutis, getAhutiCount, type PlayerState } from './player-state';

export function chooseHapticPulse(previous: PlayerState, current: PlayerState): HapticPulse | null {
  if (current.isFinished) return 'success';
  if (current.stepIndex !== previous.stepIndex) return 'light';
  const countChange = getAhutiCount(current) - getAhutiCount(previous);
  if (countChange === 0) return null;
  if (countChange < 0) return 'selection';
  return countRemainingAhutis(current) === 0 ? 'success' : 'medium';
}
