import { countSpacingCharacters } from '@/scripture/scripture-variant';

/** The spacing characters that fit one line of a list row. */
const MAX_PREVIEW_LENGTH = 19;

export function removeDandas(original: string): string {
  return original.replace(/\s*[।॥]/g, '');
}

/** The opening words, never part of one, and an ellipsis if more follow. */
export function formatMantraPreview(original: string): string {
  const [firstWord = '', ...laterWords] = removeDandas(original).split(/\s+/);
  let preview = firstWord;
  for (const word of laterWords) {
    if (countSpacingCharacters(`${preview} ${word}`) > MAX_PREVIEW_LENGTH) return `${preview}…`;
    preview += ` ${word}`;
  }
  return preview;
}
