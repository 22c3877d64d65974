import { createFakePlatform } from '@test/fakes/fake-platform';
import { INDIAN_VOICES } from '@test/fakes/fake-speech';
import { LINE_DURATION_MS } from '@test/fakes/synthetic-audio';
import { startPlayerSession } from '@test/player-session';
import { waitUntil } from '@test/start-services';

import { getAhutiCount } from '../rules/player-state';

const HAVAN_ID = 'sankalp-havan';
/** Ghee, Ganesha and Ambika, the nine planets, svishtakrit, the closing nine and Purna Ahuti. */
const FIXED_AHUTI_COUNT = 4 + 2 + 9 + 1 + 9 + 1;

const startHavan = (options) => startPlayerSession(HAVAN_ID, options);
const listWaitingStepIds = ({ steps }) =>
  steps.filter((step) => step.pauseSec === undefined).map((step) => step.id);

function createPlatformWithVoices() {
  const platform = createFakePlatform();
  platform.speech.voices = INDIAN_VOICES;
  return platform;
}

/** Stops while the third of the main ahutis is being chanted. */
async function startThirdMainAhuti(options = {}) {
  const player = await startHavan({ stepId: 'main-ahutis', ...options });
  await player.finishSounds(5);
  expect(getAhutiCount(player.getState())).toBe(2);
  return player;
}

describe.each(['en', 'hi'])('the whole havan in %s', (language) => {
  test('needs a touch only at the waiting steps, and saves every ahuti', async () => {
    const player = await startHavan({
      platform: createPlatformWithVoices(),
      settings: { language },
    });
    await waitUntil(() => Boolean(player.getState().texts['om-jai-jagdish-hare']));

    const touchedStepIds = await player.finishRite(player.pressNext);

    const { steps } = player.pooja;
    const instructions = steps.map((step) => step.instruction[language]);
    const { spokenTexts } = player.platform.speech;
    expect(touchedStepIds).toEqual(listWaitingStepIds(player.pooja));
    expect(spokenTexts.filter((text) => instructions.includes(text))).toEqual(instructions);
    expect(player.listClipNames()).toEqual(
      expect.arrayContaining(steps.flatMap((step) => step.mantraId ?? [])),
    );
    expect(await player.readCompletions()).toMatchObject([
      { poojaId: HAVAN_ID, stepsCompleted: steps.length, ahutiCount: FIXED_AHUTI_COUNT + 11 },
    ]);
    expect(await player.readProgress()).toBeNull();
  });

  test('plays every instruction from its clip on a phone with no voice', async () => {
    const player = await startHavan({ settings: { voiceLanguage: language } });

    await player.finishRite(player.pressNext);

    const expectedNames = player.pooja.steps.map(({ id }) => `${HAVAN_ID}.${id}.${language}`);
    expect(player.listClipNames().filter((name) => /\.(en|hi)$/.test(name))).toEqual(expectedNames);
  });
});

test('under a locked screen, Play continues each waiting step and the controls stay up', async () => {
  const player = await startHavan({ platform: createPlatformWithVoices() });
  const { audio, lifecycle } = player.platform;
  const setLockScreen = jest.spyOn(audio, 'setLockScreen');
  lifecycle.setForeground(false);

  const touchedStepIds = await player.finishRite(() => audio.resumeFromSystem());

  const { calls } = setLockScreen.mock;
  const firstRemovalIndex = calls.findIndex(([metadata]) => metadata === null);
  expect(touchedStepIds).toEqual(listWaitingStepIds(player.pooja));
  expect(firstRemovalIndex).toBe(calls.findLastIndex(([metadata]) => metadata !== null) + 1);
});

