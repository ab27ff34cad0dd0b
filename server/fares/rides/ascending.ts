// Small sets of numbers, held as ascending lists.

export function isSubset(some: readonly number[], all: readonly number[]): boolean {
  let at = 0;
  for (const value of some) {
    while (at < all.length && all[at] < value) at++;
    if (all[at] !== value) return false;
  }
  return true;
}

/** One of the two itself, where that holds the other. */
export function unionOf(one: readonly number[], other: readonly number[]): readonly number[] {
  if (isSubset(other, one)) return one;
  if (isSubset(one, other)) return other;
  return [...new Set([...one, ...other])].sort((a, b) => a - b);
}

export function areEqual(one: readonly number[], other: readonly number[]): boolean {
  return one === other || (one.length === other.length && isSubset(one, other));
}
