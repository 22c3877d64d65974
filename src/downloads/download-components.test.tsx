import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';

import { useMantra, useText } from '@/catalog';
import { createOnboardedPlatform, pressControl, renderWithServices } from '@test/launch-app';

import { DownloadButton, DownloadControl, ItemUnavailable, OfflineBanner } from '.';

const TEXT_ID = 'hanuman-chalisa';

function createOfflinePlatform() {
  const platform = createOnboardedPlatform();
  platform.network.setOnline(false);
  return platform;
}

function TextScreen({ id }: { id: string }) {
  const { data: text, isError, refetch } = useText(id);
  if (text) return <Text>Opened {text.id}</Text>;
  return isError && <ItemUnavailable itemId={id} onRetry={refetch} />;
}

describe('DownloadControl', () => {
  test('offers Retry after a failure, and Update after a newer release', async () => {
    const { platform, catalog } = await renderWithServices(<DownloadControl itemId={TEXT_ID} />);
    platform.host.setFault('serverError', /chalisa/);
    await pressControl(/^Download/);
    expect(await screen.findByText('Retry')).toBeVisible();

    platform.host.clearFaults();
    await pressControl(/^Retry download/);
    await screen.findByLabelText(/is saved$/);
    platform.host.publishUpdate(TEXT_ID);
    await act(catalog.refreshIndex);
    await pressControl(/^Update/);

    expect(await screen.findByLabelText(/is saved$/)).toBeVisible();
  });

  test('cancels on a later tap, but not on the second tap of a double tap', async () => {
    const control = <DownloadControl itemId={TEXT_ID} />;
    const { platform } = await renderWithServices(control, createOfflinePlatform());
    await pressControl(/when online$/);

    await pressControl(/Cancel download/);
    expect(screen.getByText('Waiting')).toBeVisible();

    act(() => platform.clock.advanceTime(1000));
    await pressControl(/Cancel download/);
    expect(await screen.findByRole('button', { name: /when online$/ })).toBeVisible();
  });

  test('says when the phone is full', async () => {
    const { platform } = await renderWithServices(<DownloadControl itemId={TEXT_ID} />);
    platform.files.freeBytes = 0;

    await pressControl(/^Download/);

    expect(await screen.findByText(/^Your phone is full/)).toBeOnTheScreen();
  });

  test("is not rendered again by another item's download", async () => {
    const handleRender = jest.fn();
    const { catalog } = await renderWithServices(
      <>
        <DownloadControl itemId={TEXT_ID} />
        <Profiler id="other" onRender={handleRender}>
          <DownloadControl itemId="shiv-aarti" />
        </Profiler>
      </>,
    );
    await act(catalog.refreshIndex);
    handleRender.mockClear();

    await pressControl(/^Download .*Chalisa/);
    await screen.findByLabelText(/is saved$/);

    expect(handleRender).not.toHaveBeenCalled();
  });
});

describe('DownloadButton', () => {
  test('hides the size until the index is fetched', async () => {
    const button = <DownloadButton itemId={TEXT_ID} />;
    const { platform } = await renderWithServices(button, createOfflinePlatform());
    expect(screen.queryByText(/KB/)).toBeNull();

    act(() => platform.network.setOnline(true));

    expect(await screen.findByText(/^\d+ KB$/)).toBeVisible();
  });

  test('shows the percentage, then Saved', async () => {
    const { platform } = await renderWithServices(<DownloadButton itemId={TEXT_ID} />);
    platform.host.setFault('hang', /^\/audio/);

    await pressControl(/^Download/);
    expect(await screen.findByText(/^\d+%$/)).toBeVisible();

    platform.host.clearFaults();
    expect(await screen.findByText('Saved')).toBeVisible();
  });

  test('can save a long text without audio', async () => {
    const { platform } = await renderWithServices(<DownloadButton itemId="bhagavad-gita" />);

    await pressControl(/^Download/);
    await pressControl(/^Text only/);

    expect(await screen.findByText('Add audio')).toBeVisible();
    expect(platform.host.listRequestedPaths(/^\/audio/)).toEqual([]);
  });
});

describe('ItemUnavailable', () => {
  test('queues the item offline, and the screen opens it when the network returns', async () => {
    const textScreen = <TextScreen id={TEXT_ID} />;
    const { platform, downloads } = await renderWithServices(textScreen, createOfflinePlatform());
    expect(await screen.findByText('Download when online')).toBeVisible();
    expect(screen.getByText('Ready to read offline')).toBeVisible();
    await pressControl('Add to downloads');
    expect(await screen.findByText('Added to downloads')).toBeVisible();

    act(() => platform.network.setOnline(true));

    expect(await screen.findByText(`Opened ${TEXT_ID}`)).toBeVisible();
    await act(downloads.waitUntilIdle);
    expect(downloads.getStatus(TEXT_ID).state).toBe('saved');
  });

  test('offers Retry when the host fails', async () => {
    const platform = createOnboardedPlatform();
    platform.host.setFault('serverError');
    await renderWithServices(<TextScreen id={TEXT_ID} />, platform);
    await screen.findByText('Download when online');

    platform.host.clearFaults();
    await pressControl('Retry');

    expect(await screen.findByText(`Opened ${TEXT_ID}`)).toBeVisible();
  });

  test('reports an id that the index lacks', async () => {
    await renderWithServices(<TextScreen id="unknown-text" />);

    expect(await screen.findByText('We could not find this')).toBeVisible();
  });
});

test('OfflineBanner is shown only while offline', async () => {
  const { platform } = await renderWithServices(<OfflineBanner />, createOfflinePlatform());
  expect(screen.getByText('You are offline')).toBeVisible();

  act(() => platform.network.setOnline(true));

  expect(screen.queryByText('You are offline')).toBeNull();
});

test('an open bundled mantra shows at once and gains its audio from the host', async () => {
  function MantraScreen() {
    const { data: mantra } = useMantra('ganesh-mantra');
    return mantra && <Text>{mantra.audioUrl ?? 'No audio'}</Text>;
  }
  const platform = createOnboardedPlatform();
  platform.host.setFault('hang');
  await renderWithServices(<MantraScreen />, platform);
  expect(await screen.findByText('No audio')).toBeVisible();

  platform.host.clearFaults();

  expect(await screen.findByText('/audio/ganesh-mantra.mp3')).toBeVisible();
  expect(platform.host.listRequestedPaths()).toEqual([
    '/catalog/index',
    '/catalog/mantra/ganesh-mantra',
  ]);
});
