import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';

import type { AudioEvent, AudioInput, AudioService } from '../platform-services';
import { addHeadphonesDisconnectedListener, createAudioSession } from './audio-session';

const STATUS_INTERVAL_MS = 100;
/** A player reports a pause at the end of its clip, before didJustFinish. */
const END_TOLERANCE_MS = 250;
/** A live stream has no seek bar, which would span only one clip of a sequence. */
const LOCK_SCREEN_OPTIONS = { isLiveStream: true };

function createPlayer(onStatus: (status: AudioStatus) => void): AudioPlayer {
  // iOS suspends a background app whose audio session closes between two clips.
  const player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  player.addListener('playbackStatusUpdate', onStatus);
  return player;
}

export function createAudioService(): AudioService {
  const listeners = new Set<(event: AudioEvent) => void>();
  const session = createAudioSession();
  let clipPlayer: AudioPlayer | undefined;
  let effectPlayer: AudioPlayer | undefined;
  let hasLockScreen = false;
  let hasClip = false;
  let isEffectPlaying = false;
  /** Distinguishes a pause by the system from the idle statuses that loading and pause() emit. */
  let isSounding = false;
  let durationMs = 0;
  /** Identifies the latest command, so that a superseded one does not start playback. */
  let commandCount = 0;
  let initialSeek: Promise<void> | undefined;
  let notifyLoaded: (() => void) | undefined;

  function emitEvent(event: AudioEvent) {
    isSounding = event.type === 'playing' || event.type === 'buffering';
    listeners.forEach((listener) => listener(event));
  }

  // A status can have been queued before the last command, whereas the player's getters are
  // current. On Android each getter blocks on the main thread, so each is read only if needed.
  function handleStatus({ error, didJustFinish }: AudioStatus) {
    const player = getClipPlayer();
    if (error) return emitEvent({ type: 'failed' });
    const positionMs = player.currentTime * 1000;
    if (didJustFinish && positionMs > 0) return emitEvent({ type: 'ended' });
    // On iOS `playing` stays true for a moment after a pause, but `paused` changes at once.
    if (player.playing && !player.paused) {
      durationMs ||= player.duration * 1000;
      return emitEvent({ type: 'playing', positionMs, durationMs });
    }
    if (player.isLoaded) notifyLoaded?.();
    if (!isSounding) return;
    if (player.isBuffering) return emitEvent({ type: 'buffering' });
    if (durationMs - positionMs > END_TOLERANCE_MS) emitEvent({ type: 'interrupted' });
  }

  function getClipPlayer(): AudioPlayer {
    if (!clipPlayer) {
      clipPlayer = createPlayer(handleStatus);
      addHeadphonesDisconnectedListener(() => {
        pauseClip();
        emitEvent({ type: 'interrupted' });
      });
    }
    return clipPlayer;
  }

  function pauseClip() {
    commandCount += 1;
    isSounding = false;
    clipPlayer?.pause();
  }

  /** AVPlayer cannot seek in an item that is not ready. */
  async function seekWhenLoaded(positionMs: number) {
    await new Promise<void>((resolve) => (notifyLoaded = resolve));
    await getClipPlayer().seekTo(positionMs / 1000, 0, 0);
  }

  function loadClip(input: AudioInput, startMs = 0) {
    pauseClip();
    hasClip = true;
    durationMs = 0;
    notifyLoaded = undefined;
    initialSeek = startMs > 0 ? seekWhenLoaded(startMs) : undefined;
    getClipPlayer().replace(input);
  }

  async function startClip() {
    const commandNumber = ++commandCount;
    try {
      await Promise.all([session.waitUntilReady(), initialSeek]);
      if (commandNumber === commandCount) getClipPlayer().play();
    } catch {
      // On iOS play() throws while a call holds the audio session.
      if (commandNumber === commandCount) emitEvent({ type: 'interrupted' });
    }
  }

  function finishEffect() {
    isEffectPlaying = false;
    if (!hasClip) session.release();
  }

  async function startEffect(input: AudioInput) {
    effectPlayer ??= createPlayer(({ didJustFinish }) => didJustFinish && finishEffect());
    isEffectPlaying = true;
    await session.waitUntilReady();
    effectPlayer.replace(input);
    effectPlayer.play();
  }

  return {
    play(input, { rate, startMs }) {
      loadClip(input, startMs);
      // On iOS `medium` selects the pitch correction that is meant for speech.
      getClipPlayer().setPlaybackRate(rate, 'medium');
      void startClip();
    },
    load: loadClip,
    pause: pauseClip,
    resume: () => void startClip(),
    releaseSession() {
      hasClip = false;
      if (!isEffectPlaying) session.release();
    },
    setLockScreen(metadata) {
      const player = getClipPlayer();
      const text = metadata && { title: metadata.title, artist: metadata.subtitle };
      if (text && hasLockScreen) player.updateLockScreenMetadata(text);
      else if (text) player.setActiveForLockScreen(true, text, LOCK_SCREEN_OPTIONS);
      else if (hasLockScreen) player.setActiveForLockScreen(false);
      hasLockScreen = metadata !== null;
    },
    playEffect: (input) => void startEffect(input).catch(finishEffect),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
