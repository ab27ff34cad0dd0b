import { walkLimit } from '../../routing/streets/footpaths';
import type { TravelLimit } from '../../routing/streets/street-route';
import type { SiteTrip } from '../../routing/streets/street-router';
import { LONGEST_WALK_SEC } from '../passages/own-means';
import { hopOf, passageOf, SHORT_WALK_M, unlessThere } from '../passages/passage';
import type { Search } from '../search';
import type { End } from '../stop-index';
import { type StopLink, stopLink, stretchAt } from './stop-link';

const WELL_SERVED_STOPS = 12;
/** Where a place is well served, nobody needs to walk further, except to a station. */
const TOWN_WALK_M = 1200;
/** With fewer in reach, the stops that looked near are across a river or a railway. */
const FEWEST_TOWN_STOPS = 6;
const STATION_WALK_M = 2000;
const MOST_STATIONS = 3;

export function isWellServed(search: Search, end: End): boolean {
  return search.stopsAtHand(end) >= WELL_SERVED_STOPS;
}

function stopsWithin(search: Search, end: End, limit: TravelLimit): SiteTrip[] {
  const { streets, data } = search.network;
  return end === 'access'
    ? streets.fromPoint('walk', search.from, data.stopSites, limit)
    : streets.toPoint('walk', data.stopSites, search.to, limit);
}

function stationsWithin(search: Search, end: End, limitM: number): SiteTrip[] {
  const crowM = search.stopDistancesM(end);
  const near = search.network.stops.stations
    .filter((stop) => crowM[stop] <= limitM)
    .sort((a, b) => crowM[a] - crowM[b]);
  return near.slice(0, MOST_STATIONS).flatMap((site) => {
    const { from, to } = stretchAt(search, end, site);
    const route = search.route('walk', from, to);
    return route && route.distanceM <= limitM ? [{ site, seconds: route.seconds, distanceM: route.distanceM }] : [];
  });
}

function walkableStops(search: Search, end: End): SiteTrip[] {
  if (!search.modes.has('walk')) return stopsWithin(search, end, walkLimit(SHORT_WALK_M));
  const inTown = isWellServed(search, end) ? stopsWithin(search, end, walkLimit(TOWN_WALK_M)) : [];
  if (inTown.length < FEWEST_TOWN_STOPS) return stopsWithin(search, end, { maxSeconds: LONGEST_WALK_SEC });
  return [...inTown, ...stationsWithin(search, end, STATION_WALK_M).filter(({ distanceM }) => distanceM > TOWN_WALK_M)];
}

/** Every stop within `everyM`, and each further one that is the nearest for some service. Nearest first. */
export function worthWalkingTo({ network }: Search, end: End, walks: SiteTrip[], everyM: number): SiteTrip[] {
  const served = new Set<number>();
  return walks
    .sort((a, b) => a.seconds - b.seconds || a.site - b.site)
    .filter(({ site, distanceM }) => {
      const patterns = network.stops.patternsAt(site, end);
      const isWorthIt = patterns.some((pattern) => distanceM <= everyM || !served.has(pattern));
      for (const pattern of patterns) served.add(pattern);
      return isWorthIt;
    });
}

export function walkLinks(search: Search, end: End): StopLink[] {
  return worthWalkingTo(search, end, walkableStops(search, end), SHORT_WALK_M).map((trip) => {
    const walk = unlessThere(hopOf('walk', stretchAt(search, end, trip.site), trip));
    return stopLink(search, end, trip.site, passageOf('walk', walk));
  });
}
