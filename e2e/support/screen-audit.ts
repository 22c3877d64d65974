import type { Page } from '@playwright/test';

import type { Language } from '@/store/settings';
import { MIN_TOUCH_SIZE } from '@/styles/theme';
import { TEXT_VARIANTS } from '@/styles/typography';

/** react-native-web gives every enabled Pressable a tab index. */
const CONTROL_SELECTOR = ':is(button, input, textarea, [tabindex="0"]):not([aria-hidden="true"] *)';
/** Icons are glyphs in the private use area. */
const ICON_PATTERN = /\p{Private_Use}/gu;
/** Any word but the one by which the Hindi interface offers English. */
const LATIN_WORD_PATTERN = /\b(?!English\b)[a-z]{2}/i;

async function listControls(page: Page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      // A virtualized list can remove a row between the query and this callback.
      elements
        .filter((element) => element.isConnected)
        .map((element) => ({
          label: element.ariaLabel ?? element.innerText,
          hasRole: element.matches('[role], button, input, textarea'),
          size: Math.min(element.offsetWidth, element.offsetHeight),
        })),
    );
  return controls.map((control) => ({
    ...control,
    label: control.label.replace(ICON_PATTERN, '').trim(),
  }));
}

/** Lists what is shown or announced, except transliterations. */
function listInterfaceTexts(page: Page): Promise<string[]> {
  return page.locator('#root *').evaluateAll(
    (elements, transliterationFont) =>
      elements
        .filter((element) => element.checkVisibility())
        .filter((element) => !getComputedStyle(element).fontFamily.includes(transliterationFont))
        .flatMap((element) => [
          element.ariaLabel ?? '',
          ...[...element.childNodes].filter((node) => node instanceof Text).map(({ data }) => data),
        ]),
    TEXT_VARIANTS.transliteration.fontFamily,
  );
}

/**
 * Describes each control that lacks a role, a label or the minimum size, and in Hindi, each text
 * with a Latin word that does not match `expectedLatinPattern`.
 */
export async function listScreenDefects(
  page: Page,
  language: Language,
  expectedLatinPattern?: RegExp,
): Promise<string[]> {
  const defects: string[] = [];
  for (const { label, hasRole, size } of await listControls(page)) {
    if (label === '') defects.push('a control has no label');
    if (!hasRole) defects.push(`control "${label}" has no role`);
    if (size < MIN_TOUCH_SIZE) defects.push(`control "${label}" has a ${size} pt side`);
  }
  if (language !== 'hi') return defects;
  const latinTexts = (await listInterfaceTexts(page)).filter(
    (text) => LATIN_WORD_PATTERN.test(text) && !expectedLatinPattern?.test(text),
  );
  return [...defects, ...latinTexts.map((text) => `"${text}" is not in Hindi`)];
}
