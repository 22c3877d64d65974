import { fireEvent, screen } from '@testing-library/react-native';

import { listBookmarks } from '@/database/bookmark-repository';
import { createOnboardedPlatform, launchApp } from '@test/launch-app';
import { createSeededPlatform } from '@test/library';
import { layOutReader, pressLabel, pressText, pressVerseAction } from '@test/reader';

const BOOKMARK = {
  id: 'bookmark',
  textId: 'madhurashtakam',
  chapter: 1,
  verse: 4,
  note: 'For bedtime',
  createdAt: 1,
  updatedAt: 1,
};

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

  test('a double tap on Delete keeps the bookmark that moves under the finger', async () => {
    const nextBookmark = { ...BOOKMARK, id: 'next', verse: 5 };
    const platform = await createSeededPlatform({ bookmarks: [BOOKMARK, nextBookmark] });
    const { database } = await launchApp(platform, '/bookmarks');

    await pressLabel('Delete bookmark: Madhurashtakam · Verse 4');
    await pressLabel('Delete bookmark: Madhurashtakam · Verse 5');

    expect(await listBookmarks(database)).toEqual([nextBookmark]);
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
