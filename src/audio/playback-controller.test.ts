import { loadSettingsStore } from '@/store/settings-store';
import { FakeAudio } from '@test/fakes/fake-audio';
import { FakeClock } from '@test/fakes/fake-clock';
import { FakeKeyValueStorage, FakeLifecycle } from '@test/fakes/fake-device';
import { FakeSpeech, INDIAN_VOICES } from '@test/fakes/fake-speech';
import { finishAllSounds, finishSound, waitForSoundStart } from '@test/playback';

import { createPlaybackController } from './playback-controller';

const LOCK_SCREEN = { title: 'Ganesh Pooja', subtitle: 'Step 1 of 12' };
const createClip = (path, options = {}) => ({ type: 'clip', path, ...options });
const createInstruction = (audioSource = 'espeak') => ({
  type: 'instruction',
  text: 'Light the lamp.',
  language: 'en',
  audioFile: { path: 'lamp', audioSource },
});

let platform, audio, clock, lifecycle, speech, settingsStore, playback;

beforeEach(async () => {
  [audio, speech] = [new FakeAudio(), new FakeSpeech()];
  [clock, lifecycle] = [new FakeClock(), new FakeLifecycle()];
  platform = { audio, clock, lifecycle, speech };
  speech.voices = INDIAN_VOICES;
  settingsStore = await loadSettingsStore(new FakeKeyValueStorage());
  playback = createPlaybackController(platform, settingsStore, (path) => `uri:${path}`);
});

const getState = () => playback.store.getState();

async function playCues(cues, options = {}) {
  playback.play({ id: 'rite', cues, ...options });
  await waitForSoundStart();
}

