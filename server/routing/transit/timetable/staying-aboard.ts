import { haversineM } from '@/lib/domain/geo';

import { append } from '../../../model/groups';
import { NONE, type Schedule } from '../../../model/schedule';

// A block only says that one vehicle works the trips. Passengers stay on it if it neither moves far nor stands long.
const MAX_LAYOVER_SEC = 20 * 60;
const MAX_SHUNT_M = 150;

const MAX_TRIPS = 3;

function endSec({ trips, calls }: Schedule, trip: number): number {
  return trips.startSec[trip] + calls.arriveSec[trips.firstCall[trip] + trips.callCount[trip] - 1];
}

function startsWhereEnds({ trips, calls, stops }: Schedule, next: number, trip: number): boolean {
  const end = calls.stop[trips.firstCall[trip] + trips.callCount[trip] - 1];
  const start = calls.stop[trips.firstCall[next]];
  return haversineM(stops.lat[end], stops.lon[end], stops.lat[start], stops.lon[start]) <= MAX_SHUNT_M;
}

function* pairsInBlocks(schedule: Schedule): Generator<[number, number]> {
  const { trips } = schedule;
  const blocks = new Map<number, number[]>();
  trips.block.forEach((block, trip) => block !== NONE && append(blocks, block, trip));

  for (const block of blocks.values()) {
    block.sort((a, b) => trips.startSec[a] - trips.startSec[b]);
    for (const [index, trip] of block.entries()) {
      // A block's trips may run on different days, so any before the next on this one's own days may follow it.
      for (let later = index + 1; later < block.length; later++) {
        const next = block[later];
        if (trips.startSec[next] > endSec(schedule, trip) + MAX_LAYOVER_SEC) break;
        if (startsWhereEnds(schedule, next, trip)) yield [trip, next];
        if (trips.service[next] === trips.service[trip]) break;
      }
    }
  }
}

function continuations(schedule: Schedule): Map<number, Set<number>> {
  const nextTrips = new Map<number, Set<number>>();
  const link = (trip: number, next: number): void => {
    if (trip === next || schedule.trips.startSec[next] < endSec(schedule, trip)) return;
    nextTrips.set(trip, (nextTrips.get(trip) ?? new Set<number>()).add(next));
  };

  for (const [trip, next] of pairsInBlocks(schedule)) link(trip, next);
  for (const { kind, fromTrip, toTrip } of schedule.transfers) {
    if (fromTrip === NONE || toTrip === NONE) continue;
    if (kind === 'stay_aboard') link(fromTrip, toTrip);
    if (kind === 'must_alight') nextTrips.get(fromTrip)?.delete(toTrip);
  }
  return nextTrips;
}

/** Every series of two or more trips that a passenger can sit through. One ends when it is back on a route it has worked. */
export function throughTrips(schedule: Schedule): number[][] {
  const { route } = schedule.trips;
  const nextTrips = continuations(schedule);
  const series: number[][] = [];

  const extend = (parts: number[]): void => {
    for (const next of nextTrips.get(parts[parts.length - 1]) ?? []) {
      const longer = [...parts, next];
      series.push(longer);
      if (longer.length < MAX_TRIPS && parts.every((trip) => route[trip] !== route[next])) extend(longer);
    }
  };
  for (const trip of nextTrips.keys()) extend([trip]);
  return series;
}
