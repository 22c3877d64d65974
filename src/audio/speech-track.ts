import type { SpeechVoice } from '@/platform/platform-services';

import type { InstructionCue } from './cues';
import type { PhoneVoices } from './phone-voices';
import type { PlaybackPlatform } from './playback-types';
import { startSilenceTrack, type Track, type TrackListener } from './tracks';

const START_TIMEOUT_MS = 3000;
/** Added to twice the estimated duration, after which an unfinished utterance has failed. */
const END_TIMEOUT_MARGIN_MS = 10_000;
const BASE_SPEECH_RATE = 0.85;
const ESTIMATED_MS_PER_CHARACTER = 70;

interface SpeechListener extends TrackListener {
  /** The phone has no such voice, its voice failed, or the app left the foreground. */
  onUnavailable(): void;
}

/**
 * Speaks over bundled silence. The speech engine reports no interruptions and has no lock-screen
 * controls, so the playing silence is what detects a call, unplugged headphones or Pause.
 */
export function startSpeechTrack(
  { audio, clock, lifecycle, speech }: PlaybackPlatform,
  phoneVoices: PhoneVoices,
  { text, language, rate = 1 }: Pick<InstructionCue, 'text' | 'language' | 'rate'>,
  listener: SpeechListener,
): Track {
  const speechRate = BASE_SPEECH_RATE * rate;
  const estimatedMs = (text.length * ESTIMATED_MS_PER_CHARACTER) / speechRate;
  let phase: 'starting' | 'speaking' | 'stopped' = 'starting';
  let silenceTrack: Track | undefined;

  const cancelStartTimeout = clock.startTimer(handleFailure, START_TIMEOUT_MS);
  const unsubscribeFromLifecycle = lifecycle.subscribe((isForeground) => {
    if (!isForeground) listener.onUnavailable();
  });

  function handleFailure() {
    if (phase === 'stopped') return;
    phoneVoices.recordFailure(language);
    listener.onUnavailable();
  }

  function reportProgress(positionMs: number) {
    if (phase === 'speaking') listener.onProgress(Math.min(positionMs, estimatedMs), estimatedMs);
  }

  function speakText(voice: SpeechVoice | undefined) {
    if (phase === 'stopped') return;
    if (!voice) return listener.onUnavailable();
    silenceTrack = startSilenceTrack(audio, 2 * estimatedMs + END_TIMEOUT_MARGIN_MS, {
      onProgress: reportProgress,
      onEnd: handleFailure,
    });
    speech.speak(text, {
      voice,
      rate: speechRate,
      onStart() {
        if (phase === 'stopped') return;
        phase = 'speaking';
        cancelStartTimeout();
        reportProgress(0);
      },
      onDone() {
        if (phase === 'stopped') return;
        phoneVoices.recordSuccess(language);
        listener.onEnd();
      },
      onError: handleFailure,
    });
  }

  void phoneVoices.findVoice(language).then(speakText);
  return {
    handleProgress: (positionMs, durationMs) =>
      silenceTrack?.handleProgress(positionMs, durationMs),
    handleEnd: () => silenceTrack?.handleEnd(),
    stopSpeech() {
      phase = 'stopped';
      cancelStartTimeout();
      unsubscribeFromLifecycle();
      speech.stop();
    },
  };
}
