import { createFakePlatform } from '@test/fakes/fake-platform';
import { downloadItems, restartServices, startServices } from '@test/start-services';

import { SAVED_TEXT_ID, startFaultScenario, waitForTemporaryFile } from './fault-scenario';

describe('a full disk', () => {
  const STORAGE_FAILURE = { state: 'failed', failure: 'storage' };

  test('fails the download before any clip is requested', async () => {
    const { services, platform, host, downloads, expectNothingLost } = await startFaultScenario();
    platform.files.freeBytes = 1000;

    await downloadItems(services, 'ganesh-aarti');

    expect(downloads.getStatus('ganesh-aarti')).toMatchObject(STORAGE_FAILURE);
    expect(host.listRequestedPaths(/^\/audio/)).toEqual([]);
    await expectNothingLost();
  });

  test('fails the download when a write fails and free space is not reported', async () => {
    const { services, platform, downloads, expectNothingLost } = await startFaultScenario();
    Object.assign(platform.files, { freeBytes: null, isFull: true });

    await downloadItems(services, 'ganesh-aarti');

    expect(downloads.getStatus('ganesh-aarti')).toMatchObject(STORAGE_FAILURE);
    await expectNothingLost();
  });

  test('is reported even when the database cannot record the failure', async () => {
    const { platform, downloads, expectNothingLost } = await startFaultScenario();
    await downloads.enqueueDownload('ganesh-aarti');

    platform.database.failurePattern = /REPLACE/;
    await downloads.waitUntilIdle();

    expect(downloads.getStatus('ganesh-aarti')).toMatchObject(STORAGE_FAILURE);
    await expectNothingLost();
  });

  test('rolls back an update that was half written', async () => {
    const scenario = await startFaultScenario();
    const { services, platform, host, catalog, downloads } = scenario;
    host.publishUpdate(SAVED_TEXT_ID);
    await catalog.refreshIndex();
    platform.database.failurePattern = /INSERT INTO stored_chapters/;

    await downloads.updateDownload(SAVED_TEXT_ID);
    await downloads.waitUntilIdle();

    expect(downloads.getStatus(SAVED_TEXT_ID)).toMatchObject(STORAGE_FAILURE);
    await scenario.expectNothingLost(services, host.getIndex());
  });

  test('does not prevent the deletion that makes room', async () => {
    const { services, platform, downloads, expectNothingLost } = await startFaultScenario();
    await downloadItems(services, 'ganesh-aarti');
    const { deleteFile } = platform.files;
    platform.database.failurePattern = /REPLACE|DELETE/;
    platform.files.deleteFile = (path) => {
      platform.database.failurePattern = null;
      return deleteFile(path);
    };

    await downloads.deleteDownloads(['ganesh-aarti']);

    expect(downloads.getStatus('ganesh-aarti').state).toBe('notSaved');
    await expectNothingLost();
  });
});

describe('a stored clip that is missing', () => {
  const CLIP_PATH = `/audio/${SAVED_TEXT_ID}.1.1.mp3`;

  test('is streamed, then downloaded again at the next launch', async () => {
    const { services, platform, host, downloads, expectNothingLost } = await startFaultScenario();
    await platform.files.deleteFile(`documents${CLIP_PATH}`);
    expect(downloads.resolveClipUri(CLIP_PATH)).toBe(platform.catalogUrl + CLIP_PATH);

    const restartedServices = await restartServices(services, { isOnline: true });
    await restartedServices.downloads.waitUntilIdle();

    expect(host.listRequestedPaths().sort()).toEqual([CLIP_PATH, '/catalog/index']);
    await expectNothingLost(restartedServices);
  });

  test('leaves the text readable and the download waiting while offline', async () => {
    const { services, platform } = await startFaultScenario();
    await platform.files.deleteDirectory('documents/audio');

    const { downloads } = await restartServices(services, { isOnline: false });
    await downloads.waitUntilIdle();

    expect(downloads.getStatus(SAVED_TEXT_ID)).toMatchObject({ state: 'queued', isStored: true });
  });
});

test('a double tap on Download requests each file once', async () => {
  const { host, downloads, expectNothingLost } = await startFaultScenario();

  await Promise.all([
    downloads.enqueueDownload('ganesh-aarti'),
    downloads.enqueueDownload('ganesh-aarti'),
  ]);
  await downloads.waitUntilIdle();

  expect(downloads.getStatus('ganesh-aarti').state).toBe('saved');
  expect(host.requests).toHaveLength(1 + host.getEntity('ganesh-aarti').audioFiles.length);
  await expectNothingLost();
});

test.each(['deleteDownloads', 'cancelDownloads'] as const)(
  '%s during a download removes all that it had stored',
  async (commandName) => {
    const { services, platform, host, downloads, expectNothingLost } = await startFaultScenario();
    const expectedPaths = platform.files.listPaths();
    const stalledPath = host.getEntity('ganesh-pooja').audioFiles[8].path;
    host.setFault('stall', new RegExp(stalledPath));
    await downloads.enqueueDownload('ganesh-pooja');
    await waitForTemporaryFile(services);

    await downloads[commandName](['ganesh-pooja']);

    expect(downloads.getStatus('ganesh-pooja').state).toBe('notSaved');
    expect(downloads.getStatus('ganesh-aarti').state).toBe('notSaved');
    expect(platform.files.listPaths()).toEqual(expectedPaths);
    await expectNothingLost();
  },
);

test('a start that fails after opening the database closes it', async () => {
  const platform = createFakePlatform();
  platform.database.failurePattern = /FROM catalog_index/;

  await expect(startServices(platform)).rejects.toThrow('disk is full');

  await expect(platform.database.delete()).resolves.toBeUndefined();
});
