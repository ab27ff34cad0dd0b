import { NONE, type Schedule } from './schedule';

/** Positions count from 0 within the trip. */
export function rideDistanceM(
  { trips, calls }: Schedule,
  trip: number,
  fromPosition: number,
  toPosition: number,
): number {
  const first = trips.firstCall[trip];
  return calls.distanceM[first + toPosition] - calls.distanceM[first + fromPosition];
}

/** From one stop to the other as [latitude, longitude], along the trip's shape wherever it has one. */
export function ridePath(
  { trips, calls, stops, shapes }: Schedule,
  trip: number,
  fromPosition: number,
  toPosition: number,
): [number, number][] {
  const from = trips.firstCall[trip] + fromPosition;
  const to = trips.firstCall[trip] + toPosition;
  const followsShapeFrom = (call: number): boolean =>
    call >= from && call < to && calls.shapePoint[call] !== NONE && calls.shapePoint[call + 1] !== NONE;

  const path: [number, number][] = [];
  for (let call = from; call <= to; call++) {
    // Going by way of a stop that the shape passes would put a kink in the line.
    if (!followsShapeFrom(call - 1) || !followsShapeFrom(call)) {
      path.push([stops.lat[calls.stop[call]], stops.lon[calls.stop[call]]]);
    }
    if (!followsShapeFrom(call)) continue;
    for (let point = calls.shapePoint[call]; point < calls.shapePoint[call + 1]; point++) {
      path.push([shapes.latE6[point] / 1e6, shapes.lonE6[point] / 1e6]);
    }
  }
  return path;
}
