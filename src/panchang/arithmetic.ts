/** The remainder in [0, `divisor`), for a negative `dividend` too. */
export function floorMod(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

/** The shortest rotation from `fromDeg` to `toDeg`, in [-180, 180). */
export function subtractAngles(toDeg: number, fromDeg: number): number {
  const differenceDeg = toDeg - fromDeg;
  return differenceDeg - 360 * Math.round(differenceDeg / 360);
}

/** `angleDeg` plus the multiple of 360 that brings it nearest to `referenceDeg`. */
export function unwrapAngle(angleDeg: number, referenceDeg: number): number {
  return referenceDeg + subtractAngles(angleDeg, referenceDeg);
}

/** The integers from `first` through `last`; empty if `last` is the smaller. */
export function listIntegers(first: number, last: number): number[] {
  const integers: number[] = [];
  for (let integer = first; integer <= last; integer++) integers.push(integer);
  return integers;
}
