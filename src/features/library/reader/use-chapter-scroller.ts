import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { TextChapter } from '@/catalog';
import { usePlatform } from '@/services/services-context';

import { getVersePosition } from '../progress/reading-position';
import type { ProgressRecorder } from '../progress/use-progress-recorder';
import type { ReaderNavigation } from './use-reader-navigation';
import { createVerseScroller, type VerseScroller, type VerseScrollerState } from './verse-scroller';

/** A longer jump is not animated, since the verses between would only flicker past. */
const MAX_ANIMATED_DISTANCE = 3;

/** Creates the chapter's scroller, sends it to each target, and saves every change of verse. */
export function useChapterScroller(
  chapter: TextChapter,
  { target, reportScrollPosition }: ReaderNavigation,
  recorder: ProgressRecorder,
): VerseScroller {
  const { clock } = usePlatform();
  const isMotionReduced = useReducedMotion();
  // A verse that no longer exists falls back to the start of the chapter.
  const targetIndex = Math.max(
    0,
    chapter.verses.findIndex(({ number }) => number === target.verse),
  );
  const [initialTarget] = useState(target);
  const [scroller] = useState(() =>
    createVerseScroller({ clock, startIndex: targetIndex, verseCount: chapter.verses.length }),
  );

  const handleTargetChange = useEffectEvent(() => {
    recorder.savePosition(getVersePosition(target.textId, chapter, targetIndex));
    if (target === initialTarget) return;
    const distance = Math.abs(targetIndex - scroller.store.getState().currentIndex);
    scroller.selectVerse(targetIndex, {
      animated: !isMotionReduced && distance <= MAX_ANIMATED_DISTANCE,
    });
  });
  useEffect(() => handleTargetChange(), [target]);

  const handleUserScroll = useEffectEvent(({ currentIndex, isEndReached }: VerseScrollerState) => {
    const position = getVersePosition(target.textId, chapter, currentIndex);
    reportScrollPosition(position);
    // People stop scrolling once they see the end, before the last verse has become current.
    recorder.saveReadVerse(position, isEndReached ? chapter.verses.length : position.verse);
  });
  useEffect(
    () =>
      scroller.store.subscribe((state, previous) => {
        const hasMoved =
          state.currentIndex !== previous.currentIndex ||
          state.isEndReached !== previous.isEndReached;
        if (state.isScrolledByUser && hasMoved) handleUserScroll(state);
      }),
    [scroller],
  );

  return scroller;
}
