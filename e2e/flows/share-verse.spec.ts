import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { openApp } from '../support/open-app';

test('a verse is shared as a PNG file, and no sheet stays open', async ({ page }, testInfo) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await openApp(page, '/reader/vakratunda-shloka');
  await getButton('Options for Verse 1').click();
  // Unlike click(), this does not wait for the sheet's opening animation to end.
  await getButton('Share').dispatchEvent('click');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton('Share image').click(),
  ]);
  const imagePath = testInfo.outputPath('verse.png');
  await download.saveAs(imagePath);
  await getButton('Close').click();

  expect(readFileSync(imagePath).toString('ascii', 1, 4)).toBe('PNG');
  await expect(getButton('Close')).toHaveCount(0);
});
