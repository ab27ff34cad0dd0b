import { offsetsOf } from '../../model/groups';
import { NONE } from '../../model/schedule';
import { type GlobePoint, onGlobe } from './globe';
import { rampsOff, rampsOn } from './graph/ramps';
import type { ModeGraph } from './graph/street-graph';
import { type Sites, snapOfSite } from './sites';
import { SnappedPoint } from './snapped-point';
import type { StreetData } from './street-data';
import { byRouteMode, type RouteMode } from './street-route';

/** A site's ramps are `first[site]` up to `first[site + 1]`. */
export interface SiteRamps {
  first: Int32Array;
  junction: Int32Array;
  cost: Int32Array;
  distanceM: Float64Array;
}

/** What one thread has worked out about some sites. It is in columns, as a search reads thousands of them in a row. */
export class SiteIndex {
  /** By site: the square whose long estimates it shares, once one has been made. */
  readonly square: Int32Array;
  private readonly globe: Float64Array;
  private readonly points: (SnappedPoint | undefined)[];
  private readonly ramps = new Map<string, SiteRamps>();

  constructor(
    private readonly data: StreetData,
    private readonly sites: Sites,
  ) {
    const { length } = sites.lat;
    this.square = new Int32Array(length).fill(NONE);
    this.points = new Array<undefined>(length).fill(undefined);
    this.globe = new Float64Array(3 * length);
    sites.lat.forEach((lat, site) => this.globe.set(Object.values(onGlobe({ lat, lon: sites.lon[site] })), 3 * site));
  }

  straightM(site: number, { x, y, z }: GlobePoint): number {
    const { globe } = this;
    return Math.sqrt((globe[3 * site] - x) ** 2 + (globe[3 * site + 1] - y) ** 2 + (globe[3 * site + 2] - z) ** 2);
  }

  point(site: number): SnappedPoint {
    const { data, sites } = this;
    return (this.points[site] ??= new SnappedPoint(
      data,
      sites.lat[site],
      sites.lon[site],
      byRouteMode((mode) => snapOfSite(sites, mode, site)),
    ));
  }

  rampsBy(mode: RouteMode, graph: ModeGraph, isArriving: boolean): SiteRamps {
    let ramps = this.ramps.get(mode + isArriving);
    if (ramps) return ramps;
    const bySite = Array.from(this.sites.lat, (_, site) => {
      const snap = snapOfSite(this.sites, mode, site);
      return snap ? (isArriving ? rampsOff : rampsOn)(graph, snap) : [];
    });
    const all = bySite.flat();
    ramps = {
      first: offsetsOf(bySite.map(({ length }) => length)),
      junction: Int32Array.from(all, ({ junction }) => junction),
      cost: Int32Array.from(all, ({ cost }) => cost),
      distanceM: Float64Array.from(all, ({ distanceM }) => distanceM),
    };
    this.ramps.set(mode + isArriving, ramps);
    return ramps;
  }
}
