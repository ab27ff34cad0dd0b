import { MinHeap } from '../min-heap';
import { LANDMARKS, leastCost } from './landmarks';
import { type Ramp, rampBetween, rampsOff, rampsOn } from './ramps';
import type { Snap } from './snap';
import { type ModeGraph, NONE, UNREACHED } from './street-graph';

/** A way from one snapped point to another. Its first and last steps are taken in part. */
export interface Trail {
  cost: number;
  distanceM: number;
  steps: number[];
}

/** Each ramp's cost is rounded, and so is the target's distance from a landmark. */
const ROUNDING_SLACK = 2;

/** The quickest way between two points of one component, by A* with landmarks. */
export class AStar {
  private readonly cost: Int32Array;
  private readonly bound: Int32Array;
  private readonly previous: Int32Array;
  private readonly stepIn: Int32Array;
  private readonly reached: Int32Array;
  private reachedCount = 0;
  private readonly targetCosts = new Int32Array(LANDMARKS);
  private readonly queue = new MinHeap();

  constructor(private readonly graph: ModeGraph) {
    const nodeCount = graph.nextCopy.length;
    this.cost = new Int32Array(nodeCount).fill(UNREACHED);
    this.bound = new Int32Array(nodeCount);
    this.previous = new Int32Array(nodeCount);
    this.stepIn = new Int32Array(nodeCount);
    this.reached = new Int32Array(nodeCount);
  }

  /** Null if it would cost more than `maxCost`. */
  search(from: Snap, to: Snap, maxCost: number): Trail | null {
    const { graph, cost, bound, queue } = this;
    const { first, node: head, cost: arcCost, step } = graph.outgoing;
    this.aimAt(to);
    const starts = rampsOn(graph, from);
    for (const ramp of starts) this.reach(ramp.node, ramp.cost, NONE, ramp.step);

    const ends = rampsOff(graph, to);
    const direct = rampBetween(graph, from, to);
    let best = direct && direct.cost <= maxCost ? direct : null;
    let bestCost = best ? best.cost : maxCost + 1;
    const nearEnd = Math.max(...ends.map((ramp) => ramp.cost));
    while (queue.size > 0 && queue.leastKey < bestCost) {
      const key = queue.leastKey;
      const node = queue.pop();
      const soFar = cost[node];
      if (key > soFar + bound[node]) continue;
      if (bound[node] <= nearEnd) {
        for (const ramp of ends) {
          if (ramp.node !== node || soFar + ramp.cost >= bestCost) continue;
          best = ramp;
          bestCost = soFar + ramp.cost;
        }
      }
      for (let arc = first[node], end = first[node + 1]; arc < end; arc++) {
        const total = soFar + arcCost[arc];
        if (total < cost[head[arc]]) this.reach(head[arc], total, node, step[arc]);
      }
    }
    return best && this.trailTo(best, bestCost, starts);
  }

  private aimAt({ edge, share }: Snap): void {
    for (let at = 0; at < this.reachedCount; at++) this.cost[this.reached[at]] = UNREACHED;
    this.reachedCount = 0;
    this.queue.clear();
    const { edges, landmarkCosts } = this.graph;
    const whole = leastCost(edges, edge);
    for (let landmark = 0; landmark < LANDMARKS; landmark++) {
      const tail = landmarkCosts[edges.tail[2 * edge] * LANDMARKS + landmark];
      const head = landmarkCosts[edges.tail[2 * edge + 1] * LANDMARKS + landmark];
      // Both ends are at 0 only in a component without landmarks, where nothing can be bounded.
      this.targetCosts[landmark] = tail + head === 0 ? 0 : Math.min(tail + whole * share, head + whole * (1 - share));
    }
  }

  private reach(node: number, cost: number, previous: number, step: number): void {
    if (cost >= this.cost[node]) return;
    if (this.cost[node] === UNREACHED) {
      this.reached[this.reachedCount++] = node;
      this.bound[node] = this.boundFrom(node);
    }
    this.cost[node] = cost;
    this.previous[node] = previous;
    this.stepIn[node] = step;
    this.queue.push(cost + this.bound[node], node);
  }

  /** By the triangle inequality, no way to the target is quicker. */
  private boundFrom(node: number): number {
    const { targetCosts } = this;
    const { landmarkCosts } = this.graph;
    let bound = ROUNDING_SLACK;
    for (let landmark = 0, at = node * LANDMARKS; landmark < LANDMARKS; landmark++, at++) {
      const difference = (landmarkCosts[at] - targetCosts[landmark]) | 0;
      const sign = difference >> 31;
      const gain = ((difference ^ sign) - sign - bound) | 0;
      bound = (bound + (gain & ~(gain >> 31))) | 0;
    }
    return bound - ROUNDING_SLACK;
  }

  private trailTo(end: Ramp, cost: number, starts: Ramp[]): Trail {
    const steps = [end.step];
    let distanceM = end.distanceM;
    for (let node = end.node; node !== NONE; node = this.previous[node]) {
      const step = this.stepIn[node];
      const start = this.previous[node] === NONE ? starts.find((ramp) => ramp.step === step) : undefined;
      distanceM += start ? start.distanceM : this.graph.edges.lengthM[step >> 1];
      steps.push(step);
    }
    return { cost, distanceM, steps: steps.reverse() };
  }
}
