import type { JourneyRide, Ride } from '../../routing/transit/request';
import { Allowed } from '../../routing/transit/schedule';
import type { LiveRuns } from '../../routing/transit/live';
import { NEEDS } from '../links/stop-link';
import type { Network } from '../network';
import type { Search } from '../search';
import { HOUR_SEC, MINUTE_SEC, type Span } from '../time';
import { durationSec, isInWindow, type Itinerary, liveArrival, liveDeparture, transitItinerary } from './itinerary';
import { courseOf, lineOf } from './likeness';

/** A later departure that takes this much longer is no longer the same way of going. */
const MOST_EXTRA_SEC = 45 * MINUTE_SEC;
/** Other trips than those that the router chose may not share their timed connection. */
const LEAST_CHANGE_SEC = 2 * MINUTE_SEC;

/** Every run between the same two stops that a traveller would take for the same, in order of live departure. */
export function runsLike({ schedule, stops, transit }: Network, ride: Ride, span: Span, live?: LiveRuns): Ride[] {
  const { fromStop, toStop } = ride;
  const [line, course] = [lineOf(schedule, ride), courseOf(schedule, ride)];
  return stops
    .routesBetween(fromStop, toStop)
    .flatMap((route) => transit.ridesBetween({ route, fromStop, toStop, ...span, live }))
    .filter((run) => lineOf(schedule, run) === line || courseOf(schedule, run) === course)
    .sort((a, b) => liveDeparture(a) - liveDeparture(b));
}

/** Of the runs that leave at or after a time, the one that arrives first. */
function firstToArrive(runs: readonly Ride[], readyAt: number): Ride | undefined {
  let best: Ride | undefined;
  for (const run of runs) {
    if (liveDeparture(run) >= readyAt && (!best || liveArrival(run) < liveArrival(best))) best = run;
  }
  return best;
}

/** The same stops and lines as `model`, at each time in the window. */
export function otherDepartures(search: Search, model: Itinerary): Itinerary[] {
  const { network, window, timeType, context } = search;
  if (!model.transit || model.transit.rides.some((ride) => ride.staysAboard)) return [];
  const { access, rides, egress } = model.transit;
  const longestSec = durationSec(model) + MOST_EXTRA_SEC;
  const span =
    timeType === 'depart'
      ? { from: window.from, until: window.until + longestSec + HOUR_SEC }
      : { from: window.from - longestSec, until: window.until };
  const takesUs = ({ trip }: Ride): boolean =>
    egress.needs !== NEEDS.cycle || network.schedule.trips.bikes[trip] === Allowed.yes;
  const [starts, ...onward] = rides.map((ride) => runsLike(network, ride, span, context.live).filter(takesUs));

  // Where two starts make the same connection, the later replaces the earlier.
  const byLastRide = new Map<Ride, JourneyRide[]>();
  for (const start of starts) {
    const chain: JourneyRide[] = [{ ...start, staysAboard: false, walkSec: 0, changeSec: rides[0].changeSec }];
    let run: Ride | undefined = start;
    for (let i = 1; run && i < rides.length; i++) {
      const { walkSec } = rides[i];
      const changeSec = Math.max(rides[i].changeSec, LEAST_CHANGE_SEC);
      run = firstToArrive(onward[i - 1], liveArrival(run) + walkSec + changeSec);
      if (run) chain.push({ ...run, staysAboard: false, walkSec, changeSec });
    }
    if (run) byLastRide.set(run, chain);
  }
  const isNearWindow = ([ride]: JourneyRide[]): boolean =>
    liveDeparture(ride) - ride.changeSec - access.seconds <= window.until;
  return [...byLastRide.values()]
    .filter(isNearWindow)
    .map((chain) => transitItinerary(search, access, chain, egress))
    .filter((itinerary) => isInWindow(search, itinerary) && durationSec(itinerary) <= longestSec);
}
