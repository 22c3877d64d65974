import { expect } from '@playwright/test';

import { captureScreens } from '../support/capture-screens';
import { failStatements } from '../support/fail-statements';
import { getMala, tapMala } from '../support/tap-mala';

captureScreens('jaap', async ({ page, language, t, openPath, saveScreenshot }) => {
  const getButton = (key: string, values?: object) =>
    page.getByRole('button', { name: t(key, values) });
  const title = { en: 'Gayatri Mantra', hi: 'गायत्री मंत्र' }[language];

  await openPath('/jaap');
  await getButton('jaap:beginJaap').waitFor();
  await saveScreenshot('jaap-01-center-first-use');
  const edgeEmblemFraction = await page.getByRole('radio').evaluateAll((options) => {
    const bounds = options.map((option) => option.getBoundingClientRect());
    const { left, width } = bounds.find(({ right }) => right > innerWidth);
    return (innerWidth - left) / width;
  });
  expect(Math.abs(edgeEmblemFraction - 0.5), 'half an emblem shows at the edge').toBeLessThan(0.2);

  await getButton('jaap:beginJaap').click();
  await page.getByRole('radio', { name: '108', exact: true }).click();
  await tapMala(page, 63);
  await page.clock.fastForward('01:50');
  await tapMala(page, 1);
  await saveScreenshot('jaap-02-counter');

  await getButton('jaap:lock.lock').click();
  await saveScreenshot('jaap-03-locked');
  await getButton('jaap:lock.unlock').click({ delay: 2500 });

  await getButton('jaap:finish').click();
  await saveScreenshot('jaap-04-early-finish');
  await getButton('jaap:keepCounting').click();

  await tapMala(page, 44);
  await saveScreenshot('jaap-05-goal');

  await getButton('common:back').click();
  await page.getByRole('radio', { name: /Gayatri|गायत्री/ }).click();
  await getButton('jaap:addFavourite', { title }).click();
  await page.getByText(t('jaap:center.favourites')).waitFor();
  await page.getByRole('button', { name: /भूर्भुवः/ }).click();
  await tapMala(page, 7);
  await getButton('jaap:controls.pause').click();
  await saveScreenshot('jaap-06-verse-paused');

  await getButton('jaap:options.title').click();
  await saveScreenshot('jaap-07-options');

  await getButton('jaap:options.meaning').click();
  await getButton('audio:listen').waitFor();
  await saveScreenshot('jaap-08-mantra');

  await getButton('jaap:beginJaap').click();
  await getMala(page).waitFor();
  await getButton('common:back').click();
  await page.getByRole('radio', { name: t('common:all'), exact: true }).click();
  await saveScreenshot('jaap-09-center');
});

captureScreens('jaap failures', async ({ page, t, openPath, saveScreenshot }) => {
  const getButton = (key: string) => page.getByRole('button', { name: t(key) });

  await page.route('**/audio/**', (route) => route.abort());
  await openPath('/mantra/navagraha-shanti-mantra');
  await getButton('audio:listen').waitFor();
  await getButton('jaap:beginJaap').click();
  await getMala(page).waitFor();
  await saveScreenshot('jaap-10-longest-verse');

  await getButton('jaap:controls.chant').click();
  await getButton('common:retry').click({ trial: true });
  await saveScreenshot('jaap-11-chant-failed');
  await getButton('common:retry').waitFor({ state: 'detached' });

  await failStatements(page, /INSERT INTO jaap_sessions/);
  await tapMala(page, 5);
  const warningBox = await page.getByText(t('jaap:saveFailure.detail')).boundingBox();
  const countBox = await page.getByText('5', { exact: true }).boundingBox();
  expect(warningBox.y + warningBox.height).toBeLessThan(countBox.y);
  await saveScreenshot('jaap-12-save-failed');

  await getButton('common:back').click();
  await expect(getButton('jaap:unsavedExit.leave')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('jaap-13-unsaved-exit');
});
