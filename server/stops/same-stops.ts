import { haversineM } from '@/lib/domain/geo';

import { NONE, SAME_STOP_M, type Schedule } from '../model/schedule';

/**
 * For each stop, the first that is the same place in any feed: one nearby with the same id, or one at which another
 * feed's copy of a trip calls. Only one copy runs, so a board that kept to its own feed would lose it.
 */
export function sameStops({ stops, trips, calls }: Schedule, byId: ReadonlyMap<string, readonly number[]>): Int32Array {
  const first = Int32Array.from(stops.id.keys());
  const firstOf = (stop: number): number => (first[stop] === stop ? stop : (first[stop] = firstOf(first[stop])));
  const join = (one: number, other: number): void => {
    const [a, b] = [firstOf(one), firstOf(other)];
    first[Math.max(a, b)] = Math.min(a, b);
  };

  const apartM = (a: number, b: number): number => haversineM(stops.lat[a], stops.lon[a], stops.lat[b], stops.lon[b]);
  for (const alike of byId.values()) {
    for (const a of alike) for (const b of alike) if (a < b && apartM(a, b) <= SAME_STOP_M) join(a, b);
  }
  trips.sameAs.forEach((copy, trip) => {
    for (let position = 0; copy !== NONE && position < trips.callCount[trip]; position++) {
      join(calls.stop[trips.firstCall[trip] + position], calls.stop[trips.firstCall[copy] + position]);
    }
  });
  return first.map((_, stop) => firstOf(stop));
}