describe('a request', () => {
  test('plays its cues in order, reports each, and ends idle', async () => {
    const [onCueEnd, onEnd] = [jest.fn(), jest.fn()];
    const cues = [createClip('a'), { type: 'sound', name: 'bell' }, createClip('b')];
    await playCues(cues, { onCueEnd, onEnd });

    await finishAllSounds(platform);

    expect(audio.audibleInputs).toEqual(['uri:a', 'bell', 'uri:b']);
    expect(onCueEnd.mock.calls).toEqual([[0], [1], [2]]);
    expect(onEnd).toHaveBeenCalledTimes(1);
    expect(getState()).toMatchObject({ requestId: null, status: 'idle' });
  });

  test('is loading until its clip sounds', async () => {
    audio.isStalled = true;
    await playCues([createClip('a')]);
    expect(getState().status).toBe('loading');

    audio.advanceClip(300);

    expect(getState()).toMatchObject({ status: 'playing', positionMs: 300, durationMs: 10_000 });
  });

  test('starts at startIndex and loops back to the first cue', async () => {
    await playCues([createClip('a'), createClip('b')], { startIndex: 1, isLooping: true });

    await finishSound(platform);
    await finishSound(platform);

    expect(audio.audibleInputs).toEqual(['uri:b', 'uri:a', 'uri:b']);
  });

  test('with no cues ends at once', async () => {
    const onEnd = jest.fn();

    await playCues([], { onEnd, isLooping: true });

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('replaces the previous one, which stops speaking and never ends', async () => {
    const onEnd = jest.fn();
    await playCues([createInstruction()], { onEnd });

    await playCues([createClip('verse')], { id: 'reader' });

    expect(speech.isSpeaking).toBe(false);
    await finishAllSounds(platform);
    expect(audio.audibleInputs).toEqual(['uri:verse']);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('ignores commands that name another request', async () => {
    await playCues([createClip('a')]);

    playback.pause('reader');
    playback.stop('reader');

    expect(getState().status).toBe('playing');
  });

  test('reports positions by callback under a locked screen', async () => {
    const onProgress = jest.fn();
    await playCues([createClip('a'), createClip('b')], { onProgress });
    lifecycle.setForeground(false);

    await finishSound(platform);
    audio.advanceClip(1500);

    expect(onProgress).toHaveBeenLastCalledWith(1, 1500);
  });

  test.each([
    ['stop', { status: 'idle', cueIndex: 0 }],
    ['pause', { status: 'paused', cueIndex: 1 }],
  ])('plays no further cue after %s inside onCueEnd', async (command, expectedState) => {
    const onCueEnd = () => playback[command]('rite');
    await playCues([createClip('a'), createClip('b')], { onCueEnd });

    await finishSound(platform);

    expect(getState()).toMatchObject(expectedState);
    expect(audio.audibleInputs).toEqual(['uri:a']);
  });

  test('is not disturbed by an effect', async () => {
    await playCues([createClip('a')]);

    playback.playEffect('bell');

    expect(audio).toMatchObject({ playedEffects: ['bell'], currentInput: 'uri:a' });
    expect(getState().status).toBe('playing');
  });
});

describe('cues', () => {
  test('a part of a clip starts at fromMs and ends at toMs', async () => {
    await playCues([createClip('a', { rate: 0.75, fromMs: 2000, toMs: 5000 })]);
    expect(audio.playedClips).toEqual([{ input: 'uri:a', rate: 0.75, startMs: 2000 }]);

    audio.advanceClip(2999);
    expect(audio.isPlaying).toBe(true);
    audio.advanceClip(1);
    expect(audio.isPlaying).toBe(false);
  });

  test('a silence is timed by playback and not by the clock', async () => {
    await playCues([{ type: 'silence', durationMs: 8000 }, createClip('a')]);

    clock.advanceTime(60_000);
    audio.advanceClip(7900);
    expect(audio.currentInput).toBe('silence');
    audio.advanceClip(100);
    expect(audio.currentInput).toBe('uri:a');
  });

  test('a silence can be longer than the bundled file', async () => {
    await playCues([{ type: 'silence', durationMs: 75_000 }]);

    await finishSound(platform);
    audio.advanceClip(14_000);
    expect(getState()).toMatchObject({ positionMs: 74_000, durationMs: 75_000 });
    audio.advanceClip(1000);
    expect(getState().status).toBe('idle');
  });

  test.each([
    ['resume', () => playback.resume('rite')],
    ['Play on the lock screen', () => audio.resumeFromSystem()],
  ])('a hold waits indefinitely for %s', async (_, continuePlayback) => {
    const onEnd = jest.fn();
    await playCues([createClip('a'), { type: 'hold' }], { onEnd, lockScreen: LOCK_SCREEN });
    await finishAllSounds(platform);
    clock.advanceTime(3_600_000);
    expect(getState()).toMatchObject({ status: 'paused', cue: { type: 'hold' } });
    expect(audio.lockScreen).toEqual(LOCK_SCREEN);

    continuePlayback();

    expect(onEnd).toHaveBeenCalledTimes(1);
  });
});

describe('pausing', () => {
  test('a clip resumes where it was paused', async () => {
    await playCues([createClip('a')]);
    audio.advanceClip(4000);

    playback.pause('rite');
    expect(audio.isPlaying).toBe(false);
    playback.resume('rite');
    await waitForSoundStart();

    expect(getState()).toMatchObject({ status: 'playing', positionMs: 4000 });
  });

  test('an interruption pauses, and a resume by the system resumes', async () => {
    await playCues([createClip('a')]);

    audio.interruptClip();
    expect(getState().status).toBe('paused');
    audio.resumeFromSystem();
    expect(getState().status).toBe('playing');
  });

  test('the end of a call does not restart a stopped request', async () => {
    await playCues([createClip('a')]);
    audio.interruptClip();
    playback.stop('rite');

    audio.resumeFromSystem();

    expect(audio.isPlaying).toBe(false);
  });

  test('a clip that ends just after Pause ends its request only on resume', async () => {
    const onEnd = jest.fn();
    await playCues([createClip('a')], { onEnd });
    playback.pause('rite');

    audio.isPlaying = true;
    audio.finishClip();
    expect(onEnd).not.toHaveBeenCalled();
    playback.resume('rite');
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['Pause', () => playback.pause('rite')],
    ['a call', () => audio.interruptClip()],
  ])('%s stops the phone voice, and resume repeats the instruction', async (_, pausePlayback) => {
    await playCues([createInstruction()]);

    pausePlayback();
    expect([speech.isSpeaking, getState().status]).toEqual([false, 'paused']);
    playback.resume('rite');
    await waitForSoundStart();

    expect(speech.spokenTexts).toEqual(['Light the lamp.', 'Light the lamp.']);
    expect(audio.audibleInputs).toEqual([]);
  });

  test('Pause during the voice lookup prevents speech', async () => {
    playback.play({ id: 'rite', cues: [createInstruction()] });

    playback.pause('rite');
    await waitForSoundStart();

    expect(speech.spokenTexts).toEqual([]);
  });

  test('a request that starts paused plays only after a resume', async () => {
    await playCues([createClip('a')], { isPaused: true });
    expect(audio.audibleInputs).toEqual([]);

    audio.resumeFromSystem();

    expect(audio.audibleInputs).toEqual(['uri:a']);
  });
});

describe('failure', () => {
  test('is reported once, and retry starts the failed cue again', async () => {
    const onFailure = jest.fn();
    await playCues([createClip('a'), createClip('b')], { onFailure });
    await finishSound(platform);

    audio.failClip();
    expect(getState()).toMatchObject({ status: 'failed', cueIndex: 1 });
    playback.retry('rite');

    expect(audio.audibleInputs).toEqual(['uri:a', 'uri:b', 'uri:b']);
    expect(onFailure).toHaveBeenCalledTimes(1);
  });

  test('a clip that has not started in 10 s fails', async () => {
    audio.isStalled = true;
    await playCues([createClip('a')]);

    clock.advanceTime(9999);
    expect(getState().status).toBe('loading');
    clock.advanceTime(1);
    expect([getState().status, audio.isPlaying]).toEqual(['failed', false]);
  });

  test('a clip that buffers for 10 s fails, however often that is reported', async () => {
    await playCues([createClip('a')]);

    audio.startBuffering();
    clock.advanceTime(6000);
    audio.startBuffering();
    clock.advanceTime(4000);

    expect(getState().status).toBe('failed');
  });
});

describe('lock-screen controls', () => {
  const playNextRequest = () => playCues([createClip('b')], { lockScreen: LOCK_SCREEN });

  test.each([
    ['at once', playNextRequest],
    ['after loading it', () => waitForSoundStart().then(playNextRequest)],
  ])('stay up when onEnd plays the next request %s', async (_, onEnd) => {
    const setLockScreen = jest.spyOn(audio, 'setLockScreen');
    await playCues([createClip('a')], { lockScreen: LOCK_SCREEN, onEnd });

    await finishSound(platform);

    expect(audio.currentInput).toBe('uri:b');
    expect(setLockScreen).not.toHaveBeenCalledWith(null);
  });

  test('stay up when a request is stopped and another follows in the same task', async () => {
    const setLockScreen = jest.spyOn(audio, 'setLockScreen');
    await playNextRequest();

    playback.stop('rite');
    await playNextRequest();

    expect(setLockScreen).not.toHaveBeenCalledWith(null);
  });

  test.each([
    ['the last cue', () => audio.finishClip()],
    ['stop', () => playback.stop('rite')],
    ['dispose', () => playback.dispose()],
  ])('are released with the audio session after %s', async (_, endPlayback) => {
    await playNextRequest();

    endPlayback();
    await waitForSoundStart();

    expect(audio).toMatchObject({ isPlaying: false, lockScreen: null, isSessionActive: false });
  });

  test('default to the bar content of the current cue', async () => {
    const getBarContent = (cueIndex) => ({ title: 'Gita', subtitle: `Verse ${cueIndex + 1}` });
    await playCues([createClip('a'), createClip('b')], { getBarContent });

    await finishSound(platform);

    expect(audio.lockScreen).toEqual({ title: 'Gita', subtitle: 'Verse 2' });
  });
});

describe('voice order', () => {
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
});
