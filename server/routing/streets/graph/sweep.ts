import { MinHeap } from '../min-heap';
import { type Arcs, UNREACHED } from './street-graph';

/** Dijkstra's search, over arrays that are kept from one search to the next. */
export class Sweep {
  /** By node, or `UNREACHED`. */
  readonly cost: Int32Array;
  readonly distanceM: Float64Array;
  private readonly reached: Int32Array;
  private reachedCount = 0;
  private readonly queue = new MinHeap();

  constructor(nodeCount: number) {
    this.cost = new Int32Array(nodeCount).fill(UNREACHED);
    this.distanceM = new Float64Array(nodeCount);
    this.reached = new Int32Array(nodeCount);
  }

  clear(): void {
    for (let at = 0; at < this.reachedCount; at++) this.cost[this.reached[at]] = UNREACHED;
    this.reachedCount = 0;
    this.queue.clear();
  }

  seed(node: number, cost: number, distanceM: number): void {
    if (cost >= this.cost[node]) return;
    if (this.cost[node] === UNREACHED) this.reached[this.reachedCount++] = node;
    this.cost[node] = cost;
    this.distanceM[node] = distanceM;
    this.queue.push(cost, node);
  }

  /** Goes on until `target`'s cost is final, or known to be above `maxCost`. The next call takes up from there. */
  settle({ first, node: head, cost: arcCost, lengthM }: Arcs, target: number, maxCost: number): void {
    const { cost, distanceM, queue } = this;
    while (queue.size > 0 && queue.leastKey <= maxCost && queue.leastKey < cost[target]) {
      const soFar = queue.leastKey;
      const node = queue.pop();
      if (soFar > cost[node]) continue;
      for (let arc = first[node], end = first[node + 1]; arc < end; arc++) {
        const total = soFar + arcCost[arc];
        if (total < cost[head[arc]]) this.seed(head[arc], total, distanceM[node] + lengthM[arc]);
      }
    }
  }
}
