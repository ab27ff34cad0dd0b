import polyline from '@mapbox/polyline';

import type { Leg, LegPrice, LegStop } from '@/lib/domain/journey/journey';
import { needsNoBooking } from '@/lib/domain/journey/line-ticket';
import { delayMinutes } from '@/lib/domain/journey/realtime';
import type { NamedPoint } from '@/lib/domain/places/place';
import type { CouncilArea } from '@/lib/domain/region/council-area';

import { runKey } from '../../model/live';
import { rideFacts } from '../../model/ride-facts';
import { rideDistanceM, ridePath } from '../../model/ride-path';
import { Allowed, dateOfDay } from '../../model/schedule';
import type { PathPoint } from '../../routing/streets/street-route';
import type { JourneyRide, Ride } from '../../routing/transit/request';
import { STREET_MODES } from '../modes/modes';
import type { PlanRequest } from '../request';
import { priceOf, type Service, type StreetLeg } from '../streets/street-path';

/** Where a leg goes on the ground. */
interface Track extends Pick<Leg, 'polyline' | 'estimated' | 'steps' | 'stepFree' | 'distanceM'> {
  areas: CouncilArea[];
}

/** A leg, and the council areas that it crosses. */
export interface TrackedLeg {
  leg: Leg;
  areas: CouncilArea[];
}

interface Course {
  mode: Leg['mode'];
  from: NamedPoint;
  to: NamedPoint;
  departAt: number;
  arriveAt: number;
  changeSec: number;
  track: Track;
  price: LegPrice;
  operator: Service['operator'];
}

/** Builds the legs of one reply. The departures of a way all share their tracks, so each is worked out once. */
export class Legs {
  private readonly tracks = new Map<string, Track>();

  constructor(private readonly request: PlanRequest) {}

  /** A change between stops comes with no distance. Where the streets know of no such walk, it is drawn straight. */
  byStreet(street: StreetLeg, departAt: number, changeSec: number): TrackedLeg {
    const { network, walker } = this.request;
    const { from, to, service } = street;
    const streets = service ? STREET_MODES[service.mode].streets : walker.streets;
    const track = this.track(`${streets} ${from.lat} ${from.lon} ${to.lat} ${to.lon}`, () => {
      const route = network.streets.route(streets, from, to);
      const path = route?.path() ?? [from, to].map(({ lat, lon }): PathPoint => [lat, lon]);
      const stepFree = (streets !== 'drive' && route?.stepFree) || 'unknown';
      const steps = (streets !== 'drive' && route?.directions?.()) || [];
      return {
        path,
        estimated: route?.estimated ?? true,
        steps,
        stepFree,
        distanceM: route?.distanceM ?? street.distanceM,
      };
    });
    const price = priceOf(street, departAt);
    const arriveAt = departAt + street.seconds;
    const built = this.leg({
      mode: service?.mode ?? 'walk',
      from,
      to,
      departAt,
      arriveAt,
      changeSec,
      track,
      price,
      operator: service?.operator,
    });
    Object.assign(built.leg, service?.facts);
    if (service?.bookBy) built.leg.bookBy = network.instants.of(service.bookBy(departAt));
    return built;
  }

  byRide(ride: JourneyRide, price: LegPrice): TrackedLeg {
    const { network, context } = this.request;
    const { schedule, stops } = network;
    const { trips, routes, agencies } = schedule;
    const { trip, fromPosition, toPosition, departAt, arriveAt, changeSec } = ride;
    const route = routes[trips.route[trip]];
    const { operatorId, name, phone } = agencies[route.agency];
    const track = this.track(`${trips.firstCall[trip]} ${fromPosition} ${toPosition}`, () => ({
      path: ridePath(schedule, trip, fromPosition, toPosition),
      estimated: false,
      steps: [],
      stepFree: 'unknown',
      distanceM: rideDistanceM(schedule, trip, fromPosition, toPosition),
    }));
    const [from, to] = [stops.point(ride.fromStop), stops.point(ride.toStop)];
    const built = this.leg({
      mode: route.mode,
      from,
      to,
      departAt,
      arriveAt,
      changeSec,
      track,
      price,
      operator: { id: operatorId, name, phone },
    });
    const { leg } = built;
    const run = context.live.get(runKey(trip, ride.day));
    leg.vehicle = route.vehicle;
    leg.bookable &&= !needsNoBooking(leg);
    leg.delayMin = delayMinutes(ride.departDelaySec);
    leg.arrivalDelayMin = delayMinutes(ride.arriveDelaySec);
    leg.cancelled = run !== undefined && (run.cancelled || run.skipped[fromPosition] + run.skipped[toPosition] > 0);
    leg.stepFree = this.stepFreeOf(ride);
    leg.tripId = trips.id[trip];
    leg.serviceDate = dateOfDay(ride.day);
    leg.routeId = route.id;
    leg.line = route.name;
    Object.assign(leg, rideFacts(schedule, ride));
    leg.staysAboard = ride.staysAboard;
    leg.stops = this.stopsOf(ride);
    return built;
  }

  private track(key: string, trace: () => Omit<Track, 'polyline' | 'areas'> & { path: PathPoint[] }): Track {
    let track = this.tracks.get(key);
    if (!track) {
      const { path, ...facts } = trace();
      const areas = this.request.network.region.areasAlong(path.map(([lat, lon]) => ({ lat, lon })));
      this.tracks.set(key, (track = { ...facts, polyline: polyline.encode(path), areas }));
    }
    return track;
  }

  private leg({ mode, from, to, departAt, arriveAt, changeSec, track, price, operator }: Course): TrackedLeg {
    const { instants } = this.request.network;
    const { connected } = this.request.context;
    const leg: Leg = {
      pricePence: price.pricePence,
      fromPence: price.fromPence,
      priceKind: price.priceKind,
      priceLines: price.priceLines,
      id: '',
      mode,
      vehicle: null,
      operatorId: operator?.id ?? null,
      operatorName: operator?.name ?? null,
      operatorPhone: operator?.phone ?? null,
      from: { lat: from.lat, lon: from.lon },
      to: { lat: to.lat, lon: to.lon },
      fromName: from.name,
      toName: to.name,
      departAt: instants.of(departAt),
      arriveAt: instants.of(arriveAt),
      delayMin: null,
      arrivalDelayMin: null,
      cancelled: false,
      distanceM: Math.round(track.distanceM),
      polyline: track.polyline,
      estimated: track.estimated,
      steps: track.steps,
      stepFree: track.stepFree,
      bookable: operator !== undefined && (connected === 'all' || connected.has(operator.id)),
      bookBy: null,
      availabilityUnknown: false,
      vehicleRef: null,
      stationId: null,
      tripId: null,
      serviceDate: null,
      routeId: null,
      line: null,
      headsign: null,
      staysAboard: false,
      changeSec,
      stops: [],
    };
    return { leg, areas: track.areas };
  }

  private stopsOf(ride: Ride): LegStop[] {
    const { schedule, instants } = this.request.network;
    const { trips, calls, stops } = schedule;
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

  private stepFreeOf({ trip, fromStop, toStop }: Ride): Leg['stepFree'] {
    const { trips, stops } = this.request.network.schedule;
    const parts = [trips.wheelchair[trip], stops.wheelchair[fromStop], stops.wheelchair[toStop]];
    if (parts.includes(Allowed.no)) return 'no';
    return parts.includes(Allowed.unknown) ? 'unknown' : 'yes';
  }
}
