import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { MS_PER_MINUTE } from '@/time/zoned-time';
import { expectLabel, expectText, launchOffline } from '@test/calendar';
import { pressTab } from '@test/launch-app';
import { TORONTO } from '@test/locations';
import { pressText } from '@test/reader';

test('moves to the next date, tithi, countdown and deity at midnight', async () => {
  const platform = await launchOffline('/', { time: '2027-10-26T23:59:00+05:30' });
  await expectText('Dwadashi');
  await expectText('Wed, 27 Oct · Start preparing');

  await act(async () => platform.clock.advanceTime(MS_PER_MINUTE));

  await expectText('Wednesday, 27 October · Varanasi');
  await expectText('Trayodashi');
  await expectText('Pooja 5:21 – 7:53 PM');
  await expectText('Wednesday with Ganesh ji');
});

describe('on Karwa Chauth in Toronto', () => {
  const OPTIONS = { location: TORONTO, deviceTz: TORONTO.tz, time: '2027-10-18T20:25:00-04:00' };

  test('shows the time of moonrise, even after it has passed', async () => {
    await launchOffline('/', OPTIONS);

    await expectText('Moonrise 7:59 PM');
  });

  test('names Chaturthi, which starts after sunrise', async () => {
    await launchOffline('/', OPTIONS);

    await expectText('Tritiya');
    await expectText('Chaturthi from 8:22 AM');
  });
});

test('omits a tithi that starts after midnight', async () => {
  await launchOffline('/');
  await expectText('Dwadashi');

  expect(screen.queryByText(/^Trayodashi/)).toBeNull();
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

  await pressText('Full Panchang');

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

  await pressText('Dhanteras');

  await expectText('This is the date in India');
  expect(screen.queryByText(/for pooja/)).toBeNull();
});

test('scrolls to the top when its tab is pressed again', async () => {
  await launchOffline('/');

  await pressTab('Today');

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true }),
  );
});
