import type {
  AudioEvent,
  AudioInput,
  AudioService,
  LockScreenMetadata,
} from '@/platform/platform-services';

import { EventSource } from './event-source';

/** In Jest, a bundled sound's `input` is its file name: `bell`, `silence`, `waiting-en`. */
interface PlayedClip {
  input: AudioInput;
  rate: number;
  startMs: number;
}

/** A clip starts in a microtask, then stands still until a test advances or finishes it. */
export class FakeAudio extends EventSource<AudioEvent> implements AudioService {
  playedClips: PlayedClip[] = [];
  playedEffects: AudioInput[] = [];
  currentInput: AudioInput | null = null;
  positionMs = 0;
  isPlaying = false;
  isSessionActive = false;
  lockScreen: LockScreenMetadata | null = null;
  /** The duration that every clip reports. */
  clipDurationMs = 10_000;
  /** While this is true, no clip starts. */
  isStalled = false;

  /** Everything that was played, in order, except silence. */
  get audibleInputs(): AudioInput[] {
    return this.playedClips.map(({ input }) => input).filter((input) => input !== 'silence');
  }

  play(input: AudioInput, options: { rate: number; startMs: number }) {
    this.load(input);
    this.positionMs = options.startMs;
    this.playedClips.push({ input, ...options });
    this.resume();
  }

  load(input: AudioInput) {
    this.currentInput = input;
    this.positionMs = 0;
    this.isPlaying = false;
  }

  pause() {
    this.isPlaying = false;
  }

  resume() {
    this.isPlaying = true;
    this.isSessionActive = true;
    void Promise.resolve().then(() => this.isPlaying && !this.isStalled && this.advanceClip(0));
  }

  releaseSession() {
    this.isSessionActive = false;
  }

  setLockScreen(metadata: LockScreenMetadata | null) {
    this.lockScreen = metadata && { title: metadata.title, subtitle: metadata.subtitle };
  }

  playEffect(input: AudioInput) {
    this.playedEffects.push(input);
  }

  advanceClip(durationMs: number) {
    this.assertPlaying();
    this.positionMs += durationMs;
    const { positionMs, clipDurationMs } = this;
    this.emitEvent({ type: 'playing', positionMs, durationMs: clipDurationMs });
  }

  startBuffering() {
    this.assertPlaying();
    this.emitEvent({ type: 'buffering' });
  }

  finishClip() {
    this.stopClip({ type: 'ended' });
  }

  failClip() {
    this.stopClip({ type: 'failed' });
  }

  /** A call, unplugged headphones, or Pause on the lock screen. */
  interruptClip() {
    this.stopClip({ type: 'interrupted' });
  }

  /** The end of a call, or Play on the lock screen. */
  resumeFromSystem() {
    this.isPlaying = this.currentInput !== null;
    this.advanceClip(0);
  }

  private stopClip(event: AudioEvent) {
    this.assertPlaying();
    this.isPlaying = false;
    this.emitEvent(event);
  }

  private assertPlaying() {
    if (!this.isPlaying)
      throw new Error(`No clip is playing; currentInput is ${this.currentInput}`);
  }
}
