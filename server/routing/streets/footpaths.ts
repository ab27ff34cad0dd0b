import { secondsAt, WALK_KMH } from '../../model/streets/speeds';
import type { Sites } from './sites';
import type { TravelLimit } from './street-route';
import type { SiteTrip, StreetRouter } from './street-router';

/** A stop's walks are `first[stop]` up to `first[stop + 1]`. `StreetRouter.route` draws any of them. */
export interface StopFootpaths {
  first: Int32Array;
  toStop: Int32Array;
  seconds: Int32Array;
  distanceM: Int32Array;
}

export const LONGEST_CHANGE_WALK_M = 800;

/** Steps and crossings make a walk slower than its length suggests. */
const SLOW_WALK_FACTOR = 1.25;

export function walkLimit(maxDistanceM: number): TravelLimit {
  return { maxSeconds: Math.ceil(secondsAt(WALK_KMH, maxDistanceM) * SLOW_WALK_FACTOR), maxDistanceM };
}

/** The walks between stops that are close enough to change between, nearest first. */
export function buildFootpaths(router: StreetRouter, stops: Sites): StopFootpaths {
  const first = new Int32Array(stops.lat.length + 1);
  const located = new Set(stops.grid.items);
  const columns = { toStop: [] as number[], seconds: [] as number[], distanceM: [] as number[] };
  const limit = walkLimit(LONGEST_CHANGE_WALK_M);
  stops.lat.forEach((lat, stop) => {
    const walks: SiteTrip[] = located.has(stop)
      ? router.fromPoint('walk', { lat, lon: stops.lon[stop] }, stops, limit)
      : [];
    for (const { site, seconds, distanceM } of walks.sort((a, b) => a.seconds - b.seconds)) {
      if (site === stop) continue;
      columns.toStop.push(site);
      columns.seconds.push(seconds);
      columns.distanceM.push(distanceM);
    }
    first[stop + 1] = columns.toStop.length;
  });
  return {
    first,
    toStop: Int32Array.from(columns.toStop),
    seconds: Int32Array.from(columns.seconds),
    distanceM: Int32Array.from(columns.distanceM),
  };
}
