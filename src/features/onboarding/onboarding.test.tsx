import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components';
import { SETTINGS_STORAGE_KEY } from '@/store/settings-store';
import { createFakePlatform, type FakePlatform } from '@test/fakes/fake-platform';
import { killApp, launchApp, pressControl } from '@test/launch-app';
import { TORONTO, VARANASI } from '@test/locations';

let platform: FakePlatform;
beforeEach(() => {
  platform = createFakePlatform();
});

const readStoredSettings = () =>
  JSON.parse(platform.settingsStorage.values.get(SETTINGS_STORAGE_KEY));
const findTodayTab = () => screen.findByRole(TAB_ROLE, { name: 'Today', selected: true });

async function openLocationStep() {
  const services = await launchApp(platform);
  await pressControl('Continue');
  return services;
}

async function openRemindersStep() {
  await openLocationStep();
  await pressControl('Skip');
}

async function selectVaranasi() {
  const searchField = await screen.findByLabelText('City or town');
  await act(async () => fireEvent.changeText(searchField, 'banaras'));
  await pressControl('Varanasi, Uttar Pradesh', 'radio');
}

test('choosing Hindi translates the language screen at once', async () => {
  await launchApp(platform);

  await pressControl('हिन्दी', 'radio');

  expect(screen.getByRole('button', { name: 'आगे बढ़ें' })).toBeVisible();
  expect(readStoredSettings().language).toBe('hi');
});

describe('location step', () => {
  test("the device's position is stored under the nearest city's name", async () => {
    Object.assign(platform.location, { isPermissionGranted: true, currentPosition: VARANASI });
    await openLocationStep();

    await pressControl('Use my location');

    await screen.findByRole('button', { name: 'Remind me' });
    expect(readStoredSettings().location).toEqual({ ...VARANASI, lat: 25.32, lon: 83.01 });
  });

  test.each([
    [{ isPermissionGranted: false }, /Location access is off/],
    [{ isPermissionGranted: true, isSwitchedOn: false }, /Location is switched off/],
  ])('the state %j opens the city search with its reason', async (locationState, reason) => {
    Object.assign(platform.location, locationState);
    await openLocationStep();

    await pressControl('Use my location');

    expect(await screen.findByText(reason)).toBeVisible();
    expect(screen.getByLabelText('City or town')).toBeVisible();
  });

  test('the button is busy until a timeout opens the city search', async () => {
    platform.location.isPermissionGranted = true;
    await openLocationStep();
    await pressControl('Use my location');
    await screen.findByRole('button', { name: 'Use my location', busy: true });

    await act(async () => platform.clock.advanceTime(10_000));

    expect(await screen.findByText(/Your location could not be found/)).toBeVisible();
  });

  test('a fix that arrives after the user has chosen a city is ignored', async () => {
    let resolveFix;
    platform.location.isPermissionGranted = true;
    platform.location.getCurrentPosition = () => new Promise((resolve) => (resolveFix = resolve));
    const { queryClient } = await openLocationStep();
    await pressControl('Use my location');
    await pressControl('Type my city');
    await selectVaranasi();
    await pressControl('Use Varanasi');

    await act(async () => resolveFix(TORONTO));

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(readStoredSettings().location.cityName).toEqual(VARANASI.cityName);
  });

  test('the city list is not loaded until the user types', async () => {
    const { queryClient } = await openLocationStep();
    await pressControl('Type my city');
    expect(queryClient.getQueryState(['city-index']).dataUpdateCount).toBe(0);

    await selectVaranasi();

    expect(queryClient.getQueryState(['city-index']).dataUpdateCount).toBe(1);
  });

  test("a selected city shows today's sunrise there", async () => {
    await openLocationStep();
    await pressControl('Type my city');

    await selectVaranasi();

    expect(screen.getByText('6:02 AM')).toBeVisible();
  });

  test('Skip leaves the location unset', async () => {
    await openRemindersStep();

    await pressControl('Not now');

    expect(readStoredSettings()).toMatchObject({ isOnboarded: true, location: null });
  });
});

describe('reminders step', () => {
  test.each([true, false])('Remind me stores the answer %s and opens Today', async (isAccepted) => {
    platform.notifications.isPromptAccepted = isAccepted;
    await openRemindersStep();

    await pressControl('Remind me');

    await findTodayTab();
    expect(readStoredSettings().notificationsEnabled).toBe(isAccepted);
  });

  test('Not now opens Today without the system prompt', async () => {
    await openRemindersStep();

    await pressControl('Not now');

    await findTodayTab();
    expect(platform.notifications.permission).toEqual({ isGranted: false, canAskAgain: true });
  });

  test('a failed permission request is reported and does not block onboarding', async () => {
    platform.notifications.requestPermission = () => Promise.reject(new Error('request failed'));
    await openRemindersStep();

    await pressControl('Remind me');

    await findTodayTab();
    expect(screen.getByText('Could not turn on festival alerts.')).toBeOnTheScreen();
  });
});

test('a finished onboarding is not shown after a restart', async () => {
  await openRemindersStep();
  await pressControl('Not now');

  await killApp(platform);
  await launchApp(platform);

  expect(await findTodayTab()).toBeVisible();
});

test('an interrupted onboarding starts again in the chosen language', async () => {
  await launchApp(platform);
  await pressControl('हिन्दी', 'radio');
  await pressControl('आगे बढ़ें');

  await killApp(platform);
  await launchApp(platform);

  expect(await screen.findByRole('radio', { name: 'हिन्दी' })).toBeChecked();
});
