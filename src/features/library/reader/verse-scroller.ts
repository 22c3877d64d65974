import type { ScrollView } from 'react-native';
import { createStore } from 'zustand';

import type { Clock } from '@/platform/platform-services';

import { findCurrentIndex, isSameOffset, resolveFrames, type VerseFrame } from './verse-offsets';

/**
 * A scroll command that has not arrived after this time is repeated. Android can run one before it
 * mounts the layout that the command refers to, and no animation runs under a locked screen.
 */
export const SEEK_TIMEOUT_MS = 700;
/** The scroll view replaces the opening overlay only after the overlay has been idle this long. */
export const OVERLAY_IDLE_MS = 300;

interface VerseScrollerOptions {
  clock: Clock;
  startIndex: number;
  verseCount: number;
}

export interface VerseScrollerState {
  currentIndex: number;
  /** Whether the user scrolled to `currentIndex`, as opposed to a call of `selectVerse`. */
  isScrolledByUser: boolean;
  /** Whether the user has scrolled far enough to see all of the last verse. */
  isEndReached: boolean;
  /** False until the scroll view has first reached the current verse. */
  isPositioned: boolean;
  viewportHeight: number;
}

/**
 * Keeps a scroll view and its current verse in agreement. Normally the verse follows the offset.
 * While seeking, which is on opening, after `selectVerse` and after a change of layout, the offset
 * follows the verse.
 */
export function createVerseScroller({ clock, startIndex, verseCount }: VerseScrollerOptions) {
  const store = createStore<VerseScrollerState>(() => ({
    currentIndex: startIndex,
    isScrolledByUser: false,
    isEndReached: false,
    isPositioned: startIndex === 0,
    viewportHeight: 0,
  }));
  const reportedFrames: (VerseFrame | undefined)[] = [];
  let frames: VerseFrame[] = [];
  let scrollView: Pick<ScrollView, 'scrollTo'> | null = null;
  let scrollOffset = 0;
  /** Where the last seek ended. Null once the user has scrolled away from there. */
  let seekEndOffset: number | null = 0;
  let contentHeight = 0;
  let lastVerseHeight = Infinity;
  let isSeeking = startIndex > 0;
  let isLayoutPending = false;
  /** How far the user has scrolled the opening overlay past the top of the current verse. */
  let overlayOffset = 0;
  let isOverlayScrolling = false;
  let cancelSeekTimeout: (() => void) | undefined;

  function resetOverlayScroll() {
    overlayOffset = 0;
    isOverlayScrolling = false;
  }

  function finishSeek() {
    cancelSeekTimeout?.();
    isSeeking = false;
    seekEndOffset = overlayOffset > 0 ? null : scrollOffset;
    resetOverlayScroll();
    store.setState({ isPositioned: true });
    followScrollOffset();
  }

  /** Null while the overlay is scrolling, or too little content is mounted to reach the offset. */
  function getSeekOffset(): number | null {
    const { currentIndex, viewportHeight } = store.getState();
    const frame = frames[currentIndex];
    if (!frame || isOverlayScrolling) return null;
    const offset = frame.y + overlayOffset;
    return frames.length === verseCount || offset + viewportHeight <= contentHeight ? offset : null;
  }

  function seekCurrentVerse({ animated }: { animated: boolean }) {
    if (isOverlayScrolling) return;
    cancelSeekTimeout?.();
    const y = getSeekOffset();
    if (y === null) return;
    if (isSameOffset(y, scrollOffset)) return finishSeek();
    cancelSeekTimeout = clock.startTimer(() => {
      // `y` is stale, and the layout update will seek again.
      if (isLayoutPending) return;
      scrollOffset = y;
      scrollView?.scrollTo({ y, animated: false });
      finishSeek();
    }, SEEK_TIMEOUT_MS);
    scrollView?.scrollTo({ y, animated });
  }

  function followScrollOffset() {
    const isAtSeekEnd = seekEndOffset !== null && isSameOffset(seekEndOffset, scrollOffset);
    if (frames.length === 0 || isAtSeekEnd) return;
    seekEndOffset = null;
    const state = store.getState();
    const currentIndex = findCurrentIndex(frames, scrollOffset, state.viewportHeight);
    const endY = (frames[verseCount - 1]?.y ?? Infinity) + lastVerseHeight;
    const isEndReached = endY <= scrollOffset + state.viewportHeight;
    if (currentIndex !== state.currentIndex || isEndReached !== state.isEndReached) {
      store.setState({ currentIndex, isEndReached, isScrolledByUser: true });
    }
  }

  /** The events of one layout pass arrive in no fixed order, so they are applied together. */
  function scheduleLayoutUpdate() {
    if (isLayoutPending) return;
    isLayoutPending = true;
    clock.startTimer(() => {
      isLayoutPending = false;
      frames = resolveFrames(reportedFrames);
      if (isSeeking) seekCurrentVerse({ animated: false });
      else followScrollOffset();
    }, 0);
  }

  return {
    store,
    /** Gives control to the user's finger. */
    cancelSeek: finishSeek,
    attachScrollView(instance: typeof scrollView) {
      scrollView = instance;
    },
    selectVerse(index: number, options: { animated: boolean }) {
      isSeeking = true;
      resetOverlayScroll();
      store.setState({ currentIndex: index, isScrolledByUser: false, isEndReached: false });
      seekCurrentVerse(options);
    },
    handleVerseLayout(index: number, { y, height }: VerseFrame) {
      const hasMovedCurrentVerse =
        reportedFrames[index] !== undefined && index <= store.getState().currentIndex;
      if (hasMovedCurrentVerse && scrollOffset > 0) isSeeking = true;
      reportedFrames[index] = { y, height };
      scheduleLayoutUpdate();
    },
    /** The last frame also holds the footer, which `height` excludes. */
    handleLastVerseHeight(height: number) {
      lastVerseHeight = height;
    },
    handleContentHeight(height: number) {
      contentHeight = height;
      scheduleLayoutUpdate();
    },
    handleViewportHeight: (viewportHeight: number) => store.setState({ viewportHeight }),
    handleOverlayScroll(offset: number) {
      if (store.getState().isPositioned) return;
      overlayOffset = offset;
      isOverlayScrolling = true;
      cancelSeekTimeout?.();
      cancelSeekTimeout = clock.startTimer(() => {
        isOverlayScrolling = false;
        seekCurrentVerse({ animated: false });
      }, OVERLAY_IDLE_MS);
    },
    /** An event whose `eventContentHeight` is not the known one belongs to another layout. */
    handleScroll(offset: number, eventContentHeight: number) {
      scrollOffset = offset;
      if (isLayoutPending || !isSameOffset(eventContentHeight, contentHeight)) return;
      if (!isSeeking) return followScrollOffset();
      const seekOffset = getSeekOffset();
      if (seekOffset !== null && isSameOffset(offset, seekOffset)) finishSeek();
    },
  };
}

export type VerseScroller = ReturnType<typeof createVerseScroller>;
