import { useStore } from 'zustand';

import { useServices } from '@/services/services-context';
import type { Language } from '@/store/settings';
import { useSetting } from '@/store/use-settings';

import { IDLE_STATE } from './playback-state';
import type { PlaybackController, PlaybackState, PlaybackStatus } from './playback-types';

export function usePlayback(): PlaybackController {
  return useServices().playback;
}

/**
 * `selectValue` sees the idle state unless `requestId` is the current request. The caller
 * re-renders only when the selected value changes, so that value must not be a new object.
 */
export function usePlaybackState<Value>(
  requestId: string,
  selectValue: (state: PlaybackState) => Value,
): Value {
  return useStore(usePlayback().store, (state) =>
    selectValue(state.requestId === requestId ? state : IDLE_STATE),
  );
}

export function usePlaybackStatus(requestId: string): PlaybackStatus {
  return usePlaybackState(requestId, (state) => state.status);
}

export function useVoiceLanguage(): Language {
  const interfaceLanguage = useSetting('language');
  return useSetting('voiceLanguage') ?? interfaceLanguage;
}
