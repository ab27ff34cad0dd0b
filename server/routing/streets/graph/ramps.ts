import { NONE } from '../../../model/schedule';
import { type Snap, isAtJunction } from './snap';
import { BARRED, type ModeGraph } from './street-graph';

/** The part of an edge between a snapped point and a junction. */
export interface Ramp {
  junction: number;
  step: number;
  cost: number;
  distanceM: number;
}

function ramp({ edges, cost }: ModeGraph, junction: number, step: number, share: number): Ramp {
  return { junction, step, cost: Math.round(cost[step] * share), distanceM: edges.lengthM[step >> 1] * share };
}

/** `ahead` is 1 for the ramps that leave the point, and 0 for those that arrive at it. */
function rampsAt(graph: ModeGraph, { edge, share }: Snap, ahead: 0 | 1): Ramp[] {
  const ramps: Ramp[] = [];
  const add = (step: number): void => {
    const end = step ^ ahead;
    if (graph.cost[step] !== BARRED) ramps.push(ramp(graph, graph.edges.tail[end], step, end & 1 ? 1 - share : share));
  };
  for (let step = 2 * edge; step <= 2 * edge + 1; step++) {
    add(step);
    graph.variants.get(step)?.forEach(add);
  }
  return ramps;
}

function atJunction({ edges, copies }: ModeGraph, { edge, share }: Snap): Ramp[] {
  const step = (2 * edge + share) | 0;
  const original = edges.tail[step];
  return [original, ...(copies.get(original) ?? [])].map((junction) => ({ junction, step, cost: 0, distanceM: 0 }));
}

/** From a point to the junctions ahead of it. */
export function rampsOn(graph: ModeGraph, snap: Snap): Ramp[] {
  return isAtJunction(snap) ? atJunction(graph, snap) : rampsAt(graph, snap, 1);
}

/** To a point from each junction that may turn into its edge. */
export function rampsOff(graph: ModeGraph, snap: Snap): Ramp[] {
  return isAtJunction(snap) ? atJunction(graph, snap) : rampsAt(graph, snap, 0);
}

/** Straight along one edge from a point to another, where its direction allows. */
export function rampBetween(graph: ModeGraph, from: Snap, to: Snap): Ramp | null {
  if (from.edge !== to.edge || isAtJunction(from) || isAtJunction(to)) return null;
  const share = to.share - from.share;
  const along = rampsOn(graph, from).find(({ step }) => (step & 1 ? share <= 0 : share >= 0));
  return along ? ramp(graph, NONE, along.step, Math.abs(share)) : null;
}
