/** A verse's position in the scroll content. */
export interface VerseFrame {
  y: number;
  height: number;
}

/** Layout and scroll values are rounded to pixels, each by itself. */
const ROUNDING_TOLERANCE = 1.5;

export function isSameOffset(left: number, right: number): boolean {
  return Math.abs(left - right) <= ROUNDING_TOLERANCE;
}

/**
 * Returns the frames up to the first verse that has reported none. Verses are adjacent, so a `y`
 * that disagrees with the previous verse's bottom edge is stale, and is replaced by that edge.
 */
export function resolveFrames(reportedFrames: (VerseFrame | undefined)[]): VerseFrame[] {
  const frames: VerseFrame[] = [];
  for (const frame of reportedFrames) {
    if (!frame) break;
    const previous = frames.at(-1);
    const expectedY = previous ? previous.y + previous.height : frame.y;
    frames.push(isSameOffset(frame.y, expectedY) ? frame : { y: expectedY, height: frame.height });
  }
  return frames;
}

/** A verse stays current while half of it, or a third of the viewport, lies below the top edge. */
export function findCurrentIndex(
  frames: VerseFrame[],
  scrollOffset: number,
  viewportHeight: number,
): number {
  const index = frames.findIndex(
    ({ y, height }) => y + height - scrollOffset > Math.min(height / 2, viewportHeight / 3),
  );
  return index === -1 ? frames.length - 1 : index;
}
