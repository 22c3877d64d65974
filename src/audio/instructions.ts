import type { AudioSource } from '@/catalog/types';
import englishStrings from '@/locales/en/audio.json';
import hindiStrings from '@/locales/hi/audio.json';
import type { AudioInput } from '@/platform/platform-services';

import type { InstructionCue, PromptCue } from './cues';
import type { VoiceSetting } from './playback-types';
import { PROMPT_ASSETS } from './sounds';

const PROMPT_TEXTS = { en: englishStrings.prompts, hi: hindiStrings.prompts };

interface Instruction extends Pick<InstructionCue, 'text' | 'language' | 'rate'> {
  clip?: { input: AudioInput; audioSource: AudioSource };
}

export function resolveInstruction(
  cue: InstructionCue | PromptCue,
  resolveClipUri: (path: string) => string,
): Instruction {
  const { language, rate } = cue;
  if (cue.type === 'prompt') {
    const clip = { input: PROMPT_ASSETS[cue.name][language], audioSource: 'espeak' } as const;
    return { text: PROMPT_TEXTS[language][cue.name], language, rate, clip };
  }
  const { text, audioFile } = cue;
  const clip = audioFile && {
    input: resolveClipUri(audioFile.path),
    audioSource: audioFile.audioSource,
  };
  return { text, language, rate, clip };
}

/** The automatic order is a recording or an external voice, then the phone's, then espeak-ng's. */
export function shouldUsePhoneVoice(
  { clip }: Instruction,
  conditions: { voice: VoiceSetting; isForeground: boolean; isPhoneVoiceReliable: boolean },
): boolean {
  if (conditions.voice === 'clips' || !conditions.isForeground) return false;
  if (conditions.voice === 'phone' || !clip) return true;
  return clip.audioSource === 'espeak' && conditions.isPhoneVoiceReliable;
}
