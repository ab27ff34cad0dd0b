import { offsetsOf } from '../../model/groups';
import type { Dijkstra } from './graph/dijkstra';
import { rampsOff, rampsOn } from './graph/ramps';
import type { Snap } from './graph/snap';
import type { ModeGraph } from './graph/street-graph';
import { Sweep } from './graph/sweep';

/** One mode's search of the streets between any point and some sites, in one direction. */
export class SiteSearch {
  /** By site: the component of its street, or 0 where it has none. */
  readonly component: Uint16Array;
  /** The length of the way that `costOf` last found. */
  distanceM = 0;
  /** A site's ramps are `firstRamp[site]` up to `firstRamp[site + 1]`. Each has its junction, as `search` numbers it. */
  private readonly firstRamp: Int32Array;
  private readonly junction: Int32Array;
  private readonly rampCost: Int32Array;
  private readonly rampM: Float64Array;
  private readonly search: Dijkstra | Sweep;
  private readonly direction: 'forward' | 'backward';

  /** `dijkstra` is over the graph's hierarchy, where it has one. */
  constructor(
    private readonly graph: ModeGraph,
    dijkstra: Dijkstra,
    snaps: readonly (Snap | null)[],
    private readonly isLeaving: boolean,
  ) {
    const bySite = snaps.map((snap) => (snap ? (isLeaving ? rampsOff : rampsOn)(graph, snap) : []));
    const ramps = bySite.flat();
    const junctions = Int32Array.from(ramps, ({ junction }) => junction);
    this.direction = isLeaving ? 'forward' : 'backward';
    const sweep = graph.hierarchy && new Sweep(graph.hierarchy, dijkstra, junctions, this.direction);
    this.search = sweep ?? dijkstra;
    this.component = Uint16Array.from(snaps, (snap) => (snap ? graph.component[snap.edge] : 0));
    this.firstRamp = offsetsOf(bySite.map(({ length }) => length));
    this.junction = sweep ? junctions.map((junction) => sweep.placeOf[junction]) : junctions;
    this.rampCost = Int32Array.from(ramps, ({ cost }) => cost);
    this.rampM = Float64Array.from(ramps, ({ distanceM }) => distanceM);
  }

  start(snap: Snap): void {
    this.search.start((this.isLeaving ? rampsOn : rampsOff)(this.graph, snap), this.direction);
  }

  /** To or from a site on another edge, by the quickest of its ramps. It is above the limit if there is no way within it. */
  costOf(site: number, limit: number): number {
    const { search, junction, rampCost } = this;
    let least = limit + 1;
    for (let ramp = this.firstRamp[site], end = this.firstRamp[site + 1]; ramp < end; ramp++) {
      const total = search.costOf(junction[ramp], least - rampCost[ramp]) + rampCost[ramp];
      if (total >= least) continue;
      least = total;
      this.distanceM = search.distanceM[junction[ramp]] + this.rampM[ramp];
    }
    return least;
  }
}
