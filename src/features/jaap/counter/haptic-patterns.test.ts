import { FakeClock } from '@test/fakes/fake-clock';
import { FakeLifecycle } from '@test/fakes/fake-device';

import { playHapticPattern } from './haptic-patterns';

/** The start of each vibration of a pulse in expo-haptics on Android. */
const ANDROID_BEAT_OFFSETS_MS = { light: [0], heavy: [0], success: [0, 140] };

function recordBeatTimes(milestone, lifecycle = new FakeLifecycle()) {
  const clock = Object.assign(new FakeClock(), { nowMs: 0 });
  const beatTimesMs = [];
  const playPulse = (pulse) =>
    beatTimesMs.push(...ANDROID_BEAT_OFFSETS_MS[pulse].map((offsetMs) => clock.nowMs + offsetMs));
  playHapticPattern({ clock, lifecycle, haptics: { playPulse } }, milestone);
  clock.advanceTime(5000);
  return beatTimesMs;
}

test('bead, mala and goal differ in rhythm on Android', () => {
  expect(recordBeatTimes('bead')).toEqual([0]);
  expect(recordBeatTimes('mala')).toEqual([0, 180, 360]);
  expect(recordBeatTimes('goal')).toEqual([0, 140, 550, 690, 1100, 1240]);
});

test('a count in the background starts no pattern', () => {
  const lifecycle = new FakeLifecycle();
  lifecycle.setForeground(false);

  expect(recordBeatTimes('mala', lifecycle)).toEqual([]);
});
