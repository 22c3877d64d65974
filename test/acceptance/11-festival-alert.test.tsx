import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MS_PER_HOUR } from '@/time/zoned-time';
import { createOnboardedPlatform, killApp, launchApp, pressControl } from '@test/launch-app';

/** Launches at 06:00, two days before Diwali, and waits for its alert to be scheduled. */
async function launchWithAlerts() {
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

async function expectDiwaliOverToday() {
  expect(await screen.findByRole('heading', { name: 'Diwali' })).toBeOnTheScreen();
  await pressControl('Back');
  expect(await screen.findByText('Full Panchang')).toBeOnTheScreen();
}

test('at 07:00 two days before a festival, a notification opens Festival detail', async () => {
  const { platform } = await launchWithAlerts();
  await killApp(platform);

  platform.clock.advanceTime(MS_PER_HOUR);
  const dueAlerts = platform.notifications.pendingAlerts.filter(
    ({ triggerMs }) => triggerMs <= platform.clock.nowMs,
  );
  expect(dueAlerts).toMatchObject([
    { title: 'Diwali is in 2 days', triggerMs: Date.parse('2027-10-27T07:00:00+05:30') },
  ]);
  platform.notifications.tapAlert(dueAlerts[0]);
  await launchApp(platform);

  await expectDiwaliOverToday();
});

test('a tap while another screen is open also leaves Today behind the festival', async () => {
  const { platform, listDiwaliAlerts } = await launchWithAlerts();
  await pressControl('Sadhana', 'tab');
  await act(async () => router.push('/panchang'));

  await act(async () => platform.notifications.tapAlert(listDiwaliAlerts()[0]));

  await expectDiwaliOverToday();
});

test('a change of settings replaces the alert', async () => {
  const { services, listDiwaliAlerts } = await launchWithAlerts();

  await act(() => services.settingsStore.getState().updateSettings({ notifyDaysBefore: 1 }));
  await pressControl('Switch to Hindi');

  await waitFor(() => expect(listDiwaliAlerts()).toMatchObject([{ title: 'कल दीपावली है' }]));
});

test("a return to the foreground schedules next year's alert", async () => {
  const { platform, listDiwaliAlerts } = await launchWithAlerts();

  platform.clock.setTime('2027-11-20T10:00:00+05:30');
  await act(async () => platform.lifecycle.setForeground(true));

  await waitFor(() => expect(listDiwaliAlerts()).toMatchObject([{ id: 'diwali-2028-10-17' }]));
});

test('a date corrected in the catalog moves the alert', async () => {
  const { platform, services, listDiwaliAlerts } = await launchWithAlerts();

  platform.host.publishUpdate('diwali', (festival) => (festival.publishedDates = ['2027-10-30']));
  await act(async () => {
    platform.network.setOnline(true);
    await services.catalog.refreshIndex();
    await services.downloads.refreshBundledItems([platform.host.findItem('diwali')]);
  });

  await waitFor(() => expect(listDiwaliAlerts()).toMatchObject([{ id: 'diwali-2027-10-30' }]));
});
