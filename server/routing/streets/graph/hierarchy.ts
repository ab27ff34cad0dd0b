import { NONE } from '../../../model/schedule';
import { sharedArray } from '../shared-array';
import { contract } from './contraction';
import { BARRED, type Hierarchy, type Streets } from './street-graph';

/** Each junction's arcs become edges that leave it. Two that are one street, each way, share an edge. */
export function buildHierarchy(streets: Streets): Hierarchy {
  const { arcs, isCore } = contract(streets);
  const { junctionCount } = streets.edges;
  const first = sharedArray(Int32Array, junctionCount + 1);

  const forEachEdge = (visit: (junction: number, out: number, back: number) => void): void => {
    for (let junction = 0; junction < junctionCount; junction++) {
      const arriving: number[] = [];
      for (let arc = arcs.firstAt(junction, 1); arc !== NONE; arc = arcs.after(arc, 1)) arriving.push(arc);
      for (let out = arcs.firstAt(junction, 0); out !== NONE; out = arcs.after(out, 0)) {
        const at = arriving.findIndex(
          (arc) => arcs.from[arc] === arcs.to[out] && arcs.lengthM[arc] === arcs.lengthM[out],
        );
        visit(junction, out, at === NONE ? NONE : arriving.splice(at, 1)[0]);
      }
      for (const back of arriving) visit(junction, NONE, back);
    }
  };
  forEachEdge((junction) => first[junction + 1]++);
  for (let junction = 0; junction < junctionCount; junction++) first[junction + 1] += first[junction];

  const count = first[junctionCount];
  const [tail, cost] = [sharedArray(Int32Array, 2 * count), sharedArray(Int32Array, 2 * count)];
  const [steps, lengthM] = [sharedArray(Int32Array, count), sharedArray(Float32Array, count)];
  let edge = 0;
  forEachEdge((junction, out, back) => {
    tail.set([junction, out === NONE ? arcs.from[back] : arcs.to[out]], 2 * edge);
    cost.set(
      [out, back].map((arc) => (arc === NONE ? BARRED : arcs.cost[arc])),
      2 * edge,
    );
    lengthM[edge] = arcs.lengthM[out === NONE ? back : out];
    steps[edge] = 2 * edge++;
  });
  return { edges: { junctionCount, tail, lengthM }, exits: { first, steps }, cost, isCore };
}
