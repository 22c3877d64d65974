import type { Page } from '@playwright/test';

export function getMala(page: Page) {
  return page.getByRole('button', { name: /^\d+ (of|में से) \d+$/ });
}

/**
 * Sends the events of a click to the element that the browser hit-tests at each position. They are
 * dispatched in one task, since `page.mouse` would wait for a render and a frame after each click.
 */
export async function tapPositions(page: Page, positions: [x: number, y: number][]) {
  await page.evaluate((clientPositions) => {
    // Pointer capture needs an active pointer, and Chromium's mouse (id 1) always is one.
    const pointer = { pointerId: 1, pointerType: 'mouse', isPrimary: true, bubbles: true };
    for (const [clientX, clientY] of clientPositions) {
      const target = document.elementFromPoint(clientX, clientY);
      for (const type of ['pointerdown', 'mousedown', 'pointerup', 'mouseup', 'click']) {
        const buttons = type.endsWith('down') ? 1 : 0;
        target.dispatchEvent(new PointerEvent(type, { ...pointer, clientX, clientY, buttons }));
      }
    }
  }, positions);
}

export async function tapMala(page: Page, tapCount: number) {
  await getMala(page).click({ trial: true });
  const { x, y, width, height } = await getMala(page).boundingBox();
  await tapPositions(page, Array(tapCount).fill([x + width / 2, y + height / 2]));
}
