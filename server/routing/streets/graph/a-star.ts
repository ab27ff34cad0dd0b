import { NONE } from '../../../model/schedule';
import { MinHeap } from '../../min-heap';
import { Compass } from './compass';
import { type Ramp, rampBetween, rampsOff, rampsOn } from './ramps';
import type { Snap } from './snap';
import { BARRED, type ModeGraph, UNREACHED } from './street-graph';

/** A way from one snapped point to another. A point between junctions puts a part of a step at its end. */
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
  /** Set where the target's edge begins, and on the way into the dead end that holds it, if one does. */
  private readonly isApproach: Uint8Array;
  private reachedCount = 0;
  private readonly compass: Compass;
  private readonly queue = new MinHeap();

  constructor(private readonly graph: ModeGraph) {
    const { junctionCount } = graph.edges;
    this.cost = new Int32Array(junctionCount).fill(UNREACHED);
    this.bound = new Int32Array(junctionCount);
    this.stepIn = new Int32Array(junctionCount);
    this.compass = new Compass(graph.landmarks);
    this.isApproach = new Uint8Array(junctionCount);
    this.reached = new Int32Array(junctionCount);
  }

  /** Null if it would cost more than `maxCost`. */
  search(from: Snap, to: Snap, maxCost: number): Trail | null {
    const { graph, cost, bound, queue } = this;
    const { first, steps, onward } = graph.exits;
    const starts = rampsOn(graph, from);
    const ends = rampsOff(graph, to);
    this.clear();
    this.compass.aim(ends);
    this.markApproaches(ends, 1);
    for (const ramp of starts) {
      if (this.improves(ramp.junction, ramp.cost, ~ramp.step)) this.enqueue(ramp.junction);
    }

    const direct = rampBetween(graph, from, to);
    let best = direct && direct.cost <= maxCost ? direct : null;
    let bestCost = best ? best.cost : maxCost + 1;
    while (queue.size > 0 && queue.leastKey < bestCost) {
      const key = queue.leastKey;
      const junction = queue.pop();
      const soFar = cost[junction];
      if (key > soFar + bound[junction]) continue;
      let lastExit = first[junction] + onward[junction];
      if (this.isApproach[junction]) {
        lastExit = first[junction + 1];
        for (const ramp of ends) {
          if (ramp.junction !== junction || soFar + ramp.cost >= bestCost) continue;
          best = ramp;
          bestCost = soFar + ramp.cost;
        }
      }
      for (let exit = first[junction]; exit < lastExit; exit++) this.follow(steps[exit], soFar);
    }
    this.markApproaches(ends, 0);
    return best && this.trailTo(best, bestCost, starts);
  }

  /** Goes on to the next choice of ways. Most junctions offer none, and need no bound or place in the queue. */
  private follow(firstStep: number, startCost: number): void {
    const { edges, exits, cost: stepCost } = this.graph;
    const { first, steps, onward } = exits;
    for (let step = firstStep, cost = startCost; stepCost[step] !== BARRED;) {
      const junction = edges.tail[step ^ 1];
      cost += stepCost[step];
      if (!this.improves(junction, cost, step)) return;
      if (onward[junction] !== 2 || this.isApproach[junction]) return this.enqueue(junction);
      const back = step ^ 1;
      const exit = first[junction];
      if (steps[exit] !== back && steps[exit + 1] !== back) return this.enqueue(junction);
      step = steps[exit] ^ steps[exit + 1] ^ back;
    }
  }

  private markApproaches(ends: readonly Ramp[], mark: 0 | 1): void {
    const { edges, exits } = this.graph;
    for (let { junction } of ends) {
      while (this.isApproach[junction] !== mark) {
        this.isApproach[junction] = mark;
        if (exits.onward[junction] === 1) junction = edges.tail[exits.steps[exits.first[junction]] ^ 1];
      }
    }
  }

  private clear(): void {
    for (let at = 0; at < this.reachedCount; at++) this.cost[this.reached[at]] = UNREACHED;
    this.reachedCount = 0;
    this.queue.clear();
  }

  private improves(junction: number, cost: number, step: number): boolean {
    const known = this.cost[junction];
    if (cost >= known) return false;
    if (known === UNREACHED) this.reached[this.reachedCount++] = junction;
    this.cost[junction] = cost;
    this.stepIn[junction] = step;
    return true;
  }

  private enqueue(junction: number): void {
    this.bound[junction] = this.compass.boundFrom(junction);
    this.queue.push(this.cost[junction] + this.bound[junction], junction);
  }

  private trailTo(end: Ramp, cost: number, starts: readonly Ramp[]): Trail {
    const { tail, lengthM } = this.graph.edges;
    const steps = end.distanceM > 0 ? [end.step] : [];
    let distanceM = end.distanceM;
    if (end.junction === NONE) return { cost, distanceM, steps };
    let step = this.stepIn[end.junction];
    for (; step >= 0; step = this.stepIn[tail[step]]) {
      distanceM += lengthM[step >> 1];
      steps.push(step);
    }
    const [start] = starts.filter((ramp) => ramp.step === ~step);
    if (start.distanceM > 0) steps.push(start.step);
    return { cost, distanceM: distanceM + start.distanceM, steps: steps.reverse() };
  }
}
