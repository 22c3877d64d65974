import { screen } from '@testing-library/react-native';

import { launchOffline } from '@test/calendar';
import { pressControl } from '@test/launch-app';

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

test('Rahu Kaal is 07:30 to 09:00 on a Monday with sunrise at 06:00 and sunset at 18:00', async () => {
  await launchOffline('/', { time: '2027-10-25T20:00:00+05:30' });

  await pressControl(/Full Panchang/);

  expect(await screen.findByLabelText('Rahu Kaal, 7:30 – 9:00 AM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunrise, 6:00 AM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunset, 6:00 PM')).toBeOnTheScreen();
});
