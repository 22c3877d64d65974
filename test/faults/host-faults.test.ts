import { downloadItems, waitUntil } from '@test/start-services';

import { SAVED_TEXT_ID, startFaultScenario, waitForTemporaryFile } from './fault-scenario';

const RESPONSE_FAULTS = ['serverError', 'captivePortal', 'truncatedBody'] as const;
const NETWORK_FAILURE = { state: 'failed', failure: 'network' };

describe('an index request', () => {
  test.each(RESPONSE_FAULTS)('keeps the last good index after the fault %s', async (fault) => {
    const { host, catalog, downloads, expectNothingLost } = await startFaultScenario();
    host.publishUpdate(SAVED_TEXT_ID);
    host.setFault(fault);

    await catalog.refreshIndex();

    expect(downloads.getStatus('ganesh-pooja').state).toBe('offline');
    expect(downloads.getStatus(SAVED_TEXT_ID).state).toBe('saved');
    await expectNothingLost();
  });

  test('times out after 10 s', async () => {
    const { platform, host, catalog, downloads, expectNothingLost } = await startFaultScenario();
    host.publishUpdate(SAVED_TEXT_ID);
    host.setFault('hang');
    const refresh = catalog.refreshIndex();
    await waitUntil(() => host.requests.length > 0);

    platform.clock.advanceTime(10_000);
    await refresh;

    expect(downloads.getStatus('ganesh-pooja').state).toBe('offline');
    await expectNothingLost();
  });

  test('refuses an index without items', async () => {
    const { host, catalog, expectNothingLost } = await startFaultScenario();
    host.publishIndex((index) => (index.items = []));

    await catalog.refreshIndex();

    await expectNothingLost();
  });

  test('marks a download outdated and leaves it alone when the index is newer', async () => {
    const { services, host, catalog, downloads, expectNothingLost } = await startFaultScenario();
    host.publishUpdate(SAVED_TEXT_ID);

    await catalog.refreshIndex();

    expect(downloads.getStatus(SAVED_TEXT_ID).state).toBe('outdated');
    expect(host.listRequestedPaths()).toEqual(['/catalog/index']);
    await expectNothingLost(services, host.getIndex());
  });

  test('ignores unknown kinds and fields', async () => {
    const { services, host, catalog, expectNothingLost } = await startFaultScenario();
    const { items, deities } = host.getIndex();
    host.publishIndex((index) => {
      index.announcement = 'New yatras';
      index.items = [...items, { ...items[0], id: 'char-dham', kind: 'yatra' }];
    });

    await catalog.refreshIndex();

    await expectNothingLost(services, { version: host.getIndex().version, items, deities });
  });
});

describe('an entity request', () => {
  test.each(RESPONSE_FAULTS)('fails the download after the fault %s', async (fault) => {
    const { services, host, downloads, expectNothingLost } = await startFaultScenario();
    host.setFault(fault);

    await downloadItems(services, 'ganesh-pooja');

    expect(downloads.getStatus('ganesh-pooja')).toMatchObject({
      ...NETWORK_FAILURE,
      isStored: false,
    });
    await expectNothingLost();
  });

  test('fails the download after a 10 s timeout', async () => {
    const { platform, host, downloads, expectNothingLost } = await startFaultScenario();
    host.setFault('hang');
    await downloads.enqueueDownload('ganesh-pooja');
    await waitUntil(() => host.requests.length > 0);

    platform.clock.advanceTime(10_000);
    await downloads.waitUntilIdle();

    expect(downloads.getStatus('ganesh-pooja')).toMatchObject(NETWORK_FAILURE);
    await expectNothingLost();
  });

  test('ignores unknown fields', async () => {
    const { services, host, catalog, downloads, expectNothingLost } = await startFaultScenario();
    host.publishUpdate('ganesh-aarti', (text) => {
      text.raga = 'Bhairavi';
      text.chapters[0].verses[0].tempo = 80;
    });
    await catalog.refreshIndex();

    await downloadItems(services, 'ganesh-aarti');

    expect(downloads.getStatus('ganesh-aarti').state).toBe('saved');
    await expectNothingLost(services, host.getIndex());
  });
});

describe('a clip request', () => {
  const CLIP_PATH = '/audio/ganesh-aarti.1.2.mp3';

  test.each([...RESPONSE_FAULTS, 'corruptBody'] as const)(
    'keeps the text and discards the clip after the fault %s',
    async (fault) => {
      const { services, platform, host, downloads, expectNothingLost } = await startFaultScenario();
      host.setFault(fault, new RegExp(CLIP_PATH));

      await downloadItems(services, 'ganesh-aarti');

      expect(downloads.getStatus('ganesh-aarti')).toMatchObject({
        ...NETWORK_FAILURE,
        isStored: true,
      });
      expect(downloads.resolveClipUri(CLIP_PATH)).toBe(platform.catalogUrl + CLIP_PATH);
      await expectNothingLost();
    },
  );

  test('fails the download after 10 s without progress', async () => {
    const { services, platform, host, downloads, expectNothingLost } = await startFaultScenario();
    host.setFault('stall', /^\/audio/);
    await downloads.enqueueDownload('ganesh-mantra');
    await waitForTemporaryFile(services);

    platform.clock.advanceTime(10_000);
    await downloads.waitUntilIdle();

    expect(downloads.getStatus('ganesh-mantra')).toMatchObject(NETWORK_FAILURE);
    await expectNothingLost();
  });

  test('leaves the old copy whole when it fails during an update', async () => {
    const { services, host, catalog, downloads, expectNothingLost } = await startFaultScenario();
    host.publishUpdate(SAVED_TEXT_ID, (text) => (text.chapters[0].verses[0].original = 'ॐ'));
    await catalog.refreshIndex();
    host.setFault('truncatedBody', /^\/audio/);

    await downloads.updateDownload(SAVED_TEXT_ID);
    await downloads.waitUntilIdle();

    expect(downloads.getStatus(SAVED_TEXT_ID)).toMatchObject(NETWORK_FAILURE);
    await expectNothingLost(services, host.getIndex());
  });
});
