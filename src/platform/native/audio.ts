import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';

import type { AudioEvent, AudioService } from '../platform-services';

const STATUS_INTERVAL_MS = 100;

export function createAudioService(): AudioService {
  const listeners = new Set<(event: AudioEvent) => void>();
  let player: AudioPlayer | undefined;
  let effectPlayer: AudioPlayer | undefined;
  let hasLockScreen = false;
  /** Distinguishes a pause by the system from the idle statuses that loading and pause() emit. */
  let isSounding = false;
  /** Identifies the latest command, so that a seek that ends late does not start playback. */
  let commandCount = 0;

  function emitEvent(event: AudioEvent) {
    isSounding = event.type === 'playing';
    listeners.forEach((listener) => listener(event));
  }

  function handleStatus(status: AudioStatus) {
    if (status.error) return emitEvent({ type: 'failed' });
    if (status.didJustFinish) return emitEvent({ type: 'ended' });
    // A status can have been queued before the last command; the player's own getters are current.
    const { playing, isBuffering, isLoaded, currentTime, duration } = getPlayer();
    if (isBuffering || !isLoaded) return;
    const [positionMs, durationMs] = [currentTime * 1000, duration * 1000];
    if (playing) return emitEvent({ type: 'playing', positionMs, durationMs });
    // iOS reports a pause at the end of a clip, before didJustFinish.
    const isAtEnd = durationMs - positionMs < STATUS_INTERVAL_MS;
    if (isSounding && !isAtEnd) emitEvent({ type: 'interrupted' });
  }

  function createPlayer(): AudioPlayer {
    void setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
      allowsRecording: false,
      shouldRouteThroughEarpiece: false,
    });
    // iOS suspends a background app whose audio session closes between two clips.
    return createAudioPlayer(null, {
      updateInterval: STATUS_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
  }

  function getPlayer(): AudioPlayer {
    if (!player) {
      player = createPlayer();
      player.addListener('playbackStatusUpdate', handleStatus);
    }
    return player;
  }

  function pausePlayer() {
    commandCount += 1;
    isSounding = false;
    player?.pause();
  }

  return {
    play(input, { rate, startMs }) {
      pausePlayer();
      const commandNumber = commandCount;
      const activePlayer = getPlayer();
      activePlayer.replace(input);
      activePlayer.setPlaybackRate(rate, 'high');
      if (startMs === 0) return activePlayer.play();
      activePlayer.seekTo(startMs / 1000, 0, 0).then(
        () => commandNumber === commandCount && activePlayer.play(),
        () => commandNumber === commandCount && emitEvent({ type: 'failed' }),
      );
    },
    pause: pausePlayer,
    resume: () => player?.play(),
    setLockScreen(metadata) {
      const lockScreenText = metadata && { title: metadata.title, artist: metadata.subtitle };
      if (!lockScreenText) player?.setActiveForLockScreen(false);
      else if (hasLockScreen) getPlayer().updateLockScreenMetadata(lockScreenText);
      else getPlayer().setActiveForLockScreen(true, lockScreenText);
      hasLockScreen = metadata !== null;
    },
    playEffect(input) {
      effectPlayer ??= createPlayer();
      effectPlayer.replace(input);
      effectPlayer.play();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
