import bell from '@assets/sounds/bell.mp3';
import sampleEnglish from '@assets/sounds/sample-en.mp3';
import sampleHindi from '@assets/sounds/sample-hi.mp3';
import silence from '@assets/sounds/silence.mp3';
import waitingEnglish from '@assets/sounds/waiting-en.mp3';
import waitingHindi from '@assets/sounds/waiting-hi.mp3';

export const SILENCE_ASSET = silence;

export const SOUND_ASSETS = { bell };

/** Rendered from `prompts` in the `audio` translations by `npm run generate:sounds`. */
export const PROMPT_ASSETS = {
  waiting: { en: waitingEnglish, hi: waitingHindi },
  sample: { en: sampleEnglish, hi: sampleHindi },
};

export type SoundName = keyof typeof SOUND_ASSETS;
export type PromptName = keyof typeof PROMPT_ASSETS;
