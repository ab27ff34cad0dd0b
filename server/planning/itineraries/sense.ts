import { rideDistanceM } from '../../feeds/gtfs/ride-path';
import type { Ride } from '../../routing/transit/request';
import { CallRule } from '../../routing/transit/schedule';
import { isShortWalk, NEEDS, type StopLink } from '../links/stop-link';
import type { Search } from '../search';
import type { End } from '../stop-index';
import { HOUR_SEC, MINUTE_SEC } from '../time';
import { isPlain, type Itinerary, reachSec } from './itinerary';

/** A longer wait is a night on a bench. */
export const LONGEST_WAIT_SEC = 3 * HOUR_SEC;
/** DRT is for those who can't walk far, so only a walk this short makes it needless. */
const FEW_STEPS_SEC = 6 * MINUTE_SEC;
const LONG_WALK_SEC = 20 * MINUTE_SEC;

/**
 * Whether a link goes out of its way for a vehicle that a shorter link meets just as well. The router offers such
 * journeys because a shorter ride can be a few pence cheaper.
 */
function overshoots({ network }: Search, end: End, link: StopLink, ride: Ride, links: readonly StopLink[]): boolean {
  if (isShortWalk(link)) return false;
  const { trips, calls } = network.schedule;
  const first = trips.firstCall[ride.trip];
  const isShorter = (other: StopLink): boolean =>
    other.seconds < link.seconds &&
    (other.needs === link.needs ||
      (isShortWalk(other) && (link.needs !== NEEDS.drt || other.seconds <= FEW_STEPS_SEC)));
  const shorter = links.filter(isShorter);
  const [from, until, barred] =
    end === 'access'
      ? [0, ride.toPosition, CallRule.noPickup]
      : [ride.fromPosition + 1, trips.callCount[ride.trip], CallRule.noDropOff];
  for (let call = first + from; call < first + until; call++) {
    if (calls.rules[call] & barred) continue;
    const longerRideSec =
      end === 'access'
        ? calls.departSec[first + ride.fromPosition] - calls.departSec[call]
        : calls.arriveSec[call] - calls.arriveSec[first + ride.toPosition];
    const isAsGood = (other: StopLink): boolean =>
      other.stop === calls.stop[call] && other.seconds + longerRideSec < link.seconds && other.pence <= link.pence;
    if (shorter.some(isAsGood)) return true;
  }
  return false;
}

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
export function sensible(
  search: Search,
  itineraries: readonly Itinerary[],
  links: Record<End, StopLink[]>,
): Itinerary[] {
  const bearable = itineraries.filter(({ transit, longestWaitSec }) => {
    if (!transit || longestWaitSec > LONGEST_WAIT_SEC) return false;
    const { access, rides, egress } = transit;
    return (
      !overshoots(search, 'access', access, rides[0], links.access) &&
      !overshoots(search, 'egress', egress, rides[rides.length - 1], links.egress)
    );
  });
  const soonestSec = Math.min(...bearable.filter(isPlain).map((itinerary) => reachSec(search, itinerary)));
  return bearable.filter(
    (itinerary) => reachSec(search, itinerary) <= soonestSec || !isMostlyWalking(search, itinerary),
  );
}
