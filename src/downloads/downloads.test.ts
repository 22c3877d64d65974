import { listAudioFiles } from '@/catalog/audio-files';
import {
  downloadItems,
  restartServices,
  startServices,
  waitUntil,
  type TestServices,
} from '@test/start-services';

const POOJA_ID = 'ganesh-pooja';
/** A step of POOJA_ID names this text. */
const TEXT_ID = 'ganesh-aarti';
const AUDIO_PATTERN = /^\/audio/;

function listExpectedFiles({ platform }: TestServices, ...ids: string[]): string[] {
  const audioFiles = listAudioFiles(ids.map((id) => platform.host.getEntity(id)));
  return audioFiles.map(({ path }) => `documents${path}`).sort();
}

function waitForClipRequest({ host }: TestServices['platform']) {
  return waitUntil(() => host.listRequestedPaths(AUDIO_PATTERN).length > 0);
}

/** Returns once the text is stored and its clips hang. */
async function startHangingDownload({ platform, downloads }: TestServices) {
  platform.host.setFault('hang', AUDIO_PATTERN);
  await downloads.enqueueDownload(TEXT_ID);
  await waitForClipRequest(platform);
}

async function publishVerseCorrection({ platform: { host }, catalog }: TestServices) {
  host.publishUpdate(TEXT_ID, (text) => (text.chapters[0].verses[0].original = 'जय गणेश'));
  await catalog.refreshIndex();
  host.requests = [];
}

describe('a download', () => {
  test('of a pooja brings its mantras, its texts and the audio of both languages', async () => {
    const services = await startServices();
    const { host, files } = services.platform;
    await downloadItems(services, POOJA_ID);

    const { catalog, downloads } = await restartServices(services, { isOnline: false });
    await downloads.waitUntilIdle();

    const pooja = await catalog.loadPooja(POOJA_ID);
    expect(pooja).toEqual(host.getEntity(POOJA_ID));
    expect(await catalog.loadText(TEXT_ID)).toEqual(host.getEntity(TEXT_ID));
    expect(await catalog.loadMantra(pooja.mantras[0].id)).toEqual(pooja.mantras[0]);
    expect(files.listPaths()).toEqual(listExpectedFiles(services, POOJA_ID, TEXT_ID));
    expect(downloads.getStatus(POOJA_ID).state).toBe('saved');
  });

  test('stores the text before the audio', async () => {
    const services = await startServices();

    await startHangingDownload(services);

    const status = services.downloads.getStatus(TEXT_ID);
    expect(status).toMatchObject({ state: 'downloading', isStored: true });
  });

  test('reports progress that rises to its size', async () => {
    const services = await startServices();
    const progressEvents = [];
    services.downloads.store.subscribe(({ progress }) => progress && progressEvents.push(progress));

    await downloadItems(services, TEXT_ID);

    const percents = progressEvents.map(({ percent }) => percent);
    const { savedBytes } = services.downloads.getStatus(TEXT_ID);
    expect(new Set(percents).size).toBeGreaterThan(2);
    expect(percents).toEqual(percents.toSorted((left, right) => left - right));
    expect(progressEvents.at(-1)).toMatchObject({ percent: 100, receivedBytes: savedBytes });
  });

  test('that has failed fetches only its missing clips at the next launch', async () => {
    const services = await startServices();
    const { host } = services.platform;
    const lastClipPath = host.getEntity(TEXT_ID).audioFiles.at(-1).path;
    host.setFault('serverError', new RegExp(lastClipPath));
    await downloadItems(services, TEXT_ID);
    host.clearFaults();
    host.requests = [];

    const { downloads } = await restartServices(services, { isOnline: true });
    await downloads.waitUntilIdle();

    expect(host.listRequestedPaths().sort()).toEqual([lastClipPath, '/catalog/index']);
    expect(downloads.getStatus(TEXT_ID).state).toBe('saved');
  });

  test('of the audio that is cancelled keeps a text that was saved earlier', async () => {
    const services = await startServices();
    await services.downloads.enqueueDownload(TEXT_ID, 'text');
    await services.downloads.waitUntilIdle();
    await startHangingDownload(services);

    await services.downloads.cancelDownloads([TEXT_ID]);

    expect(services.downloads.getStatus(TEXT_ID).state).toBe('textSaved');
    expect(services.platform.files.listPaths()).toEqual([]);
  });

  test('that is cancelled offline keeps the text that has arrived', async () => {
    const services = await startServices();
    const { platform, downloads } = services;
    await startHangingDownload(services);
    platform.network.setOnline(false);

    await downloads.cancelDownloads([TEXT_ID]);

    const savedBytes = Buffer.byteLength(JSON.stringify(platform.host.getEntity(TEXT_ID)));
    expect(downloads.getStatus(TEXT_ID)).toMatchObject({ state: 'textSaved', savedBytes });
  });
});

