import { downloadItems, restartServices, startServices, waitUntil } from '@test/start-services';

import { DOWNLOAD_DIRECTORIES } from './clip-store';

const TEXT_ID = 'ganesh-aarti';
const AUDIO_PATTERN = /^\/audio/;

describe('prefetching', () => {
  async function startPrefetch(fault?: 'stall' | 'truncatedBody', pathPattern = AUDIO_PATTERN) {
    const services = await startServices();
    const { audioFiles } = services.platform.host.getEntity(TEXT_ID);
    const controller = new AbortController();
    if (fault) services.platform.host.setFault(fault, pathPattern);
    const prefetch = services.downloads.prefetchClips(audioFiles, controller.signal);
    return { services, ...services.platform, audioFiles, controller, prefetch };
  }

  test('caches every clip but the one that fails', async () => {
    const { services, audioFiles, prefetch } = await startPrefetch('truncatedBody', /\.1\.1\.mp3/);

    await prefetch;

    const [firstPath, ...otherPaths] = audioFiles.map(({ path }) => path);
    expect([firstPath, ...otherPaths].map(services.downloads.resolveClipUri)).toEqual([
      services.platform.catalogUrl + firstPath,
      ...otherPaths.map((path) => `file:///cache${path}`),
    ]);
  });

  test('spares a later download its requests', async () => {
    const { services, host, files, audioFiles, prefetch } = await startPrefetch();
    await prefetch;

    await downloadItems(services, TEXT_ID);

    expect(host.listRequestedPaths(AUDIO_PATTERN)).toHaveLength(audioFiles.length);
    expect(files.listPaths()).toEqual(audioFiles.map(({ path }) => `documents${path}`).sort());
  });

  test('leaves no file when its signal aborts', async () => {
    const { files, controller, prefetch } = await startPrefetch('stall');
    await waitUntil(() => files.listPaths().length > 0);

    controller.abort();
    await prefetch;

    expect(files.listPaths()).toEqual([]);
  });

  test('has its cache emptied at launch once that exceeds 50 MB', async () => {
    const services = await startServices();
    services.platform.files.contentsByPath.set('cache/audio/large.mp3', Buffer.alloc(50_000_001));

    const { platform, downloads } = await restartServices(services, { isOnline: false });
    await downloads.waitUntilIdle();

    expect(platform.files.listPaths()).toEqual([]);
  });

  test('and downloading stop on disposal, with every file under DOWNLOAD_DIRECTORIES', async () => {
    const { services, files } = await startPrefetch('stall', /ganesh-aarti\.1\.3/);
    await downloadItems(services, 'shiv-aarti');

    await services.dispose();
    await Promise.all(DOWNLOAD_DIRECTORIES.map(files.deleteDirectory));

    expect(files.listPaths()).toEqual([]);
  });
});
