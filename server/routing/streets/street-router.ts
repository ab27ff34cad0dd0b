import type { LatLon } from '@/lib/domain/geo';

import { estimateRoute } from './land/estimate';
import { type Ends, ModeRouter } from './mode-router';
import { type Points, type Sites, linkSites, sitesNear, spotOfSite } from './sites';
import { KMH_PER_METRE_A_SECOND, TOP_KMH } from './speeds';
import { Spot } from './spot';
import type { StreetData } from './street-data';
import { type StreetMode, type StreetRoute, type Travel, type TravelLimit, byMode } from './street-route';

export interface SiteTrip extends Travel {
  /** Its index in the points that were linked. */
  site: number;
}

/** Enough for the points of one search, which asks about each of them many times. */
const RECENT_SPOTS = 256;

/** A route at an extract's edge that takes longer than this is going round a street that the extract lacks. */
const DETOUR_FACTOR = 3;
const DETOUR_ALLOWANCE_SEC = 300;

function mayBeCutOff(mode: StreetMode, from: Spot, to: Spot): boolean {
  return from.isAtExtractEdge(mode) && to.isAtExtractEdge(mode);
}

/** Routes on the loaded streets where they join two points, and by estimate over land elsewhere. Keep one a thread. */
export class StreetRouter {
  private readonly streets: Record<StreetMode, ModeRouter> | null;
  private readonly recentSpots = new Map<number, Spot>();
  private readonly siteSpots = new WeakMap<Sites, Spot[]>();

  constructor(private readonly data: StreetData) {
    const { graph } = data;
    this.streets = graph && byMode((mode) => new ModeRouter(mode, graph.modes[mode], graph.geometry));
  }

  /** False in open water, and on an island that has no bridge. */
  reaches(point: LatLon): boolean {
    const spot = this.spotAt(point);
    return spot.footing !== null || spot.snap('walk') !== null;
  }

  /** The quickest way, or null if there is none within `maxSeconds`. */
  route(mode: StreetMode, fromPoint: LatLon, toPoint: LatLon, maxSeconds = Infinity): StreetRoute | null {
    const [from, to] = [this.spotAt(fromPoint), this.spotAt(toPoint)];
    const route = this.routeBetween(mode, from, to, from.timesAsked >= to.timesAsked ? from : to, maxSeconds);
    return route && route.seconds <= maxSeconds ? route : null;
  }

  link(points: Points): Sites {
    return linkSites(this.data, points);
  }

  /** The trips from a point to each site within the limit, in no order. `route` gives each the same time. */
  fromPoint(mode: StreetMode, point: LatLon, sites: Sites, limit: TravelLimit): SiteTrip[] {
    return this.trips(mode, this.spotAt(point), sites, true, limit);
  }

  toPoint(mode: StreetMode, sites: Sites, point: LatLon, limit: TravelLimit): SiteTrip[] {
    return this.trips(mode, this.spotAt(point), sites, false, limit);
  }

  private routeBetween(mode: StreetMode, from: Spot, to: Spot, hub: Spot, maxSeconds: number): StreetRoute | null {
    const streets = this.streets?.[mode];
    const ends = streets?.endsOf(from, to);
    if (streets && ends && !mayBeCutOff(mode, from, to)) return streets.route(ends, maxSeconds);
    const estimate = estimateRoute(this.data.land, mode, from, to, hub);
    const plausibleSeconds = estimate ? DETOUR_FACTOR * estimate.seconds + DETOUR_ALLOWANCE_SEC : maxSeconds;
    return (ends && streets?.route(ends, plausibleSeconds)) ?? estimate;
  }

  private trips(mode: StreetMode, hub: Spot, sites: Sites, leaving: boolean, limit: TravelLimit): SiteTrip[] {
    const { maxSeconds, maxDistanceM = Infinity } = limit;
    const trips: SiteTrip[] = [];
    const offer = (site: number, travel: Travel | null): void => {
      if (!travel || travel.seconds > maxSeconds || travel.distanceM > maxDistanceM) return;
      trips.push({ site, seconds: travel.seconds, distanceM: travel.distanceM });
    };

    const streets = this.streets?.[mode];
    const spots = this.spotsOf(sites);
    const joinedSites: number[] = [];
    const joinedEnds: Ends[] = [];
    const radiusM = Math.min(maxDistanceM + 1, ((maxSeconds + 1) * TOP_KMH[mode]) / KMH_PER_METRE_A_SECOND);
    for (const site of sitesNear(sites, hub, radiusM)) {
      const spot = (spots[site] ??= spotOfSite(this.data, sites, site));
      const from = leaving ? hub : spot;
      const to = leaving ? spot : hub;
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

  private spotsOf(sites: Sites): Spot[] {
    let spots = this.siteSpots.get(sites);
    if (!spots) this.siteSpots.set(sites, (spots = new Array<Spot>(sites.lat.length)));
    return spots;
  }

  private spotAt({ lat, lon }: LatLon): Spot {
    const key = (lat * 1e6 + lon * 1e9) | 0;
    let spot = this.recentSpots.get(key);
    if (spot?.lat !== lat || spot.lon !== lon) {
      if (this.recentSpots.size >= RECENT_SPOTS) this.recentSpots.clear();
      this.recentSpots.set(key, (spot = new Spot(this.data, lat, lon)));
    }
    spot.timesAsked++;
    return spot;
  }
}
