import type { LatLon } from '@/lib/domain/geo';

import { NONE } from '../../model/schedule';
import { KMH_PER_METRE_A_SECOND, TOP_KMH } from '../../model/streets/speeds';
import { chordM } from './globe';
import { estimateRoute, estimateTravel, FAR_M, knownCourses, travelAlong } from './land/estimate';
import { likelyTravel } from './land/pace';
import { ModeRouter } from './mode-router';
import { SiteIndex } from './site-index';
import { SiteTrips } from './site-trips';
import { type Points, type Sites, forEachSiteNear, linkSites } from './sites';
import { SnappedPoint } from './snapped-point';
import type { StreetData } from './street-data';
import {
  byRouteMode,
  NO_LIMIT,
  type RouteMode,
  streetModeOf,
  type StreetRoute,
  type Travel,
  type TravelLimit,
} from './street-route';

/** Enough for the points of one search, which asks about each of them many times. */
const RECENT_POINTS = 256;
/** About as many as it takes for a look round the horizon to pay. */
const MANY_SITES = 200;

/** A route at an extract's edge that takes longer than this is going round a street that the extract lacks. */
const DETOUR_FACTOR = 3;
const DETOUR_ALLOWANCE_SEC = 300;

function plausibleSeconds(estimate: Travel | null, maxSeconds: number): number {
  return estimate ? DETOUR_FACTOR * estimate.seconds + DETOUR_ALLOWANCE_SEC : maxSeconds;
}

function mayBeCutOff(mode: RouteMode, from: SnappedPoint, to: SnappedPoint): boolean {
  return from.isAtExtractEdge(mode) && to.isAtExtractEdge(mode);
}

function limitBetween(limit: TravelLimit, from: SnappedPoint, to: SnappedPoint): TravelLimit {
  return limit.orWithinM && chordM(from.globe, to.globe) <= limit.orWithinM ? NO_LIMIT : limit;
}

function isWithin({ seconds, distanceM }: Travel, { maxSeconds, maxDistanceM = Infinity }: TravelLimit): boolean {
  return seconds <= maxSeconds && distanceM <= maxDistanceM;
}

/** Routes on the loaded streets where they join two points, and by estimate over land elsewhere. Keep one a thread. */
export class StreetRouter {
  private readonly streets: Record<RouteMode, ModeRouter> | null;
  private readonly recentPoints = new Map<number, SnappedPoint>();
  private readonly indexes = new WeakMap<Sites, SiteIndex>();

  constructor(private readonly data: StreetData) {
    const { graph } = data;
    this.streets = graph && byRouteMode((mode) => new ModeRouter(mode, graph));
  }

  /** False in open water, and on an island that has no bridge. */
  reaches(point: LatLon): boolean {
    const snappedPoint = this.snappedAt(point);
    return snappedPoint.landPoint !== null || snappedPoint.snap('walk') !== null;
  }

  /** From a point to the nearest loaded street that may be walked. */
  gapM(point: LatLon): number {
    return this.snappedAt(point).snap('walk')?.gapM ?? Infinity;
  }

  /** The quickest way, or null if there is none within the limit. */
  route(mode: RouteMode, fromPoint: LatLon, toPoint: LatLon, limit = NO_LIMIT): StreetRoute | null {
    const [from, to] = [this.snappedAt(fromPoint), this.snappedAt(toPoint)];
    const own = limitBetween(limit, from, to);
    const route = this.routeBetween(mode, from, to, from.timesAsked >= to.timesAsked ? from : to, own.maxSeconds);
    return route && isWithin(route, own) ? route : null;
  }

  link(points: Points): Sites {
    return linkSites(this.data, points);
  }

