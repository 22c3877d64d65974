import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { TextChapter, TextOutline } from '@/catalog';
import { IconButton, ProgressBar, Screen, ScreenHeader } from '@/components';
import { useLanguage } from '@/locales/use-language';

import { getVersePosition } from '../progress/reading-position';
import { useProgressRecorder } from '../progress/use-progress-recorder';
import { ReaderBar } from './reader-bar';
import { ReaderSheets, type ReaderSheet } from './reader-sheets';
import { useChapterScroller } from './use-chapter-scroller';
import type { ReaderNavigation } from './use-reader-navigation';
import { useRecitation } from './use-recitation';
import { VerseList } from './verse-list';
import type { VerseScroller } from './verse-scroller';

interface ChapterReaderProps {
  outline: TextOutline;
  chapter: TextChapter;
  navigation: ReaderNavigation;
}

function ChapterProgressLine({
  scroller,
  verseCount,
}: {
  scroller: VerseScroller;
  verseCount: number;
}) {
  const currentIndex = useStore(scroller.store, (state) => state.currentIndex);
  return <ProgressBar fraction={(currentIndex + 1) / verseCount} thickness={3} />;
}

/** Scrolling does not render this component: its parts subscribe to the scroller themselves. */
export function ChapterReader({ outline, chapter, navigation }: ChapterReaderProps) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const recorder = useProgressRecorder(outline);
  const scroller = useChapterScroller(chapter, navigation, recorder);
  const reciteFromVerse = useRecitation(outline, chapter, recorder);
  const [sheet, setSheet] = useState<ReaderSheet | null>(null);
  const { goToPosition } = navigation;

  const openVerseSheet = useCallback(
    (verseIndex: number) => {
      goToPosition(getVersePosition(outline.id, chapter, verseIndex));
      setSheet({ type: 'verse', verseIndex });
    },
    [chapter, goToPosition, outline.id],
  );
  const openSheet = (type: ReaderSheet['type']) =>
    setSheet({ type, verseIndex: scroller.store.getState().currentIndex });

  const chapterName = [t('chapterNumber', { number: chapter.number }), chapter.title?.[language]]
    .filter(Boolean)
    .join(' · ');

  return (
    <Screen>
      <ScreenHeader
        title={outline.title[language]}
        subtitle={outline.chapters.length > 1 ? chapterName : outline.author?.[language]}
        actions={
          <IconButton icon="text" label={t('options.title')} onPress={() => openSheet('options')} />
        }
      />
      <ChapterProgressLine scroller={scroller} verseCount={chapter.verses.length} />
      <VerseList
        outline={outline}
        chapter={chapter}
        scroller={scroller}
        onOpenVerse={openVerseSheet}
        onNavigate={goToPosition}
      />
      <ReaderBar
        textId={outline.id}
        chapter={chapter}
        scroller={scroller}
        onRecite={(verseIndex) => reciteFromVerse(verseIndex, 'onward')}
        onOpenContents={() => openSheet('contents')}
        onNavigate={goToPosition}
      />
      {sheet && (
        <ReaderSheets
          outline={outline}
          chapter={chapter}
          sheet={sheet}
          onChangeSheet={setSheet}
          onRecite={reciteFromVerse}
          onNavigate={goToPosition}
        />
      )}
    </Screen>
  );
}
