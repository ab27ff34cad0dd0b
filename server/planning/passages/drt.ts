import type { LegPrice } from '@/lib/domain/journey/journey';
import type { Party } from '@/lib/domain/journey/party';
import type { NamedPoint } from '@/lib/domain/places/place';

import { priceOnDemandRide } from '../../fares/price-rides';
import { append } from '../../model/groups';
import type { OpenNetwork } from '../network';
import type { Search } from '../search';
import type { DrtWindow } from '../services/drt';
import type { End } from '../stop-index';
import { downToMinute, HOUR_SEC, LOOK_AHEAD_SEC, upToMinute } from '../time';
import { handiest, type Reached } from './nearby';
import { hopOf, type Passage, passageOf, secondsOfHops, type Stretch } from './passage';

/** A pickup can be this far from the time asked for: after a day's wait for a bus, and then the journey. */
const HORIZON_SEC = LOOK_AHEAD_SEC + 12 * HOUR_SEC;

export function drtPrice({ data, schedule }: OpenNetwork, window: DrtWindow, departAt: number, party: Party): LegPrice {
  const { trip, fromId, toId } = window;
  const ride = {
    feedId: trip.feedId,
    routeId: trip.route.id,
    fromId,
    toId,
    departAt,
    arriveAt: departAt + window.seconds,
  };
  return priceOnDemandRide(data.fares, schedule, ride, party);
}

/** Where a service could be met: at the door, or at a named stop a short walk away. */
function meetingPoints(search: Search, stretch: Stretch, end: End): Reached<NamedPoint>[] {
  const { drt } = search.network;
  const door = end === 'access' ? stretch.from : stretch.to;
  const stop = handiest(search, drt.stops, stretch, end);
  return [...(drt.serves(door) ? [{ place: door, walk: [] }] : []), ...(stop ? [stop] : [])];
}

function passagesBetween(search: Search, start: Reached<NamedPoint>, finish: Reached<NamedPoint>): Passage[] {
  const { network, window, context, party } = search;
  const ride = { from: start.place, to: finish.place };
  const route = search.route('drive', ride.from, ride.to);
  if (!route) return [];
  const span = {
    from: (window.from - HORIZON_SEC) * 1000,
    until: (window.until + HORIZON_SEC) * 1000,
    now: context.now,
  };
  const services = new Map<string, DrtWindow[]>();
  for (const open of network.drt.windows(ride.from, ride.to, route.seconds, span)) {
    append(services, [open.operator.id, open.trip.route.id, open.seconds].join(), open);
  }

  const walkSec = secondsOfHops(start.walk);
  return [...services.values()].map((windows) => {
    const [{ trip, operator, seconds }] = windows;
    const windowAt = (departAt: number): DrtWindow =>
      windows.find(({ until }) => until >= departAt * 1000) ?? windows[0];
    const service = {
      operator,
      routeId: trip.route.id,
      line: trip.route.name,
      price: (departAt: number) => drtPrice(network, windowAt(departAt), departAt, party),
      bookBy: (departAt: number) => network.drt.bookBy(windowAt(departAt), departAt * 1000) / 1000,
    };
    const hours = windows
      .map(({ from, until }) => ({
        from: upToMinute(from / 1000) - walkSec,
        until: downToMinute(until / 1000) - walkSec,
      }))
      .filter(({ from, until }) => from <= until);
    const hop = { ...hopOf('drt', ride, { seconds, distanceM: route.distanceM }), service };
    return passageOf('drt', [...start.walk, hop, ...finish.walk], hours);
  });
}

/** One passage for each service, door to door if it can be. */
export function byDrt(search: Search, stretch: Stretch): Passage[] {
  for (const start of meetingPoints(search, stretch, 'access')) {
    for (const finish of meetingPoints(search, stretch, 'egress')) {
      if (start.place === finish.place || !search.network.drt.connects(start.place, finish.place)) continue;
      const passages = passagesBetween(search, start, finish);
      if (passages.length > 0) return passages;
    }
  }
  return [];
}
