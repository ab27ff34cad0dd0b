import { type LatLon, METRES_PER_DEGREE, nearestShare, metresPerDegreeOfLongitude } from '@/lib/domain/geo';

import { NONE } from '../../../model/schedule';
import { E7, Trait } from '../../../model/streets/street-ways';
import { type Grid, forEachNear } from '../grid';
import { segmentM } from './edges';
import type { Geometry, ModeGraph } from './street-graph';

/** Where a point joins the streets. */
export interface Snap {
  edge: number;
  /** How far along the edge, from 0 to 1. */
  share: number;
  /** From the point to the street, in a straight line. */
  gapM: number;
}

const FIRST_REACH_M = 15;
const AT_JUNCTION_M = 0.5;

function isOffGrid({ west, south, columns, rows, cellSize }: Grid, x: number, y: number, reachX: number): boolean {
  return Math.max(west - x, x - west - columns * cellSize, south - y, y - south - rows * cellSize) > reachX;
}

/** The nearest place on a street within `maxGapM`, or null. */
export function snapToStreet(graph: ModeGraph, geometry: Geometry, point: LatLon, maxGapM: number): Snap | null {
  const { edges, grid, component } = graph;
  const { latE7, lonE7 } = geometry;
  const [x, y] = [point.lon * E7, point.lat * E7];
  const [xScale, yScale] = [metresPerDegreeOfLongitude(point.lat) / E7, METRES_PER_DEGREE / E7];
  if (isOffGrid(grid, x, y, maxGapM / xScale)) return null;

  const nearest = { edge: NONE, segment: NONE, share: 0, gapM: maxGapM };
  for (let reachM = 0; reachM < nearest.gapM;) {
    reachM = Math.min(nearest.gapM, Math.max(FIRST_REACH_M, 4 * reachM));
    forEachNear(grid, x, y, reachM / xScale, reachM / yScale, (edge) => {
      if (component[edge] === 0 || edges.traits[edge] & Trait.noJoining) return;
      for (let at = edges.point[2 * edge], end = edges.point[2 * edge + 1]; at < end; at++) {
        const fromY = (latE7[at] - y) * yScale;
        const toY = (latE7[at + 1] - y) * yScale;
        if ((fromY > nearest.gapM && toY > nearest.gapM) || (fromY < -nearest.gapM && toY < -nearest.gapM)) continue;
        const fromX = (lonE7[at] - x) * xScale;
        const toX = (lonE7[at + 1] - x) * xScale;
        const share = nearestShare(fromX, fromY, toX, toY);
        const gapM = Math.sqrt((fromX + share * (toX - fromX)) ** 2 + (fromY + share * (toY - fromY)) ** 2);
        if (gapM >= nearest.gapM) continue;
        nearest.edge = edge;
        nearest.segment = at;
        nearest.share = share;
        nearest.gapM = gapM;
      }
    });
  }
  const { edge, segment, share, gapM } = nearest;
  if (edge === NONE) return null;

  let alongM = share * segmentM(geometry, segment);
  for (let at = edges.point[2 * edge]; at < segment; at++) alongM += segmentM(geometry, at);
  const lengthM = edges.lengthM[edge];
  const along = alongM / lengthM || 0;
  return { edge, share: Math.min(alongM, lengthM - alongM) < AT_JUNCTION_M ? Math.round(along) : along, gapM };
}

/** Then any of the junction's streets will do, whichever way the snapped edge runs. */
export function isAtJunction({ share }: Snap): boolean {
  return share === 0 || share === 1;
}
