import { knownDelay, type LiveRuns, runKey } from '../../model/live';
import type { Schedule } from '../../model/schedule';
import { serviceDayStart } from '../../model/service-day';
import type { Pricing } from './pricing';
import type { Ride } from './request';
import type { Runs } from './runs/runs';
import type { Timetable } from './timetable/timetable';
import { partsBetween } from './timetable/workings';

/** One vehicle's part in a journey, with time running forwards. Positions count from 0 along the whole working. */
export interface Hop {
  working: number;
  day: number;
  from: number;
  to: number;
}

export function hopOf(runs: Runs, run: number, fromCall: number, toCall: number): Hop {
  const { firstCall, ofCall } = runs.timetable.patterns;
  const first = firstCall[ofCall[fromCall]];
  const last = firstCall[ofCall[fromCall] + 1] - 1;
  const from = runs.sign > 0 ? fromCall - first : last - toCall;
  return { working: runs.working[run], day: runs.day[run], from, to: from + toCall - fromCall };
}

function rideOn(
  schedule: Schedule,
  trip: number,
  day: number,
  fromPosition: number,
  toPosition: number,
  live?: LiveRuns,
): Ride {
  const { trips, calls } = schedule;
  const start = serviceDayStart(schedule.timeZone, day) + trips.startSec[trip];
  const first = trips.firstCall[trip];
  const run = live?.get(runKey(trip, day));
  return {
    trip,
    day,
    fromPosition,
    toPosition,
    fromStop: calls.stop[first + fromPosition],
    toStop: calls.stop[first + toPosition],
    departAt: start + calls.departSec[first + fromPosition],
    arriveAt: start + calls.arriveSec[first + toPosition],
    departDelaySec: knownDelay(run?.departDelaySec[fromPosition]),
    arriveDelaySec: knownDelay(run?.arriveDelaySec[toPosition]),
  };
}

/** A ride for each trip of the hop. */
export function ridesOf({ schedule, workings }: Timetable, { working, day, from, to }: Hop, live?: LiveRuns): Ride[] {
  return partsBetween(workings, working, from, to).map(({ trip, fromPosition, toPosition }) =>
    rideOn(schedule, trip, day, fromPosition, toPosition, live),
  );
}

/** The basket after a hop, whose rides are added in the order in which the search meets them. */
export function basketAfter({ timetable, sign }: Runs, pricing: Pricing, basket: number, hop: Hop): number {
  const rides = ridesOf(timetable, hop);
  for (const { trip, fromPosition, toPosition, departAt, arriveAt } of sign > 0 ? rides : rides.reverse()) {
    basket = pricing.add(basket, trip, fromPosition, toPosition, departAt, arriveAt);
  }
  return basket;
}
