import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Use } from 'react-native-svg';

import { listFavouriteMantraIds } from '@/database/favourite-repository';
import { buildSession } from '@test/fixtures/practice-records';
import {
  COUNTER_PATH,
  findMala,
  launchOffline,
  openCounterFromList,
  performAccessibilityAction,
  tapMala,
} from '@test/jaap';
import { createOnboardedPlatform, launchApp, pressControl } from '@test/launch-app';
import { finishSound } from '@test/playback';

/** Text on the counting area is visible, but hidden from screen readers. */
const VISIBLE_TEXT = { includeHiddenElements: true };

describe('counter', () => {
  test('a goal that was met yesterday and never finished opens at 0', async () => {
    await launchOffline(COUNTER_PATH, {
      sessions: [buildSession('2027-10-25', { endedAt: null })],
    });

    expect(await findMala('0 of 108')).toBeOnTheScreen();
  });

  test.each([
    ['11', '0 of 11'],
    ['12', '0 of 108'],
  ])('a link with goal=%s opens at %s', async (goal, expectedName) => {
    await launchOffline(`${COUNTER_PATH}?goal=${goal}`);

    expect(await findMala()).toHaveAccessibleName(expectedName);
  });

  test('a mala too small for a hint line shows the hint until the first tap', async () => {
    await launchOffline(COUNTER_PATH);
    const goalCaption = await screen.findByText('of 108', VISIBLE_TEXT);

    fireEvent(goalCaption, 'layout', { nativeEvent: { layout: { width: 360, height: 280 } } });

    expect(screen.getByText('Tap anywhere', VISIBLE_TEXT)).toBeOnTheScreen();
    await tapMala(1);
    expect(screen.getByText('of 108', VISIBLE_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText('Tap anywhere', VISIBLE_TEXT)).toBeNull();
  });

  test('a screen reader counts through one button', async () => {
    await launchOffline(COUNTER_PATH);
    await tapMala(63);

    await performAccessibilityAction(await findMala(), 'activate');

    expect(screen.getByRole('button', { name: '64 of 108' })).toBeOnTheScreen();
    expect(screen.queryByText('64')).toBeNull();
  });

  test('a tap renders at most three of the 108 beads', async () => {
    const renderBead = jest.spyOn(Use.prototype, 'render');
    await launchOffline(COUNTER_PATH);
    const mala = await findMala();
    expect(screen.UNSAFE_getAllByType(Use)).toHaveLength(108);

    const renderCounts = [];
    for (let tapIndex = 0; tapIndex < 110; tapIndex += 1) {
      renderBead.mockClear();
      await performAccessibilityAction(mala, 'activate');
      renderCounts.push(renderBead.mock.calls.length);
    }
    renderBead.mockRestore();

    expect(new Set(renderCounts)).toEqual(new Set([1, 2, 3]));
  });

  test.each([
    [11, 11, 'Goal reached'],
    [1008, 108, '1 mala done'],
  ])('at goal %i, tap %i shows "%s" and rings the bell', async (goal, tapCount, expectedText) => {
    const { platform } = await launchOffline(`${COUNTER_PATH}?goal=${goal}`);

    await tapMala(tapCount);

    expect(screen.getByText(expectedText, VISIBLE_TEXT)).toBeOnTheScreen();
    expect(platform.audio.playedEffects).toEqual(['bell']);
  });

  test('the bell can be turned off', async () => {
    const { platform } = await launchOffline(`${COUNTER_PATH}?goal=11`);
    await pressControl('Jaap options');
    await pressControl('Soft bell', 'switch');
    await pressControl('Close');

    await tapMala(11);

    expect(platform.audio.playedEffects).toEqual([]);
  });

  test('the options make the mantra a favourite', async () => {
    const { database } = await launchOffline('/counter/ganesh-mantra');
    await pressControl('Jaap options');

    await pressControl('Favourite mantra', 'switch');

    expect(await listFavouriteMantraIds(database)).toEqual(['ganesh-mantra']);
  });

  test('undo lowers the count by one', async () => {
    await launchOffline(COUNTER_PATH);
    await tapMala(2);

    await pressControl('Undo');

    expect(await findMala()).toHaveAccessibleName('1 of 108');
  });

  test('taps count while the goal panel is shown', async () => {
    await launchOffline(COUNTER_PATH);
    await tapMala(108);
    expect(screen.getByText('One mala complete')).toBeOnTheScreen();

    await tapMala(1);

    expect(await findMala()).toHaveAccessibleName('109 of 108');
  });

  test('taps do not count while paused', async () => {
    await launchOffline(COUNTER_PATH);

    await pressControl('Pause');
    await tapMala(5);
    await pressControl('Resume');
    await tapMala(1);

    expect(await findMala()).toHaveAccessibleName('1 of 108');
  });

  test('the screen stays awake only while the counter is open', async () => {
    const { platform } = await openCounterFromList();
    await findMala();
    await waitFor(() => expect(platform.keepAwake.lockCount).toBe(1));

    await pressControl('Back');

    expect(platform.keepAwake.lockCount).toBe(0);
  });
});

describe('chant', () => {
  async function startChant(settings = {}) {
    const platform = createOnboardedPlatform(settings);
    await launchApp(platform, '/mantra/ganesh-mantra');
    await screen.findByRole('button', { name: 'Listen' });
    await pressControl('Begin jaap');
    await pressControl('Chant');
    return platform;
  }

  /** A repetition is the clip and the silence after it. */
  async function finishRepetitions(platform, repetitionCount) {
    for (let index = 0; index < 2 * repetitionCount; index += 1) {
      await act(() => finishSound(platform));
    }
  }

  test.each([
    [false, '0 of 108'],
    [true, '3 of 108'],
  ])('with isChantCounted %s, three repetitions give %s', async (isChantCounted, expectedName) => {
    const platform = await startChant({ isChantCounted });

    await finishRepetitions(platform, 3);

    expect(platform.audio.audibleInputs).toHaveLength(4);
    expect(await findMala()).toHaveAccessibleName(expectedName);
  });

  test.each(['Pause', 'Back'])('is silenced by %s', async (controlName) => {
    const platform = await startChant();
    expect(platform.audio.isPlaying).toBe(true);

    await pressControl(controlName);

    expect(platform.audio.isPlaying).toBe(false);
  });

  test('a failure offers Retry while counting goes on', async () => {
    const platform = await startChant();
    await act(async () => platform.audio.failClip());

    await tapMala(1);
    await pressControl('Retry');

    expect(platform.audio.isPlaying).toBe(true);
    expect(await findMala()).toHaveAccessibleName('1 of 108');
  });

  test('a bundled mantra says that its audio needs a network', async () => {
    await launchOffline(COUNTER_PATH);

    await pressControl('Chant');

    expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
  });
});
