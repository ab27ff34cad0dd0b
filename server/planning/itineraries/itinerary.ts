import type { LegPrice } from '@/lib/domain/journey/journey';
import { co2Grams } from '@/lib/domain/journey/totals';
import { hasPickup } from '@/lib/domain/mode';

import { priceRides } from '../../fares/price-rides';
import { rideDistanceM } from '../../model/ride-path';
import type { JourneyRide, Ride } from '../../routing/transit/request';
import { NEEDS, type StopLink } from '../links/stop-link';
import { type Passage, passagePence, vehicleOf, walkSecOf } from '../passages/passage';
import type { Search } from '../search';
import { firstOpen, lastOpen } from '../time';
import { courseOf, lineOf } from './likeness';

/** A journey as bare numbers. Only those that make the list are turned into legs. */
export interface Itinerary {
  /** The way to the first ride, or the whole journey where there is none. */
  first: Passage;
  transit: Transit | null;
  /** Two itineraries that share either of these are departures of one way of going. */
  lines: string;
  course: string;
  /** The `NEEDS` of its vehicles besides buses and trains. */
  needs: number;
  /** Both with live delays counted. */
  departAt: number;
  arriveAt: number;
  /** The known part of the price. */
  pence: number;
  isPriced: boolean;
  changes: number;
  co2Grams: number;
  walkSec: number;
  longestWaitSec: number;
}

export interface Transit {
  access: StopLink;
  rides: JourneyRide[];
  egress: StopLink;
  fares: LegPrice[];
  /** When the egress passage starts. */
  egressAt: number;
}

export function durationSec({ departAt, arriveAt }: Itinerary): number {
  return arriveAt - departAt;
}

/** By public transport and on foot. */
export function isPlain({ needs, transit }: Itinerary): boolean {
  return needs === 0 && transit !== null;
}

/** How long after the time asked for it arrives. For arrive-by, how long before that time it leaves. */
export function reachSec({ timeType, window }: Search, itinerary: Itinerary): number {
  return timeType === 'depart' ? itinerary.arriveAt - window.from : window.until - itinerary.departAt;
}

export function liveDeparture(ride: Ride): number {
  return ride.departAt + (ride.departDelaySec ?? 0);
}

export function liveArrival(ride: Ride): number {
  return ride.arriveAt + (ride.arriveDelaySec ?? 0);
}

function priceOf(parts: readonly (number | null)[]): Pick<Itinerary, 'pence' | 'isPriced'> {
  return { pence: parts.reduce<number>((sum, pence) => sum + (pence ?? 0), 0), isPriced: !parts.includes(null) };
}

/** Another stop at the end of a walk makes no other way of going. At the end of a drive or ride, it does. */
function keyOf({ passage, stop, needs }: StopLink): string {
  return needs === 0 ? passage.mode : `${passage.mode}/${stop}`;
}

export function directItinerary(first: Passage, departAt: number): Itinerary {
  const key = `${first.mode}/${vehicleOf(first)?.service?.operator?.id ?? ''}`;
  return {
    first,
    transit: null,
    lines: key,
    course: key,
    needs: NEEDS[first.mode],
    departAt,
    arriveAt: departAt + first.seconds,
    ...priceOf([passagePence(first, departAt)]),
    changes: 0,
    co2Grams: co2Grams(first.hops),
    walkSec: walkSecOf(first),
    longestWaitSec: 0,
  };
}

/** A late vehicle can make up time, so the traveller sets off for its timetabled departure if there is still time. */
function settingOff(search: Search, access: StopLink, ride: JourneyRide): number {
  const latestFor = (departure: number): number => lastOpen(access.hours, departure - ride.changeSec - access.seconds);
  const earliest = firstOpen(access.hours, search.timeType === 'depart' ? search.window.from : search.now);
  return Math.min(latestFor(liveDeparture(ride)), Math.max(earliest, latestFor(ride.departAt)));
}

/** Legs keep to the timetable, but a driver is booked for when a late ride is now expected. */
function goingOn(egress: StopLink, ride: JourneyRide): number {
  const expected = firstOpen(egress.hours, liveArrival(ride));
  const timetabled = firstOpen(egress.hours, ride.arriveAt);
  const isForExpected = hasPickup(egress.passage.mode) && (expected > timetabled || timetabled === Infinity);
  return (isForExpected ? expected : timetabled) + egress.leadSec;
}

/** Its times are infinite where a link's hours don't allow it. */
export function transitItinerary(search: Search, access: StopLink, rides: JourneyRide[], egress: StopLink): Itinerary {
  const { schedule } = search.network;
  const routeOf = (ride: Ride): number => schedule.trips.route[ride.trip];
  const lastRide = rides[rides.length - 1];
  const boarded = rides.filter((ride) => !ride.staysAboard);
  const departAt = settingOff(search, access, rides[0]);
  const egressAt = goingOn(egress, lastRide);
  const liveEgressAt = firstOpen(egress.hours, liveArrival(lastRide));
  const fares = priceRides(search.network.data.fares, schedule, rides, search.party);
  const waits = rides.map(
    (ride, i) => liveDeparture(ride) - (i > 0 ? liveArrival(rides[i - 1]) : departAt + access.seconds),
  );
  const isPossible = Number.isFinite(departAt + egressAt);
  const linkPence = isPossible ? [passagePence(access.passage, departAt), passagePence(egress.passage, egressAt)] : [];
  return {
    first: access.passage,
    transit: { access, rides, egress, fares, egressAt },
    lines: [keyOf(access), ...boarded.map((ride) => lineOf(schedule, ride)), keyOf(egress)].join(' '),
    course: [keyOf(access), ...boarded.map((ride) => courseOf(schedule, ride)), keyOf(egress)].join(' '),
    needs: access.needs | egress.needs,
    departAt,
    arriveAt: liveEgressAt + egress.seconds,
    ...priceOf([...linkPence, ...fares.map((fare) => fare.pricePence)]),
    changes: access.vehicles + boarded.length + egress.vehicles - 1,
    co2Grams: co2Grams([
      ...access.passage.hops,
      ...rides.map((ride) => ({
        mode: schedule.routes[routeOf(ride)].mode,
        distanceM: rideDistanceM(schedule, ride.trip, ride.fromPosition, ride.toPosition),
      })),
      ...egress.passage.hops,
    ]),
    walkSec: rides.reduce((sum, ride) => sum + ride.walkSec, access.walkSec + egress.walkSec),
    longestWaitSec: Math.max(...waits, liveEgressAt - liveArrival(lastRide)),
  };
}

/** A late first ride belongs to the window in which the traveller could still set off for it. */
export function isInWindow({ window, timeType, now }: Search, { departAt, arriveAt, transit }: Itinerary): boolean {
  if (timeType === 'arrive') return departAt >= now && arriveAt >= window.from && arriveAt <= window.until;
  const [ride] = transit?.rides ?? [];
  const latest = transit
    ? lastOpen(transit.access.hours, liveDeparture(ride) - ride.changeSec - transit.access.seconds)
    : departAt;
  return latest >= window.from && latest <= window.until && Number.isFinite(arriveAt);
}
