import * as Speech from 'expo-speech';

import type { SpeechService } from '../platform-services';

/** Android's network voices, and the novelty and Eloquence voices of iOS. */
const UNSUITABLE_VOICE_PATTERN = /-network$|^com\.apple\.(speech\.synthesis|eloquence)\./;

export const speech: SpeechService = {
  async listVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices
      .filter(({ identifier }) => !UNSUITABLE_VOICE_PATTERN.test(identifier))
      .map(({ identifier, language, quality }) => ({
        id: identifier,
        languageTag: language.replace('_', '-'),
        // expo-speech reports the premium voices of iOS as having the default quality.
        isEnhanced: quality === Speech.VoiceQuality.Enhanced || identifier.includes('.premium.'),
      }));
  },
  speak(text, { voice, ...options }) {
    Speech.speak(text, {
      ...options,
      voice: voice.id,
      language: voice.languageTag,
      onStopped: options.onError,
    });
  },
  stop: () => void Speech.stop(),
};
