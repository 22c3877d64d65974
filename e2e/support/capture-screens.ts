import { expect, test, type Page } from '@playwright/test';

import { createI18n } from '@/locales/i18n';
import type { Language } from '@/store/settings';

import { openApp, type OpenAppOptions } from './open-app';
import { listScreenDefects } from './screen-audit';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_DURATION_MS = 600;

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };

const VARIANTS = [
  { name: 'en-light', language: 'en', theme: 'light', systemFontScale: 1, device: PHONE },
  { name: 'hi-dark', language: 'hi', theme: 'dark', systemFontScale: 1, device: PHONE },
  { name: 'hi-large', language: 'hi', theme: 'light', systemFontScale: 2, device: SMALL_PHONE },
] as const;

interface Scenario {
  page: Page;
  language: Language;
  /** Translates a key such as `poojas:start` into the variant's language. */
  t(key: string, values?: object): string;
  openPath(path: string, options?: OpenAppOptions): Promise<void>;
  /** Writes `<name>.<variant>.png`, and fails the test on what `listScreenDefects` finds. */
  saveScreenshot(name: string, options?: { expectedLatinPattern: RegExp }): Promise<void>;
}

/** Declares one test per variant, each of which runs `runScenario`. */
export function captureScreens(title: string, runScenario: (scenario: Scenario) => Promise<void>) {
  for (const { name: variantName, language, theme, systemFontScale, device } of VARIANTS) {
    test(`${title} (${variantName})`, async ({ page, context }) => {
      const pageErrors: Error[] = [];
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.setViewportSize(device.viewport);
      await page.emulateMedia({ colorScheme: theme });
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
      await page.addInitScript(
        (scale) => localStorage.setItem('systemFontScale', String(scale)),
        systemFontScale,
      );

      await runScenario({
        page,
        language,
        t: createI18n(language).t,
        openPath: (path, options) =>
          openApp(page, path, {
            ...options,
            settings: { language, theme, ...options?.settings },
          }),
        async saveScreenshot(name, options) {
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png` });
          const defects = await listScreenDefects(page, language, options?.expectedLatinPattern);
          expect.soft(defects, name).toEqual([]);
        },
      });

      expect(pageErrors).toEqual([]);
    });
  }
}
