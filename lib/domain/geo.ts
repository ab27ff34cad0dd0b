import { z } from 'zod';

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type LatLon = z.infer<typeof latLonSchema>;

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function metresPerDegreeOfLongitude(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Great-circle distance on bare numbers, for callers that keep coordinates in flat arrays. */
export function haversineM(fromLat: number, fromLon: number, toLat: number, toLon: number): number {
  const sinLat = Math.sin(((toLat - fromLat) * RADIANS_PER_DEGREE) / 2);
  const sinLon = Math.sin(((toLon - fromLon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(fromLat * RADIANS_PER_DEGREE) * Math.cos(toLat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(sinLat * sinLat + cosines * sinLon * sinLon)));
}

export function distanceM(from: LatLon, to: LatLon): number {
  return haversineM(from.lat, from.lon, to.lat, to.lon);
}

/** The point `share` of the way along a short straight line. */
export function between(from: LatLon, to: LatLon, share: number): LatLon {
  return { lat: from.lat + (to.lat - from.lat) * share, lon: from.lon + (to.lon - from.lon) * share };
}

const CIRCLE_CORNERS = 48;

/** A closed ring of points, for radii far smaller than the Earth's. */
export function circleAround({ lat, lon }: LatLon, radiusM: number): LatLon[] {
  const degrees = radiusM / METRES_PER_DEGREE;
  return Array.from({ length: CIRCLE_CORNERS + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * (corner % CIRCLE_CORNERS)) / CIRCLE_CORNERS;
    return {
      lat: lat + degrees * Math.sin(angle),
      lon: lon + (degrees * Math.cos(angle)) / Math.cos(lat * RADIANS_PER_DEGREE),
    };
  });
}

/** How far along a segment its nearest point to the origin is, from 0 to 1, on a flat plan. */
export function nearestShare(startX: number, startY: number, endX: number, endY: number): number {
  const alongX = endX - startX;
  const alongY = endY - startY;
  return Math.max(0, Math.min(1, -(startX * alongX + startY * alongY) / (alongX ** 2 + alongY ** 2) || 0));
}

/** From the origin to a segment, on a flat plan in metres. */
export function segmentDistanceM(startX: number, startY: number, endX: number, endY: number): number {
  const share = nearestShare(startX, startY, endX, endY);
  return Math.sqrt((startX + share * (endX - startX)) ** 2 + (startY + share * (endY - startY)) ** 2);
}
