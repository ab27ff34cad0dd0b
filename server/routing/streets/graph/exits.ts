import { sharedArray } from '../shared-array';
import { BARRED, type Edges, type Exits } from './street-graph';

/** `costs` are those of each mode that shares the edges. */
export function buildExits({ junctionCount, tail }: Edges, costs: readonly Int32Array[]): Exits {
  const isUsed = (step: number): boolean => costs.some((cost) => cost[step] !== BARRED || cost[step ^ 1] !== BARRED);
  const used = new Uint8Array(tail.length / 2).map((_, edge) => Number(isUsed(2 * edge)));
  const first = sharedArray(Int32Array, junctionCount + 1);
  for (let step = 0; step < tail.length; step++) first[tail[step]] += used[step >> 1];
  for (let junction = 1; junction <= junctionCount; junction++) first[junction] += first[junction - 1];
  const steps = sharedArray(Int32Array, first[junctionCount]);
  for (let step = tail.length - 1; step >= 0; step--) if (used[step >> 1]) steps[--first[tail[step]]] = step;

  const onward = new Uint16Array(junctionCount).map((_, junction) => first[junction + 1] - first[junction]);
  for (let leaf = 0; leaf < junctionCount; leaf++) {
    // Takes each dead end off the junction that it hangs from, which may leave that a dead end in turn.
    for (let junction = leaf; onward[junction] === 1;) {
      const wayIn = steps[first[junction]] ^ 1;
      const parent = tail[wayIn];
      const last = first[parent] + onward[parent] - 1;
      const at = steps.indexOf(wayIn, first[parent]);
      if (at > last) break;
      steps[at] = steps[last];
      steps[last] = wayIn;
      onward[parent]--;
      junction = parent;
    }
  }
  return { first, steps, onward };
}
