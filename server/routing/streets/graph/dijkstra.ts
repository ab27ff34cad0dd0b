import { MinHeap } from '../../min-heap';
import type { Ramp } from './ramps';
import { BARRED, type Streets, UNREACHED } from './street-graph';

/** Dijkstra's search, which goes only as far as it is asked to. Its arrays are kept from one search to the next. */
export class Dijkstra {
  /** By junction, along the quickest way. Final once `costOf` has given that junction's cost. */
  readonly distanceM: Float32Array;
  readonly cost: Int32Array;
  private readonly reached: Int32Array;
  private reachedCount = 0;
  /** 1 to take each step in reverse. */
  private flip = 0;
  private readonly queue = new MinHeap();

  constructor(private readonly graph: Streets) {
    const { junctionCount } = graph.edges;
    // One more than there are, which is never reached.
    this.cost = new Int32Array(junctionCount + 1).fill(UNREACHED);
    this.distanceM = new Float32Array(junctionCount);
    this.reached = new Int32Array(junctionCount);
  }

  /** A backward search finds the costs of getting to its seeds. */
  start(seeds: readonly Omit<Ramp, 'step'>[], direction: 'forward' | 'backward'): void {
    for (let at = 0; at < this.reachedCount; at++) this.cost[this.reached[at]] = UNREACHED;
    this.reachedCount = 0;
    this.queue.clear();
    this.flip = direction === 'forward' ? 0 : 1;
    for (const { junction, cost, distanceM } of seeds) {
      if (cost < this.cost[junction]) this.reach(junction, cost, distanceM);
    }
  }

  /** The least cost, or else something above `maxCost`. */
  costOf(target: number, maxCost: number): number {
    const { cost, distanceM, queue, flip } = this;
    const { edges, exits, cost: stepCost } = this.graph;
    const { first, steps } = exits;
    const { tail, lengthM } = edges;
    while (queue.size > 0 && queue.leastKey <= maxCost && queue.leastKey < cost[target]) {
      const soFar = queue.leastKey;
      const junction = queue.pop();
      if (soFar > cost[junction]) continue;
      for (let exit = first[junction], end = first[junction + 1]; exit < end; exit++) {
        const step = steps[exit];
        const next = tail[step ^ 1];
        const further = stepCost[step ^ flip];
        if (further !== BARRED && soFar + further < cost[next]) {
          this.reach(next, soFar + further, distanceM[junction] + lengthM[step >> 1]);
        }
      }
    }
    return cost[target];
  }

  /** Goes as far as there is to go, and gives the junctions that it reached. */
  finish(): Int32Array {
    this.costOf(this.graph.edges.junctionCount, UNREACHED);
    return this.reached.subarray(0, this.reachedCount);
  }

  private reach(junction: number, cost: number, distanceM: number): void {
    if (this.cost[junction] === UNREACHED) this.reached[this.reachedCount++] = junction;
    this.cost[junction] = cost;
    this.distanceM[junction] = distanceM;
    this.queue.push(cost, junction);
  }
}
