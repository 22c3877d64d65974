import type { Page } from '@playwright/test';

/** Resolves once the preview has run a statement whose SQL and parameters match `sqlPattern`. */
export function waitForStatement(page: Page, sqlPattern: RegExp): Promise<void> {
  return page.evaluate(
    (pattern) =>
      new Promise<void>((resolve) => {
        const { postMessage } = Worker.prototype;
        let statementJson = '';
        Worker.prototype.postMessage = function (message, ...options) {
          // A statement is sent to the SQLite worker as three messages: prepare, run and finalize.
          if (message.type === 'prepare') statementJson = '';
          statementJson += JSON.stringify(message);
          if (message.type === 'finalize' && pattern.test(statementJson)) resolve();
          postMessage.call(this, message, ...options);
        };
      }),
    sqlPattern,
  );
}
