import { expect, test, type Locator } from '@playwright/test';

import { captureScreens } from '../support/capture-screens';
import { failStatements } from '../support/fail-statements';
import { getVerseHeading, scrollToVerse } from '../support/reader';
import { scrollUntilMounted } from '../support/scroll';

type Scenario = Parameters<Parameters<typeof captureScreens>[1]>[0];

const RECITATION_TIMEOUT_MS = 45_000;
const LONGEST_CHAPTER_NAME = 'दैवासुरसम्पद्विभागयोग';
const LONGEST_TITLE_WORDS = [
  { category: 'stotram', word: 'महिषासुरमर्दिनी' },
  { category: 'shloka', word: 'मारुततुल्यवेगम्' },
  { category: 'shloka', word: 'सर्वमङ्गलमाङ्गल्ये' },
  { category: 'shloka', word: 'कुन्देन्दुतुषारहारधवला' },
];

function countWordLines(locator: Locator, word: string): Promise<number> {
  return locator.evaluate(({ firstChild }, text) => {
    const startIndex = firstChild.textContent.indexOf(text);
    const range = new Range();
    range.setStart(firstChild, startIndex);
    range.setEnd(firstChild, startIndex + text.length);
    return range.getClientRects().length;
  }, word);
}

function createActions({ page, t }: Scenario) {
  const getButton = (key: string, values?: object) =>
    page.getByRole('button', { name: t(key, values) });
  const pressButton = (key: string, values?: object) =>
    page
      .getByRole('button', { name: t(key, values), exact: true })
      .last()
      .click();
  const getVerseName = (kind: string, number: string) =>
    `${t(`scripture:labels.${kind}`)} ${number}`;
  async function scrollPage(distance: number) {
    await page.mouse.move(180, 300);
    await page.mouse.wheel(0, distance);
  }
  return { getButton, pressButton, getVerseName, scrollPage };
}

captureScreens('Gita and bookmarks', async (scenario) => {
  const { page, language, t, openPath, saveScreenshot } = scenario;
  const { getButton, pressButton, getVerseName, scrollPage } = createActions(scenario);
  const verseName = getVerseName('shloka', '2.47');

  await openPath('/reader/bhagavad-gita', { settings: { isWordByWordShown: true } });
  await scrollToVerse(page, getVerseName('shloka', '1.47'));
  await pressButton('library:verse.addBookmark', { name: getVerseName('shloka', '1.47') });
  await pressButton('library:ending.nextChapter');
  await getVerseHeading(page, verseName).waitFor();
  await saveScreenshot('reader-1-chapter-start');

  await scrollToVerse(page, verseName);
  await saveScreenshot('reader-2-gita');
  await pressButton('library:verse.options', { name: verseName });
  await saveScreenshot('reader-3-verse-sheet');
  await pressButton('library:share.action');
  await saveScreenshot('reader-4-share');
  await pressButton('common:close');

  await pressButton('library:verse.options', { name: verseName });
  await pressButton('library:note.title');
  await page.getByRole('textbox').fill(
    {
      en: 'Papa’s favourite. Read it before any big decision.',
      hi: 'पापा का प्रिय श्लोक। हर बड़े फ़ैसले से पहले पढ़ना है।',
    }[language],
  );
  await saveScreenshot('bookmarks-1-note');
  await pressButton('common:save');
  await getButton('library:labelOfTotal', { label: 47, total: 72 }).click();
  await saveScreenshot('reader-5-contents');

  await pressButton('library:allChapters');
  await saveScreenshot('library-3-chapters');
  const longestName = page.getByText(LONGEST_CHAPTER_NAME);
  await longestName.scrollIntoViewIfNeeded();
  await saveScreenshot('library-3-long-chapter-name');
  expect(await countWordLines(longestName, LONGEST_CHAPTER_NAME)).toBe(1);
  await pressButton('common:back');
  await getButton('library:continueReading').scrollIntoViewIfNeeded();
  await saveScreenshot('library-6-today-tile');
  await getButton('library:share.action').scrollIntoViewIfNeeded();
  await saveScreenshot('library-7-today-shloka');

  await page.getByRole('tab', { name: t('common:tabs.library') }).click();
  await saveScreenshot('library-1-home');
  await scrollPage(2000);
  await saveScreenshot('library-2-recently-read');

  await pressButton('library:bookmarks.title');
  await saveScreenshot('bookmarks-2-list');
  const deleteButtons = getButton('library:bookmarks.delete', { reference: '' });
  await deleteButtons.nth(1).click();
  await saveScreenshot('bookmarks-3-deleted');
  await deleteButtons.first().click();
  await saveScreenshot('bookmarks-3-empty');
});

