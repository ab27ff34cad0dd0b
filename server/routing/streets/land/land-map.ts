import { type LatLon, metresPerDegreeOfLongitude } from '@/lib/domain/geo';

import type { Box, Geography } from '../../../model/streets/geography';
import type { StreetMode } from '../../../model/streets/street-mode';
import { type Coast, STEP_INLAND_M, buildCoast, isLand, nearestLand, staysOnLand } from './coast';
import { type Position, apartM, leftOf, project, signedArea } from './plane';
import { simplifyRings } from './simplify';

/** A place where a way round the water can bend: the head of a bay, or the end of a bridge. */
export interface Waypoint extends Position {
  /** The corner of the shore that it stands just inland of, between the corners on either side. Null at a bridge. */
  shore: { before: Position; corner: Position; after: Position } | null;
  /** The waypoints that it has a straight way to, over land or by a bridge. */
  neighbours: number[];
}

interface Bridge {
  ends: [number, number];
  modes: readonly StreetMode[];
}

/** A visibility graph: the shortest way over land is straight, or bends only at waypoints. */
export interface LandMap {
  xScale: number;
  coast: Coast;
  waypoints: Waypoint[];
  bridges: Bridge[];
  /** Three numbers each: its position, and its radius. */
  towns: Float64Array;
}

/** The outline's own error, and the piers and beaches that lie beyond it. */
export const SHORE_TOLERANCE_M = 600;
const SHORE_DETAIL_M2 = 20_000;

/** Anything smaller is left as water: there is no road to it, unless a crossing goes all the way. */
const SMALLEST_LAND_M2 = 20e6;

function landRings({ coasts }: Geography, bounds: Box, xScale: number): Position[][] {
  const clamp = (value: number, least: number, most: number): number => Math.max(least, Math.min(most, value));
  const rings = coasts
    .map((ring) =>
      ring.map(([lon, lat]) => {
        const { x, y } = project({ lat, lon }, xScale);
        return { x: clamp(x, bounds.west, bounds.east), y: clamp(y, bounds.south, bounds.north) };
      }),
    )
    .filter((ring) => Math.abs(signedArea(ring)) >= SMALLEST_LAND_M2)
    .map((ring) => (signedArea(ring) > 0 ? ring : ring.toReversed()));
  return simplifyRings(rings, SHORE_DETAIL_M2);
}

function waypointAt({ x, y }: Position, shore: Waypoint['shore']): Waypoint {
  return { x, y, shore, neighbours: [] };
}

function bayHeads(ring: readonly Position[]): Waypoint[] {
  return ring.flatMap((corner, at) => {
    const before = ring[(at + ring.length - 1) % ring.length];
    const after = ring[(at + 1) % ring.length];
    if (leftOf(before, corner, after) >= 0) return [];
    const [inM, outM] = [apartM(before, corner), apartM(corner, after)];
    const inlandX = (corner.x - before.x) / inM + (corner.x - after.x) / outM;
    const inlandY = (corner.y - before.y) / inM + (corner.y - after.y) / outM;
    const step = STEP_INLAND_M / Math.hypot(inlandX, inlandY);
    const shore = { before, corner, after };
    return [waypointAt({ x: corner.x + inlandX * step, y: corner.y + inlandY * step }, shore)];
  });
}

/** A shortest way grazes a corner. One that would run on into the water there is of no use. */
export function grazes({ shore }: Waypoint, from: Position): boolean {
  return !shore || leftOf(from, shore.corner, shore.before) * leftOf(from, shore.corner, shore.after) >= 0;
}

function joinInSight(waypoints: Waypoint[], coast: Coast): void {
  waypoints.forEach((a, first) => {
    for (let second = first + 1; second < waypoints.length; second++) {
      const b = waypoints[second];
      if (!grazes(a, b.shore?.corner ?? b) || !grazes(b, a.shore?.corner ?? a) || !staysOnLand(coast, a, b)) continue;
      a.neighbours.push(second);
      b.neighbours.push(first);
    }
  });
}

export function buildLandMap(geography: Geography): LandMap {
  const { west, south, east, north } = geography.bounds;
  const xScale = metresPerDegreeOfLongitude((south + north) / 2);
  const [least, most] = [project({ lat: south, lon: west }, xScale), project({ lat: north, lon: east }, xScale)];
  const bounds = { west: least.x, south: least.y, east: most.x, north: most.y };
  const rings = landRings(geography, bounds, xScale);
  // A ring of two corners has a shore on each side, and no water between them.
  const rivers = geography.rivers.map(({ from, to }) => [project(from, xScale), project(to, xScale)]);
  const coast = buildCoast([...rings, ...rivers], bounds);

  const waypoints = rings.flatMap(bayHeads);
  const addEnd = (end: LatLon): number => {
    const position = project(end, xScale);
    const ashore = isLand(coast, position) ? position : (nearestLand(coast, position, SHORE_TOLERANCE_M) ?? position);
    return waypoints.push(waypointAt(ashore, null)) - 1;
  };
  const bridges = geography.crossings.map(({ from, to, modes }): Bridge => ({
    ends: [addEnd(from), addEnd(to)],
    modes,
  }));
  joinInSight(waypoints, coast);

  const towns = Float64Array.from(
    geography.towns.flatMap((town) => [...Object.values(project(town, xScale)), town.radiusM]),
  );
  return { xScale, coast, waypoints, bridges, towns };
}
