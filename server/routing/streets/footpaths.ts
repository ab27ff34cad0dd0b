import { secondsAt, WALK_KMH } from '../../model/streets/speeds';
import type { Sites } from './sites';
import type { TravelLimit } from './street-route';
import type { StreetRouter } from './street-router';

/** A stop's walks are `first[stop]` up to `first[stop + 1]`. `StreetRouter.route` draws any of them. */
export interface StopFootpaths {
  first: Int32Array;
  toStop: Int32Array;
  seconds: Int32Array;
}

export const LONGEST_CHANGE_WALK_M = 800;
/** Steps and crossings make a walk slower than its length suggests. */
const SLOW_WALK_FACTOR = 1.25;

/** The longest walk between vehicles, or to one that is hired, and the longest of all with walking turned off. */
export const SHORT_WALK: TravelLimit = {
  maxSeconds: Math.ceil(secondsAt(WALK_KMH, LONGEST_CHANGE_WALK_M) * SLOW_WALK_FACTOR),
  maxDistanceM: LONGEST_CHANGE_WALK_M,
};

/** The walks between stops that are close enough to change between. */
export function buildFootpaths(router: StreetRouter, stops: Sites, mode: 'walk' | 'step_free'): StopFootpaths {
  const first = new Int32Array(stops.lat.length + 1);
  const located = new Set(stops.grid.items);
  const columns = { toStop: [] as number[], seconds: [] as number[] };
  stops.lat.forEach((lat, stop) => {
    const walks = located.has(stop)
      ? router.trips(mode, { lat, lon: stops.lon[stop] }, stops, true, SHORT_WALK).all()
      : [];
    for (const { site, seconds } of walks) {
      if (site === stop) continue;
      columns.toStop.push(site);
      columns.seconds.push(seconds);
    }
    first[stop + 1] = columns.toStop.length;
  });
  return { first, toStop: Int32Array.from(columns.toStop), seconds: Int32Array.from(columns.seconds) };
}

/** Infinity where there is no footpath. */
export function footpathSec({ first, toStop, seconds }: StopFootpaths, from: number, to: number): number {
  for (let path = first[from]; path < first[from + 1]; path++) if (toStop[path] === to) return seconds[path];
  return Infinity;
}
