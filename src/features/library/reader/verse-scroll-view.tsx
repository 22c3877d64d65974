import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { createThemedStyles } from '@/styles/theme-context';

import type { VerseScroller } from './verse-scroller';

/** Enough verses to fill a screen when only the original is shown. */
const BATCH_SIZE = 6;
/** Android drops events, including the last one, under any longer interval. */
const SCROLL_EVENT_INTERVAL_MS = 16;

interface VerseScrollViewProps {
  scroller: VerseScroller;
  verseCount: number;
  /** Must return a memoized element, since each batch calls it again for the earlier verses. */
  renderVerse(verseIndex: number): ReactNode;
  header: ReactNode;
  footer: ReactNode;
}

function listIndexes(startIndex: number, endIndex: number): number[] {
  return Array.from({ length: endIndex - startIndex }, (_, offset) => startIndex + offset);
}

/** Rises to `totalCount` by one batch per interruptible render, so that touches are not blocked. */
function useMountedCount(totalCount: number): number {
  const [mountedCount, setMountedCount] = useState(BATCH_SIZE);
  useEffect(() => {
    if (mountedCount < totalCount)
      startTransition(() => setMountedCount(mountedCount + BATCH_SIZE));
  }, [mountedCount, totalCount]);
  return Math.min(mountedCount, totalCount);
}

/**
 * Mounts a chapter from the top, so that no verse moves once it has been measured. Until the scroll
 * view has reached the opening verse, a scrollable overlay shows one batch from that verse on.
 */
export function VerseScrollView({
  scroller,
  verseCount,
  renderVerse,
  header,
  footer,
}: VerseScrollViewProps) {
  const styles = useStyles();
  const { store, attachScrollView } = scroller;
  const mountedCount = useMountedCount(verseCount);
  const viewportHeight = useStore(store, (state) => state.viewportHeight);
  const overlayIndex = useStore(store, (state) => (state.isPositioned ? null : state.currentIndex));

  const renderLastVerse = () => (
    <>
      <View
        onLayout={({ nativeEvent }) => scroller.handleLastVerseHeight(nativeEvent.layout.height)}
      >
        {renderVerse(verseCount - 1)}
      </View>
      {footer}
    </>
  );

  return (
    <View style={styles.viewport}>
      <ScrollView
        ref={attachScrollView}
        testID="verse-scroll-view"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) =>
          scroller.handleScroll(nativeEvent.contentOffset.y, nativeEvent.contentSize.height)
        }
        onScrollBeginDrag={scroller.cancelSeek}
        onLayout={({ nativeEvent }) => scroller.handleViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => scroller.handleContentHeight(height)}
      >
        {header}
        {listIndexes(0, mountedCount).map((verseIndex) => {
          const isLast = verseIndex === verseCount - 1;
          return (
            <View
              key={verseIndex}
              testID="verse-frame"
              onLayout={({ nativeEvent }) =>
                scroller.handleVerseLayout(verseIndex, nativeEvent.layout)
              }
              // The last verse must be able to reach the top, or it could not become current.
              style={isLast && { minHeight: viewportHeight }}
            >
              {isLast ? renderLastVerse() : renderVerse(verseIndex)}
            </View>
          );
        })}
      </ScrollView>
      {overlayIndex !== null && (
        <ScrollView
          key={overlayIndex}
          aria-hidden
          // Unlike View, ScrollView does not derive these two from `aria-hidden`.
          accessibilityElementsHidden
          importantForAccessibility="no-hide-descendants"
          testID="opening-overlay"
          bounces={false}
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onScroll={({ nativeEvent }) => scroller.handleOverlayScroll(nativeEvent.contentOffset.y)}
          style={styles.overlay}
        >
          {listIndexes(overlayIndex, Math.min(overlayIndex + BATCH_SIZE, verseCount)).map(
            (verseIndex) => (
              <View key={verseIndex}>{renderVerse(verseIndex)}</View>
            ),
          )}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
