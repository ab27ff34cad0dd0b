import { type LatLon, METRES_PER_DEGREE, metresPerDegreeOfLongitude } from '@/lib/domain/geo';

import { type GlobePoint, onGlobe } from './globe';
import { type Snap, snapToStreet } from './graph/snap';
import { positionOfSnap } from './graph/trail-path';
import { boxHolds } from './grid';
import { LandPoint } from './land/land-point';
import type { StreetData } from './street-data';
import type { RouteMode } from './street-route';

/** Within this of a street, a point is on it: in a house beside it, or on a forecourt or platform. */
export const ROADSIDE_M = 150;
/** Further than this from any street, a point is taken to be where none are loaded. */
const OPEN_COUNTRY_M = 1500;
/** This near the edge of an extract, the best way may well leave it. */
const EDGE_M: Record<RouteMode, number> = { walk: 200, step_free: 200, cycle: 200, drive: 700 };

/** A point, with where it stands on the land and joins the streets. Each is worked out once, when first wanted. */
export class SnappedPoint implements LatLon {
  /** A point that has been asked about often will be again, so it is the better end to work from. */
  timesAsked = 0;
  readonly globe: GlobePoint;
  private knownLandPoint: LandPoint | null | undefined;

  constructor(
    private readonly data: StreetData,
    readonly lat: number,
    readonly lon: number,
    private readonly snaps: Record<RouteMode, Snap | null | undefined> = {
      walk: undefined,
      step_free: undefined,
      cycle: undefined,
      drive: undefined,
    },
  ) {
    this.globe = onGlobe(this);
  }

  /** Null in open water. */
  get landPoint(): LandPoint | null {
    if (this.knownLandPoint === undefined) this.knownLandPoint = LandPoint.at(this.data.land, this);
    return this.knownLandPoint;
  }

  isAtExtractEdge(mode: RouteMode): boolean {
    const { graph } = this.data;
    if (!graph) return false;
    const { west, south, east, north } = graph.bounds;
    const { lat, lon } = this;
    return (
      Math.min(lat - south, north - lat) * METRES_PER_DEGREE < EDGE_M[mode] ||
      Math.min(lon - west, east - lon) * metresPerDegreeOfLongitude(lat) < EDGE_M[mode]
    );
  }

  /** Null where the mode has no streets loaded. */
  snap(mode: RouteMode): Snap | null {
    const known = this.snaps[mode];
    return known === undefined ? (this.snaps[mode] = this.findSnap(mode)) : known;
  }

  private findSnap(mode: RouteMode): Snap | null {
    const { graph, land } = this.data;
    if (!graph) return null;
    const inExtract = boxHolds(graph.bounds, this.lon, this.lat);
    const snap = snapToStreet(graph.modes[mode], graph.geometry, this, inExtract ? OPEN_COUNTRY_M : ROADSIDE_M);
    if (!snap || snap.gapM <= ROADSIDE_M) return snap;
    const [lat, lon] = positionOfSnap(graph.modes[mode].edges, graph.geometry, snap);
    const street = LandPoint.at(land, { lat, lon });
    return street && this.landPoint?.sees(street) ? snap : null;
  }
}
