import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createOnboardedPlatform, launchApp, pressControl } from '@test/launch-app';

test('a gotra that is not listed can be typed', async () => {
  const { settingsStore } = await launchApp(createOnboardedPlatform(), '/sankalp-profile');

  await pressControl(/^Gotra:/);
  await pressControl('Type another gotra');
  fireEvent.changeText(screen.getByLabelText('Your gotra'), 'Lohita');
  await pressControl('Save');

  expect(settingsStore.getState().settings.gotra).toBe('Lohita');
});

test('Back dismisses the keyboard and asks before a typed name is discarded', async () => {
  const { settingsStore } = await launchApp(createOnboardedPlatform(), '/sankalp-profile');
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Sunita');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('Back');
  expect(dismissKeyboard).toHaveBeenCalled();
  await pressControl('Discard');

  expect(screen.queryByLabelText('Your name')).toBeNull();
  expect(settingsStore.getState().settings.userName).toBe('');
});
