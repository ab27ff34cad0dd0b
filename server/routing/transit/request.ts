import type { LiveRuns } from '../../model/live';
import type { Route } from '../../model/schedule';
import type { Pricing, RideOrder } from './pricing';

// Every instant here is in seconds since the epoch.

/** A way from the origin to a stop, or from a stop to the destination. */
export interface Link {
  stop: number;
  /** All of its time, but for the time to change from its vehicle onto the first ride, which the router adds. */
  seconds: number;
  /** `UNKNOWN_PENCE` or more where the price is unknown. */
  pence: number;
  vehicles: number;
  /**
   * What it takes besides legs, as bits of the caller's choosing: 0 for a walk. A journey never displaces one that
   * does without something that it needs, so a taxi can't hide a walk.
   */
  needs: number;
  /** Settles ties. */
  walkSec: number;
  /** When the link may be started, in ascending order, ends included. Any time, if absent. */
  hours?: readonly { from: number; until: number }[];
}

/** Which vehicles may be ridden, and how they are running. */
export interface RideFilter {
  modes: readonly Route['mode'][];
  /** Only trips that say that they take bikes. */
  withBike?: boolean;
  live?: LiveRuns;
}

export interface TransitRequest extends RideFilter {
  timeType: 'depart' | 'arrive';
  /** The earliest departure, or the latest arrival. */
  time: number;
  /** The bound on the other end: the latest arrival of a depart-at search, the earliest departure of an arrive-by. */
  limit: number;
  access: readonly Link[];
  egress: readonly Link[];
  /** Counts the links' vehicles too. */
  maxVehicles: number;
}

export interface RangeRequest extends TransitRequest {
  /** Journeys leave in `[time, time + windowSec)`, or arrive in `(time - windowSec, time]`. */
  windowSec: number;
  /** Without it, rides are free. */
  pricing?: (order: RideOrder) => Pricing;
  /**
   * Lowers `maxVehicles` for journeys between links with these `needs`: to 0 if the two may not be combined.
   * It must never allow more to a journey that needs more.
   */
  mostVehicles?: (accessNeeds: number, egressNeeds: number) => number;
  /** Bits of `needs` whose journeys are kept even beside better ones that do without them. */
  keepBeside?: number;
  /**
   * Bounds the work. Past this many labels, the rest of the window is searched in one pass, which still finds the
   * soonest, the cheapest and the one with fewest vehicles, but not every departure.
   */
  labelBudget?: number;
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
  /** The time needed between the end of that walk, or of an access link by vehicle, and departure. */
  changeSec: number;
}

export interface TransitJourney {
  /** Indexes into the request's links. */
  access: number;
  egress: number;
  /** When the access link starts, and when the egress link ends, with live delays counted. */
  departAt: number;
  arriveAt: number;
  vehicles: number;
  /** Links and fares together. */
  pence: number;
  /** The route of each vehicle boarded. */
  routes: number[];
  /** Chooses the safest place for each change, which takes a little work: ask only of the journeys that are kept. */
  rides(): JourneyRide[];
}
