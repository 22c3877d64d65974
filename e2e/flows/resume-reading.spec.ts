import { expect, test, type Page } from '@playwright/test';

import { openApp } from '../support/open-app';
import { getVerseHeading, scrollToVerse } from '../support/reader';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function expectVerseAtTop(page: Page, name: string) {
  const viewport = await page.getByTestId('verse-scroll-view').boundingBox();
  await expect(async () => {
    const heading = await getVerseHeading(page, name).boundingBox();
    expect(heading.y - viewport.y).toBeGreaterThanOrEqual(0);
    expect(heading.y - viewport.y).toBeLessThan(30);
  }).toPass({ timeout: 20_000 });
}

test('after a reload, the tile opens the Gita at the verse that was being read', async ({
  page,
}) => {
  await openApp(page, '/library');
  await getButton(page, /Bhagavad Gita/).click();
  await getButton(page, /^Chapter 2,/).click();
  await scrollToVerse(page, 'Verse 2.47');
  await expect(getButton(page, 'Verse 47 of 72')).toBeVisible();
  // The database writes in order, so a stored bookmark shows that the position is stored too.
  await getButton(page, 'Bookmark Verse 2.47').click();
  await getButton(page, 'Remove the bookmark from Verse 2.47').waitFor();

  await page.goto('/');
  await getButton(page, /Continue reading Gita 2\.47/).click();

  await expectVerseAtTop(page, 'Verse 2.47');
  await expect(getButton(page, 'Verse 47 of 72')).toBeVisible();
});

test('the reader opens at 18.66 without showing any other position', async ({ page }) => {
  await page.addInitScript(() => {
    const observedPositions = new Set<string>();
    (function sampleFrame() {
      const topElement = document.elementFromPoint(40, 90);
      if (topElement?.closest('[data-testid=verse-scroll-view], [data-testid=opening-overlay]')) {
        const { y } = topElement.getBoundingClientRect();
        observedPositions.add(`${topElement.textContent.slice(0, 20)} at ${Math.round(y)}`);
        Object.assign(window, { observedPositions: [...observedPositions] });
      }
      requestAnimationFrame(sampleFrame);
    })();
  });

  await openApp(page, '/reader/bhagavad-gita?chapter=18&verse=66');
  await getVerseHeading(page, 'Verse 18.78').waitFor();
  await expect(page.getByTestId('opening-overlay')).toHaveCount(0);

  await expectVerseAtTop(page, 'Verse 18.66');
  expect(await page.evaluate('observedPositions')).toEqual([
    expect.stringMatching(/^Verse 18\.66/),
  ]);
});

test('a scroll made while the earlier verses mount is kept', async ({ page }) => {
  await page.addInitScript(() => {
    new MutationObserver((_, observer) => {
      const overlay = document.querySelector('[data-testid=opening-overlay]');
      if (!overlay) return;
      observer.disconnect();
      overlay.firstElementChild.children[1].scrollIntoView({ block: 'start' });
    }).observe(document, { childList: true, subtree: true });
  });

  await openApp(page, '/reader/bhagavad-gita?chapter=18&verse=66');

  await expectVerseAtTop(page, 'Verse 18.67');
  await expect(getButton(page, 'Verse 67 of 78')).toBeVisible();
});

test('18.66 stays at the top through changes of text size and switches', async ({ page }) => {
  await openApp(page, '/reader/bhagavad-gita?chapter=18&verse=66');
  await expectVerseAtTop(page, 'Verse 18.66');
  await getButton(page, 'Reading options').click();

  await getButton(page, 'Larger text').click();
  await page.getByRole('switch', { name: 'Word by word' }).click();
  await expect(page.getByTestId('verse-frame').last()).toContainText('Word by word');
  await getButton(page, 'Close').click();
  await expectVerseAtTop(page, 'Verse 18.66');

  await getButton(page, 'Reading options').click();
  await page.getByRole('switch', { name: 'Word by word' }).click();
  await page.getByRole('switch', { name: 'Meaning' }).click();
  await expect(page.getByTestId('verse-frame').last()).not.toContainText('Meaning');
  await getButton(page, 'Close').click();
  await expectVerseAtTop(page, 'Verse 18.66');
  await expect(getButton(page, 'Verse 66 of 78')).toBeVisible();
});

test('the last verse of a chapter can become current', async ({ page }) => {
  const settings = { isTransliterationShown: false, isMeaningShown: false };
  await openApp(page, '/reader/bhagavad-gita?chapter=12', { settings });

  await scrollToVerse(page, 'Verse 12.20');

  await expect(getButton(page, 'Verse 20 of 20')).toBeVisible();
});
