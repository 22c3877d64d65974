import { finishAllSounds, finishSound, waitForSoundStart } from '@test/playback';
import { createClip, createInstruction, createPlaybackFixture } from '@test/playback-fixture';

const LOCK_SCREEN = { title: 'Ganesh Pooja', subtitle: 'Step 1 of 12' };

let audio, clock, getState, lifecycle, platform, playback, playCues, speech;

beforeEach(async () => {
  ({ audio, clock, getState, lifecycle, platform, playback, playCues, speech } =
    await createPlaybackFixture());
});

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
