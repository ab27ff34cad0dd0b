import { distanceM, type LatLon, METRES_PER_DEGREE } from '@/lib/domain/geo';
import type { NamedPoint } from '@/lib/domain/places/place';
import type { AreaCode } from '@/lib/domain/region/council-area';

import { NONE } from '../../model/schedule';
import { LONGEST_CHANGE_WALK_M, SHORT_WALK } from '../../routing/streets/footpaths';
import { SiteTrip, SiteTrips } from '../../routing/streets/site-trips';
import { NO_LIMIT, type RouteMode, type Travel, type TravelLimit } from '../../routing/streets/street-route';
import type { End, PlanRequest } from '../request';
import { MINUTE_SEC, upToMinute } from '../time';
import { Fan, flatRate, type LeastRates, THERE_M } from './fan';
import { type Service, type StreetLeg, StreetPath } from './street-path';

const CHANGE_SEC = 2 * MINUTE_SEC;

/** A place or a target, and the walk between it and somewhere else. No walk at all, if it is a few steps. */
export interface Walked<Place> {
  place: Place;
  walk: StreetLeg | null;
}

/**
 * The streets between the door at one end of a journey and its targets: every stop, or one, or the other door. Modes
 * work outwards from the door at either end, and this turns their legs the way that they are travelled.
 */
export class StreetSearch {
  readonly door: NamedPoint;
  /** No drive beyond this could be part of a winner. */
  driveLimit = NO_LIMIT;
  private readonly drives = new Map<LatLon, SiteTrips>();

  constructor(
    readonly request: PlanRequest,
    readonly end: End,
    private readonly targets: 'stops' | 'door' | number,
  ) {
    this.door = request.doorAt(end);
  }

  get isDoorToDoor(): boolean {
    return this.targets === 'door';
  }

  /** A target is a stop, or `NONE` for the other door. */
  pointOf(target: number): NamedPoint {
    return target === NONE ? this.request.to : this.request.network.stops.point(target);
  }

  areaOf(target: number): AreaCode | null {
    const { network, to } = this.request;
    return target === NONE ? (network.region.locate(to)?.code ?? null) : network.stops.areaOf(target);
  }

  /** Between a place and each target within the limit, by one search. */
  trips(mode: RouteMode, place: LatLon, limit: TravelLimit): SiteTrips {
    const { streets, data } = this.request.network;
    if (this.targets === 'stops') return streets.trips(mode, place, data.stopSites, this.end === 'access', limit);
    const site = this.targets === 'door' ? NONE : this.targets;
    const route = this.route(mode, place, this.pointOf(site), limit);
    return SiteTrips.of(route ? [new SiteTrip(site, route.seconds, route.distanceM)] : []);
  }

  /** As `trips`, within the `driveLimit`. Taxis and cars share the search. */
  drivesFrom(place: LatLon): SiteTrips {
    const trips = this.drives.get(place) ?? this.trips('drive', place, this.driveLimit);
    this.drives.set(place, trips);
    return trips;
  }

  /** Between the place nearer the door and the one further out. */
  route(mode: RouteMode, inner: LatLon, outer: LatLon, limit = NO_LIMIT): Travel | null {
    const { streets } = this.request.network;
    return this.end === 'access' ? streets.route(mode, inner, outer, limit) : streets.route(mode, outer, inner, limit);
  }

  leg(service: Service | null, inner: NamedPoint, outer: NamedPoint, travel: Travel): StreetLeg {
    const isOutward = this.end === 'access';
    const seconds = service ? travel.seconds + service.handlingSec : travel.seconds * this.request.walker.pace;
    return {
      from: isOutward ? inner : outer,
      to: isOutward ? outer : inner,
      seconds: upToMinute(Math.max(1, seconds)),
      distanceM: travel.distanceM,
      service,
    };
  }

  /** The walks between the door and the targets, as far as the traveller will go. */
  walksFromDoor(limit: TravelLimit): StreetPath[] {
    return this.trips(this.request.walker.streets, this.door, limit).flatMap((trip) =>
      this.walkBy(this.door, trip).map((walk) => this.path(trip.site, walk)),
    );
  }

  /** The short walks between a place and the targets. */
  walksFrom(place: NamedPoint): SiteTrips {
    const { network, walker } = this.request;
    return this.targets === 'stops'
      ? network.depots.walksToStops(walker.streets, place, this.end === 'access')
      : this.trips(walker.streets, place, SHORT_WALK);
  }

  /** A vehicle between the door's side and a place, and each of that place's `walksFrom`. */
  thenOnFoot(inner: StreetLeg | null, vehicle: StreetLeg, place: NamedPoint, walks: SiteTrips): Fan {
    const idle = this.path(NONE, inner, vehicle);
    return new Fan(this.usable(walks), {
      idle,
      pace: this.request.walker.pace,
      isEffort: true,
      rates: flatRate(idle.pence),
      pathsBy: (trip) => this.walkBy(place, trip).map((walk) => this.path(trip.site, inner, vehicle, walk)),
    });
  }

  /** Those of some places that are a short walk from the door. */
  nearDoor<Place extends NamedPoint>(places: readonly Place[]): Walked<Place>[] {
    const { door, request } = this;
    const isNear = (place: Place): boolean =>
      Math.abs(place.lat - door.lat) * METRES_PER_DEGREE <= LONGEST_CHANGE_WALK_M &&
      distanceM(place, door) <= LONGEST_CHANGE_WALK_M;
    return places.filter(isNear).flatMap((place) => {
      const trip = this.route(request.walker.streets, door, place, SHORT_WALK);
      const walk = trip && this.leg(null, door, place, trip);
      return walk && walk.seconds <= request.longestWalkSec
        ? [{ place, walk: walk.distanceM < THERE_M ? null : walk }]
        : [];
    });
  }

  /** A vehicle's paths by each of some trips from a place, which it is `walk` from the door to. */
  fan(
    service: Service,
    walk: StreetLeg | null,
    trips: SiteTrips,
    rates: LeastRates,
    pathsBy: (trip: SiteTrip) => StreetPath[],
  ): Fan {
    const idle = this.path(NONE, walk, this.leg(service, this.door, this.door, { seconds: 0, distanceM: 0 }));
    return new Fan(this.usable(trips), { idle, pace: 1, isEffort: !service.isDriven, rates, pathsBy });
  }

  /** Its legs are given from the door outwards. */
  path(
    target: number,
    inner: StreetLeg | null,
    vehicle: StreetLeg | null = null,
    outer: StreetLeg | null = null,
  ): StreetPath {
    if (this.end === 'access') return new StreetPath(target, 0, inner, vehicle, outer);
    const changeSec = vehicle ? CHANGE_SEC + (this.request.walker.changeRule?.extraSec ?? 0) : 0;
    return new StreetPath(target, changeSec, outer, vehicle, inner);
  }

  /** Nothing if it is too long, and null if it is a few steps. */
  private walkBy(place: NamedPoint, trip: SiteTrip): (StreetLeg | null)[] {
    const walk = this.leg(null, place, this.pointOf(trip.site), trip);
    return walk.seconds > this.request.longestWalkSec ? [] : [trip.distanceM < THERE_M ? null : walk];
  }

  private usable(trips: SiteTrips): SiteTrips {
    const { walker, preferences } = this.request;
    return this.targets === 'stops' && preferences.stepFree ? trips.where(walker.canUse) : trips;
  }
}
