import type { Href } from 'expo-router';
import type { StoreApi } from 'zustand';

import type { LockScreenMetadata, PlatformServices } from '@/platform/platform-services';
import type { Language, Settings } from '@/store/settings';
import type { ArtId } from '@/styles/artwork';

import type { Cue } from './cues';
import type { SoundName } from './sounds';

export type PlaybackPlatform = Pick<PlatformServices, 'audio' | 'clock' | 'lifecycle' | 'speech'>;
export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'failed';
export type VoiceSetting = Settings['voice'];

export interface BarContent extends LockScreenMetadata {
  artId: ArtId;
  /** The route that a tap on the bar opens. */
  href: Href;
}

/** The callbacks also run under a locked screen, and may call any method of the controller. */
export interface PlaybackRequest {
  /** Scopes the hooks and commands. Consecutive requests may share an id. */
  id: string;
  cues: readonly Cue[];
  startIndex?: number;
  isLooping?: boolean;
  /** The first cue waits for `resume`. */
  isPaused?: boolean;
  /** Overrides the `voice` setting. */
  voice?: VoiceSetting;
  /** Without lock-screen controls, Android ends background playback after about three minutes. */
  lockScreen?: LockScreenMetadata;
  /** Shows the PlaybackBar, and is the default for `lockScreen`. */
  getBarContent?(cueIndex: number): BarContent;
  /** Called about ten times a second, but not for a cue's last moment: `onCueEnd` reports that. */
  onProgress?(cueIndex: number, positionMs: number): void;
  onCueEnd?(cueIndex: number): void;
  /**
   * Called after the last cue, and not for a stopped or replaced request. The lock-screen controls
   * stay up until a returned promise settles, so that the next request can be loaded first.
   */
  onEnd?(): Promise<unknown> | void;
  onFailure?(): void;
}

export interface PlaybackState {
  requestId: string | null;
  status: PlaybackStatus;
  cue: Cue | null;
  cueIndex: number;
  cueCount: number;
  /** For a clip, the position in its file, as in `lineOffsetsMs`. Estimated for a phone voice. */
  positionMs: number;
  /** 0 until the cue has started. */
  durationMs: number;
  barContent: BarContent | null;
}

/** A command that takes `requestId` does nothing unless that request is the current one. */
export interface PlaybackController {
  store: StoreApi<PlaybackState>;
  /** Replaces the current request. */
  play(request: PlaybackRequest): void;
  /** A phone voice cannot pause, so its instruction starts again on `resume`. */
  pause(requestId: string): void;
  /** Continues a paused request, or retries a failed one. */
  resume(requestId: string): void;
  /** Starts the failed cue again. */
  retry(requestId: string): void;
  stop(requestId: string): void;
  /** Plays a short sound over the current request, if any. */
  playEffect(name: SoundName): void;
  hasPhoneVoice(language: Language): Promise<boolean>;
  dispose(): void;
}
