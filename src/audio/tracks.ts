import type { AudioInput, AudioService } from '@/platform/platform-services';

import type { ClipCue } from './cues';
import { SILENCE_FILE_DURATION_MS } from './silence-duration';
import { SILENCE_ASSET } from './sounds';

/** A started cue. It translates the audio player's events into the cue's own progress and end. */
export interface Track {
  handleProgress(positionMs: number, durationMs: number): void;
  handleEnd(): void;
  /** Present only while the phone's voice is in use. */
  stopSpeech?(): void;
}

export interface TrackListener {
  onProgress(positionMs: number, durationMs: number): void;
  onEnd(): void;
}

export function startClipTrack(
  audio: AudioService,
  input: AudioInput,
  { rate = 1, fromMs = 0, toMs = Infinity }: Pick<ClipCue, 'rate' | 'fromMs' | 'toMs'>,
  listener: TrackListener,
): Track {
  audio.play(input, { rate, startMs: fromMs });
  return {
    handleProgress(positionMs, durationMs) {
      if (positionMs >= toMs) return listener.onEnd();
      // A seek can end just before `fromMs`, which is in the previous line.
      listener.onProgress(Math.max(positionMs, fromMs), durationMs);
    },
    handleEnd: listener.onEnd,
  };
}

/** Plays the bundled silence, as often as `durationMs` requires. */
export function startSilenceTrack(
  audio: AudioService,
  durationMs: number,
  listener: TrackListener,
): Track {
  let completedMs = 0;
  const playFile = () => audio.play(SILENCE_ASSET, { rate: 1, startMs: 0 });

  playFile();
  return {
    handleProgress(positionMs) {
      if (completedMs + positionMs >= durationMs) return listener.onEnd();
      listener.onProgress(completedMs + positionMs, durationMs);
    },
    handleEnd() {
      completedMs += SILENCE_FILE_DURATION_MS;
      if (completedMs >= durationMs) return listener.onEnd();
      playFile();
    },
  };
}
