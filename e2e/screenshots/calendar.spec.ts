import { expect, test, type Page } from '@playwright/test';

import { EDISON, TORONTO, TROMSO } from '@test/locations';

import { captureScreens } from '../support/capture-screens';
import { failStatements } from '../support/fail-statements';

async function scrollToText(page: Page, text: string) {
  const element = page.getByText(text, { exact: true }).first();
  await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
}

captureScreens('Today', async ({ page, t, openPath, saveScreenshot }) => {
  await openPath('/');
  await page.getByText(t('today:fullPanchang')).waitFor();
  await saveScreenshot('today-morning');
  await scrollToText(page, t('today:shortcuts.aarti'));
  await saveScreenshot('today-scrolled');

  const timesByName = { 'rahu-kaal': '14:52', 'brahma-muhurat': '04:32' };
  for (const [name, time] of Object.entries(timesByName)) {
    await openPath('/', { time: `2027-10-26T${time}:00+05:30` });
    await page.getByText(t('today:fullPanchang')).waitFor();
    await saveScreenshot(`today-${name}`);
  }
  await page.getByText(t('today:fullPanchang')).click();
  await saveScreenshot('panchang-before-sunrise');
});

captureScreens('Panchang and festivals', async ({ page, t, openPath, saveScreenshot }) => {
  await openPath('/panchang');
  await page.getByText(t('calendar:tapTerm')).waitFor();
  await saveScreenshot('panchang-day');
  await scrollToText(page, t('calendar:tapTerm'));
  await saveScreenshot('panchang-elements');
  await scrollToText(page, t('calendar:terms.udveg.name'));
  await saveScreenshot('panchang-muhurats');
  await page.getByText(t('calendar:terms.choghadiya.name'), { exact: true }).click();
  const closeButton = page.getByRole('button', { name: t('close'), exact: true });
  await expect(closeButton).toBeInViewport();
  await saveScreenshot('panchang-term');
  await closeButton.click();

  await page.getByRole('radio', { name: t('calendar:viewModes.month') }).click();
  await saveScreenshot('panchang-month');
  await page.getByText(t('calendar:upcoming')).evaluate((node) => node.scrollIntoView());
  await saveScreenshot('panchang-month-lists');
  await page.getByText(/ 2027$/).click();
  await expect(closeButton).toBeInViewport();
  await saveScreenshot('panchang-date-picker');

  await openPath('/festival/diwali');
  await page.getByText(t('festivals:prepare'), { exact: true }).waitFor();
  await saveScreenshot('festival-diwali');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(3).click();
  await saveScreenshot('festival-checklist');
  await openPath('/festival/holika-dahan?date=2027-03-21');
  await page.getByText(t('festivals:prepare'), { exact: true }).waitFor();
  await saveScreenshot('festival-bhadra');
});

test.describe(() => {
  test.use({ timezoneId: TORONTO.tz });

  captureScreens('Karwa Chauth abroad', async ({ page, t, openPath, saveScreenshot }) => {
    const festivalButton = page.getByRole('button', { name: /(Karwa Chauth|करवा चौथ).*7:59/ });
    await openPath('/', { settings: { location: TORONTO }, time: '2027-10-18T19:00:00-04:00' });
    await festivalButton.waitFor();
    await saveScreenshot('today-festival');

    await page.getByText(t('today:fullPanchang')).click();
    await page.getByText(t('calendar:tapTerm')).waitFor();
    await festivalButton.scrollIntoViewIfNeeded();
    await saveScreenshot('panchang-festival');

    await festivalButton.click();
    await page.getByText(t('festivals:moonriseFast.moonrise')).scrollIntoViewIfNeeded();
    await saveScreenshot('festival-moonrise');
  });

  captureScreens('Diwali abroad', async ({ page, openPath, saveScreenshot }) => {
    await openPath('/festival/diwali', { settings: { location: EDISON } });
    await page.getByText(/^(In India|भारत में).*29/).scrollIntoViewIfNeeded();
    await saveScreenshot('festival-india-date');
  });
});

captureScreens('Failed checklist save', async ({ page, t, openPath, saveScreenshot }) => {
  const checkbox = page.getByRole('checkbox').first();
  await openPath('/festival/diwali');
  await checkbox.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await failStatements(page, /INTO festival_checks/);

  await checkbox.click();
  await page.getByText(t('common:saveFailed')).waitFor();
  await expect(checkbox).not.toBeChecked();
  await saveScreenshot('festival-checklist-save-failed');
});

captureScreens('Unknown festival', async ({ page, t, openPath, saveScreenshot }) => {
  await openPath('/festival/withdrawn-festival');
  await page.getByText(t('festivals:notFound.title')).waitFor();
  await saveScreenshot('festival-not-found');
});

captureScreens('No location', async ({ page, t, openPath, saveScreenshot }) => {
  const pathsByName = { today: '/', panchang: '/panchang', festival: '/festival/karwa-chauth' };
  for (const [name, path] of Object.entries(pathsByName)) {
    await openPath(path, { settings: { location: null } });
    await page.getByRole('button', { name: t('panchang:setLocation') }).waitFor();
    await saveScreenshot(`${name}-no-location`);
  }
});

captureScreens('Polar night', async ({ page, t, openPath, saveScreenshot }) => {
  await openPath('/', { settings: { location: TROMSO }, time: '2027-12-09T12:00:00+01:00' });
  await page.getByText(t('today:fullPanchang')).waitFor();
  await saveScreenshot('today-polar-night');
  await page.getByText(t('today:fullPanchang')).click();
  await saveScreenshot('panchang-polar-night');
});
