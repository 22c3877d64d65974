import { screen } from '@testing-library/react-native';

import { RahuKaalBanner } from '@/almanac';
import { expectLabel, expectText, launchOffline } from '@test/calendar';
import { createOnboardedPlatform, renderWithServices } from '@test/launch-app';
import { pressLabel, pressText } from '@test/reader';
import { TORONTO, TROMSO } from '@test/locations';

test('a Wednesday in the week strip has its own Rahu Kaal and Brahma muhurat, and no Abhijit', async () => {
  await launchOffline('/panchang');

  await pressLabel(/^Wednesday,/);

  await expectLabel('Sunrise, 6:02 AM');
  await expectLabel('Rahu Kaal, 11:42 AM – 1:07 PM');
  await expectLabel('Brahma muhurat, 4:26 – 5:14 AM');
  await expectLabel('Abhijit muhurat, Not observed on Wednesdays');
});

test('names the date of an end time after midnight', async () => {
  await launchOffline('/panchang');

  await expectLabel(/^Tithi, Dwadashi until 1:04 AM, 27 Oct/);
  await expectLabel(/^Nakshatra, Purva Phalguni until 2:34 PM, Uttara Phalguni/);
});

test("gives Karwa Chauth's row the same moonrise as the day", async () => {
  await launchOffline('/panchang?date=2027-10-18', { location: TORONTO });

  await expectText('Moonrise 7:59 PM');
  await expectLabel('Moonrise, 7:59 PM');
});

test('names the date of a festival window that starts after midnight', async () => {
  await launchOffline('/panchang?date=2027-03-21');

  await expectText('Pooja 5:15 – 6:00 AM After midnight, on 22 March');
});

test('sunrise and the UTC offset follow the end of daylight saving time', async () => {
  await launchOffline('/panchang?date=2027-11-06', { location: TORONTO });
  await expectLabel('Sunrise, 8:00 AM');
  await expectText(/UTC−4:00/);

  await pressLabel('Next week');
  await pressLabel(/^Sunday, 7 November/);

  await expectLabel('Sunrise, 7:01 AM');
  await expectText(/UTC−5:00/);
});

test('explains a tapped term', async () => {
  await launchOffline('/panchang');

  await pressLabel(/^Karana,/);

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

  await pressText('View it');

  await expectLabel(/^Amrit, Best, .* Now, /);
});

test('explains polar night, and invents no period', async () => {
  await launchOffline('/', { location: TROMSO, time: '2027-12-15T12:00:00+01:00' });
  await expectText('No sunrise on this date');

  await pressText('Full Panchang');

  await expectLabel(/^Tithi, Dwitiya/);
  await expectText('No sunrise on this date');
  expect(
    screen.queryAllByText(/^Rahu Kaal|^Choghadiya|NaN/, { includeHiddenElements: true }),
  ).toEqual([]);
});

test('opens any date from the picker', async () => {
  await launchOffline('/panchang');

  await pressText('October 2027');
  await pressLabel('Next year');
  await pressLabel('Tuesday, 17 October 2028');

  await expectText('Diwali');
  await expectText('Kartika · Samvat 2085');
});

test('the month names its observances, and a cell opens its day', async () => {
  await launchOffline('/panchang');

  await pressText('Month');
  await expectText('Papankusha Ekadashi');
  await expectLabel('Friday, 15 October, Purnima, Ashvina Purnima');
  await expectLabel('Friday, 29 October, Amavasya, Diwali, Kartika Amavasya');
  await expectText('In 3 days');
  await pressLabel('Monday, 25 October, Krishna Ekadashi, Rama Ekadashi');

  await expectLabel(/^Tithi, Ekadashi/);
});

test('asks for a location when there is none', async () => {
  await launchOffline('/panchang', { location: null });

  await expectText('Where do you worship?');
  await expectText('Set location');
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
