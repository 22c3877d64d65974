import type { Page } from '@playwright/test';

import { serializeBackup } from '@/features/settings/backup/backup-file';
import { buildDailySessions } from '@test/fixtures/practice-records';
import { buildSampleRecords } from '@test/fixtures/user-records';

import { captureScreens } from '../support/capture-screens';

/** A credit ends with the name of its licence. */
const CREDIT_PATTERN = / · (CC BY|ODbL|MIT|GPL|SIL OFL)[ \d.]*$/;

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

captureScreens('settings', async ({ page, t, openPath, saveScreenshot }) => {
  async function captureSheet(rowKey: string, screenshotName: string) {
    const closeButton = page.getByRole('button', { name: t('common:close'), exact: true });
    await pressButton(page, t(rowKey));
    await closeButton.waitFor();
    await saveScreenshot(screenshotName);
    await closeButton.click();
    await closeButton.waitFor({ state: 'detached' });
  }

  async function pickFile(buttonKey: string, text: string) {
    const chooser = page.waitForEvent('filechooser');
    await pressButton(page, t(buttonKey));
    const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
    await (await chooser).setFiles(file);
  }

  await openPath('/settings');
  await page.getByRole('switch').waitFor();
  await saveScreenshot('settings-01-top');
  await captureSheet('settings:theme.title', 'settings-02-theme');
  await captureSheet('settings:textSize.title', 'settings-03-text-size');
  await page.getByRole('switch').click();
  await page.mouse.wheel(0, 260);
  await saveScreenshot('settings-04-alerts');

  const backupText = serializeBackup({
    exportedAt: Date.parse('2027-10-26T09:00:00+05:30'),
    settings: { userName: 'सुनीता' },
    records: { ...buildSampleRecords(), jaap_sessions: buildDailySessions('2027-10-26', 400) },
  });
  await pressButton(page, t('settings:backup.title'));
  await page.getByText(t('settings:backup.noRecords')).waitFor();
  await saveScreenshot('settings-05-backup-empty');
  await pickFile('settings:backup.import', backupText.slice(0, 1000));
  await saveScreenshot('settings-06-backup-rejected');
  await pickFile('settings:backup.rejection.retry', backupText.replace('"note"', '"nte"'));
  await page.getByText(t('settings:backup.rejection.invalidRecord.title')).waitFor();
  await saveScreenshot('settings-06-backup-damaged');
  await pickFile('settings:backup.rejection.retry', backupText);
  await saveScreenshot('settings-07-backup-preview');
  await pressButton(page, t('settings:backup.preview.confirm'));
  await page.getByText(t('settings:backup.preview.title')).waitFor({ state: 'detached' });
  await saveScreenshot('settings-08-backup-imported');

  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
  await page.goto('/settings');
  await page.getByText(t('settings:alerts.denied.action')).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-09-alerts-denied');

  await pressButton(page, t('settings:about.title'));
  await saveScreenshot('settings-10-about', { expectedLatinPattern: CREDIT_PATTERN });
  await page.getByText('Ionicons').scrollIntoViewIfNeeded();
  await saveScreenshot('settings-11-credits', { expectedLatinPattern: CREDIT_PATTERN });

  await page.goto('/settings/clear-data');
  await page.getByRole('textbox').fill('CLEAR');
  await page.getByText(t('settings:clearData.exportFirst')).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-12-clear-data', { expectedLatinPattern: /\bCLEAR\b/ });
  await pressButton(page, t('settings:clearData.title'));
  await page.getByRole('button', { name: 'Continue' }).waitFor();
});

captureScreens('settings storage failure', async ({ page, t, openPath, saveScreenshot }) => {
  await openPath('/settings');
  await page.getByRole('switch').waitFor();
  await page.evaluate(() => {
    Storage.prototype.setItem = Storage.prototype.clear = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
  });

  await pressButton(page, t('settings:alerts.moreDays'));
  await page.getByText(t('common:saveFailed')).waitFor();
  await saveScreenshot('settings-13-save-failed');

  await pressButton(page, t('settings:clearData.title'));
  await page.getByRole('textbox').fill('CLEAR');
  await pressButton(page, t('settings:clearData.title'));
  await page.getByText(t('common:eraseError.title')).waitFor();
  await saveScreenshot('settings-14-clear-failed');
});

captureScreens('downloads', async ({ page, language, t, openPath, saveScreenshot }) => {
  await openPath('/settings/downloads');
  await page.getByText(t('settings:downloads.emptyTitle')).waitFor();
  await saveScreenshot('downloads-1-empty');

  const index = await (await page.request.get('/catalog/index')).json();
  const findItem = (id: string) => index.items.find((item) => item.id === id);
  const getControl = (id: string, state: string) =>
    page
      .getByLabel(t(`downloads:actions.${state}`, { title: findItem(id).title[language] }), {
        exact: true,
      })
      .first();

  async function downloadItem(path: string, id: string, expectedState: string) {
    await page.goto(path);
    await getControl(id, 'notSaved').click();
    await getControl(id, expectedState).waitFor();
  }

  await downloadItem('/pooja/ganesh-pooja', 'ganesh-pooja', 'saved');
  await downloadItem('/texts/chalisa', 'hanuman-chalisa', 'saved');
  await page.route('**/catalog/text/durga-chalisa', (route) => route.fulfill({ status: 500 }));
  await downloadItem('/texts/chalisa', 'durga-chalisa', 'failed');
  await page.route('**/audio/*', () => undefined);
  await downloadItem('/havan/sankalp-havan', 'sankalp-havan', 'downloading');

  index.version += 1;
  findItem('hanuman-chalisa').version = index.version;
  await page.route('**/catalog/index', (route) => route.fulfill({ json: index }));
  await page.goto('/settings/downloads');
  // The launch retries the failed text, and only then requests the havan's clips.
  await page.waitForRequest('**/audio/*');
  await getControl('hanuman-chalisa', 'outdated').scrollIntoViewIfNeeded();
  await saveScreenshot('downloads-2-states');

  await page.context().setOffline(true);
  await pressButton(page, t('settings:texts.saveAll'));
  await saveScreenshot('downloads-3-offline');

  const title = findItem('ganesh-pooja').title[language];
  await pressButton(page, t('settings:downloads.deleteItem', { title }));
  await saveScreenshot('downloads-4-delete');
  await pressButton(page, t('settings:downloads.keep'));

  await pressButton(page, t('settings:texts.title'));
  await saveScreenshot('downloads-5-texts');
});
