import type { JourneyRide } from '../../routing/transit/request';
import type { Search } from '../search';
import { isInWindow, type Itinerary, liveArrival, liveDeparture, type Transit, transitItinerary } from './itinerary';
import { firstAfter, slackSec, standIns } from './runs';

function canSwap(rides: readonly JourneyRide[], index: number): boolean {
  return !rides[index].staysAboard && !rides[index + 1]?.staysAboard;
}

/** Keeps the last ride, and leaves as late as will still make it. */
function leavingLater(search: Search, transit: Transit, latestStart: number): JourneyRide[] {
  const rides = [...transit.rides];
  for (let i = rides.length - 2; i >= 0; i--) {
    const spareSec = slackSec(rides[i], rides[i + 1]);
    if (spareSec <= 0 || !canSwap(rides, i)) continue;
    const from = liveDeparture(rides[i]) + 1;
    const until = Math.min(liveDeparture(rides[i + 1]), i === 0 ? latestStart : Infinity);
    const later = standIns(search, transit, i, { from, until }).findLast((run) => slackSec(run, rides[i + 1]) >= 0);
    if (later) rides[i] = later;
  }
  return rides;
}

/** Keeps the first ride, and gets there as soon as it allows. */
function arrivingSooner(search: Search, transit: Transit): JourneyRide[] {
  const rides = [...transit.rides];
  for (let i = 1; i < rides.length; i++) {
    if (slackSec(rides[i - 1], rides[i]) <= 0 || !canSwap(rides, i)) continue;
    const span = { from: liveArrival(rides[i - 1]), until: liveDeparture(rides[i]) - 1 };
    const sooner = firstAfter(rides[i - 1], standIns(search, transit, i, span));
    if (sooner && liveArrival(sooner) < liveArrival(rides[i])) rides[i] = sooner;
  }
  return rides;
}

/**
 * A search from one moment takes the first bus, and then waits at the change. This moves such waits out of the
 * journey, where that costs no more and keeps it in the window.
 */
export function tightened(search: Search, itinerary: Itinerary): Itinerary {
  const { transit } = itinerary;
  if (!transit) return itinerary;
  const wasInWindow = isInWindow(search, itinerary);
  const latestStart = wasInWindow
    ? search.window.until + transit.access.seconds + transit.rides[0].changeSec
    : Infinity;
  const rides =
    search.timeType === 'depart' ? leavingLater(search, transit, latestStart) : arrivingSooner(search, transit);
  if (rides.every((ride, i) => ride === transit.rides[i])) return itinerary;
  const tight = transitItinerary(search, transit.access, rides, transit.egress);
  const isAsCheap = tight.isPriced === itinerary.isPriced && tight.pence <= itinerary.pence;
  return isAsCheap && isInWindow(search, tight) === wasInWindow ? tight : itinerary;
}
