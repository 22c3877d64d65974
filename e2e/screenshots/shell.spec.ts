import { captureScreens } from '../support/capture-screens';

captureScreens('Unknown link', async ({ page, t, openPath, saveScreenshot }) => {
  await openPath('/unknown/page');
  await page.getByText(t('notFound.title')).waitFor();
  await saveScreenshot('not-found');
});
