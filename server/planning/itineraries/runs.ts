import type { LiveRuns } from '../../model/live';
import { Allowed } from '../../model/schedule';
import type { JourneyRide, Ride } from '../../routing/transit/request';
import { NEEDS } from '../links/stop-link';
import type { OpenNetwork } from '../network';
import type { Search } from '../search';
import { MINUTE_SEC, type Span } from '../time';
import { liveArrival, liveDeparture, type Transit } from './itinerary';
import { courseOf, lineOf } from './likeness';

/** Other trips than those that the router chose may not share their timed connection. */
const LEAST_CHANGE_SEC = 2 * MINUTE_SEC;

/** Every run between the same two stops that a traveller would take for the same, in order of live departure. */
export function runsLike({ schedule, stops, transit }: OpenNetwork, ride: Ride, span: Span, live?: LiveRuns): Ride[] {
  const { fromStop, toStop } = ride;
  const [line, course] = [lineOf(schedule, ride), courseOf(schedule, ride)];
  return stops
    .routesBetween(fromStop, toStop)
    .flatMap((route) => transit.ridesBetween({ route, fromStop, toStop, from: span.from, until: span.until, live }))
    .filter((run) => lineOf(schedule, run) === line || courseOf(schedule, run) === course)
    .sort((a, b) => liveDeparture(a) - liveDeparture(b));
}

/** The runs that could stand in for one ride of a journey. */
export function standIns(
  { network, context }: Search,
  { rides, egress }: Transit,
  index: number,
  span: Span,
): JourneyRide[] {
  const { walkSec } = rides[index];
  const changeSec = Math.max(rides[index].changeSec, index > 0 ? LEAST_CHANGE_SEC : 0);
  return runsLike(network, rides[index], span, context.live)
    .filter(({ trip }) => egress.needs !== NEEDS.cycle || network.schedule.trips.bikes[trip] === Allowed.yes)
    .map((run) => Object.assign(run, { staysAboard: false, walkSec, changeSec }));
}

/** The time to spare in changing from one ride to the next. */
export function slackSec(before: Ride, ride: JourneyRide): number {
  return liveDeparture(ride) - liveArrival(before) - ride.walkSec - Math.max(ride.changeSec, LEAST_CHANGE_SEC);
}

/** Of the runs that can be caught after a ride, the one that arrives first. */
export function firstAfter(before: Ride, runs: readonly JourneyRide[]): JourneyRide | undefined {
  let best: JourneyRide | undefined;
  for (const run of runs) {
    if (slackSec(before, run) >= 0 && (!best || liveArrival(run) < liveArrival(best))) best = run;
  }
  return best;
}