  /** The trips from a point to each site within the limit, or else to it. `route` gives each the same time. */
  trips(mode: RouteMode, point: LatLon, sites: Sites, leaving: boolean, limit: TravelLimit): SiteTrips {
    const { maxSeconds, maxDistanceM = Infinity, orWithinM = 0 } = limit;
    const [hub, streetMode] = [this.snappedAt(point), streetModeOf(mode)];
    const timeM = ((maxSeconds + 1) * TOP_KMH[streetMode]) / KMH_PER_METRE_A_SECOND;
    const radiusM = Math.max(orWithinM, Math.min(maxDistanceM + 1, timeM));
    const index = this.indexOf(sites);
    const onStreets = this.travelsOnStreets(mode, hub, sites, leaving);
    const courses = knownCourses(streetMode, hub);

    const { found } = index;
    let [count, estimates] = [0, 0];
    forEachSiteNear(sites, hub, radiusM, (site) => {
      const straightM = index.straightM(site, hub.globe);
      const isFree = straightM <= orWithinM;
      const ownSeconds = isFree ? Infinity : maxSeconds;
      let travel = onStreets?.(site, straightM, ownSeconds);
      const course = travel === undefined && straightM > FAR_M ? courses?.get(index.square[site]) : undefined;
      if (course !== undefined) travel = travelAlong(streetMode, course, straightM);
      else if (travel === undefined && likelyTravel(streetMode, straightM, 0).seconds <= ownSeconds) {
        if (++estimates === MANY_SITES && courses) hub.landPoint?.middle().scanHorizon();
        const other = index.point(site);
        travel = estimateTravel(this.data.land, streetMode, hub, other);
        if (courses) index.square[site] = other.landPoint?.middle().square ?? NONE;
      }
      if (!travel || travel.seconds > ownSeconds || (!isFree && travel.distanceM > maxDistanceM)) return;
      found.site[count] = site;
      found.seconds[count] = travel.seconds;
      found.distanceM[count++] = travel.distanceM;
    });
    return new SiteTrips(found.site.slice(0, count), found.seconds.slice(0, count), found.distanceM.slice(0, count));
  }

  /** It gives undefined for a site that the streets don't join to the hub. */
  private travelsOnStreets(
    mode: RouteMode,
    hub: SnappedPoint,
    sites: Sites,
    leaving: boolean,
  ): ((site: number, straightM: number, maxSeconds: number) => Travel | null | undefined) | null {
    const [streets, snap] = [this.streets?.[mode], hub.snap(mode)];
    if (!streets || !snap) return null;
    const [index, snaps, component] = [this.indexOf(sites), sites.snaps[mode], streets.graph.component[snap.edge]];
    const isAtEdge = hub.isAtExtractEdge(mode);
    const search = streets.spreadFrom(snap, sites, leaving);
    return (site, straightM, maxSeconds) => {
      if (search.component[site] !== component) return undefined;
      const gapM = snaps[3 * site + 2];
      if (snaps[3 * site] === snap.edge || straightM < 1 + Math.max(gapM, snap.gapM)) {
        const beside = index.point(site);
        return this.routeBetween(mode, leaving ? hub : beside, leaving ? beside : hub, hub, maxSeconds);
      }
      const isCutOff = isAtEdge && index.point(site).isAtExtractEdge(mode);
      const estimate = isCutOff ? estimateTravel(this.data.land, streetModeOf(mode), hub, index.point(site)) : null;
      return streets.travelBy(search, site, snap.gapM + gapM, plausibleSeconds(estimate, maxSeconds)) ?? estimate;
    };
  }

  private routeBetween(
    mode: RouteMode,
    from: SnappedPoint,
    to: SnappedPoint,
    hub: SnappedPoint,
    maxSeconds: number,
  ): StreetRoute | null {
    const streets = this.streets?.[mode];
    const ends = streets?.endsOf(from, to);
    if (streets && ends && !mayBeCutOff(mode, from, to)) return streets.route(ends, maxSeconds);
    const estimate = estimateRoute(this.data.land, streetModeOf(mode), from, to, hub);
    return (ends && streets?.route(ends, plausibleSeconds(estimate, maxSeconds))) ?? estimate;
  }

  private indexOf(sites: Sites): SiteIndex {
    let index = this.indexes.get(sites);
    if (!index) this.indexes.set(sites, (index = new SiteIndex(this.data, sites)));
    return index;
  }

  private snappedAt({ lat, lon }: LatLon): SnappedPoint {
    const key = (lat * 1e6 + lon * 1e9) | 0;
    let snappedPoint = this.recentPoints.get(key);
    if (snappedPoint?.lat !== lat || snappedPoint.lon !== lon) {
      if (this.recentPoints.size >= RECENT_POINTS) this.recentPoints.clear();
      this.recentPoints.set(key, (snappedPoint = new SnappedPoint(this.data, lat, lon)));
    }
    snappedPoint.timesAsked++;
    return snappedPoint;
  }
}
