import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createOnboardedPlatform, killApp, pressControl } from '@test/launch-app';
import { TORONTO } from '@test/locations';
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

describe('the ahuti counter', () => {
  const getCounterHeight = () =>
    StyleSheet.flatten(screen.getByLabelText(/^Ahutis:/).props.style).height;

  test('counts taps, undoes one, and keeps the count when the app is killed', async () => {
    await openStep(platform, 'sankalp-havan', 'main-ahutis');
    for (const count of [0, 1, 2]) await pressControl(`Ahutis: ${count} of 11`);
    await pressControl('Undo');
    await killApp(platform);

    await openPlayer(platform, 'sankalp-havan');

    expect(screen.getByLabelText('Ahutis: 2 of 11')).toBeOnTheScreen();
  });

  test('leaves most of a small screen to a large instruction until the first ahuti', async () => {
    const layout = { width: 360, height: 320 };
    platform.fontScale.setScale(2);
    await openStep(platform, 'sankalp-havan', 'ghee-ahutis');
    fireEvent(screen.getByLabelText('Ahutis: 0 of 4'), 'layout', { nativeEvent: { layout } });
    expect(getCounterHeight()).toBeLessThan(layout.height / 3);

    await pressControl('Ahutis: 0 of 4');

    expect(getCounterHeight()).toBeGreaterThan(150);
  });

  test('shrinks to show the instruction again once the Purna Ahuti is offered', async () => {
    const layout = { width: 390, height: 510 };
    await openStep(platform, 'sankalp-havan', 'purna-ahuti');
    fireEvent(screen.getByLabelText('Ahutis: 0 of 1'), 'layout', { nativeEvent: { layout } });
    await skipSound(platform);
    expect(getCounterHeight()).toBeGreaterThan(layout.height / 2);

    await act(() => finishAllSounds(platform));

    expect(getCounterHeight()).toBeLessThan(layout.height / 3);
  });

  test('asks before Next leaves it short of the target', async () => {
    const { step } = await openStep(platform, 'sankalp-havan', 'main-ahutis');
    await pressControl('Ahutis: 0 of 11');

    await pressAfterGuard(platform, 'Next');
    expect(screen.getByText('10 ahutis remain')).toBeOnTheScreen();
    await pressControl('Keep offering');
    expect(screen.getByLabelText('Ahutis: 1 of 11')).toBeOnTheScreen();
    await pressAfterGuard(platform, 'Next');
    await pressAfterGuard(platform, 'Go to next step');

    expect(await findStepNumber(step.order + 1)).toBeOnTheScreen();
  });

  test("has the route's options saved with the progress", async () => {
    const services = await openPlayer(platform, 'sankalp-havan?experienced=1&ahutis=51');

    const progress = await services.database.getFirst('SELECT * FROM pooja_progress');
    expect(progress).toMatchObject({ isExperienced: 1, mainAhutiTarget: 51 });
  });
});

describe('the sankalp', () => {
  test("has today's date, and the name and gotra once they are saved", async () => {
    await openStep(platform, 'ganesh-pooja', 'sankalp');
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

    await openStep(platform, 'ganesh-pooja', 'sankalp');

    expect(screen.getByText(/soma-vasare$/)).toBeOnTheScreen();
  });

  test('ends by saying what to do with the water in the hand', async () => {
    await openStep(platform, 'ganesh-pooja', 'sankalp');
    await pressControl('Hands-free', 'switch');

    await act(() => finishAllSounds(platform));

    expect(screen.getByText('Now let the water and rice slip into the bowl.')).toBeOnTheScreen();
  });
});

describe('the moonrise', () => {
  async function openStepInToronto(date, poojaId, stepId) {
    platform = createOnboardedPlatform({ location: TORONTO });
    platform.clock.setTime(`${date}T19:20:00-04:00`);
    await openStep(platform, poojaId, stepId);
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
