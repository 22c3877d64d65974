/** Less than the viewport, so that the line being spoken stays visible if the estimate is off. */
const PAGE_FRACTION = 0.6;

/**
 * The scroll offset that shows the point `fraction` of the way down `target`. A target taller than
 * the viewport moves a page at a time, since moving text is hard to read.
 */
export function calculateScrollOffset(
  target: { y: number; height: number },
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