describe('the queue', () => {
  test('keeps an offline request across a restart and runs it on reconnection', async () => {
    const services = await startServices();
    services.platform.network.setOnline(false);
    await services.downloads.enqueueDownload(TEXT_ID);
    const { platform, downloads } = await restartServices(services, { isOnline: false });
    expect(downloads.getStatus(TEXT_ID).state).toBe('queued');

    platform.network.setOnline(true);
    await downloads.waitUntilIdle();

    expect(downloads.getStatus(TEXT_ID).state).toBe('saved');
  });

  test('stores every queued text before it requests a clip', async () => {
    const { platform, downloads } = await startServices();
    platform.network.setOnline(false);
    await downloads.enqueueDownload(POOJA_ID);
    await downloads.enqueueDownload('hanuman-chalisa');
    await downloads.enqueueDownload('shiv-aarti', 'text');
    platform.host.setFault('hang', AUDIO_PATTERN);

    platform.network.setOnline(true);
    await waitForClipRequest(platform);

    for (const id of [POOJA_ID, 'hanuman-chalisa', 'shiv-aarti']) {
      expect(downloads.getStatus(id).isStored).toBe(true);
    }
  });

  test('fetches the clips of the smallest item first', async () => {
    const { platform, downloads } = await startServices();
    platform.network.setOnline(false);
    await downloads.enqueueDownload(POOJA_ID);
    await downloads.enqueueDownload('shiv-aarti');
    platform.host.setFault('hang', AUDIO_PATTERN);

    platform.network.setOnline(true);
    await waitForClipRequest(platform);

    expect(downloads.store.getState().runningContentIds).toEqual(['shiv-aarti']);
  });

  test('requeues a download that failed before the loss of the network was reported', async () => {
    const services = await startServices();
    const { platform, downloads } = services;
    platform.host.setFault('truncatedBody');
    await downloadItems(services, TEXT_ID);

    platform.network.setOnline(false);
    await downloads.waitUntilIdle();

    expect(downloads.getStatus(TEXT_ID).state).toBe('queued');
  });

  test('retries network failures when the app returns to the foreground', async () => {
    const services = await startServices();
    const { platform, downloads } = services;
    platform.host.setFault('truncatedBody');
    await downloadItems(services, TEXT_ID);
    platform.host.clearFaults();

    platform.lifecycle.setForeground(true);
    await downloads.waitUntilIdle();

    expect(downloads.getStatus(TEXT_ID).state).toBe('saved');
  });

  test('requeues the running download when the network is lost', async () => {
    const services = await startServices();
    await startHangingDownload(services);

    services.platform.network.setOnline(false);
    await services.downloads.waitUntilIdle();

    expect(services.downloads.getStatus(TEXT_ID).state).toBe('queued');
  });

  test('resumes a download that timed out while the app was suspended', async () => {
    const services = await startServices();
    const { platform, downloads } = services;
    await startHangingDownload(services);

    platform.lifecycle.setForeground(false);
    platform.clock.advanceTime(10_000);
    platform.host.clearFaults();
    await downloads.waitUntilIdle();

    expect(downloads.getStatus(TEXT_ID).state).toBe('saved');
  });

  test('retries network failures once the host is reachable again', async () => {
    const services = await startServices();
    const { platform, catalog, downloads } = services;
    platform.host.setFault('captivePortal');
    await catalog.refreshIndex();
    await downloadItems(services, TEXT_ID);

    platform.host.clearFaults();
    await catalog.refreshIndex();
    await downloads.waitUntilIdle();

    expect(downloads.getStatus(TEXT_ID).state).toBe('saved');
  });

  test('continues after a failed download', async () => {
    const services = await startServices();
    services.platform.host.setFault('serverError', /shiv-aarti/);

    await downloadItems(services, 'shiv-aarti', TEXT_ID);

    expect(services.downloads.getStatus(TEXT_ID).state).toBe('saved');
  });
});

