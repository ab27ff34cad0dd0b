import { type LatLon, METRES_PER_DEGREE, nearestShare } from '@/lib/domain/geo';

/** Metres east and north on a flat plan, which is true to scale along one latitude. */
export interface Position {
  x: number;
  y: number;
}

export function project({ lat, lon }: LatLon, xScale: number): Position {
  return { x: lon * xScale, y: lat * METRES_PER_DEGREE };
}

export function unproject({ x, y }: Position, xScale: number): LatLon {
  return { lat: y / METRES_PER_DEGREE, lon: x / xScale };
}

export function apartM(a: Position, b: Position): number {
  return Math.sqrt((a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y));
}

/** Twice the triangle's area: positive when `c` is left of the line from `a` to `b`. */
export function leftOf(a: Position, b: Position, c: Position): number {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

export function nearestOnSegment(point: Position, a: Position, b: Position): Position {
  const share = nearestShare(a.x - point.x, a.y - point.y, b.x - point.x, b.y - point.y);
  return { x: a.x + share * (b.x - a.x), y: a.y + share * (b.y - a.y) };
}

/** Positive for a ring that runs anticlockwise. */
export function signedArea(ring: readonly Position[]): number {
  return ring.reduce((sum, vertex, at) => sum + leftOf(ring[0], vertex, ring[(at + 1) % ring.length]), 0) / 2;
}
