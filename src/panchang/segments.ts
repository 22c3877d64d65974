import {
  findCrossingMs,
  LONGITUDE_SUM,
  MOON_ELONGATION,
  MOON_LONGITUDE,
  type CyclicAngle,
} from './angles';
import type { TimeRange } from './time-range';

/** One tithi, nakshatra, yoga or karana. `index` is one-based. */
export type Segment = { index: number; endMs: number };
/** Consecutive segments; never empty. */
export type SegmentList = [Segment, ...Segment[]];
export type PanchangElement = 'tithi' | 'nakshatra' | 'yoga' | 'karana';

/** Each element divides an angle into equal segments (docs/panchang.md, "Conventions"). */
const DIVISION_BY_ELEMENT: Record<PanchangElement, { angle: CyclicAngle; segmentCount: number }> = {
  tithi: { angle: MOON_ELONGATION, segmentCount: 30 },
  nakshatra: { angle: MOON_LONGITUDE, segmentCount: 27 },
  yoga: { angle: LONGITUDE_SUM, segmentCount: 27 },
  karana: { angle: MOON_ELONGATION, segmentCount: 60 },
};

export function calculateSegmentIndex(element: PanchangElement, instantMs: number): number {
  const { angle, segmentCount } = DIVISION_BY_ELEMENT[element];
  return Math.floor((angle.calculateDeg(instantMs) * segmentCount) / 360) + 1;
}

/** The segments from the one in force at `range.startMs` through the one in force at its end. */
export function calculateSegments(element: PanchangElement, range: TimeRange): SegmentList {
  const { angle, segmentCount } = DIVISION_BY_ELEMENT[element];
  const createSegment = (index: number, fromMs: number): Segment => ({
    index,
    endMs: findCrossingMs(angle, (index * 360) / segmentCount, fromMs),
  });

  let segment = createSegment(calculateSegmentIndex(element, range.startMs), range.startMs);
  const segments: SegmentList = [segment];
  while (segment.endMs <= range.endMs) {
    segment = createSegment((segment.index % segmentCount) + 1, segment.endMs);
    segments.push(segment);
  }
  return segments;
}

/**
 * The segment in force at `instantMs`, or null after the last one ends. A Panchang's lists begin at
 * sunrise, so take them from the Panchang of `getHinduDate(instantMs, location)`.
 */
export function findSegmentAt(segments: readonly Segment[], instantMs: number): Segment | null {
  return segments.find((segment) => instantMs < segment.endMs) ?? null;
}
