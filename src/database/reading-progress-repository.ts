import type { Database } from './database';

/** `chapter` and `verse` are the catalog's one-based numbers. */
export interface VersePosition {
  textId: string;
  chapter: number;
  verse: number;
}

export interface ReadingProgress extends VersePosition {
  /** Of the whole text, and exactly 100 once its last verse has been reached. */
  percent: number;
  updatedAt: number;
}

/** The most recently read text comes first. */
export function listReadingProgress(database: Database): Promise<ReadingProgress[]> {
  return database.getAll('SELECT * FROM reading_progress ORDER BY updatedAt DESC, rowid DESC');
}

export function findReadingProgress(
  database: Database,
  textId: string,
): Promise<ReadingProgress | null> {
  return database.getFirst('SELECT * FROM reading_progress WHERE textId = ?', [textId]);
}

export async function saveReadingProgress(database: Database, progress: ReadingProgress) {
  await database.run(
    `REPLACE INTO reading_progress (textId, chapter, verse, percent, updatedAt)
     VALUES (?, ?, ?, ?, ?)`,
    [progress.textId, progress.chapter, progress.verse, progress.percent, progress.updatedAt],
  );
}
