import { type Fares, onDemandKey } from '../../model/fares';
import { NONE, type Schedule } from '../../model/schedule';
import { serviceDayAt, SMALL_HOURS_SEC } from '../../model/service-day';
import { oncePer } from '../memo';
import { unionOf } from './ascending';
import { ClassConditions, NOTHING_MET } from './conditions';

export interface FareNetwork {
  fares: Fares;
  schedule: Schedule;
}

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

export interface OnDemandRide {
  feedId: string;
  routeId: string;
  /** A stop, a location or a location group. */
  fromId: string;
  toId: string;
  /** Epoch seconds. */
  departAt: number;
  arriveAt: number;
}

export interface RideEnd {
  /** `NONE` on demand. */
  stop: number;
  place: number;
  /** The conditions met by a leg that starts or ends here. */
  met: readonly number[];
}

/** All that a ride's fare can depend on. Lists are ascending. */
export interface FareRide {
  /** `NONE` for an on-demand route that the fares do not know. */
  routeClass: number;
  from: RideEnd;
  to: RideEnd;
  /** The conditions met by any leg that takes it. */
  met: readonly number[];
  /** The areas called at. Empty where no tariff asks. */
  through: readonly number[];
  departAt: number;
  arriveAt: number;
  staysAboard: boolean;
  /** The next ride stays aboard. */
  goesOn: boolean;
  /** No through ticket can come to it from the ride before, or go on from it to the next. */
  isFirst: boolean;
  isLast: boolean;
  /** A ticket that the rider holds: its name, and the part of the ride that it leaves to pay for. */
  cover: { name: string; rest: FareRide | null } | null;
}

const conditionsByClass = oncePer((fares: Fares) => new Array<ClassConditions | undefined>(fares.routeClasses.length));

function conditionsOf({ fares, schedule }: FareNetwork, routeClass: number): ClassConditions {
  return (conditionsByClass(fares)[routeClass] ??= new ClassConditions(
    fares,
    schedule,
    fares.routeClasses[routeClass],
  ));
}

/** The day that tickets go by, which runs on into the small hours. */
export function travelDay({ timeZone }: Fares, instant: number): number {
  return serviceDayAt(timeZone, instant - SMALL_HOURS_SEC);
}

function rideBetween(
  network: FareNetwork,
  routeClass: number,
  { departAt, arriveAt }: TripRide | OnDemandRide,
  from: Omit<RideEnd, 'met'>,
  to: Omit<RideEnd, 'met'>,
): FareRide {
  const conditions = routeClass === NONE ? null : conditionsOf(network, routeClass);
  const leaving = conditions?.departures.at(from.place, departAt);
  const arriving = conditions?.arrivals.at(to.place, arriveAt);
  const atEnds = leaving && arriving ? unionOf(leaving.always, arriving.always) : NOTHING_MET;
  return {
    routeClass,
    from: { stop: from.stop, place: from.place, met: leaving?.asLegEnd ?? NOTHING_MET },
    to: { stop: to.stop, place: to.place, met: arriving?.asLegEnd ?? NOTHING_MET },
    met: unionOf(atEnds, conditions?.ofOperator ?? NOTHING_MET),
    through: NOTHING_MET,
    departAt,
    arriveAt,
    staysAboard: false,
    goesOn: false,
    isFirst: false,
    isLast: false,
    cover: null,
  };
}

export function fareRideOf(network: FareNetwork, ride: TripRide | OnDemandRide): FareRide {
  const { fares, schedule } = network;
  if (!('trip' in ride)) {
    const routeClass = fares.classOfOnDemandRoute.get(onDemandKey(ride.feedId, ride.routeId)) ?? NONE;
    const [from, to] = [ride.fromId, ride.toId].map((id) => {
      return { stop: NONE, place: fares.placeOfOnDemandStop.get(onDemandKey(ride.feedId, id)) ?? 0 };
    });
    return rideBetween(network, routeClass, ride, from, to);
  }

  const { trips, calls } = schedule;
  const firstCall = trips.firstCall[ride.trip] + ride.fromPosition;
  const lastCall = trips.firstCall[ride.trip] + ride.toPosition;
  const endAt = (call: number): Omit<RideEnd, 'met'> => {
    return { stop: calls.stop[call], place: fares.placeOfStop[calls.stop[call]] };
  };
  const routeClass = fares.classOfRoute[trips.route[ride.trip]];
  const conditions = conditionsOf(network, routeClass);
  const fareRide = rideBetween(network, routeClass, ride, endAt(firstCall), endAt(lastCall));
  const onTheWay = unionOf(conditions.along(firstCall, lastCall), conditions.onTrip(ride.trip, ride.departAt));
  fareRide.met = unionOf(fareRide.met, onTheWay);
  fareRide.staysAboard = ride.staysAboard ?? false;
  if (fares.routeClasses[routeClass].tariffs.some((tariff) => fares.tariffs[tariff].through !== null)) {
    for (let call = firstCall; call <= lastCall; call++) {
      fareRide.through = unionOf(fareRide.through, fares.places[endAt(call).place]);
    }
  }
  return fareRide;
}
