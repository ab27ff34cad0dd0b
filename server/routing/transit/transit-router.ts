import { type ChangesBothWays, ownChanges } from './own-changes';
import { NO_TICKETS, type Pricing } from './pricing';
import type { AccessEgress, ChangeRule, JourneyRide, RideFilter, TransitJourney, TransitRequest } from './request';
import { type Stretch, stretchesBetween, type StretchesRequest } from './stretches';
import { instantOf, type Runs, timeOf } from './runs/runs';
import { RunsCache } from './runs/runs-cache';
import { journeyRides, withSafestChanges } from './safest-changes';
import { JourneySearch, type Solution } from './search/journey-search';
import { LowerBounds, wholeWeights } from './search/lower-bounds';
import { isWithinReach, type Problem } from './search/problem';
import { PatternKind, type Timetable } from './timetable/timetable';
import { NEVER } from './timetable/timing';

const NO_FARE = { state: NO_TICKETS, pence: 0 };
const FREE_RIDES: Pricing = {
  ride: () => NO_FARE,
  dependsOn: () => 'route',
  leastPence: () => 0,
  refundPence: () => 0,
  handicapPence: () => 0,
};

/** Searches one timetable. It holds scratch space, so each thread keeps its own. */
export class TransitRouter {
  private readonly runs: RunsCache;
  private readonly bounds: LowerBounds;
  private readonly search: JourneySearch;
  private readonly changes = new WeakMap<ChangeRule, ChangesBothWays>();
  /** What the bounds were measured for. */
  private measured = { key: [] as unknown[], maxCost: -Infinity };

  constructor(private readonly timetable: Timetable) {
    this.runs = new RunsCache(timetable);
    this.bounds = new LowerBounds(timetable);
    this.search = new JourneySearch(timetable, this.bounds);
  }

  /**
   * The journey of least cost that has at least one ride, or none. With `slack`, it is followed by the best way of
   * arriving by each other run, where that costs little enough.
   */
  journeys<Path extends AccessEgress>(request: TransitRequest<Path>): TransitJourney<Path>[] {
    if (request.access.length === 0 || request.egress.length === 0) return [];
    const problem = this.problemOf(request);
    if (!problem.entries.some((entry) => isWithinReach(problem, entry))) return [];
    this.measure(problem, request);
    return this.search.solve(problem).map((solution) => this.journeyOf(solution, problem, request.filter));
  }

  /** Every timetabled run from one stop to another. */
  stretchesBetween(request: StretchesRequest): Stretch[] {
    return stretchesBetween(this.runs.between(request.from, request.until, 1), request);
  }

  /** The rides of a journey whose stretches are already chosen, or null if they don't join up. */
  rides(stretches: readonly Stretch[], access: AccessEgress, filter: RideFilter): JourneyRide[] | null {
    return journeyRides(this.timetable, stretches, this.changesOf(filter).forward, access, filter);
  }

  private problemOf<Path extends AccessEgress>(request: TransitRequest<Path>): Problem<Path> {
    const { filter } = request;
    const isForward = request.timeType === 'depart';
    const sign = isForward ? 1 : -1;
    // Timetables count in whole seconds, so the two bounds move inwards to the nearest.
    const time = sign * Math.ceil(sign * request.time);
    const limit = sign * Math.floor(sign * request.limit);
    const runs = this.runs.between(Math.min(time, limit), Math.max(time, limit), sign, filter.live);
    const [entries, exits] = isForward ? [request.access, request.egress] : [request.egress, request.access];
    const { forward, mirrored } = this.changesOf(filter);

    return {
      weights: request.weights,
      admits: request.admits,
      slack: request.slack,
      isExactInPrice: request.isExactInPrice ?? false,
      // Costs stay far enough below `NEVER` for the bounds to be whole numbers of 31 bits.
      maxCost: Math.min(request.maxCost ?? Infinity, NEVER / 2),
      maxLabels: request.maxLabels ?? Infinity,
      maxVehicles: request.maxVehicles ?? Infinity,
      extraChangeSec: filter.changeRule?.extraSec ?? 0,
      runs,
      time: timeOf(runs, time),
      windowEnd: timeOf(runs, time) + Math.ceil(request.windowSec ?? Infinity),
      limit: timeOf(runs, limit),
      entries,
      exits,
      changes: isForward ? forward : mirrored,
      changesBack: isForward ? mirrored : forward,
      pricing: request.pricing?.(isForward ? 'first_to_last' : 'last_to_first') ?? FREE_RIDES,
    };
  }

  /** Bounds that reach further than is needed will do. */
  private measure(problem: Problem, { filter, pricing }: TransitRequest): void {
    const weights = wholeWeights(problem.weights);
    const key = [problem.exits, problem.runs, filter, weights.penny > 0 && pricing, ...Object.values(weights)];
    const { measured } = this;
    if (problem.maxCost <= measured.maxCost && key.every((part, at) => part === measured.key[at])) return;
    this.measured = { key, maxCost: problem.maxCost };
    this.bounds.measure(problem, this.usablePatterns(problem.runs, filter));
  }

  private changesOf({ changeRule }: RideFilter): ChangesBothWays {
    const { forward, mirrored } = this.timetable;
    if (!changeRule) return { forward: forward.changes, mirrored: mirrored.changes };
    const changes = this.changes.get(changeRule) ?? ownChanges(this.timetable, changeRule);
    this.changes.set(changeRule, changes);
    return changes;
  }

  private usablePatterns({ firstLane }: Runs, { modes, withBike, withWheelchair, patterns }: RideFilter): number[] {
    const { count, kind } = this.timetable.patterns;
    const tolerated = (withBike ? 0 : PatternKind.refusesBikes) | (withWheelchair ? 0 : PatternKind.refusesWheelchairs);
    const barred = ~modes.reduce((bits, mode) => bits | PatternKind[mode], tolerated);
    const usable: number[] = [];
    for (let at = 0; at < (patterns?.length ?? count); at++) {
      const pattern = patterns?.[at] ?? at;
      if ((kind[pattern] & barred) === 0 && firstLane[pattern] < firstLane[pattern + 1]) usable.push(pattern);
    }
    return usable;
  }

  private journeyOf<Path extends AccessEgress>(
    solution: Solution,
    problem: Problem<Path>,
    filter: RideFilter,
  ): TransitJourney<Path> {
    const { runs, entries, exits, pricing } = problem;
    const isForward = runs.sign > 0;
    const ends = [entries[solution.entry], exits[solution.exit]];
    const times = [instantOf(runs, solution.departure), instantOf(runs, solution.arrival)];
    const [[access, egress], [departAt, arriveAt]] = isForward ? [ends, times] : [ends.reverse(), times.reverse()];
    const stretches = isForward ? solution.stretches : solution.stretches.reverse();
    const { forward } = this.changesOf(filter);
    return {
      access,
      egress,
      departAt,
      arriveAt,
      cost: solution.cost,
      patterns: stretches.map(({ working }) => this.timetable.workings.pattern[working]),
      rides: () => this.rides(withSafestChanges(runs, stretches, forward, pricing, filter.live), access, filter) ?? [],
    };
  }
}
