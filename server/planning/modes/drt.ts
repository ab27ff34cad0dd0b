import type { LegPrice } from '@/lib/domain/journey/journey';
import type { NamedPoint } from '@/lib/domain/places/place';

import { priceJourneys } from '../../fares/price-journeys';
import { append } from '../../model/groups';
import type { Travel } from '../../routing/streets/street-route';
import { COST } from '../cost';
import type { PlanRequest } from '../request';
import type { Offered } from '../streets/fan';
import type { Service, StreetLeg } from '../streets/street-path';
import type { StreetSearch } from '../streets/street-search';
import { downToMinute, secondsOf, upToMinute } from '../time';
import type { DrtWindow } from './drt-timetable';
import { type StreetModeRules, travelOf, unavailable } from './mode';

function priceOf(
  { network, travellers }: PlanRequest,
  { trip, fromId, toId, seconds }: DrtWindow,
  departAt: number,
): LegPrice {
  const ride = { feedId: trip.feedId, routeId: trip.route.id, fromId, toId, departAt, arriveAt: departAt + seconds };
  return priceJourneys(network, [[ride]], travellers)[0][0];
}

/** A leg for each service that runs between two places. */
function legsBetween(search: StreetSearch, inner: NamedPoint, outer: NamedPoint, drive: Travel): StreetLeg[] {
  const { request } = search;
  const { drt } = request.network;
  const [from, to] = search.end === 'access' ? [inner, outer] : [outer, inner];
  const services = new Map<string, DrtWindow[]>();
  for (const open of drt.windows(from, to, drive.seconds, request.horizon, request.arrangedAt)) {
    append(services, `${open.operator.id} ${open.trip.route.id} ${open.seconds}`, open);
  }
  return [...services.values()].map((windows) => {
    const [{ trip, operator, seconds }] = windows;
    const windowAt = (departAt: number): DrtWindow => windows.find(({ until }) => until >= departAt) ?? windows[0];
    const service: Service = {
      mode: 'drt',
      operator,
      facts: { routeId: trip.route.id, line: trip.route.name },
      hours: windows
        .map(({ from, until }) => ({ from: upToMinute(from), until: downToMinute(until) }))
        .filter(({ from, until }) => from <= until),
      handlingSec: 0,
      isDriven: true,
      fare: (departAt = request.time) => priceOf(request, windowAt(departAt), departAt),
      unknownPence: COST.unknownPence.fare,
      bookBy: (departAt) => drt.bookBy(windowAt(departAt), departAt),
    };
    return search.leg(service, inner, outer, { seconds, distanceM: drive.distanceM });
  });
}

/** From where the traveller meets the vehicle, to each target in its zones and each that is near one of its stops. */
function pathsFrom(search: StreetSearch, place: NamedPoint, walk: StreetLeg | null): Offered[] {
  const { drt } = search.request.network;
  const joins = (outer: NamedPoint): boolean =>
    search.end === 'access' ? drt.connects(place, outer) : drt.connects(outer, place);
  const inZones = search.trips('drive', place, { maxSeconds: 0, orWithinM: drt.reachM(place) }).flatMap((trip) => {
    const target = search.pointOf(trip.site);
    return joins(target)
      ? legsBetween(search, place, target, trip).map((leg) => search.path(trip.site, walk, leg))
      : [];
  });
  const byStops = drt.stops.flatMap((stop) => {
    if (stop === place || !joins(stop)) return [];
    const onward = search.walksFrom(stop);
    const drive = onward.site.length > 0 ? search.route('drive', place, stop) : null;
    const legs = drive ? legsBetween(search, place, stop, drive) : [];
    return legs.map((leg) => search.thenOnFoot(walk, leg, stop, onward));
  });
  return [...inZones, ...byStops];
}

/** It comes to the door in a zone, or to a named stop a short walk away. */
export const drt: StreetModeRules = {
  tier: 'public',
  streets: 'drive',
  paths(search) {
    const { drt } = search.request.network;
    const atDoor = drt.serves(search.door) ? [{ place: search.door, walk: null }] : [];
    return [...atDoor, ...search.nearDoor(drt.stops)].flatMap(({ place, walk }) => pathsFrom(search, place, walk));
  },
  reprice(leg, request) {
    const { drt, streets } = request.network;
    const pickup = secondsOf(leg.departAt);
    const driveSec = streets.route('drive', leg.from, leg.to)?.seconds ?? travelOf(leg).seconds;
    const [window] = drt
      .windows(leg.from, leg.to, driveSec, { from: pickup, until: pickup }, -Infinity)
      .filter(({ operator, trip }) => operator.id === leg.operatorId && trip.route.id === leg.routeId)
      .sort((a, b) => drt.bookBy(b, pickup) - drt.bookBy(a, pickup));
    if (!window) throw unavailable(leg, 'gone', `${leg.operatorName} no longer runs at that time.`);
    if (request.arrangedAt > drt.bookBy(window, pickup)) {
      throw unavailable(leg, 'too_late', `It is too late to book ${leg.operatorName} for that time.`);
    }
    return priceOf(request, window, pickup);
  },
};
