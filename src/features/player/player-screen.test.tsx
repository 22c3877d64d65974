import { DOUBLE_TAP_INTERVAL_MS } from '@/services/double-tap';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { lightTheme } from '@/styles/theme';
import { LINE_DURATION_MS } from '@test/fakes/synthetic-audio';
import { createOnboardedPlatform, killApp, launchApp, pressControl } from '@test/launch-app';
import { TORONTO } from '@test/locations';
import { finishAllSounds, finishSound } from '@test/playback';

let platform;
let services;

beforeEach(() => {
  platform = createOnboardedPlatform({ theme: 'light' });
});

const findStepNumber = (stepNumber) => screen.findByText(new RegExp(`^Step ${stepNumber} of`));
const skipSound = () => act(() => finishSound(platform));
const getSettings = () => services.settingsStore.getState().settings;

async function openPlayer(idAndQuery = 'ganesh-pooja') {
  services = await launchApp(platform, `/player/${idAndQuery}`);
  await findStepNumber('\\d+');
}

/** Presses once the guard against a double tap has expired. */
async function pressAfterGuard(name) {
  platform.clock.nowMs += DOUBLE_TAP_INTERVAL_MS;
  await pressControl(name);
}

async function openStep(poojaId, stepId) {
  await openPlayer(poojaId);
  const step = platform.host.getEntity(poojaId).steps.find(({ id }) => id === stepId);
  await pressControl('All steps');
  await act(async () =>
    fireEvent.press(screen.getByLabelText(`Step ${step.order}: ${step.title.en}`)),
  );
  return step;
}

async function closeSheet() {
  await act(async () => fireEvent.press(screen.getAllByLabelText('Close').at(-1)));
}

describe('the moonrise', () => {
  async function openStepInToronto(date, poojaId, stepId) {
    platform = createOnboardedPlatform({ location: TORONTO });
    platform.clock.setTime(`${date}T19:20:00-04:00`);
    await openStep(poojaId, stepId);
  }

  test('is shown on the step that waits for it', async () => {
    await openStepInToronto('2027-10-18', 'karwa-chauth-pooja', 'wait-for-moon');

    expect(screen.getByText('Moonrise 7:59 PM')).toBeOnTheScreen();
  });

  test.each([
    ['on a step with a mantra', '2027-10-18', 'karwa-chauth-pooja', 'give-bayna'],
    ['before the day of the festival', '2027-10-17', 'karwa-chauth-pooja', 'wait-for-moon'],
    ['for a festival with another window', '2027-10-28', 'diwali-lakshmi-pooja', 'get-ready'],
  ])('is not shown %s', async (_title, date, poojaId, stepId) => {
    await openStepInToronto(date, poojaId, stepId);

    expect(screen.queryByText(/^(Moonrise|Pooja) \d/)).toBeNull();
  });
});

