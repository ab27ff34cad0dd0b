import type { Leg, LegPrice, LegStop } from '@/lib/domain/journey/journey';
import { delayMinutes } from '@/lib/domain/journey/realtime';
import type { Mode } from '@/lib/domain/mode';
import type { NamedPoint } from '@/lib/domain/places/place';

import { rideDistanceM } from '../../model/ride-path';
import { Allowed, dateOfDay, NONE } from '../../model/schedule';
import type { JourneyRide, Ride } from '../../routing/transit/request';
import type { OpenNetwork } from '../network';
import { type Hop, STREET_MODE } from '../passages/passage';
import type { Search } from '../search';
import type { Track } from './tracks';

const FREE: LegPrice = { pricePence: 0, priceKind: 'exact', priceLines: [] };

interface Course {
  mode: Mode;
  from: NamedPoint;
  to: NamedPoint;
  departAt: number;
  arriveAt: number;
  distanceM: number;
  changeSec: number;
  track: Track;
  price: LegPrice;
  operator?: { id: string; name: string; phone: string | null };
}

function baseLeg({ network: { instants }, context: { connected } }: Search, course: Course): Leg {
  const { from, to, price, track, operator } = course;
  return {
    id: '',
    mode: course.mode,
    vehicle: null,
    operatorId: operator?.id ?? null,
    operatorName: operator?.name ?? null,
    operatorPhone: operator?.phone ?? null,
    from: { lat: from.lat, lon: from.lon },
    to: { lat: to.lat, lon: to.lon },
    fromName: from.name,
    toName: to.name,
    departAt: instants.of(course.departAt),
    arriveAt: instants.of(course.arriveAt),
    delayMin: null,
    arrivalDelayMin: null,
    cancelled: false,
    distanceM: Math.round(course.distanceM),
    polyline: track.polyline,
    estimated: track.estimated,
    stepFree: 'unknown',
    pricePence: price.pricePence,
    priceKind: price.priceKind,
    priceLines: price.priceLines,
    bookable: operator !== undefined && (connected === 'all' || connected.has(operator.id)),
    bookBy: null,
    vehicleRef: null,
    stationId: null,
    tripId: null,
    serviceDate: null,
    routeId: null,
    line: null,
    headsign: null,
    staysAboard: false,
    changeSec: course.changeSec,
    stops: [],
  };
}

export function hopLeg(search: Search, hop: Hop, departAt: number, changeSec: number, track: Track): Leg {
  const { mode, from, to, distanceM, service } = hop;
  const price = service?.price(departAt) ?? FREE;
  const arriveAt = departAt + hop.seconds;
  const leg = baseLeg(search, {
    mode,
    from,
    to,
    departAt,
    arriveAt,
    distanceM,
    changeSec,
    track,
    price,
    operator: service?.operator,
  });
  if (STREET_MODE[mode] !== 'drive') leg.stepFree = search.route(STREET_MODE[mode], from, to)?.stepFree ?? 'unknown';
  if (mode === 'car') leg.stepFree = 'yes';
  if (service?.bookBy) leg.bookBy = search.network.instants.of(service.bookBy(departAt));
  leg.stationId = service?.stationId ?? null;
  leg.routeId = service?.routeId ?? null;
  leg.line = service?.line ?? null;
  return leg;
}

function stopsOf({ schedule: { trips, calls, stops }, instants }: OpenNetwork, ride: Ride): LegStop[] {
  const first = trips.firstCall[ride.trip];
  const startAt = ride.departAt - calls.departSec[first + ride.fromPosition];
  const list: LegStop[] = [];
  for (let call = first + ride.fromPosition; call <= first + ride.toPosition; call++) {
    const stop = calls.stop[call];
    list.push({
      stopId: stops.id[stop],
      name: stops.name[stop],
      lat: stops.lat[stop],
      lon: stops.lon[stop],
      arriveAt: instants.of(startAt + calls.arriveSec[call]),
      departAt: instants.of(startAt + calls.departSec[call]),
    });
  }
  return list;
}

function stepFreeOf({ schedule: { trips, stops } }: OpenNetwork, { trip, fromStop, toStop }: Ride): Leg['stepFree'] {
  const parts = [trips.wheelchair[trip], stops.wheelchair[fromStop], stops.wheelchair[toStop]];
  if (parts.includes(Allowed.no)) return 'no';
  return parts.includes(Allowed.unknown) ? 'unknown' : 'yes';
}

export function rideLeg(search: Search, ride: JourneyRide, price: LegPrice, track: Track): Leg {
  const { network } = search;
  const { trips, routes, agencies } = network.schedule;
  const { trip, departAt, arriveAt, changeSec } = ride;
  const route = routes[trips.route[trip]];
  const { operatorId, name, phone } = agencies[route.agency];
  const leg = baseLeg(search, {
    mode: route.mode,
    from: network.stops.point(ride.fromStop),
    to: network.stops.point(ride.toStop),
    departAt,
    arriveAt,
    distanceM: rideDistanceM(network.schedule, trip, ride.fromPosition, ride.toPosition),
    changeSec,
    track,
    price,
    operator: { id: operatorId, name, phone },
  });
  leg.vehicle = route.vehicle;
  leg.delayMin = delayMinutes(ride.departDelaySec);
  leg.arrivalDelayMin = delayMinutes(ride.arriveDelaySec);
  leg.stepFree = stepFreeOf(network, ride);
  leg.tripId = trips.id[trip];
  leg.serviceDate = dateOfDay(ride.day);
  leg.routeId = route.id;
  leg.line = route.name;
  leg.headsign = trips.headsign[trip] === NONE ? null : trips.headsigns[trips.headsign[trip]];
  leg.staysAboard = ride.staysAboard;
  leg.stops = stopsOf(network, ride);
  return leg;
}
