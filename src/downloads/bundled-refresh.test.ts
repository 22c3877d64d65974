import { selectFestivals, selectJaapMantras } from '@/catalog/catalog-state';
import { downloadItems, restartServices, startServices, waitUntil } from '@test/start-services';

const MANTRA_ID = 'ganesh-mantra';

async function startWithOutdatedMantraDownload() {
  const services = await startServices();
  const { platform, catalog, downloads } = services;
  await downloadItems(services, MANTRA_ID);
  platform.host.publishUpdate(MANTRA_ID, (mantra) => (mantra.original = 'ॐ गं'));
  await catalog.refreshIndex();
  const refreshMantra = () => downloads.refreshBundledItems([platform.host.findItem(MANTRA_ID)]);
  return { ...services, refreshMantra };
}

test('bundled items are refreshed after an index fetch, with one state change', async () => {
  const { platform, catalog } = await startServices();
  const handleChange = jest.fn();
  catalog.store.subscribe(handleChange);

  platform.clock.advanceTime(3000);
  await waitUntil(() =>
    selectJaapMantras(catalog.store.getState()).every((mantra) => mantra.audioUrl),
  );

  expect(handleChange).toHaveBeenCalledTimes(1);
});

test('storing every bundled item blocks the database for only a few statements', async () => {
  const { platform, catalog, downloads } = await startServices();
  await downloads.waitUntilIdle();
  platform.database.statementCount = 0;

  await downloads.refreshBundledItems();

  expect(catalog.store.getState().databaseItemsById.size).toBeGreaterThan(50);
  expect(platform.database.statementCount).toBeLessThan(10);
});

test('a later refresh fetches only the changed item, which is kept for offline use', async () => {
  const services = await startServices();
  const { host } = services.platform;
  await services.downloads.refreshBundledItems();
  host.publishUpdate('diwali', (festival) => (festival.name.en = 'Deepavali'));
  await services.catalog.refreshIndex();
  host.requests = [];

  await services.downloads.refreshBundledItems();

  const { catalog } = await restartServices(services, { isOnline: false });
  const diwali = selectFestivals(catalog.store.getState()).find(({ id }) => id === 'diwali');
  expect(diwali.name.en).toBe('Deepavali');
  expect(host.listRequestedPaths()).toEqual(['/catalog/festival/diwali']);
});

test('an item that fails keeps its bundled copy, and the others are refreshed', async () => {
  const { platform, catalog, downloads } = await startServices();
  platform.host.setFault('serverError', /festival\/diwali$/);

  await downloads.refreshBundledItems();

  const festivals = selectFestivals(catalog.store.getState());
  expect(festivals.filter(({ version }) => version === 0)).toMatchObject([{ id: 'diwali' }]);
});

test('a downloaded bundled item gets its new audio without showing an update', async () => {
  const { catalog, downloads, refreshMantra } = await startWithOutdatedMantraDownload();
  expect(downloads.getStatus(MANTRA_ID).state).toBe('saved');

  await refreshMantra();

  const { original, audioUrl } = await catalog.loadMantra(MANTRA_ID);
  expect(original).toBe('ॐ गं');
  expect(downloads.resolveClipUri(audioUrl)).toBe(`file:///documents${audioUrl}`);
});

test('a downloaded bundled item keeps its old copy when the new clip fails', async () => {
  const { platform, catalog, downloads, refreshMantra } = await startWithOutdatedMantraDownload();
  platform.host.setFault('serverError', /^\/audio/);

  await refreshMantra();

  const { audioUrl } = await catalog.loadMantra(MANTRA_ID);
  expect(downloads.resolveClipUri(audioUrl)).toBe('file:///documents/audio/ganesh-mantra.mp3');
});
