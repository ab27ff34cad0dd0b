import { CallRule, NONE } from '../../../model/schedule';
import type { Weights } from '../request';
import type { Timetable } from '../timetable/timetable';
import { NEVER } from '../timetable/timing';
import { costOfFare, type Problem } from './problem';
import { Improved, least, MANY_IMPROVED } from './scanning';
import { NO_FARE, usualFares } from './usual-fares';

const { noPickup: NO_PICKUP, noDropOff: NO_DROP_OFF } = CallRule;
/** Costs per second are kept in sixteenths. */
const RATE_BITS = 4;

/** Bounds are whole numbers, so they take no account of the fractions that settle ties. */
export function wholeWeights({ second, effort, vehicle, penny, unknownFarePence }: Weights): Weights {
  const [wholeSecond, wholeEffort] = [Math.floor(second), Math.floor(effort)];
  const eighths = Math.floor(8 * penny) / 8;
  const rest = { vehicle: Math.floor(vehicle), penny: eighths, unknownFarePence: eighths && unknownFarePence };
  return { second: wholeSecond, secondAtDoor: 0, effort: wholeEffort, ...rest };
}

/**
 * The least cost from each place to the destination, if nobody ever had to wait. It is RAPTOR (Delling, Pajor and
 * Werneck, 2012) run backwards with no timetable: each round adds a ride. A bound of `maxCost` or more says only that.
 *
 * Each ride is given its usual fare. A day ticket can undercut that, so with money weighed the bounds are estimates.
 */
export class LowerBounds {
  /** By transfer node: for someone just set down, and for someone ready to board. */
  readonly arrived: Int32Array;
  readonly ready: Int32Array;
  /** By call: for someone who boards there, this ride included. */
  readonly boarding: Int32Array;
  /** By pattern: what boarding it adds at least. */
  readonly toBoard: Int32Array;
  /** By stop: for someone who leaves by an exit there. */
  readonly leaving: Int32Array;
  /** No bound is less, for someone ready to board. */
  least = 0;
  /** By pattern: the cost of each second aboard, fare included. It is `NONE` until the pattern is first scanned. */
  private readonly rate: Int32Array;
  private maxCost = 0;
  private weights!: Weights;
  private readonly newlyArrived: Improved;
  private readonly newlyReady: Improved;
  /** By pattern: a call no earlier than the last at which it sets down where the last round improved, or `NONE`. */
  private readonly lastMarked: Int32Array;

  constructor(private readonly timetable: Timetable) {
    const { nodes, patterns, schedule } = timetable;
    [this.arrived, this.ready] = [new Int32Array(nodes.count), new Int32Array(nodes.count)];
    [this.newlyArrived, this.newlyReady] = [new Improved(nodes.count), new Improved(nodes.count)];
    [this.toBoard, this.rate, this.lastMarked] = [0, 1, 2].map(() => new Int32Array(patterns.count));
    this.boarding = new Int32Array(patterns.ofCall.length);
    this.leaving = new Int32Array(schedule.stops.count);
  }

  measure(problem: Problem, exact: Weights, maxCost: number): void {
    const { lastMarked, rate, toBoard } = this;
    const weights = (this.weights = wholeWeights(exact));
    this.maxCost = maxCost;
    for (const bounds of [this.arrived, this.ready, this.boarding, this.leaving]) bounds.fill(NEVER);
    rate.fill(NONE);
    this.least = NEVER;
    const usualFareOf = usualFares(problem.runs, problem.pricing);
    const weigh = (pattern: number): void => {
      const { shortestPence, wholePence, wholeSec } = weights.penny > 0 ? usualFareOf(pattern) : NO_FARE;
      const whole = costOfFare(weights, wholePence);
      const onBoarding = Math.min(costOfFare(weights, shortestPence), whole);
      toBoard[pattern] = weights.vehicle + onBoarding;
      rate[pattern] = (weights.second + (whole - onBoarding) / Math.max(1, wholeSec)) * 2 ** RATE_BITS;
    };

    this.leaveByExits(problem);
    while (this.markPatterns(problem)) {
      for (const pattern of problem.patterns) {
        if (lastMarked[pattern] === NONE) continue;
        if (rate[pattern] === NONE) weigh(pattern);
        if (toBoard[pattern] < maxCost) this.rideBack(problem, pattern);
      }
      this.changeBack(problem);
    }
  }

