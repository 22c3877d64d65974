import { IDLE_STATE, isRunning } from '@/audio/playback-state';

import { getStep } from '../rules/player-state';
import { buildSegmentCues } from '../rules/segment-cues';
import { getGuidance, type SessionContext } from './session-context';

/** Plays the current segment, and reports its progress as actions. */
export function createSegmentPlayer({
  services,
  sessionId,
  getState,
  dispatchAction,
}: SessionContext) {
  const { playback, settingsStore } = services;

  function getPlaybackState() {
    const playbackState = playback.store.getState();
    return playbackState.requestId === sessionId ? playbackState : IDLE_STATE;
  }

  /** The segment has no audio, or another request has replaced it. */
  const isIdle = () => getPlaybackState().status === 'idle';

  /** Paused by the user or the system. A step that waits for the user is not paused. */
  function isPaused() {
    const { status, cue } = getPlaybackState();
    return status === 'paused' && cue?.type !== 'hold';
  }

  /** By default a pause carries over, so that only Play makes a paused rite audible again. */
  function playSegment(shouldStartPaused = isPaused()) {
    const state = getState();
    const { rite, segment, stepIndex } = state;
    const { settings } = settingsStore.getState();
    const stepTitle = getStep(state).title[settings.language];
    const svahaMs = segment.type === 'ahuti' ? segment.chant.audio?.svahaMs : undefined;
    playback.play({
      id: sessionId,
      cues: buildSegmentCues(state, getGuidance(settings)),
      isPaused: shouldStartPaused,
      lockScreen: {
        title: rite.title[settings.language],
        subtitle: `${stepIndex + 1}/${rite.steps.length} · ${stepTitle}`,
      },
      onProgress(_cueIndex, positionMs) {
        if (svahaMs !== undefined && positionMs >= svahaMs) dispatchAction({ type: 'reachSvaha' });
      },
      onCueEnd() {
        if (svahaMs !== undefined) dispatchAction({ type: 'reachSvaha' });
      },
      onEnd: () => dispatchAction({ type: 'endSegment' }),
    });
  }

  function togglePlayback() {
    const { segment } = getState();
    if (segment.type === 'ended') dispatchAction({ type: 'replayStep' });
    else if (segment.type === 'awaitingAhuti') dispatchAction({ type: 'chantAhuti' });
    else if (isIdle()) playSegment();
    else if (isRunning(getPlaybackState().status)) playback.pause(sessionId);
    else playback.resume(sessionId);
  }

  /** Pauses, and returns a function that restores playback even if another request replaced it. */
  function suspendPlayback() {
    const wasPaused = isPaused();
    playback.pause(sessionId);
    return () => {
      if (isIdle()) playSegment(wasPaused);
      else if (isPaused() && !wasPaused) playback.resume(sessionId);
    };
  }

  return {
    isIdle,
    isRunning: () => isRunning(getPlaybackState().status),
    playSegment,
    suspendPlayback,
    togglePlayback,
  };
}
