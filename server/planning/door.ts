import { distanceM, type LatLon } from '@/lib/domain/geo';
import { Coast } from '@/lib/domain/region/coast';
import { LAND } from '@/lib/domain/region/land';
import { OFFSHORE_M } from '@/lib/domain/region/region';

import { BRIDGE_TOLERANCE_M } from '../routing/streets/land/land-point';
import { footwayDistanceM, isOpenToAll, landingOf } from '../routing/streets/land/landing';
import { sitesNear } from '../routing/streets/sites';
import type { OpenNetwork } from './network';

/** The land map leaves out this much of a quay or a headland. */
const LAND_MAP_ERROR_M = 350;
const FURTHEST_SHORE_M = OFFSHORE_M + LAND_MAP_ERROR_M;
/** The bundled coast and the ends of the bridges are good to about this. */
const ROUGH_M = 150;
/** On a pier, a slipway or a bridge that the streets or the timetables know of. */
const ON_PIER_M = 30;
/** From anywhere on one of the firth's islands to its causeway or landing place. */
const ACROSS_ISLAND_M = 1000;

const COAST = new Coast(LAND);

function hasBoat({ data, stops }: OpenNetwork, island: LatLon): boolean {
  const isOffshore = (stop: number): boolean => COAST.groundAt(stops.point(stop), ROUGH_M) !== 'mainland';
  return sitesNear(data.stopSites, island, ACROSS_ISLAND_M).some(isOffshore);
}

/**
 * Where a journey to or from a point ends: there, or for a point on water or tidal sands, at the nearest shore.
 * Null in open water, and on an island that no causeway or boat reaches.
 */
export function doorOf(network: OpenNetwork, point: LatLon): LatLon | null {
  const { data, region, streets } = network;
  const { land } = data.streets;
  const landing = COAST.groundAt(point) === 'mainland' ? point : landingOf(land, point, FURTHEST_SHORE_M);
  if (landing === point) return point;

  const isOnIsland = (at: LatLon): boolean => COAST.groundAt(at, ROUGH_M) === 'island';
  const footwayM = footwayDistanceM(land, point);
  if (isOnIsland(point) && footwayM > ACROSS_ISLAND_M) return hasBoat(network, point) ? point : null;
  const isOnPier = streets.gapM(point) < ON_PIER_M || sitesNear(data.stopSites, point, ON_PIER_M).length > 0;
  if (isOnPier || footwayM < (isOnIsland(point) ? BRIDGE_TOLERANCE_M : ROUGH_M)) return point;
  if (!landing) return null;

  // The region's own shore is the more exact, unless it is that of a rock or an island, or is under a bridge.
  const shore = region.shoreNear(point);
  const isMainland =
    shore && !isOnIsland(shore) && landingOf(land, shore, LAND_MAP_ERROR_M) && isOpenToAll(land, shore);
  const [door, errorM] = isMainland ? [shore, region.boundaries.knownError?.metres ?? 0] : [landing, ROUGH_M];
  // A house on the front may be this far out to sea by the outline.
  return distanceM(point, door) <= errorM ? point : door;
}

/** How far from a point a journey that was asked to end there may end. */
export function furthestDoorM(point: LatLon): number {
  return COAST.groundAt(point) === 'mainland' ? 0 : FURTHEST_SHORE_M;
}
