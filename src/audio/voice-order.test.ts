import { INDIAN_VOICES } from '@test/fakes/fake-speech';
import { finishAllSounds, finishSound } from '@test/playback';
import { createInstruction, createPlaybackFixture } from '@test/playback-fixture';

let audio, clock, getState, lifecycle, platform, playCues, settingsStore, speech;

beforeEach(async () => {
  ({ audio, clock, getState, lifecycle, platform, playCues, settingsStore, speech } =
    await createPlaybackFixture());
});

test.each([
  ['automatic', 'recording', 'clip'],
  ['automatic', 'external_tts', 'clip'],
  ['automatic', 'espeak', 'phone'],
  ['phone', 'recording', 'phone'],
  ['clips', 'espeak', 'clip'],
])('the %s setting with a %s clip uses the %s', async (voice, audioSource, expectedOutput) => {
  await settingsStore.getState().updateSettings({ voice });

  await playCues([createInstruction(audioSource)]);

  const outputCounts = { phone: speech.utterances.length, clip: audio.audibleInputs.length };
  expect(outputCounts).toEqual({ phone: 0, clip: 0, [expectedOutput]: 1 });
});

test('the phone speaks unhurriedly, in the same voice for the whole run', async () => {
  await playCues([createInstruction(), createInstruction()]);
  speech.voices = [{ id: 'newly-installed', languageTag: 'en-IN', isEnhanced: true }];

  await finishAllSounds(platform);

  const expectedUtterance = { text: 'Light the lamp.', voiceId: 'indian-english', rate: 0.85 };
  expect(speech.utterances).toEqual([expectedUtterance, expectedUtterance]);
});

test.each([
  ['has no voice for the language', async () => [{ id: 'hindi', languageTag: 'hi-IN' }]],
  ['cannot list its voices', () => Promise.reject(new Error('engine is not bound'))],
])('the clip plays when the phone %s', async (_, listVoices) => {
  speech.listVoices = listVoices;

  await playCues([createInstruction()]);

  expect([speech.spokenTexts, audio.audibleInputs]).toEqual([[], ['uri:lamp']]);
});

test.each([
  ['speech has not started', () => (speech.isStalled = true)],
  ['the voice list has not arrived', () => (speech.listVoices = () => new Promise(jest.fn()))],
])('the clip plays when %s in 3 s', async (_, stallEngine) => {
  stallEngine();
  await playCues([createInstruction()]);

  clock.advanceTime(2999);
  expect([getState().status, audio.audibleInputs]).toEqual(['loading', []]);
  clock.advanceTime(1);
  expect([speech.isSpeaking, audio.audibleInputs]).toEqual([false, ['uri:lamp']]);
});

test.each([
  ['the phone voice fails', () => speech.failUtterance()],
  ['the phone voice never finishes', () => audio.advanceClip(30_000)],
  ['the app leaves the foreground', () => lifecycle.setForeground(false)],
])('the instruction restarts from its clip when %s', async (_, disruptSpeech) => {
  await playCues([createInstruction()]);

  disruptSpeech();

  expect([speech.isSpeaking, audio.audibleInputs]).toEqual([false, ['uri:lamp']]);
});

test('clips are used in the background, and the phone voice again in the foreground', async () => {
  lifecycle.setForeground(false);
  await playCues([createInstruction(), createInstruction()]);
  expect([speech.spokenTexts, audio.audibleInputs]).toEqual([[], ['uri:lamp']]);

  lifecycle.setForeground(true);
  await finishSound(platform);

  expect(speech.spokenTexts).toEqual(['Light the lamp.']);
});

test('a phone voice that fails twice in a row is not tried again', async () => {
  await playCues([createInstruction(), createInstruction(), createInstruction()]);

  speech.failUtterance();
  await finishSound(platform);
  speech.failUtterance();
  await finishSound(platform);

  expect([speech.utterances.length, audio.audibleInputs.length]).toEqual([2, 3]);
});

test('an instruction with neither a clip nor a phone voice fails', async () => {
  speech.voices = [];

  await playCues([{ ...createInstruction(), audioFile: undefined }]);

  expect(getState().status).toBe('failed');
});

test('a prompt follows the voice order, with a bundled clip', async () => {
  speech.voices = INDIAN_VOICES.filter(({ languageTag }) => languageTag === 'en-IN');
  await playCues(['en', 'hi'].map((language) => ({ type: 'prompt', name: 'waiting', language })));

  await finishAllSounds(platform);

  expect(speech.spokenTexts).toEqual(['I will wait. Press Next or Play when you are ready.']);
  expect(audio.audibleInputs).toEqual(['waiting-hi']);
});
