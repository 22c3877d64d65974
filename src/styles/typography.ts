import type { FontFamily } from './fonts';

interface TextMetrics {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
}

/** Matras and stacked conjuncts need a line height of 1.31 em in Sans and 1.56 em in Serif. */
export const TEXT_VARIANTS = {
  counter: { fontFamily: 'serif600', fontSize: 76, lineHeight: 114 },
  wordmark: { fontFamily: 'serif600', fontSize: 60, lineHeight: 96 },
  display: { fontFamily: 'serif600', fontSize: 32, lineHeight: 50 },
  title: { fontFamily: 'serif600', fontSize: 26, lineHeight: 42 },
  heading: { fontFamily: 'serif600', fontSize: 20, lineHeight: 32 },
  scripture: { fontFamily: 'serif500', fontSize: 24, lineHeight: 42 },
  scriptureCompact: { fontFamily: 'serif500', fontSize: 21, lineHeight: 38 },
  translation: { fontFamily: 'serif400', fontSize: 18, lineHeight: 29 },
  transliteration: { fontFamily: 'italic400', fontSize: 16, lineHeight: 26 },
  subtitle: { fontFamily: 'sans600', fontSize: 17, lineHeight: 26 },
  bodyLarge: { fontFamily: 'sans400', fontSize: 18, lineHeight: 28 },
  body: { fontFamily: 'sans400', fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: 'sans500', fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: 'sans600', fontSize: 16, lineHeight: 24 },
  bodySmall: { fontFamily: 'sans400', fontSize: 14, lineHeight: 22 },
  label: { fontFamily: 'sans600', fontSize: 14, lineHeight: 22 },
  tabLabel: { fontFamily: 'sans500', fontSize: 13, lineHeight: 22 },
  tabLabelActive: { fontFamily: 'sans700', fontSize: 13, lineHeight: 22 },
  caption: { fontFamily: 'sans500', fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Both Devanagari typefaces sit high in the line box; this shift, in em, centres them. */
export function getBaselineShiftEm(fontFamily: FontFamily): number {
  if (fontFamily.startsWith('sans')) return 0.08;
  return fontFamily.startsWith('serif') ? 0.17 : 0;
}
