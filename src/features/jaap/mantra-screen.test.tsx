import { screen } from '@testing-library/react-native';

import { launchOffline, openCounterFromList, tapMala } from '@test/jaap';
import { createOnboardedPlatform, launchApp, pressControl } from '@test/launch-app';

describe('mantra screen', () => {
  test('opens from the list with three forms and word by word', async () => {
    await launchOffline('/jaap');

    await pressControl('Meaning of Ganesh Mantra');

    expect(await screen.findByText('ॐ गं गणपतये नमः॥')).toBeOnTheScreen();
    expect(screen.getByText(/ganapataye/i)).toBeOnTheScreen();
    expect(screen.getByText(/^I bow to /)).toBeOnTheScreen();
    expect(screen.getByText('salutation')).toBeOnTheScreen();
  });

  test('Begin jaap returns to the counter that opened the screen', async () => {
    await openCounterFromList();
    await tapMala(5);
    await pressControl('Jaap options');
    await pressControl('Meaning of this mantra');

    await pressControl('Begin jaap');
    await tapMala(1);
    await pressControl('Back');

    expect(await screen.findByText('Resume at 6')).toBeOnTheScreen();
  });

  test('replaces the counter for a mantra that is not for jaap', async () => {
    const platform = createOnboardedPlatform();
    const { items } = platform.host.getIndex();
    const { id } = items.find((item) => item.kind === 'mantra' && !item.jaapEnabled);

    await launchApp(platform, `/counter/${id}`);

    await screen.findByText('Word by word');
    expect(screen.queryByRole('button', { name: 'Begin jaap' })).toBeNull();
  });
});

test('a mantra has pronunciation help', async () => {
  await launchApp(createOnboardedPlatform(), '/mantra/ganesh-mantra');

  await pressControl('Pronunciation help');

  expect(await screen.findByText('Repeat after me')).toBeOnTheScreen();
});
