import { E7 } from '../../../model/streets/street-ways';
import type { PathPoint } from '../street-route';
import { segmentM } from './edges';
import { type Snap, isAtJunction } from './snap';
import type { Edges, Geometry } from './street-graph';

/** A place in the geometry is a point's index, with a fraction for the way on to the next. */
function placeOf(edges: Edges, geometry: Geometry, { edge, share }: Snap): number {
  let leftM = share * edges.lengthM[edge];
  for (let point = edges.point[2 * edge]; point < edges.point[2 * edge + 1]; point++) {
    const lengthM = segmentM(geometry, point);
    if (leftM < lengthM) return point + leftM / lengthM;
    leftM -= lengthM;
  }
  return edges.point[2 * edge + 1];
}

function pointAt({ latE7, lonE7 }: Geometry, place: number): PathPoint {
  const [before, after] = [Math.floor(place), Math.ceil(place)];
  const between = (values: Int32Array): number => values[before] + (values[after] - values[before]) * (place - before);
  return [between(latE7) / E7, between(lonE7) / E7];
}

export function positionOfSnap(edges: Edges, geometry: Geometry, snap: Snap): PathPoint {
  return pointAt(geometry, placeOf(edges, geometry, snap));
}

/** The shape of the streets from one snapped point to another. */
export function trailPath(edges: Edges, geometry: Geometry, steps: number[], from: Snap, to: Snap): PathPoint[] {
  const [start, end] = [placeOf(edges, geometry, from), placeOf(edges, geometry, to)];
  const path = [pointAt(geometry, start)];
  steps.forEach((step, at) => {
    const onward = step & 1 ? -1 : 1;
    const enters = at === 0 && !isAtJunction(from) ? start : edges.point[step];
    const leaves = at === steps.length - 1 && !isAtJunction(to) ? end : edges.point[step ^ 1];
    const next = onward > 0 ? Math.floor(enters) + 1 : Math.ceil(enters) - 1;
    for (let point = next; (leaves - point) * onward > 0; point += onward) path.push(pointAt(geometry, point));
    if (leaves !== enters) path.push(pointAt(geometry, leaves));
  });
  return path;
}
