import { captureScreens } from '../support/capture-screens';

const CATALOG_ASSET_PATTERN = /\/catalog\.gen\./;

captureScreens('Unknown link', async ({ page, t, openPath, saveScreenshot }) => {
  await openPath('/unknown/page');
  await page.getByText(t('notFound.title')).waitFor();
  await saveScreenshot('not-found');
});

captureScreens('Startup error', async ({ page, t, openPath, saveScreenshot }) => {
  await page.route(CATALOG_ASSET_PATTERN, (route) => route.abort());

  await openPath('/');
  await page.getByText(t('startupError.title')).waitFor();
  await saveScreenshot('startup-error');

  await page.unroute(CATALOG_ASSET_PATTERN);
  await page.getByRole('button', { name: t('retry') }).click();
  await page.getByRole('tab', { name: t('tabs.today') }).waitFor();
});

captureScreens('Render error', async ({ page, t, openPath, saveScreenshot }) => {
  const catalogWithoutDeities = { index: { version: 0, items: [] }, entitiesById: {} };
  await page.route(CATALOG_ASSET_PATTERN, (route) =>
    route.fulfill({ json: catalogWithoutDeities }),
  );
  await page.route('/catalog/index', (route) => route.abort());

  await openPath('/');
  await page.getByText(t('renderError.title')).waitFor();
  await saveScreenshot('render-error');
});
