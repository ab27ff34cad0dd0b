import { PathList } from '../../routing/transit/paths';
import { sitesNear } from '../../routing/streets/sites';
import { COST } from '../cost';
import { type Itinerary, rankOf } from '../itinerary';
import { AT_SITE_M } from '../modes/parking';
import type { PlanRequest } from '../request';
import { departuresOf } from '../transit/departures';
import type { TransitSearch } from '../transit/transit-search';
import { type Way, waysOf } from '../ways';
import { waysFor } from '../ways-for';

/** One departure of a way, and the request that found it. */
export interface Half {
  request: PlanRequest;
  itinerary: Itinerary;
  way?: Way;
}

function halvesOf(request: PlanRequest, ways: readonly Way[]): Half[] {
  return ways.flatMap((way) => way.departures.map((itinerary) => ({ request, itinerary, way })));
}

/** Every departure of the ways that some journeys stand for. */
export function filledOut(search: TransitSearch, models: readonly Itinerary[]): Half[] {
  const ways = waysOf(search.request, models, (model) => departuresOf(search, model));
  return halvesOf(search.request, ways);
}

/** Whoever would pay to park at the end of a drive is owed the best park and ride, even where a train beats both. */
function parkAndRide(search: TransitSearch, halves: readonly Half[]): Half[] {
  const { request } = search;
  const { data, parking, transit } = request.network;
  const drives = halves.map(({ itinerary }) => itinerary).filter(({ access }) => access.mode === 'car');
  const allTheWay = drives.find(({ egress }) => !egress);
  if (!allTheWay || drives.length > 1 || request.filter.modes.length === 0 || !parking.carParkAt(request.to)) return [];

  const stops = data.services.parkAndRide.flatMap((site) => sitesNear(data.stopSites, site, AT_SITE_M));
  const access = search.pathsBy('access', 'car').flatMap((paths) => stops.flatMap((stop) => paths.at(stop)));
  const goal = { maxCost: COST.slack(rankOf(request, allTheWay)) };
  const found = transit.best(search.requestFor([new PathList(access)], search.pathsBy('egress', 'walk'), goal));
  return filledOut(
    search,
    found.slice(0, 1).map((journey) => search.itineraryOf(journey)),
  );
}

/** All that a search lists. A drive or a taxi that a train beats one way may be the only way back, so those stay too. */
export function halvesFor(search: TransitSearch): Half[] {
  const { request } = search;
  const { ways, direct } = waysFor(search);
  const halves = halvesOf(request, ways);
  for (const itinerary of direct) {
    if (!halves.some((half) => half.itinerary.lines === itinerary.lines)) halves.push({ request, itinerary });
  }
  return [...halves, ...parkAndRide(search, halves)];
}
