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

export function valueAt(values: ArrayLike<number>, place: number): number {
  const before = Math.floor(place);
  return values[before] + (values[Math.ceil(place)] - values[before]) * (place - before);
}

function pointAt({ latE7, lonE7 }: Geometry, place: number): PathPoint {
  return [valueAt(latE7, place) / E7, valueAt(lonE7, place) / E7];
}

export function positionOfSnap(edges: Edges, geometry: Geometry, snap: Snap): PathPoint {
  return pointAt(geometry, placeOf(edges, geometry, snap));
}

/** For each step of a trail, the places at which it is entered and left. */
export function trailSpans(
  edges: Edges,
  geometry: Geometry,
  steps: number[],
  from: Snap,
  to: Snap,
): [enters: number, leaves: number][] {
  return steps.map((step, at) => [
    at === 0 && !isAtJunction(from) ? placeOf(edges, geometry, from) : edges.point[step],
    at === steps.length - 1 && !isAtJunction(to) ? placeOf(edges, geometry, to) : edges.point[step ^ 1],
  ]);
}

/** The shape of the streets from one snapped point to another. */
export function trailPath(edges: Edges, geometry: Geometry, steps: number[], from: Snap, to: Snap): PathPoint[] {
  const path = [positionOfSnap(edges, geometry, from)];
  trailSpans(edges, geometry, steps, from, to).forEach(([enters, leaves], at) => {
    const onward = steps[at] & 1 ? -1 : 1;
    const next = onward > 0 ? Math.floor(enters) + 1 : Math.ceil(enters) - 1;
    for (let point = next; (leaves - point) * onward > 0; point += onward) path.push(pointAt(geometry, point));
    if (leaves !== enters) path.push(pointAt(geometry, leaves));
  });
  return path;
}
