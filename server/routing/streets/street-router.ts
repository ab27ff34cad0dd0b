import type { LatLon } from '@/lib/domain/geo';

import { KMH_PER_METRE_A_SECOND, TOP_KMH } from '../../model/streets/speeds';
import { type StreetMode, byMode } from '../../model/streets/street-mode';
import { estimateRoute } from './land/estimate';
import { type Ends, ModeRouter } from './mode-router';
import { type Points, type Sites, linkSites, sitesNear, pointOfSite } from './sites';
import { SnappedPoint } from './snapped-point';
import type { StreetData } from './street-data';
import type { StreetRoute, Travel, TravelLimit } from './street-route';

export interface SiteTrip extends Travel {
  /** Its index in the points that were linked. */
  site: number;
}

/** Enough for the points of one search, which asks about each of them many times. */
const RECENT_POINTS = 256;

/** A route at an extract's edge that takes longer than this is going round a street that the extract lacks. */
const DETOUR_FACTOR = 3;
const DETOUR_ALLOWANCE_SEC = 300;

function mayBeCutOff(mode: StreetMode, from: SnappedPoint, to: SnappedPoint): boolean {
  return from.isAtExtractEdge(mode) && to.isAtExtractEdge(mode);
}

/** Routes on the loaded streets where they join two points, and by estimate over land elsewhere. Keep one a thread. */
export class StreetRouter {
  private readonly streets: Record<StreetMode, ModeRouter> | null;
  private readonly recentPoints = new Map<number, SnappedPoint>();
  private readonly sitePoints = new WeakMap<Sites, SnappedPoint[]>();

  constructor(private readonly data: StreetData) {
    const { graph } = data;
    this.streets = graph && byMode((mode) => new ModeRouter(mode, graph.modes[mode], graph.geometry));
  }

  /** False in open water, and on an island that has no bridge. */
  reaches(point: LatLon): boolean {
    const snappedPoint = this.snappedAt(point);
    return snappedPoint.landPoint !== null || snappedPoint.snap('walk') !== null;
  }

  /** The quickest way, or null if there is none within `maxSeconds`. */
  route(mode: StreetMode, fromPoint: LatLon, toPoint: LatLon, maxSeconds = Infinity): StreetRoute | null {
    const [from, to] = [this.snappedAt(fromPoint), this.snappedAt(toPoint)];
    const route = this.routeBetween(mode, from, to, from.timesAsked >= to.timesAsked ? from : to, maxSeconds);
    return route && route.seconds <= maxSeconds ? route : null;
  }

  link(points: Points): Sites {
    return linkSites(this.data, points);
  }

  /** The trips from a point to each site within the limit, in no order. `route` gives each the same time. */
  fromPoint(mode: StreetMode, point: LatLon, sites: Sites, limit: TravelLimit): SiteTrip[] {
    return this.trips(mode, this.snappedAt(point), sites, true, limit);
  }

  toPoint(mode: StreetMode, sites: Sites, point: LatLon, limit: TravelLimit): SiteTrip[] {
    return this.trips(mode, this.snappedAt(point), sites, false, limit);
  }

  private routeBetween(
    mode: StreetMode,
    from: SnappedPoint,
    to: SnappedPoint,
    hub: SnappedPoint,
    maxSeconds: number,
  ): StreetRoute | null {
    const streets = this.streets?.[mode];
    const ends = streets?.endsOf(from, to);
    if (streets && ends && !mayBeCutOff(mode, from, to)) return streets.route(ends, maxSeconds);
    const estimate = estimateRoute(this.data.land, mode, from, to, hub);
    const plausibleSeconds = estimate ? DETOUR_FACTOR * estimate.seconds + DETOUR_ALLOWANCE_SEC : maxSeconds;
    return (ends && streets?.route(ends, plausibleSeconds)) ?? estimate;
  }

  private trips(mode: StreetMode, hub: SnappedPoint, sites: Sites, leaving: boolean, limit: TravelLimit): SiteTrip[] {
    const { maxSeconds, maxDistanceM = Infinity } = limit;
    const trips: SiteTrip[] = [];
    const offer = (site: number, travel: Travel | null): void => {
      if (!travel || travel.seconds > maxSeconds || travel.distanceM > maxDistanceM) return;
      trips.push({ site, seconds: travel.seconds, distanceM: travel.distanceM });
    };

    const streets = this.streets?.[mode];
    const snapped = this.pointsOf(sites);
    const joinedSites: number[] = [];
    const joinedEnds: Ends[] = [];
    const radiusM = Math.min(maxDistanceM + 1, ((maxSeconds + 1) * TOP_KMH[mode]) / KMH_PER_METRE_A_SECOND);
    for (const site of sitesNear(sites, hub, radiusM)) {
      const snappedPoint = (snapped[site] ??= pointOfSite(this.data, sites, site));
      const from = leaving ? hub : snappedPoint;
      const to = leaving ? snappedPoint : hub;
      const ends = streets?.endsOf(from, to);
      if (ends && !mayBeCutOff(mode, from, to)) {
        joinedSites.push(site);
        joinedEnds.push(ends);
      } else {
        offer(site, this.routeBetween(mode, from, to, hub, maxSeconds));
      }
    }
    streets?.travelsOf(joinedEnds, leaving, maxSeconds).forEach((travel, at) => offer(joinedSites[at], travel));
    return trips;
  }

  private pointsOf(sites: Sites): SnappedPoint[] {
    let snapped = this.sitePoints.get(sites);
    if (!snapped) this.sitePoints.set(sites, (snapped = new Array<SnappedPoint>(sites.lat.length)));
    return snapped;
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
