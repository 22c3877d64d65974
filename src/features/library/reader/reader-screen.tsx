import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useId, useMemo } from 'react';

import { useChapter, useTextOutline, type TextOutline } from '@/catalog';
import { findReadingProgress, type VersePosition } from '@/database/reading-progress-repository';
import { useServices } from '@/services/services-context';
import { usePracticeMode } from '@/services/use-practice-mode';

import { PendingTextScreen } from '../pending-text-screen';
import {
  chooseStartPosition,
  findChapterOutline,
  type RequestedPosition,
} from '../progress/reading-position';
import { parseNumberParameter } from '../routes';
import { ChapterReader } from './chapter-reader';
import { useReaderNavigation } from './use-reader-navigation';

/** Reads the progress once for each opening of the reader, never from an earlier one's cache. */
function useInitialProgress(textId: string) {
  const { database } = useServices();
  return useQuery({
    queryKey: ['initial-reading-progress', textId, useId()],
    queryFn: () => findReadingProgress(database, textId),
    staleTime: Infinity,
    gcTime: 0,
  });
}

function TextReader({
  outline,
  startPosition,
}: {
  outline: TextOutline;
  startPosition: VersePosition;
}) {
  const navigation = useReaderNavigation(startPosition);
  const firstPosition = useMemo(() => ({ textId: outline.id, chapter: 1, verse: 1 }), [outline.id]);
  // A chapter that no longer exists falls back to the start of the text.
  const target = findChapterOutline(outline, navigation.target.chapter)
    ? navigation.target
    : firstPosition;
  const chapterQuery = useChapter(outline.id, target.chapter);
  const chapter = chapterQuery.data;
  usePracticeMode();

  if (!chapter) return <PendingTextScreen textId={outline.id} query={chapterQuery} />;
  return (
    <ChapterReader
      key={`${chapter.number}/${chapter.verses.length}`}
      outline={outline}
      chapter={chapter}
      navigation={{ ...navigation, target }}
    />
  );
}

function TextLoader({ textId, ...requestedPosition }: { textId: string } & RequestedPosition) {
  const outlineQuery = useTextOutline(textId);
  const { data: progress = null, isPending } = useInitialProgress(textId);
  if (!outlineQuery.data || isPending)
    return <PendingTextScreen textId={textId} query={outlineQuery} />;
  return (
    <TextReader
      outline={outlineQuery.data}
      startPosition={chooseStartPosition(textId, requestedPosition, progress)}
    />
  );
}

export function ReaderScreen() {
  const { id, chapter, verse } = useLocalSearchParams<{
    id: string;
    chapter?: string;
    verse?: string;
  }>();
  return (
    <TextLoader
      key={`${id}/${chapter}/${verse}`}
      textId={id}
      chapter={parseNumberParameter(chapter)}
      verse={parseNumberParameter(verse)}
    />
  );
}
