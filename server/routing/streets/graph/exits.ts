import type { Edges, Exits } from './street-graph';

export function buildExits({ junctionCount, tail }: Edges): Exits {
  const first = new Int32Array(junctionCount + 1);
  for (let step = 0; step < tail.length; step++) first[tail[step]]++;
  for (let junction = 1; junction <= junctionCount; junction++) first[junction] += first[junction - 1];
  const steps = new Int32Array(tail.length);
  for (let step = tail.length - 1; step >= 0; step--) steps[--first[tail[step]]] = step;
  return { first, steps };
}
