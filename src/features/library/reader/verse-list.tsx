import { memo, useCallback, useContext, useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { TextChapter, TextOutline } from '@/catalog';
import type { Bookmark } from '@/database/bookmark-repository';
import type { VersePosition } from '@/database/reading-progress-repository';
import { isProse } from '@/scripture';
import { useServices } from '@/services/services-context';
import { FontScaleContext } from '@/styles/theme-context';

import { useBookmarkActions, useChapterBookmarks } from '../bookmarks/use-bookmarks';
import { getVersePosition } from '../progress/reading-position';
import { useVerseLabels } from '../use-verse-labels';
import { ChapterFooter } from './chapter-footer';
import { ChapterHeading } from './chapter-heading';
import { HymnVerse } from './hymn-verse';
import { ProseParagraph } from './prose-paragraph';
import { StudyVerse } from './study-verse';
import { findChosenTranslation } from './translation-choices';
import type { VerseDisplay } from './verse-row-props';
import { VerseScrollView } from './verse-scroll-view';
import type { VerseScroller } from './verse-scroller';

interface VerseListProps {
  outline: TextOutline;
  chapter: TextChapter;
  scroller: VerseScroller;
  onOpenVerse(verseIndex: number): void;
  onNavigate(position: VersePosition): void;
}

function useVerseDisplay(outline: TextOutline): VerseDisplay {
  return useStore(
    useServices().settingsStore,
    useShallow(({ settings }) => ({
      isTransliterationShown: settings.isTransliterationShown,
      isMeaningShown: settings.isMeaningShown,
      isWordByWordShown: settings.isWordByWordShown,
      translation: findChosenTranslation(outline, settings.translationId),
    })),
  );
}

export const VerseList = memo(function VerseList({
  outline,
  chapter,
  scroller,
  onOpenVerse,
  onNavigate,
}: VerseListProps) {
  // Deferred, so that a control in the sheet responds before the whole chapter has rendered again.
  const display = useDeferredValue(useVerseDisplay(outline));
  const fontScale = useDeferredValue(useContext(FontScaleContext));
  const bookmarksByVerse = useChapterBookmarks(outline.id, chapter.number);
  const { toggleBookmark } = useBookmarkActions();
  const { listVerseNames } = useVerseLabels();
  const chapterCount = outline.chapters.length;
  const names = useMemo(
    () => listVerseNames(chapter, chapterCount),
    [chapter, chapterCount, listVerseNames],
  );

  const handleToggleBookmark = useCallback(
    (verseIndex: number, bookmark: Bookmark | undefined) =>
      toggleBookmark(getVersePosition(outline.id, chapter, verseIndex), bookmark),
    [chapter, outline.id, toggleBookmark],
  );

  function renderVerse(verseIndex: number) {
    const verse = chapter.verses[verseIndex];
    if (!verse) return null;
    const MetricalVerse = outline.category === 'gita' ? StudyVerse : HymnVerse;
    const VerseRow = isProse(verse) ? ProseParagraph : MetricalVerse;
    return (
      <VerseRow
        verse={verse}
        verseIndex={verseIndex}
        name={names[verseIndex] ?? ''}
        bookmark={bookmarksByVerse.get(verse.number)}
        display={display}
        scroller={scroller}
        onOpen={onOpenVerse}
        onToggleBookmark={handleToggleBookmark}
      />
    );
  }

  return (
    <FontScaleContext value={fontScale}>
      <VerseScrollView
        scroller={scroller}
        verseCount={chapter.verses.length}
        renderVerse={renderVerse}
        header={<ChapterHeading chapter={chapter} />}
        footer={
          <ChapterFooter outline={outline} chapterNumber={chapter.number} onNavigate={onNavigate} />
        }
      />
    </FontScaleContext>
  );
});
