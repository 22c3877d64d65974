import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DOUBLE_TAP_INTERVAL_MS } from '@/services/double-tap';
import { lightTheme } from '@/styles/theme';
import { LINE_DURATION_MS } from '@test/fakes/synthetic-audio';
import { createOnboardedPlatform, killApp, launchApp, pressControl } from '@test/launch-app';
import { finishAllSounds } from '@test/playback';
import {
  findStepNumber,
  openPlayer,
  openStep,
  pressAfterGuard,
  skipSound,
} from '@test/player-screen';

let platform;
beforeEach(() => {
  platform = createOnboardedPlatform({ theme: 'light' });
});

const getSettings = ({ settingsStore }) => settingsStore.getState().settings;

async function closeSheet() {
  await act(async () => fireEvent.press(screen.getAllByLabelText('Close').at(-1)));
}

describe('a step', () => {
  test('shows its instruction and its mantra in three forms, and highlights the recited line', async () => {
    const { step } = await openStep(platform, 'ganesh-pooja', 'meditate-on-ganesha');
    const mantra = platform.host.getEntity(step.mantraId);
    const [firstLine, secondLine] = mantra.original.split('\n');

    await skipSound(platform);
    await act(async () => platform.audio.advanceClip(LINE_DURATION_MS));

    expect(screen.getByText(step.instruction.en)).toBeOnTheScreen();
    expect(screen.getByText(/^gajananam/)).toBeOnTheScreen();
    expect(screen.getByText(mantra.meaning.en)).toBeOnTheScreen();
    expect(screen.getByText(firstLine)).toHaveStyle({ color: lightTheme.colors.textPrimary });
    expect(screen.getByText(secondLine)).toHaveStyle({ color: lightTheme.colors.textAccent });
  });

  test('can be paused, played and replayed', async () => {
    await openStep(platform, 'ganesh-pooja', 'achamana');
    await skipSound(platform);

    await pressControl('Pause');
    expect(platform.audio.isPlaying).toBe(false);
    await pressControl('Play');
    expect(platform.audio.isPlaying).toBe(true);
    expect(platform.audio.currentInput).toContain('achamana-mantra');
    await pressControl('Replay');
    expect(platform.audio.currentInput).toContain('ganesh-pooja.achamana.en');
  });

  test('is not skipped by a double tap on Next, and Back returns from it', async () => {
    await openPlayer(platform);

    await pressAfterGuard(platform, 'Next');
    await pressControl('Next');
    expect(await findStepNumber(2)).toBeOnTheScreen();
    await pressControl('Back');
    expect(await findStepNumber(1)).toBeOnTheScreen();
  });

  test('that waits says so, and Play continues it', async () => {
    await openPlayer(platform);
    await act(() => finishAllSounds(platform));
    expect(screen.getByText('Waiting for you. Press Next when ready.')).toBeOnTheScreen();

    await pressControl('Play');

    expect(await findStepNumber(2)).toBeOnTheScreen();
  });

  test('says during its silent countdown that it will advance', async () => {
    await openStep(platform, 'ganesh-pooja', 'achamana');

    await skipSound(platform);
    await skipSound(platform);

    expect(screen.getByText('Take your time. We go on at the bell.')).toBeOnTheScreen();
  });

  test('keeps its text and turns hands-free off when its audio fails, until Retry', async () => {
    const { step } = await openStep(platform, 'ganesh-pooja', 'achamana');

    await act(async () => platform.audio.failClip());
    expect(screen.getByText(step.instruction.en)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Hands-free' })).not.toBeChecked();
    await pressControl('Retry the audio');

    expect(platform.audio.isPlaying).toBe(true);
    expect(screen.queryByText('Audio could not play')).toBeNull();
  });

  test('offers Retry for an aarti that failed to load, and plays it from a tapped verse', async () => {
    platform.host.setFault('serverError', /text\/ganesh-aarti/);
    await openStep(platform, 'ganesh-pooja', 'sing-aarti');
    await screen.findByText('The words could not load');
    const verse = platform.host.getEntity('ganesh-aarti').chapters[0].verses[2];

    platform.host.clearFaults();
    await pressControl('Retry');
    fireEvent.press(await screen.findByText(verse.translations.simple.en));

    expect(screen.getByText('Tap any part to listen from there.')).toBeOnTheScreen();
    expect(platform.audio.currentInput).toContain('ganesh-aarti.1.3');
  });
});

test('Rahu Kaal is a warning on the first step only', async () => {
  platform.clock.setTime('2027-10-26T15:00:00+05:30');
  await openPlayer(platform);
  expect(screen.getByText(/^It is Rahu Kaal until/)).toBeOnTheScreen();

  await pressAfterGuard(platform, 'Next');

  expect(screen.queryByText(/^It is Rahu Kaal until/)).toBeNull();
});

test('pronunciation help repeats a line slowly, and guidance returns when it closes', async () => {
  await openStep(platform, 'ganesh-pooja', 'meditate-on-ganesha');

  await pressControl('Pronunciation help');
  await pressControl('Repeat after me');
  expect(screen.getByText(/^ga-jaa-na-nam/)).toBeOnTheScreen();
  expect(platform.audio.playedClips.at(-1).rate).toBe(0.75);
  await act(async () => platform.audio.advanceClip(LINE_DURATION_MS));
  expect(screen.getByText('Your turn: say the coloured line.')).toBeOnTheScreen();
  await closeSheet();

  expect(platform.audio.currentInput).toContain('meditate-on-ganesha.en');
  expect(platform.audio.isPlaying).toBe(true);
});

test('a new voice language and pace apply to the current step', async () => {
  await openPlayer(platform);

  await pressControl('Voice and pace');
  await pressControl('हिन्दी', 'radio');
  await pressControl('Slow', 'radio');
  expect(platform.audio.isPlaying).toBe(false);
  await closeSheet();

  expect(platform.audio.playedClips.at(-1)).toMatchObject({
    input: expect.stringContaining('get-ready.hi'),
    rate: 0.9,
  });
});

test.each([
  ['Close', () => pressControl('Close')],
  ["the system's Back", () => act(async () => router.back())],
])('%s asks first, and leaving releases the audio and the screen', async (_, requestLeave) => {
  await openPlayer(platform);

  await requestLeave();
  expect(platform.audio.isPlaying).toBe(false);
  await pressControl('Keep going');
  expect([platform.audio.isPlaying, platform.keepAwake.lockCount]).toEqual([true, 1]);
  await requestLeave();
  await pressControl('Leave for now');

  expect(screen.queryByText(/^Step 1 of/)).toBeNull();
  expect([platform.audio.isPlaying, platform.keepAwake.lockCount]).toEqual([false, 0]);
  expect(platform.audio.lockScreen).toBeNull();
});

test('a tapped festival alert pauses the rite without a prompt, and Back continues it', async () => {
  await launchApp(platform, '/poojas');
  await act(async () => router.push('/player/ganesh-pooja'));
  await findStepNumber(1);

  await act(async () => platform.notifications.tapAlert({ festivalId: 'diwali' }));
  expect(await screen.findByRole('heading', { name: 'Diwali' })).toBeOnTheScreen();
  expect(screen.queryByText('Leave the pooja?')).toBeNull();
  expect(platform.audio.isPlaying).toBe(false);
  await act(async () => router.back());

  expect(await findStepNumber(1)).toBeOnTheScreen();
  expect(platform.audio.isPlaying).toBe(true);
});

test('switching hands-free off during the countdown keeps the step, and is remembered', async () => {
  const { services, step } = await openStep(platform, 'ganesh-pooja', 'achamana');
  await skipSound(platform);
  await skipSound(platform);

  await pressControl('Hands-free', 'switch');
  await act(() => finishAllSounds(platform));

  expect(await findStepNumber(step.order)).toBeOnTheScreen();
  expect(getSettings(services).isHandsFree).toBe(false);
});

test('a step that failed to save is shown with Retry, and does not stop the rite', async () => {
  const services = await openPlayer(platform);
  platform.database.failurePattern = /REPLACE INTO pooja_progress/;
  await pressAfterGuard(platform, 'Next');
  expect(await findStepNumber(2)).toBeOnTheScreen();

  platform.database.failurePattern = null;
  await pressControl('Retry');

  const progress = await services.database.getFirst('SELECT * FROM pooja_progress');
  expect(progress.stepId).toBe('light-lamp');
});

test('with large text, a failed save shows only its title, and the next step retries it', async () => {
  platform.fontScale.setScale(2);
  await openPlayer(platform);
  platform.database.failurePattern = /REPLACE INTO pooja_progress/;
  await pressAfterGuard(platform, 'Next');
  await screen.findByText('Could not save');
  expect(screen.queryByText('Check that your phone has free space.')).toBeNull();

  platform.database.failurePattern = null;
  await pressAfterGuard(platform, 'Next');

  expect(screen.queryByText('Could not save')).toBeNull();
});

test('restart=1 discards the saved step', async () => {
  await openStep(platform, 'ganesh-pooja', 'achamana');
  await killApp(platform);

  await openPlayer(platform, 'ganesh-pooja?restart=1');

  expect(await findStepNumber(1)).toBeOnTheScreen();
});

test('a pooja that is not saved cannot start offline', async () => {
  platform.network.setOnline(false);

  await launchApp(platform, '/player/ganesh-pooja');

  expect(await screen.findByRole('heading', { name: 'Download when online' })).toBeOnTheScreen();
});

describe('the completion', () => {
  const readCompletions = ({ database }) => database.getAll('SELECT * FROM pooja_completions');

  test('is saved once and stays on screen after a double tap', async () => {
    const { services } = await openStep(platform, 'ganesh-pooja', 'share-prasad');
    platform.clock.nowMs += DOUBLE_TAP_INTERVAL_MS;
    const finishButton = screen.getByRole('button', { name: 'Finish' });

    await act(async () => {
      fireEvent.press(finishButton);
      fireEvent.press(finishButton);
    });
    await pressControl('Done');

    expect(await screen.findByText('day streak')).toBeOnTheScreen();
    expect(await readCompletions(services)).toMatchObject([
      { poojaId: 'ganesh-pooja', ahutiCount: null },
    ]);
    await pressAfterGuard(platform, 'Done');
    expect(screen.queryByText('Pooja complete')).toBeNull();
  });

  test('that failed to save offers Retry', async () => {
    const { services } = await openStep(platform, 'ganesh-pooja', 'share-prasad');
    platform.database.failurePattern = /INSERT INTO pooja_completions/;
    await pressAfterGuard(platform, 'Finish');
    expect(await screen.findByText('Could not save')).toBeOnTheScreen();
    expect(screen.queryByText('Saved to your sadhana')).toBeNull();

    platform.database.failurePattern = null;
    await pressControl('Retry');

    expect(await screen.findByText('Saved to your sadhana')).toBeOnTheScreen();
    expect(await readCompletions(services)).toHaveLength(1);
  });

  test('of a havan says to stay until the fire is out', async () => {
    await openStep(platform, 'sankalp-havan', 'shanti-path');

    await act(() => finishAllSounds(platform));

    expect(screen.getByText('Stay until the fire is out')).toBeOnTheScreen();
  });
});
