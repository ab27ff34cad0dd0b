import { distanceM } from '@/lib/domain/geo';

import { WALK_KMH, secondsAt } from '../../model/streets/speeds';
import { Trait } from '../../model/streets/street-ways';
import { AStar } from './graph/a-star';
import { Dijkstra } from './graph/dijkstra';
import { straightDirections, trailDirections } from './graph/directions';
import type { Snap } from './graph/snap';
import { COST_PER_SECOND, type ModeGraph, type StreetGraph, UNREACHED } from './graph/street-graph';
import { trailPath } from './graph/trail-path';
import { SiteSearch } from './site-search';
import { type Sites, snapOfSite } from './sites';
import { ROADSIDE_M, type SnappedPoint } from './snapped-point';
import { RoundedTravel, type RouteMode, type StepFree, type StreetRoute, type Travel } from './street-route';

const SAME_STREET_M = 10;

/** Two points on streets that join up. */
interface Ends {
  from: SnappedPoint;
  to: SnappedPoint;
  start: Snap;
  end: Snap;
}

/** The gaps between the points and their streets are covered on foot, whatever the mode. */
function travelOf(gapsM: number, cost: number, streetM: number): Travel {
  return new RoundedTravel(cost / COST_PER_SECOND + secondsAt(WALK_KMH, gapsM), streetM + gapsM);
}

/** The highest cost that rounds to no more than `maxSeconds`. */
function costLimit(gapsM: number, maxSeconds: number): number {
  return Math.min(UNREACHED - 1, Math.ceil((maxSeconds + 0.5 - secondsAt(WALK_KMH, gapsM)) * COST_PER_SECOND) - 1);
}

/** Two points that are nearer each other than the street have nothing between them to go round. */
function shortcut({ from, to, start, end }: Ends): StreetRoute | null {
  const clearM = Math.max(start.gapM, end.gapM);
  if (Math.abs(from.lat - to.lat) * 1e5 > clearM) return null;
  const lineM = distanceM(from, to);
  if (lineM > clearM) return null;
  return {
    seconds: Math.round(secondsAt(WALK_KMH, lineM)),
    distanceM: Math.round(lineM),
    estimated: lineM > ROADSIDE_M,
    stepFree: 'unknown',
    path: () => [
      [from.lat, from.lon],
      [to.lat, to.lon],
    ],
    directions: () => (lineM > ROADSIDE_M ? [] : straightDirections(from, to, Math.round(lineM))),
  };
}

/** Whether a point joins the streets further off than a walker would, who may have steps to climb on the way. */
function skipsSteps(point: SnappedPoint, snap: Snap): boolean {
  return snap.gapM > (point.snap('walk')?.gapM ?? 0) + SAME_STREET_M;
}

/** One mode's searches over loaded streets. */
export class ModeRouter {
  readonly graph: ModeGraph;
  private readonly aStar: AStar;
  private readonly dijkstra: Dijkstra;
  /** Those that arrive at the point, and those that leave it. */
  private readonly siteSearches = [new WeakMap<Sites, SiteSearch>(), new WeakMap<Sites, SiteSearch>()];

  constructor(
    private readonly mode: RouteMode,
    private readonly streets: StreetGraph,
  ) {
    this.graph = streets.modes[mode];
    this.aStar = new AStar(this.graph);
    this.dijkstra = new Dijkstra(this.graph.hierarchy ?? this.graph);
  }

  /** Null unless the loaded streets join the two. */
  endsOf(from: SnappedPoint, to: SnappedPoint): Ends | null {
    const start = from.snap(this.mode);
    const end = start && to.snap(this.mode);
    const { component } = this.graph;
    return end && component[start.edge] === component[end.edge] ? { from, to, start, end } : null;
  }

  route(ends: Ends, maxSeconds: number): StreetRoute | null {
    const { from, to, start, end } = ends;
    const straight = shortcut(ends);
    if (straight) return straight;
    const trail = this.aStar.search(start, end, costLimit(start.gapM + end.gapM, maxSeconds));
    if (!trail) return null;
    const { seconds, distanceM } = travelOf(start.gapM + end.gapM, trail.cost, trail.distanceM);
    const estimated = Math.max(start.gapM, end.gapM) > ROADSIDE_M;
    return {
      seconds,
      distanceM,
      estimated,
      stepFree: this.stepFree(trail.steps, estimated || skipsSteps(from, start) || skipsSteps(to, end)),
      path: () => [
        [from.lat, from.lon],
        ...trailPath(this.graph.edges, this.streets.geometry, trail.steps, start, end),
        [to.lat, to.lon],
      ],
      directions: () => {
        if (estimated) return [];
        const along = trailDirections(this.streets, this.graph, trail.steps, ends, distanceM);
        return along.length > 0 ? along : straightDirections(from, to, distanceM);
      },
    };
  }

  /** Begins a search between one point and many sites, for `travelBy`. */
  spreadFrom(snap: Snap, sites: Sites, isLeaving: boolean): SiteSearch {
    const known = this.siteSearches[Number(isLeaving)];
    let search = known.get(sites);
    if (!search) {
      const snaps = Array.from(sites.lat, (_, site) => snapOfSite(sites, this.mode, site));
      known.set(sites, (search = new SiteSearch(this.graph, this.dijkstra, snaps, isLeaving)));
    }
    search.start(snap);
    return search;
  }

  travelBy(search: SiteSearch, site: number, gapsM: number, maxSeconds: number): Travel | null {
    const limit = costLimit(gapsM, maxSeconds);
    const cost = search.costOf(site, limit);
    return cost <= limit ? travelOf(gapsM, cost, search.distanceM) : null;
  }

  private stepFree(steps: readonly number[], estimated: boolean): StepFree {
    const traits = steps.reduce((all, step) => all | this.graph.edges.traits[step >> 1], 0);
    if (traits & Trait.steps) return 'no';
    return estimated || traits & Trait.rough ? 'unknown' : 'yes';
  }
}
