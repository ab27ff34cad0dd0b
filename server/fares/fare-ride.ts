import type { Fares } from '../model/fares';
import { NONE, runsOn, type Schedule, type Services } from '../model/schedule';
import { serviceDayAt, serviceDayStart } from '../model/service-day';

/** A ride on a timetabled trip. Positions count from 0 within the trip, and times are scheduled epoch seconds. */
export interface TripRide {
  trip: number;
  fromPosition: number;
  toPosition: number;
  departAt: number;
  arriveAt: number;
  /** The vehicle of the ride before goes on as this one, so a ticket for that ride goes on too. */
  staysAboard?: boolean;
}

export interface RideEnd {
  place: number;
  /** Those in force at that moment. */
  timeframes: number[];
}

/** All that a ride's fare can depend on. */
export interface FareRide {
  routeClass: number;
  from: RideEnd;
  to: RideEnd;
  /** The areas called at, ascending. Empty where no ticket asks. */
  through: number[];
  departAt: number;
  arriveAt: number;
  staysAboard: boolean;
  /** The next ride stays aboard. */
  goesOn: boolean;
}

export function fareRideOf(fares: Fares, schedule: Schedule, ride: TripRide, goesOn = false): FareRide {
  const { trips, calls, services } = schedule;
  const { trip, fromPosition, toPosition, departAt, arriveAt, staysAboard = false } = ride;
  const placeAt = (position: number): number => fares.placeOfStop[calls.stop[trips.firstCall[trip] + position]];
  const routeClass = fares.classOfRoute[trips.route[trip]];

  let through: number[] = [];
  if (fares.routeClasses[routeClass].tickets.some((ticket) => fares.tickets[ticket].through !== null)) {
    for (let position = fromPosition; position <= toPosition; position++) {
      through = unionOf(through, fares.places[placeAt(position)]);
    }
  }
  const from = { place: placeAt(fromPosition), timeframes: timeframesAt(fares, services, departAt) };
  const to = { place: placeAt(toPosition), timeframes: timeframesAt(fares, services, arriveAt) };
  return { routeClass, from, to, through, departAt, arriveAt, staysAboard, goesOn };
}

export function timeframesAt({ timeframes, timeZone }: Fares, services: Services, instant: number): number[] {
  if (timeframes.length === 0) return [];
  const day = serviceDayAt(timeZone, instant);
  const time = instant - serviceDayStart(timeZone, day);
  return timeframes.flatMap((periods, timeframe) =>
    periods.some(({ service, startSec, endSec }) => time >= startSec && time < endSec && runsOn(services, service, day))
      ? [timeframe]
      : [],
  );
}

export function isIn(timeframe: number, end: RideEnd): boolean {
  return timeframe === NONE || end.timeframes.includes(timeframe);
}

/** Of two ascending lists. */
export function unionOf(one: number[], other: number[]): number[] {
  if (other.every((area) => one.includes(area))) return one;
  return [...new Set([...one, ...other])].sort((a, b) => a - b);
}
