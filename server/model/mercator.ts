import { RADIANS_PER_DEGREE } from '@/lib/domain/geo';

/** The web's map ends here, where it is square. */
const LAST_LATITUDE = 85.051129;

/** From 0 in the west to 1 in the east. */
export function mercatorX(lon: number): number {
  return lon / 360 + 0.5;
}

/** From 0 in the north to 1 in the south. Near any one place, a step is as long on the ground as one of `mercatorX`. */
export function mercatorY(lat: number): number {
  const onMap = Math.max(-LAST_LATITUDE, Math.min(LAST_LATITUDE, lat));
  return 0.5 - Math.atanh(Math.sin(onMap * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function lonAt(x: number): number {
  return (x - 0.5) * 360;
}

export function latAt(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}
