import type { Route } from '@playwright/test';

import { captureScreens } from '../support/capture-screens';

captureScreens('search', async ({ page, language, t, openPath, saveScreenshot }) => {
  const searchField = page.getByRole('textbox', { name: t('search:fieldLabel') });
  async function captureQuery(name: string, queries: { en: string; hi: string }) {
    await searchField.fill(queries[language]);
    await saveScreenshot(name);
  }

  await openPath('/search');
  await searchField.fill('karmanye vadhikaraste');
  await page.getByRole('button', { name: /कर्मण्येवाधिकारस्ते/ }).waitFor();

  await captureQuery('search-1-suggestions', { en: '', hi: '' });
  await captureQuery('search-2-groups', { en: 'Hanuman', hi: 'हनुमान' });
  await page
    .getByRole('button', { expanded: false, name: `, ${t('search:groups.mantras')}` })
    .click();
  await saveScreenshot('search-3-expanded');
  await captureQuery('search-4-verse', { en: 'yada yada hi dharmasya', hi: 'भूत पिशाच निकट' });
  await captureQuery('search-5-meaning', { en: 'forgiveness', hi: 'क्रोध' });
  await captureQuery('search-6-closest', { en: 'bajrang baan', hi: 'बजरंग बाण' });
  await captureQuery('search-7-no-results', { en: 'xyzzy', hi: 'कंप्यूटर' });

  await page.context().setOffline(true);
  await captureQuery('search-8-offline', { en: 'ganpati', hi: 'गणपति' });
});

captureScreens('search with a failing host', async ({ page, t, openPath, saveScreenshot }) => {
  const pendingRoute = new Promise<Route>((resolve) =>
    page.route('**/catalog/search-index', resolve),
  );
  await openPath('/search');
  await page.getByRole('textbox').fill('karmanye');
  await page.getByText(t('search:loading')).waitFor();
  await saveScreenshot('search-9-loading');

  await (await pendingRoute).fulfill({ status: 500 });
  await page.getByRole('textbox').fill('diwali');
  await page.getByText(t('search:hostFailed.title')).waitFor();
  await page.getByText(t('search:loading')).waitFor({ state: 'detached' });
  // The query is in Latin letters, so the English title explains the match.
  await saveScreenshot('search-9-host-failed', {
    expectedLatinPattern: /^(Diwali| Lakshmi Pooja)$/,
  });
});
