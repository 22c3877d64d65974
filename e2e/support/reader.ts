import { expect, type Page } from '@playwright/test';

export function getVerseHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** Scrolls the verse called `name` to the top, which it reaches once the verses below are mounted. */
export async function scrollToVerse(page: Page, name: string) {
  const scrollAndMeasureGap = () =>
    getVerseHeading(page, name).evaluate((heading) => {
      const frame = heading.closest('[data-testid=verse-frame]');
      const viewport = heading.closest('[data-testid=verse-scroll-view]');
      frame.scrollIntoView({ block: 'start' });
      return frame.getBoundingClientRect().y - viewport.getBoundingClientRect().y;
    });
  await expect.poll(scrollAndMeasureGap).toBeLessThan(1);
}
