import { METRES_PER_DEGREE, metresPerDegreeOfLongitude, segmentDistanceM } from '@/lib/domain/geo';

import { offsetsOf } from '../../../model/groups';
import { kindOf, LabelBit, labelOf, nameNumberOf, type StreetLabels } from '../../../model/streets/street-labels';
import { E7, type StreetWays } from '../../../model/streets/street-ways';
import { forEachNear } from '../grid';
import { sharedArray } from '../shared-array';
import type { Geometry, ModeGraph } from './street-graph';

/** From the middle of a broad road to its pavement. */
const BESIDE_M = 18;
/** The cosine of 25°. */
const PARALLEL = 0.9;

/** The label of the nearest named road that runs beside a segment, or 0. */
function roadBeside(point: number, { latE7, lonE7 }: Geometry, roads: ModeGraph, ofPoint: Int32Array): number {
  const [x, y] = [(lonE7[point] + lonE7[point + 1]) / 2, (latE7[point] + latE7[point + 1]) / 2];
  const [xScale, yScale] = [metresPerDegreeOfLongitude(y / E7) / E7, METRES_PER_DEGREE / E7];
  const [east, north] = [(lonE7[point + 1] - lonE7[point]) * xScale, (latE7[point + 1] - latE7[point]) * yScale];
  let nearest = 0;
  let nearestM = BESIDE_M;
  forEachNear(roads.grid, x, y, BESIDE_M / xScale, BESIDE_M / yScale, (edge) => {
    for (let at = roads.edges.point[2 * edge]; at < roads.edges.point[2 * edge + 1]; at++) {
      if (nameNumberOf(ofPoint[at]) === 0 || ofPoint[at] & LabelBit.borrowedName) return;
      const fromX = (lonE7[at] - x) * xScale;
      const fromY = (latE7[at] - y) * yScale;
      const alongX = (lonE7[at + 1] - x) * xScale - fromX;
      const alongY = (latE7[at + 1] - y) * yScale - fromY;
      const lengthsSquared = (east ** 2 + north ** 2) * (alongX ** 2 + alongY ** 2);
      if ((east * alongX + north * alongY) ** 2 <= PARALLEL ** 2 * lengthsSquared) continue;
      const gapM = segmentDistanceM(fromX, fromY, fromX + alongX, fromY + alongY);
      if (gapM >= nearestM) continue;
      nearest = ofPoint[at];
      nearestM = gapM;
    }
  });
  return nearest;
}

/** Pavements are often mapped as paths of their own, with no name and no word that they are pavements. */
export function buildLabels(ways: StreetWays, geometry: Geometry, roads: ModeGraph): StreetLabels {
  const { firstPoint, labelOfWay } = ways;
  const ofPoint = sharedArray(Int32Array, geometry.latE7.length);
  labelOfWay.forEach((label, way) => ofPoint.fill(label, firstPoint[way], firstPoint[way + 1]));
  labelOfWay.forEach((label, way) => {
    if (kindOf(label) !== 'path' || nameNumberOf(label) !== 0) return;
    for (let point = firstPoint[way]; point < firstPoint[way + 1] - 1; point++) {
      const name = nameNumberOf(roadBeside(point, geometry, roads, ofPoint));
      if (name !== 0) ofPoint[point] |= labelOf('path', LabelBit.borrowedName, name);
    }
  });
  const encoder = new TextEncoder();
  const firstByte = offsetsOf(ways.names.map((name) => encoder.encode(name).length));
  return { ofPoint, firstPoint, firstByte, bytes: encoder.encode(ways.names.join('')) };
}
