import type { LegPrice } from '@/lib/domain/journey/journey';
import { partySize } from '@/lib/domain/journey/party';
import { hasPickup } from '@/lib/domain/mode';

import { priceJourneys } from '../fares/price-journeys';
import type { Route } from '../model/schedule';
import { UNKNOWN_PENCE } from '../routing/transit/pricing';
import type { JourneyRide, Ride } from '../routing/transit/request';
import { COST } from './cost';
import { STREET_LEG_MODES, STREET_MODES } from './modes/modes';
import { TIERS } from './modes/mode';
import type { PlanRequest } from './request';
import type { StreetPath } from './streets/street-path';
import { courseOf, lineOf } from './transit/lines';

/** A journey as bare numbers. Only those that make the list are turned into legs. */
export interface Itinerary {
  /** The way to the first ride, or the whole journey where there is none. */
  access: StreetPath;
  rides: JourneyRide[];
  fares: LegPrice[];
  egress: StreetPath | null;
  /** When the egress path's first leg starts. */
  egressAt: number;
  /** Two itineraries that share either of these are departures of one way. */
  lines: string;
  course: string;
  /** Where all its rides are by bus, or all by rail. */
  lineMode: Route['mode'] | null;
  /** A bit for each mode that it uses, but for walking, bus and rail. */
  needs: number;
  /** An index into `TIERS`: the highest of its modes'. */
  tier: number;
  /** Both with live delays counted. */
  departAt: number;
  arriveAt: number;
  /** `UNKNOWN_PENCE` unless all of it is known. */
  pence: number;
  vehicles: number;
  /** The generalised cost from door to door, without the wait before setting off. */
  cost: number;
}

export function liveDeparture(ride: Ride): number {
  return ride.departAt + (ride.departDelaySec ?? 0);
}

export function liveArrival(ride: Ride): number {
  return ride.arriveAt + (ride.arriveDelaySec ?? 0);
}

export function needsOf(modes: readonly StreetPath['mode'][]): number {
  return modes.reduce((needs, mode) => (mode === 'walk' ? needs : needs | (1 << STREET_LEG_MODES.indexOf(mode))), 0);
}

/** Whether someone who can make journey `b` can make `a`. Whoever will arrange any vehicle will book DRT. */
export function needsNoMore(a: Pick<Itinerary, 'needs'>, b: Pick<Itinerary, 'needs'>): boolean {
  return (a.needs & ~(b.needs && b.needs | needsOf(['drt']))) === 0;
}

/** By bus, train or DRT, in part. The rest are door to door. */
export function isPublicTransport({ rides, access }: Itinerary): boolean {
  return rides.length > 0 || access.mode === 'drt';
}

/** Another stop at the end of a walk makes no other way. At the end of a drive or ride, it does. */
function keyOf({ mode, stop }: StreetPath): string {
  return mode === 'walk' ? mode : `${mode}/${stop}`;
}

export function completed(
  { weights, party }: PlanRequest,
  parts: Omit<Itinerary, 'needs' | 'tier' | 'pence' | 'vehicles' | 'cost'>,
): Itinerary {
  const { access, rides, fares, egress, departAt, arriveAt } = parts;
  const paths = egress ? [access, egress] : [access];
  let [pence, isPriced, effortSec, vehicles] = [0, true, 0, 0];
  for (const path of paths) {
    pence += path.pence;
    isPriced &&= path.isPriced;
    effortSec += path.effortSec;
    vehicles += path.vehicles;
  }
  rides.forEach(({ walkSec, staysAboard }, index) => {
    pence += fares[index].pricePence ?? weights.unknownFarePence * partySize(party);
    isPriced &&= fares[index].pricePence !== null;
    effortSec += walkSec;
    vehicles += Number(!staysAboard);
  });
  return Object.assign(parts, {
    needs: needsOf(paths.map(({ mode }) => mode)),
    tier: Math.max(...paths.map(({ mode }) => TIERS.indexOf(STREET_MODES[mode].tier))),
    pence: isPriced ? pence : UNKNOWN_PENCE,
    vehicles,
    cost:
      weights.second * (arriveAt - departAt) +
      weights.effort * effortSec +
      weights.vehicle * vehicles +
      weights.penny * pence,
  });
}

