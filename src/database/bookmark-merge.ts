import { MAX_NOTE_LENGTH, type Bookmark } from './bookmark-repository';

const getVerseKey = ({ textId, chapter, verse }: Bookmark) => `${textId}/${chapter}/${verse}`;

function joinNotes(storedNote: string, importedNote: string): string {
  if (storedNote.includes(importedNote)) return storedNote;
  return importedNote.includes(storedNote) ? importedNote : `${storedNote}\n\n${importedNote}`;
}

/**
 * Returns the rows to upsert. Two phones give one verse's bookmark different ids, so an imported
 * note is joined to the stored one. Notes that are too long to join stay separate bookmarks.
 */
export function mergeBookmarks(storedRows: Bookmark[], importedRows: Bookmark[]): Bookmark[] {
  const storedIds = new Set(storedRows.map(({ id }) => id));
  const storedRowsByVerse = new Map(storedRows.map((row) => [getVerseKey(row), row]));

  return importedRows.flatMap((importedRow) => {
    const storedRow = storedRowsByVerse.get(getVerseKey(importedRow));
    if (!storedRow || storedIds.has(importedRow.id)) return importedRow;

    const note = joinNotes(storedRow.note, importedRow.note);
    if (note === storedRow.note) return [];
    if ([...note].length > MAX_NOTE_LENGTH) return importedRow;

    const updatedAt = Math.max(storedRow.updatedAt + 1, importedRow.updatedAt);
    const joinedRow = { ...storedRow, note, updatedAt };
    storedRowsByVerse.set(getVerseKey(joinedRow), joinedRow);
    return joinedRow;
  });
}
