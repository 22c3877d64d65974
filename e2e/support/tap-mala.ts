import type { Page } from '@playwright/test';

export function getMala(page: Page) {
  return page.getByRole('button', { name: /^\d+ (of|में से) \d+$/ });
}

export async function tapMala(page: Page, tapCount: number) {
  await getMala(page).click({ clickCount: tapCount, timeout: 90_000 });
}
