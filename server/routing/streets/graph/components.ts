import { NONE } from '../../../model/schedule';
import { BARRED, type Edges, type Exits } from './street-graph';

/** A network of its own, such as a large island's. Less is a mapping slip, a private estate or the stub of a cut road. */
const SMALLEST_NETWORK_M = 30_000;
/** In a small extract, whatever is near the largest in size. */
const SMALLEST_SHARE = 0.2;

/** Tarjan's strongly connected components, without recursion. */
function strongComponents({ tail }: Edges, { first, steps }: Exits, cost: Int32Array): Int32Array {
  const count = first.length - 1;
  const component = new Int32Array(count).fill(NONE);
  const [order, lowest, unassigned, trail] = [0, 1, 2, 3].map(() => new Int32Array(count));
  const nextExit = first.slice();
  let [visited, waiting, depth] = [0, 0, 0];
  const enter = (node: number): void => {
    order[node] = lowest[node] = ++visited;
    unassigned[waiting++] = trail[depth++] = node;
  };
  for (let root = 0; root < count; root++) {
    if (order[root] === 0) enter(root);
    while (depth > 0) {
      const node = trail[depth - 1];
      if (nextExit[node] < first[node + 1]) {
        const step = steps[nextExit[node]++];
        if (cost[step] === BARRED) continue;
        const next = tail[step ^ 1];
        if (order[next] === 0) enter(next);
        else if (component[next] === NONE) lowest[node] = Math.min(lowest[node], order[next]);
        continue;
      }
      if (--depth > 0) lowest[trail[depth - 1]] = Math.min(lowest[trail[depth - 1]], lowest[node]);
      if (lowest[node] === order[node]) while (component[node] === NONE) component[unassigned[--waiting]] = node;
    }
  }
  return component;
}

/**
 * Bars every edge on which a journey would be stranded, so that points snap to the connected streets. Returns each
 * edge's component, counting from 1 for the largest, or 0 if it is barred.
 */
export function barIslands(edges: Edges, exits: Exits, cost: Int32Array): Uint16Array {
  const ofJunction = strongComponents(edges, exits, cost);
  const strongComponentOf = (edge: number): number => {
    const id = ofJunction[edges.tail[2 * edge]];
    const isOpen = cost[2 * edge] !== BARRED || cost[2 * edge + 1] !== BARRED;
    return isOpen && id === ofJunction[edges.tail[2 * edge + 1]] ? id : NONE;
  };
  const lengthsM = new Float32Array(edges.junctionCount);
  edges.lengthM.forEach((lengthM, edge) => {
    const id = strongComponentOf(edge);
    if (id !== NONE) lengthsM[id] += lengthM;
  });
  const leastM = Math.min(SMALLEST_NETWORK_M, SMALLEST_SHARE * lengthsM.reduce((a, b) => Math.max(a, b), 0));
  const kept: number[] = [];
  lengthsM.forEach((lengthM, id) => lengthM > 0 && lengthM >= leastM && kept.push(id));
  const numbers = new Map(kept.sort((a, b) => lengthsM[b] - lengthsM[a]).map((id, rank) => [id, rank + 1]));

  const component = new Uint16Array(edges.lengthM.length);
  for (let edge = 0; edge < component.length; edge++) {
    component[edge] = numbers.get(strongComponentOf(edge)) ?? 0;
    if (component[edge] === 0) cost.fill(BARRED, 2 * edge, 2 * edge + 2);
  }
  return component;
}
