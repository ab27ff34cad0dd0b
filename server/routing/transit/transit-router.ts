import { type ChangesBothWays, ownChanges } from './own-changes';
import { NO_TICKETS, type Pricing, UNKNOWN_PENCE } from './pricing';
import type {
  AccessEgress,
  ChangeRule,
  Hop,
  JourneyRide,
  Paths,
  RideFilter,
  TransitJourney,
  TransitRequest,
  WeighedRequest,
  Weights,
} from './request';
import { instantOf, type Runs, timeOf } from './runs/runs';
import { RunsCache } from './runs/runs-cache';
import { journeyRides, withSafestChanges } from './safest-changes';
import { departuresAlong } from './search/departures';
import { inTime } from './search/in-time';
import { type Aim, JourneySearch, PENNY_FIRST } from './search/journey-search';
import { LowerBounds, wholeWeights } from './search/lower-bounds';
import { BY_PRICE, PriceBounds } from './search/price-bounds';
import type { Problem, Solution } from './search/problem';
import { Raptor } from './search/raptor';
import { type Stretch, stretchesBetween, type StretchesRequest } from './stretches';
import { PatternKind, type Timetable } from './timetable/timetable';
import { NEVER } from './timetable/timing';

const NO_FARE = { pence: 0, mayFall: false, choices: [{ state: NO_TICKETS, pence: 0, isOpen: false }] };
const FREE_RIDES: Pricing = {
  ride: () => NO_FARE,
  isFlat: () => true,
  ranges: [],
  payers: [],
  handicapPence: () => 0,
};

/** Costs stay far enough below `NEVER` for the bounds to be whole numbers of 31 bits. */
const MOST_COST = NEVER / 2;
/** A search by price that needs more than this is being misled, and starts again with better bounds. */
const FIRST_TRY_LABELS = 1000;

/** What some bounds were last measured for. Those that reach further than is needed will do. */
class Measured {
  private key: readonly unknown[] = [];
  private reach = -Infinity;

  /** False the first time, after which they are taken to have been measured. */
  covers(key: readonly unknown[], reach: number): boolean {
    const isSame = key.length === this.key.length && key.every((part, at) => part === this.key[at]);
    if (isSame && reach <= this.reach) return true;
    [this.key, this.reach] = [key, reach];
    return false;
  }
}

function hasStop(
  sets: readonly Paths[],
  weights: Weights,
  maxCost: number,
  suits: (stop: number, leastCost: number) => boolean = () => true,
): boolean {
  let isFound = false;
  for (const paths of sets) {
    if (!isFound) paths.forEachStop(weights, maxCost, (stop, leastCost) => (isFound ||= suits(stop, leastCost)));
  }
  return isFound;
}

/** Searches one timetable, for journeys with at least one ride. It holds scratch space, so each thread keeps its own. */
export class TransitRouter {
  private readonly runs: RunsCache;
  private readonly raptor: Raptor;
  private readonly bounds: LowerBounds;
  private readonly prices: PriceBounds;
  private readonly search: JourneySearch;
  private readonly measured = { bounds: new Measured(), prices: new Measured() };
  private readonly changes = new WeakMap<ChangeRule, ChangesBothWays>();
  private readonly patterns = new WeakMap<RideFilter, { runs: Runs; usable: Int32Array }>();

  constructor(private readonly timetable: Timetable) {
    this.runs = new RunsCache(timetable);
    this.raptor = new Raptor(timetable);
    this.bounds = new LowerBounds(timetable);
    this.prices = new PriceBounds(timetable);
    this.search = new JourneySearch(timetable, this.bounds);
  }

  /** From the soonest journey with the fewest vehicles to the soonest of all, each sooner than the one before. */
  soonest<Path extends AccessEgress>(request: TransitRequest<Path>): TransitJourney<Path>[] {
    const problem = this.problemOf(request);
    return this.raptor.solve(problem).map((solution) => this.journeyOf(solution, problem, request));
  }

  /** The journey of least cost. With `slack`, it is followed by the best way of arriving by each other run. */
  best<Path extends AccessEgress>(request: WeighedRequest<Path>): TransitJourney<Path>[] {
    const { weights } = request;
    const problem = this.problemOf(request);
    const maxCost = Math.min(request.maxCost ?? Infinity, MOST_COST);
    if (!hasStop(problem.entries, weights, maxCost - weights.vehicle)) return [];
    this.measure(problem, request, maxCost);
    return this.solve(problem, request, { weights, maxCost, prices: null, followsTickets: false, lastArrival: null });
  }

