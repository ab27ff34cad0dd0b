import { Dijkstra } from './dijkstra';
import type { Ramp } from './ramps';
import { BARRED, type Hierarchy } from './street-graph';

/**
 * The costs from one point to as many junctions as are asked about. One search climbs the hierarchy from the point, and
 * each junction's cost then follows from those above it (Strasser and Zeitz's lazy RPHAST, 2021).
 */
export class HierarchySearch {
  /** By junction, along the quickest way, once `costOf` has given its cost. */
  readonly distanceM: Float32Array;
  private readonly cost: Int32Array;
  /** By junction: the last search that worked it out. */
  private readonly knownIn: Int32Array;
  private searches = 0;
  /** 1 to take each step from its upper end. */
  private flip = 0;
  private readonly climb: Dijkstra;

  constructor(private readonly hierarchy: Hierarchy) {
    const { junctionCount } = hierarchy.edges;
    this.distanceM = new Float32Array(junctionCount);
    this.cost = new Int32Array(junctionCount);
    this.knownIn = new Int32Array(junctionCount);
    this.climb = new Dijkstra(hierarchy);
  }

  start(seeds: readonly Omit<Ramp, 'step'>[], direction: 'forward' | 'backward'): void {
    this.searches++;
    this.flip = direction === 'forward' ? 1 : 0;
    this.climb.start(seeds, direction);
    this.climb.finish();
  }

  costOf(junction: number): number {
    const { cost, distanceM, knownIn, searches, flip, climb } = this;
    if (knownIn[junction] === searches) return cost[junction];
    const { edges, exits, cost: stepCost, isCore } = this.hierarchy;
    let least = climb.cost[junction];
    let metres = climb.distanceM[junction];
    for (let exit = exits.first[junction], end = isCore[junction] ? 0 : exits.first[junction + 1]; exit < end; exit++) {
      const step = exits.steps[exit];
      const above = edges.tail[step ^ 1];
      if (stepCost[step ^ flip] === BARRED) continue;
      const total = (knownIn[above] === searches ? cost[above] : this.costOf(above)) + stepCost[step ^ flip];
      if (total >= least) continue;
      least = total;
      metres = distanceM[above] + edges.lengthM[step >> 1];
    }
    knownIn[junction] = searches;
    distanceM[junction] = metres;
    return (cost[junction] = least);
  }
}