describe('a step', () => {
  test('shows its instruction and its mantra in three forms, and highlights the recited line', async () => {
    const step = await openStep('ganesh-pooja', 'meditate-on-ganesha');
    const mantra = platform.host.getEntity(step.mantraId);
    const [firstLine, secondLine] = mantra.original.split('\n');

    await skipSound();
    await act(async () => platform.audio.advanceClip(LINE_DURATION_MS));

    expect(screen.getByText(step.instruction.en)).toBeOnTheScreen();
    expect(screen.getByText(/^gajananam/)).toBeOnTheScreen();
    expect(screen.getByText(mantra.meaning.en)).toBeOnTheScreen();
    expect(screen.getByText(firstLine)).toHaveStyle({ color: lightTheme.colors.textPrimary });
    expect(screen.getByText(secondLine)).toHaveStyle({ color: lightTheme.colors.textAccent });
  });

  test('can be paused, played and replayed', async () => {
    await openStep('ganesh-pooja', 'achamana');
    await skipSound();

    await pressControl('Pause');
    expect(platform.audio.isPlaying).toBe(false);
    await pressControl('Play');
    expect(platform.audio.isPlaying).toBe(true);
    expect(platform.audio.currentInput).toContain('achamana-mantra');
    await pressControl('Replay');
    expect(platform.audio.currentInput).toContain('ganesh-pooja.achamana.en');
  });

  test('is not skipped by a double tap on Next, and Back returns from it', async () => {
    await openPlayer();

    await pressAfterGuard('Next');
    await pressControl('Next');
    expect(await findStepNumber(2)).toBeOnTheScreen();
    await pressControl('Back');
    expect(await findStepNumber(1)).toBeOnTheScreen();
  });

  test('that waits says so, and Play continues it', async () => {
    await openPlayer();
    await act(() => finishAllSounds(platform));
    expect(screen.getByText('Waiting for you. Press Next when ready.')).toBeOnTheScreen();

    await pressControl('Play');

    expect(await findStepNumber(2)).toBeOnTheScreen();
  });

  test('says during its silent countdown that it will advance', async () => {
    await openStep('ganesh-pooja', 'achamana');

    await skipSound();
    await skipSound();

    expect(screen.getByText('Take your time. We go on at the bell.')).toBeOnTheScreen();
  });

  test('keeps its text and turns hands-free off when its audio fails, until Retry', async () => {
    const step = await openStep('ganesh-pooja', 'achamana');

    await act(async () => platform.audio.failClip());
    expect(screen.getByText(step.instruction.en)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Hands-free' })).not.toBeChecked();
    await pressControl('Retry the audio');

    expect(platform.audio.isPlaying).toBe(true);
    expect(screen.queryByText('Audio could not play')).toBeNull();
  });

  test('offers Retry for an aarti that failed to load, and plays it from a tapped verse', async () => {
    platform.host.setFault('serverError', /text\/ganesh-aarti/);
    await openStep('ganesh-pooja', 'sing-aarti');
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
  await openPlayer();
  expect(screen.getByText(/^It is Rahu Kaal until/)).toBeOnTheScreen();

  await pressAfterGuard('Next');

  expect(screen.queryByText(/^It is Rahu Kaal until/)).toBeNull();
});

test('pronunciation help repeats a line slowly, and guidance returns when it closes', async () => {
  await openStep('ganesh-pooja', 'meditate-on-ganesha');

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
  await openPlayer();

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
  await openPlayer();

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
  const step = await openStep('ganesh-pooja', 'achamana');
  await skipSound();
  await skipSound();

  await pressControl('Hands-free', 'switch');
  await act(() => finishAllSounds(platform));

  expect(await findStepNumber(step.order)).toBeOnTheScreen();
  expect(getSettings().isHandsFree).toBe(false);
});

test('a step that failed to save is shown with Retry, and does not stop the rite', async () => {
  await openPlayer();
  platform.database.failurePattern = /REPLACE INTO pooja_progress/;
  await pressAfterGuard('Next');
  expect(await findStepNumber(2)).toBeOnTheScreen();

  platform.database.failurePattern = null;
  await pressControl('Retry');

  const progress = await services.database.getFirst('SELECT * FROM pooja_progress');
  expect(progress.stepId).toBe('light-lamp');
});

test('with large text, a failed save shows only its title, and the next step retries it', async () => {
  platform.fontScale.setScale(2);
  await openPlayer();
  platform.database.failurePattern = /REPLACE INTO pooja_progress/;
  await pressAfterGuard('Next');
  await screen.findByText('Could not save');
  expect(screen.queryByText('Check that your phone has free space.')).toBeNull();

  platform.database.failurePattern = null;
  await pressAfterGuard('Next');

  expect(screen.queryByText('Could not save')).toBeNull();
});

test('restart=1 discards the saved step', async () => {
  await openStep('ganesh-pooja', 'achamana');
  await killApp(platform);

  await openPlayer('ganesh-pooja?restart=1');

  expect(await findStepNumber(1)).toBeOnTheScreen();
});

test('a pooja that is not saved cannot start offline', async () => {
  platform.network.setOnline(false);

  await launchApp(platform, '/player/ganesh-pooja');

  expect(await screen.findByRole('heading', { name: 'Download when online' })).toBeOnTheScreen();
});

describe('the completion', () => {
  const readCompletions = () => services.database.getAll('SELECT * FROM pooja_completions');

  test('is saved once and stays on screen after a double tap', async () => {
    await openStep('ganesh-pooja', 'share-prasad');
    platform.clock.nowMs += DOUBLE_TAP_INTERVAL_MS;
    const finishButton = screen.getByRole('button', { name: 'Finish' });

    await act(async () => {
      fireEvent.press(finishButton);
      fireEvent.press(finishButton);
    });
    await pressControl('Done');

    expect(await screen.findByText('day streak')).toBeOnTheScreen();
    expect(await readCompletions()).toMatchObject([{ poojaId: 'ganesh-pooja', ahutiCount: null }]);
    await pressAfterGuard('Done');
    expect(screen.queryByText('Pooja complete')).toBeNull();
  });

  test('that failed to save offers Retry', async () => {
    await openStep('ganesh-pooja', 'share-prasad');
    platform.database.failurePattern = /INSERT INTO pooja_completions/;
    await pressAfterGuard('Finish');
    expect(await screen.findByText('Could not save')).toBeOnTheScreen();
    expect(screen.queryByText('Saved to your sadhana')).toBeNull();

    platform.database.failurePattern = null;
    await pressControl('Retry');

    expect(await screen.findByText('Saved to your sadhana')).toBeOnTheScreen();
    expect(await readCompletions()).toHaveLength(1);
  });

  test('of a havan says to stay until the fire is out', async () => {
    await openStep('sankalp-havan', 'shanti-path');

    await act(() => finishAllSounds(platform));

    expect(screen.getByText('Stay until the fire is out')).toBeOnTheScreen();
  });
});

describe('the ahuti counter', () => {
  const getCounterHeight = () =>
    StyleSheet.flatten(screen.getByLabelText(/^Ahutis:/).props.style).height;

  test('counts taps, undoes one, and keeps the count when the app is killed', async () => {
    await openStep('sankalp-havan', 'main-ahutis');
    for (const count of [0, 1, 2]) await pressControl(`Ahutis: ${count} of 11`);
    await pressControl('Undo');
    await killApp(platform);

    await openPlayer('sankalp-havan');

    expect(screen.getByLabelText('Ahutis: 2 of 11')).toBeOnTheScreen();
  });

  test('leaves most of a small screen to a large instruction until the first ahuti', async () => {
    const layout = { width: 360, height: 320 };
    platform.fontScale.setScale(2);
    await openStep('sankalp-havan', 'ghee-ahutis');
    fireEvent(screen.getByLabelText('Ahutis: 0 of 4'), 'layout', { nativeEvent: { layout } });
    expect(getCounterHeight()).toBeLessThan(layout.height / 3);

    await pressControl('Ahutis: 0 of 4');

    expect(getCounterHeight()).toBeGreaterThan(150);
  });

  test('shrinks to show the instruction again once the Purna Ahuti is offered', async () => {
    const layout = { width: 390, height: 510 };
    await openStep('sankalp-havan', 'purna-ahuti');
    fireEvent(screen.getByLabelText('Ahutis: 0 of 1'), 'layout', { nativeEvent: { layout } });
    await skipSound();
    expect(getCounterHeight()).toBeGreaterThan(layout.height / 2);

    await act(() => finishAllSounds(platform));

    expect(getCounterHeight()).toBeLessThan(layout.height / 3);
  });

  test('asks before Next leaves it short of the target', async () => {
    const step = await openStep('sankalp-havan', 'main-ahutis');
    await pressControl('Ahutis: 0 of 11');

    await pressAfterGuard('Next');
    expect(screen.getByText('10 ahutis remain')).toBeOnTheScreen();
    await pressControl('Keep offering');
    expect(screen.getByLabelText('Ahutis: 1 of 11')).toBeOnTheScreen();
    await pressAfterGuard('Next');
    await pressAfterGuard('Go to next step');

    expect(await findStepNumber(step.order + 1)).toBeOnTheScreen();
  });

  test("has the route's options saved with the progress", async () => {
    await openPlayer('sankalp-havan?experienced=1&ahutis=51');

    const progress = await services.database.getFirst('SELECT * FROM pooja_progress');
    expect(progress).toMatchObject({ isExperienced: 1, mainAhutiTarget: 51 });
  });
});

describe('the sankalp', () => {
  test("has today's date, and the name and gotra once they are saved", async () => {
    await openStep('ganesh-pooja', 'sankalp');
    expect(screen.getByText('(say your name)-namna aham')).toBeOnTheScreen();

    await pressControl('Name and gotra');
    expect(platform.audio.isPlaying).toBe(false);
    fireEvent.changeText(await screen.findByLabelText('Your name'), ' Sunita ');
    await pressControl(/^Gotra:/);
    await pressControl('Garg', 'radio');
    await pressControl('A woman', 'radio');
    await pressControl('Save');
    await pressControl('अआ', 'radio');

    expect(screen.getByText('द्वादश्यां तिथौ भौम-वासरे')).toBeOnTheScreen();
    expect(screen.getByText('गर्ग-गोत्रोत्पन्ना')).toBeOnTheScreen();
    expect(screen.getByText('Sunita-नाम्नी अहं')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Today in Varanasi it is Tuesday, Kartika Krishna Dwadashi/),
    ).toHaveTextContent(/I am Sunita, of the Garg gotra/);
    await waitFor(() => expect(platform.audio.isPlaying).toBe(true));
  });

  test('names the previous weekday until sunrise', async () => {
    platform.clock.setTime('2027-10-26T04:00:00+05:30');

    await openStep('ganesh-pooja', 'sankalp');

    expect(screen.getByText(/soma-vasare$/)).toBeOnTheScreen();
  });

  test('ends by saying what to do with the water in the hand', async () => {
    await openStep('ganesh-pooja', 'sankalp');
    await pressControl('Hands-free', 'switch');

    await act(() => finishAllSounds(platform));

    expect(screen.getByText('Now let the water and rice slip into the bowl.')).toBeOnTheScreen();
  });
});
