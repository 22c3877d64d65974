import { expect, type Locator, type Page } from '@playwright/test';

import { EDISON, TORONTO } from '@test/locations';

import { captureScreens } from '../support/capture-screens';
import { fetchRite } from '../support/player';
import { scrollUntilMounted } from '../support/scroll';

const EKADASHI_PATTERN = /Ekadashi Pooja|एकादशी पूजा/;
const DURING_RAHU_KAAL = '2027-10-26T14:52:00+05:30';
/** The player ignores a tap that closely follows a change of its content. */
const TAP_DELAY_MS = 600;

const scrollToCenter = (locator: Locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

/** The distance from a card's deity line to its bottom edge, which the cards of a row share. */
async function measureDeityLineInset(page: Page, titlePattern: RegExp, deityPattern: RegExp) {
  const card = page.getByRole('button').filter({ hasText: titlePattern });
  const cardBox = await card.boundingBox();
  const deityBox = await card.getByText(deityPattern).boundingBox();
  return cardBox.y + cardBox.height - deityBox.y;
}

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

  await page.getByRole('button', { name: EKADASHI_PATTERN }).last().click();
  await page.getByText(t('downloads:labels.queued'), { exact: true }).waitFor();
  await saveScreenshot('poojas-03-queued');
  expect(await measureDeityLineInset(page, EKADASHI_PATTERN, /^(Vishnu|विष्णु)$/)).toBeCloseTo(
    await measureDeityLineInset(page, /Chhath Pooja|छठ पूजा/, /^(Surya|सूर्य)$/),
    0,
  );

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

captureScreens('moonrise pooja', async ({ page, t, openPath, saveScreenshot }) => {
  for (const [name, time] of Object.entries({ before: '12:00', after: '20:25' })) {
    await openPath('/pooja/karwa-chauth-pooja', {
      settings: { location: TORONTO },
      time: `2027-10-18T${time}:00-04:00`,
    });
    await scrollToCenter(page.getByText(/^Moonrise at 7:59|7:59 पर$/));
    await saveScreenshot(`poojas-18-${name}-moonrise`);
  }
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
