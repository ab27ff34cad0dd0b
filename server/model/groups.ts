import { NONE } from './schedule';

/** The members of group `g` are `member[first[g]]` up to `member[first[g + 1]]`. */
export interface Groups {
  first: Int32Array;
  member: Int32Array;
}

/** Sorts the indexes of `groupOf` by its values, keeping their order. Those of `NONE` are left out. */
export function groupIndexes(groupOf: ArrayLike<number>, groupCount: number): Groups {
  const first = new Int32Array(groupCount + 1);
  for (let index = 0; index < groupOf.length; index++) if (groupOf[index] !== NONE) first[groupOf[index] + 1]++;
  for (let group = 0; group < groupCount; group++) first[group + 1] += first[group];

  const member = new Int32Array(first[groupCount]);
  const next = first.slice();
  for (let index = 0; index < groupOf.length; index++)
    if (groupOf[index] !== NONE) member[next[groupOf[index]]++] = index;
  return { first, member };
}

export function membersOf({ first, member }: Groups, group: number): Int32Array {
  return member.subarray(first[group], first[group + 1]);
}

/** Where each part would begin if they were laid end to end, and then where the last would end. */
export function offsetsOf(lengths: readonly number[]): Int32Array {
  const offsets = new Int32Array(lengths.length + 1);
  lengths.forEach((length, index) => (offsets[index + 1] = offsets[index] + length));
  return offsets;
}

export function concatenated(parts: readonly ArrayLike<number>[]): Int32Array {
  const offsets = offsetsOf(parts.map((part) => part.length));
  const whole = new Int32Array(offsets[parts.length]);
  parts.forEach((part, index) => whole.set(part, offsets[index]));
  return whole;
}

export function append<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}
