import { NONE } from '../../model/schedule';
import { type GlobePoint, onGlobe } from './globe';
import { SiteTrips } from './site-trips';
import { type Sites, snapOfSite } from './sites';
import { SnappedPoint } from './snapped-point';
import type { StreetData } from './street-data';
import { byRouteMode } from './street-route';

/** What one thread has worked out about some sites. It is in columns, as a search reads thousands of them in a row. */
export class SiteIndex {
  /** By site: the square whose long estimates it shares, once one has been made. */
  readonly square: Int32Array;
  /** Room for a trip to every site. */
  readonly found: SiteTrips;
  private readonly globe: Float64Array;
  private readonly points: (SnappedPoint | undefined)[];

  constructor(
    private readonly data: StreetData,
    private readonly sites: Sites,
  ) {
    const { length } = sites.lat;
    this.square = new Int32Array(length).fill(NONE);
    this.found = new SiteTrips(new Int32Array(length), new Int32Array(length), new Int32Array(length));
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
}
