import { METRES_PER_DEGREE, metresPerDegreeOfLongitude } from '@/lib/domain/geo';
import type { Polygons } from '@/lib/domain/region/boundaries';
import { Outline } from '@/lib/domain/region/outline';

export const SLIVER_WIDTH_M = 10;
const TOUCHING_M = 1;

/** Twice the area over the perimeter, which for a strip is its width. */
function widthM([ring]: number[][][]): number {
  const [firstLon, firstLat] = ring[0];
  const metresPerLon = metresPerDegreeOfLongitude(firstLat);
  const corners = ring.map(([lon, lat]) => [(lon - firstLon) * metresPerLon, (lat - firstLat) * METRES_PER_DEGREE]);
  let [twiceArea, perimeter] = [0, 0];
  corners.forEach(([x, y], i) => {
    const [nextX, nextY] = corners[(i + 1) % corners.length];
    twiceArea += x * nextY - nextX * y;
    perimeter += Math.hypot(nextX - x, nextY - y);
  });
  return Math.abs(twiceArea) / perimeter || 0;
}

/**
 * The polygons that are too narrow to be land, and touch none that is. Each would count as a shore, and bring the sea
 * round it into the region.
 */
export function sliversAmong(polygons: Polygons): Set<number[][][]> {
  const narrow = new Set(polygons.filter((polygon) => widthM(polygon) < SLIVER_WIDTH_M));
  if (narrow.size === 0) return narrow;
  const land = new Outline([polygons.filter((polygon) => !narrow.has(polygon))]);
  const touches = ([lon, lat]: number[]): boolean => land.nearestEdge({ lat, lon }, TOUCHING_M) !== null;
  return new Set([...narrow].filter(([ring]) => !ring.some(touches)));
}
