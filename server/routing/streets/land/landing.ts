import type { LatLon } from '@/lib/domain/geo';

import { STREET_MODES } from '../../../model/streets/street-mode';
import { isLand, nearestLand } from './coast';
import type { LandMap } from './land-map';
import { LandPoint } from './land-point';
import { apartM, nearestOnSegment, project, unproject } from './plane';

/** The point itself on the mainland, or else its nearest shore, if there is one within `reachM`. */
export function landingOf(map: LandMap, point: LatLon, reachM: number): LatLon | null {
  const position = project(point, map.xScale);
  if (isLand(map.coast, position)) return point;
  const shore = nearestLand(map.coast, position, reachM);
  return shore && unproject(shore, map.xScale);
}

/** To the nearest bridge or causeway that may be walked. */
export function footwayDistanceM({ bridges, waypoints, xScale }: LandMap, point: LatLon): number {
  const position = project(point, xScale);
  const footways = bridges.filter(({ modes }) => modes.includes('walk'));
  return Math.min(
    ...footways.map(({ ends }) => apartM(position, nearestOnSegment(position, waypoints[ends[0]], waypoints[ends[1]]))),
  );
}

/** False in open water, and where a point is taken to be on a bridge that is closed to some. */
export function isOpenToAll(map: LandMap, point: LatLon): boolean {
  const standing = LandPoint.at(map, point);
  return STREET_MODES.every((mode) => standing?.isOpenTo(mode));
}
