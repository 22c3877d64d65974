import { captureScreens } from '../support/capture-screens';

captureScreens('Unknown link', async ({ page, t, openPath, saveScreenshot }) => {
  await openPath('/unknown/page');
  await page.getByText(t('notFound.title')).waitFor();
  await saveScreenshot('not-found');
});

captureScreens('Unreadable data assets', async ({ page, t, openPath, saveScreenshot }) => {
  const retryButton = page.getByRole('button', { name: t('retry') });
  const catalogAssetPattern = /\/catalog\.gen\./;
  const citiesAssetPattern = /\/cities\.gen\./;
  await page.route(catalogAssetPattern, (route) => route.abort());
  await page.route(citiesAssetPattern, (route) => route.abort());

  await openPath('/location');
  await page.getByText(t('startupError.title')).waitFor();
  await saveScreenshot('startup-error');

  await page.unroute(catalogAssetPattern);
  await retryButton.click();
  await page.getByRole('textbox').fill('Almora');
  await page.getByText(t('renderError.title')).waitFor();
  await saveScreenshot('render-error');

  await page.unroute(citiesAssetPattern);
  await retryButton.click();
  await page.getByRole('textbox').fill('Almora');
  await page.getByRole('radio').first().waitFor();
});
