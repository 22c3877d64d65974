import type { SpeechOptions, SpeechService, SpeechVoice } from '@/platform/platform-services';

export const INDIAN_VOICES: SpeechVoice[] = [
  { id: 'indian-english', languageTag: 'en-IN', isEnhanced: false },
  { id: 'hindi', languageTag: 'hi-IN', isEnhanced: false },
];

/** An utterance starts in a microtask, then lasts until a test finishes it. */
export class FakeSpeech implements SpeechService {
  /** The phone has no voices until a test assigns some, such as INDIAN_VOICES. */
  voices: SpeechVoice[] = [];
  utterances: { text: string; voiceId: string; rate: number }[] = [];
  /** While this is true, no utterance starts. */
  isStalled = false;
  private currentOptions: SpeechOptions | null = null;

  get isSpeaking(): boolean {
    return this.currentOptions !== null;
  }

  get spokenTexts(): string[] {
    return this.utterances.map(({ text }) => text);
  }

  async listVoices() {
    return this.voices;
  }

  speak(text: string, options: SpeechOptions) {
    if (this.isSpeaking) throw new Error(`"${text}" was queued behind an unfinished utterance`);
    this.currentOptions = options;
    this.utterances.push({ text, voiceId: options.voice.id, rate: options.rate });
    void Promise.resolve().then(
      () => this.currentOptions === options && !this.isStalled && options.onStart(),
    );
  }

  stop() {
    if (this.isSpeaking) this.failUtterance();
  }

  finishUtterance() {
    this.takeCurrentOptions().onDone();
  }

  failUtterance() {
    this.takeCurrentOptions().onError();
  }

  private takeCurrentOptions(): SpeechOptions {
    const options = this.currentOptions;
    if (!options) throw new Error('No utterance is being spoken');
    this.currentOptions = null;
    return options;
  }
}
