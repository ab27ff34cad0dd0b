import type { Span } from '../../model/span';
import type { TransitJourney, TransitRequest } from '../../routing/transit/request';
import { type Itinerary, transitItinerary } from '../itinerary';
import { STREET_MODES } from '../modes/modes';
import type { End, PlanRequest } from '../request';
import type { StreetLegMode, StreetPath } from '../streets/street-path';
import { StreetSearch } from '../streets/street-search';
import { HOUR_SEC, travelDayAt } from '../time';

/** Even in the small hours, a journey that leaves at the end of the window has this long to arrive. */
const LAST_JOURNEY_SEC = 3 * HOUR_SEC;

/** Where the answer needn't be the very best, a search stops at this. Few need half as many to find it. */
export const ENOUGH_LABELS = 20_000;

/** What one search of the timetable may use at each end. */
export interface Ends {
  /** At the end that the time asked for is at: the origin of a depart-at search. */
  near: readonly StreetLegMode[];
  far: readonly StreetLegMode[];
}

export type Goal = Pick<TransitRequest<StreetPath>, 'weights'> & Partial<TransitRequest<StreetPath>>;

function isCar(mode: StreetLegMode): boolean {
  return mode === 'car' || mode === 'car_club';
}

/** Asks the router for one request's journeys, between the access and egress paths of the modes wanted. */
export class TransitSearch {
  readonly streets: Record<End, StreetSearch>;
  private readonly near: End;
  private readonly far: End;
  private readonly paths = new Map<string, StreetPath[]>();
  private readonly withBike: PlanRequest['filter'];

  constructor(readonly request: PlanRequest) {
    this.streets = {
      access: new StreetSearch(request, 'access', 'stops'),
      egress: new StreetSearch(request, 'egress', 'stops'),
    };
    [this.near, this.far] = request.timeType === 'depart' ? ['access', 'egress'] : ['egress', 'access'];
    this.withBike = { ...request.filter, withBike: true };
  }

  /** Always the same list for the same modes, as the router keeps its bounds by identity. */
  pathsBy(end: End, asked: readonly StreetLegMode[]): StreetPath[] {
    const modes = asked.length === 1 ? asked : asked.filter((mode) => this.pathsBy(end, [mode]).length > 0);
    const key = `${end} ${modes.join()}`;
    let paths = this.paths.get(key);
    if (!paths) {
      if (modes.length !== 1) paths = ([] as StreetPath[]).concat(...modes.map((mode) => this.pathsBy(end, [mode])));
      else
        paths = STREET_MODES[modes[0]].paths(this.streets[end]).filter(({ stop }) => this.request.walker.canUse(stop));
      this.paths.set(key, paths);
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
   * The best journeys between the modes of two ends, cheapest in cost first, from as many searches as it takes to keep
   * two rules. There is a car at one end at most. A bike that is not parked goes aboard, or stays at the first stop.
   */
  journeys({ near, far }: Ends, goal: Goal): TransitJourney<StreetPath>[] {
    const { filter, parked, network } = this.request;
    const canStart =
      (end: End) =>
      (mode: StreetLegMode): boolean =>
        end === 'access' || mode !== 'cycle' || parked?.mode === 'cycle';
    const [nearModes, farModes] = [near.filter(canStart(this.near)), far.filter(canStart(this.far))];
    const carless = nearModes.filter((mode) => !isCar(mode));
    const found = farModes.some(isCar)
      ? [
          ...this.between(carless, farModes, { filter, ...goal }),
          ...this.between(nearModes.filter(isCar), farModes, { filter, admits: ({ mode }) => !isCar(mode), ...goal }),
        ]
      : this.between(nearModes, farModes, { filter, ...goal });
    if (near.includes('cycle') && far.includes('cycle') && parked?.mode !== 'cycle' && network.stops.takesBikes) {
      found.push(...this.between(['cycle'], ['cycle'], { ...goal, filter: this.withBike }));
    }
    return found.sort((a, b) => a.cost - b.cost);
  }

  /** As `journeys`, between given paths. */
  route(access: readonly StreetPath[], egress: readonly StreetPath[], goal: Goal): TransitJourney<StreetPath>[] {
    const { network, timeType, time, window, filter, pricing } = this.request;
    const windowSec = window.until - window.from + 1;
    const usual = { timeType, time, windowSec, limit: this.limitFor(window), filter, pricing };
    return network.transit.journeys({ ...usual, ...goal, access, egress });
  }

  itineraryOf({ access, egress, rides }: TransitJourney<StreetPath>): Itinerary {
    return transitItinerary(this.request, access, rides(), egress);
  }

  private between(
    near: readonly StreetLegMode[],
    far: readonly StreetLegMode[],
    goal: Goal,
  ): TransitJourney<StreetPath>[] {
    const nearPaths = this.pathsBy(this.near, near);
    if (nearPaths.length === 0) return [];
    const farPaths = this.pathsBy(this.far, far);
    return this.near === 'access' ? this.route(nearPaths, farPaths, goal) : this.route(farPaths, nearPaths, goal);
  }
}
