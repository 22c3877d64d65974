import type { Database } from './database';

export interface ChapterProgress {
  textId: string;
  chapter: number;
  furthestVerse: number;
  updatedAt: number;
}

export function listChapterProgress(
  database: Database,
  textId: string,
): Promise<ChapterProgress[]> {
  return database.getAll('SELECT * FROM chapter_progress WHERE textId = ?', [textId]);
}

/** Does nothing unless `furthestVerse` exceeds the stored one. */
export async function advanceChapterProgress(database: Database, progress: ChapterProgress) {
  await database.run(
    `INSERT INTO chapter_progress (textId, chapter, furthestVerse, updatedAt) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET furthestVerse = excluded.furthestVerse, updatedAt = excluded.updatedAt
     WHERE excluded.furthestVerse > furthestVerse`,
    [progress.textId, progress.chapter, progress.furthestVerse, progress.updatedAt],
  );
}
