import { screen } from '@testing-library/react-native';

import { createOnboardedPlatform, launchApp, pressControl } from '@test/launch-app';

// The stand-in: on every date the sun rises at 06:00 and sets at 18:00 local time.
jest.mock('@/panchang/sun-times', () => {
  const { getLocalHourMs } = jest.requireActual('@/panchang/civil-day');
  return {
    ...jest.requireActual('@/panchang/sun-times'),
    getSunriseMs: (epochDay, { tz }) => getLocalHourMs(epochDay, 6, tz),
    calculateSunTimes: (epochDay, { tz }) => ({
      sunrise: getLocalHourMs(epochDay, 6, tz),
      sunset: getLocalHourMs(epochDay, 18, tz),
      nextSunrise: getLocalHourMs(epochDay + 1, 6, tz),
    }),
  };
});

async function openPanchangOn(date: string) {
  const platform = createOnboardedPlatform();
  platform.network.isConnected = false;
  platform.clock.setTime(`${date}T20:00:00+05:30`);
  await launchApp(platform);
  await pressControl(/Full Panchang/);
}

test('Rahu Kaal is 07:30 to 09:00 on a Monday with sunrise at 06:00 and sunset at 18:00', async () => {
  await openPanchangOn('2027-10-25');

  expect(await screen.findByLabelText('Rahu Kaal, 7:30 – 9:00 AM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunrise, 6:00 AM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunset, 6:00 PM')).toBeOnTheScreen();
});

test('each other weekday has its own eighth of the daytime', async () => {
  const expectedTimesByWeekday = {
    Sunday: '4:30 – 6:00 PM',
    Tuesday: '3:00 – 4:30 PM',
    Wednesday: '12:00 – 1:30 PM',
    Thursday: '1:30 – 3:00 PM',
    Friday: '10:30 AM – 12:00 PM',
    Saturday: '9:00 – 10:30 AM',
  };
  await openPanchangOn('2027-10-25');

  for (const [weekday, expectedTimes] of Object.entries(expectedTimesByWeekday)) {
    await pressControl(new RegExp(`^${weekday},`));
    expect(screen.getByLabelText(`Rahu Kaal, ${expectedTimes}`)).toBeOnTheScreen();
  }
});

test('Wednesday has Brahma muhurat from 96 to 48 minutes before sunrise, and no Abhijit', async () => {
  await openPanchangOn('2027-10-27');

  expect(await screen.findByLabelText('Brahma muhurat, 4:24 – 5:12 AM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Abhijit muhurat, Not observed on Wednesdays')).toBeOnTheScreen();
});
