import { type Arcs, BARRED, type Edges } from './street-graph';

export type ArcVisitor = (tail: number, head: number, step: number, cost: number) => void;
/** Calls the visitor for every arc, in the same order each time. */
export type ArcSource = (visit: ArcVisitor) => void;

export function buildArcs(nodeCount: number, edges: Edges, forEachArc: ArcSource): Arcs {
  const first = new Int32Array(nodeCount + 1);
  forEachArc((tail) => first[tail]++);
  for (let node = 1; node <= nodeCount; node++) first[node] += first[node - 1];
  const count = first[nodeCount];
  const arcs = {
    first,
    node: new Int32Array(count),
    cost: new Int32Array(count),
    lengthM: new Float32Array(count),
    step: new Int32Array(count),
  };
  forEachArc((tail, head, step, cost) => {
    const arc = --first[tail];
    arcs.node[arc] = head;
    arcs.cost[arc] = cost;
    arcs.lengthM[arc] = edges.lengthM[step >> 1];
    arcs.step[arc] = step;
  });
  return arcs;
}

/** Every step that is not barred, with no regard to turn restrictions. */
export function openSteps({ tail, cost }: Edges): ArcSource {
  return (visit) => {
    for (let step = 0; step < cost.length; step++) {
      if (cost[step] !== BARRED) visit(tail[step], tail[step ^ 1], step, cost[step]);
    }
  };
}

export function reversed(forEachArc: ArcSource): ArcSource {
  return (visit) => forEachArc((tail, head, step, cost) => visit(head, tail, step, cost));
}
