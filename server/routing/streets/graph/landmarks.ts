import { buildArcs } from './arcs';
import { BARRED, type Edges, UNREACHED } from './street-graph';
import { Sweep } from './sweep';

export const LANDMARKS = 12;

/** The cost of an edge in its quicker direction. */
export function leastCost({ cost }: Edges, edge: number): number {
  const [along, against] = [cost[2 * edge], cost[2 * edge + 1]];
  return along === BARRED || against === BARRED ? Math.max(along, against) : Math.min(along, against);
}

/**
 * The table for A* with landmarks (Goldberg and Harrelson's ALT), each as far as can be from those before it. Every
 * edge counts as two-way at its quicker speed, so one table bounds both directions. Other components than `start`'s
 * get zeros.
 */
export function measureLandmarks(edges: Edges, junctions: number, junctionOf: number[], start: number): Int32Array {
  const table = new Int32Array(junctionOf.length * LANDMARKS);
  if (junctions === 0) return table;
  const arcs = buildArcs(junctions, edges, (visit) =>
    edges.tail.forEach((tail, step) => visit(tail, edges.tail[step ^ 1], step, leastCost(edges, step >> 1))),
  );
  const sweep = new Sweep(junctions);
  const nearestLandmark = new Int32Array(junctions).fill(UNREACHED);
  let from = start;
  // The first sweep only finds the edge of the map.
  for (let landmark = -1; landmark < LANDMARKS; landmark++) {
    sweep.clear();
    sweep.seed(from, 0, 0);
    let furthest = -1;
    for (let junction = 0; junction < junctions; junction++) {
      sweep.settle(arcs, junction, UNREACHED);
      const cost = sweep.cost[junction];
      if (cost === UNREACHED) continue;
      if (landmark >= 0) table[junction * LANDMARKS + landmark] = cost;
      nearestLandmark[junction] = landmark === 0 ? cost : Math.min(nearestLandmark[junction], cost);
      if (nearestLandmark[junction] <= furthest) continue;
      furthest = nearestLandmark[junction];
      from = junction;
    }
  }
  for (let copy = junctions; copy < junctionOf.length; copy++) {
    table.copyWithin(copy * LANDMARKS, junctionOf[copy] * LANDMARKS, (junctionOf[copy] + 1) * LANDMARKS);
  }
  return table;
}
