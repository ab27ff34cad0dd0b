import { MinHeap } from '../min-heap';
import { LANDMARKS } from './landmarks';
import { type Ramp, rampBetween, rampsOff, rampsOn } from './ramps';
import type { Snap } from './snap';
import { BARRED, type ModeGraph, NONE, UNREACHED } from './street-graph';

/** A way from one snapped point to another. Its first and last steps are taken in part. */
export interface Trail {
  cost: number;
  distanceM: number;
  steps: number[];
}

/** The quickest way between two points of one component, by A* with landmarks. */
export class AStar {
  private readonly cost: Int32Array;
  /** No way from the junction to the target costs less. */
  private readonly bound: Int32Array;
  /** The step that reached the junction, or its complement where that was a ramp. */
  private readonly stepIn: Int32Array;
  private readonly reached: Int32Array;
  private reachedCount = 0;
  /** The least and the most that the target can be from each landmark, in the table's units. */
  private readonly nearest = new Int32Array(LANDMARKS);
  private readonly furthest = new Int32Array(LANDMARKS);
  private readonly queue = new MinHeap();

  constructor(private readonly graph: ModeGraph) {
    const { junctionCount } = graph.edges;
    this.cost = new Int32Array(junctionCount).fill(UNREACHED);
    this.bound = new Int32Array(junctionCount);
    this.stepIn = new Int32Array(junctionCount);
    this.reached = new Int32Array(junctionCount);
  }

  /** Null if it would cost more than `maxCost`. */
  search(from: Snap, to: Snap, maxCost: number): Trail | null {
    const { graph, cost, bound, queue } = this;
    const { first, steps } = graph.exits;
    const { tail } = graph.edges;
    const stepCost = graph.cost;
    const starts = rampsOn(graph, from);
    const ends = rampsOff(graph, to);
    this.aimAt(ends);
    for (const ramp of starts) if (ramp.cost < cost[ramp.junction]) this.reach(ramp.junction, ramp.cost, ~ramp.step);

    const direct = rampBetween(graph, from, to);
    let best = direct && direct.cost <= maxCost ? direct : null;
    let bestCost = best ? best.cost : maxCost + 1;
    const longestRamp = ends.reduce((most, ramp) => Math.max(most, ramp.cost), 0);
    while (queue.size > 0 && queue.leastKey < bestCost) {
      const key = queue.leastKey;
      const junction = queue.pop();
      const soFar = cost[junction];
      if (key > soFar + bound[junction]) continue;
      if (bound[junction] <= longestRamp) {
        for (const ramp of ends) {
          if (ramp.junction !== junction || soFar + ramp.cost >= bestCost) continue;
          best = ramp;
          bestCost = soFar + ramp.cost;
        }
      }
      for (let exit = first[junction], end = first[junction + 1]; exit < end; exit++) {
        const step = steps[exit];
        const next = tail[step ^ 1];
        const further = stepCost[step];
        // A dead end leads nowhere. If the target is down one, a ramp gets there first.
        if (soFar + further < cost[next] && further !== BARRED && first[next + 1] - first[next] > 1) {
          this.reach(next, soFar + further, step);
        }
      }
    }
    return best && this.trailTo(best, bestCost, starts);
  }

  private aimAt(ends: readonly Ramp[]): void {
    for (let at = 0; at < this.reachedCount; at++) this.cost[this.reached[at]] = UNREACHED;
    this.reachedCount = 0;
    this.queue.clear();
    const { costs, unit } = this.graph.landmarks;
    const { nearest, furthest } = this;
    nearest.fill(UNREACHED);
    furthest.fill(-UNREACHED);
    for (const ramp of ends) {
      // One less, because the table is rounded down.
      const rampUnits = Math.floor(ramp.cost / unit) - 1;
      for (let landmark = 0; landmark < LANDMARKS; landmark++) {
        const units = costs[ramp.junction * LANDMARKS + landmark];
        nearest[landmark] = Math.min(nearest[landmark], units + rampUnits);
        furthest[landmark] = Math.max(furthest[landmark], units - rampUnits);
      }
    }
  }

  private reach(junction: number, cost: number, step: number): void {
    if (this.cost[junction] === UNREACHED) {
      this.reached[this.reachedCount++] = junction;
      this.bound[junction] = this.boundFrom(junction);
    }
    this.cost[junction] = cost;
    this.stepIn[junction] = step;
    this.queue.push(cost + this.bound[junction], junction);
  }

  /** By the triangle inequality: the target is at least as far as the difference in their distances from a landmark. */
  private boundFrom(junction: number): number {
    const { nearest, furthest } = this;
    const { costs, unit } = this.graph.landmarks;
    let bound = 0;
    for (let landmark = 0, at = junction * LANDMARKS; landmark < LANDMARKS; landmark++, at++) {
      bound = greater(bound, greater(nearest[landmark] - costs[at], costs[at] - furthest[landmark]));
    }
    return bound * unit;
  }

  private trailTo(end: Ramp, cost: number, starts: readonly Ramp[]): Trail {
    const { tail, lengthM } = this.graph.edges;
    const steps = [end.step];
    let distanceM = end.distanceM;
    if (end.junction === NONE) return { cost, distanceM, steps };
    let step = this.stepIn[end.junction];
    for (; step >= 0; step = this.stepIn[tail[step]]) {
      distanceM += lengthM[step >> 1];
      steps.push(step);
    }
    const [start] = starts.filter((ramp) => ramp.step === ~step);
    steps.push(start.step);
    return { cost, distanceM: distanceM + start.distanceM, steps: steps.reverse() };
  }
}

/** `Math.max` without the branch, which the processor would often mispredict here. */
function greater(a: number, b: number): number {
  const shortfall = (a - b) | 0;
  return (a - (shortfall & (shortfall >> 31))) | 0;
}
