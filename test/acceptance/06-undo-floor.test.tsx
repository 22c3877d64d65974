import { screen } from '@testing-library/react-native';

import { COUNTER_PATH, findMala, tapMala } from '@test/jaap';
import { createOnboardedPlatform, launchApp, pressControl } from '@test/launch-app';

test('undo at 0 leaves the count at 0', async () => {
  await launchApp(createOnboardedPlatform(), COUNTER_PATH);

  await pressControl('Undo');

  expect(await findMala()).toHaveAccessibleName('0 of 108');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('undo above 0 lowers the count by one', async () => {
  await launchApp(createOnboardedPlatform(), COUNTER_PATH);
  await tapMala(2);

  await pressControl('Undo');

  expect(await findMala()).toHaveAccessibleName('1 of 108');
});