describe('an update', () => {
  test("of a pooja fetches only its text's changed files and deletes the old clip", async () => {
    const services = await startServices();
    const { platform, downloads } = services;
    await downloadItems(services, POOJA_ID);
    await publishVerseCorrection(services);
    expect(downloads.getStatus(POOJA_ID).state).toBe('outdated');

    await downloads.updateDownload(POOJA_ID);
    await downloads.waitUntilIdle();

    const newClipPath = platform.host.getEntity(TEXT_ID).audioFiles[0].path;
    expect(platform.host.listRequestedPaths()).toEqual([`/catalog/text/${TEXT_ID}`, newClipPath]);
    expect(platform.files.listPaths()).toEqual(listExpectedFiles(services, POOJA_ID, TEXT_ID));
    expect(downloads.getStatus(POOJA_ID).state).toBe('saved');
  });

  test('without audio keeps whole the audio of a download that shares its text', async () => {
    const services = await startServices();
    const { platform, downloads } = services;
    await downloads.enqueueDownload(POOJA_ID, 'text');
    await downloadItems(services, TEXT_ID);
    await publishVerseCorrection(services);

    await downloads.updateDownload(POOJA_ID);
    await downloads.waitUntilIdle();

    expect(downloads.getStatus(TEXT_ID).state).toBe('saved');
    expect(platform.files.listPaths()).toEqual(listExpectedFiles(services, TEXT_ID));
  });

  test('that is cancelled keeps the old copy', async () => {
    const services = await startServices();
    const { platform, downloads } = services;
    await downloadItems(services, TEXT_ID);
    const expectedPaths = platform.files.listPaths();
    await publishVerseCorrection(services);
    platform.host.setFault('stall', AUDIO_PATTERN);
    await downloads.updateDownload(TEXT_ID);
    await waitForClipRequest(platform);

    await downloads.cancelDownloads([TEXT_ID]);

    expect(downloads.getStatus(TEXT_ID)).toMatchObject({ state: 'outdated', isStored: true });
    expect(platform.files.listPaths()).toEqual(expectedPaths);
  });
});

describe('shared content', () => {
  test('is fetched once', async () => {
    const services = await startServices();

    await downloadItems(services, TEXT_ID, POOJA_ID);

    const requestedPaths = services.platform.host.listRequestedPaths();
    expect(requestedPaths).toEqual([...new Set(requestedPaths)]);
  });

  test('is counted once in the storage usage', async () => {
    const services = await startServices();
    await downloadItems(services, POOJA_ID);
    const { totalBytes } = await services.downloads.getStorageUsage();

    await downloadItems(services, TEXT_ID);

    const usage = await services.downloads.getStorageUsage();
    expect(totalBytes / services.downloads.getStatus(POOJA_ID).savedBytes).toBeGreaterThan(1);
    expect(usage.textBytes / services.downloads.getStatus(TEXT_ID).savedBytes).toBeCloseTo(1, 1);
    expect(usage).toMatchObject({ totalBytes, poojaBytes: totalBytes - usage.textBytes });
  });

  test('stays until the last download that includes it is deleted', async () => {
    const services = await startServices();
    const { platform, downloads } = services;
    await downloadItems(services, TEXT_ID, POOJA_ID);

    await downloads.deleteDownloads([POOJA_ID]);
    expect(platform.files.listPaths()).toEqual(listExpectedFiles(services, TEXT_ID));
    expect(downloads.getStatus(TEXT_ID)).toMatchObject({ state: 'saved', isStored: true });

    await downloads.deleteDownloads([TEXT_ID]);
    expect(platform.files.listPaths()).toEqual([]);
    expect(await services.database.getAll('SELECT textId FROM stored_chapters')).toEqual([]);
  });
});
