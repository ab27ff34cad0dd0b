import type { Snap } from './snap';
import { BARRED, type ModeGraph, NONE } from './street-graph';

/** The part of an edge between a snapped point and one of the graph's nodes. */
export interface Ramp {
  node: number;
  step: number;
  cost: number;
  distanceM: number;
}

/** How far along a step a snapped point is, from 0 to 1. */
function shareAlong(snap: Snap, step: number): number {
  return step & 1 ? 1 - snap.share : snap.share;
}

function ramp({ edges }: ModeGraph, node: number, step: number, share: number): Ramp {
  return { node, step, cost: Math.round(edges.cost[step] * share), distanceM: edges.lengthM[step >> 1] * share };
}

/** From a point to the nodes ahead of it. */
export function rampsOn(graph: ModeGraph, snap: Snap): Ramp[] {
  const { outgoing, edges } = graph;
  const ramps: Ramp[] = [];
  for (let step = 2 * snap.edge; step <= 2 * snap.edge + 1; step++) {
    if (edges.cost[step] === BARRED) continue;
    const arc = outgoing.step.indexOf(step, outgoing.first[edges.tail[step]]);
    ramps.push(ramp(graph, outgoing.node[arc], step, 1 - shareAlong(snap, step)));
  }
  return ramps;
}

/** To a point from each node that may turn into its edge. */
export function rampsOff(graph: ModeGraph, snap: Snap): Ramp[] {
  const { outgoing, edges, nextCopy } = graph;
  const ramps: Ramp[] = [];
  for (let step = 2 * snap.edge; step <= 2 * snap.edge + 1; step++) {
    for (let node = edges.tail[step]; node !== NONE; node = nextCopy[node]) {
      for (let arc = outgoing.first[node]; arc < outgoing.first[node + 1]; arc++) {
        if (outgoing.step[arc] === step) ramps.push(ramp(graph, node, step, shareAlong(snap, step)));
      }
    }
  }
  return ramps;
}

/** Straight along one edge from a point to another, where its direction allows. */
export function rampBetween(graph: ModeGraph, from: Snap, to: Snap): Ramp | null {
  if (from.edge !== to.edge) return null;
  const step = 2 * from.edge + (to.share < from.share ? 1 : 0);
  const share = Math.abs(to.share - from.share);
  return graph.edges.cost[step] === BARRED && share > 0 ? null : ramp(graph, NONE, step, share);
}
