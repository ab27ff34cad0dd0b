import type { JourneyRide } from '../../routing/transit/request';
import type { Search } from '../search';
import { HOUR_SEC, MINUTE_SEC } from '../time';
import { durationSec, isInWindow, type Itinerary, liveDeparture, transitItinerary } from './itinerary';
import { firstAfter, standIns } from './runs';

/** A later departure that takes this much longer is no longer the same way of going. */
const MOST_EXTRA_SEC = 45 * MINUTE_SEC;

/** The same stops and lines as `model`, at each time in the window. */
export function otherDepartures(search: Search, model: Itinerary): Itinerary[] {
  const { window, timeType } = search;
  const { transit } = model;
  if (!transit || transit.rides.some((ride) => ride.staysAboard)) return [];
  const { access, rides, egress } = transit;
  const longestSec = durationSec(model) + MOST_EXTRA_SEC;
  const span =
    timeType === 'depart'
      ? { from: window.from, until: window.until + longestSec + HOUR_SEC }
      : { from: window.from - longestSec, until: window.until };
  const [starts, ...onward] = rides.map((_, index) => standIns(search, transit, index, span));

  // Where two starts make the same connection, the later replaces the earlier.
  const byLastRide = new Map<JourneyRide, JourneyRide[]>();
  for (const start of starts) {
    const chain = [start];
    for (const runs of onward) {
      const run = firstAfter(chain[chain.length - 1], runs);
      if (!run) break;
      chain.push(run);
    }
    if (chain.length === rides.length) byLastRide.set(chain[chain.length - 1], chain);
  }
  return [...byLastRide.values()]
    .filter(([ride]) => liveDeparture(ride) - ride.changeSec - access.seconds <= window.until)
    .map((chain) => transitItinerary(search, access, chain, egress))
    .filter((itinerary) => isInWindow(search, itinerary) && durationSec(itinerary) <= longestSec);
}
