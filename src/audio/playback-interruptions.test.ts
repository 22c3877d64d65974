import { finishSound, waitForSoundStart } from '@test/playback';
import { createClip, createInstruction, createPlaybackFixture } from '@test/playback-fixture';

let audio, clock, getState, platform, playback, playCues, speech;

beforeEach(async () => {
  ({ audio, clock, getState, platform, playback, playCues, speech } =
    await createPlaybackFixture());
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
