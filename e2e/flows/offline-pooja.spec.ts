import { expect, type Page } from '@playwright/test';

import { openApp } from '../support/open-app';
import { test } from '../support/stoppable-host';

/** Longer than the interval in which the player ignores a second tap. */
const LISTENING_TIME_SEC = 0.6;

/** Waits until a stored clip other than `previousUri` has played for a while. Returns its URI. */
async function waitForStoredClip(page: Page, previousUri: string): Promise<string> {
  const uriHandle = await page.waitForFunction(
    ({ excludedUri, minPositionSec }) => {
      const { currentSrc, currentTime, paused } = document.querySelector('audio')!;
      const isNewStoredClip = currentSrc.startsWith('blob:') && currentSrc !== excludedUri;
      return isNewStoredClip && !paused && currentTime > minPositionSec ? currentSrc : '';
    },
    { excludedUri: previousUri, minPositionSec: LISTENING_TIME_SEC },
  );
  return uriHandle.jsonValue();
}

test('a downloaded pooja is performed with audio while the server is stopped', async ({
  page,
  request,
  stoppableHost: { previewUrl, stopHost },
}) => {
  const { steps } = await (await request.get(`${previewUrl}/catalog/pooja/ganesh-pooja`)).json();
  await openApp(page, `${previewUrl}/pooja/ganesh-pooja`, {
    settings: { voice: 'clips', isHandsFree: false },
  });
  await page.getByRole('button', { name: 'Download Ganesh Pooja' }).click();
  await expect(page.getByRole('img', { name: 'Ganesh Pooja is saved' })).toBeVisible();

  await stopHost();
  await expect(request.get(`${previewUrl}/healthz`)).rejects.toThrow();
  await page.reload();
  await page.getByRole('button', { name: 'Start pooja' }).click();

  let clipUri = '';
  for (let stepNumber = 1; stepNumber <= steps.length; stepNumber++) {
    await expect(page.getByText(`Step ${stepNumber} of ${steps.length}`)).toBeVisible();
    clipUri = await waitForStoredClip(page, clipUri);
    const name = stepNumber < steps.length ? 'Next' : 'Finish';
    await page.getByRole('button', { name, exact: true }).click();
  }

  await expect(page.getByRole('heading', { name: 'Pooja complete' })).toBeVisible();
});
