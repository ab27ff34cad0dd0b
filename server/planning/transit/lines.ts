import { isTrain, type Schedule } from '../../model/schedule';
import type { Ride } from '../../routing/transit/request';

// To a traveller, two rides are the same way of going if they share either their line or their course.

/** A bus or tram is known by its number. One operator's trains are all "the train". */
export function lineOf({ routes, agencies }: Schedule, routeIndex: number): string {
  const route = routes[routeIndex];
  return `${agencies[route.agency].operatorId}/${isTrain(route) ? '' : route.name}`;
}

/** Shared by one operator's buses, of any number, that call at the same stops all the way. */
export function courseOf(schedule: Schedule, ride: Ride): string {
  const { trips, routes, calls } = schedule;
  const route = routes[trips.route[ride.trip]];
  if (isTrain(route)) return lineOf(schedule, trips.route[ride.trip]);
  const first = trips.firstCall[ride.trip];
  let hash = 0;
  for (let position = ride.fromPosition; position <= ride.toPosition; position++) {
    hash = (Math.imul(hash, 65_599) + calls.stop[first + position]) | 0;
  }
  return `${route.agency}/${route.mode}/${hash}`;
}

/** Whether one ride could stand in for another, on the same card. */
export function isLike(schedule: Schedule, a: Ride, b: Ride): boolean {
  const { route } = schedule.trips;
  return (
    lineOf(schedule, route[a.trip]) === lineOf(schedule, route[b.trip]) ||
    courseOf(schedule, a) === courseOf(schedule, b)
  );
}
