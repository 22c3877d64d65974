import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listChapterProgress } from '@/database/chapter-progress-repository';
import { findReadingProgress } from '@/database/reading-progress-repository';
import { chooseScriptureVariant } from '@/scripture/scripture-variant';
import { DOUBLE_TAP_INTERVAL_MS } from '@/services/double-tap';
import { createOnboardedPlatform, killApp, launchApp, pressControl } from '@test/launch-app';
import { finishSound } from '@test/playback';
import { layOutReader, pressLabel, pressText, pressVerseAction } from '@test/reader';

// Each render of a verse's original calls this once, so its calls count the renders.
jest.mock('@/scripture/scripture-variant', () => ({
  chooseScriptureVariant: jest.fn(
    jest.requireActual('@/scripture/scripture-variant').chooseScriptureVariant,
  ),
}));

/** A Sanskrit text that is short enough to render quickly. */
const TEXT_ID = 'madhurashtakam';
const VERSE_COUNT = 8;

async function openReader(query = '', platform = createOnboardedPlatform()) {
  const services = await launchApp(platform, `/reader/${TEXT_ID}${query}`);
  return { ...services, platform, ...(await layOutReader(platform, VERSE_COUNT)) };
}

/** The Gita with only verse 2.47, as 1.1. */
function createShortGitaPlatform(settings = {}) {
  const platform = createOnboardedPlatform(settings);
  platform.host.publishUpdate('bhagavad-gita', (text) => {
    text.chapters = [{ number: 1, verses: [{ ...text.chapters[1].verses[46], number: 1 }] }];
  });
  return platform;
}

describe('display', () => {
  test('the switches and the spelling persist, also offline', async () => {
    const platform = createOnboardedPlatform();
    platform.network.setOnline(false);
    await launchApp(platform, '/reader/vakratunda-shloka');
    expect(await screen.findByText(/^vakratunda mahakaya/)).toBeVisible();
    expect(screen.getByText(/^Lord with the curved trunk/)).toBeVisible();
    expect(screen.queryByText('of mighty body')).toBeNull();

    await pressLabel('Reading options');
    await pressText('IAST');
    await pressLabel('Meaning');
    await pressLabel('Word by word');
    await killApp(platform);
    await launchApp(platform, '/reader/vakratunda-shloka');

    expect(await screen.findByText(/^vakratuṇḍa mahākāya/)).toBeVisible();
    expect(screen.queryByText(/^Lord with the curved trunk/)).toBeNull();
    expect(screen.getByText('of mighty body')).toBeVisible();
  });

  test('the Gita shows the chosen translation, and no transliteration once that is off', async () => {
    await launchApp(createShortGitaPlatform(), '/reader/bhagavad-gita');
    expect(await screen.findByText(/^karmanyevadhikaraste/)).toBeVisible();

    await pressLabel('Translation: Simple');
    await pressText('Literal');
    await pressLabel('Transliteration');
    await pressLabel('Close');

    expect(screen.getByText(/^In action alone is your entitlement/)).toBeVisible();
    expect(screen.queryByText(/^karmanyevadhikaraste/)).toBeNull();
  });

  test('a missing translation falls back to the other language, with a label', async () => {
    const platform = createOnboardedPlatform({ language: 'hi' });
    platform.host.publishUpdate(TEXT_ID, (text) => {
      text.chapters[0].verses[0].translations.simple = { en: 'His lips are sweet.' };
    });
    await launchApp(platform, `/reader/${TEXT_ID}`);

    expect(await screen.findByText('His lips are sweet.')).toBeVisible();
    expect(screen.getByText('केवल अंग्रेज़ी में उपलब्ध')).toBeVisible();
  });

  test('a katha reads as prose in one language, and continues in its next chapter', async () => {
    await launchApp(
      createOnboardedPlatform({ isMeaningShown: false }),
      '/reader/satyanarayan-katha',
    );
    expect(await screen.findByText(/^Long ago, Shaunaka/)).toBeVisible();
    expect(screen.queryByText(/^एक समय की बात है/)).toBeNull();

    await pressText('Next chapter');

    expect(await screen.findByText(/^Suta said, “Now hear/)).toBeVisible();
  });

  test('"About this text" shows the provenance', async () => {
    await launchApp(createOnboardedPlatform(), '/reader/vakratunda-shloka');

    await pressText('About this text');

    expect(screen.getByText('Compared with')).toBeVisible();
  });
});

