import { haversineM } from '@/lib/domain/geo';

import { append } from '../../../model/groups';
import { NONE, type Schedule, type Transfer } from '../../../model/schedule';
import { firstOfEachId, type Part, wholeTrip } from './workings';

// A block only says that one vehicle works the trips. Passengers stay on it if it neither moves far nor stands long.
const MAX_LAYOVER_SEC = 20 * 60;
const MAX_SHUNT_M = 150;

const MAX_TRIPS = 3;

/** Passengers who reach one trip's call `leaveAt` go on from the next one's `joinAt`. Both are positions. */
interface Coupling {
  trip: number;
  leaveAt: number;
  next: number;
  joinAt: number;
}

function endToStart({ trips }: Schedule, trip: number, next: number): Coupling {
  return { trip, leaveAt: trips.callCount[trip] - 1, next, joinAt: 0 };
}

function waitSec({ trips, calls }: Schedule, { trip, leaveAt, next, joinAt }: Coupling): number {
  const arrival = trips.startSec[trip] + calls.arriveSec[trips.firstCall[trip] + leaveAt];
  return trips.startSec[next] + calls.departSec[trips.firstCall[next] + joinAt] - arrival;
}

function stopAt({ trips, calls }: Schedule, trip: number, position: number): number {
  return calls.stop[trips.firstCall[trip] + position];
}

function staysPut(schedule: Schedule, { trip, leaveAt, next, joinAt }: Coupling): boolean {
  const { lat, lon } = schedule.stops;
  const [end, start] = [stopAt(schedule, trip, leaveAt), stopAt(schedule, next, joinAt)];
  return haversineM(lat[end], lon[end], lat[start], lon[start]) <= MAX_SHUNT_M;
}

function* couplingsInBlocks(schedule: Schedule): Generator<Coupling> {
  const { trips } = schedule;
  const blocks = new Map<number, number[]>();
  trips.block.forEach((block, trip) => block !== NONE && append(blocks, block, trip));

  for (const block of blocks.values()) {
    block.sort((a, b) => trips.startSec[a] - trips.startSec[b]);
    for (const [index, trip] of block.entries()) {
      // A block's trips may run on different days, so any before the next on this one's own days may follow it.
      for (let later = index + 1; later < block.length; later++) {
        const coupling = endToStart(schedule, trip, block[later]);
        const layoverSec = waitSec(schedule, coupling);
        if (layoverSec > MAX_LAYOVER_SEC) break;
        if (layoverSec >= 0 && staysPut(schedule, coupling)) yield coupling;
        if (trips.service[coupling.next] === trips.service[trip]) break;
      }
    }
  }
}

/** Where a trip calls at a stop, or anywhere in its station. */
function positionsAt(schedule: Schedule, trip: number, stop: number): number[] {
  const stationOf = (each: number): number =>
    schedule.stops.parent[each] === NONE ? each : schedule.stops.parent[each];
  const all = Array.from({ length: schedule.trips.callCount[trip] }, (_, position) => position);
  return stop === NONE ? [] : all.filter((position) => stationOf(stopAt(schedule, trip, position)) === stationOf(stop));
}

/**
 * Where a rule's two trips may meet: at the stops that it names. Failing those, it is where one ends and the other
 * starts, or if their times forbid that, where a portion starts from a train that divides, or ends at one that it joins.
 */
function meetings(schedule: Schedule, rule: Transfer, trip: number, next: number): Coupling[] {
  const usual = endToStart(schedule, trip, next);
  const leaving = positionsAt(schedule, trip, rule.fromStop);
  const joining = positionsAt(schedule, next, rule.toStop);
  if (leaving.length + joining.length > 0) {
    const [leaveAts, joinAts] = [leaving.length > 0 ? leaving : [usual.leaveAt], joining.length > 0 ? joining : [0]];
    return leaveAts.flatMap((leaveAt) => joinAts.map((joinAt) => ({ ...usual, leaveAt, joinAt })));
  }
  if (isRideable(schedule, usual)) return [usual];
  const dividing = positionsAt(schedule, trip, stopAt(schedule, next, 0)).map((leaveAt) => ({ ...usual, leaveAt }));
  const joined = positionsAt(schedule, next, stopAt(schedule, trip, usual.leaveAt)).map((joinAt) => ({
    ...usual,
    joinAt,
  }));
  return [usual, ...dividing, ...joined];
}

