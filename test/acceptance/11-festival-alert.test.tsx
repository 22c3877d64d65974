import { MS_PER_HOUR } from '@/time/zoned-time';
import { expectDiwaliOverToday, launchWithAlerts } from '@test/festival-alerts';
import { killApp, launchApp } from '@test/launch-app';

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
