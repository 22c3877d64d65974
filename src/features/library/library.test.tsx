import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createOnboardedPlatform, launchApp } from '@test/launch-app';
import { createSeededPlatform } from '@test/library';
import { layOutReader, pressLabel, pressText } from '@test/reader';

const GITA_PROGRESS = { textId: 'bhagavad-gita', chapter: 2, verse: 47, percent: 13, updatedAt: 1 };
const CHALISA_PROGRESS = {
  textId: 'hanuman-chalisa',
  chapter: 1,
  verse: 16,
  percent: 37,
  updatedAt: 2,
};

describe('Library', () => {
  test('"Other" appears only once it has a text', async () => {
    const platform = createOnboardedPlatform();
    const { catalog } = await launchApp(platform, '/library');
    await waitFor(() => expect(catalog.store.getState().indexFetchCount).toBe(1));
    expect(screen.getByText('Stotram')).toBeVisible();
    expect(screen.queryByText('Other')).toBeNull();

    platform.host.publishIndex(() => (platform.host.findItem('lingashtakam').category = 'other'));
    await act(() => catalog.refreshIndex());
    await pressLabel('Other, 1 text');

    expect(await screen.findByText('Lingashtakam')).toBeVisible();
  });

  test('one Back leaves a screen that a double tap opened', async () => {
    await launchApp(createOnboardedPlatform(), '/library');
    const category = await screen.findByLabelText(/^Chalisa,/);

    await act(async () => {
      fireEvent.press(category);
      fireEvent.press(category);
    });
    await pressLabel('Back');

    expect(screen.getByText('Stotram')).toBeVisible();
  });

  test('a text list filters by deity', async () => {
    await launchApp(createOnboardedPlatform(), '/texts/chalisa');

    await pressText('Shiva');

    expect(screen.getByText('Shiv Chalisa')).toBeVisible();
    expect(screen.queryByText('Hanuman Chalisa')).toBeNull();
  });

  test('recently read texts show their positions', async () => {
    await launchApp(
      await createSeededPlatform({ readingProgress: [GITA_PROGRESS, CHALISA_PROGRESS] }),
      '/library',
    );

    expect(await screen.findByText('Chaupai 14 of 40')).toBeVisible();
    expect(screen.getByText('Continue at 2.47')).toBeVisible();
  });

  test('a text that was read to its last verse shows as finished on going back', async () => {
    const platform = await createSeededPlatform({
      readingProgress: [{ ...CHALISA_PROGRESS, textId: 'madhurashtakam', verse: 3 }],
    });
    await launchApp(platform, '/library');
    await pressText('Verse 3 of 8');

    await (await layOutReader(platform, 8)).scrollToVerse(8);
    await pressLabel('Back');

    expect(await screen.findByText('Finished')).toBeVisible();
  });

  test('the Gita lists read, current and unread chapters', async () => {
    const chapterProgress = [1, 2].map((chapter) => ({
      ...GITA_PROGRESS,
      chapter,
      furthestVerse: 47,
    }));
    await launchApp(
      await createSeededPlatform({ readingProgress: [GITA_PROGRESS], chapterProgress }),
      '/text/bhagavad-gita',
    );

    expect(await screen.findByText('94 of 700 verses read')).toBeVisible();
    expect(screen.getByLabelText(/^Chapter 1, .*Finished$/)).toBeVisible();
    expect(screen.getByLabelText(/^Chapter 2, .*at verse 47 of 72$/)).toBeVisible();
    expect(screen.getByLabelText(/^Chapter 18, .*78 verses$/)).toBeVisible();
  });
});

describe('Today', () => {
  test('without records, the tile invites the user to begin the Gita', async () => {
    await launchApp(createOnboardedPlatform());

    expect(await screen.findByText('Begin the Gita')).toBeVisible();
  });

  test('a finished text does not displace an unfinished one', async () => {
    const finishedChalisa = { ...CHALISA_PROGRESS, verse: 43, percent: 100 };
    await launchApp(
      await createSeededPlatform({ readingProgress: [GITA_PROGRESS, finishedChalisa] }),
    );

    expect(await screen.findByText('Gita 2.47')).toBeVisible();
  });

  test('the shloka of the day can be read and shared on a first launch without a network', async () => {
    const platform = createOnboardedPlatform();
    platform.network.setOnline(false);
    await launchApp(platform);

    await pressText('Share');
    await pressText('Share as text');
    await pressLabel('Close');

    const [firstLine] = platform.sharing.sharedTexts[0].split('\n');
    expect(screen.getByText(firstLine)).toBeVisible();
  });

  test('online, the shloka of the day can be heard', async () => {
    const platform = createOnboardedPlatform();
    await launchApp(platform);

    await pressLabel('Listen');

    expect(platform.audio.currentInput).toMatch(/-shloka\.1\.1\.mp3$/);
  });
});
