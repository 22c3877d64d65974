import { act, fireEvent, screen } from '@testing-library/react-native';

import { expectLabel, expectText } from '@test/calendar';
import { createFakePlatform } from '@test/fakes/fake-platform';
import { launchApp, pressControl, pressTab } from '@test/launch-app';
import { pressLabel, pressText } from '@test/reader';

test("a first launch with a typed city shows that city's Panchang and no user records", async () => {
  const platform = createFakePlatform();
  platform.location.isPermissionGranted = false;
  await launchApp(platform);

  await pressControl('English', 'radio');
  await pressText('Continue');
  await pressText('Use my location');
  await expectText(/Location access is off/);
  await act(async () => fireEvent.changeText(screen.getByLabelText('City or town'), 'banaras'));
  await pressLabel('Varanasi, Uttar Pradesh');
  await pressText('Use Varanasi');
  await pressText('Not now');

  await expectText('Tuesday, 26 October · Varanasi');
  await expectText('Dwadashi');
  await expectLabel('Sunrise 6:02 AM');
  await expectText('2:32 – 3:57 PM');

  await pressTab('Jaap');
  await expectText('All mantras');
  expect(screen.queryByText('Favourites')).toBeNull();
  expect(screen.queryAllByLabelText(/from favourites$/)).toHaveLength(0);

  await pressTab('Sadhana');
  await expectText('Your first bead, today');

  await pressTab('Library');
  await pressLabel('Bookmarks');
  await expectText('No bookmarks yet');
});
