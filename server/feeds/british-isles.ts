export const BRITISH_TIME_ZONE = 'Europe/London';

export function inBritishIsles(lat: number, lon: number): boolean {
  return lat > 49.8 && lat < 61 && lon > -11 && lon < 2;
}

/** Where southern Scotland and northern England land when a longitude loses its minus sign. It is all open water. */
export function inNorthSea(lat: number, lon: number): boolean {
  return lat > 54.3 && lat < 57.9 && lon > 0.2 && lon < 7.8;
}
