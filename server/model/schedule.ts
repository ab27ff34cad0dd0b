import type { Vehicle } from '@/lib/domain/vehicle';

import type { BookingRule } from './flex';

/**
 * Every loaded timetable as plain columns. A stop, route, trip, call or service is an index into its table.
 * Ids are the feed's own, as GTFS-Realtime names them, so they are unique only together with `feed`.
 */
export interface Schedule {
  /** An IANA name. Times count from noon less twelve hours on the service day, in this zone, whatever a feed's own. */
  timeZone: string;
  feedIds: string[];
  /** In the order of `feedIds`. */
  feeds: FeedSummary[];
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

/** How far apart two surveys of one stop may be, or a station and its platform. */
export const SAME_STOP_M = 200;

/** GTFS's own codes for `wheelchair_boarding`, `wheelchair_accessible` and `bikes_allowed`. */
export const Allowed = { unknown: 0, yes: 1, no: 2 } as const;

/** The bits of `Calls.rules`. */
export const CallRule = {
  noPickup: 1,
  noDropOff: 2,
  phoneToBoard: 4,
  phoneToAlight: 8,
  /** A request stop: the driver must be signalled, or told. */
  askToBoard: 16,
  askToAlight: 32,
  /** The feed's time is not a timing point's, or the feed gave none. */
  approximate: 64,
} as const;

/** What one feed offers, and for how long. It counts trips that another feed has too, and on-demand ones. */
export interface FeedSummary {
  /** By name, the busiest first. */
  operators: string[];
  modes: ('bus' | 'rail' | 'drt')[];
  /** Outside these days, its services are missing. */
  firstDay: number;
  lastDay: number;
  tripsByService: Map<number, number>;
  /** From `attributions.txt`. */
  credits: string[];
}

export interface Agency {
  /** `feedId:agencyId`. */
  operatorId: string;
  name: string;
  phone: string | null;
  /** Always http or https. */
  url: string | null;
  /** The National Operator Code, by which NeTEx and SIRI name it. */
  nationalCode: string | null;
}

export interface Route {
  feed: number;
  id: string;
  agency: number;
  /** What is on the front of the vehicle: the short name, or else the long one. */
  name: string;
  mode: 'bus' | 'rail';
  vehicle: Vehicle | null;
  /** Always http or https. */
  url: string | null;
}

export function isTrain({ mode, vehicle }: Route): boolean {
  return mode === 'rail' && vehicle === null;
}

/** The stops that a vehicle calls at, and their stations. */
export interface Stops {
  count: number;
  feed: Uint16Array;
  id: string[];
  name: string[];
  /** `stop_code`, which in Britain's rail feed is the station's three letters. Empty where there is none. */
  code: string[];
  /** Such as "14W", or empty. */
  platform: string[];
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

/**
 * One trip of a feed may be several here, side by side under the same id: one for each departure that `frequencies.txt`
 * gives it, and one for each number of hours by which its time zone differs from the schedule's in the course of a year.
 */
export interface Trips {
  count: number;
  id: string[];
  route: Int32Array;
  service: Int32Array;
  /** The departure from the first stop. It may be past 24:00. */
  startSec: Int32Array;
  /** A run of `day` is, as its feed names it, the one at `startSec - shiftSec` on `day + daysEarlier`. */
  shiftSec: Int32Array;
  daysEarlier: Uint8Array;
  /** Where the feed promises only a vehicle about this often, and not these very times. Otherwise 0. */
  headwaySec: Int32Array;
  /** The trip's calls are `firstCall` up to `firstCall + callCount`. There are at least two. */
  firstCall: Int32Array;
  callCount: Int32Array;
  /** An index into `headsigns`, or `NONE`. */
  headsign: Int32Array;
  headsigns: string[];
  /** Such as a train's number, or empty. */
  shortName: string[];
  /** The feed's `direction_id`, or `NONE`. */
  direction: Int8Array;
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
  /** An index into `details`. */
  detail: Int32Array;
  details: CallDetail[];
  /** The feed's `stop_sequence`. */
  sequence: Uint32Array;
  /** From the first call: along the shape where there is one, else from stop to stop. */
  distanceM: Int32Array;
  /** The first point in `Shapes` that comes after the stop, or `NONE` where the stop is on no shape. */
  shapePoint: Int32Array;
}

/** What few calls have. */
export interface CallDetail {
  /** In place of the trip's. */
  headsign: string | null;
  /** How to book boarding here, and alighting. */
  pickupRule: BookingRule | null;
  dropOffRule: BookingRule | null;
}

/** What the vehicle shows as it leaves one of a trip's calls, counted from 0. */
export function headsignAt({ trips, calls }: Schedule, trip: number, position: number): string | null {
  const { headsign } = calls.details[calls.detail[trips.firstCall[trip] + position]];
  return headsign ?? (trips.headsign[trip] === NONE ? null : trips.headsigns[trips.headsign[trip]]);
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

/**
 * A row of `transfers.txt`, with a station replaced by each of its stops. Routes and trips are `NONE` for "any", and a
 * trip stands for all those with its id.
 */
export interface Transfer {
  /** `timed`: the next vehicle waits. The last two name a pair of trips, and their stops may be stations or `NONE`. */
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
