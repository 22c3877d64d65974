import { createFakePlatform } from '@test/fakes/fake-platform';
import { downloadItems, startServices, waitUntil } from '@test/start-services';

const TEXT_IDS = ['ganesh-aarti', 'hanuman-aarti', 'shiv-aarti'];

function startWithSmallCatalog() {
  const platform = createFakePlatform();
  platform.host.publishIndex((index) => {
    index.items = index.items.filter(({ id }) => TEXT_IDS.includes(id));
  });
  return startServices(platform);
}

describe('"Save all texts"', () => {
  test('stores the whole catalog, with no repeated request and no audio', async () => {
    const { platform, catalog, downloads } = await startServices();

    await downloads.saveAllTexts();
    await downloads.waitUntilIdle();

    const { items } = catalog.store.getState().index;
    const states = items.map(({ id }) => downloads.getStatus(id).state);
    const requestedPaths = platform.host.listRequestedPaths();
    expect(new Set(states)).toEqual(new Set(['textSaved']));
    expect(requestedPaths).toEqual([...new Set(requestedPaths)]);
    expect(platform.host.listRequestedPaths(/^\/audio/)).toEqual([]);
  });

  test('requests several texts at once and stores them in one state change', async () => {
    const { platform, catalog, downloads } = await startWithSmallCatalog();
    const handleChange = jest.fn();
    catalog.store.subscribe(handleChange);
    platform.host.setFault('hang');

    await downloads.saveAllTexts();
    await waitUntil(() => platform.host.listRequestedPaths(/text/).length === TEXT_IDS.length);
    platform.host.clearFaults();
    await downloads.waitUntilIdle();

    expect(handleChange).toHaveBeenCalledTimes(1);
  });

  test('stores the other texts when one is cancelled while they are requested', async () => {
    const { platform, downloads } = await startWithSmallCatalog();
    platform.host.setFault('hang');
    await downloads.saveAllTexts();

    await downloads.cancelDownloads(['hanuman-aarti']);
    platform.host.clearFaults();
    await downloads.waitUntilIdle();

    const states = TEXT_IDS.map((id) => downloads.getStatus(id).state);
    expect(states).toEqual(['textSaved', 'notSaved', 'textSaved']);
  });

  test('retries a failed download with the audio that it requested', async () => {
    const services = await startWithSmallCatalog();
    const { platform, downloads } = services;
    platform.host.setFault('serverError');
    await downloadItems(services, 'shiv-aarti');
    platform.host.clearFaults();

    await downloads.saveAllTexts();
    await downloads.waitUntilIdle();

    expect(downloads.getStatus('shiv-aarti').state).toBe('saved');
  });
});
