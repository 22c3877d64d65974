import { expect, test } from '@playwright/test';

import { openApp } from '../support/open-app';

test.use({
  geolocation: { latitude: 40.53, longitude: -74.4 },
  permissions: ['geolocation'],
  timezoneId: 'America/New_York',
});

test("a first launch in Hindi keeps the device's location after a restart", async ({ page }) => {
  await openApp(page, '/', { settings: null });

  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await page.getByRole('button', { name: 'आगे बढ़ें' }).click();
  await page.getByRole('button', { name: 'मेरा स्थान पता करें' }).click();
  await page.getByRole('button', { name: 'मुझे याद दिलाएँ' }).click();
  await expect(page.getByRole('tab', { name: 'आज', selected: true })).toBeVisible();

  await page.goto('/location');
  await expect(page.getByRole('heading', { name: 'एडिसन' })).toBeVisible();
});
