import type { Route } from '../../model/schedule';
import { COST } from '../cost';
import { directItineraries } from '../direct';
import { isInWindow, type Itinerary } from '../itinerary';
import type { OpenNetwork } from '../network';
import { type PlanningContext, type PlanQuery, PlanRequest } from '../request';
import type { StreetLegMode, StreetPath } from '../streets/street-path';
import { WINDOW_SEC } from '../time';
import { modelsOf } from '../transit/itineraries';
import { TransitSearch } from '../transit/transit-search';
import { filledOut, type Half, halvesFor } from './halves';
import { isKept, vehiclesAfter } from './kept';

function routesOf({ schedule }: OpenNetwork, { rides }: Itinerary): Route[] {
  return rides.map(({ trip }) => schedule.routes[schedule.trips.route[trip]]);
}

/** Finds the ways back for ways out. Most share one whole search, and the rest get a narrow one. */
export class WaysBack {
  /** For whoever has no vehicle with them. */
  private readonly search: TransitSearch;

  constructor(
    private readonly network: OpenNetwork,
    private readonly query: PlanQuery,
    private readonly context: PlanningContext,
  ) {
    const modes = query.modes.filter((mode) => !isKept(mode));
    this.search = new TransitSearch(new PlanRequest(network, { ...query, modes }, context));
  }

  /** Those for ways out that take no vehicle. */
  withoutVehicle(outs: readonly Itinerary[]): Half[] {
    const { search, network } = this;
    const backs = halvesFor(search);
    const sellersOf = (itinerary: Itinerary): string =>
      [...new Set(routesOf(network, itinerary).map(({ agency, mode }) => `${agency} ${mode}`))].sort().join();
    const isOnFoot = ({ needs, rides }: Itinerary): boolean => needs === 0 && rides.length > 0;
    const listed = backs.map(({ itinerary }) => itinerary);
    const covered = new Set(listed.filter((back) => isOnFoot(back) && isInWindow(search.request, back)).map(sellersOf));

    // A return or a day ticket can make the cheapest outing of a way back that was too dear or slow to list by itself.
    const searched = new Set<string>();
    for (const out of outs.filter(isOnFoot)) {
      const modes = [...new Set(routesOf(network, out).map(({ mode }) => mode))].sort();
      if (covered.has(sellersOf(out)) || searched.has(modes.join())) continue;
      searched.add(modes.join());
      const isWanted = (back: Itinerary): boolean => !covered.has(sellersOf(back));
      const found = this.mirrorsOf(search, out, { ...search.request.filter, modes }).filter(isWanted);
      const best = found.filter((back, at) => at === found.findIndex((each) => sellersOf(each) === sellersOf(back)));
      for (const model of best) {
        backs.push(...filledOut(search, [model]));
        covered.add(sellersOf(model));
      }
    }
    return backs;
  }

  /** Those that fetch or bring back the vehicles of a way out. */
  withVehiclesOf(out: Itinerary): Half[] {
    const modes = out.egress ? this.query.modes : [out.access.mode];
    const query = { ...this.query, ...vehiclesAfter(out), modes };
    const request = new PlanRequest(this.network, query, this.context);
    if (!out.egress) return directItineraries(request).map((itinerary) => ({ request, itinerary }));
    const search = new TransitSearch(request);
    return filledOut(search, this.mirrorsOf(search, out, request.filter));
  }

  /** The ways that start as a way out ends, and end as it starts, and are not far worse than it. */
  private mirrorsOf(search: TransitSearch, out: Itinerary, filter: PlanRequest['filter']): Itinerary[] {
    const modesLike = (path: StreetPath | null): StreetLegMode[] =>
      path && isKept(path.mode) ? [path.mode] : [...new Set(['walk' as const, path?.mode ?? 'walk'])];
    const [first, last] = [modesLike(out.egress), modesLike(out.access)];
    const ends = this.query.timeType === 'depart' ? { near: first, far: last } : { near: last, far: first };
    const maxCost = COST.slack(COST.slack(out.cost)) + COST.waitAtDoor * WINDOW_SEC;
    return modelsOf(search, ends, { filter, maxCost, slack: COST.slack });
  }
}
