import { expect, test, type Page } from '@playwright/test';

import { openApp } from '../support/open-app';
import { tapMala } from '../support/tap-mala';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** The returned function counts the distinct heights at which `text` has been drawn on screen. */
async function trackPositions(page: Page, text: string) {
  const topOffsets = await page.evaluateHandle((expectedText) => {
    const offsets = new Set<number>();
    function sampleFrame() {
      const element = [...document.querySelectorAll('#root *')].findLast(
        ({ textContent }) => textContent === expectedText,
      );
      const top = element?.getBoundingClientRect().top;
      if (top > 0 && top < innerHeight) offsets.add(top);
      requestAnimationFrame(sampleFrame);
    }
    sampleFrame();
    return offsets;
  }, text);
  return () => topOffsets.evaluate((offsets) => offsets.size);
}

test('a toast appears without sliding', async ({ page }) => {
  const message = '11 jaap added to your sadhana';
  await openApp(page, '/jaap', { time: null });
  await page.getByRole('button', { name: 'Begin jaap' }).click();
  await tapMala(page, 11);
  const countPositions = await trackPositions(page, message);

  await page.getByRole('button', { name: 'Finish' }).click();

  await page.getByText(message).waitFor();
  await page.getByText(message).waitFor({ state: 'detached' });
  expect(await countPositions()).toBe(1);
});

test('a press on the active tab jumps to the top', async ({ page }) => {
  await openApp(page, '/jaap', { time: null });
  await page.getByText('Vishnu Gayatri').scrollIntoViewIfNeeded();
  await expect(page.getByText('Begin jaap')).not.toBeInViewport();
  const countPositions = await trackPositions(page, 'Begin jaap');

  await page.getByRole('tab', { name: 'Jaap' }).click();

  await expect(page.getByRole('radio', { name: 'All' })).toBeInViewport({ ratio: 1 });
  await expect.poll(countPositions).toBe(1);
});
