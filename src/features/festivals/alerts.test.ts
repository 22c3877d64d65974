import { createI18n } from '@/locales/i18n';
import { readBundledCatalog } from '@test/data-assets';
import { FakeClock } from '@test/fakes/fake-clock';
import { FakeNotifications } from '@test/fakes/fake-notifications';
import { EDISON, TORONTO, VARANASI } from '@test/locations';

import { planFestivalAlerts } from './alert-plan';
import { createAlertScheduler } from './alert-scheduler';

const { entitiesById } = readBundledCatalog();
const { diwali, chhath } = entitiesById;
const OPTIONS = {
  festivals: [diwali],
  i18n: createI18n('en'),
  language: 'en',
  location: VARANASI,
  notifyDaysBefore: 2,
};

function planAlerts(options, isoInstant = '2027-10-01T00:00:00Z', deviceTz = 'Asia/Kolkata') {
  return planFestivalAlerts({ ...OPTIONS, ...options }, Date.parse(isoInstant), deviceTz);
}

const formatTrigger = ({ triggerMs }) => new Date(triggerMs).toISOString().slice(0, 16);

describe('planFestivalAlerts', () => {
  test.each([
    [0, '2027-10-29T01:30', 'Diwali is today'],
    [1, '2027-10-28T01:30', 'Diwali is tomorrow'],
    [7, '2027-10-22T01:30', 'Diwali is in 7 days'],
  ])(
    '%i days ahead, the alert fires at %s UTC',
    (notifyDaysBefore, expectedTrigger, expectedTitle) => {
      const [alert] = planAlerts({ notifyDaysBefore });

      expect([formatTrigger(alert), alert.title]).toEqual([expectedTrigger, expectedTitle]);
    },
  );

  test("the text gives the date and what to prepare in the user's language", () => {
    expect(planAlerts({ language: 'hi' })).toMatchObject([
      { title: '2 दिन बाद दीपावली है', body: `शुक्रवार, 29 अक्टूबर। ${diwali.prepGuide.hi}` },
    ]);
  });

  test.each([
    [7, '2027-11-06T11:00'],
    [5, '2027-11-08T12:00'],
  ])(
    "07:00 follows the end of Toronto's daylight saving time (%i days ahead)",
    (notifyDaysBefore, expectedTrigger) => {
      const festivals = [{ ...entitiesById['kartik-purnima'], isMajor: true }];

      const alerts = planAlerts({ festivals, location: TORONTO, notifyDaysBefore });

      expect(alerts.map(formatTrigger)).toEqual([expectedTrigger]);
    },
  );

  test.each([
    ['karwa-chauth', '2023-10-29T11:00', 'Tuesday, 31 October', TORONTO],
    ['karwa-chauth', '2027-10-16T11:00', 'Monday, 18 October', TORONTO],
    ['diwali', '2027-10-26T11:00', 'Thursday, 28 October', EDISON],
  ])(
    'abroad, the alert for %s fires at %s UTC and names %s',
    (id, expectedTrigger, expectedDate, location) => {
      const monthStart = `${expectedTrigger.slice(0, 7)}-01`;

      const [alert] = planAlerts({ festivals: [entitiesById[id]], location }, monthStart);

      expect(formatTrigger(alert)).toBe(expectedTrigger);
      expect(alert.body).toContain(expectedDate);
    },
  );

  test("without a location, the published date and the device's zone apply", () => {
    const festivals = [{ ...diwali, publishedDates: ['2027-10-30'] }];

    const alerts = planAlerts({ festivals, location: null }, undefined, 'America/New_York');

    expect(alerts.map(formatTrigger)).toEqual(['2027-10-28T11:00']);
  });

  test.each([
    ['06:59:00', 'diwali-2027-10-29'],
    ['06:59:58', 'diwali-2028-10-17'],
    ['07:01:00', 'diwali-2028-10-17'],
  ])("at %s on the alert's day, the next alert is %s", (time, expectedId) => {
    expect(planAlerts({}, `2027-10-27T${time}+05:30`).map(({ id }) => id)).toEqual([expectedId]);
  });

  test('a minor festival has no alert', () => {
    expect(planAlerts({ festivals: [{ ...diwali, isMajor: false }] })).toEqual([]);
  });

  test('only the nearest 60 alerts are kept', () => {
    const copies = Array.from({ length: 60 }, (_, index) => ({ ...diwali, id: `copy-${index}` }));

    const alerts = planAlerts({ festivals: [chhath, ...copies] });

    expect(alerts.map(({ festivalId }) => festivalId)).toEqual(copies.map(({ id }) => id));
  });
});

describe('createAlertScheduler', () => {
  const REQUEST = { ...OPTIONS, festivals: [diwali, chhath], isEnabled: true };

  function createScheduler() {
    const clock = new FakeClock();
    const notifications = new FakeNotifications(clock);
    notifications.permission.isGranted = true;
    return { notifications, rescheduleAlerts: createAlertScheduler({ clock, notifications }) };
  }

  afterEach(() => jest.restoreAllMocks());

  test('a request that arrives while alerts are being scheduled leaves no duplicate', async () => {
    const { notifications, rescheduleAlerts } = createScheduler();
    const { schedule } = notifications;
    let secondRequest;
    jest.spyOn(notifications, 'schedule').mockImplementation(async (alert) => {
      secondRequest ??= rescheduleAlerts({ ...REQUEST, notifyDaysBefore: 1 });
      await new Promise(setImmediate);
      await schedule(alert);
    });

    await rescheduleAlerts(REQUEST);
    await secondRequest;

    expect(notifications.pendingAlerts.map(({ title }) => title)).toEqual([
      'Diwali is tomorrow',
      `${chhath.name.en} is tomorrow`,
    ]);
  });

  test('an alert that the system rejects does not stop the others', async () => {
    const { notifications, rescheduleAlerts } = createScheduler();
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('invalid trigger'));

    await rescheduleAlerts(REQUEST);

    expect(notifications.pendingAlerts).toMatchObject([{ festivalId: 'chhath' }]);
  });

  test.each([
    ['alerts are turned off', false, true],
    ['the permission is withdrawn', true, false],
  ])('pending alerts are cancelled when %s', async (_, isEnabled, isGranted) => {
    const { notifications, rescheduleAlerts } = createScheduler();
    await rescheduleAlerts(REQUEST);
    expect(notifications.pendingAlerts).toHaveLength(2);

    notifications.permission.isGranted = isGranted;
    await rescheduleAlerts({ ...REQUEST, isEnabled });

    expect(notifications.pendingAlerts).toEqual([]);
  });
});
