import type { Trips } from '../../../model/schedule';
import type { Workings } from './timetable';

/** Some of one trip's calls, counted from 0 along the trip. Both ends are included. */
export interface Part {
  trip: number;
  fromPosition: number;
  toPosition: number;
}

export function wholeTrip({ callCount }: Trips, trip: number): Part {
  return { trip, fromPosition: 0, toPosition: callCount[trip] - 1 };
}

/** A working's calls are its parts', end to end. A part is less than its trip where a train divides or joins. */
export function partsOf(workings: Workings, working: number): Part[] {
  return partsBetween(workings, working, 0, Infinity);
}

/** What is ridden of each trip, from a position in a working's first part to one in its last. */
export function partsBetween(workings: Workings, working: number, from: number, to: number): Part[] {
  const { firstTrip, trip, fromPosition, toPosition } = workings;
  const parts: Part[] = [];
  for (let part = firstTrip[working], passed = 0; part < firstTrip[working + 1]; part++) {
    const first = fromPosition[part];
    parts.push({
      trip: trip[part],
      fromPosition: first + Math.max(0, from - passed),
      toPosition: Math.min(toPosition[part], first + to - passed),
    });
    passed += toPosition[part] - first + 1;
  }
  return parts;
}

/** For each trip, the first with its id, by which a transfer names them all. */
export function firstOfEachId({ id, route, count }: Trips): Int32Array {
  const first = new Int32Array(count);
  for (let trip = 0; trip < count; trip++) {
    const isSameId = trip > 0 && route[trip] === route[trip - 1] && id[trip] === id[trip - 1];
    first[trip] = isSameId ? first[trip - 1] : trip;
  }
  return first;
}
