import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import type { FakePlatform } from './fakes/fake-platform';

type SoundPlatform = Pick<FakePlatform, 'audio' | 'speech'>;

const MAX_SOUND_COUNT = 5000;

/** Resolves once a requested clip or utterance has started. */
export async function waitForSoundStart() {
  await waitForMicrotasks();
}

/** Ends the current utterance, clip or silence, and lets the next one start. */
export async function finishSound({ audio, speech }: SoundPlatform) {
  await waitForSoundStart();
  if (speech.isSpeaking) speech.finishUtterance();
  else audio.finishClip();
  await waitForSoundStart();
}

/** Finishes one sound after another until playback ends, pauses or waits for the user. */
export async function finishAllSounds(platform: SoundPlatform) {
  await waitForSoundStart();
  for (let soundCount = 0; platform.audio.isPlaying; soundCount += 1) {
    if (soundCount === MAX_SOUND_COUNT) throw new Error(`Still playing after ${soundCount} sounds`);
    await finishSound(platform);
  }
}
