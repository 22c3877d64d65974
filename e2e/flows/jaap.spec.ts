import { expect, test } from '@playwright/test';
import * as fc from 'fast-check';

import { openApp } from '../support/open-app';
import { getMala, tapPositions } from '../support/tap-mala';

const COUNTER_PATH = '/counter/shiv-panchakshara-mantra';
const POSITION_SEED = 1188;

test.use({ hasTouch: true });

test('1,188 taps at random positions on the locked screen give 11 malas', async ({ page }) => {
  await openApp(page, COUNTER_PATH);
  await page.getByRole('button', { name: 'Lock the screen' }).click();
  const unlockButton = page.getByRole('button', { name: 'Unlock the screen' });
  await unlockButton.waitFor();
  const { width, height } = page.viewportSize();
  const positionArbitrary = fc.noBias(fc.tuple(fc.nat(width - 1), fc.nat(height - 1)));

  await tapPositions(page, fc.sample(positionArbitrary, { seed: POSITION_SEED, numRuns: 1188 }));
  await unlockButton.click({ delay: 2500 });

  await expect(getMala(page)).toHaveAccessibleName('1188 of 108');
  await page.getByRole('button', { name: 'Finish' }).click();
  await page.getByRole('button', { name: 'Finish and save' }).click();
  await page.getByRole('tab', { name: 'Sadhana' }).click();
  await expect(page.getByRole('listitem')).toHaveText(/1,188.*· 11 malasCompleted$/);
});

test('a swipe, a two-finger tap and a tap beside a resting palm each count one', async ({
  page,
}) => {
  await openApp(page, COUNTER_PATH);
  await getMala(page).waitFor();
  const devTools = await page.context().newCDPSession(page);
  const sendTouches = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const finger = { id: 1, x: 150, y: 300 };
  const palm = { id: 2, x: 320, y: 560 };

  await sendTouches('touchStart', finger);
  await sendTouches('touchMove', { ...finger, y: 400 });
  await sendTouches('touchMove', { ...finger, y: 500 });
  await sendTouches('touchEnd');
  await expect(getMala(page)).toHaveAccessibleName('1 of 108');

  await sendTouches('touchStart', finger, { ...finger, id: 3, x: 190 });
  await sendTouches('touchEnd');
  await expect(getMala(page)).toHaveAccessibleName('2 of 108');

  await sendTouches('touchStart', palm);
  await sendTouches('touchStart', palm, finger);
  await sendTouches('touchEnd', finger);
  await expect(getMala(page)).toHaveAccessibleName('3 of 108');
  await sendTouches('touchEnd');
  await page.getByRole('button', { name: 'Pause' }).click();
  await expect(getMala(page)).toHaveAccessibleName('3 of 108');
});
