import { distanceM } from '@/lib/domain/geo';
import type { Leg, LegPrice, UnsignedOption } from '@/lib/domain/journey/journey';
import { type Party, partySize } from '@/lib/domain/journey/party';

import type { MeteredTrip } from '../fares/price-lines';
import { priceRides } from '../fares/price-rides';
import type { HireMode } from '../model/hire';
import { runKey } from '../model/live';
import { Refusal } from '../refusal';
import type { Ride } from '../routing/transit/request';
import type { PlanningContext } from './context';
import type { OpenNetwork } from './network';
import { drtPrice } from './passages/drt';
import { hireLegPrice } from './passages/hire';
import { canReturn, canTake, liveFleets } from './services/hire';
import { taxiPrice } from './services/taxi';
import { secondsOf } from './time';

type Cause = 'gone' | 'cancelled' | 'seats' | 'no_vehicle' | 'no_dock' | 'too_late';

interface Choice {
  journey: UnsignedOption;
  legIds: readonly string[];
  party: Party;
}

/** A feed may move a station a little without its being another. */
const SAME_STATION_M = 30;

function unavailable(leg: Leg, cause: Cause, problem: string): Refusal {
  const message = `${problem} Search again for another way.`;
  return new Refusal(409, { code: 'journey_unavailable', message, legId: leg.id, cause });
}

function meteredOf(leg: Leg): MeteredTrip {
  return { seconds: secondsOf(leg.arriveAt) - secondsOf(leg.departAt), distanceM: leg.distanceM };
}

function runningRide(network: OpenNetwork, leg: Leg, { live }: PlanningContext): Ride {
  const ride = network.rides.rideOf(leg);
  const service = `The ${leg.departAt.slice(11, 16)} from ${leg.fromName}`;
  if (!ride) throw unavailable(leg, 'gone', `${service} is no longer in the timetable.`);
  const run = live.get(runKey(ride.trip, ride.day));
  if (run?.cancelled) throw unavailable(leg, 'cancelled', `${service} has been cancelled.`);
  if (run?.skipped[ride.fromPosition] || run?.skipped[ride.toPosition]) {
    const stop = run.skipped[ride.fromPosition] ? leg.fromName : leg.toName;
    throw unavailable(leg, 'cancelled', `${service} will no longer call at ${stop}.`);
  }
  return ride;
}

function taxiLegPrice({ data, schedule }: OpenNetwork, leg: Leg, party: Party): LegPrice {
  const operator = data.services.taxis.find(({ id }) => id === leg.operatorId);
  if (!operator) throw unavailable(leg, 'gone', `${leg.operatorName} no longer takes bookings here.`);
  if (operator.seats < partySize(party))
    throw unavailable(leg, 'seats', `${operator.name} can seat only ${operator.seats}.`);
  return taxiPrice(operator, meteredOf(leg), Date.parse(leg.departAt), schedule.timeZone);
}

function drtLegPrice(network: OpenNetwork, leg: Leg, party: Party, { now }: PlanningContext): LegPrice {
  const pickup = Date.parse(leg.departAt);
  const driveSec = network.streets.route('drive', leg.from, leg.to)?.seconds ?? meteredOf(leg).seconds;
  const [window] = network.drt
    .windows(leg.from, leg.to, driveSec, { from: pickup, until: pickup, now: -Infinity })
    .filter(({ operator, trip }) => operator.id === leg.operatorId && trip.route.id === leg.routeId)
    .sort((a, b) => network.drt.bookBy(b, pickup) - network.drt.bookBy(a, pickup));
  if (!window) throw unavailable(leg, 'gone', `${leg.operatorName} no longer runs at that time.`);
  if (now > network.drt.bookBy(window, pickup)) {
    throw unavailable(leg, 'too_late', `It is too late to book ${leg.operatorName} for that time.`);
  }
  return drtPrice(network, window, pickup / 1000, party);
}

function hiredLegPrice(leg: Leg, mode: HireMode, party: Party, { hire, now }: PlanningContext): LegPrice {
  const fleet = liveFleets(hire, mode, now).find(({ operator }) => operator.id === leg.operatorId);
  const station = fleet?.stations.find(({ id }) => id === leg.stationId);
  if (!fleet || !station)
    throw unavailable(leg, 'no_vehicle', `${leg.operatorName} can't say what is at ${leg.fromName} just now.`);
  if (!canTake(fleet, station, party)) {
    const size = partySize(party);
    const hasCar = mode === 'car_club' && station.stock.some(({ count }) => count > 0);
    const why =
      party.children === size
        ? 'A club car needs an adult to drive it.'
        : `No car at ${station.name} has ${size} seats.`;
    if (hasCar) throw unavailable(leg, 'seats', why);
    const lack = mode === 'car_club' ? 'is no car' : size === 1 ? 'is no bike' : `are fewer than ${size} bikes`;
    throw unavailable(leg, 'no_vehicle', `There ${lack} left at ${station.name}.`);
  }
  const hasRoom = fleet.stations.some((dock) => distanceM(dock, leg.to) <= SAME_STATION_M && canReturn(dock, party));
  if (mode === 'bike_hire' && !hasRoom)
    throw unavailable(leg, 'no_dock', `There is no room to return a bike at ${leg.toName}.`);
  return hireLegPrice(fleet, station, meteredOf(leg), party);
}

function streetLegPrice(network: OpenNetwork, leg: Leg, party: Party, context: PlanningContext): LegPrice {
  if (leg.mode === 'taxi') return taxiLegPrice(network, leg, party);
  if (leg.mode === 'drt') return drtLegPrice(network, leg, party, context);
  if (leg.mode === 'bike_hire' || leg.mode === 'car_club') return hiredLegPrice(leg, leg.mode, party, context);
  return leg;
}

export function reprice(network: OpenNetwork, { journey, legIds, party }: Choice, context: PlanningContext): Leg[] {
  if (legIds.some((id) => !journey.legs.some((leg) => leg.id === id))) {
    throw new Refusal(422, {
      code: 'journey_invalid',
      field: 'legIds',
      message: 'That leg is not part of this journey.',
    });
  }
  const legs = journey.legs.filter((leg) => legIds.includes(leg.id));
  const timetabled = legs.filter((leg) => leg.tripId !== null);
  const rides = timetabled.map((leg) => ({
    ...runningRide(network, leg, context),
    staysAboard: leg.staysAboard && legs.includes(journey.legs[journey.legs.indexOf(leg) - 1]),
  }));
  const fares = priceRides(network.data.fares, network.schedule, rides, party);
  return legs.map((leg) => {
    const { pricePence, priceKind, priceLines } =
      fares[timetabled.indexOf(leg)] ?? streetLegPrice(network, leg, party, context);
    return { ...leg, pricePence, priceKind, priceLines };
  });
}