captureScreens('bookmark failures', async (scenario) => {
  const { page, language, t, openPath, saveScreenshot } = scenario;
  const { pressButton, getVerseName } = createActions(scenario);
  const note = { en: 'Ask Papa what this means.', hi: 'पापा से इसका अर्थ पूछना है।' }[language];

  await openPath('/reader/bhagavad-gita');
  await pressButton('library:verse.options', { name: getVerseName('shloka', '1.1') });
  await pressButton('library:note.title');
  await page.getByRole('textbox').fill(note);
  await failStatements(page, /INTO bookmarks/);
  await pressButton('common:save');
  await page.getByText(t('common:saveFailed')).waitFor();
  await saveScreenshot('bookmarks-4-save-failed');
  await expect(page.getByRole('textbox')).toHaveValue(note);

  await page.goto('/library');
  await failStatements(page, /FROM bookmarks/);
  await pressButton('library:bookmarks.title');
  await page.getByText(t('common:loadFailed')).waitFor();
  await saveScreenshot('bookmarks-5-load-failed');
});

captureScreens('long text titles', async ({ page, language, openPath, saveScreenshot }) => {
  test.skip(language !== 'hi', 'Only the Hindi titles contain these words');
  for (const [index, { category, word }] of LONGEST_TITLE_WORDS.entries()) {
    await openPath(`/texts/${category}`);
    await page.mouse.move(180, 400);
    const title = page.getByText(word).first();
    await scrollUntilMounted(title);
    await title.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await saveScreenshot(`library-8-long-title-${index + 1}`);
    expect.soft(await countWordLines(title, word), word).toBe(1);
  }
});

captureScreens('hymns and kathas', async (scenario) => {
  const { page, language, openPath, saveScreenshot } = scenario;
  const { getButton, pressButton, getVerseName, scrollPage } = createActions(scenario);
  const openText = (titles: Record<typeof language, string>) =>
    page.getByText(titles[language], { exact: true }).last().click();

  await openPath('/reader/satyanarayan-katha');
  await getButton('library:ending.nextChapter').waitFor();
  await saveScreenshot('reader-6-katha');

  await openPath('/texts/chalisa');
  await openText({ en: 'Hanuman Chalisa', hi: 'श्री हनुमान चालीसा' });
  await scrollToVerse(page, getVerseName('chaupai', '1'));
  await pressButton('library:options.title');
  await saveScreenshot('reader-7-options');
  await pressButton('common:close');
  await pressButton('audio:listen');
  await saveScreenshot('reader-8-recitation');
  await pressButton('audio:pause');
  await scrollPage(50_000);
  await saveScreenshot('reader-9-ending');

  await pressButton('common:back');
  await page.context().setOffline(true);
  await saveScreenshot('library-4-texts-offline');
  await openText({ en: 'Durga Chalisa', hi: 'श्री दुर्गा चालीसा' });
  await saveScreenshot('library-5-text-unavailable');
});

captureScreens('kids', async (scenario) => {
  const { page, t, openPath, saveScreenshot } = scenario;
  const { getButton, pressButton, scrollPage } = createActions(scenario);

  await openPath('/kids');
  await getButton('library:kids.sayItWithMe').waitFor();
  await saveScreenshot('kids-1-home');
  await scrollPage(760);
  await saveScreenshot('kids-2-lists');

  await getButton('library:kids.sayItWithMe').click();
  await page.getByText(t('library:kids.phases.repeating')).waitFor();
  await saveScreenshot('kids-3-your-turn');

  await openPath('/kids/ganesh-aarti');
  await getButton('library:kids.nextVerse').waitFor();
  await saveScreenshot('kids-4-aarti');

  await page.context().setOffline(true);
  await pressButton('audio:play');
  await getButton('common:retry').waitFor();
  await saveScreenshot('kids-5-audio-failed');
  await getButton('library:aboutText').click();
  await saveScreenshot('kids-6-sources');
});

captureScreens('kids with a long verse', async (scenario) => {
  const { page, openPath, saveScreenshot } = scenario;
  const lastLine = page.getByText(/^जय जय करुणाब्धे/);

  await openPath('/kids/karacharana-shloka', { settings: { lineRepeatCount: 1 }, time: null });
  const idleColor = await lastLine.evaluate((element) => getComputedStyle(element).color);
  await createActions(scenario).pressButton('audio:play');
  await expect(lastLine).not.toHaveCSS('color', idleColor, { timeout: RECITATION_TIMEOUT_MS });
  await saveScreenshot('kids-8-last-line');
  await expect(lastLine).toBeInViewport({ ratio: 1 });
});

captureScreens('kids without the host', async ({ page, t, openPath, saveScreenshot }) => {
  await page.route(
    (url) => url.pathname.startsWith('/catalog/'),
    (route) => route.abort(),
  );
  await openPath('/kids/karacharana-shloka');
  await page.getByText(t('library:kids.noAudioDetail')).scrollIntoViewIfNeeded();
  await saveScreenshot('kids-7-no-audio');
});
