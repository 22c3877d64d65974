import { expect } from '@playwright/test';

import { captureScreens } from '../support/capture-screens';
import { getVerseHeading, scrollToVerse } from '../support/reader';

type Scenario = Parameters<Parameters<typeof captureScreens>[1]>[0];

const LONGEST_CHAPTER_NAME = 'दैवासुरसम्पद्विभागयोग';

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
  const lineCount = await longestName.evaluate((element, nameLength) => {
    const range = new Range();
    range.setStart(element.firstChild, 0);
    range.setEnd(element.firstChild, nameLength);
    return range.getClientRects().length;
  }, LONGEST_CHAPTER_NAME.length);
  expect(lineCount).toBe(1);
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

captureScreens('kids without the host', async ({ page, t, openPath, saveScreenshot }) => {
  await page.route(
    (url) => url.pathname.startsWith('/catalog/'),
    (route) => route.abort(),
  );
  await openPath('/kids/karacharana-shloka');
  await page.getByText(t('library:kids.noAudioDetail')).scrollIntoViewIfNeeded();
  await saveScreenshot('kids-7-no-audio');
});
