import type { HeldTicket, TicketChoices } from '@/lib/domain/journey/travellers';

import type { Fares, RouteClass } from '../../model/fares';
import { dayOfDate, type Schedule } from '../../model/schedule';
import { oncePer } from '../memo';
import { type FareNetwork, type FareRide, fareRideOf, travelDay, type TripRide } from './fare-ride';
import { railwayOf, stationOf } from './railway';

/** The positions of a ride between which a ticket is good. */
interface Stretch {
  name: string;
  fromPosition: number;
  toPosition: number;
}

export const ticketChoices = oncePer((schedule: Schedule): TicketChoices => {
  const byName = (a: { name: string }, b: { name: string }): number => a.name.localeCompare(b.name, 'en-GB');
  const agencies = new Set(schedule.routes.map((route) => schedule.agencies[route.agency]));
  const stations = [...railwayOf(schedule).stationsById];
  return {
    operators: [...agencies].map(({ operatorId, name }) => ({ id: operatorId, name })).sort(byName),
    stations: stations.map(([id, station]) => ({ id, name: schedule.stops.name[station] })).sort(byName),
  };
});

/** By route class: it has fares of its own, and its operator's day ticket is not among them, as on an airport bus. */
const premiumClasses = oncePer(({ routeClasses, tariffs, transfers }: Fares): boolean[] => {
  const dayGroups = new Set(transfers.filter((rule) => rule.sameDay).map((rule) => rule.fromGroup));
  const takesDayTicket = routeClasses.map((own) => own.tariffs.some((tariff) => dayGroups.has(tariffs[tariff].group)));
  const sellers = new Set(routeClasses.filter((_, at) => takesDayTicket[at]).map(({ operatorId }) => operatorId));
  return routeClasses.map((own, at) => own.tariffs.length > 0 && !takesDayTicket[at] && sellers.has(own.operatorId));
});

/** Whether a ticket could be good on any of a class's routes. */
export function mayCover({ schedule }: FareNetwork, ticket: HeldTicket, { operatorId }: RouteClass): boolean {
  return ticket.kind === 'operator'
    ? ticket.operatorId === operatorId
    : railwayOf(schedule).operatorIds.has(operatorId);
}

export function hasRunOut(fares: Fares, { until }: HeldTicket, instant: number): boolean {
  return Boolean(until && travelDay(fares, instant) > dayOfDate(until));
}

interface Season {
  one: number;
  other: number;
  stations: Set<number>;
}

/** Null unless it is a rail season between two of the timetable's stations. */
function seasonOf(schedule: Schedule, ticket: HeldTicket): Season | null {
  if (ticket.kind !== 'rail_season') return null;
  const railway = railwayOf(schedule);
  const [one, other] = [ticket.fromStationId, ticket.toStationId].map((id) => railway.stationsById.get(id));
  return one === undefined || other === undefined
    ? null
    : { one, other, stations: railway.stationsBetween(one, other) };
}

/** The places at which any rail season among these is good. */
export function seasonPlaces({ fares, schedule }: FareNetwork, tickets: readonly HeldTicket[]): Set<number> {
  const stations = new Set(tickets.flatMap((ticket) => [...(seasonOf(schedule, ticket)?.stations ?? [])]));
  if (stations.size === 0) return stations;
  return new Set(fares.placeOfStop.filter((_, stop) => stations.has(stationOf(schedule, stop))));
}

function stretchOf(network: FareNetwork, ticket: HeldTicket, ride: TripRide): Stretch | null {
  const { fares, schedule } = network;
  if (hasRunOut(fares, ticket, ride.departAt)) return null;
  const { trips, routes, agencies, calls, stops } = schedule;
  const { trip, fromPosition, toPosition } = ride;
  const routeClass = fares.classOfRoute[trips.route[trip]];
  if (!mayCover(network, ticket, fares.routeClasses[routeClass])) return null;
  if (ticket.kind === 'operator') {
    const { name } = agencies[routes[trips.route[trip]].agency];
    return premiumClasses(fares)[routeClass] ? null : { name: `${name} ticket`, fromPosition, toPosition };
  }

  const season = seasonOf(schedule, ticket);
  if (!season) return null;
  const { one, other, stations } = season;
  const isGood = Array.from(
    calls.stop.subarray(trips.firstCall[trip] + fromPosition, trips.firstCall[trip] + toPosition + 1),
    (stop) => stations.has(stationOf(schedule, stop)),
  );
  const [first, last] = [fromPosition + isGood.indexOf(true), fromPosition + isGood.lastIndexOf(true)];
  if (first === last || (first !== fromPosition && last !== toPosition)) return null;
  return { name: `Season ticket, ${stops.name[one]} to ${stops.name[other]}`, fromPosition: first, toPosition: last };
}

/** The part of a ride before a stretch, or else after it. */
function restOf(network: FareNetwork, ride: TripRide, whole: FareRide, stretch: Stretch): FareRide {
  const { arriveSec, departSec } = network.schedule.calls;
  const first = network.schedule.trips.firstCall[ride.trip];
  const startAt = ride.departAt - departSec[first + ride.fromPosition];
  if (stretch.fromPosition > ride.fromPosition) {
    const end = { toPosition: stretch.fromPosition, arriveAt: startAt + arriveSec[first + stretch.fromPosition] };
    return { ...fareRideOf(network, { ...ride, ...end }), isLast: true };
  }
  const start = { fromPosition: stretch.toPosition, departAt: startAt + departSec[first + stretch.toPosition] };
  return { ...fareRideOf(network, { ...ride, ...start }), isFirst: true, isLast: whole.isLast, goesOn: whole.goesOn };
}

/** A ride as it is for someone who holds these tickets. It is the same object where they are no help. */
export function withHeldTickets(
  network: FareNetwork,
  tickets: readonly HeldTicket[],
  ride: TripRide,
  fareRide: FareRide,
): FareRide {
  const lengthOf = (part: Omit<Stretch, 'name'>): number => part.toPosition - part.fromPosition;
  const [longest] = tickets
    .flatMap((ticket) => stretchOf(network, ticket, ride) ?? [])
    .sort((a, b) => lengthOf(b) - lengthOf(a));
  if (!longest) return fareRide;
  const rest = lengthOf(longest) < lengthOf(ride) ? restOf(network, ride, fareRide, longest) : null;
  return { ...fareRide, cover: { name: longest.name, rest } };
}
