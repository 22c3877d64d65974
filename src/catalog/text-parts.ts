import { listAudioFiles } from './audio-files';
import type { Entity, Text, TextChapter, TextOutline } from './types';

export function isText(entity: Entity): entity is Text {
  return 'chapters' in entity;
}

export function extractOutline({ chapters, audioFiles, ...header }: Text): TextOutline {
  return {
    ...header,
    chapters: chapters.map(({ verses, ...chapter }) => ({ ...chapter, verseCount: verses.length })),
  };
}

/** Returns null when `text` has no such chapter. */
export function extractChapter(text: Text, chapterNumber: number): TextChapter | null {
  const chapter = text.chapters.find(({ number }) => number === chapterNumber);
  if (!chapter) return null;
  const clipPaths = new Set(
    chapter.verses.flatMap(({ audioUrl, audio }) => [audioUrl, audio?.hi, audio?.en]),
  );
  return {
    ...chapter,
    audioFiles: text.audioFiles?.filter(({ path }) => clipPaths.has(path)) ?? [],
  };
}

export function joinText(outline: TextOutline, chapters: TextChapter[]): Text {
  return {
    ...outline,
    chapters: chapters.map(({ audioFiles, ...chapter }) => chapter),
    audioFiles: listAudioFiles(chapters),
  };
}
