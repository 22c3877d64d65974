import { saveBookmark } from '@/database/bookmark-repository';
import { advanceChapterProgress } from '@/database/chapter-progress-repository';
import { openDatabase } from '@/database/database';
import { saveReadingProgress } from '@/database/reading-progress-repository';

import { createOnboardedPlatform } from './launch-app';

export async function createSeededPlatform({
  readingProgress = [],
  chapterProgress = [],
  bookmarks = [],
}) {
  const platform = createOnboardedPlatform();
  const database = await openDatabase(platform.database);
  for (const progress of readingProgress) await saveReadingProgress(database, progress);
  for (const progress of chapterProgress) await advanceChapterProgress(database, progress);
  for (const bookmark of bookmarks) await saveBookmark(database, bookmark);
  await database.close();
  return platform;
}
