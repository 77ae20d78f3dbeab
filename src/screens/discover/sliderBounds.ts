export type Bounds = { lower: number; upper: number };

export type BoundName = keyof Bounds;

/** Of two equal bounds, returns the one that widens the range toward `value`. */
export function findNearestBound(
  { lower, upper }: Bounds,
  value: number,
): BoundName {
  return value < (lower + upper) / 2 ? 'lower' : 'upper';
}

/** Moving one bound past the other moves both, so the range is never empty. */
export function moveBound(
  { lower, upper }: Bounds,
  boundName: BoundName,
  value: number,
): Bounds {
  return boundName === 'lower'
    ? { lower: value, upper: Math.max(value, upper) }
    : { lower: Math.min(value, lower), upper: value };
}