export function directItinerary(request: PlanRequest, access: StreetPath, departAt: number): Itinerary {
  const key = `${access.mode}/${access.vehicle?.service?.operator?.id ?? ''}`;
  const arriveAt = departAt + access.seconds;
  return completed(request, {
    access,
    rides: [],
    fares: [],
    egress: null,
    egressAt: arriveAt,
    lines: key,
    course: key,
    lineMode: null,
    departAt,
    arriveAt,
  });
}

/** The last moment to set off. It is later than the timetable's while the first vehicle is late. */
export function lastSettingOff({ access, rides: [ride], departAt }: Itinerary): number {
  return ride ? access.lastStart(liveDeparture(ride) - ride.changeSec - access.seconds) : departAt;
}

/** A late vehicle can make up time, so the traveller sets off for its timetabled departure if there is still time. */
function settingOff({ timeType, time, now }: PlanRequest, access: StreetPath, ride: JourneyRide): number {
  const latestFor = (departure: number): number => access.lastStart(departure - ride.changeSec - access.seconds);
  const earliest = access.firstStart(timeType === 'depart' ? time : now);
  return Math.min(latestFor(liveDeparture(ride)), Math.max(earliest, latestFor(ride.departAt)));
}

/** Legs keep to the timetable, but a driver is booked for when a late ride is now expected. */
function goingOn(egress: StreetPath, ride: JourneyRide): number {
  const [expected, timetabled] = [egress.firstStart(liveArrival(ride)), egress.firstStart(ride.arriveAt)];
  const isForExpected = hasPickup(egress.mode) && (expected > timetabled || timetabled === Infinity);
  return (isForExpected ? expected : timetabled) + egress.changeSec;
}

export function transitItinerary(
  request: PlanRequest,
  access: StreetPath,
  rides: JourneyRide[],
  egress: StreetPath,
): Itinerary {
  const { schedule } = request.network;
  const boarded = rides.filter((ride) => !ride.staysAboard);
  const modes = new Set(rides.map(({ trip }) => schedule.routes[schedule.trips.route[trip]].mode));
  const lastRide = rides[rides.length - 1];
  return completed(request, {
    access,
    rides,
    fares: priceJourneys(request.network, [rides], request.travellers)[0],
    egress,
    egressAt: goingOn(egress, lastRide),
    lines: [
      keyOf(access),
      ...boarded.map((ride) => lineOf(schedule, schedule.trips.route[ride.trip])),
      keyOf(egress),
    ].join(' '),
    course: [keyOf(access), ...boarded.map((ride) => courseOf(schedule, ride)), keyOf(egress)].join(' '),
    lineMode: modes.size === 1 ? [...modes][0] : null,
    departAt: settingOff(request, access, rides[0]),
    arriveAt: egress.firstStart(liveArrival(lastRide)) + egress.seconds,
  });
}

/** How long after the time asked for it leaves. For arrive-by, how long before that time it arrives. */
export function waitSec({ timeType, time }: PlanRequest, itinerary: Itinerary): number {
  return timeType === 'depart' ? lastSettingOff(itinerary) - time : time - itinerary.arriveAt;
}

/** How long after the time asked for it arrives. For arrive-by, how long before that time it leaves. */
export function reachSec({ timeType, time }: PlanRequest, itinerary: Itinerary): number {
  return timeType === 'depart' ? itinerary.arriveAt - time : time - lastSettingOff(itinerary);
}

export function isInWindow(request: PlanRequest, itinerary: Itinerary): boolean {
  return waitSec(request, itinerary) <= request.window.until - request.window.from;
}

/** What Best is in order of. */
export function rankOf(request: PlanRequest, itinerary: Itinerary): number {
  return itinerary.cost + COST.waitAtDoor * waitSec(request, itinerary);
}
