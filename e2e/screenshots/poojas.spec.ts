import type { Locator } from '@playwright/test';

import { EDISON } from '@test/locations';

import { captureScreens } from '../support/capture-screens';
import { fetchRite } from '../support/player';
import { scrollUntilMounted } from '../support/scroll';

const DURING_RAHU_KAAL = '2027-10-26T14:52:00+05:30';
/** The player ignores a tap that closely follows a change of its content. */
const TAP_DELAY_MS = 600;

const scrollToCenter = (locator: Locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

captureScreens('pooja list', async ({ page, t, openPath, saveScreenshot }) => {
  const selectCategory = (category: string) =>
    page.getByRole('tab', { name: t(`poojas:categories.${category}`) }).click();
  const chhathCard = page.getByText(/^(Chhath Pooja|छठ पूजा)$/);

  await openPath('/poojas');
  await selectCategory('daily');
  await saveScreenshot('poojas-01-daily');

  await selectCategory('festival');
  await page.mouse.wheel(0, 200);
  await saveScreenshot('poojas-02-festival');

  await page.context().setOffline(true);
  await scrollUntilMounted(chhathCard);
  await scrollToCenter(chhathCard);
  await saveScreenshot('poojas-03-offline');

  await chhathCard.click();
  await page.getByRole('heading', { name: t('downloads:whenOnline') }).waitFor();
  await saveScreenshot('poojas-04-unavailable');
});

captureScreens('pooja detail', async ({ page, t, openPath, saveScreenshot }) => {
  const getButton = (key: string, values?: object) =>
    page.getByRole('button', { name: t(key, values) });
  const resumeButton = getButton('poojas:resume.atStep', { stepNumber: 7 });

  const { steps } = await fetchRite(page, 'pooja', 'ganesh-pooja');
  await openPath('/pooja/ganesh-pooja');
  await getButton('poojas:start.pooja').waitFor();
  await saveScreenshot('poojas-05-detail');

  await getButton('poojas:plannedStart.title').click();
  await page.locator('input[type=time]').fill('15:00');
  await getButton('common:done').click();
  for (const itemIndex of [0, 1, 2]) await page.getByRole('checkbox').nth(itemIndex).click();
  await scrollToCenter(getButton('poojas:samagri.share'));
  await saveScreenshot('poojas-06-planned-start-and-samagri');

  await getButton('poojas:start.pooja').click();
  await getButton('player:stepList.title').click();
  await getButton('player:stepList.step', { stepNumber: 7, title: '' }).click();
  // The covered detail screen shows the step once it is saved.
  await page
    .getByText(t('poojas:resume.atStep', { stepNumber: 7 }))
    .first()
    .waitFor({ state: 'attached' });
  await page.goto('/poojas');
  await resumeButton.waitFor();
  await saveScreenshot('poojas-07-resume-banner');
  await page.getByRole('tab', { name: t('common:tabs.today') }).click();
  await scrollToCenter(resumeButton);
  await saveScreenshot('poojas-07-resume-banner-today');

  await page.clock.setSystemTime(DURING_RAHU_KAAL);
  await page.goto('/pooja/ganesh-pooja');
  await getButton('poojas:start.over').waitFor();
  await saveScreenshot('poojas-08-resume-in-rahu-kaal');

  await resumeButton.click();
  await getButton('player:stepList.title').click();
  await getButton('player:stepList.step', { stepNumber: steps.length, title: '' }).click();
  await getButton('player:finish').click({ delay: TAP_DELAY_MS });
  await getButton('common:done').click({ delay: TAP_DELAY_MS });
  await scrollToCenter(page.getByText(t('poojas:lastCompleted.today')));
  await saveScreenshot('poojas-09-completed');
});

captureScreens('festival pooja', async ({ page, t, openPath, saveScreenshot }) => {
  await openPath('/pooja/saraswati-pooja');
  await scrollToCenter(page.getByText(t('poojas:plannedStart.title')));
  await saveScreenshot('poojas-10-festival-window');
});

captureScreens('pooja preparation', async ({ page, t, openPath, saveScreenshot }) => {
  const getButton = (key: string) => page.getByRole('button', { name: t(key) });

  await openPath('/pooja/diwali-lakshmi-pooja', {
    settings: { location: EDISON },
    time: '2027-10-24T10:00:00-04:00',
  });
  await getButton('poojas:plannedStart.title').click();
  await page.locator('input[type=time]').fill('18:00');
  await getButton('common:done').click();
  await scrollToCenter(getButton('poojas:preparation.steps'));
  await saveScreenshot('poojas-14-preparation');

  await getButton('poojas:preparation.steps').click();
  await saveScreenshot('poojas-15-steps');
});

captureScreens('pooja with a failing host', async ({ page, t, openPath, saveScreenshot }) => {
  const entityUrlPattern = '**/catalog/pooja/ganesh-pooja';

  // A route that is never fulfilled keeps the request pending.
  await page.route(entityUrlPattern, () => undefined);
  await openPath('/pooja/ganesh-pooja');
  await page.getByRole('progressbar', { name: t('poojas:loading') }).waitFor();
  await saveScreenshot('poojas-16-loading');

  await page.route(entityUrlPattern, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await page.getByRole('button', { name: t('common:retry') }).waitFor();
  await saveScreenshot('poojas-17-host-failed');
});

captureScreens('havan preparation', async ({ page, t, openPath, saveScreenshot }) => {
  await openPath('/havan/sankalp-havan', { settings: { location: null } });
  await page.getByRole('button', { name: t('poojas:start.havan') }).waitFor();
  await saveScreenshot('poojas-11-havan');

  await page.getByRole('radio', { name: t('poojas:havan.guidance.experienced.name') }).click();
  await scrollToCenter(page.getByText(t('poojas:havan.safety.title')));
  await saveScreenshot('poojas-12-havan-safety');

  await scrollToCenter(page.getByText(t('poojas:suggestion.noLocation.detail')));
  await saveScreenshot('poojas-13-no-location');
});
