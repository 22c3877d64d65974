import type { Chapter, ChapterOutline, TextOutline } from '@/catalog/types';
import type { ChapterProgress } from '@/database/chapter-progress-repository';
import type { ReadingProgress, VersePosition } from '@/database/reading-progress-repository';

type Outline = Pick<TextOutline, 'id' | 'chapters'>;

export type RequestedPosition = Partial<Pick<VersePosition, 'chapter' | 'verse'>>;

export function countVerses(chapters: ChapterOutline[]): number {
  return chapters.reduce((verseCount, chapter) => verseCount + chapter.verseCount, 0);
}

export function findChapterOutline({ chapters }: Outline, chapterNumber: number) {
  return chapters.find(({ number }) => number === chapterNumber);
}

export function findNextChapter({ chapters }: Outline, chapterNumber: number) {
  return chapters.find(({ number }) => number > chapterNumber);
}

export function getVersePosition(
  textId: string,
  chapter: Chapter,
  verseIndex: number,
): VersePosition {
  return { textId, chapter: chapter.number, verse: chapter.verses[verseIndex]?.number ?? 1 };
}

export function calculatePercent({ chapters }: Outline, position: VersePosition): number {
  const earlierChapters = chapters.filter(({ number }) => number < position.chapter);
  const fraction = (countVerses(earlierChapters) + position.verse) / countVerses(chapters);
  return Math.min(1, fraction) * 100;
}

export function isFinished(progress: ReadingProgress): boolean {
  return progress.percent >= 100;
}

/** A finished text starts again, as a daily aarti or chalisa must. */
export function chooseStartPosition(
  textId: string,
  { chapter, verse }: RequestedPosition,
  progress: ReadingProgress | null,
): VersePosition {
  const canResume =
    progress !== null &&
    !isFinished(progress) &&
    verse === undefined &&
    (chapter === undefined || chapter === progress.chapter);
  return canResume
    ? { textId, chapter: progress.chapter, verse: progress.verse }
    : { textId, chapter: chapter ?? 1, verse: verse ?? 1 };
}

export function countReadVerses(
  chapters: ChapterOutline[],
  progressRows: ChapterProgress[],
): number {
  return chapters.reduce((readCount, { number, verseCount }) => {
    const furthestVerse = progressRows.find(({ chapter }) => chapter === number)?.furthestVerse;
    return readCount + Math.min(furthestVerse ?? 0, verseCount);
  }, 0);
}
