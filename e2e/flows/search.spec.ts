import { expect, test } from '@playwright/test';

import { openApp } from '../support/open-app';
import { waitForStatement } from '../support/wait-for-statement';

test('a quoted verse opens in the reader, and the index survives a reload', async ({ page }) => {
  const searchField = page.getByRole('textbox');
  const verseResult = page.getByRole('button', { name: /^Bhagavad Gita 2\.47/ });
  await openApp(page, '/search');
  const indexWrite = waitForStatement(page, /UPDATE search_indexes.*"host"/);
  await searchField.fill('karmanye vadhikaraste');
  await verseResult.click();
  await expect(page.getByText('Verse 2.47', { exact: true }).first()).toBeInViewport();

  await indexWrite;
  await page.route('**/catalog/search-index', (route) => route.abort());
  await page.goto('/search');
  await searchField.fill('karmanye vadhikaraste');

  await expect(verseResult).toBeVisible();
});