  private leaveByExits({ exits }: Problem): void {
    const { arrived, leaving, weights } = this;
    const { first, member } = this.timetable.nodes.byStop;
    const leave = (stop: number, cost: number): void => {
      if (cost >= leaving[stop]) return;
      leaving[stop] = cost;
      this.least = Math.min(this.least, leaving[stop] + weights.vehicle);
      for (let at = first[stop]; at < first[stop + 1]; at++) {
        arrived[member[at]] = cost;
        this.newlyArrived.add(member[at]);
      }
    };
    for (const paths of exits) paths.forEachStop(weights, this.maxCost - weights.vehicle, leave);
  }

  /** Marks the patterns that set down where the last round improved. False if it improved nothing. */
  private markPatterns({ runs }: Problem): boolean {
    const { lastMarked } = this;
    const { ofCall, firstCall } = this.timetable.patterns;
    const nodes = this.newlyArrived.take();
    if (nodes.length > MANY_IMPROVED * this.arrived.length) {
      for (let pattern = 0; pattern < lastMarked.length; pattern++) lastMarked[pattern] = firstCall[pattern + 1] - 1;
      return true;
    }
    // Where one can board in the mirror, one can alight here.
    const { first, member } = (runs.sign > 0 ? this.timetable.mirrored : this.timetable.forward).boardings;
    lastMarked.fill(NONE);
    for (let index = 0; index < nodes.length; index++) {
      for (let at = first[nodes[index]], end = first[nodes[index] + 1]; at < end; at++) {
        const pattern = ofCall[member[at]];
        const call = firstCall[pattern] + firstCall[pattern + 1] - 1 - member[at];
        if (call > lastMarked[pattern]) lastMarked[pattern] = call;
      }
    }
    return nodes.length > 0;
  }

  private rideBack({ runs }: Problem, pattern: number): void {
    const { arrived, ready, boarding, newlyReady } = this;
    const { callNode, callRules, leastHopSec } = runs.side;
    const toBoard = this.toBoard[pattern];
    const rate = this.rate[pattern];
    let call = this.lastMarked[pattern];
    let aboard = boarding[call];
    for (const first = this.timetable.patterns.firstCall[pattern]; call >= first; call--) {
      const node = callNode[call];
      const rules = callRules[call];
      boarding[call] = aboard;
      if (aboard < ready[node] && !(rules & NO_PICKUP)) {
        ready[node] = aboard;
        newlyReady.add(node);
      }
      aboard = least(aboard, (arrived[node] + toBoard + (rules & NO_DROP_OFF) * NEVER) | 0);
      aboard = (aboard + (Math.imul(rate, leastHopSec[call]) >> RATE_BITS)) | 0;
    }
  }

  private changeBack({ changesBack }: Problem): void {
    const { arrived, ready, newlyArrived } = this;
    const { first, toNode, seconds, walkSec } = changesBack;
    const [second, effort] = [this.weights.second | 0, this.weights.effort | 0];
    // Whoever is set down has been on a vehicle.
    const maxCost = Math.ceil(this.maxCost - this.weights.vehicle) | 0;
    const nodes = this.newlyReady.take();
    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index];
      const onward = ready[node];
      for (let change = first[node], end = onward < maxCost ? first[node + 1] : 0; change < end; change++) {
        const from = toNode[change];
        const cost = (onward + Math.imul(second, seconds[change]) + Math.imul(effort, walkSec[change])) | 0;
        if (cost >= arrived[from]) continue;
        arrived[from] = cost;
        if (cost < maxCost) newlyArrived.add(from);
      }
    }
  }
}
