import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { expectText, launchOffline } from '@test/calendar';
import { expectDiwaliOverToday, launchWithAlerts } from '@test/festival-alerts';
import { killApp, launchApp, pressControl, pressTab } from '@test/launch-app';
import { EDISON, TORONTO } from '@test/locations';

describe('Festival detail', () => {
  test("gives Diwali's countdown, the Pradosh within Amavasya, and its pooja", async () => {
    await launchOffline('/festival/diwali');

    await expectText(/^Friday, 29 October[\s·]+Kartika Amavasya$/);
    await expectText('3');
    await expectText('5:19 – 7:07 PM');
    await expectText(/^Open .*Lakshmi/);
  });

  test("gives Diwali in New Jersey a day before India's, with the local Pradosh", async () => {
    await launchOffline('/festival/diwali', { location: EDISON, deviceTz: EDISON.tz });

    await expectText(/^Thursday, 28 October/);
    await expectText('5:59 – 8:40 PM');
    await expectText('In India it is on Friday, 29 October. The date above is for your city.');
  });

  test.each([
    ['is the same', '2027-10-18'],
    ['is not published', '2023-11-01'],
  ])("omits India's date when it %s", async (_title, date) => {
    await launchOffline(`/festival/karwa-chauth?date=${date}`, { location: TORONTO });

    await expectText('Moonrise');
    expect(screen.queryByText(/^In India/)).toBeNull();
  });

  test("gives Karwa Chauth's local date, and moonrise as one time", async () => {
    await launchOffline('/festival/karwa-chauth?date=2023-11-01', { location: TORONTO });

    await expectText(/^Tuesday, 31 October 2023/);
    await expectText('Moonrise');
    await expectText('7:48 PM');
  });

  test("gives the start of Karwa Chauth's fast and of its evening pooja", async () => {
    await launchOffline('/festival/karwa-chauth?date=2027-10-18', { location: TORONTO });

    await expectText(/^The fast begins at sunrise, 7:35 AM/);
    await expectText('Around sunset, 6:29 PM, begin the pooja and katha.');
  });

  test('keeps the checklist after a restart, for that year only', async () => {
    const platform = await launchOffline('/festival/diwali');
    await pressControl(/^Clean the home/, 'checkbox');
    await expectText('1 of 6 done');

    await killApp(platform);
    await launchApp(platform, '/festival/diwali');
    await expectText('1 of 6 done');
    expect(screen.getByRole('checkbox', { name: /^Clean the home/ })).toBeChecked();

    await act(async () => router.push('/festival/diwali?date=2028-10-17'));
    await expectText('0 of 6 done');
  });

  test('reports a tick that could not be saved', async () => {
    const platform = await launchOffline('/festival/diwali');
    platform.database.failurePattern = /INTO festival_checks/;

    await pressControl(/^Clean the home/, 'checkbox');

    await expectText(/^Could not save/);
    await expectText('0 of 6 done');
  });

  test('says so when the festival is not in the catalog', async () => {
    await launchOffline('/festival/withdrawn-festival');

    await expectText('Festival not found');
  });
});

describe('Festival alerts', () => {
  test('a tap while another screen is open also leaves Today behind the festival', async () => {
    const { platform, listDiwaliAlerts } = await launchWithAlerts();
    await pressTab('Sadhana');
    await act(async () => router.push('/panchang'));

    await act(async () => platform.notifications.tapAlert(listDiwaliAlerts()[0]));

    await expectDiwaliOverToday();
  });

  test('a tap closes the sheet that would cover the festival', async () => {
    const { platform, listDiwaliAlerts } = await launchWithAlerts();
    await pressControl('Share');
    await screen.findByLabelText('Close');

    await act(async () => platform.notifications.tapAlert(listDiwaliAlerts()[0]));

    await screen.findByRole('heading', { name: 'Diwali' });
    expect(screen.queryAllByLabelText('Close', { includeHiddenElements: true })).toHaveLength(0);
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
});
