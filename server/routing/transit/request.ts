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

/** Some access or egress paths. They can be thousands, so a search asks for none until it has a use for its stop. */
export interface Paths<Path extends AccessEgress = AccessEgress> {
  /** Visits the stops that may have a path under `maxCost`, each with the least that one can cost. */
  forEachStop(weights: Weights, maxCost: number, visit: (stop: number, leastCost: number) => void): void;
  at(stop: number): readonly Path[];
}

/** What a unit of each thing adds to a journey's cost. Fractions of `second`, `effort` and `vehicle` only settle ties. */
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

export const NO_WEIGHTS: Weights = { second: 0, secondAtDoor: 0, effort: 0, vehicle: 0, penny: 0, unknownFarePence: 0 };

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
  changeRule?: ChangeRule;
  live?: LiveRuns;
}

export interface TransitRequest<Path extends AccessEgress = AccessEgress> {
  timeType: 'depart' | 'arrive';
  /** The earliest departure, or the latest arrival. */
  time: number;
  /** Journeys leave in `[time, time + windowSec)`, or arrive in `(time - windowSec, time]`. Any time, if absent. */
  windowSec?: number;
  /** The bound on the other end: the latest arrival of a depart-at search, the earliest departure of an arrive-by. */
  limit: number;
  access: readonly Paths<Path>[];
  egress: readonly Paths<Path>[];
  /** Bars some of the paths at the far end, from this search alone. */
  admits?(farPath: Path): boolean;
  filter: RideFilter;
  /** Without it, rides are free. */
  pricing?: (order: RideOrder) => Pricing;
  /** Counts the paths' vehicles too. Only `soonest` is sure to find the best journey within it. */
  maxVehicles?: number;
}

/**
 * Requests in a row that have the very same `filter` and paths at the far end (the egress of a depart-at
 * search), and weights that differ only in their fractions, share their bounds, which are most of the work.
 */
export interface WeighedRequest<Path extends AccessEgress = AccessEgress> extends TransitRequest<Path> {
  weights: Weights;
  /** Only journeys that cost less are wanted. */
  maxCost?: number;
  /** Given the least cost, what the others must cost less than. Without it, only the best is found. */
  slack?: (leastCost: number) => number;
  /** Where waiting at the door costs less, the later departures that are tried on each line are this far apart. */
  departureStepSec?: number;
  /** Bounds the work. The best found by then is the answer. */
  maxLabels?: number;
}

/** A stretch of a pattern. Positions count from 0 along it. */
export interface Hop {
  pattern: number;
  from: number;
  to: number;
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
  /** In the terms that were asked for: by the weights, in pence, or in seconds from the time. */
  cost: number;
  /** One for each vehicle boarded. */
  patterns: number[];
  /** Chooses the safest place for each change, which takes a little work: ask only of the journeys that are kept. */
  rides(): JourneyRide[];
}
