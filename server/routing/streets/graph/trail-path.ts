import type { PathPoint } from '../street-route';
import { segmentM } from './edges';
import { shareAlong } from './ramps';
import type { Snap } from './snap';
import { E7, type Edges, type Geometry } from './street-graph';

/** The points of a step between two shares of its length. */
function stepPath(edges: Edges, geometry: Geometry, step: number, fromShare: number, toShare: number): PathPoint[] {
  const { latE7, lonE7 } = geometry;
  const onward = step & 1 ? -1 : 1;
  const between = (point: number, share: number): PathPoint => [
    (latE7[point] + (latE7[point + onward] - latE7[point]) * share) / E7,
    (lonE7[point] + (lonE7[point + onward] - lonE7[point]) * share) / E7,
  ];
  const isWhole = fromShare === 0 && toShare === 1;
  const [fromM, toM] = [fromShare, toShare].map((share) => share * edges.lengthM[step >> 1]);
  const path: PathPoint[] = [];
  let doneM = 0;
  for (let point = edges.point[step]; point !== edges.point[step ^ 1]; point += onward) {
    if (isWhole) {
      path.push(between(point, 1));
      continue;
    }
    const lengthM = segmentM(geometry, Math.min(point, point + onward));
    if (doneM + lengthM >= fromM && doneM <= toM && lengthM > 0) {
      if (path.length === 0) path.push(between(point, (fromM - doneM) / lengthM));
      path.push(between(point, Math.min(1, (toM - doneM) / lengthM)));
    }
    doneM += lengthM;
  }
  return path;
}

export function trailPath(edges: Edges, geometry: Geometry, steps: number[], from: Snap, to: Snap): PathPoint[] {
  const path: PathPoint[] = [];
  steps.forEach((step, at) => {
    const fromShare = at === 0 ? shareAlong(from, step) : 0;
    const toShare = at === steps.length - 1 ? shareAlong(to, step) : 1;
    if (at === 0 && fromShare === 0) {
      path.push([geometry.latE7[edges.point[step]] / E7, geometry.lonE7[edges.point[step]] / E7]);
    }
    path.push(...stepPath(edges, geometry, step, fromShare, toShare));
  });
  return path;
}
