import { createFakePlatform } from '@test/fakes/fake-platform';
import { downloadItems, restartServices, startServices, waitUntil } from '@test/start-services';

import { selectFestivals, selectJaapMantras } from './catalog-state';

function startOffline() {
  const platform = createFakePlatform();
  platform.network.setOnline(false);
  return startServices(platform);
}

const listIds = (values) => values.map(({ id }) => id);

describe('a first launch with no network', () => {
  test('has the festivals, jaap mantras and shlokas', async () => {
    const { catalog } = await startOffline();

    expect(listIds(selectFestivals(catalog.store.getState()))).toContain('diwali');
    expect(selectJaapMantras(catalog.store.getState()).length).toBeGreaterThan(20);
    expect((await catalog.loadMantra('ganesh-mantra')).original).toContain('गणपतये');
    expect((await catalog.loadChapter('vakratunda-shloka', 1)).verses).toHaveLength(1);
  });

  test('lists other items as offline, without a size', async () => {
    const { catalog, downloads } = await startOffline();

    expect(downloads.getStatus('ganesh-pooja')).toMatchObject({ state: 'offline', bytes: null });
    await expect(catalog.loadPooja('ganesh-pooja')).rejects.toThrow('Network request failed');
  });
});

describe('the index', () => {
  test('is refreshed on reconnection', async () => {
    const { platform, catalog, downloads } = await startOffline();

    platform.network.setOnline(true);
    await waitUntil(() => catalog.store.getState().indexFetchCount === 1);

    const expectedBytes = platform.host.findItem('ganesh-pooja').bytes;
    expect(downloads.getStatus('ganesh-pooja').bytes).toBe(expectedBytes);
  });

  test('must arrive before a repeated network event makes the host count as reachable', async () => {
    const platform = createFakePlatform();
    platform.host.setFault('captivePortal');
    const { catalog, downloads } = await startServices(platform);
    platform.host.clearFaults();

    platform.network.setOnline(true);
    expect(downloads.getStatus('ganesh-pooja').state).toBe('offline');

    await waitUntil(() => catalog.store.getState().indexFetchCount === 1);
    expect(downloads.getStatus('ganesh-pooja').state).toBe('notSaved');
  });

  test('is refreshed on a return to the foreground', async () => {
    const { platform, catalog } = await startServices();
    platform.host.publishIndex();

    platform.lifecycle.setForeground(true);
    await waitUntil(() => catalog.store.getState().indexFetchCount === 2);

    expect(catalog.store.getState().index.version).toBe(platform.host.getIndex().version);
  });

  test('is refreshed when a link names an item that it lacks', async () => {
    const platform = createFakePlatform();
    const item = platform.host.findItem('shiv-aarti');
    platform.host.withdrawItem(item.id);
    const { catalog } = await startServices(platform);
    platform.host.publishIndex((index) => index.items.push(item));

    expect((await catalog.loadText('shiv-aarti')).title).toEqual(item.title);
  });

  test('keeps withdrawn items that are stored, except festivals', async () => {
    const services = await startServices();
    const withdrawnIds = ['shiv-aarti', 'ganesh-mantra', 'diwali', 'ganga-aarti'];
    await downloadItems(services, 'shiv-aarti');
    withdrawnIds.forEach((id) => services.platform.host.withdrawItem(id));

    const { catalog, downloads } = await restartServices(services, { isOnline: true });
    await downloads.waitUntilIdle();

    const listedIds = listIds(catalog.store.getState().index.items);
    const keptIds = withdrawnIds.filter((id) => listedIds.includes(id));
    expect(keptIds).toEqual(['shiv-aarti', 'ganesh-mantra']);
    expect(downloads.getStatus('shiv-aarti').state).toBe('saved');
    expect((await catalog.loadText('shiv-aarti')).category).toBe('aarti');
  });
});

describe('loading', () => {
  test('fetches an unstored text once for its outline and chapters', async () => {
    const { platform, catalog } = await startServices();

    const [outline] = await Promise.all([
      catalog.loadTextOutline('bhagavad-gita'),
      catalog.loadChapter('bhagavad-gita', 1),
    ]);
    const chapter = await catalog.loadChapter('bhagavad-gita', 2);

    expect(outline.chapters[1].verseCount).toBe(72);
    expect(chapter.audioFiles).toHaveLength(72);
    expect(platform.host.listRequestedPaths(/gita/)).toHaveLength(1);
  });

  test('fetches an unstored item again after a newer release', async () => {
    const { platform, catalog } = await startServices();
    await catalog.loadPooja('ganesh-pooja');
    platform.host.publishUpdate('ganesh-pooja', (pooja) => (pooja.durationMin = 99));

    await catalog.refreshIndex();

    expect((await catalog.loadPooja('ganesh-pooja')).durationMin).toBe(99);
  });

  test('parses only the opened chapter of a stored text, while the host hangs', async () => {
    const { platform, catalog, downloads } = await startServices();
    await downloads.enqueueDownload('bhagavad-gita', 'text');
    await downloads.waitUntilIdle();
    platform.host.setFault('hang');
    const parseSpy = jest.spyOn(JSON, 'parse');

    const chapter = await catalog.loadChapter('bhagavad-gita', 12);

    const parsedValues = parseSpy.mock.results.map(({ value }) => value);
    parseSpy.mockRestore();
    expect(chapter.verses).toHaveLength(20);
    expect(parsedValues).toEqual([chapter]);
  });

  test('returns null for a chapter that the text lacks', async () => {
    const services = await startServices();
    await downloadItems(services, 'shiv-aarti');

    expect(await services.catalog.loadChapter('shiv-aarti', 2)).toBeNull();
    expect(await services.catalog.loadChapter('ganesh-aarti', 2)).toBeNull();
  });

  test('refuses an item of another kind', async () => {
    const { catalog } = await startServices();

    await expect(catalog.loadPooja('shiv-aarti')).rejects.toThrow('no pooja or havan');
  });

  test('returns the search documents', async () => {
    const { catalog } = await startServices();

    expect(listIds((await catalog.fetchSearchDocuments()).documents)).toContain('hanuman-chalisa');
  });
});
