import { BEADS_PER_MALA } from '@/practice/mala';

export const MALA_SIZE = { width: 390, height: 456 } as const;
export const MALA_CENTER = { x: 195, y: 186 } as const;
export const MERU_CENTER = { x: 195, y: 358 } as const;
/** The viewBox of mala-meru.svg, which includes the tassel. */
export const MERU_FRAME = { left: 170, top: 340, width: 50, height: 118 } as const;
export const DISC_DIAMETER = 196;

/** The length of thread at each end that the meru covers. */
const MERU_CLEARANCE = 13;
const SAMPLE_COUNT = 720;
const BEAD_FRAME_RADIUS = 11;

interface Point {
  x: number;
  y: number;
}

export interface BeadPosition extends Point {
  /** The direction of the thread. */
  angleDeg: number;
}

/** The thread makes two clockwise coils from the meru, which cross at the top. */
function getThreadPoint(fraction: number): Point {
  const angle = fraction * 4 * Math.PI;
  const radius = 154 + 12 * Math.tanh(7 * Math.cos(angle / 2));
  return {
    x: MALA_CENTER.x - radius * Math.sin(angle),
    y: MALA_CENTER.y + radius * Math.cos(angle),
  };
}

/** Spaces the beads evenly by arc length along a polyline that approximates the thread. */
function calculateBeadPositions(): BeadPosition[] {
  const chords = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const start = getThreadPoint(index / SAMPLE_COUNT);
    const end = getThreadPoint((index + 1) / SAMPLE_COUNT);
    const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
    return { start, deltaX, deltaY, length: Math.hypot(deltaX, deltaY) };
  });
  const threadLength = chords.reduce((sum, chord) => sum + chord.length, 0);
  const beadSpacing = (threadLength - 2 * MERU_CLEARANCE) / BEADS_PER_MALA;

  const positions: BeadPosition[] = [];
  let distanceToBead = MERU_CLEARANCE + beadSpacing / 2;
  for (const { start, deltaX, deltaY, length } of chords) {
    if (distanceToBead < length && positions.length < BEADS_PER_MALA) {
      positions.push({
        x: start.x + (deltaX * distanceToBead) / length,
        y: start.y + (deltaY * distanceToBead) / length,
        angleDeg: (Math.atan2(deltaY, deltaX) * 180) / Math.PI,
      });
      distanceToBead += beadSpacing;
    }
    distanceToBead -= length;
  }
  return positions;
}

/** In counting order. */
export const BEAD_POSITIONS: readonly BeadPosition[] = calculateBeadPositions();

/** The smallest rectangle, in whole units, that contains the beads at `positions`. */
export function calculateBeadFrame(positions: readonly Point[]) {
  const xValues = positions.map(({ x }) => x);
  const yValues = positions.map(({ y }) => y);
  const left = Math.floor(Math.min(...xValues) - BEAD_FRAME_RADIUS);
  const top = Math.floor(Math.min(...yValues) - BEAD_FRAME_RADIUS);
  return {
    left,
    top,
    width: Math.ceil(Math.max(...xValues) + BEAD_FRAME_RADIUS) - left,
    height: Math.ceil(Math.max(...yValues) + BEAD_FRAME_RADIUS) - top,
  };
}

/** From 0 to 108: a finished mala stays full until the next count. */
export function getCountedBeadCount(totalCount: number): number {
  return totalCount === 0 ? 0 : ((totalCount - 1) % BEADS_PER_MALA) + 1;
}
