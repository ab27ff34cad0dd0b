import type { Span } from '../../model/span';
import { PathList } from '../../routing/transit/paths';
import type { Paths, TransitJourney, WeighedRequest } from '../../routing/transit/request';
import { type Itinerary, transitItinerary } from '../itinerary';
import { STREET_MODES } from '../modes/modes';
import type { End, PlanRequest } from '../request';
import { Fan } from '../streets/fan';
import { type StreetLegMode, StreetPath } from '../streets/street-path';
import { StreetSearch } from '../streets/street-search';
import { HOUR_SEC, travelDayAt } from '../time';

/** Even in the small hours, a journey that leaves at the end of the window has this long to arrive. */
const LAST_JOURNEY_SEC = 3 * HOUR_SEC;

/** What one search of the timetable may use at each end. */
export interface Ends {
  /** At the end that the time asked for is at: the origin of a depart-at search. */
  near: readonly StreetLegMode[];
  far: readonly StreetLegMode[];
}

export type Goal = Partial<WeighedRequest<StreetPath>>;
/** One of the router's. */
export type Method = 'soonest' | 'best' | 'cheapest';

function isCar(mode: StreetLegMode): boolean {
  return mode === 'car' || mode === 'car_club';
}

/** Asks the router for one request's journeys, between the access and egress paths of the modes wanted. */
export class TransitSearch {
  readonly streets: Record<End, StreetSearch>;
  private readonly near: End;
  private readonly far: End;
  private readonly paths = new Map<string, Paths<StreetPath>[]>();
  readonly withBike: PlanRequest['filter'];

  constructor(readonly request: PlanRequest) {
    this.streets = {
      access: new StreetSearch(request, 'access', 'stops'),
      egress: new StreetSearch(request, 'egress', 'stops'),
    };
    [this.near, this.far] = request.timeType === 'depart' ? ['access', 'egress'] : ['egress', 'access'];
    this.withBike = { ...request.filter, withBike: true };
  }

  /** Always the same objects for one mode, as the router keeps its bounds by identity. */
  pathsBy(end: End, mode: StreetLegMode): Paths<StreetPath>[] {
    let paths = this.paths.get(`${end} ${mode}`);
    if (!paths) {
      const offered = STREET_MODES[mode].paths(this.streets[end]);
      const made = offered.filter((each) => each instanceof StreetPath && this.request.walker.canUse(each.stop));
      paths = offered.filter((each) => each instanceof Fan && !each.isEmpty) as Fan[];
      if (made.length > 0) paths.push(new PathList(made as StreetPath[]));
      this.paths.set(`${end} ${mode}`, paths);
    }
    return paths;
  }

  /** The latest arrival of a journey that leaves in a window, or the earliest departure: nobody spends a night on the way. */
  limitFor({ from, until }: Span): number {
    const { timeType, now, network } = this.request;
    const { timeZone } = network.schedule;
    if (timeType === 'depart') return Math.max(travelDayAt(timeZone, until).until, until + LAST_JOURNEY_SEC);
    return Math.max(now, Math.min(travelDayAt(timeZone, from).from, from - LAST_JOURNEY_SEC));
  }

  /**
   * The best journeys between the modes of two ends, least in cost first, from as many searches as it takes to keep
   * two rules. There is a car at one end at most. A bike that is not parked goes aboard, or stays at the first stop.
   */
  journeys(method: Method, { near, far }: Ends, goal: Goal): TransitJourney<StreetPath>[] {
    const { filter, parked, network } = this.request;
    const canStart =
      (end: End) =>
      (mode: StreetLegMode): boolean =>
        end === 'access' || mode !== 'cycle' || parked?.mode === 'cycle';
    const [nearModes, farModes] = [near.filter(canStart(this.near)), far.filter(canStart(this.far))];
    const carless = nearModes.filter((mode) => !isCar(mode));
    const found = farModes.some(isCar)
      ? [
          ...this.between(method, carless, farModes, { filter, ...goal }),
          ...this.between(method, nearModes.filter(isCar), farModes, {
            filter,
            admits: ({ mode }) => !isCar(mode),
            ...goal,
          }),
        ]
      : this.between(method, nearModes, farModes, { filter, ...goal });
    if (near.includes('cycle') && far.includes('cycle') && parked?.mode !== 'cycle' && network.stops.takesBikes) {
      found.push(...this.between(method, ['cycle'], ['cycle'], { ...goal, filter: this.withBike }));
    }
    return found.sort((a, b) => a.cost - b.cost);
  }

  requestFor(access: Paths<StreetPath>[], egress: Paths<StreetPath>[], goal: Goal): WeighedRequest<StreetPath> {
    const { timeType, time, window, filter, pricing, weights } = this.request;
    const windowSec = window.until - window.from + 1;
    return {
      timeType,
      time,
      windowSec,
      limit: this.limitFor(window),
      filter,
      pricing,
      weights,
      access,
      egress,
      ...goal,
    };
  }

  itineraryOf({ access, egress, rides }: TransitJourney<StreetPath>): Itinerary {
    return transitItinerary(this.request, access, rides(), egress);
  }

  private between(
    method: Method,
    near: readonly StreetLegMode[],
    far: readonly StreetLegMode[],
    goal: Goal,
  ): TransitJourney<StreetPath>[] {
    const nearPaths = near.flatMap((mode) => this.pathsBy(this.near, mode));
    if (nearPaths.length === 0) return [];
    const farPaths = far.flatMap((mode) => this.pathsBy(this.far, mode));
    if (farPaths.length === 0) return [];
    const [access, egress] = this.near === 'access' ? [nearPaths, farPaths] : [farPaths, nearPaths];
    return this.request.network.transit[method](this.requestFor(access, egress, goal));
  }
}
