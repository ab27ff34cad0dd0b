import type { StreetMode } from '../../../model/streets/street-mode';
import { chordM } from '../globe';
import type { SnappedPoint } from '../snapped-point';
import type { PathPoint, StreetRoute, Travel } from '../street-route';
import type { LandMap } from './land-map';
import { likelyTravel, townMetres } from './pace';
import { apartM, unproject } from './plane';

/**
 * The likely travel between two points over land and bridges, either way. Null where there is none, and perhaps where
 * it takes over `maxSeconds`. The ways round the water are worked out from `hub`: the end that more estimates share.
 */
export function estimateTravel(
  map: LandMap,
  mode: StreetMode,
  hub: SnappedPoint,
  other: SnappedPoint,
  maxSeconds = Infinity,
): Travel | null {
  const start = hub.landPoint;
  const end = other.landPoint;
  if (!start?.isOpenTo(mode) || !end?.isOpenTo(mode)) return null;
  const straightM = chordM(hub.globe, other.globe);
  const isDrive = mode === 'drive';
  if (start.sees(end)) {
    const townM = isDrive ? townMetres(map, start.position, end.position) : 0;
    return likelyTravel(mode, straightM, townM && townM / apartM(start.position, end.position));
  }
  if (likelyTravel(mode, straightM, 0).seconds > maxSeconds) return null;

  const ways = start.waysRound(mode);
  const last = ways.lastBendTo(end.position, end.waypointsInSight());
  if (last === null) return null;
  const bend = map.waypoints[last];
  const lineM =
    chordM(hub.globe, map.waypoints[ways.firstBend[last]].globe) +
    ways.betweenBendsM[last] +
    chordM(bend.globe, other.globe);
  const townM = isDrive ? ways.townM[last] + townMetres(map, bend, end.position) : 0;
  return likelyTravel(mode, lineM, townM / (ways.metres[last] + apartM(bend, end.position)));
}

export function estimateRoute(
  map: LandMap,
  mode: StreetMode,
  from: SnappedPoint,
  to: SnappedPoint,
  hub: SnappedPoint,
): StreetRoute | null {
  const other = hub === from ? to : from;
  const travel = estimateTravel(map, mode, hub, other);
  const path = (): PathPoint[] => {
    const [start, end] = [hub.landPoint, other.landPoint];
    const bends =
      start && end && !start.sees(end) ? start.waysRound(mode).bendsTo(end.position, end.waypointsInSight()) : [];
    const points = [hub, ...bends.map((bend) => unproject(bend, map.xScale)), other];
    return (hub === from ? points : points.reverse()).map(({ lat, lon }) => [lat, lon]);
  };
  return travel && { seconds: travel.seconds, distanceM: travel.distanceM, estimated: true, stepFree: 'unknown', path };
}
