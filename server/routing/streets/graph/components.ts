import { buildArcs, openSteps } from './arcs';
import { type Arcs, type Edges, NONE } from './street-graph';

/** A network of its own, such as a large island's. Less is a mapping slip, a private estate or the stub of a cut road. */
const SMALLEST_NETWORK_M = 30_000;
/** In a small extract, whatever is near the largest in size. */
const SMALLEST_SHARE = 0.2;

/** Tarjan's strongly connected components, without recursion. */
function strongComponents({ first, node: head }: Arcs): Int32Array {
  const count = first.length - 1;
  const component = new Int32Array(count).fill(NONE);
  const [order, lowest, unassigned, trail] = [0, 1, 2, 3].map(() => new Int32Array(count));
  const nextArc = first.slice();
  let [visited, waiting, depth] = [0, 0, 0];
  const enter = (node: number): void => {
    order[node] = lowest[node] = ++visited;
    unassigned[waiting++] = trail[depth++] = node;
  };
  for (let root = 0; root < count; root++) {
    if (order[root] === 0) enter(root);
    while (depth > 0) {
      const node = trail[depth - 1];
      if (nextArc[node] < first[node + 1]) {
        const next = head[nextArc[node]++];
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

/** By edge: its component, or `NONE` if a journey that started there would be stranded. Names the largest too. */
export function connectedNetworks(edges: Edges, junctions: number): { component: Int32Array; largest: number } {
  const ofJunction = strongComponents(buildArcs(junctions, edges, openSteps(edges)));
  const lengthM = new Float64Array(junctions);
  let largest = 0;
  const component = new Int32Array(edges.count).map((_, edge) => {
    const id = ofJunction[edges.tail[2 * edge]];
    if (id !== ofJunction[edges.tail[2 * edge + 1]]) return NONE;
    lengthM[id] += edges.lengthM[edge];
    if (lengthM[id] > lengthM[largest]) largest = id;
    return id;
  });
  const leastM = Math.min(SMALLEST_NETWORK_M, SMALLEST_SHARE * lengthM[largest]);
  return { component: component.map((id) => (id !== NONE && lengthM[id] >= leastM ? id : NONE)), largest };
}
