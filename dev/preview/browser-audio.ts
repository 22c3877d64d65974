import { Asset } from 'expo-asset';

import type { AudioEvent, AudioInput, AudioService } from '@/platform/platform-services';

/** `timeupdate` fires only four times a second, too seldom to stop at the end of a line. */
const PROGRESS_INTERVAL_MS = 100;

const resolveUri = (input: AudioInput) =>
  typeof input === 'string' ? input : Asset.fromModule(input).uri;

export function createBrowserAudio(): AudioService {
  const listeners = new Set<(event: AudioEvent) => void>();
  const emitEvent = (event: AudioEvent) => listeners.forEach((listener) => listener(event));
  // Attached to the document so that end-to-end tests can observe real playback.
  const element = document.body.appendChild(new Audio());

  function reportProgress() {
    if (element.paused || element.seeking || element.readyState < element.HAVE_FUTURE_DATA) return;
    const [positionMs, durationMs] = [element.currentTime * 1000, element.duration * 1000];
    emitEvent({ type: 'playing', positionMs, durationMs });
  }

  function loadClip(input: AudioInput) {
    element.src = resolveUri(input);
  }

  function startPlayback() {
    // Other rejections are an abort by a later command, or a failure that `error` reports.
    element.play().catch((error: DOMException) => {
      if (error.name === 'NotAllowedError') emitEvent({ type: 'interrupted' });
    });
  }

  setInterval(reportProgress, PROGRESS_INTERVAL_MS);
  element.addEventListener('playing', reportProgress);
  element.addEventListener('waiting', () => emitEvent({ type: 'buffering' }));
  element.addEventListener('ended', () => emitEvent({ type: 'ended' }));
  element.addEventListener('error', () => emitEvent({ type: 'failed' }));

  return {
    play(input, { rate, startMs }) {
      loadClip(input);
      element.playbackRate = rate;
      element.currentTime = startMs / 1000;
      startPlayback();
    },
    load: loadClip,
    pause: () => element.pause(),
    resume: startPlayback,
    // A browser has no audio session.
    releaseSession: () => undefined,
    setLockScreen(metadata) {
      navigator.mediaSession.metadata =
        metadata && new MediaMetadata({ title: metadata.title, artist: metadata.subtitle });
    },
    playEffect: (input) => void new Audio(resolveUri(input)).play(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
