import type { Page } from '@playwright/test';

/** Until the next page load, fails each SQL statement that matches `sqlPattern`. */
export async function failStatements(page: Page, sqlPattern: RegExp) {
  // The preview sends every statement to a worker that runs SQLite.
  await page.evaluate((pattern) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message, ...options) {
      if (pattern.test(JSON.stringify(message))) throw new Error(`statement matches ${pattern}`);
      postMessage.call(this, message, ...options);
    };
  }, sqlPattern);
}
