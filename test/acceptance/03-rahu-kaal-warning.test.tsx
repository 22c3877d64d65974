import { screen } from '@testing-library/react-native';

import { createOnboardedPlatform, launchApp, pressControl } from '@test/launch-app';

test('during Rahu Kaal, Pooja detail shows the warning and Start still works', async () => {
  const platform = createOnboardedPlatform();
  platform.clock.setTime('2027-10-26T15:00:00+05:30');

  await launchApp(platform, '/pooja/ganesh-pooja');
  expect(await screen.findByText('It is Rahu Kaal until 3:57 PM')).toBeVisible();

  await pressControl('Start pooja');
  expect(await screen.findByText(/^Step 1 of/)).toBeVisible();
});
