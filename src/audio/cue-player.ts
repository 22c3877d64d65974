import type { AudioEvent, AudioInput } from '@/platform/platform-services';

import type { ClipCue, Cue, InstructionCue, PromptCue } from './cues';
import { resolveInstruction, shouldUsePhoneVoice } from './instructions';
import type { PhoneVoices } from './phone-voices';
import { isRunning } from './playback-state';
import type { PlaybackPlatform, PlaybackStatus, VoiceSetting } from './playback-types';
import { SILENCE_ASSET, SOUND_ASSETS } from './sounds';
import { startSpeechTrack } from './speech-track';
import { startClipTrack, startSilenceTrack, type Track, type TrackListener } from './tracks';

const STALL_TIMEOUT_MS = 10_000;

interface CuePlayerOptions extends TrackListener {
  platform: PlaybackPlatform;
  phoneVoices: PhoneVoices;
  resolveClipUri(path: string): string;
  getVoiceSetting(): VoiceSetting;
  onStatusChange(status: PlaybackStatus): void;
}

/** Plays one cue at a time, and reacts to what the system does to the audio player. */
export function createCuePlayer(options: CuePlayerOptions) {
  const { platform, phoneVoices, resolveClipUri } = options;
  const { audio, clock, lifecycle } = platform;
  let status: PlaybackStatus = 'idle';
  let currentCue: Cue | undefined;
  let track: Track | undefined;
  /** True when nothing of the cue remains to be played, so that `resume` ends it. */
  let isCueExhausted = false;
  let cancelStallTimeout: (() => void) | undefined;

  const trackListener: TrackListener = {
    onProgress(positionMs, durationMs) {
      if (status !== 'playing') setStatus('playing');
      options.onProgress(positionMs, durationMs);
    },
    onEnd: endCue,
  };

  function setStatus(newStatus: PlaybackStatus) {
    status = newStatus;
    cancelStallTimeout?.();
    if (status === 'loading') cancelStallTimeout = clock.startTimer(failCue, STALL_TIMEOUT_MS);
    options.onStatusChange(status);
  }

  function stopTrack() {
    track?.stopSpeech?.();
    track = undefined;
    audio.pause();
  }

  /** Leaves paused silence in the audio player, so that the lock screen's Play emits an event. */
  function suspendCue(newStatus: 'paused' | 'failed') {
    stopTrack();
    audio.load(SILENCE_ASSET);
    setStatus(newStatus);
  }

  function failCue() {
    suspendCue('failed');
  }

  function endCue() {
    stopTrack();
    options.onEnd();
  }

  function startClip(input: AudioInput, clipOptions: Pick<ClipCue, 'rate' | 'fromMs' | 'toMs'>) {
    track = startClipTrack(audio, input, clipOptions, trackListener);
  }

  function startInstruction(cue: InstructionCue | PromptCue) {
    const instruction = resolveInstruction(cue, resolveClipUri);
    const startInstructionClip = () => {
      if (!instruction.clip) return failCue();
      stopTrack();
      setStatus('loading');
      startClip(instruction.clip.input, instruction);
    };
    const conditions = {
      voice: options.getVoiceSetting(),
      isForeground: lifecycle.isForeground(),
      isPhoneVoiceReliable: phoneVoices.isReliable(cue.language),
    };
    if (!shouldUsePhoneVoice(instruction, conditions)) return startInstructionClip();
    const speechListener = { ...trackListener, onUnavailable: startInstructionClip };
    track = startSpeechTrack(platform, phoneVoices, instruction, speechListener);
  }

  function startTrack(cue: Cue) {
    switch (cue.type) {
      case 'clip':
        return startClip(resolveClipUri(cue.path), cue);
      case 'sound':
        return startClip(SOUND_ASSETS[cue.name], {});
      case 'instruction':
      case 'prompt':
        return startInstruction(cue);
      case 'silence':
        track = startSilenceTrack(audio, cue.durationMs, trackListener);
    }
  }

  function startCue(cue: Cue, isPaused: boolean) {
    currentCue = cue;
    isCueExhausted = cue.type === 'hold';
    if (isPaused || isCueExhausted) return suspendCue('paused');
    stopTrack();
    setStatus('loading');
    startTrack(cue);
  }

  function pauseCue() {
    if (!isRunning(status)) return;
    if (!track || track.stopSpeech) return suspendCue('paused');
    audio.pause();
    setStatus('paused');
  }

  function resumeCue() {
    if (!currentCue || isRunning(status)) return;
    setStatus('loading');
    if (track) audio.resume();
    else if (isCueExhausted) endCue();
    else startCue(currentCue, false);
  }

  function stopCue() {
    currentCue = undefined;
    stopTrack();
    setStatus('idle');
  }

  function handlePlaying(positionMs: number, durationMs: number) {
    // After a call the system resumes the audio player, even if playback has since been stopped.
    if (!currentCue) return audio.pause();
    const reportingTrack = track;
    resumeCue();
    reportingTrack?.handleProgress(positionMs, durationMs);
  }

  function handleEnded() {
    if (isRunning(status)) return track?.handleEnd();
    // The clip ended just as it was paused, and the pause takes precedence.
    isCueExhausted = true;
    suspendCue('paused');
  }

  function handleAudioEvent(event: AudioEvent) {
    if (event.type === 'playing') return handlePlaying(event.positionMs, event.durationMs);
    if (!track) return;
    if (event.type === 'ended') handleEnded();
    else if (event.type === 'failed') failCue();
    else if (event.type === 'interrupted') pauseCue();
    else if (event.type === 'buffering' && status === 'playing') setStatus('loading');
  }

  return { startCue, pauseCue, resumeCue, stopCue, handleAudioEvent };
}
