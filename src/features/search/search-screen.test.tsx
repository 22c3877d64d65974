import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { FakePlatform } from '@test/fakes/fake-platform';
import { createOnboardedPlatform, killApp, launchApp, pressControl } from '@test/launch-app';
import { pressLabel, pressText } from '@test/reader';
import { typeQuery } from '@test/search';
import { downloadItems, startServices } from '@test/start-services';

const SEARCH_INDEX_PATH = /search-index/;
const CHALISA_VERSE_PATTERN = /^Bhoot pisa+ch nikat/i;
const OFFLINE_NOTICE = 'Searching saved content only';
const HOST_FAILURE_NOTICE = 'Could not connect';

let platform: FakePlatform;

beforeEach(() => {
  platform = createOnboardedPlatform();
  // A small catalog is indexed quickly.
  platform.host.publishIndex((index) => {
    index.items = index.items.filter(({ deity }) => deity === 'hanuman');
  });
});

async function launchSearch(text: string) {
  const services = await launchApp(platform, '/search');
  await typeQuery(text);
  return services;
}

const findChalisaVerse = () => screen.findByText(CHALISA_VERSE_PATTERN);

test('titles are found while the stored index is still being read', async () => {
  const { database } = await launchApp(platform, '/bookmarks');
  await screen.findByText('No bookmarks yet');
  jest.spyOn(database, 'getAll').mockReturnValue(new Promise(() => undefined));
  await act(async () => router.push('/search'));

  await typeQuery('chalisa');

  expect(await screen.findByText('Hanuman Chalisa')).toBeOnTheScreen();
  expect(screen.getByText('Getting search ready…')).toBeOnTheScreen();
});

test('a verse match opens the reader at that verse', async () => {
  await launchSearch('bhoot pisach');

  await pressText(CHALISA_VERSE_PATTERN);

  expect(await screen.findByText('Chaupai 24 of 40')).toBeOnTheScreen();
});

test('a group shows three results until "See all" is pressed', async () => {
  await launchSearch('Hanuman');
  await screen.findByText('Hanuman Chalisa');
  expect(screen.queryByText('Manojavam Maruta Tulya Vegam')).toBeNull();

  await pressLabel(/^See all \d+, Texts$/);

  expect(await screen.findByText('Manojavam Maruta Tulya Vegam')).toBeOnTheScreen();
});

test('choosing a deity searches for that name', async () => {
  await launchApp(platform, '/search');

  await pressControl('Hanuman', 'radio');

  expect(await screen.findByText('Hanuman Chalisa')).toBeOnTheScreen();
});

test.each(['kids', 'बच्चों की आरती'])('"%s" finds the texts for children', async (query) => {
  await launchSearch(query);

  expect(await screen.findByText('Hanuman Aarti')).toBeOnTheScreen();
  expect(screen.queryByText('Hanuman Chalisa')).toBeNull();
});

test('a query without a match says what to try', async () => {
  await launchSearch('xyzzy');

  expect(await screen.findByText(/^Try fewer words/)).toBeOnTheScreen();
});

test('the query never reaches the host', async () => {
  await launchSearch('bhoot pisach');
  await findChalisaVerse();

  expect(JSON.stringify(platform.host.requests)).not.toMatch(/bhoot/);
});

test('the index is fetched when Search first opens, and not at the next launch', async () => {
  await (await startServices(platform)).dispose();
  expect(platform.host.listRequestedPaths(SEARCH_INDEX_PATH)).toEqual([]);
  await launchSearch('bhoot pisach');
  await findChalisaVerse();
  await killApp(platform);

  await launchSearch('bhoot pisach');

  expect(await findChalisaVerse()).toBeOnTheScreen();
  expect(platform.host.listRequestedPaths(SEARCH_INDEX_PATH)).toHaveLength(1);
});

test('a new release refreshes the index', async () => {
  const chalisaItem = platform.host.findItem('hanuman-chalisa');
  platform.host.withdrawItem('hanuman-chalisa');
  const { catalog } = await launchSearch('bhoot pisach');
  await screen.findByText('Nothing found');

  platform.host.publishIndex((index) => index.items.push(chalisaItem));
  await act(catalog.refreshIndex);

  expect(await findChalisaVerse()).toBeOnTheScreen();
});

test('offline, search covers stored items only and says so', async () => {
  await launchSearch('Hanuman');
  await screen.findByText('Hanuman Chalisa');

  await act(async () => platform.network.setOnline(false));

  expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
  expect(screen.getByText('Hanuman Mantra')).toBeOnTheScreen();
  expect(screen.queryByText('Hanuman Chalisa')).toBeNull();
});

test('a downloaded verse is found offline although Search never opened online', async () => {
  const services = await startServices(platform);
  await downloadItems(services, 'hanuman-chalisa');
  await services.dispose();
  platform.network.setOnline(false);

  await launchSearch('bhoot pisach');

  expect(await findChalisaVerse()).toBeOnTheScreen();
});

test('when the host fails, search says so and still finds titles', async () => {
  platform.host.setFault('serverError', SEARCH_INDEX_PATH);

  await launchSearch('chalisa');

  expect(await screen.findByText(HOST_FAILURE_NOTICE)).toBeOnTheScreen();
  expect(await screen.findByText('Hanuman Chalisa')).toBeOnTheScreen();
});

test('Retry completes the search once the host has recovered', async () => {
  platform.host.setFault('truncatedBody');
  await launchSearch('bhoot pisach');
  await screen.findByText('Nothing found');
  platform.host.clearFaults();

  await pressText('Retry');

  expect(await findChalisaVerse()).toBeOnTheScreen();
  expect(screen.queryByText(HOST_FAILURE_NOTICE)).toBeNull();
});

test('a first launch with no network finds bundled verses, and the rest on connecting', async () => {
  platform.network.setOnline(false);
  await launchSearch('tamaso ma jyotir gamaya');
  expect(await screen.findByText('Asato Ma Sadgamaya')).toBeOnTheScreen();

  await act(async () => platform.network.setOnline(true));
  await typeQuery('bhoot pisach');

  expect(await findChalisaVerse()).toBeOnTheScreen();
});
