/** The longest line that fits a verse card on a 360 pt screen at the `scripture` size. */
const MAX_SPACING_CHARACTER_COUNT = 25;
/** Marks above and below a letter, and the virama, add no width. */
const NON_SPACING_MARK_PATTERN = /\p{Mn}/gu;

export function countSpacingCharacters(text: string): number {
  return text.replace(NON_SPACING_MARK_PATTERN, '').length;
}

export function chooseScriptureVariant(lines: string[]): 'scripture' | 'scriptureCompact' {
  const hasLongLine = lines.some(
    (line) => countSpacingCharacters(line) > MAX_SPACING_CHARACTER_COUNT,
  );
  return hasLongLine ? 'scriptureCompact' : 'scripture';
}
