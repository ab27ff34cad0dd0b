import { type LatLon, METRES_PER_DEGREE, segmentDistanceM } from '@/lib/domain/geo';

import { forEachNear } from '../grid';
import { apartM, metresPerDegreeOfLongitude, nearestOnSegment } from '../land/plane';
import { segmentM } from './edges';
import { E7, type Geometry, type ModeGraph, NONE } from './street-graph';
import { Trait } from './street-ways';

/** Where a point joins the streets. */
export interface Snap {
  edge: number;
  /** How far along the edge, from 0 to 1. */
  share: number;
  /** From the point to the street, in a straight line. */
  gapM: number;
}

const FIRST_REACH_M = 40;
const ORIGIN = { x: 0, y: 0 };

/** The nearest place on a street within `maxGapM`, or null. */
export function snapToStreet(graph: ModeGraph, geometry: Geometry, point: LatLon, maxGapM: number): Snap | null {
  const { edges, grid, component } = graph;
  const [x, y] = [point.lon * E7, point.lat * E7];
  const [xScale, yScale] = [metresPerDegreeOfLongitude(point.lat) / E7, METRES_PER_DEGREE / E7];
  const eastM = (at: number): number => (geometry.lonE7[at] - x) * xScale;
  const northM = (at: number): number => (geometry.latE7[at] - y) * yScale;

  let edge = NONE;
  let segment = NONE;
  let gapM = Infinity;
  const consider = (candidate: number): void => {
    if (component[candidate] === 0 || edges.traits[candidate] & Trait.noJoining) return;
    for (let at = edges.point[2 * candidate]; at < edges.point[2 * candidate + 1]; at++) {
      const awayM = segmentDistanceM(eastM(at), northM(at), eastM(at + 1), northM(at + 1));
      if (awayM >= gapM) continue;
      edge = candidate;
      segment = at;
      gapM = awayM;
    }
  };
  const offGridM = Math.max(
    (grid.west - x) * xScale,
    (x - grid.west - grid.columns * grid.cellSize) * xScale,
    (grid.south - y) * yScale,
    (y - grid.south - grid.rows * grid.cellSize) * yScale,
  );
  if (offGridM > maxGapM) return null;
  for (let reachM = 0; gapM > reachM && reachM < maxGapM;) {
    reachM = Math.min(maxGapM, gapM, Math.max(FIRST_REACH_M, 4 * reachM));
    forEachNear(grid, x, y, reachM / xScale, reachM / yScale, consider);
  }
  if (gapM > maxGapM) return null;

  const start = { x: eastM(segment), y: northM(segment) };
  let alongM = apartM(start, nearestOnSegment(ORIGIN, start, { x: eastM(segment + 1), y: northM(segment + 1) }));
  for (let at = edges.point[2 * edge]; at < segment; at++) alongM += segmentM(geometry, at);
  return { edge, share: Math.min(1, alongM / edges.lengthM[edge] || 0), gapM };
}
