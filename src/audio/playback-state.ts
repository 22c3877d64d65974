import type { PlaybackState, PlaybackStatus } from './playback-types';

export const IDLE_STATE: PlaybackState = {
  requestId: null,
  status: 'idle',
  cue: null,
  cueIndex: 0,
  cueCount: 0,
  positionMs: 0,
  durationMs: 0,
  barContent: null,
};

/** True while sound is playing or about to, which is when a control offers Pause. */
export function isRunning(status: PlaybackStatus): boolean {
  return status === 'loading' || status === 'playing';
}

/** The played part of the current cue, from 0 to 1. */
export function getCueFraction({ positionMs, durationMs }: PlaybackState): number {
  return durationMs > 0 ? Math.min(1, positionMs / durationMs) : 0;
}

/** The played part of the request, from 0 to 1, with every cue weighted equally. */
export function getRequestFraction(state: PlaybackState): number {
  return state.cueCount > 0 ? (state.cueIndex + getCueFraction(state)) / state.cueCount : 0;
}