function isRideable(schedule: Schedule, coupling: Coupling): boolean {
  const { trip, leaveAt, next, joinAt } = coupling;
  return (
    trip !== next && leaveAt > 0 && joinAt < schedule.trips.callCount[next] - 1 && waitSec(schedule, coupling) >= 0
  );
}

/** From each departure of a rule's first trip, onto the soonest of its second, for each service that that has. */
function* statedCouplings(schedule: Schedule, rule: Transfer, firstOfId: Int32Array): Generator<Coupling> {
  const { service } = schedule.trips;
  const places = meetings(schedule, rule, rule.fromTrip, rule.toTrip);
  for (let trip = rule.fromTrip; firstOfId[trip] === rule.fromTrip; trip++) {
    const soonest = new Map<number, Coupling>();
    for (let next = rule.toTrip; firstOfId[next] === rule.toTrip; next++) {
      for (const coupling of places.map((place) => ({ ...place, trip, next }))) {
        const best = soonest.get(service[next]);
        const isSooner = !best || waitSec(schedule, coupling) < waitSec(schedule, best);
        if (isSooner && isRideable(schedule, coupling)) soonest.set(service[next], coupling);
      }
    }
    yield* soonest.values();
  }
}

/** By trip, and then by next trip. What a rule says of two trips overrules their block. */
function couplingsOf(schedule: Schedule): Map<number, Map<number, Coupling & { isStated: boolean }>> {
  const firstOfId = firstOfEachId(schedule.trips);
  const rules = schedule.transfers.filter(({ fromTrip, toTrip }) => fromTrip !== NONE && toTrip !== NONE);
  const barred = new Set(
    rules.filter(({ kind }) => kind === 'must_alight').map((rule) => `${rule.fromTrip} ${rule.toTrip}`),
  );
  const couplings: ReturnType<typeof couplingsOf> = new Map();
  const add = (coupling: Coupling, isStated: boolean): void => {
    const { trip, next } = coupling;
    if (barred.has(`${firstOfId[trip]} ${firstOfId[next]}`)) return;
    couplings.set(trip, (couplings.get(trip) ?? new Map()).set(next, { ...coupling, isStated }));
  };
  for (const coupling of couplingsInBlocks(schedule)) add(coupling, false);
  for (const rule of rules.filter(({ kind }) => kind === 'stay_aboard')) {
    for (const coupling of statedCouplings(schedule, rule, firstOfId)) add(coupling, true);
  }
  return couplings;
}

/** Every series of two or more trips that a passenger can sit through. A block's ends when it is back on a route it has worked. */
export function throughTrips(schedule: Schedule): Part[][] {
  const { trips } = schedule;
  const couplings = couplingsOf(schedule);
  const series: Part[][] = [];

  const extend = (parts: Part[]): void => {
    const last = parts[parts.length - 1];
    for (const { leaveAt, next, joinAt, isStated } of couplings.get(last.trip)?.values() ?? []) {
      if (leaveAt <= last.fromPosition) continue;
      const onward = { ...wholeTrip(trips, next), fromPosition: joinAt };
      const longer = [...parts.slice(0, -1), { ...last, toPosition: leaveAt }, onward];
      series.push(longer);
      const goesOn = isStated || parts.every(({ trip }) => trips.route[trip] !== trips.route[next]);
      if (goesOn && longer.length < MAX_TRIPS) extend(longer);
    }
  };
  for (const trip of couplings.keys()) extend([wholeTrip(trips, trip)]);
  return series;
}
