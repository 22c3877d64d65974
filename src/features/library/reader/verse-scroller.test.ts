import { FakeClock } from '@test/fakes/fake-clock';

import { findCurrentIndex, resolveFrames } from './verse-offsets';
import { createVerseScroller, OVERLAY_IDLE_MS, SEEK_TIMEOUT_MS } from './verse-scroller';

const VERSE_COUNT = 78;
const VIEWPORT_HEIGHT = 600;

function createTestScroller(startIndex: number) {
  const clock = new FakeClock();
  const scrollTo = jest.fn();
  const scroller = createVerseScroller({ clock, startIndex, verseCount: VERSE_COUNT });
  scroller.attachScrollView({ scrollTo });
  scroller.handleViewportHeight(VIEWPORT_HEIGHT);
  let contentHeight = 0;

  function layOutVerses(height: number, fromIndex = 0, toIndex = VERSE_COUNT) {
    contentHeight = toIndex * height;
    scroller.handleContentHeight(contentHeight);
    for (let index = fromIndex; index < toIndex; index++) {
      scroller.handleVerseLayout(index, { y: index * height, height });
    }
    clock.advanceTime(0);
  }
  const reportScroll = (offset: number) => scroller.handleScroll(offset, contentHeight);
  return {
    clock,
    scroller,
    scrollTo,
    layOutVerses,
    reportScroll,
    getState: scroller.store.getState,
  };
}

describe('opening at a verse', () => {
  test('scrolls once, without animation, and is positioned only on arrival', () => {
    const { scrollTo, layOutVerses, reportScroll, getState } = createTestScroller(65);

    layOutVerses(300);
    expect(scrollTo.mock.calls).toEqual([[{ y: 19_500, animated: false }]]);
    expect(getState().isPositioned).toBe(false);

    reportScroll(19_500);
    expect(getState()).toMatchObject({ currentIndex: 65, isPositioned: true });
  });

  test('waits until enough verses are mounted below it', () => {
    const { scrollTo, layOutVerses } = createTestScroller(5);

    layOutVerses(300, 0, 6);
    expect(scrollTo).not.toHaveBeenCalled();

    layOutVerses(300, 6, 12);
    expect(scrollTo).toHaveBeenCalledWith({ y: 1500, animated: false });
  });

  test('repeats a scroll that stopped short, and keeps the verse meanwhile', () => {
    const { clock, scrollTo, layOutVerses, reportScroll, getState } = createTestScroller(65);
    layOutVerses(300);

    reportScroll(9000);
    clock.advanceTime(SEEK_TIMEOUT_MS);

    expect(scrollTo).toHaveBeenNthCalledWith(2, { y: 19_500, animated: false });
    expect(getState()).toMatchObject({ currentIndex: 65, isPositioned: true });
  });
});

describe('scrolling the opening overlay', () => {
  test('delays the seek until the overlay is idle', () => {
    const { clock, scroller, scrollTo, layOutVerses } = createTestScroller(65);

    scroller.handleOverlayScroll(100);
    layOutVerses(300);
    clock.advanceTime(OVERLAY_IDLE_MS - 1);

    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('carries its offset and its verse over to the scroll view', () => {
    const { clock, scroller, scrollTo, layOutVerses, reportScroll, getState } =
      createTestScroller(65);

    scroller.handleOverlayScroll(640);
    layOutVerses(300);
    clock.advanceTime(OVERLAY_IDLE_MS);
    reportScroll(20_140);

    expect(scrollTo.mock.calls).toEqual([[{ y: 20_140, animated: false }]]);
    expect(getState()).toMatchObject({
      currentIndex: 67,
      isPositioned: true,
      isScrolledByUser: true,
    });
  });
});

describe('a change of layout', () => {
  test('brings the current verse back to the top', () => {
    const { scrollTo, layOutVerses, reportScroll, getState } = createTestScroller(0);
    layOutVerses(300);
    reportScroll(46 * 300);

    layOutVerses(500);

    expect(scrollTo.mock.calls).toEqual([[{ y: 46 * 500, animated: false }]]);
    expect(getState().currentIndex).toBe(46);
  });

  test('is followed although the timeout of an earlier seek expires during it', () => {
    const { clock, scrollTo, layOutVerses } = createTestScroller(65);
    layOutVerses(300);

    clock.nowMs += SEEK_TIMEOUT_MS;
    layOutVerses(500);

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 65 * 500, animated: false });
  });

  test('does not change the verse when its scroll event arrives before its layout events', () => {
    const { scroller, layOutVerses, reportScroll, getState } = createTestScroller(0);
    layOutVerses(300);
    reportScroll(46 * 300);

    scroller.handleScroll(7200, VERSE_COUNT * 100);

    expect(getState().currentIndex).toBe(46);
  });

  test('below the current verse does not move the page', () => {
    const { scrollTo, layOutVerses, reportScroll } = createTestScroller(0);
    layOutVerses(300, 0, 6);
    reportScroll(380);

    layOutVerses(300, 6, 12);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

test('the verses that an animated scroll passes do not become current', () => {
  const { scroller, layOutVerses, reportScroll, getState } = createTestScroller(0);
  layOutVerses(300);

  scroller.selectVerse(3, { animated: true });
  reportScroll(300);

  expect(getState()).toMatchObject({ currentIndex: 3, isScrolledByUser: false });
});

test('a drag takes over from an animated scroll', () => {
  const { clock, scroller, scrollTo, layOutVerses, reportScroll, getState } = createTestScroller(0);
  layOutVerses(300);
  scroller.selectVerse(3, { animated: true });

  scroller.cancelSeek();
  reportScroll(300);
  clock.advanceTime(SEEK_TIMEOUT_MS);

  expect(getState()).toMatchObject({ currentIndex: 1, isScrolledByUser: true });
  expect(scrollTo).toHaveBeenCalledTimes(1);
});

test('a verse that moved without reporting follows the verse before it', () => {
  const frames = resolveFrames([
    { y: 80, height: 500 },
    { y: 380, height: 300 },
  ]);

  expect(frames[1]).toEqual({ y: 580, height: 300 });
});

test.each([
  { verseHeight: 100, scrollOffset: 49, expectedIndex: 0 },
  { verseHeight: 100, scrollOffset: 51, expectedIndex: 1 },
  { verseHeight: 1500, scrollOffset: 1299, expectedIndex: 0 },
  { verseHeight: 1500, scrollOffset: 1301, expectedIndex: 1 },
  { verseHeight: 100, scrollOffset: 900, expectedIndex: 2 },
])(
  'with verses $verseHeight high, offset $scrollOffset selects index $expectedIndex',
  ({ verseHeight, scrollOffset, expectedIndex }) => {
    const frames = [0, 1, 2].map((index) => ({ y: index * verseHeight, height: verseHeight }));

    expect(findCurrentIndex(frames, scrollOffset, VIEWPORT_HEIGHT)).toBe(expectedIndex);
  },
);
