import type { SpeechService, SpeechVoice } from '@/platform/platform-services';
import type { Language } from '@/store/settings';

/** One failure can be a slow cold start. After more, each instruction would only be delayed. */
const MAX_CONSECUTIVE_FAILURES = 2;

/** An Indian voice pronounces the names and offerings, which matters more than its quality. */
function rankVoice({ languageTag, isEnhanced }: SpeechVoice): number {
  return (languageTag.endsWith('-IN') ? 2 : 0) + (isEnhanced ? 1 : 0);
}

/** Ties are broken by id, since Android lists its voices in no fixed order. */
export function chooseVoice(voices: SpeechVoice[], language: Language): SpeechVoice | undefined {
  return voices
    .filter(({ languageTag }) => languageTag.split('-')[0] === language)
    .sort((left, right) => rankVoice(right) - rankVoice(left) || (left.id < right.id ? -1 : 1))[0];
}

/** Keeps the first voice found for each language until the app restarts. */
export function createPhoneVoices(speech: SpeechService) {
  const chosenVoices: Partial<Record<Language, SpeechVoice>> = {};
  const failureCounts: Record<Language, number> = { en: 0, hi: 0 };
  return {
    async findVoice(language: Language): Promise<SpeechVoice | undefined> {
      chosenVoices[language] ??= chooseVoice(await speech.listVoices().catch(() => []), language);
      return chosenVoices[language];
    },
    isReliable: (language: Language) => failureCounts[language] < MAX_CONSECUTIVE_FAILURES,
    recordFailure(language: Language) {
      failureCounts[language] += 1;
    },
    recordSuccess(language: Language) {
      failureCounts[language] = 0;
    },
  };
}

export type PhoneVoices = ReturnType<typeof createPhoneVoices>;
