import { serializeBackup } from '@/features/settings/backup/backup-file';
import { addDays } from '@/time/zoned-time';
import { buildCompletion, buildDailySessions, buildSession } from '@test/fixtures/practice-records';
import { buildUserRecords } from '@test/fixtures/user-records';

import { captureScreens } from '../support/capture-screens';
import { failStatements } from '../support/fail-statements';
import { tapMala } from '../support/tap-mala';

const TODAY = '2027-10-26';
/** Newest first. */
const DAILY_COUNTS = [
  216, 324, 216, 432, 216, 159, 216, 324, 108, 216, 216, 108, 0, 108, 108, 51, 108, 324, 108, 216,
  108, 0, 0, 108, 129, 108, 216, 0, 108, 108,
];
const MANTRA_IDS = ['shiv-panchakshara-mantra', 'gayatri-mantra', 'hanuman-mantra'];

function buildBackupFile() {
  const sessions = DAILY_COUNTS.map((count, index) =>
    buildSession(addDays(TODAY, -index), {
      count,
      goal: count < 108 ? 51 : 108,
      mantraId: MANTRA_IDS[index % MANTRA_IDS.length],
    }),
  ).filter(({ count }) => count > 0);
  const records = buildUserRecords({
    jaap_sessions: [...sessions, ...buildDailySessions('2027-08-17', 21)],
    pooja_completions: [{ ...buildCompletion(TODAY), poojaId: 'ganesh-pooja' }],
  });
  const text = serializeBackup({ exportedAt: Date.parse(TODAY), settings: {}, records });
  return { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
}

captureScreens('sadhana', async ({ page, t, openPath, saveScreenshot }) => {
  const getButton = (key: string) => page.getByRole('button', { name: t(key) }).last();

  await openPath('/sadhana');
  await page.getByText(t('sadhana:empty.title')).waitFor();
  await saveScreenshot('sadhana-1-empty');

  await page.goto('/settings/backup');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton('settings:backup.import').click();
  await (await fileChooser).setFiles(buildBackupFile());
  const previewTitle = page.getByText(t('settings:backup.preview.title'));
  await previewTitle.waitFor();
  await getButton('settings:backup.preview.confirm').click();
  await previewTitle.waitFor({ state: 'detached' });

  await page.goto('/sadhana');
  const chart = page.getByRole('slider');
  await chart.waitFor();
  await saveScreenshot('sadhana-2-streak');

  await chart.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await chart.click();
  await saveScreenshot('sadhana-3-chart');

  const entry = page.getByRole('listitem').nth(1);
  await entry.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await entry.hover();
  await page.mouse.down();
  const { y, height } = await entry.boundingBox();
  await page.mouse.move(60, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await saveScreenshot('sadhana-4-history');

  await getButton('sadhana:history.edit').click();
  await page.getByRole('button', { name: /4:30/ }).nth(1).click();
  await getButton('common:undo').click({ trial: true });
  await saveScreenshot('sadhana-5-deleted');

  await getButton('common:undo').waitFor({ state: 'detached' });
  await page.getByRole('tab', { name: t('common:tabs.today') }).click();
  await getButton('sadhana:tile.label').scrollIntoViewIfNeeded();
  await saveScreenshot('sadhana-6-tile');
});

captureScreens('sadhana without a streak', async ({ page, t, openPath, saveScreenshot }) => {
  const pressButton = (key: string) => page.getByRole('button', { name: t(key) }).click();

  await openPath('/sadhana');
  await pressButton('sadhana:empty.beginJaap');
  await tapMala(page, 7);
  await pressButton('common:back');
  await page.getByText(t('sadhana:streak.goalPending')).waitFor();
  await saveScreenshot('sadhana-7-goal-pending');

  await page.goto('/jaap');
  await failStatements(page, /FROM pooja_completions/);
  await page.getByRole('tab', { name: t('common:tabs.sadhana') }).click();
  await page.getByText(t('common:loadFailed')).waitFor();
  await saveScreenshot('sadhana-8-load-failed');
});
