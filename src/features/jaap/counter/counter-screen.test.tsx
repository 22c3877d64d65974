import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';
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
import { createOnboardedPlatform, killApp, launchApp, pressControl } from '@test/launch-app';
import { finishSound } from '@test/playback';

/** Text on the counting area is visible, but hidden from screen readers. */
const VISIBLE_TEXT = { includeHiddenElements: true };

const listStoredCounts = (database) => database.getAll('SELECT count, status FROM jaap_sessions');

describe('counter', () => {
  test('107 taps survive a kill with no lifecycle event', async () => {
    const { platform } = await launchOffline(COUNTER_PATH);
    await tapMala(107);

    await killApp(platform);
    await launchApp(platform, COUNTER_PATH);

    expect(await findMala()).toHaveAccessibleName('107 of 108');
  });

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

  test.each([5, 12])('an accidental press on Finish at %i of 11 ends nothing', async (count) => {
    const { database } = await launchOffline(`${COUNTER_PATH}?goal=11`);
    await tapMala(count);

    await pressControl('Finish');
    await pressControl('Keep counting');

    expect(await database.getAll('SELECT count, endedAt FROM jaap_sessions')).toEqual([
      { count, endedAt: null },
    ]);
  });

  test('the screen stays awake only while the counter is open', async () => {
    const { platform } = await openCounterFromList();
    await findMala();
    await waitFor(() => expect(platform.keepAwake.lockCount).toBe(1));

    await pressControl('Back');

    expect(platform.keepAwake.lockCount).toBe(0);
  });
});

describe('a failed write', () => {
  const WARNING_TEXT = 'Your count is not saved yet';

  test('is reported while counting goes on, and the next write stores the full count', async () => {
    const { platform, database } = await launchOffline(COUNTER_PATH);
    await tapMala(10);
    platform.database.failurePattern = /INSERT INTO jaap_sessions/;
    await tapMala(5);
    expect(screen.getByText(WARNING_TEXT)).toBeOnTheScreen();

    platform.database.failurePattern = null;
    await tapMala(1);

    expect(await listStoredCounts(database)).toEqual([{ count: 16, status: 'in_progress' }]);
    expect(screen.queryByText(WARNING_TEXT)).toBeNull();
  });

  test('makes Back ask before it leaves', async () => {
    const { platform } = await openCounterFromList();
    platform.database.failurePattern = /INSERT INTO jaap_sessions/;
    await tapMala(5);

    await pressControl('Back');
    await pressControl('Leave anyway');

    expect(await screen.findByText('All mantras')).toBeOnTheScreen();
  });

  test('is retried by Back', async () => {
    const { platform } = await openCounterFromList();
    platform.database.failurePattern = /INSERT INTO jaap_sessions/;
    await tapMala(5);
    platform.database.failurePattern = null;

    await pressControl('Back');

    expect(await screen.findByText('Resume at 5')).toBeOnTheScreen();
  });
});

describe('lock', () => {
  test('1,188 taps give 11 malas, and only the count and the lock are reachable', async () => {
    const { database } = await launchOffline(COUNTER_PATH);
    await pressControl('Lock the screen');

    await tapMala(1188, { isLocked: true });

    expect(await database.getAll('SELECT count, malas, endedAt FROM jaap_sessions')).toEqual([
      { count: 1188, malas: 11, endedAt: null },
    ]);
    expect(await findMala()).toHaveAccessibleName('1188 of 108');
    expect(screen.getAllByRole('button')).toHaveLength(2);
  });

  test('a back action does not leave', async () => {
    await openCounterFromList();
    await pressControl('Lock the screen');

    await act(async () => router.back());

    expect(screen.getByRole('button', { name: 'Unlock the screen' })).toBeOnTheScreen();
  });

  test('the native back swipe is disabled', async () => {
    await openCounterFromList();

    await pressControl('Lock the screen');

    // The earlier matches are the screens of enclosing navigators.
    const nativeScreen = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true }).at(-1);
    expect(nativeScreen.props.gestureEnabled).toBe(false);
  });

  test("Android's Back is consumed", async () => {
    await launchOffline(COUNTER_PATH);
    await findMala();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');

    await pressControl('Lock the screen');

    const [, handleBackPress] = addListener.mock.lastCall;
    addListener.mockRestore();
    expect(handleBackPress()).toBe(true);
  });

  test('ends on a long press, and not on a tap', async () => {
    await launchOffline(COUNTER_PATH);
    await pressControl('Lock the screen');

    await pressControl('Unlock the screen');
    fireEvent(screen.getByRole('button', { name: 'Unlock the screen' }), 'longPress');

    expect(await screen.findByRole('button', { name: 'Finish' })).toBeOnTheScreen();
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
