import type { Database } from './database';
import type { VersePosition } from './reading-progress-repository';

/** In Unicode code points, as the table's constraint counts them. */
export const MAX_NOTE_LENGTH = 500;

export interface Bookmark extends VersePosition {
  id: string;
  note: string;
  createdAt: number;
  updatedAt: number;
}

/** The newest comes first. */
export function listBookmarks(database: Database): Promise<Bookmark[]> {
  return database.getAll(
    'SELECT * FROM bookmarks ORDER BY createdAt DESC, textId, chapter, verse, id',
  );
}

/** Replaces the bookmark with the same id, and any bookmark of the same verse that has no note. */
export function saveBookmark(database: Database, bookmark: Bookmark): Promise<void> {
  const { id, textId, chapter, verse, note, createdAt, updatedAt } = bookmark;
  return database.runTransaction(async (transaction) => {
    await transaction.run(
      "DELETE FROM bookmarks WHERE textId = ? AND chapter = ? AND verse = ? AND note = ''",
      [textId, chapter, verse],
    );
    await transaction.run(
      `REPLACE INTO bookmarks (id, textId, chapter, verse, note, createdAt, updatedAt)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [id, textId, chapter, verse, note, createdAt, updatedAt],
    );
  });
}

export async function deleteBookmark(database: Database, id: string) {
  await database.run('DELETE FROM bookmarks WHERE id = ?', [id]);
}
