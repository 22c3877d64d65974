import { screen } from '@testing-library/react-native';

import { createOnboardedPlatform, killApp, launchApp, pressControl } from '@test/launch-app';

test('three ticked samagri items are still ticked after the app is killed', async () => {
  const platform = createOnboardedPlatform();
  const itemNames = ['Ghee', 'Matches', 'Durva grass'];
  await launchApp(platform, '/pooja/ganesh-pooja');
  for (const name of itemNames) await pressControl(name, 'checkbox');

  await killApp(platform);
  await launchApp(platform, '/pooja/ganesh-pooja');

  await screen.findByText(/^3 of \d+ ready$/);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  for (const name of itemNames) expect(screen.getByRole('checkbox', { name })).toBeChecked();
});
