import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { CATALOG_BINARY } from '../../scripts/catalog-command';
import { getE2eDatabaseUrl } from '../support/environment';
import { openApp } from '../support/open-app';
import { test as hostTest } from '../support/stoppable-host';

const TEXT_PATH = 'texts/ganesh-aarti.yaml';
const CONTENT_PATHS = ['deities.yaml', 'editions.yaml', 'translations.yaml', TEXT_PATH];
const CORRECT_WORD = 'दयावंत';
const MISSPELLED_WORD = 'दयावत';

function publishContent(contentDirectory: string, env: NodeJS.ProcessEnv) {
  execFileSync(CATALOG_BINARY, ['publish', '--content-directory', contentDirectory], { env });
}

function replaceWord(contentDirectory: string, oldWord: string, newWord: string) {
  const path = join(contentDirectory, TEXT_PATH);
  writeFileSync(path, readFileSync(path, 'utf8').replaceAll(oldWord, newWord));
}

// The host starts with a release of one text, in which one verse has a misspelled word.
const test = hostTest.extend<{ contentDirectory: string }>({
  contentDirectory: join(tmpdir(), `vidhivat-content-${randomUUID()}`),

  async catalogEnvironment({ contentDirectory }, runTest, testInfo) {
    const env = {
      ...process.env,
      DATABASE_URL: getE2eDatabaseUrl('e2e_editor'),
      AUDIO_DIRECTORY: testInfo.outputPath('audio'),
    };
    for (const path of CONTENT_PATHS) cpSync(join('content', path), join(contentDirectory, path));
    replaceWord(contentDirectory, CORRECT_WORD, MISSPELLED_WORD);
    execFileSync(CATALOG_BINARY, ['migrate', '--create-database'], { env });
    publishContent(contentDirectory, env);
    await runTest(env);
    rmSync(contentDirectory, { recursive: true });
  },
});

test("an editor's correction reaches a downloaded text, which fetches one new clip", async ({
  page,
  request,
  catalogEnvironment,
  contentDirectory,
  stoppableHost: { previewUrl, stopHost },
}) => {
  const savedIcon = page.getByRole('img', { name: 'Ganesh Aarti is saved' });
  const getVerseLine = (word: string) => page.getByText(`एकदंत ${word} चार भुजा धारी`);
  const readerUrl = `${previewUrl}/reader/ganesh-aarti`;

  await test.step('a reader downloads the text', async () => {
    await openApp(page, `${previewUrl}/texts/aarti`);
    await page.getByRole('button', { name: 'Download Ganesh Aarti' }).click();
    await expect(savedIcon).toBeVisible();
  });

  await test.step('the editor corrects the verse and publishes', async () => {
    replaceWord(contentDirectory, MISSPELLED_WORD, CORRECT_WORD);
    publishContent(contentDirectory, catalogEnvironment);
    const fetchText = async () =>
      (await request.get(`${previewUrl}/catalog/text/ganesh-aarti`)).text();
    await expect.poll(fetchText).toContain(CORRECT_WORD);
  });

  await test.step('the old copy opens until it is updated', async () => {
    await page.goto(readerUrl);
    await expect(getVerseLine(MISSPELLED_WORD)).toBeVisible();
  });

  await test.step('"Update" fetches the clip of that verse only', async () => {
    await page.goto(`${previewUrl}/texts/aarti`);
    const requestedUrls: string[] = [];
    page.on('request', (pageRequest) => requestedUrls.push(pageRequest.url()));
    await page.getByRole('button', { name: 'Update Ganesh Aarti' }).getByText('Update').click();
    await expect(savedIcon).toBeVisible();
    expect(requestedUrls.filter((url) => url.includes('/audio/'))).toHaveLength(1);
  });

  await test.step('the corrected verse opens without the host', async () => {
    await stopHost();
    await page.goto(readerUrl);
    await expect(getVerseLine(CORRECT_WORD)).toBeVisible();
  });
});
