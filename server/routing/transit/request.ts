import type { LiveRuns } from '../../model/live';
import type { Route } from '../../model/schedule';
import type { Pricing, RideOrder } from './pricing';

// Every instant here is in seconds since the epoch.

/** An access path, from the origin to a stop, or an egress path, from a stop to the destination. */
export interface AccessEgress {
  readonly stop: number;
  /** All of its time, but for the time to change from its vehicle onto the first ride, which the router adds. */
  readonly seconds: number;
  /** How much longer than `seconds` it feels. */
  readonly effortSec: number;
  readonly vehicles: number;
  /** Its price, or else a guess. Both are read only where the weights count money, so they can wait until then. */
  readonly pence: number;
  readonly isPriced: boolean;
  /** When it can first be started, at or after an instant. Infinity if never. */
  firstStart(instant: number): number;
  /** When it can last be started, at or before an instant. -Infinity if never. */
  lastStart(instant: number): number;
}

/**
 * What a unit of each thing adds to a journey's cost, which the search makes as small as it can. Weighing one thing
 * alone finds the soonest, the cheapest or the most direct journey. The search is quick where they are whole numbers,
 * with small fractions added to settle ties.
 */
export interface Weights {
  /** A second between setting off and arriving. */
  second: number;
  /**
   * A second between the time asked for and setting off. Below `second`, later departures are tried too, for as long
   * as the one before was of use. That finds the best nearly always, and not for certain.
   */
  secondAtDoor: number;
  /** A second of `effortSec`, which for a change is the time that it takes to walk. */
  effort: number;
  vehicle: number;
  penny: number;
  /** What a ride with no known fare is taken to cost, and the least for such a path. */
  unknownFarePence: number;
}

/** How one traveller changes between vehicles. The router keeps what it derives from this by its identity. */
export interface ChangeRule {
  /** Their time for the walk between two stops, which takes most people `usualSec`. Infinity if they can't. */
  walkSec(fromStop: number, toStop: number, usualSec: number): number;
  extraSec: number;
}

/** Which vehicles may be ridden, and how they are running. */
export interface RideFilter {
  modes: readonly Route['mode'][];
  /** Only trips that say that they take bikes. */
  withBike?: boolean;
  /** No trips that say that they can't take a wheelchair. */
  withWheelchair?: boolean;
  /** Only these patterns of the timetable. */
  patterns?: readonly number[];
  changeRule?: ChangeRule;
  live?: LiveRuns;
}

/**
 * Requests in a row that have the very same `filter` and paths at the far end (the egress of a depart-at
 * search), and weights that differ only in their fractions, share their lower bounds, which are most of the work.
 */
export interface TransitRequest<Path extends AccessEgress = AccessEgress> {
  timeType: 'depart' | 'arrive';
  /** The earliest departure, or the latest arrival. */
  time: number;
  /** Journeys leave in `[time, time + windowSec)`, or arrive in `(time - windowSec, time]`. Any time, if absent. */
  windowSec?: number;
  /** The bound on the other end: the latest arrival of a depart-at search, the earliest departure of an arrive-by. */
  limit: number;
  access: readonly Path[];
  egress: readonly Path[];
  /** Bars some of the paths at the far end, from this search alone. */
  admits?(farPath: Path): boolean;
  filter: RideFilter;
  weights: Weights;
  /** Without it, rides are free. */
  pricing?: (order: RideOrder) => Pricing;
  /** Follows every ticket that might yet save money. Otherwise part-made journeys are compared by their cost so far. */
  isExactInPrice?: boolean;
  /** Only journeys that cost less are wanted. */
  maxCost?: number;
  /** Given the least cost, what the others must cost less than. Without it, only the best is found. */
  slack?: (leastCost: number) => number;
  /** Bounds the work, where the answer needn't be the very best. */
  maxLabels?: number;
  /** Counts the paths' vehicles too. The best journey within it is certain only where `weights.vehicle` is above 0. */
  maxVehicles?: number;
}

/** A stretch of one trip. Positions count from 0 within the trip. */
export interface Ride {
  trip: number;
  /** The service day, counted from 1970-01-01. */
  day: number;
  fromPosition: number;
  toPosition: number;
  fromStop: number;
  toStop: number;
  /** Scheduled. */
  departAt: number;
  arriveAt: number;
  /** Null where there is no live data. */
  departDelaySec: number | null;
  arriveDelaySec: number | null;
}

export interface JourneyRide extends Ride {
  /** The vehicle of the ride before goes on as this trip. */
  staysAboard: boolean;
  /** The walk from the ride before. 0 at the same stop, and on the first ride. */
  walkSec: number;
  /** The time needed between the end of that walk, or of an access path by vehicle, and departure. */
  changeSec: number;
}

export interface TransitJourney<Path extends AccessEgress = AccessEgress> {
  access: Path;
  egress: Path;
  /** When the access path starts, and when the egress path ends, with live delays counted. */
  departAt: number;
  arriveAt: number;
  cost: number;
  /** The pattern of each vehicle boarded. */
  patterns: number[];
  /** Chooses the safest place for each change, which takes a little work: ask only of the journeys that are kept. */
  rides(): JourneyRide[];
}
