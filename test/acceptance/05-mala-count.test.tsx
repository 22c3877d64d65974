import { screen } from '@testing-library/react-native';

import { pressMantraRow, tapMala } from '@test/jaap';
import { createOnboardedPlatform, launchApp, pressControl, pressTab } from '@test/launch-app';

test('216 taps at goal 1008 are saved as a stopped session of 2 malas', async () => {
  const { database } = await launchApp(createOnboardedPlatform(), '/jaap');
  await pressMantraRow('Ganesh Mantra');
  await pressControl('1008', 'radio');

  await tapMala(216);
  await pressControl('Finish');
  await pressControl('Stop and save');
  await pressTab('Sadhana');

  expect(await database.getAll('SELECT status, count, malas FROM jaap_sessions')).toEqual([
    { status: 'stopped', count: 216, malas: 2 },
  ]);
  expect(await screen.findByRole('listitem')).toHaveTextContent(/216.*· 2 malas.*Stopped$/);
});
