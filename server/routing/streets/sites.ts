import { haversineM, type LatLon, METRES_PER_DEGREE, metresPerDegreeOfLongitude } from '@/lib/domain/geo';

import { NONE } from '../../model/schedule';
import type { Snap } from './graph/snap';
import { type Grid, buildGrid, forEachNear, stretchBox } from './grid';
import { SnappedPoint } from './snapped-point';
import type { StreetData } from './street-data';
import { byRouteMode, type RouteMode } from './street-route';

interface PointColumns {
  lat: ArrayLike<number>;
  lon: ArrayLike<number>;
  /** 0 for a point that nobody should be sent to. */
  located?: ArrayLike<number>;
}
export type Points = readonly LatLon[] | PointColumns;

/** Places that journeys go to again and again, such as stops, joined to the streets once. Plain data. */
export interface Sites {
  lat: Float64Array;
  lon: Float64Array;
  /** Of the located sites, in degrees. */
  grid: Grid;
  /** Three numbers a site: a `Snap`'s edge (or `NONE`), share and gap. */
  snaps: Record<RouteMode, Float64Array>;
}

const GRID_CELL_DEGREES = 0.005;
/** A flat plan is this close to the truth over the distances that matter. */
const PLAN_ERROR = 1.02;

export function linkSites(data: StreetData, points: Points): Sites {
  const columns: PointColumns =
    'lat' in points ? points : { lat: points.map(({ lat }) => lat), lon: points.map(({ lon }) => lon) };
  const [lat, lon] = [Float64Array.from(columns.lat), Float64Array.from(columns.lon)];
  const located = [...lat.keys()].filter((site) => columns.located?.[site] !== 0);
  const grid = buildGrid(located.length, GRID_CELL_DEGREES, (box, at) =>
    stretchBox(box, lon[located[at]], lat[located[at]]),
  );
  grid.items = grid.items.map((at) => located[at]);

  const snaps = byRouteMode(() => new Float64Array(3 * lat.length).fill(NONE));
  for (const site of located) {
    const snappedPoint = new SnappedPoint(data, lat[site], lon[site]);
    byRouteMode((mode) => {
      const snap = snappedPoint.snap(mode);
      if (snap) snaps[mode].set([snap.edge, snap.share, snap.gapM], 3 * site);
    });
  }
  return { lat, lon, grid, snaps };
}

export function snapOfSite({ snaps }: Sites, mode: RouteMode, site: number): Snap | null {
  const [edge, share, gapM] = snaps[mode].subarray(3 * site);
  return edge === NONE ? null : { edge: edge | 0, share, gapM };
}

/** Visits every located site within `radiusM`, and some beyond. */
export function forEachSiteNear({ grid }: Sites, point: LatLon, radiusM: number, visit: (site: number) => void): void {
  const reachY = (radiusM * PLAN_ERROR) / METRES_PER_DEGREE;
  const polewardLat = Math.min(89, Math.abs(point.lat) + reachY);
  const reachX = (radiusM * PLAN_ERROR) / metresPerDegreeOfLongitude(polewardLat);
  forEachNear(grid, point.lon, point.lat, reachX, reachY, visit);
}

export function sitesNear(sites: Sites, point: LatLon, radiusM: number): number[] {
  const near: number[] = [];
  forEachSiteNear(sites, point, radiusM, (site) => {
    if (haversineM(point.lat, point.lon, sites.lat[site], sites.lon[site]) <= radiusM) near.push(site);
  });
  return near;
}
