import { countSpacingCharacters } from '@/scripture/scripture-variant';

/** The spacing characters that fit one line of a list row. */
const MAX_PREVIEW_LENGTH = 19;
const NO_BREAK_SPACE = '\u00A0';

export function removeDandas(original: string): string {
  return original.replace(/\s*[।॥]/g, '');
}

/** Joins the padas of each half verse into one line, which can wrap only between two padas. */
export function joinPadas(original: string): string {
  return original.replace(/(.*[^।\n]\n)+.+/g, (halfVerse) =>
    halfVerse.replace(/ /g, NO_BREAK_SPACE).replace(/\n/g, ' '),
  );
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
