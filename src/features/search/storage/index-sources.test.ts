import { FakeClock } from '@test/fakes/fake-clock';
import { downloadItems, startServices, type TestServices } from '@test/start-services';

import { buildSearchIndex, searchCatalog } from '../search-index';
import { loadDeviceDocument } from './device-documents';
import { buildIndexChunks } from './index-chunks';
import { loadDeviceIndex, planDeviceIndex } from './index-sources';
import { buildStoredIndex, loadStoredIndex, type StoredIndex } from './index-storage';

const SAMPLE_IDS = [
  'diwali-lakshmi-pooja',
  'gayatri-mantra',
  'hanuman-chalisa',
  'satyanarayan-katha',
];

let services: TestServices;
let documents;

beforeEach(async () => {
  services = await startServices();
  documents = services.platform.host
    .getSearchDocuments()
    .documents.filter(({ id }) => SAMPLE_IDS.includes(id));
});

/** The fake database settles in microtasks, so a background write ends before the next timer. */
function waitForWrite(index: StoredIndex): Promise<StoredIndex> {
  return new Promise((resolve) => setTimeout(resolve, 0, index));
}

function storeHostIndex() {
  const revision = String(services.platform.host.getIndex().version);
  return buildStoredIndex(services, 'host', { revision, documents }).then(waitForWrite);
}

/** Plans as if the catalog listed only the sample items. */
function planSampleIndex(hostIndex) {
  const state = services.catalog.store.getState();
  const items = state.index.items.filter(({ id }) => SAMPLE_IDS.includes(id));
  return planDeviceIndex({ ...state, index: { ...state.index, items } }, hostIndex);
}

function loadSampleIndex() {
  return loadDeviceIndex(services, planSampleIndex(null), new AbortController().signal).then(
    waitForWrite,
  );
}

test('a stored index loads equal to a newly built one', async () => {
  const { revision } = await storeHostIndex();

  expect(await loadStoredIndex(services, 'host')).toEqual({
    ...buildSearchIndex({ version: 0, documents }),
    revision,
  });
});

test.each([
  ['of another format', 'UPDATE search_indexes SET formatVersion = formatVersion - 1'],
  ['with a corrupt chunk', 'UPDATE search_index_chunks SET json = substr(json, 1, 100)'],
])('a stored index %s counts as absent', async (_, sql) => {
  await storeHostIndex();

  await services.database.run(sql);

  expect(await loadStoredIndex(services, 'host')).toBeNull();
});

test('on a full disk the new index is usable, and none counts as stored', async () => {
  services.platform.database.failurePattern = /INTO search_index_chunks/;

  const index = await storeHostIndex();

  expect(searchCatalog(index, 'chalisa').texts[0].id).toBe('hanuman-chalisa');
  expect(await loadStoredIndex(services, 'host')).toBeNull();
});

test('building waits for a timer after each time slice', async () => {
  const clock = new FakeClock();
  clock.getNowMs = () => (clock.nowMs += 5);
  clock.startTimer = jest.fn((callback) => {
    const timerId = setTimeout(callback);
    return () => clearTimeout(timerId);
  });

  const { index } = await buildIndexChunks(clock, documents);

  expect(jest.mocked(clock.startTimer).mock.calls.length).toBeGreaterThan(3);
  expect(index.items.map(({ id }) => id)).toEqual(SAMPLE_IDS);
});

test("the documents of stored items equal the host's", async () => {
  await downloadItems(services, ...SAMPLE_IDS);

  const deviceDocuments = await Promise.all(
    SAMPLE_IDS.map((id) =>
      loadDeviceDocument(services.catalog, services.platform.host.findItem(id)),
    ),
  );

  expect(deviceDocuments).toEqual(documents);
});

test('the device index is not rebuilt while the stored items are the same', async () => {
  const firstIndex = await loadSampleIndex();
  const loadMantra = jest.spyOn(services.catalog, 'loadMantra');

  expect(await loadSampleIndex()).toEqual(firstIndex);
  expect(loadMantra).not.toHaveBeenCalled();
});

test('the device index gains the verses of a new download', async () => {
  const findVerse = async () => searchCatalog(await loadSampleIndex(), 'bhoot pisach').texts;
  expect(await findVerse()).toEqual([]);

  await downloadItems(services, 'hanuman-chalisa');

  expect(await findVerse()).toMatchObject([{ id: 'hanuman-chalisa' }]);
});

test('the device index covers only the downloads that are newer than the host index', async () => {
  const hostIndex = await storeHostIndex();
  services.platform.host.publishUpdate('hanuman-chalisa');
  await services.catalog.refreshIndex();

  await downloadItems(services, 'hanuman-chalisa', 'gayatri-mantra');

  expect(planSampleIndex(hostIndex).items).toMatchObject([{ id: 'hanuman-chalisa' }]);
});
