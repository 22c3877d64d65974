/** Less than the viewport, so that the line being spoken stays visible if the estimate is off. */
const PAGE_FRACTION = 0.6;

type TargetLayout = { y: number; height: number };

/**
 * The scroll offset that shows the point `fraction` of the way down `target`. A target taller than
 * the viewport moves a page at a time, since moving text is hard to read.
 */
export function calculateScrollOffset(
  target: TargetLayout,
  viewportHeight: number,
  fraction: number,
): number {
  const overflowHeight = target.height - viewportHeight;
  if (overflowHeight <= 0 || viewportHeight <= 0) return target.y;
  const pageHeight = viewportHeight * PAGE_FRACTION;
  const marginHeight = (viewportHeight - pageHeight) / 2;
  const pageIndex = Math.floor(Math.max(0, fraction * target.height - marginHeight) / pageHeight);
  return target.y + Math.min(pageIndex * pageHeight, overflowHeight);
}

/** A verse's lines. `fraction` is 0 while the first is recited, and 1 during the last. */
export type RecitedLines = TargetLayout & { fraction: number };

/** The least scroll offset that shows all of `lines`, or else one that shows the recited line. */
export function calculateLineOffset(lines: RecitedLines, viewportHeight: number): number {
  const overflowHeight = lines.height - viewportHeight;
  return Math.max(0, lines.y + overflowHeight * (overflowHeight > 0 ? lines.fraction : 1));
}

/**
 * The margin that lets the last target scroll to the top of the viewport. Without it, scrolling
 * stops early and clips a line of the text above. 0 when all of the content fits.
 */
export function calculateEndMargin(lastTarget: TargetLayout, viewportHeight: number): number {
  if (lastTarget.y + lastTarget.height <= viewportHeight) return 0;
  return Math.max(0, viewportHeight - lastTarget.height);
}
