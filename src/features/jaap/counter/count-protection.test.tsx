import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { COUNTER_PATH, findMala, launchOffline, openCounterFromList, tapMala } from '@test/jaap';
import { killApp, launchApp, pressControl } from '@test/launch-app';

test('107 taps survive a kill with no lifecycle event', async () => {
  const { platform } = await launchOffline(COUNTER_PATH);
  await tapMala(107);

  await killApp(platform);
  await launchApp(platform, COUNTER_PATH);

  expect(await findMala()).toHaveAccessibleName('107 of 108');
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

    expect(await database.getAll('SELECT count, status FROM jaap_sessions')).toEqual([
      { count: 16, status: 'in_progress' },
    ]);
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
