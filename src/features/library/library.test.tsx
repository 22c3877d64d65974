import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listBookmarks, saveBookmark } from '@/database/bookmark-repository';
import { advanceChapterProgress } from '@/database/chapter-progress-repository';
import { openDatabase } from '@/database/database';
import { saveReadingProgress } from '@/database/reading-progress-repository';
import { LINE_DURATION_MS } from '@test/fakes/synthetic-audio';
import { createOnboardedPlatform, launchApp } from '@test/launch-app';
import { finishAllSounds, finishSound } from '@test/playback';
import { layOutReader, pressLabel, pressText, pressVerseAction } from '@test/reader';

const GITA_PROGRESS = { textId: 'bhagavad-gita', chapter: 2, verse: 47, percent: 13, updatedAt: 1 };
const CHALISA_PROGRESS = {
  textId: 'hanuman-chalisa',
  chapter: 1,
  verse: 16,
  percent: 37,
  updatedAt: 2,
};
const BOOKMARK = {
  id: 'bookmark',
  textId: 'madhurashtakam',
  chapter: 1,
  verse: 4,
  note: 'For bedtime',
  createdAt: 1,
  updatedAt: 1,
};

async function createSeededPlatform({
  readingProgress = [],
  chapterProgress = [],
  bookmarks = [],
}) {
  const platform = createOnboardedPlatform();
  const database = await openDatabase(platform.database);
  for (const progress of readingProgress) await saveReadingProgress(database, progress);
  for (const progress of chapterProgress) await advanceChapterProgress(database, progress);
  for (const bookmark of bookmarks) await saveBookmark(database, bookmark);
  await database.close();
  return platform;
}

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

describe('Kids', () => {
  test('one touch plays each line three times, each followed by a silence', async () => {
    const platform = createOnboardedPlatform();
    await launchApp(platform, '/kids');

    await pressText('Say it with me');
    await waitFor(() => expect(platform.audio.isPlaying).toBe(true));
    await act(() => finishAllSounds(platform));

    const sounds = platform.audio.playedClips.map(({ input, startMs }) =>
      input === 'silence' ? input : startMs / LINE_DURATION_MS,
    );
    expect(sounds).toEqual([0, 0, 0, 1, 1, 1].flatMap((lineIndex) => [lineIndex, 'silence']));
    expect(screen.getByText('Well done!')).toBeVisible();
  });

  test("the child's turn lasts as long as the line", async () => {
    const platform = createOnboardedPlatform();
    await launchApp(platform, '/kids/vakratunda-shloka');
    await pressLabel('Play');
    await act(() => finishSound(platform));

    await act(async () => platform.audio.advanceClip(LINE_DURATION_MS - 1));
    expect(screen.getByText('Your turn')).toBeVisible();

    await act(async () => platform.audio.advanceClip(1));
    expect(screen.queryByText('Your turn')).toBeNull();
  });

  test('an aarti runs through all its verses, each line as often as was chosen', async () => {
    const platform = createOnboardedPlatform();
    const { verses } = platform.host.getEntity('ganesh-aarti').chapters[0];
    await launchApp(platform, '/kids/ganesh-aarti');
    await pressText('Once');

    await pressLabel('Play');
    await act(() => finishAllSounds(platform));

    expect(platform.audio.audibleInputs).toHaveLength(
      verses.flatMap(({ original }) => original.split('\n')).length,
    );
  });

  test("without a network, a prayer shows the child's meaning and explains the missing voice", async () => {
    const platform = createOnboardedPlatform();
    platform.network.setOnline(false);
    await launchApp(platform, '/kids/vakratunda-shloka');

    expect(await screen.findByText(/^Dear Ganesha/)).toBeVisible();
    expect(screen.getByText('The voice needs the internet')).toBeVisible();
  });
});

describe('Bookmarks', () => {
  async function openBookmarks(bookmark = BOOKMARK) {
    const platform = await createSeededPlatform({ bookmarks: [bookmark] });
    return { ...(await launchApp(platform, '/bookmarks')), platform };
  }

  async function typeNote(note: string) {
    fireEvent.changeText(await screen.findByLabelText('Your note'), note);
  }

  test('a note written in the reader creates a bookmark', async () => {
    const { database } = await launchApp(createOnboardedPlatform(), '/reader/vakratunda-shloka');
    await pressVerseAction('Verse 1', 'Note');

    await typeNote('Before exams');
    await pressText('Save');

    expect(await screen.findByLabelText('Remove the bookmark from Verse 1')).toBeVisible();
    expect(await listBookmarks(database)).toMatchObject([
      { textId: 'vakratunda-shloka', note: 'Before exams' },
    ]);
  });

  test('a note can have 500 characters and no more', async () => {
    await openBookmarks();
    await pressLabel(/^Edit note/);

    await typeNote('🙏'.repeat(501));
    expect(screen.getByText('A note can have 500 characters. This one has 501.')).toBeVisible();
    expect(screen.getByText('Save')).toBeDisabled();

    await typeNote('🙏'.repeat(500));
    await pressText('Save');
    expect(await screen.findByText('🙏'.repeat(500))).toBeVisible();
  });

  test('a failed save keeps the typed note', async () => {
    const { platform } = await openBookmarks();
    await pressLabel(/^Edit note/);
    await typeNote('A long thought');
    platform.database.failurePattern = /INTO bookmarks/;

    await pressText('Save');

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('A long thought');
  });

  test('leaving an edited note asks before discarding it', async () => {
    await openBookmarks();
    await pressLabel(/^Edit note/);
    await typeNote('Unsaved');

    await pressLabel('Back');
    await pressText('Discard changes');

    expect(await screen.findByText('For bedtime')).toBeVisible();
  });

  test('Undo restores a deleted bookmark with its note', async () => {
    const { database } = await openBookmarks();
    await pressLabel(/^Delete bookmark/);
    await screen.findByText('No bookmarks yet');

    await pressText('Undo');

    expect(await screen.findByText('For bedtime')).toBeVisible();
    expect(await listBookmarks(database)).toEqual([BOOKMARK]);
  });

  test('a bookmark opens at its verse', async () => {
    const { platform } = await openBookmarks();

    await pressText('Madhurashtakam · Verse 4');

    expect((await layOutReader(platform, 8)).getRequestedVerse()).toBe(4);
  });

  test('a bookmark whose verse is gone opens at the start of its chapter', async () => {
    await openBookmarks({ ...BOOKMARK, textId: 'satyanarayan-katha', chapter: 2, verse: 99 });

    await pressText(/^This verse is no longer in the text/);

    expect(await screen.findByText(/^Chapter 2 ·/)).toBeVisible();
    expect(screen.getByText(/^Paragraph 1 of/)).toBeVisible();
  });

  test('a bookmark whose text is gone keeps its note', async () => {
    await openBookmarks({ ...BOOKMARK, textId: 'withdrawn-text' });

    expect(await screen.findByText('This text is no longer in the library')).toBeVisible();
    expect(screen.getByText('For bedtime')).toBeVisible();
  });

  test('the empty state leads to the library', async () => {
    await launchApp(createOnboardedPlatform(), '/bookmarks');

    await pressText('Open the library');

    expect(await screen.findByText('Stotram')).toBeVisible();
  });
});
