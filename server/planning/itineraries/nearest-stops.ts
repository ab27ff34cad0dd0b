import { partySize } from '@/lib/domain/journey/party';

import type { JourneyRide } from '../../routing/transit/request';
import { isShortWalk, NEEDS, type StopLink } from '../links/stop-link';
import type { Search } from '../search';
import type { End } from '../stop-index';
import { FEW_STEPS_SEC, MINUTE_SEC } from '../time';
import { durationSec, type Itinerary, liveDeparture, type Transit, transitItinerary } from './itinerary';

/** A head, for going out of one's way at all, and for each minute of it. Less is a token saving. */
const WORTH_A_DETOUR_PENCE = 50;
const WORTH_A_MINUTE_PENCE = 10;
/** How far a run's delay at one stop may be from its delay at another. */
const DRIFT_SEC = 30 * MINUTE_SEC;

/** DRT is for those who can't walk far, so only a few steps make it needless. */
function canReplace(other: StopLink, link: StopLink): boolean {
  if (other.seconds >= link.seconds) return false;
  return (
    other.needs === link.needs || (isShortWalk(other) && (link.needs !== NEEDS.drt || other.seconds <= FEW_STEPS_SEC))
  );
}

/** The shorter link that meets the same vehicle at another of its stops, and saves most time by it. */
function shortcut(
  { network }: Search,
  end: End,
  link: StopLink,
  ride: JourneyRide,
  links: readonly StopLink[],
): StopLink | null {
  const { trips, calls } = network.schedule;
  const first = trips.firstCall[ride.trip];
  const shorter = links.filter((other) => canReplace(other, link));
  const [from, until] = end === 'access' ? [0, ride.toPosition] : [ride.fromPosition + 1, trips.callCount[ride.trip]];
  let [best, bestSec]: [StopLink | null, number] = [null, link.seconds];
  for (let call = first + from; shorter.length > 0 && call < first + until; call++) {
    const longerRideSec =
      end === 'access'
        ? calls.departSec[first + ride.fromPosition] - calls.departSec[call]
        : calls.arriveSec[call] - calls.arriveSec[first + ride.toPosition];
    for (const other of shorter) {
      if (other.stop === calls.stop[call] && other.seconds + longerRideSec < bestSec)
        [best, bestSec] = [other, other.seconds + longerRideSec];
    }
  }
  return best;
}

function byShortcut(search: Search, transit: Transit, end: End, links: readonly StopLink[]): Itinerary | null {
  const index = end === 'access' ? 0 : transit.rides.length - 1;
  const ride = transit.rides[index];
  const link = shortcut(search, end, transit[end], ride, links);
  if (!link) return null;
  const { schedule, transit: router } = search.network;
  const marginSec = transit[end].seconds + ride.arriveAt - ride.departAt + DRIFT_SEC;
  const run = router
    .ridesBetween({
      route: schedule.trips.route[ride.trip],
      fromStop: end === 'access' ? link.stop : ride.fromStop,
      toStop: end === 'access' ? ride.toStop : link.stop,
      from: liveDeparture(ride) - marginSec,
      until: liveDeparture(ride) + marginSec,
      live: search.context.live,
    })
    .find(
      (other) =>
        other.trip === ride.trip &&
        (end === 'access' ? other.arriveAt === ride.arriveAt : other.departAt === ride.departAt),
    );
  if (!run) return null;
  const rides = transit.rides.with(index, {
    ...ride,
    ...run,
    changeSec: end === 'access' && link.vehicles === 0 ? 0 : ride.changeSec,
  });
  return end === 'access'
    ? transitItinerary(search, link, rides, transit.egress)
    : transitItinerary(search, transit.access, rides, link);
}

/**
 * The router will walk or cycle on to another stop of the same bus, to save a fare stage. This joins and leaves each
 * end's vehicle where that is quickest, unless the saving is a real one.
 */
export function atNearestStops(search: Search, found: Itinerary, links: Record<End, StopLink[]>): Itinerary {
  return (['access', 'egress'] as const).reduce((itinerary, end) => {
    const other = itinerary.transit && byShortcut(search, itinerary.transit, end, links[end]);
    if (!other || other.departAt < itinerary.departAt || other.arriveAt > itinerary.arriveAt) return itinerary;
    const savedMin = (durationSec(itinerary) - durationSec(other)) / MINUTE_SEC;
    const tokenPence = partySize(search.party) * Math.max(WORTH_A_DETOUR_PENCE, WORTH_A_MINUTE_PENCE * savedMin);
    return (other.isPriced || !itinerary.isPriced) && other.pence - itinerary.pence <= tokenPence ? other : itinerary;
  }, found);
}
