import { type LatLon, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@/lib/domain/geo';

const EARTH_RADIUS_M = METRES_PER_DEGREE / RADIANS_PER_DEGREE;

/** A point in space, in metres from the Earth's centre. The distance between two then takes no trigonometry. */
export type GlobePoint = Readonly<{ x: number; y: number; z: number }>;

export function onGlobe({ lat, lon }: LatLon): GlobePoint {
  const [north, east] = [lat * RADIANS_PER_DEGREE, lon * RADIANS_PER_DEGREE];
  const fromAxisM = EARTH_RADIUS_M * Math.cos(north);
  return { x: fromAxisM * Math.cos(east), y: fromAxisM * Math.sin(east), z: EARTH_RADIUS_M * Math.sin(north) };
}

/** Straight through the ground, which over 200 km is 8 m short of the way over it. */
export function chordM(a: GlobePoint, b: GlobePoint): number {
  return Math.sqrt((a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y) + (a.z - b.z) * (a.z - b.z));
}
