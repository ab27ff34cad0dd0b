import { NONE } from '../../../model/schedule';
import { Dijkstra } from './dijkstra';
import type { Ramp } from './ramps';
import { BARRED, COST_PER_SECOND, type Hierarchy, UNREACHED } from './street-graph';

/** A further anchor is shared by more junctions, and says less of each. */
const ANCHOR_COST = 480 * COST_PER_SECOND;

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
  /** By junction and direction, once wanted: a junction well above it, and the cost between the two. */
  private readonly anchors: Int32Array;
  private searches = 0;
  /** 1 to take each step from its upper end. */
  private flip = 0;
  private readonly climb: Dijkstra;

  constructor(private readonly hierarchy: Hierarchy) {
    const { junctionCount } = hierarchy.edges;
    this.distanceM = new Float32Array(junctionCount);
    this.cost = new Int32Array(junctionCount);
    this.knownIn = new Int32Array(junctionCount);
    this.anchors = new Int32Array(4 * junctionCount).fill(NONE);
    this.climb = new Dijkstra(hierarchy);
  }

  start(seeds: readonly Omit<Ramp, 'step'>[], direction: 'forward' | 'backward'): void {
    this.searches++;
    this.flip = direction === 'forward' ? 1 : 0;
    this.climb.start(seeds, direction);
    this.climb.finish();
  }

  /** `UNREACHED` if its anchor is so far off that it must be over the limit, which spares working out most of a country. */
  costOf(junction: number, limit: number): number {
    const { anchors } = this;
    const at = 4 * junction + 2 * this.flip;
    if (anchors[at] === NONE) anchors.set(this.anchorOf(junction), at);
    return this.sweptCost(anchors[at]) - anchors[at + 1] > limit ? UNREACHED : this.sweptCost(junction);
  }

  /** Its cost is that of going on to it from the junction, as the search runs. */
  private anchorOf(junction: number): [anchor: number, cost: number] {
    const { edges, exits, cost: stepCost, isCore } = this.hierarchy;
    let [anchor, cost] = [junction, 0];
    while (!isCore[anchor]) {
      let [next, least] = [NONE, ANCHOR_COST];
      for (let exit = exits.first[anchor]; exit < exits.first[anchor + 1]; exit++) {
        const step = exits.steps[exit];
        const onward = stepCost[step ^ this.flip ^ 1];
        if (onward !== BARRED && cost + onward < least) [next, least] = [edges.tail[step ^ 1], cost + onward];
      }
      if (next === NONE) break;
      [anchor, cost] = [next, least];
    }
    return [anchor, cost];
  }

  private sweptCost(junction: number): number {
    const { cost, distanceM, knownIn, searches, flip, climb } = this;
    if (knownIn[junction] === searches) return cost[junction];
    const { edges, exits, cost: stepCost, isCore } = this.hierarchy;
    let least = climb.cost[junction];
    let metres = climb.distanceM[junction];
    for (let exit = exits.first[junction], end = isCore[junction] ? 0 : exits.first[junction + 1]; exit < end; exit++) {
      const step = exits.steps[exit];
      const above = edges.tail[step ^ 1];
      if (stepCost[step ^ flip] === BARRED) continue;
      const total = (knownIn[above] === searches ? cost[above] : this.sweptCost(above)) + stepCost[step ^ flip];
      if (total >= least) continue;
      least = total;
      metres = distanceM[above] + edges.lengthM[step >> 1];
    }
    knownIn[junction] = searches;
    distanceM[junction] = metres;
    return (cost[junction] = least);
  }
}
