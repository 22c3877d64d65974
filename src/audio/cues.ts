import type { AudioFile } from '@/catalog/types';
import type { Language } from '@/store/settings';

import type { PromptName, SoundName } from './sounds';

/** A catalog clip, or the part of it from `fromMs` to `toMs`. */
export interface ClipCue {
  type: 'clip';
  path: string;
  rate?: number;
  fromMs?: number;
  toMs?: number;
}

/** Prose, spoken by the phone or played from `audioFile`, as the voice order decides. */
export interface InstructionCue {
  type: 'instruction';
  /** Never text that the user typed: a phone voice may use a network service. */
  text: string;
  language: Language;
  /** Without a file, the cue fails unless the phone can speak it. */
  audioFile: AudioFile | undefined;
  rate?: number;
}

/** An instruction whose text and clips are bundled. */
export interface PromptCue {
  type: 'prompt';
  name: PromptName;
  language: Language;
  rate?: number;
}

export interface SoundCue {
  type: 'sound';
  name: SoundName;
}

/** Plays bundled silence, since timers do not fire under a locked screen. */
export interface SilenceCue {
  type: 'silence';
  durationMs: number;
  /** The clip that the user says aloud during this silence. */
  repeatedClip?: ClipCue;
}

/** Pauses the request. Ends on `resume`, or on Play from the lock screen or a headset. */
export interface HoldCue {
  type: 'hold';
}

export type Cue = ClipCue | InstructionCue | PromptCue | SoundCue | SilenceCue | HoldCue;

/** Returns undefined for a bundled entity, which has no audio. */
export function findAudioFile(
  entity: { audioFiles?: AudioFile[] },
  path: string | undefined,
): AudioFile | undefined {
  return entity.audioFiles?.find((audioFile) => audioFile.path === path);
}