test('an experienced user hears titles, except for safety, and offers the chosen ahutis', async () => {
  const platform = createPlatformWithVoices();
  const player = await startHavan({ platform, isExperienced: true, mainAhutiTarget: 108 });
  const findStep = (stepId) => player.pooja.steps.find(({ id }) => id === stepId);

  await player.finishRite(player.pressNext);

  expect(platform.speech.spokenTexts).toContain(findStep('fire-safety').instruction.en);
  expect(platform.speech.spokenTexts).toContain(findStep('achamana').title.en);
  expect(platform.speech.spokenTexts).not.toContain(findStep('achamana').instruction.en);
  expect(await player.readCompletions()).toMatchObject([{ ahutiCount: FIXED_AHUTI_COUNT + 108 }]);
});

test('no text that the user typed reaches a voice or the network', async () => {
  const platform = createPlatformWithVoices();
  const player = await startHavan({ platform, settings: { userName: 'Zubeida', gotra: 'Qwerty' } });

  await player.finishRite(player.pressNext);
  await waitUntil(() => platform.host.listRequestedPaths(/purpose/).length > 0);

  const output = [platform.speech.utterances, platform.audio.playedClips, platform.host.requests];
  expect(JSON.stringify(output)).not.toMatch(/Zubeida|Qwerty/i);
});

test('an ahuti is counted at its svaha, before "na mama"', async () => {
  const player = await startHavan({ stepId: 'ghee-ahutis' });
  await player.finishSounds(1);

  player.platform.audio.advanceClip(LINE_DURATION_MS / 2);
  expect(getAhutiCount(player.getState())).toBe(0);
  player.platform.audio.advanceClip(LINE_DURATION_MS / 4);
  expect(getAhutiCount(player.getState())).toBe(1);
});

test('each ahuti has a haptic, and the last a distinct one', async () => {
  const player = await startHavan({ stepId: 'ghee-ahutis' });
  player.platform.haptics.pulses = [];

  await player.finishStep();

  expect(player.platform.haptics.pulses).toEqual([
    'medium',
    'medium',
    'medium',
    'success',
    'light',
  ]);
});

describe('an interruption of the main ahutis', () => {
  const countChants = (player) =>
    player.listClipNames().filter((name) => name === 'havan-gayatri-ahuti').length;

  test('by a call pauses, and the same chant goes on afterwards', async () => {
    const player = await startThirdMainAhuti();

    player.platform.audio.interruptClip();
    player.platform.clock.advanceTime(120_000);
    expect(player.playback.store.getState().status).toBe('paused');
    player.platform.audio.resumeFromSystem();
    await player.finishStep();

    expect(countChants(player)).toBe(11);
    expect((await player.readProgress()).ahutiCounts).toEqual({ 'main-ahutis': 11 });
  });

  test('by a failed clip counts nothing until the chant is retried', async () => {
    const player = await startThirdMainAhuti();

    player.platform.audio.failClip();
    expect(getAhutiCount(player.getState())).toBe(2);
    player.session.retryPlayback();
    await player.finishStep();

    expect(countChants(player)).toBe(12);
    expect((await player.readProgress()).ahutiCounts).toEqual({ 'main-ahutis': 11 });
  });

  test('by a killed app resumes at the same step, count and options', async () => {
    const options = { isExperienced: true, mainAhutiTarget: 21 };
    const { platform, playback } = await startThirdMainAhuti(options);
    platform.database.dropConnection();
    playback.dispose();
    platform.audio.playedClips = [];

    const player = await startHavan({ platform });
    expect(player.getStepId()).toBe('main-ahutis');
    await player.finishStep();

    expect(player.getState().rite).toMatchObject(options);
    expect(countChants(player)).toBe(21 - 2);
  });
});

test("a phone voice that fails is replaced by the instruction's clip", async () => {
  const player = await startHavan({ platform: createPlatformWithVoices(), stepId: 'achamana' });

  player.platform.speech.failUtterance();
  await player.finishStep();

  expect(player.listClipNames()).toEqual([`${HAVAN_ID}.achamana.en`, 'achamana-mantra', 'bell']);
});
