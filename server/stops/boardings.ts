import { membersOf } from '../model/groups';
import { CallRule, headsignAt, NONE, type Schedule } from '../model/schedule';
import type { Timetable } from '../routing/transit/timetable/timetable';

/** Trips of one route that can be boarded at a stop, each at the same position among its calls. */
export interface Boarding {
  trips: Int32Array;
  position: number;
}

export function canBoard({ trips, calls }: Schedule, trip: number, position: number): boolean {
  return position < trips.callCount[trip] - 1 && !(calls.rules[trips.firstCall[trip] + position] & CallRule.noPickup);
}

/** Reads the router's own index, so that boards take no memory of their own. */
export function boardingsAt(timetable: Timetable, stop: number): Boarding[] {
  const { schedule, nodes, forward, patterns, workings } = timetable;
  const calls = [...membersOf(nodes.byStop, stop)].flatMap((node) => [...membersOf(forward.boardings, node)]);
  return calls.flatMap((call) => {
    const pattern = patterns.ofCall[call];
    // Each trip of a through working has a working of its own too.
    if (patterns.route[pattern] === NONE) return [];
    const [from, to] = [pattern, pattern + 1].map((each) => workings.firstTrip[patterns.firstWorking[each]]);
    const boarding = { trips: workings.trip.subarray(from, to), position: call - patterns.firstCall[pattern] };
    return canBoard(schedule, boarding.trips[0], boarding.position) ? [boarding] : [];
  });
}

export function lastStopOf({ trips, calls }: Schedule, trip: number): number {
  return calls.stop[trips.firstCall[trip] + trips.callCount[trip] - 1];
}

export function destinationAt(schedule: Schedule, trip: number, position: number): string {
  return headsignAt(schedule, trip, position) ?? schedule.stops.name[lastStopOf(schedule, trip)];
}
