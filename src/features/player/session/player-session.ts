import { createStore } from 'zustand';

import type { Pooja } from '@/catalog/types';
import type { PoojaProgress } from '@/database/pooja-progress-repository';
import type { AppServices } from '@/services/app-services';
import type { SettingsState } from '@/store/settings-store';

import { chooseHapticPulse } from '../rules/haptic-pulse';
import { reducePlayerState, type PlayerAction } from '../rules/player-reducer';
import { createPlayerState, type PlayerState } from '../rules/player-state';
import { createRite, type RiteOptions } from '../rules/rite';
import { createContentLoader } from './content-loader';
import { createRiteRecorder } from './rite-recorder';
import { createSegmentPlayer } from './segment-player';
import { getGuidance } from './session-context';

const SAVED_FIELDS: (keyof PlayerState)[] = ['stepIndex', 'ahutiCounts', 'isFinished'];

export interface SessionOptions {
  pooja: Pooja;
  /** The progress to resume. Its own options take precedence over `riteOptions`. */
  progress: PoojaProgress | null;
  riteOptions: RiteOptions;
}

/**
 * Runs the player's reducer against the audio, the database and the haptics. It is driven by audio
 * events alone, since neither renders nor timers can be relied on under a locked screen.
 */
export function createPlayerSession(
  services: AppServices,
  { pooja, progress, riteOptions }: SessionOptions,
) {
  const { platform, playback, settingsStore } = services;
  const rite = createRite(pooja, progress ?? riteOptions);
  const { isHandsFree } = settingsStore.getState().settings;
  const store = createStore(() => createPlayerState(rite, progress, isHandsFree));
  const sessionId = platform.createUuid();
  const context = { services, sessionId, getState: store.getState, dispatchAction };
  const segmentPlayer = createSegmentPlayer(context);
  const contentLoader = createContentLoader(context);
  const recorder = createRiteRecorder(context, progress);
  const loadContent = () => void contentLoader.loadContent();
  let isStarted = false;

  function dispatchAction(action: PlayerAction) {
    const previousState = store.getState();
    const state = reducePlayerState(previousState, action);
    if (!isStarted || state === previousState) return;
    store.setState(state, true);

    const pulse = chooseHapticPulse(previousState, state);
    if (pulse) platform.haptics.playPulse(pulse);
    recorder.recordActivity();
    if (SAVED_FIELDS.some((field) => state[field] !== previousState[field])) recorder.saveRecord();
    if (state.segment === previousState.segment) return;
    if (state.segment.type === 'loadingText') loadContent();
    // Last, because a segment without audio ends at once and dispatches again.
    segmentPlayer.playSegment();
  }

  function handleSettingsChange({ settings }: SettingsState, previousState: SettingsState) {
    dispatchAction({ type: 'setHandsFree', isHandsFree: settings.isHandsFree });
    const [guidance, previousGuidance] = [
      getGuidance(settings),
      getGuidance(previousState.settings),
    ];
    const hasNewLanguage = guidance.language !== previousGuidance.language;
    const hasNewCues = hasNewLanguage || guidance.pace !== previousGuidance.pace;
    if (hasNewLanguage) loadContent();
    if (hasNewCues && !segmentPlayer.isIdle()) segmentPlayer.playSegment();
  }

  /** For an explicit request to hear something, which ends a pause. */
  function dispatchAndResume(action: PlayerAction) {
    dispatchAction(action);
    playback.resume(sessionId);
  }

  return {
    requestId: sessionId,
    store,
    saveStatusStore: recorder.saveStatusStore,
    dispatchAction,
    getMinuteCount: recorder.getMinuteCount,
    loadContent,
    playVerse: (verseIndex: number) => dispatchAndResume({ type: 'selectVerse', verseIndex }),
    replayStep: () => dispatchAndResume({ type: 'replayStep' }),
    retryPlayback: () => playback.retry(sessionId),
    retrySave: recorder.retrySave,
    tapAhuti: () => dispatchAction({ type: 'tapAhuti', isAudioRunning: segmentPlayer.isRunning() }),
    togglePlayback: segmentPlayer.togglePlayback,

    /** Pauses guidance until the returned function is called. */
    suspendGuidance() {
      const restorePlayback = segmentPlayer.suspendPlayback();
      return () => {
        if (isStarted) restorePlayback();
      };
    },

    /** Returns a function that stops the session. */
    startGuidance() {
      isStarted = true;
      const unsubscribeFromSettings = settingsStore.subscribe(handleSettingsChange);
      const unsubscribeFromNetwork = platform.network.subscribe((isOnline) => {
        if (isOnline) loadContent();
      });
      recorder.saveRecord();
      loadContent();
      segmentPlayer.playSegment();

      return () => {
        isStarted = false;
        unsubscribeFromSettings();
        unsubscribeFromNetwork();
        contentLoader.abortLoading();
        playback.stop(sessionId);
        recorder.closeRecord();
      };
    },
  };
}

export type PlayerSession = ReturnType<typeof createPlayerSession>;
