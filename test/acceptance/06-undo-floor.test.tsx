import { screen } from '@testing-library/react-native';

import { COUNTER_PATH, findMala } from '@test/jaap';
import { createOnboardedPlatform, launchApp, pressControl } from '@test/launch-app';

test('undo at 0 leaves the count at 0', async () => {
  await launchApp(createOnboardedPlatform(), COUNTER_PATH);

  await pressControl('Undo');

  expect(await findMala()).toHaveAccessibleName('0 of 108');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});
