import { captureScreens } from '../support/capture-screens';
import { tapMala } from '../support/tap-mala';

const SESSIONS = [
  { day: 21, mantraPattern: /गणपतये/, goal: 11 },
  { day: 24, mantraPattern: /वक्रतुण्ड महाकाय…/, goal: 21 },
  { day: 25, mantraPattern: /गणपतये/, goal: 11 },
  { day: 26, mantraPattern: /नमः शिवाय/, goal: 51 },
];

captureScreens('sadhana', async ({ page, t, openPath, saveScreenshot }) => {
  const openTab = (tab: string) => page.getByRole('tab', { name: t(`common:tabs.${tab}`) }).click();

  await openPath('/sadhana');
  await page.getByText(t('sadhana:empty.title')).waitFor();
  await saveScreenshot('sadhana-1-empty');

  await openTab('jaap');
  for (const { day, mantraPattern, goal } of SESSIONS) {
    await page.clock.setSystemTime(`2027-10-${day}T04:35:00+05:30`);
    await page.getByRole('button', { name: mantraPattern }).last().click();
    await page.getByRole('radio', { name: String(goal), exact: true }).click();
    await tapMala(page, goal);
    await page.getByRole('button', { name: t('jaap:finish') }).click();
    const toast = page.getByText(t('jaap:saved', { totalCount: goal }));
    await toast.waitFor();
    await toast.waitFor({ state: 'hidden' });
  }
  await openTab('sadhana');
  await page.getByRole('slider').waitFor();
  await saveScreenshot('sadhana-2-streak');

  const { width } = await page.getByRole('slider').boundingBox();
  await page.getByRole('slider').click({ position: { x: width - 24, y: 50 } });
  await saveScreenshot('sadhana-3-chart');

  await page.getByRole('listitem').last().hover();
  await page.mouse.down();
  const { y, height } = await page.getByRole('listitem').last().boundingBox();
  await page.mouse.move(60, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await saveScreenshot('sadhana-4-history');

  await page.getByRole('button', { name: t('sadhana:history.edit') }).click();
  await page.getByRole('button', { name: /4:35/ }).nth(1).click();
  await saveScreenshot('sadhana-5-deleted');

  await page.getByRole('button', { name: t('common:undo') }).click();
  await openTab('today');
  await page.getByRole('button', { name: t('sadhana:tile.label') }).scrollIntoViewIfNeeded();
  await saveScreenshot('sadhana-6-tile');
});
