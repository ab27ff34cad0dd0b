/**
 * Every loaded timetable as plain columns. A stop, route, trip, call or service is an index into its table.
 * Ids are the feed's own, as GTFS-Realtime names them, so they are unique only together with `feed`.
 */
export interface Schedule {
  /** An IANA name. Times count from noon less twelve hours on the service day, in this zone. */
  timeZone: string;
  feedIds: string[];
  agencies: Agency[];
  routes: Route[];
  stops: Stops;
  trips: Trips;
  calls: Calls;
  services: Services;
  transfers: Transfer[];
  shapes: Shapes;
}

/** Stands in an index column where there is nothing to point at. */
export const NONE = -1;

/** GTFS's own codes for `wheelchair_boarding`, `wheelchair_accessible` and `bikes_allowed`. */
export const Allowed = { unknown: 0, yes: 1, no: 2 } as const;

/** The bits of `Calls.rules`. */
export const CallRule = { noPickup: 1, noDropOff: 2 } as const;

export interface Agency {
  /** `feedId:agencyId`. */
  operatorId: string;
  name: string;
  phone: string | null;
}

export interface Route {
  feed: number;
  id: string;
  agency: number;
  /** What is on the front of the vehicle: the short name, or else the long one. */
  name: string;
  mode: 'bus' | 'rail';
  vehicle: 'tram' | 'coach' | null;
}

export function isTrain({ mode, vehicle }: Route): boolean {
  return mode === 'rail' && vehicle !== 'tram';
}

/** The stops that a vehicle calls at, and their stations. */
export interface Stops {
  count: number;
  feed: Uint16Array;
  id: string[];
  name: string[];
  /** Always finite. */
  lat: Float64Array;
  lon: Float64Array;
  /** 0 where the feed's position was wrong and this one is a guess along the route: draw it, but never walk to it. */
  located: Uint8Array;
  /** The stop's station, or `NONE`. */
  parent: Int32Array;
  /** An `Allowed`, taken from the station where the stop does not say. */
  wheelchair: Uint8Array;
}

/** A trip that `frequencies.txt` repeats is here once for each departure, under the same id. */
export interface Trips {
  count: number;
  id: string[];
  route: Int32Array;
  service: Int32Array;
  /** The departure from the first stop. It may be past 24:00. */
  startSec: Int32Array;
  /** The trip's calls are `firstCall` up to `firstCall + callCount`. There are at least two. */
  firstCall: Int32Array;
  callCount: Int32Array;
  /** An index into `headsigns`, or `NONE`. */
  headsign: Int32Array;
  headsigns: string[];
  /** Trips of one block are worked by one vehicle, in turn. `NONE` where the feed does not say. */
  block: Int32Array;
  wheelchair: Uint8Array;
  bikes: Uint8Array;
  /**
   * Another feed's copy of this trip, call for call, or `NONE`. On the days when the copy runs this one does not,
   * so live data that names this one belongs to the copy.
   */
  sameAs: Int32Array;
}

/** Trips with the same stops, rules, shape and running times share their calls, so equal `firstCall`s mean just that. */
export interface Calls {
  count: number;
  stop: Int32Array;
  /** Seconds after the trip's `startSec`. They never go backwards, and are 0 at the first call. */
  arriveSec: Int32Array;
  departSec: Int32Array;
  /** `CallRule` bits. */
  rules: Uint8Array;
  /** The feed's `stop_sequence`. */
  sequence: Uint32Array;
  /** From the first call: along the shape where there is one, else from stop to stop. */
  distanceM: Int32Array;
  /** The first point in `Shapes` that comes after the stop, or `NONE` where the stop is on no shape. */
  shapePoint: Int32Array;
}

/**
 * The calendar is cut into spans at every date that a feed names, and each service has a set of weekdays in each span.
 * So one that runs until 9999 takes no more room than one that runs for a week. Days count from 1970-01-01.
 */
export interface Services {
  count: number;
  /** Ascending. Nothing runs before the first span, or in the last. */
  spanStartDay: Int32Array;
  /** At `span * count + service`. Bit 0 is Monday. */
  weekdays: Uint8Array;
  /** The first and last days on which any trip runs. */
  firstDay: number;
  lastDay: number;
}

/** A row of `transfers.txt`, with a station replaced by each of its stops. Routes and trips are `NONE` for "any". */
export interface Transfer {
  /** `timed`: the next vehicle waits. The last two name a pair of trips, and their stops may be `NONE`. */
  kind: 'recommended' | 'timed' | 'minimum_time' | 'forbidden' | 'stay_aboard' | 'must_alight';
  fromStop: number;
  toStop: number;
  minSec: number | null;
  fromRoute: number;
  toRoute: number;
  fromTrip: number;
  toTrip: number;
}

/** The points of every shape, end to end, in millionths of a degree. */
export interface Shapes {
  latE6: Int32Array;
  lonE6: Int32Array;
}

const MS_PER_DAY = 86_400_000;

/** Days from 1970-01-01 to a date written YYYY-MM-DD. */
export function dayOfDate(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function dateOfDay(day: number): string {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}

export function weekdayBit(day: number): number {
  const daysSinceAMonday = day + 3;
  return 1 << (((daysSinceAMonday % 7) + 7) % 7);
}

/** The span that holds a day, or `NONE` before the first. */
export function spanOf(spanStartDay: Int32Array, day: number): number {
  let low = 0;
  let high = spanStartDay.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (spanStartDay[middle] <= day) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export function runsOn(services: Services, service: number, day: number): boolean {
  const span = spanOf(services.spanStartDay, day);
  return span !== NONE && (services.weekdays[span * services.count + service] & weekdayBit(day)) !== 0;
}
