import { act, screen, waitFor } from '@testing-library/react-native';

import { isBundledItem } from '@/catalog/bundled-catalog';
import type { FakePlatform } from '@test/fakes/fake-platform';
import { createOnboardedPlatform, launchApp, pressControl } from '@test/launch-app';
import { downloadItems, waitUntil } from '@test/start-services';

const ITEM_IDS = ['ganesh-aarti', 'hanuman-chalisa', 'lamp-lighting'];

let platform: FakePlatform;
beforeEach(() => {
  platform = createOnboardedPlatform();
  platform.host.publishIndex((index) => {
    index.items = index.items.filter((item) => isBundledItem(item) || ITEM_IDS.includes(item.id));
  });
});

async function openDownloads(...downloadedIds: string[]) {
  const services = await launchApp(platform, '/settings/downloads');
  await waitUntil(() => services.catalog.store.getState().indexFetchCount > 0);
  await downloadItems(services, ...downloadedIds);
  return services;
}

test('the storage used is shown by kind', async () => {
  const { downloads } = await openDownloads('ganesh-aarti', 'lamp-lighting');

  const { textBytes, mantraBytes } = await downloads.getStorageUsage();

  expect(await screen.findByText(`Mantras ${Math.ceil(mantraBytes / 1000)} KB`)).toBeVisible();
  expect(screen.getByText(`Texts ${Math.ceil(textBytes / 1000)} KB`)).toBeVisible();
});

test('a confirmed deletion removes the files and leaves the empty state', async () => {
  await openDownloads('ganesh-aarti');

  await pressControl('Delete Ganesh Aarti');
  await pressControl('Delete');

  expect(await screen.findByText('Nothing saved yet')).toBeVisible();
  await waitFor(() => expect(platform.files.listPaths()).toEqual([]));
});

test('a declined deletion keeps the download', async () => {
  const { downloads } = await openDownloads('ganesh-aarti');

  await pressControl('Delete Ganesh Aarti');
  await pressControl('Keep');

  expect(downloads.getStatus('ganesh-aarti').state).toBe('saved');
});

test('a failed download can be retried', async () => {
  platform.host.setFault('serverError', /ganesh-aarti/);
  await openDownloads('ganesh-aarti');
  await screen.findByText('Could not download');
  platform.host.clearFaults();

  await pressControl('Retry download of Ganesh Aarti');

  expect(await screen.findByRole('heading', { name: 'Saved' })).toBeVisible();
});

test('a download that loses the network during its clips says that its text is saved', async () => {
  const { downloads } = await openDownloads();
  platform.host.setFault('hang', /^\/audio/);
  await downloads.enqueueDownload('ganesh-aarti');
  await screen.findByText(/KB of /);

  await act(async () => platform.network.setOnline(false));

  expect(await screen.findByText('Text saved · Audio waiting')).toBeVisible();
});

test('an item with an update is listed before a larger one until it is updated', async () => {
  const listDeleteLabels = () =>
    screen.getAllByLabelText(/^Delete /).map(({ props }) => props.accessibilityLabel);
  await openDownloads('ganesh-aarti', 'hanuman-chalisa');
  platform.host.publishUpdate('ganesh-aarti');
  await act(async () => platform.lifecycle.setForeground(true));
  await screen.findByText('Update available');
  expect(listDeleteLabels()).toEqual(['Delete Ganesh Aarti', 'Delete Hanuman Chalisa']);

  await pressControl('Update Ganesh Aarti');

  await waitFor(() =>
    expect(listDeleteLabels()).toEqual(['Delete Hanuman Chalisa', 'Delete Ganesh Aarti']),
  );
});

describe('Save all texts', () => {
  test('is shown as one group, in which a single text can be deleted', async () => {
    await openDownloads();

    await pressControl('Save all texts');
    await screen.findByText('All 3 saved');
    expect(screen.queryByText('Hanuman Chalisa')).toBeNull();
    await pressControl('Texts without audio');
    await pressControl('Delete Hanuman Chalisa');
    await pressControl('Delete');
    await pressControl('Back');

    expect(await screen.findByText('2 saved')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save all texts' })).toBeVisible();
  });

  test('waits while offline, and finishes when the network returns', async () => {
    await openDownloads();
    await act(async () => platform.network.setOnline(false));

    await pressControl('Save all texts');
    await screen.findByText('0 of 3 · Waiting for internet');
    await act(async () => platform.network.setOnline(true));

    expect(await screen.findByText('All 3 saved')).toBeVisible();
  });

  test('can be stopped, which keeps the texts already saved', async () => {
    const { downloads } = await openDownloads();
    await downloads.enqueueDownload('ganesh-aarti', 'text');
    await downloads.waitUntilIdle();
    platform.host.setFault('hang');

    await screen.findByText('1 saved');
    await pressControl('Save all texts');
    await screen.findByText('1 of 3 saved');
    await pressControl('Stop saving texts');

    expect(await screen.findByText('1 saved')).toBeVisible();
  });

  test('shows the storage used before its last batch has finished', async () => {
    const { downloads } = await openDownloads();
    await act(async () => platform.network.setOnline(false));
    await downloads.enqueueDownload('ganesh-aarti');
    await screen.findByText('0 KB');
    await pressControl('Save all texts');
    await screen.findByText('0 of 2 · Waiting for internet');
    platform.host.setFault('hang', /hanuman-chalisa/);

    await act(async () => platform.network.setOnline(true));

    expect(await screen.findByText(/^Texts \d+ KB$/)).toBeVisible();
  });

  test('counts its failures, and a second tap retries them', async () => {
    await openDownloads();
    platform.host.setFault('serverError', /hanuman-chalisa/);

    await pressControl('Save all texts');
    await screen.findByText('1 could not be saved');
    platform.host.clearFaults();
    await pressControl('Save all texts');

    expect(await screen.findByText('All 3 saved')).toBeVisible();
  });

  test('is included in "Delete all"', async () => {
    await openDownloads('ganesh-aarti');
    await screen.findByText('Read everything without internet');
    await pressControl('Save all texts');
    await screen.findByText('All 2 saved');

    await pressControl('Delete all');
    await screen.findByText('Delete all 3 downloads?');
    await pressControl('Delete');

    expect(await screen.findByText('Nothing saved yet')).toBeVisible();
  });
});
