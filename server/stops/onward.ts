import type { Departure } from '@/lib/domain/stops/board';

import { membersOf } from '../model/groups';
import { isTrain, NONE } from '../model/schedule';
import type { Timetable } from '../routing/transit/timetable/timetable';
import { partsOf } from '../routing/transit/timetable/workings';
import { destinationAt, lastStopOf } from './boardings';

/**
 * The trains that one goes on as after a call, in whole or in part. One that goes back the way that it came takes
 * nobody further, and a bus's next trip is seldom anyone's way on.
 */
export function onwardTrains(
  { schedule, workings }: Timetable,
  trip: number,
  position: number,
  runs: (trip: number) => boolean,
): Departure['onward'] {
  const { trips, calls, stops, routes } = schedule;
  if (trip >= trips.count || !isTrain(routes[trips.route[trip]])) return [];
  const ownStops = calls.stop.subarray(trips.firstCall[trip], trips.firstCall[trip] + trips.callCount[trip]);
  const stationOf = (stop: number): number => (stops.parent[stop] === NONE ? stop : stops.parent[stop]);
  const isOwn = (stop: number): boolean => ownStops.some((own) => stationOf(own) === stationOf(stop));

  const couplings = [...membersOf(workings.byTrip, trip)]
    .map((working) => partsOf(workings, working))
    .filter((parts) => parts.length === 2 && parts[0].trip === trip && parts[0].toPosition > position)
    .filter(([, next]) => runs(next.trip) && !isOwn(lastStopOf(schedule, next.trip)));
  return couplings.map(([{ toPosition }, next]) => ({
    at: stops.name[ownStops[toPosition]],
    headsign: destinationAt(schedule, next.trip, next.fromPosition),
    divides: toPosition < ownStops.length - 1 || couplings.length > 1,
  }));
}
