import type { Page } from '@playwright/test';

import type { Settings } from '@/store/settings';
import { VARANASI } from '@test/locations';

export interface OpenAppOptions {
  /** Null opens the app as on its first launch. */
  settings?: Partial<Settings> | null;
  /**
   * The instant at which the page's clock starts running. Null keeps the real clock: on a busy
   * machine the emulated one delays animation frames by seconds while audio plays.
   */
  time?: string | null;
}

/** By default: onboarded, in English, in Varanasi, on a Tuesday morning before Diwali. */
export async function openApp(page: Page, path: string, options: OpenAppOptions = {}) {
  const { settings = {}, time = '2027-10-26T09:41:00+05:30' } = options;
  if (time !== null) await page.clock.setSystemTime(time);
  if (settings) {
    const json = JSON.stringify({ isOnboarded: true, location: VARANASI, ...settings });
    // Seeded once per tab, so that a reload keeps what the app has stored or cleared.
    await page.addInitScript((settingsJson) => {
      if (!sessionStorage.getItem('isSeeded')) localStorage.setItem('settings', settingsJson);
      sessionStorage.setItem('isSeeded', 'true');
    }, json);
  }
  await page.goto(path);
}
