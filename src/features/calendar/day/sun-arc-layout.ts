import { clampValue } from '@/styles/clamp-value';

/** `x` is measured from the left edge, and `altitude` upward from the horizon. */
export type ArcPoint = { x: number; altitude: number };
export type LabelBox = { left: number; bottom: number; width: number; height: number };

/** Positions along the daytime, from 0 at sunrise to 1 at sunset. */
type LabelFractions = { rahuKaal: number; abhijit: number | null; now: number | null };

export const ARC_HEIGHT = 112;
export const SUN_RADIUS = 20;
const MAX_ARC_HALF_WIDTH = 150;
const ARC_MARGIN = 25;

const LABEL_METRICS = {
  abhijit: { width: 108, height: 24, clearance: 8 },
  rahuKaal: { width: 92, height: 46, clearance: 6 },
  now: { width: 82, height: 24, clearance: SUN_RADIUS },
};

export function getArcHalfWidth(width: number): number {
  return Math.min(MAX_ARC_HALF_WIDTH, width / 2 - ARC_MARGIN);
}

export function getArcPoint(fraction: number, width: number): ArcPoint {
  const angle = Math.PI * fraction;
  return {
    x: width / 2 - getArcHalfWidth(width) * Math.cos(angle),
    altitude: ARC_HEIGHT * Math.sin(angle),
  };
}

/** A box outside the arc, as near to the point at `fraction` as the edges allow. */
function positionLabel(
  label: keyof LabelFractions,
  fraction: number,
  totalWidth: number,
): LabelBox {
  const { width, height, clearance } = LABEL_METRICS[label];
  const point = getArcPoint(fraction, totalWidth);
  const centerX = point.x - Math.cos(Math.PI * fraction) * (width / 2);
  const left = clampValue(centerX - width / 2, 0, totalWidth - width);

  const distanceFromApex = clampValue(totalWidth / 2, left, left + width) - totalWidth / 2;
  const arcAltitude =
    ARC_HEIGHT * Math.sqrt(Math.max(0, 1 - (distanceFromApex / getArcHalfWidth(totalWidth)) ** 2));
  return { left, bottom: Math.max(arcAltitude, point.altitude + clearance), width, height };
}

export function hasBoxOverlap(first: LabelBox, second: LabelBox | null): boolean {
  return (
    second !== null &&
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.bottom < second.bottom + second.height &&
    second.bottom < first.bottom + first.height
  );
}

/** `now` is null where it would overlap another label. */
export function layoutArcLabels(fractions: LabelFractions, width: number) {
  const abhijit =
    fractions.abhijit === null ? null : positionLabel('abhijit', fractions.abhijit, width);
  const rahuKaal = positionLabel('rahuKaal', fractions.rahuKaal, width);
  if (abhijit && hasBoxOverlap(rahuKaal, abhijit)) {
    rahuKaal.left =
      fractions.rahuKaal < 1 / 2 ? abhijit.left - rahuKaal.width : abhijit.left + abhijit.width;
  }
  const now = fractions.now === null ? null : positionLabel('now', fractions.now, width);
  const isNowClear = now && !hasBoxOverlap(now, rahuKaal) && !hasBoxOverlap(now, abhijit);
  return { abhijit, rahuKaal, now: isNowClear ? now : null };
}