  /** The journey of least known price, under `maxCost` pence. The weights choose among those that tie. */
  cheapest<Path extends AccessEgress>(request: WeighedRequest<Path>): TransitJourney<Path>[] {
    const { prices } = this;
    const problem = this.problemOf(request);
    const maxPence = Math.min(request.maxCost ?? Infinity, UNKNOWN_PENCE);
    if (!hasStop(problem.entries, BY_PRICE, maxPence)) return [];
    const key = [problem.runs, problem.pricing, request.filter, ...problem.exits];
    if (!this.measured.prices.covers(key, maxPence)) prices.measure(problem, maxPence);
    if (!hasStop(problem.entries, BY_PRICE, maxPence, (stop, pence) => pence + prices.leastFrom(stop) < maxPence))
      return [];

    this.measure(problem, request, MOST_COST);
    const { second, penny } = request.weights;
    const weights = {
      ...request.weights,
      secondAtDoor: second,
      penny: PENNY_FIRST + penny,
      unknownFarePence: UNKNOWN_PENCE,
    };
    const aim = { weights, maxCost: PENNY_FIRST * maxPence, prices, followsTickets: true, lastArrival: null };
    let found = this.solve(problem, { ...request, maxLabels: FIRST_TRY_LABELS }, aim);
    if (!this.search.isDone) {
      const timeType = request.timeType === 'depart' ? 'arrive' : 'depart';
      const back = this.problemOf({
        ...request,
        timeType,
        time: request.limit,
        limit: request.time,
        windowSec: undefined,
      });
      const left = inTime(problem, back, this.raptor, prices, maxPence);
      this.measured.prices = new Measured();
      prices.measure(left.problem, maxPence, left);
      const narrowed = { ...aim, lastArrival: left.lastArrival };
      found = this.solve(left.problem, request, narrowed);
      // A mixed party's sets of day tickets can be too many to follow, which singles never are.
      if (!this.search.isDone) {
        const bySingles = this.solve(left.problem, request, { ...narrowed, followsTickets: false });
        found = [...found, ...bySingles].sort((a, b) => a.cost - b.cost).slice(0, 1);
      }
    }
    return found.map((journey) => ({ ...journey, cost: Math.floor(journey.cost / PENNY_FIRST) }));
  }

  /** Every departure in the window that takes one of each of some hops in turn, and that no later one catches up with. */
  departures<Path extends AccessEgress>(request: WeighedRequest<Path>, hops: readonly Hop[][]): TransitJourney<Path>[] {
    const problem = this.problemOf(request);
    return departuresAlong(problem, request.weights, problem.runs.sign > 0 ? hops : hops.toReversed()).map((solution) =>
      this.journeyOf(solution, problem, request, false),
    );
  }

  /** Every timetabled run from one stop to another. */
  stretchesBetween(request: StretchesRequest): Stretch[] {
    return stretchesBetween(this.runs.between(request.from, request.until, 1), request);
  }

  /** The rides of a journey whose stretches are already chosen, or null if they don't join up. */
  rides(stretches: readonly Stretch[], access: AccessEgress, filter: RideFilter): JourneyRide[] | null {
    return journeyRides(this.timetable, stretches, this.changesOf(filter).forward, access, filter);
  }

  private problemOf(request: TransitRequest): Problem {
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
      admits: request.admits,
      maxVehicles: request.maxVehicles ?? Infinity,
      extraChangeSec: filter.changeRule?.extraSec ?? 0,
      runs,
      patterns: this.usablePatterns(runs, filter),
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

  private measure(problem: Problem, { filter, weights }: WeighedRequest, maxCost: number): void {
    const whole = wholeWeights(weights);
    const key = [problem.runs, filter, whole.penny > 0 && problem.pricing, ...Object.values(whole), ...problem.exits];
    if (!this.measured.bounds.covers(key, maxCost)) this.bounds.measure(problem, weights, maxCost);
  }

  private solve<Path extends AccessEgress>(
    problem: Problem,
    request: WeighedRequest<Path>,
    aim: Pick<Aim, 'weights' | 'maxCost' | 'prices' | 'followsTickets' | 'lastArrival'>,
  ): TransitJourney<Path>[] {
    const { slack, maxLabels = Infinity, departureStepSec = 0 } = request;
    return this.search
      .solve(problem, { ...aim, slack, maxLabels, departureStepSec })
      .map((solution) => this.journeyOf(solution, problem, request));
  }

  private changesOf({ changeRule }: RideFilter): ChangesBothWays {
    const { forward, mirrored } = this.timetable;
    if (!changeRule) return { forward: forward.changes, mirrored: mirrored.changes };
    const changes = this.changes.get(changeRule) ?? ownChanges(this.timetable, changeRule);
    this.changes.set(changeRule, changes);
    return changes;
  }

  private usablePatterns(runs: Runs, filter: RideFilter): Int32Array {
    const known = this.patterns.get(filter);
    if (known?.runs === runs) return known.usable;
    const { modes, withBike, withWheelchair } = filter;
    const { firstLane } = runs;
    const { count, kind } = this.timetable.patterns;
    const tolerated = (withBike ? 0 : PatternKind.refusesBikes) | (withWheelchair ? 0 : PatternKind.refusesWheelchairs);
    const barred = ~modes.reduce((bits, mode) => bits | PatternKind[mode], tolerated);
    const usable: number[] = [];
    for (let pattern = 0; pattern < count; pattern++) {
      if ((kind[pattern] & barred) === 0 && firstLane[pattern] < firstLane[pattern + 1]) usable.push(pattern);
    }
    this.patterns.set(filter, { runs, usable: Int32Array.from(usable) });
    return this.usablePatterns(runs, filter);
  }

  private journeyOf<Path extends AccessEgress>(
    solution: Solution,
    { runs, pricing }: Problem,
    { filter }: TransitRequest<Path>,
    movesChanges = true,
  ): TransitJourney<Path> {
    const isForward = runs.sign > 0;
    const ends = [solution.entry, solution.exit] as Path[];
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
      rides: () => {
        const safest = movesChanges ? withSafestChanges(runs, stretches, forward, pricing, filter.live) : stretches;
        return this.rides(safest, access, filter) ?? [];
      },
    };
  }
}
