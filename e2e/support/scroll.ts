import { expect, type Locator } from '@playwright/test';

/** Scrolls the virtualized list under the mouse pointer down until `locator` is mounted. */
export async function scrollUntilMounted(locator: Locator) {
  await expect(async () => {
    await locator.page().mouse.wheel(0, 400);
    expect(await locator.count()).toBe(1);
  }).toPass({ intervals: [100] });
}
