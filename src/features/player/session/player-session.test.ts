import { MS_PER_MINUTE } from '@/time/zoned-time';
import { createFakePlatform } from '@test/fakes/fake-platform';
import { finishAllSounds } from '@test/playback';
import { startPlayerSession } from '@test/player-session';
import { waitUntil } from '@test/start-services';

const startPooja = (options) => startPlayerSession('ganesh-pooja', options);
const getCue = (player) => player.playback.store.getState().cue;
const waitForText = (player, textId) =>
  waitUntil(() => player.getState().texts[textId] !== undefined);
const getPauseMs = (player) => player.pooja.steps[player.getState().stepIndex].pauseSec * 1000;

describe('hands-free guidance', () => {
  test('plays the instruction and the mantra, waits pauseSec, rings and advances', async () => {
    const player = await startPooja({ stepId: 'achamana' });
    await player.finishSounds(2);

    player.platform.audio.advanceClip(getPauseMs(player) - 100);
    expect(player.listClipNames()).toEqual(['ganesh-pooja.achamana.en', 'achamana-mantra']);
    player.platform.audio.advanceClip(100);
    expect(player.platform.audio.currentInput).toBe('bell');
    await player.finishSounds(1);

    expect(player.getStepId()).toBe('pavitrikarana');
  });

  test('says that it is waiting at a step without pauseSec, and stays there', async () => {
    const player = await startPooja({ stepId: 'light-lamp' });

    await finishAllSounds(player.platform);
    player.platform.clock.advanceTime(60 * MS_PER_MINUTE);

    expect(player.listClipNames().at(-1)).toBe('waiting-en');
    expect(player.getStepId()).toBe('light-lamp');
  });

  test('chants a mantra repeatCount times', async () => {
    const player = await startPooja({ stepId: 'chant-ganesh-mantra' });

    await player.finishStep();

    expect(player.listClipNames().filter((name) => name === 'ganesh-mantra')).toHaveLength(11);
  });

  test('is silent between the opening and the purpose of a sankalp', async () => {
    const player = await startPooja({ stepId: 'sankalp' });

    await player.finishSounds(2);
    expect(player.listClipNames().at(-1)).toBe('sankalp-opening');
    expect(getCue(player).type).toBe('silence');
    await player.finishSounds(1);

    expect(player.listClipNames().at(-1)).toBe('ganesh-pooja.purpose');
  });

  test('slows the audio and doubles the pause at the slowest pace', async () => {
    const player = await startPooja({ stepId: 'achamana', settings: { guidancePace: 'slowest' } });

    await player.finishSounds(2);

    expect(player.platform.audio.playedClips.slice(0, 2)).toMatchObject([
      { rate: 0.8 },
      { rate: 0.8 },
    ]);
    expect(getCue(player).durationMs).toBe(2 * getPauseMs(player));
  });

  test('neither rings nor advances when it is off', async () => {
    const player = await startPooja({ stepId: 'achamana', settings: { isHandsFree: false } });

    await finishAllSounds(player.platform);

    expect(player.listClipNames()).toEqual(['ganesh-pooja.achamana.en', 'achamana-mantra']);
    expect(player.getStepId()).toBe('achamana');
  });

  test('stays paused on the next step', async () => {
    const player = await startPooja({ stepId: 'achamana' });

    player.session.togglePlayback();
    player.pressNext();
    await finishAllSounds(player.platform);

    expect(player.getStepId()).toBe('pavitrikarana');
    expect(player.listClipNames()).toEqual(['ganesh-pooja.achamana.en']);
  });

  test('does not advance after Back is pressed during the bell', async () => {
    const player = await startPooja({ stepId: 'achamana' });
    await player.finishSounds(3);

    player.session.dispatchAction({
      type: 'selectStep',
      stepIndex: player.getState().stepIndex - 1,
    });
    await finishAllSounds(player.platform);

    expect(player.getStepId()).toBe('light-lamp');
  });
});

