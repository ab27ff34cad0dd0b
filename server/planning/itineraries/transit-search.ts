import { pricingFor } from '../../fares/search/search-pricing';
import type { Link, RangeRequest, RideFilter, TransitRequest } from '../../routing/transit/request';
import { NEEDS, type StopLink } from '../links/stop-link';
import type { Search } from '../search';
import { firstOpen, HOUR_SEC, lastOpen, LOOK_AHEAD_SEC, WINDOW_SEC } from '../time';
import { MOST_VEHICLES, vehicleLimits } from './combinations';
import { isInWindow, isPlain, type Itinerary, reachSec, transitItinerary } from './itinerary';
import { atNearestStops } from './nearest-stops';
import { LONGEST_WAIT_SEC, sensible } from './sense';
import { tightened } from './tighten';

export interface Ends extends RideFilter {
  access: StopLink[];
  egress: StopLink[];
}

const SLOWEST_METRES_PER_SEC = 8;
const MOST_LOOKS_AHEAD = 4;

/** The questions that one search puts to the transit router. */
export class TransitSearch {
  /** The time asked for, and which way the search runs from it. */
  private readonly time: number;
  private readonly sign: 1 | -1;
  private readonly windowSec: number;
  private readonly rules: Pick<RangeRequest, 'pricing' | 'mostVehicles' | 'keepBeside'>;

  constructor(private readonly search: Search) {
    const { timeType, window, network, party } = search;
    this.sign = timeType === 'depart' ? 1 : -1;
    this.time = timeType === 'depart' ? window.from : window.until;
    this.windowSec = window.until - window.from + 1;
    const pricing = pricingFor(network.data.fares, network.schedule, party);
    this.rules = { pricing, mostVehicles: vehicleLimits(search), keepBeside: NEEDS.drt };
  }

  /** Every journey that is best for some departure in the window. */
  throughWindow(ends: Ends, changes?: Partial<RangeRequest>): Itinerary[] {
    const found = this.journeys(ends, this.time, this.windowSec, changes);
    return sensible(this.search, found).filter((itinerary) => isInWindow(this.search, itinerary));
  }

  /**
   * Every best trade of time, changes and price for someone who is ready at the time asked for. It has the cheapest,
   * soonest and most direct journeys of the whole window, for a fraction of the work. The soonest is kept even if it
   * leaves after the window, having overtaken the rest.
   */
  fromTheStart(ends: Ends): Itinerary[] {
    const { search, time } = this;
    const pinned = (links: readonly StopLink[], startOf: (link: StopLink) => number): Link[] =>
      links.map((link) => {
        const start = startOf(link);
        return { ...link, hours: Number.isFinite(start) ? [{ from: start, until: start }] : [] };
      });
    const pins =
      this.sign > 0
        ? { access: pinned(ends.access, ({ hours }) => firstOpen(hours, time)) }
        : { egress: pinned(ends.egress, ({ hours, seconds }) => lastOpen(hours, time - seconds)) };
    const found = this.journeys(ends, time, this.windowSec, pins).map((itinerary) => tightened(search, itinerary));

    const fit = sensible(search, found);
    const [soonest, soonestPlain] = [fit, fit.filter(isPlain)].map((pool) =>
      Math.min(...pool.map((each) => reachSec(search, each))),
    );
    return fit.filter(
      (each) => isInWindow(search, each) || reachSec(search, each) === (isPlain(each) ? soonestPlain : soonest),
    );
  }

  /** What leaves next, within a day, and whatever follows it for a window's length. For arrive-by, what arrives before. */
  beyondWindow(ends: Ends): Itinerary[] {
    let time = this.time;
    let lastResort: Itinerary[] = [];
    for (let look = 0; look < MOST_LOOKS_AHEAD; look++) {
      const next = this.search.network.transit.nextDeparture(this.request(ends, time, LOOK_AHEAD_SEC));
      if (next === null || Math.abs(next - this.time) > LOOK_AHEAD_SEC) break;
      const found = this.journeys(ends, next, WINDOW_SEC);
      const fit = sensible(this.search, found);
      if (fit.length > 0) return fit;
      if (lastResort.length === 0) lastResort = found.slice(0, 1);
      time = next + this.sign * WINDOW_SEC;
    }
    return lastResort;
  }

  /** Looks from `time` for `reachSec`, and then for as long as a journey could take. */
  private request(ends: Ends, time: number, reachSec: number): TransitRequest {
    const { timeType, now, crowM, context } = this.search;
    const spanSec = reachSec + LONGEST_WAIT_SEC + HOUR_SEC + crowM / SLOWEST_METRES_PER_SEC;
    const limit = Math.max(now, time + this.sign * spanSec);
    return { ...ends, timeType, time, limit, live: context.live, maxVehicles: MOST_VEHICLES };
  }

  private journeys(ends: Ends, time: number, windowSec: number, changes: Partial<RangeRequest> = {}): Itinerary[] {
    if (ends.access.length === 0 || ends.egress.length === 0) return [];
    return this.search.network.transit
      .journeys({ ...this.request(ends, time, windowSec), windowSec, ...this.rules, ...changes })
      .map((journey) =>
        transitItinerary(this.search, ends.access[journey.access], journey.rides(), ends.egress[journey.egress]),
      )
      .map((itinerary) => atNearestStops(this.search, itinerary, ends));
  }
}
