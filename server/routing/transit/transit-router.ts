import { EMPTY_BASKET, type Pricing } from './pricing';
import { EarliestArrival } from './raptor/earliest-arrival';
import { type Problem, problemOf, type RangeProblem } from './raptor/problem';
import { RangeSearch, type Solution } from './raptor/range-search';
import type { RangeRequest, Ride, TransitJourney, TransitRequest } from './request';
import { ridesBetween, type RidesRequest } from './rides-between';
import { instantOf } from './runs/runs';
import { RunsCache } from './runs/runs-cache';
import { safestRides } from './safest-changes';
import type { Timetable } from './timetable/timetable';

const FREE_RIDES: Pricing = {
  add: () => EMPTY_BASKET,
  isFlat: () => true,
  pence: () => 0,
  worstGap: () => 0,
  floor: () => 0,
};

/** About ten times what a search across a city takes. */
const LABEL_BUDGET = 1_000_000;

/** Searches one timetable. It holds scratch space, so each thread keeps its own. */
export class TransitRouter {
  private readonly runs: RunsCache;
  private readonly earliestArrival: EarliestArrival;
  private readonly rangeSearch: RangeSearch;

  constructor(private readonly timetable: Timetable) {
    this.runs = new RunsCache(timetable);
    this.earliestArrival = new EarliestArrival(timetable);
    this.rangeSearch = new RangeSearch(timetable);
  }

  /**
   * Every journey in the window, with at least one ride, that no other beats on departure, arrival, vehicles, price
   * and needs at once. One that is beaten by a journey past the window is left out. The nearest to `time` is first.
   */
  journeys(request: RangeRequest): TransitJourney[] {
    const { windowSec, maxVehicles, pricing, keepBeside = 0, labelBudget = LABEL_BUDGET } = request;
    const isForward = request.timeType === 'depart';
    const allowed = (access: number, egress: number): number =>
      Math.min(maxVehicles, request.mostVehicles?.(access, egress) ?? maxVehicles);
    const base = this.problemOf(request);
    const problem: RangeProblem = {
      ...base,
      windowEnd: base.time + Math.ceil(windowSec),
      pricing: pricing?.(isForward ? 'first_to_last' : 'last_to_first') ?? FREE_RIDES,
      keepBeside,
      labelBudget,
      mostVehicles: (entry, exit) => (isForward ? allowed(entry, exit) : allowed(exit, entry)),
    };
    return this.rangeSearch
      .solve(problem)
      .reverse()
      .map((solution) => this.journeyOf(solution, problem, request));
  }

  /** The earliest arrival of a depart-at request, or the latest departure of an arrive-by. Null if there is none. */
  bestTime(request: TransitRequest): number | null {
    const problem = this.problemOf(request);
    const time = this.earliestArrival.solve(problem);
    return time === null ? null : instantOf(problem.runs, time);
  }

  /** When the journey that arrives first leaves. For an arrive-by request, when the one that leaves last arrives. */
  nextDeparture(request: TransitRequest): number | null {
    const time = this.bestTime(request);
    const timeType = request.timeType === 'depart' ? 'arrive' : 'depart';
    return time === null ? null : this.bestTime({ ...request, timeType, time, limit: request.time });
  }

  /** Every run of a route from one stop to another, in order of scheduled departure. */
  ridesBetween(request: RidesRequest): Ride[] {
    return ridesBetween(this.runs.between(request.from, request.until, 1, request.live), request);
  }

  private problemOf(request: TransitRequest): Problem {
    const sign = request.timeType === 'depart' ? 1 : -1;
    // Timetables count in whole seconds, so the two bounds move inwards to the nearest.
    const time = sign * Math.ceil(sign * request.time);
    const limit = sign * Math.floor(sign * request.limit);
    const runs = this.runs.between(Math.min(time, limit), Math.max(time, limit), sign, request.live);
    return problemOf(runs, { ...request, time, limit });
  }

  private journeyOf(solution: Solution, { runs, pricing }: RangeProblem, { live }: RangeRequest): TransitJourney {
    const { schedule, workings, nodes } = this.timetable;
    const { hops, vehicles, pence } = solution;
    const isForward = runs.sign > 0;
    const [access, egress] = isForward ? [solution.entry, solution.exit] : [solution.exit, solution.entry];
    const firstChangeSec = access.vehicles > 0 ? nodes.changeSec[access.node] : 0;
    return {
      access: access.link,
      egress: egress.link,
      departAt: instantOf(runs, isForward ? solution.departure : solution.arrival),
      arriveAt: instantOf(runs, isForward ? solution.arrival : solution.departure),
      vehicles,
      pence,
      routes: hops.map(({ working }) => schedule.trips.route[workings.trip[workings.firstTrip[working]]]),
      rides: () => safestRides(runs, hops, pricing, firstChangeSec, live),
    };
  }
}
