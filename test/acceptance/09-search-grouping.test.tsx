import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakePlatform } from '@test/fakes/fake-platform';
import { createOnboardedPlatform, killApp, launchApp, pressControl } from '@test/launch-app';
import { downloadItems, startServices } from '@test/start-services';

const SEARCH_INDEX_PATH = /search-index/;
/** Indexing the whole catalog takes seconds under Jest. */
const INDEXING_TIMEOUT_MS = 40_000;
const OFFLINE_NOTICE = 'Searching saved content only';
const HOST_FAILURE_NOTICE = 'Could not connect';

let platform: FakePlatform;

beforeEach(() => {
  platform = createOnboardedPlatform();
});

async function typeQuery(text: string) {
  const field = await screen.findByLabelText('Search poojas, mantras and texts');
  await act(async () => fireEvent.changeText(field, text));
}

async function launchSearch(text: string) {
  const services = await launchApp(platform, '/search');
  await typeQuery(text);
  return services;
}

function waitUntilIndexed() {
  return waitFor(() => expect(screen.queryAllByText('Getting search ready…').length).toBe(0), {
    timeout: INDEXING_TIMEOUT_MS,
  });
}

function publishOnlyHanumanItems() {
  platform.host.publishIndex((index) => {
    index.items = index.items.filter(({ deity }) => deity === 'hanuman');
  });
}

const findChalisaVerse = () => screen.findByText(/^Bhoot pisa+ch nikat/i);

test('"Hanuman" has results under Poojas, Mantras and Texts', async () => {
  await launchSearch('Hanuman');
  await waitUntilIndexed();

  const expectedTexts = [
    'Poojas',
    'Tuesday Hanuman Pooja',
    'Mantras',
    'Hanuman Mantra',
    'Texts',
    'Hanuman Chalisa',
  ];
  const elements = screen.getAllByText(new RegExp(`^(${expectedTexts.join('|')})$`));
  expectedTexts.forEach((text, index) => expect(elements[index]).toHaveTextContent(text));
});

test('a verse match opens the reader at that verse', async () => {
  await launchSearch('karmanye vadhikaraste');
  await waitUntilIndexed();

  await pressControl(/^Bhagavad Gita 2\.47/);

  expect(await screen.findByText('Verse 2.47')).toBeOnTheScreen();
});

describe('in a small catalog', () => {
  beforeEach(publishOnlyHanumanItems);

  test('a group shows three results until "See all" is pressed', async () => {
    await launchSearch('Hanuman');
    await screen.findByText('Hanuman Chalisa');
    expect(screen.queryByText('Manojavam Maruta Tulya Vegam')).toBeNull();

    await pressControl(/^See all \d+, Texts$/);

    expect(await screen.findByText('Manojavam Maruta Tulya Vegam')).toBeOnTheScreen();
  });

  test('choosing a deity searches for that name', async () => {
    await launchApp(platform, '/search');

    await pressControl('Hanuman', 'radio');

    expect(await screen.findByText('Hanuman Chalisa')).toBeOnTheScreen();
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

    await pressControl('Retry');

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
});
