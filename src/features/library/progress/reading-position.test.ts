import {
  advanceChapterProgress,
  listChapterProgress,
} from '@/database/chapter-progress-repository';
import { startServices } from '@test/start-services';

import { calculatePercent, chooseStartPosition, countReadVerses } from './reading-position';

const OUTLINE = {
  id: 'text',
  chapters: [
    { number: 1, verseCount: 30 },
    { number: 2, verseCount: 70 },
  ],
};
const PROGRESS = { textId: 'text', chapter: 2, verse: 47, percent: 77, updatedAt: 0 };

test.each([
  ['resumes without parameters', {}, PROGRESS, [2, 47]],
  ['resumes within the requested chapter', { chapter: 2 }, PROGRESS, [2, 47]],
  ['starts another chapter at its first verse', { chapter: 1 }, PROGRESS, [1, 1]],
  ['prefers a requested verse', { chapter: 2, verse: 5 }, PROGRESS, [2, 5]],
  ['starts an unread text at the beginning', {}, null, [1, 1]],
  ['starts a finished text again', {}, { ...PROGRESS, verse: 70, percent: 100 }, [1, 1]],
])('the reader %s', (_, requestedPosition, progress, [chapter, verse]) => {
  expect(chooseStartPosition('text', requestedPosition, progress)).toEqual({
    textId: 'text',
    chapter,
    verse,
  });
});

test.each([
  [20, 50],
  [70, 100],
])('verse 2.%i is at %i percent of the whole text', (verse, expectedPercent) => {
  expect(calculatePercent(OUTLINE, { textId: 'text', chapter: 2, verse })).toBe(expectedPercent);
});

test('read verses are counted only as far as each chapter now reaches', () => {
  const progressRows = [
    { textId: 'text', chapter: 1, furthestVerse: 45, updatedAt: 0 },
    { textId: 'text', chapter: 2, furthestVerse: 4, updatedAt: 0 },
    { textId: 'text', chapter: 3, furthestVerse: 9, updatedAt: 0 },
  ];

  expect(countReadVerses(OUTLINE.chapters, progressRows)).toBe(34);
});

test('scrolling back does not lower the furthest verse', async () => {
  const { database } = await startServices();

  for (const furthestVerse of [10, 47, 20]) {
    await advanceChapterProgress(database, {
      textId: 'text',
      chapter: 2,
      furthestVerse,
      updatedAt: 0,
    });
  }

  expect(await listChapterProgress(database, 'text')).toMatchObject([{ furthestVerse: 47 }]);
});
