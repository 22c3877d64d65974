import { defineConfig } from '@playwright/test';

import { findProgram } from './scripts/find-program';

/** Set E2E_BASE_URL to test a preview that is already running. */
const externalUrl = process.env.E2E_BASE_URL;
const baseURL = externalUrl ?? 'http://127.0.0.1:8091';

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Kolkata',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findProgram('chromium'),
      args: ['--autoplay-policy=no-user-gesture-required', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: externalUrl
    ? undefined
    : {
        command: 'tsx e2e/support/start-servers.ts',
        url: `${baseURL}/healthz`,
        timeout: 15 * 60_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      },
});
