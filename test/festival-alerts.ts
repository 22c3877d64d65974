import { screen, waitFor } from '@testing-library/react-native';

import { createOnboardedPlatform, launchApp, pressControl } from './launch-app';

/** Launches at 06:00, two days before Diwali, and waits for its alert to be scheduled. */
export async function launchWithAlerts() {
  const platform = createOnboardedPlatform({ notificationsEnabled: true, notifyDaysBefore: 2 });
  platform.notifications.permission.isGranted = true;
  platform.network.isConnected = false;
  platform.clock.setTime('2027-10-27T06:00:00+05:30');
  const services = await launchApp(platform);

  const listDiwaliAlerts = () =>
    platform.notifications.pendingAlerts.filter(({ festivalId }) => festivalId === 'diwali');
  await waitFor(() => expect(listDiwaliAlerts()).toHaveLength(1));
  return { platform, services, listDiwaliAlerts };
}

export async function expectDiwaliOverToday() {
  expect(await screen.findByRole('heading', { name: 'Diwali' })).toBeOnTheScreen();
  await pressControl('Back');
  expect(await screen.findByText('Full Panchang')).toBeOnTheScreen();
}
