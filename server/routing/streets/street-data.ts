import { ALL_LAND, type Geography } from '../../model/streets/geography';
import type { StreetGraph } from './graph/street-graph';
import { type LandMap, buildLandMap } from './land/land-map';

/** All that the street router reads, as plain data. */
export interface StreetData {
  land: LandMap;
  graph: StreetGraph | null;
}

/** Without a geography everywhere is land, and without a graph every route is an estimate. */
export function buildStreetData(geography: Geography | null, graph: StreetGraph | null): StreetData {
  return { land: buildLandMap(geography ?? ALL_LAND), graph };
}
