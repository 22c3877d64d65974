import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import type { FakePlatform } from './fakes/fake-platform';

const VERSE_HEIGHT = 400;
const VIEWPORT_HEIGHT = 640;
const POLL_INTERVAL_MS_PER_VERSE = 10;
const MOUNT_TIMEOUT_MS = 25_000;

/** Jest has no layout engine, so this reports to the open reader what a scroll view would. */
export async function layOutReader(
  platform: FakePlatform,
  verseCount: number,
  verseHeight = VERSE_HEIGHT,
) {
  // Each query walks the whole tree, so frequent ones would starve the rendering that they wait for.
  await waitFor(() => expect(screen.queryAllByTestId('verse-frame').length).toBe(verseCount), {
    interval: POLL_INTERVAL_MS_PER_VERSE * verseCount,
    timeout: MOUNT_TIMEOUT_MS,
  });
  const scrollView = screen.getByTestId('verse-scroll-view');
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  const contentHeight = (verseCount - 1) * verseHeight + VIEWPORT_HEIGHT;
  const fireLayout = (element, y: number, height: number) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { y, height } } });
  const fireScroll = (y: number) =>
    act(async () =>
      fireEvent.scroll(scrollView, {
        nativeEvent: { contentOffset: { y }, contentSize: { height: contentHeight } },
      }),
    );

  await act(async () => {
    fireLayout(scrollView, 0, VIEWPORT_HEIGHT);
    fireEvent(scrollView, 'contentSizeChange', 360, contentHeight);
    screen
      .getAllByTestId('verse-frame')
      .forEach((frame, verseIndex) => fireLayout(frame, verseIndex * verseHeight, verseHeight));
    fireLayout(screen.getAllByTestId('verse-frame').at(-1).children[0], 0, verseHeight);
    platform.clock.advanceTime(0);
  });
  const getRequestedOffset = () => (scrollTo.mock.lastCall?.[0] as { y: number })?.y ?? 0;
  await fireScroll(getRequestedOffset());

  return {
    /** The one-based verse that the reader has last asked to have at the top. */
    getRequestedVerse: () => getRequestedOffset() / verseHeight + 1,
    scrollToVerse: (verse: number) => fireScroll((verse - 1) * verseHeight),
  };
}

/** Much faster than a query by role, in a tree as large as a chapter. */
export async function pressLabel(label: string | RegExp) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

export async function pressText(text: string | RegExp) {
  const control = await screen.findByText(text);
  await act(async () => fireEvent.press(control));
}

/** Opens the sheet of `verseName` and presses one of its actions. */
export async function pressVerseAction(verseName: string, actionLabel: string) {
  await pressLabel(`Options for ${verseName}`);
  const action = within(screen.getByTestId('verse-actions')).getByText(actionLabel);
  await act(async () => fireEvent.press(action));
}
