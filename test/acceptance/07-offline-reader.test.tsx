import { screen } from '@testing-library/react-native';

import { createOnboardedPlatform, killApp, launchApp } from '@test/launch-app';
import { pressLabel, pressText } from '@test/reader';

test('in airplane mode a downloaded text opens, and another asks to be downloaded', async () => {
  const platform = createOnboardedPlatform();
  await launchApp(platform, '/texts/chalisa');
  await pressLabel('Download Hanuman Chalisa');
  await screen.findByLabelText('Hanuman Chalisa is saved');
  await killApp(platform);
  platform.network.setOnline(false);
  await launchApp(platform, '/texts/chalisa');

  await pressText('Hanuman Chalisa');

  expect(await screen.findByText('जय हनुमान ज्ञान गुन सागर।')).toBeVisible();
  expect(screen.getByText('Jai Hanuman gyan gun sagar')).toBeVisible();
  expect(screen.getByText(/^Victory to you, Hanuman, ocean of wisdom/)).toBeVisible();

  await pressLabel('Back');
  await pressText('Durga Chalisa');

  expect(await screen.findByRole('heading', { name: 'Download when online' })).toBeVisible();
});
