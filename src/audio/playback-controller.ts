import { createStore } from 'zustand';

import type { SettingsStore } from '@/store/settings-store';

import { createCuePlayer } from './cue-player';
import { createPhoneVoices } from './phone-voices';
import { IDLE_STATE } from './playback-state';
import type { PlaybackController, PlaybackPlatform, PlaybackRequest } from './playback-types';
import { SOUND_ASSETS } from './sounds';

/** `resolveClipUri` maps a catalog path to a downloaded file or to the catalog host. */
export function createPlaybackController(
  platform: PlaybackPlatform,
  settingsStore: SettingsStore,
  resolveClipUri: (path: string) => string,
): PlaybackController {
  const { audio } = platform;
  const store = createStore(() => IDLE_STATE);
  const phoneVoices = createPhoneVoices(platform.speech);
  let currentRequest: PlaybackRequest | undefined;

  const cuePlayer = createCuePlayer({
    platform,
    phoneVoices,
    resolveClipUri,
    getVoiceSetting: () => currentRequest?.voice ?? settingsStore.getState().settings.voice,
    onStatusChange(status) {
      store.setState(status === 'idle' ? IDLE_STATE : { status });
      if (status === 'failed') currentRequest?.onFailure?.();
    },
    onProgress(positionMs, durationMs) {
      store.setState({ positionMs, durationMs });
      currentRequest?.onProgress?.(store.getState().cueIndex, positionMs);
    },
    onEnd: advanceCue,
  });
  const unsubscribeFromAudio = audio.subscribe(cuePlayer.handleAudioEvent);

  function selectCue(request: PlaybackRequest, cueIndex: number, isPaused: boolean) {
    const cue = request.cues[cueIndex];
    if (!cue) return void closeRequest(request.onEnd);
    const barContent = request.getBarContent?.(cueIndex) ?? null;
    store.setState({
      requestId: request.id,
      cue,
      cueIndex,
      cueCount: request.cues.length,
      positionMs: cue.type === 'clip' ? (cue.fromMs ?? 0) : 0,
      durationMs: 0,
      barContent,
    });
    audio.setLockScreen(request.lockScreen ?? barContent);
    cuePlayer.startCue(cue, isPaused);
  }

  function advanceCue() {
    const request = currentRequest;
    const { cueIndex } = store.getState();
    request?.onCueEnd?.(cueIndex);
    // `onCueEnd` can have stopped, replaced or paused the request.
    if (!request || request !== currentRequest) return;
    const nextIndex = request.isLooping ? (cueIndex + 1) % request.cues.length : cueIndex + 1;
    selectCue(request, nextIndex, store.getState().status === 'paused');
  }

  /**
   * The release is deferred so that a following request takes over the lock screen and the audio
   * session: an app in the background cannot acquire either again.
   */
  async function closeRequest(onEnd?: PlaybackRequest['onEnd']) {
    currentRequest = undefined;
    cuePlayer.stopCue();
    try {
      await onEnd?.();
    } finally {
      if (!currentRequest) {
        audio.setLockScreen(null);
        audio.releaseSession();
      }
    }
  }

  function scopeToRequest(runCommand: () => void) {
    return (requestId: string) => {
      if (requestId === currentRequest?.id) runCommand();
    };
  }

  return {
    store,
    play(request) {
      // A copy, so that playing the same object again counts as a replacement.
      currentRequest = { ...request };
      selectCue(currentRequest, request.startIndex ?? 0, request.isPaused ?? false);
    },
    pause: scopeToRequest(cuePlayer.pauseCue),
    resume: scopeToRequest(cuePlayer.resumeCue),
    retry: scopeToRequest(() => {
      if (store.getState().status === 'failed') cuePlayer.resumeCue();
    }),
    stop: scopeToRequest(() => void closeRequest()),
    playEffect: (name) => audio.playEffect(SOUND_ASSETS[name]),
    hasPhoneVoice: async (language) => (await phoneVoices.findVoice(language)) !== undefined,
    dispose() {
      unsubscribeFromAudio();
      if (currentRequest) void closeRequest();
    },
  };
}
