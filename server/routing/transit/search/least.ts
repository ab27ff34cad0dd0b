/** `Math.min` without its branch, which the processor could not predict. */
export function least(a: number, b: number): number {
  return (b + ((a - b) & ((a - b) >> 31))) | 0;
}
