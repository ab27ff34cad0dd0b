import {
  type LatLon,
  METRES_PER_DEGREE,
  metresPerDegreeOfLongitude,
  nearestShare,
  RADIANS_PER_DEGREE,
} from '@/lib/domain/geo';

import { ridePath } from '../../model/ride-path';
import { NONE, type Schedule } from '../../model/schedule';

/** How far a fix usually lies from a route: the receiver's error, and a share of any straight line drawn for a road. */
const SCATTER = { metres: 35, ofShapeLine: 0.02, ofLineBetweenStops: 0.15 };
const MAX_SCATTERS = 4;
/** A road's direction is taken over this far each way, which evens out the kinks of a shape at its stops. */
const HEADING_M = 30;

/** One place at which a trip goes by a point. A loop, or a road that is driven both ways, has more than one. */
export interface Pass {
  /** The call before it, counted from 0, and how far it is from there to the next, from 0 to 1. */
  position: number;
  share: number;
  /** The point's distance from the route, as a multiple of what is usual there. */
  scatters: number;
  /** Clockwise from north. */
  heading: number;
}

/** In metres east and north of the fix, and along the hop. */
interface Point {
  x: number;
  y: number;
  alongM: number;
}

function headingAt(points: readonly Point[], segment: number, alongM: number): number {
  const from = points.findLast((point, at) => at <= segment && point.alongM <= alongM - HEADING_M) ?? points[0];
  const to =
    points.find((point, at) => at > segment && point.alongM >= alongM + HEADING_M) ?? points[points.length - 1];
  return Math.atan2(to.x - from.x, to.y - from.y) / RADIANS_PER_DEGREE;
}

/** The places where a trip's route comes nearest to a point, and near enough for the point to be on it. */
export function passesBy(schedule: Schedule, trip: number, { lat, lon }: LatLon): Pass[] {
  const { trips, calls, stops } = schedule;
  const first = trips.firstCall[trip];
  const eastScale = metresPerDegreeOfLongitude(lat);
  const passes: Pass[] = [];
  const last = first + trips.callCount[trip] - 2;
  let isNearing = true;

  for (let position = 0; position < trips.callCount[trip] - 1; position++) {
    const call = first + position;
    const stop = calls.stop[call];
    const reachM = 1.5 * (calls.distanceM[call + 1] - calls.distanceM[call]) + 2 * MAX_SCATTERS * SCATTER.metres;
    if (((stops.lat[stop] - lat) * METRES_PER_DEGREE) ** 2 + ((stops.lon[stop] - lon) * eastScale) ** 2 > reachM ** 2)
      continue;
    const hasShape = calls.shapePoint[call] !== NONE && calls.shapePoint[call + 1] !== NONE;
    const points: Point[] = [];
    for (const [pointLat, pointLon] of ridePath(schedule, trip, position, position + 1)) {
      const [x, y, before] = [(pointLon - lon) * eastScale, (pointLat - lat) * METRES_PER_DEGREE, points.at(-1)];
      points.push({ x, y, alongM: before ? before.alongM + Math.sqrt((x - before.x) ** 2 + (y - before.y) ** 2) : 0 });
    }
    for (let segment = 0; segment < points.length - 1; segment++) {
      const [from, to] = [points[segment], points[segment + 1]];
      const lengthM = to.alongM - from.alongM;
      if (lengthM === 0) continue;
      const part = nearestShare(from.x, from.y, to.x, to.y);
      const offM = Math.sqrt((from.x + part * (to.x - from.x)) ** 2 + (from.y + part * (to.y - from.y)) ** 2);
      const scatters =
        offM / (SCATTER.metres + lengthM * (hasShape ? SCATTER.ofShapeLine : SCATTER.ofLineBetweenStops));
      const alongM = from.alongM + part * lengthM;
      const share = alongM / points[points.length - 1].alongM || 0;
      // The route is nearest where it stops drawing nearer: within a segment, at a corner, or at its very end.
      const isNearest = part === 1 ? call === last && segment === points.length - 2 : part > 0 || isNearing;
      if (isNearest && scatters <= MAX_SCATTERS) {
        passes.push({ position, share, scatters, heading: headingAt(points, segment, alongM) });
      }
      isNearing = part === 1;
    }
  }
  return passes;
}