describe('a step with a text', () => {
  function startAartiWithFault(fault) {
    const platform = createFakePlatform();
    platform.host.setFault(fault, /text\/ganesh-aarti/);
    return startPooja({ platform, stepId: 'sing-aarti' });
  }

  test('reads every paragraph of every chapter of a katha, in the voice language', async () => {
    const textId = 'satyanarayan-katha';
    const platform = createFakePlatform();
    const { steps } = platform.host.getEntity('satyanarayan-pooja');
    const stepId = steps.find((step) => step.textId === textId).id;
    const settings = { voiceLanguage: 'hi' };
    const player = await startPlayerSession('satyanarayan-pooja', { platform, settings, stepId });
    await waitForText(player, textId);

    await player.finishStep();

    const expectedNames = platform.host
      .getEntity(textId)
      .chapters.flatMap(({ number, verses }) =>
        verses.map((verse) => `${textId}.${number}.${verse.number}.hi`),
      );
    expect(player.listClipNames().filter((name) => name.startsWith(textId))).toEqual(expectedNames);
  });

  test('reads a katha onward from a chosen paragraph, even if it was paused', async () => {
    const textId = 'wednesday-vrat-katha';
    const player = await startPlayerSession('wednesday-ganesha', { stepId: 'hear-katha' });
    await waitForText(player, textId);
    player.session.togglePlayback();

    player.session.playVerse(2);
    await player.finishSounds(1);

    expect(player.listClipNames().slice(1)).toEqual([`${textId}.1.3.en`, `${textId}.1.4.en`]);
  });

  test.each(['serverError', 'hang'])('advances despite a %s in loading the text', async (fault) => {
    const player = await startAartiWithFault(fault);

    await player.finishStep();

    expect(player.getState().completedStepIds).toEqual(['sing-aarti']);
  });

  test('starts a text that arrives late', async () => {
    const player = await startAartiWithFault('hang');
    await player.finishSounds(1);

    player.platform.host.clearFaults();
    await waitForText(player, 'ganesh-aarti');

    expect(player.listClipNames().at(-1)).toBe('ganesh-aarti.1.1');
  });
});

test('after the prefetch, the rest of the rite plays from files', async () => {
  const player = await startPooja();
  const prefetchClips = jest.spyOn(player.downloads, 'prefetchClips');
  await waitUntil(() => prefetchClips.mock.calls.length > 0);
  await prefetchClips.mock.results[0].value;
  player.platform.network.setOnline(false);
  player.platform.audio.playedClips = [];

  await player.finishRite(player.pressNext);

  expect(player.listClipNames()).toContain('ganesh-aarti.1.1');
  expect(player.platform.audio.audibleInputs.filter((uri) => uri.startsWith('http'))).toEqual([]);
});

describe('the record of a rite', () => {
  test('resumed days later has that day and only the minutes spent in it', async () => {
    const firstPlayer = await startPooja({ stepId: 'share-prasad' });
    const { platform } = firstPlayer;
    platform.clock.setTime('2027-10-26T09:53:00+05:30');
    firstPlayer.stopSession();
    await firstPlayer.dispose();

    platform.clock.setTime('2027-10-29T06:00:00+05:30');
    const player = await startPooja({ platform });
    platform.clock.setTime('2027-10-29T06:03:00+05:30');
    player.pressNext();

    const [{ localDate, startedAt, completedAt }] = await player.readCompletions();
    expect(localDate).toBe('2027-10-29');
    expect(completedAt - startedAt).toBe((12 + 3) * MS_PER_MINUTE);
  });

  test('left at its first step is removed', async () => {
    const player = await startPooja();

    player.stopSession();

    expect(await player.readProgress()).toBeNull();
  });

  test('has no completion if its progress could not be removed', async () => {
    const player = await startPooja({ stepId: 'share-prasad' });
    player.platform.database.failurePattern = /DELETE FROM pooja_progress/;

    player.pressNext();

    expect(await player.readCompletions()).toEqual([]);
    expect(await player.readProgress()).toMatchObject({ stepId: 'share-prasad' });
  });
});
