import * as Speech from 'expo-speech';

import type { SpeechService } from '../platform-services';

export const speech: SpeechService = {
  async listVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.map((voice) => ({
      id: voice.identifier,
      languageTag: voice.language.replace('_', '-'),
      isEnhanced: voice.quality === Speech.VoiceQuality.Enhanced,
    }));
  },
  speak(text, { voice, ...options }) {
    Speech.speak(text, { ...options, voice: voice.id, language: voice.languageTag });
  },
  stop: () => void Speech.stop(),
};
