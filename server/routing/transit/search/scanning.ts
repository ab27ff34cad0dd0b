/** When this share of the nodes has improved, scanning every pattern is quicker than finding which to scan. */
export const MANY_IMPROVED = 1 / 8;

/** `Math.min` without its branch, which the processor could not predict. */
export function least(a: number, b: number): number {
  return (b + ((a - b) & ((a - b) >> 31))) | 0;
}
