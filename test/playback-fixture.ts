import { createPlaybackController } from '@/audio/playback-controller';
import { loadSettingsStore } from '@/store/settings-store';

import { FakeAudio } from './fakes/fake-audio';
import { FakeClock } from './fakes/fake-clock';
import { FakeKeyValueStorage, FakeLifecycle } from './fakes/fake-device';
import { FakeSpeech, INDIAN_VOICES } from './fakes/fake-speech';
import { waitForSoundStart } from './playback';

export const createClip = (path, options = {}) => ({ type: 'clip', path, ...options });

export const createInstruction = (audioSource = 'espeak') => ({
  type: 'instruction',
  text: 'Light the lamp.',
  language: 'en',
  audioFile: { path: 'lamp', audioSource },
});

/** A playback controller on fakes with Indian voices. A clip's URI is `uri:` and its path. */
export async function createPlaybackFixture() {
  const platform = {
    audio: new FakeAudio(),
    clock: new FakeClock(),
    lifecycle: new FakeLifecycle(),
    speech: new FakeSpeech(),
  };
  platform.speech.voices = INDIAN_VOICES;
  const settingsStore = await loadSettingsStore(new FakeKeyValueStorage());
  const playback = createPlaybackController(platform, settingsStore, (path) => `uri:${path}`);

  return {
    ...platform,
    platform,
    playback,
    settingsStore,
    getState: playback.store.getState,
    async playCues(cues, options = {}) {
      playback.play({ id: 'rite', cues, ...options });
      await waitForSoundStart();
    },
  };
}
