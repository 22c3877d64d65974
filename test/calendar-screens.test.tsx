import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { RahuKaalBanner } from '@/almanac';
import { MS_PER_MINUTE } from '@/time/zoned-time';

import {
  createOnboardedPlatform,
  killApp,
  launchApp,
  pressControl,
  renderWithServices,
} from './launch-app';
import { TORONTO, TROMSO } from './locations';

/** These screens need no network. The default time is Tuesday, 26 October 2027, 09:41 in India. */
async function launchOffline(path: string, { time, deviceTz, ...settings } = {}) {
  const platform = createOnboardedPlatform(settings);
  platform.network.isConnected = false;
  if (time) platform.clock.setTime(time);
  if (deviceTz) platform.clock.timeZone = deviceTz;
  await launchApp(platform, path);
  return platform;
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function expectLabel(label: string | RegExp) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

describe('Today', () => {
  test('moves to the next date, tithi, countdown and deity at midnight', async () => {
    const platform = await launchOffline('/', { time: '2027-10-26T23:59:00+05:30' });
    await expectText('Dwadashi');
    await expectText('Wed, 27 Oct · Start preparing');

    await act(async () => platform.clock.advanceTime(MS_PER_MINUTE));

    await expectText('Wednesday, 27 October · Varanasi');
    await expectText('Trayodashi');
    await expectText('Wed, 27 Oct · How to observe');
    await expectText('Wednesday with Ganesh ji');
  });

  test('shows the Rahu Kaal banner on a return from the background, until it ends', async () => {
    const platform = await launchOffline('/');
    await expectText('Dwadashi');

    platform.clock.setTime('2027-10-26T15:55:00+05:30');
    await act(async () => platform.lifecycle.setForeground(true));
    await expectText('It is Rahu Kaal now');

    await act(async () => platform.clock.advanceTime(2 * MS_PER_MINUTE));
    expect(screen.queryByText('It is Rahu Kaal now')).toBeNull();
  });

  test('offers the morning jaap only during Brahma muhurat', async () => {
    const platform = await launchOffline('/', { time: '2027-10-26T05:12:00+05:30' });
    await expectText('Begin morning jaap');

    await act(async () => platform.clock.advanceTime(4 * MS_PER_MINUTE));

    expect(screen.queryByText('Begin morning jaap')).toBeNull();
  });

  test("shows Varanasi's date, weekday and clock on a phone in New York", async () => {
    await launchOffline('/', { time: '2027-10-25T22:00:00-04:00', deviceTz: 'America/New_York' });
    await expectText('Tuesday, 26 October · Varanasi');
    await expectLabel('Sunrise 6:02 AM');
    await expectText(/Varanasi time \(UTC\+5:30\)/);

    await pressControl(/Full Panchang/);

    expect(screen.getByLabelText(/^Tuesday, 26 October/)).toBeSelected();
    await expectLabel('Sunrise, 6:02 AM');
  });

  test('keeps one search and one settings control when scrolled', async () => {
    await launchOffline('/');

    await act(async () =>
      fireEvent.scroll(screen.getByText('Dwadashi'), {
        nativeEvent: { contentOffset: { y: 400 } },
      }),
    );

    expect(screen.queryByLabelText('Switch to Hindi')).toBeNull();
    await expectText('Search poojas, mantras, aartis');
    await expectLabel('Settings');
  });

  test("without a location, asks for one and gives India's festival date", async () => {
    await launchOffline('/', { location: null });
    await expectText('Namaste');
    await expectText('Set location');

    await pressControl(/Dhanteras/);

    await expectText('This is the date in India');
    expect(screen.queryByText(/for pooja/)).toBeNull();
  });
});

describe('Panchang', () => {
  test('names the date of an end time after midnight', async () => {
    await launchOffline('/panchang');

    await expectLabel(/^Tithi, Dwadashi until 1:04 AM, 27 Oct/);
    await expectLabel(/^Nakshatra, Purva Phalguni until 2:34 PM, Uttara Phalguni/);
  });

  test('explains a tapped term', async () => {
    await launchOffline('/panchang');

    await pressControl(/^Karana,/);

    await expectText(/^Half of a tithi/);
  });

  test('names the month in the chosen system, on the date in the link', async () => {
    await launchOffline('/panchang?date=2025-04-20', { monthSystem: 'amanta' });

    await expectText('Chaitra · Samvat 2082');
  });

  test('marks the current Choghadiya, and overrides a good one in Rahu Kaal', async () => {
    await launchOffline('/panchang');

    await expectLabel(/^Char, Neutral, .* Now, 36 min left$/);
    await expectLabel(/^Shubh, In Rahu Kaal/);
  });

  test('leads to the night Choghadiya in force before sunrise', async () => {
    await launchOffline('/panchang', { time: '2027-10-26T04:00:00+05:30' });

    await pressControl('View it');

    await expectLabel(/^Amrit, Best, .* Now, /);
  });

  test('explains polar night, and invents no period', async () => {
    await launchOffline('/', { location: TROMSO, time: '2027-12-15T12:00:00+01:00' });
    await expectText('No sunrise on this date');

    await pressControl(/Full Panchang/);

    await expectLabel(/^Tithi, Dwitiya/);
    await expectText('No sunrise on this date');
    expect(
      screen.queryAllByText(/^Rahu Kaal|^Choghadiya|NaN/, { includeHiddenElements: true }),
    ).toEqual([]);
  });

  test('opens any date from the picker', async () => {
    await launchOffline('/panchang');

    await pressControl('October 2027');
    await pressControl('Next year');
    await pressControl('Tuesday, 17 October 2028');

    await expectText('Diwali');
    await expectText('Kartika · Samvat 2085');
  });

  test('the month names its observances, and a cell opens its day', async () => {
    await launchOffline('/panchang');

    await pressControl('Month', 'radio');
    await expectText('Papankusha Ekadashi');
    await expectLabel('Friday, 15 October, Purnima, Ashvina Purnima');
    await expectLabel('Friday, 29 October, Amavasya, Diwali, Kartika Amavasya');
    await expectText('In 3 days');
    await pressControl('Monday, 25 October, Krishna Ekadashi, Rama Ekadashi');

    await expectLabel(/^Tithi, Ekadashi/);
  });

  test('asks for a location when there is none', async () => {
    await launchOffline('/panchang', { location: null });

    await expectText('Where do you worship?');
    await expectText('Set location');
  });
});

describe('Festival detail', () => {
  test("gives Diwali's countdown, the Pradosh within Amavasya, and its pooja", async () => {
    await launchOffline('/festival/diwali');

    await expectText(/^Friday, 29 October[\s·]+Kartika Amavasya$/);
    await expectText('3');
    await expectText('5:19 – 7:07 PM');
    await expectText(/^Open .*Lakshmi/);
  });

  test("gives Karwa Chauth's local date, and moonrise as one time", async () => {
    await launchOffline('/festival/karwa-chauth?date=2023-11-01', { location: TORONTO });

    await expectText(/^Tuesday, 31 October 2023/);
    await expectText('Moonrise for pooja');
    await expectText(/^7:\d\d PM$/);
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

test.each([
  ['15:00', 'It is Rahu Kaal until 3:57 PM'],
  ['09:00', 'Your planned start is in Rahu Kaal'],
])('at %s, the banner for a start at 15:00 reads "%s"', async (time, expectedTitle) => {
  const platform = createOnboardedPlatform();
  platform.network.isConnected = false;
  platform.clock.setTime(`2027-10-26T${time}:00+05:30`);

  await renderWithServices(
    <RahuKaalBanner instantMs={Date.parse('2027-10-26T15:00:00+05:30')} />,
    platform,
  );

  await expectText(expectedTitle);
});
