import { NONE } from '../../../model/schedule';
import type { StreetMode } from '../../../model/streets/street-mode';
import { chordM } from '../globe';
import type { SnappedPoint } from '../snapped-point';
import type { PathPoint, StreetRoute, Travel } from '../street-route';
import type { LandMap } from './land-map';
import type { Course, LandPoint } from './land-point';
import { likelyTravel, townMetres } from './pace';
import { apartM, unproject } from './plane';

/** Beyond this, the way between two points is taken to be like that between the middles of their squares. */
export const FAR_M = 3000;

/** Null where there is no way. */
function courseBetween(map: LandMap, mode: StreetMode, start: LandPoint, end: LandPoint): Course | null {
  const [from, to] = [start.position, end.position];
  const isDrive = mode === 'drive';
  if (start.sees(end))
    return { detourM: 0, townShare: isDrive ? townMetres(map, from, to) / (apartM(from, to) || 1) : 0 };

  const ways = start.waysRound(mode);
  const last = ways.lastBendTo(to, end.waypointsInSight());
  if (last === null) return null;
  const bend = map.waypoints[last];
  const lineM = ways.metres[last] + apartM(bend, to);
  const townM = isDrive ? ways.townM[last] + townMetres(map, bend, to) : 0;
  return { detourM: ways.exactM[last] + apartM(bend, to) - apartM(from, to), townShare: townM / lineM };
}

/** What is already known of long ways from a hub, by the square at their other end. */
export function knownCourses(mode: StreetMode, hub: SnappedPoint): ReadonlyMap<number, Course | null> | undefined {
  return mode !== 'walk' && hub.landPoint?.isOpenTo(mode) ? hub.landPoint.middle().coursesBy(mode) : undefined;
}

export function travelAlong(mode: StreetMode, course: Course | null, straightM: number): Travel | null {
  return course && likelyTravel(mode, straightM + course.detourM, course.townShare);
}

/**
 * The likely travel between two points over land and bridges, either way. Null where there is none.
 * The ways round the water are worked out from `hub`: the end that more estimates share.
 */
export function estimateTravel(map: LandMap, mode: StreetMode, hub: SnappedPoint, other: SnappedPoint): Travel | null {
  const start = hub.landPoint;
  const end = other.landPoint;
  if (!start?.isOpenTo(mode) || !end?.isOpenTo(mode)) return null;
  const straightM = chordM(hub.globe, other.globe);
  const isFar = straightM > FAR_M && mode !== 'walk';
  const [from, to] = isFar ? [start.middle(), end.middle()] : [start, end];
  const known = to.square === NONE ? undefined : from.coursesBy(mode);
  let course = known?.get(to.square);
  if (course === undefined) {
    course = courseBetween(map, mode, from, to);
    known?.set(to.square, course);
  }
  return travelAlong(mode, course, straightM);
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
