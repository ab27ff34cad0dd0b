import { type LatLon, distanceM } from '@/lib/domain/geo';

import type { StreetMode } from '../../../model/streets/street-mode';
import type { SnappedPoint } from '../snapped-point';
import type { PathPoint, StreetRoute } from '../street-route';
import type { LandMap } from './land-map';
import { likelyTravel } from './pace';
import { type Position, apartM, unproject } from './plane';

function metresInTowns({ towns }: LandMap, from: Position, to: Position): number {
  const lengthM = apartM(from, to) || 1;
  let totalM = 0;
  for (const town of towns) {
    const alongM = ((town.x - from.x) * (to.x - from.x) + (town.y - from.y) * (to.y - from.y)) / lengthM;
    const halfChordSquared = town.radiusM ** 2 - (town.x - from.x) ** 2 - (town.y - from.y) ** 2 + alongM ** 2;
    if (halfChordSquared <= 0) continue;
    const halfChordM = Math.sqrt(halfChordSquared);
    totalM += Math.max(0, Math.min(lengthM, alongM + halfChordM) - Math.max(0, alongM - halfChordM));
  }
  return totalM;
}

function townShare(map: LandMap, line: readonly Position[]): number {
  let townM = 0;
  let lineM = 0;
  for (let at = 1; at < line.length; at++) {
    townM += metresInTowns(map, line[at - 1], line[at]);
    lineM += apartM(line[at - 1], line[at]);
  }
  return Math.min(1, townM / (lineM || 1));
}

/**
 * A route over land and bridges, or null where there is none. The ways round the water are worked out from `hub`, which
 * is either end: the one that more estimates will share.
 */
export function estimateRoute(
  map: LandMap,
  mode: StreetMode,
  from: SnappedPoint,
  to: SnappedPoint,
  hub: SnappedPoint,
): StreetRoute | null {
  const [start, end] = [from.landPoint, to.landPoint];
  if (!start?.isOpenTo(mode) || !end?.isOpenTo(mode)) return null;
  let bends: Position[] | null | undefined = [];
  if (!start.sees(end)) bends = hub === from ? start.bendsTo(end, mode) : end.bendsTo(start, mode)?.reverse();
  if (!bends) return null;

  const points: LatLon[] = [from, ...bends.map((bend) => unproject(bend, map.xScale)), to];
  let lineM = 0;
  for (let at = 1; at < points.length; at++) lineM += distanceM(points[at - 1], points[at]);
  const builtUp = mode === 'drive' ? townShare(map, [start.position, ...bends, end.position]) : 0;
  const travel = likelyTravel(mode, lineM, builtUp);
  return {
    seconds: travel.seconds,
    distanceM: travel.distanceM,
    estimated: true,
    stepFree: 'unknown',
    path: () => points.map(({ lat, lon }): PathPoint => [lat, lon]),
  };
}
