import { distanceM } from '@/lib/domain/geo';

import type { ParkAndRideSite } from '../../model/services';
import { walkLimit } from '../../routing/streets/footpaths';
import { drive } from '../passages/own-means';
import { hopOf, passageOf, unlessThere } from '../passages/passage';
import type { Search } from '../search';
import type { End } from '../stop-index';
import { isInReach, type Reach } from './hubs';
import { type StopLink, stopLink } from './stop-link';
import { worthWalkingTo } from './walk-links';

const MOST_SITES = 3;
const CAR_PARK_WALK_M = 500;

function linksVia(search: Search, end: End, site: ParkAndRideSite): StopLink[] {
  const { streets, stops, data } = search.network;
  const isFirst = end === 'access';
  const car = isFirst ? drive(search, search.from, site) : drive(search, site, search.to);
  if (!car) return [];
  const limit = walkLimit(CAR_PARK_WALK_M);
  const walks = isFirst
    ? streets.fromPoint('walk', site, data.stopSites, limit)
    : streets.toPoint('walk', data.stopSites, site, limit);
  return worthWalkingTo(search, end, walks, 0).map((trip) => {
    const stop = stops.point(trip.site);
    const walk = unlessThere(hopOf('walk', isFirst ? { from: site, to: stop } : { from: stop, to: site }, trip));
    return stopLink(search, end, trip.site, passageOf('car', isFirst ? [car, ...walk] : [...walk, car]));
  });
}

/** By the traveller's own car to a park-and-ride site, or home from one. */
export function parkAndRideLinks(search: Search, end: End, reach: Reach): StopLink[] {
  const [here, beyond] = end === 'access' ? [search.from, search.to] : [search.to, search.from];
  return search.network.data.services.parkAndRide
    .map((site) => ({ site, hereM: distanceM(here, site), beyondM: distanceM(site, beyond) }))
    .filter(({ hereM, beyondM }) => isInReach(search, reach, hereM, beyondM))
    .sort((a, b) => a.hereM + a.beyondM - b.hereM - b.beyondM)
    .slice(0, MOST_SITES)
    .flatMap(({ site }) => linksVia(search, end, site));
}
