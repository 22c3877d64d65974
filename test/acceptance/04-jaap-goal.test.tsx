import { screen } from '@testing-library/react-native';

import { pressMantraRow, tapMala } from '@test/jaap';
import { createOnboardedPlatform, launchApp, pressControl, pressTab } from '@test/launch-app';

test('21 taps at goal 21 play the completion haptic, and Finish saves one completed session', async () => {
  const platform = createOnboardedPlatform();
  await launchApp(platform, '/jaap');
  await pressMantraRow('Ganesh Mantra');
  await pressControl('21', 'radio');

  await tapMala(21);
  expect(platform.haptics.pulses).toEqual([...Array(20).fill('light'), 'success']);
  await pressControl('Finish');
  await pressTab('Sadhana');

  expect(await screen.findByRole('listitem')).toHaveTextContent(
    ['Ganesh Mantra', '21', '9:41 AM · goal 21', 'Completed'].join(''),
  );
});
