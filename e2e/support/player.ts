import type { Page } from '@playwright/test';

import type { Pooja } from '@/catalog/types';

/** The entity as the catalog host serves it to the app. */
export async function fetchRite(page: Page, kind: 'pooja' | 'havan', id: string): Promise<Pooja> {
  return (await page.request.get(`/catalog/${kind}/${id}`)).json();
}

/** Waits until the app's audio element is playing, and ends its clip. */
export async function skipClip(page: Page) {
  await page.waitForFunction(() => {
    const audio = document.querySelector('audio');
    return audio?.currentTime > 0 && !audio.paused && audio.dispatchEvent(new Event('ended'));
  });
}