describe('position', () => {
  test('the opening verse is shown before the chapter has been laid out', async () => {
    const platform = createOnboardedPlatform();
    const queryOptions = { includeHiddenElements: true };
    await launchApp(platform, `/reader/${TEXT_ID}?chapter=1&verse=7`);

    const overlay = await screen.findByTestId('opening-overlay', queryOptions);
    expect(within(overlay).getAllByText(/^Verse \d$/, queryOptions)[0]).toHaveTextContent(
      'Verse 7',
    );

    await layOutReader(platform, VERSE_COUNT);
    expect(screen.queryByTestId('opening-overlay', queryOptions)).toBeNull();
  });

  test.each(['Larger text', 'Word by word'])(
    'the verse stays at the top after "%s"',
    async (label) => {
      const { platform, scrollToVerse } = await openReader();
      await scrollToVerse(5);

      await pressLabel('Reading options');
      await pressLabel(label);
      await pressLabel('Close');
      const { getRequestedVerse } = await layOutReader(platform, VERSE_COUNT, 700);

      expect(getRequestedVerse()).toBe(5);
      expect(screen.getByText('Verse 5 of 8')).toBeVisible();
    },
  );

  test('a jump to a verse saves the position, without counting the earlier verses as read', async () => {
    const { database, getRequestedVerse } = await openReader();

    await pressText('Verse 1 of 8');
    await pressLabel('Verse 6');

    expect(getRequestedVerse()).toBe(6);
    expect(await findReadingProgress(database, TEXT_ID)).toMatchObject({ verse: 6, percent: 75 });
    expect(await listChapterProgress(database, TEXT_ID)).toEqual([]);
  });

  test.each(['?chapter=9&verse=3', '?chapter=abc&verse=-1'])(
    '%s opens at the start of the text',
    async (query) => {
      await openReader(query);

      expect(screen.getByText('Verse 1 of 8')).toBeVisible();
    },
  );

  test('a text counts as read once its end is in view, even if an earlier verse is current', async () => {
    const platform = createOnboardedPlatform();
    const { database } = await launchApp(platform, `/reader/${TEXT_ID}`);
    const { scrollToVerse } = await layOutReader(platform, VERSE_COUNT, 200);

    await scrollToVerse(6);

    expect(await findReadingProgress(database, TEXT_ID)).toMatchObject({ verse: 6, percent: 100 });
    expect(await listChapterProgress(database, TEXT_ID)).toMatchObject([{ furthestVerse: 8 }]);
  });

  test('a position that cannot be saved is reported', async () => {
    const { platform, scrollToVerse } = await openReader();
    platform.database.failurePattern = /reading_progress/;

    await scrollToVerse(2);

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  });
});

describe('recitation', () => {
  test('the page follows along, with the screen awake', async () => {
    const { platform, getRequestedVerse } = await openReader();

    await pressVerseAction('Verse 2', 'Listen from here to the end');
    await act(() => finishSound(platform));

    expect(getRequestedVerse()).toBe(3);
    expect(screen.getByText('Verse 3 of 8')).toBeVisible();
    expect(platform.keepAwake.lockCount).toBe(1);
  });

  test('the page stays where the user has scrolled, until the bar is pressed', async () => {
    const { platform, getRequestedVerse, scrollToVerse } = await openReader();
    await pressControl('Listen');
    await scrollToVerse(7);

    await act(() => finishSound(platform));
    expect(getRequestedVerse()).toBe(1);

    await pressText('Verse 2 of 8');
    expect(getRequestedVerse()).toBe(2);
  });

  test('a call pauses at the verse, and Play continues there', async () => {
    const { platform } = await openReader();
    await pressVerseAction('Verse 4', 'Listen');

    await act(async () => platform.audio.interruptClip());
    platform.clock.nowMs += DOUBLE_TAP_INTERVAL_MS;
    await pressLabel('Play');

    expect(screen.getByText('Verse 4 of 8')).toBeVisible();
    expect(platform.audio).toMatchObject({
      isPlaying: true,
      currentInput: expect.stringContaining('.1.4.mp3'),
    });
  });

  test('progress is still saved after the reader has closed', async () => {
    const { platform, database } = await openReader();
    await pressControl('Listen');
    await pressLabel('Back');

    await act(() => finishSound(platform));

    expect(await findReadingProgress(database, TEXT_ID)).toMatchObject({ verse: 2 });
    expect(platform.keepAwake.lockCount).toBe(0);
  });

  test('a text without audio has no play controls', async () => {
    const platform = createOnboardedPlatform();
    platform.network.setOnline(false);
    await launchApp(platform, '/reader/vakratunda-shloka');

    await pressLabel('Options for Verse 1');

    expect(screen.queryByRole('button', { name: /^Listen/ })).toBeNull();
  });
});

describe('speed', () => {
  test('scrolling and playback render only the verse whose line changes', async () => {
    const { platform, scrollToVerse } = await openReader();
    const renderSpy = jest.mocked(chooseScriptureVariant).mockClear();

    await scrollToVerse(3);
    expect(renderSpy).toHaveBeenCalledTimes(0);

    await pressControl('Listen');
    await act(async () => platform.audio.advanceClip(100));
    expect(renderSpy).toHaveBeenCalledTimes(1);
  });

  test('a text that was downloaded in the reader opens offline by parsing one chapter', async () => {
    const platform = createOnboardedPlatform();
    await launchApp(platform, '/reader/satyanarayan-katha');
    await pressLabel('Download Satyanarayan Katha');
    await pressText('Text only');
    await screen.findByLabelText(/^Text saved/);
    await pressLabel('Back');
    await act(async () => platform.network.setOnline(false));
    const parseSpy = jest.spyOn(JSON, 'parse');

    await act(async () => router.navigate('/reader/satyanarayan-katha?chapter=2'));
    await screen.findByText(/^Suta said, “Now hear/);

    const parsedChapters = parseSpy.mock.results
      .map(({ value }) => value)
      .filter((value) => value?.verses);
    parseSpy.mockRestore();
    expect(parsedChapters.map(({ number }) => number)).toEqual([2]);
  });
});

describe('sharing', () => {
  test('a double tap shares one image file', async () => {
    const { platform } = await openReader();
    await pressVerseAction('Verse 2', 'Share');

    const button = screen.getByText('Share image');
    await act(async () => [button, button].forEach((element) => fireEvent.press(element)));

    const uri = 'file:///cache/shared/madhurashtakam-1-2.png';
    await waitFor(() =>
      expect(platform.sharing.sharedFiles).toEqual([{ uri, mimeType: 'image/png' }]),
    );
    expect(platform.files.readFile(uri).toString()).toBe('captured view');
  });

  test('an image that cannot be written is reported', async () => {
    const { platform } = await openReader();
    platform.files.isFull = true;
    await pressVerseAction('Verse 2', 'Share');

    await pressText('Share image');

    expect(await screen.findByText(/^Could not share/)).toBeOnTheScreen();
  });
});
