import { rideDistanceM } from '../../model/ride-path';
import type { Search } from '../search';
import { HOUR_SEC, MINUTE_SEC } from '../time';
import { isPlain, type Itinerary, reachSec } from './itinerary';

/** A longer wait is a night on a bench. */
export const LONGEST_WAIT_SEC = 3 * HOUR_SEC;
const LONG_WALK_SEC = 20 * MINUTE_SEC;

/** A long walk with a token ride in the middle of it. */
function isMostlyWalking({ network }: Search, { transit, walkSec }: Itinerary): boolean {
  if (!transit || walkSec <= LONG_WALK_SEC) return false;
  const hops = [...transit.access.passage.hops, ...transit.egress.passage.hops];
  const walkM = hops.reduce((sum, hop) => sum + (hop.mode === 'walk' ? hop.distanceM : 0), 0);
  const rideM = transit.rides.reduce(
    (sum, ride) => sum + rideDistanceM(network.schedule, ride.trip, ride.fromPosition, ride.toPosition),
    0,
  );
  return walkM > rideM;
}

/**
 * Leaves out what no traveller would call a journey, whatever else is on offer. One that is mostly walking stays if
 * nothing gets there as soon on foot and by public transport.
 */
export function sensible(search: Search, itineraries: readonly Itinerary[]): Itinerary[] {
  const bearable = itineraries.filter(({ longestWaitSec }) => longestWaitSec <= LONGEST_WAIT_SEC);
  const soonestSec = Math.min(...bearable.filter(isPlain).map((itinerary) => reachSec(search, itinerary)));
  return bearable.filter(
    (itinerary) => reachSec(search, itinerary) <= soonestSec || !isMostlyWalking(search, itinerary),
  );
}
