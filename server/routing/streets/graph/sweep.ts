import { NONE } from '../../../model/schedule';
import type { Dijkstra } from './dijkstra';
import type { Ramp } from './ramps';
import { BARRED, type Hierarchy, UNREACHED } from './street-graph';

/**
 * The costs between any point and some junctions that are fixed (Delling, Goldberg and Werneck's RPHAST, 2011). The part
 * of the hierarchy above them is copied out once, top first. A search climbs from its point, and then reads that in order.
 */
export class Sweep {
  /** By junction: its place in the copy, or `NONE`. All else is by place. */
  readonly placeOf: Int32Array;
  readonly distanceM: Float32Array;
  private readonly cost: Int32Array;
  /** The steps down to a place are `firstStep[place]` up to `firstStep[place + 1]`. */
  private readonly firstStep: Int32Array;
  private readonly above: Int32Array;
  private readonly stepCost: Int32Array;
  private readonly stepM: Float32Array;

  constructor(
    { edges, exits, cost, isCore }: Hierarchy,
    private readonly climb: Dijkstra,
    junctions: Iterable<number>,
    direction: 'forward' | 'backward',
  ) {
    const placeOf = (this.placeOf = new Int32Array(edges.junctionCount).fill(NONE));
    const flip = direction === 'forward' ? 1 : 0;
    const [firstStep, steps]: number[][] = [[0], []];
    const copy = (junction: number): void => {
      if (placeOf[junction] !== NONE) return;
      // The climb covers the core by itself.
      const all = isCore[junction] ? [] : [...exits.steps.subarray(exits.first[junction], exits.first[junction + 1])];
      const open = all.filter((step) => cost[step ^ flip] !== BARRED);
      for (const step of open) copy(edges.tail[step ^ 1]);
      placeOf[junction] = firstStep.push(steps.push(...open)) - 2;
    };
    for (const junction of junctions) copy(junction);

    this.firstStep = Int32Array.from(firstStep);
    this.above = Int32Array.from(steps, (step) => placeOf[edges.tail[step ^ 1]]);
    this.stepCost = Int32Array.from(steps, (step) => cost[step ^ flip]);
    this.stepM = Float32Array.from(steps, (step) => edges.lengthM[step >> 1]);
    this.cost = new Int32Array(firstStep.length - 1);
    this.distanceM = new Float32Array(firstStep.length - 1);
  }

  start(seeds: readonly Omit<Ramp, 'step'>[], direction: 'forward' | 'backward'): void {
    const { climb, placeOf, cost, distanceM, firstStep, above, stepCost, stepM } = this;
    cost.fill(UNREACHED);
    climb.start(seeds, direction);
    for (const junction of climb.finish()) {
      if (placeOf[junction] === NONE) continue;
      cost[placeOf[junction]] = climb.cost[junction];
      distanceM[placeOf[junction]] = climb.distanceM[junction];
    }
    for (let place = 0, step = 0; place < cost.length; place++) {
      let least = cost[place];
      let best = NONE;
      for (const end = firstStep[place + 1]; step < end; step++) {
        const total = cost[above[step]] + stepCost[step];
        if (total >= least) continue;
        least = total;
        best = step;
      }
      if (best === NONE) continue;
      cost[place] = least;
      distanceM[place] = distanceM[above[best]] + stepM[best];
    }
  }

  costOf(place: number): number {
    return this.cost[place];
  }
}
