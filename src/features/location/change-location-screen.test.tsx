import { act, fireEvent, screen } from '@testing-library/react-native';

import { createOnboardedPlatform, launchApp, pressControl } from '@test/launch-app';
import { TORONTO, TROMSO, VARANASI } from '@test/locations';

async function openLocationScreen(platform = createOnboardedPlatform()) {
  const { settingsStore } = await launchApp(platform, '/location');
  const searchField = await screen.findByLabelText('City or town');
  return {
    typeQuery: (query: string) => act(async () => fireEvent.changeText(searchField, query)),
    getLocation: () => settingsStore.getState().settings.location,
  };
}

test('a typed city replaces the location and closes the screen', async () => {
  const { typeQuery, getLocation } = await openLocationScreen();

  await typeQuery('Edison, NJ');
  await pressControl('Edison, New Jersey, United States', 'radio');
  await pressControl('Use Edison');

  expect(getLocation()).toEqual({
    lat: 40.52,
    lon: -74.41,
    tz: 'America/New_York',
    cityName: { en: 'Edison', hi: 'एडिसन' },
  });
  expect(screen.queryByLabelText('City or town')).toBeNull();
});

test("the device's position replaces the location and is named to the user", async () => {
  const platform = createOnboardedPlatform();
  Object.assign(platform.location, { isPermissionGranted: true, currentPosition: TORONTO });
  const { getLocation } = await openLocationScreen(platform);

  await pressControl('Use my location');

  expect(await screen.findByText('Location set to Toronto')).toBeOnTheScreen();
  expect(getLocation().tz).toBe('America/Toronto');
});

test('a denied permission keeps the location and offers the system settings', async () => {
  const platform = createOnboardedPlatform();
  const { getLocation } = await openLocationScreen(platform);

  await pressControl('Use my location');
  await screen.findByText('Location access is off.');
  await pressControl('Settings');

  expect(platform.lifecycle.hasOpenedSystemSettings).toBe(true);
  expect(getLocation()).toEqual(VARANASI);
});

test('editing the query clears the selected city', async () => {
  const { typeQuery } = await openLocationScreen();
  await typeQuery('Ujjain');
  await pressControl('Ujjain, Madhya Pradesh', 'radio');
  await screen.findByRole('button', { name: 'Use Ujjain' });

  await typeQuery('Pune');

  expect(screen.queryByRole('button', { name: 'Use Ujjain' })).toBeNull();
});

test('a query without a match suggests the nearest large city', async () => {
  const { typeQuery } = await openLocationScreen();

  await typeQuery('Xyzzyq');

  expect(await screen.findByText(/Try the nearest large city/)).toBeVisible();
});

test('the preview says that there is no sunrise or sunset during the polar night', async () => {
  const platform = createOnboardedPlatform({ location: TROMSO });
  platform.clock.setTime('2027-12-21T12:00:00+01:00');

  await openLocationScreen(platform);

  expect(screen.getAllByText('None today')).toHaveLength(2);
});

test('the city list is not read before the first keystroke', async () => {
  const platform = createOnboardedPlatform();
  const readDataAsset = jest.spyOn(platform.files, 'readDataAsset');

  await openLocationScreen(platform);

  expect(readDataAsset.mock.calls).toEqual([['catalog']]);
});

test('after a failed read of the city list, Retry searches for the typed query', async () => {
  const platform = createOnboardedPlatform();
  const { typeQuery } = await openLocationScreen(platform);
  jest.spyOn(platform.files, 'readDataAsset').mockRejectedValueOnce(new Error('read failed: EIO'));
  await typeQuery('Almora');
  await screen.findByText('Could not load the list of cities');
  expect(screen.getByLabelText('City or town')).toHaveDisplayValue('Almora');

  await pressControl('Retry');

  expect(await screen.findByRole('radio', { name: /^Almora/ })).toBeVisible();
  expect(screen.queryByText('Could not load the list of cities')).toBeNull();
});

test('a small town typed in Hindi is shown without Latin letters', async () => {
  await launchApp(createOnboardedPlatform({ language: 'hi' }), '/location');
  const searchField = await screen.findByLabelText('शहर या कस्बा');

  await act(async () => fireEvent.changeText(searchField, 'डीडवाना'));

  expect(await screen.findByRole('radio', { name: 'डीडवाना, राजस्थान' })).toBeOnTheScreen();
  expect(screen.queryAllByText(/[a-z]/i)).toEqual([]);
});
