import { NONE } from '../../../model/schedule';
import { MinHeap } from '../../min-heap';
import { surchargeOf } from '../paths';
import { type FareChoice, type FareStep, NO_TICKETS } from '../pricing';
import type { AccessEgress, WeighedRequest, Weights } from '../request';
import { departureAt, firstLeaving } from '../runs/runs';
import { fareAfter, type Stretch, stretchOf } from '../stretches';
import type { Timetable } from '../timetable/timetable';
import { NEVER } from '../timetable/timing';
import { Labels, Stage } from './labels';
import type { LowerBounds } from './lower-bounds';
import type { PriceBounds } from './price-bounds';
import { costOfFare, firstStart, type Problem, secondsAt, settingOff, type Solution } from './problem';

/** What is added to the weight of a penny to put price first. All else in a journey's cost comes to less. */
export const PENNY_FIRST = 2 ** 22;

export interface Aim extends Pick<WeighedRequest, 'slack'> {
  weights: Weights;
  maxCost: number;
  maxLabels: number;
  departureStepSec: number;
  /** With these, price comes first. */
  prices: PriceBounds | null;
  /** Every ticket that might yet save money is followed. Otherwise each ride is a single. */
  followsTickets: boolean;
  /** By transfer node: whoever is set down later can't finish. */
  lastArrival: Int32Array | null;
}

interface Finish extends Pick<Solution, 'arrival' | 'cost'> {
  aboard: number;
  call: number;
  exit: AccessEgress | null;
}

/**
 * A* over the timetable, with Pareto sets of time and cost at every transfer node and on every lane. The label with
 * the least cost so far plus lower bound goes next, so the search ends as soon as no label can beat the cut-off.
 */
export class JourneySearch {
  private readonly labels = new Labels();
  private readonly queue = new MinHeap();
  /** The Pareto sets: by transfer node, and by lane. */
  private readonly arrivedAt: Int32Array;
  private readonly readyAt: Int32Array;
  private onLane = new Int32Array(0);
  private problem!: Problem;
  private aim!: Aim;
  private entries: AccessEgress[] = [];
  /** By fare state, and then by route. */
  private readonly flatSteps: (Map<number, FareStep> | undefined)[] = [];
  private finishes: (Finish & Pick<Solution, 'exit'>)[] = [];
  private readonly single = [{ state: NO_TICKETS, pence: 0, isOpen: false }];
  private cutOff = 0;
  /** With price first: the least that the label in hand can come to, and so any that follows from it. */
  private leastPence = 0;

  constructor(
    private readonly timetable: Timetable,
    private readonly bounds: LowerBounds,
  ) {
    this.arrivedAt = new Int32Array(timetable.nodes.count);
    this.readyAt = new Int32Array(timetable.nodes.count);
  }

  /** False if the last search was stopped by its `maxLabels`. */
  get isDone(): boolean {
    return this.queue.size === 0 || this.queue.leastKey >= this.cutOff;
  }

  /** For each run that leads to an exit within the cut-off, the best journey that ends on it. The best is first. */
  solve(problem: Problem, aim: Aim): Solution[] {
    const { labels, queue } = this;
    this.start(problem, aim);
    this.enter();
    const maxLabels = labels.count + aim.maxLabels;
    while (!this.isDone && labels.count < maxLabels) {
      if (aim.prices) this.leastPence = Math.floor(queue.leastKey / PENNY_FIRST);
      const label = queue.pop();
      const stage = labels.stage[label];
      if (stage === Stage.aboard) this.ride(label);
      else if (stage === Stage.arrived) this.change(label);
      else if (stage !== Stage.beaten) this.catchRuns(label);
    }
    return this.finishes
      .sort((a, b) => a.cost - b.cost)
      .filter(({ cost }, rank) => rank === 0 || cost < this.cutOff)
      .map((finish) => this.trace(finish));
  }

  private start(problem: Problem, aim: Aim): void {
    const { pricing, runs } = problem;
    this.problem = problem;
    this.aim = aim;
    this.cutOff = aim.maxCost;
    this.leastPence = 0;
    this.flatSteps.length = 0;
    this.entries = [];
    this.finishes = [];
    this.queue.clear();
    this.labels.count = 0;
    this.labels.handicap = (a, b) => aim.weights.penny * pricing.handicapPence(a, b);
    if (this.onLane.length < runs.firstRun.length) this.onLane = new Int32Array(runs.firstRun.length);
    for (const sets of [this.arrivedAt, this.readyAt, this.onLane]) sets.fill(NONE);
  }

  /** The least that a label can come to, given its cost so far and a bound on the rest. Aboard, it has no node. */
  private keyOf(cost: number, bound: number, fareState: number, hasArrived: boolean, node: number): number {
    const { prices } = this.aim;
    if (!prices) return cost + bound;
    if (bound >= NEVER) return Infinity;
    const paidPence = Math.floor(cost / PENNY_FIRST);
    const pence = Math.max(this.leastPence - paidPence, prices.least(hasArrived, node, fareState));
    return cost + PENNY_FIRST * pence + bound;
  }

  /** The `base` of a label that sets off by an entry at a time. */
  private baseFrom(entry: AccessEgress, departure: number): number {
    const { weights } = this.aim;
    const waiting = weights.secondAtDoor * (departure - this.problem.time);
    return surchargeOf(weights, entry) + waiting - weights.second * departure;
  }

  private enter(): void {
    const { problem, labels, bounds, cutOff } = this;
    const { weights } = this.aim;
    const { first, member } = this.timetable.nodes.byStop;
    for (const paths of problem.entries) {
      paths.forEachStop(weights, cutOff - bounds.least, (stop, leastCost) => {
        for (let at = first[stop]; at < first[stop + 1]; at++) {
          const node = member[at];
          if (this.keyOf(leastCost, bounds.ready[node], NO_TICKETS, false, node) >= cutOff) continue;
          for (const path of paths.at(stop)) {
            const seconds = secondsAt(problem, path, node, true);
            const departure = firstStart(problem.runs, path, seconds, problem.time);
            if (departure >= problem.windowEnd) continue;
            const [time, base] = [departure + seconds, this.baseFrom(path, departure)];
            const key = this.keyOf(base + weights.second * time, bounds.ready[node], NO_TICKETS, false, node);
            if (key >= cutOff) continue;
            const entry = this.entries.push(path) - 1;
            const label = labels.add(Stage.atEntry, node, time, base, NO_TICKETS, entry, path.vehicles);
            labels.join(this.readyAt, node, label);
            this.queue.push(key, label);
          }
        }
      });
    }
  }

  private catchRuns(ready: number): void {
    const { labels, bounds } = this;
    const { runs } = this.problem;
    const { first, member } = runs.side.boardings;
    const { ofCall } = this.timetable.patterns;
    const node = labels.place[ready];
    const time = labels.time[ready];
    const cost = labels.base[ready] + this.aim.weights.second * time;
    const maxBound = Math.min(NEVER, this.cutOff - this.keyOf(cost, 0, labels.fareState[ready], false, node));

    for (let at = first[node], end = first[node + 1]; at < end; at++) {
      const call = member[at];
      if (bounds.boarding[call] >= maxBound) continue;
      const pattern = ofCall[call];
      for (let lane = runs.firstLane[pattern]; lane < runs.firstLane[pattern + 1]; lane++) {
        this.board(ready, lane, runs.firstRun[lane], call, time);
      }
    }
  }

  /** The first of a lane's runs from `lowest` on that leaves at or after a time. A flat fare is paid at once. */
  private board(ready: number, lane: number, lowest: number, call: number, time: number): void {
    const { labels, bounds, problem } = this;
    const { runs } = problem;
    const { weights } = this.aim;
    const run = firstLeaving(runs, lowest, runs.firstRun[lane + 1], call, time);
    if (run === runs.firstRun[lane + 1]) return;
    const { ofCall, firstCall } = this.timetable.patterns;
    const pattern = ofCall[call];
    const leaves = departureAt(runs, run, call);
    let base = labels.base[ready];
    const fareState = labels.fareState[ready];
    if (labels.stage[ready] === Stage.atEntry) {
      const entry = this.entries[labels.parent[ready]];
      const departure = settingOff(problem, entry, labels.place[ready], leaves);
      if (departure >= problem.windowEnd) return;
      base = this.baseFrom(entry, departure);
    }
    const bound = bounds.boarding[call];
    const key = this.keyOf(base + weights.second * leaves, bound, fareState, false, NONE);
    if (key >= this.cutOff || leaves > problem.limit) return;

    base += weights.vehicle;
    const lastCall = firstCall[pattern + 1] - 1;
    const vehicles = labels.vehicles[ready] + 1;
    if (!this.isFlat(pattern)) {
      const label = labels.add(Stage.aboard, call, run, base, fareState, ready, vehicles);
      labels.lastCall[label] = lastCall;
      return this.queue.push(key, label);
    }
    for (const { state, pence } of this.choicesOf(this.flatStep(fareState, run, call))) {
      const paid = base + costOfFare(weights, pence);
      const paidKey = this.keyOf(paid + weights.second * leaves, bound - bounds.toBoard[pattern], state, false, NONE);
      const rideTo = paidKey < this.cutOff ? labels.worthRidingTo(this.onLane[lane], lastCall, run, paid, state) : call;
      if (rideTo <= call) continue;
      const label = labels.add(Stage.aboard, call, run, paid, state, ready, vehicles);
      labels.lastCall[label] = rideTo;
      labels.joinLane(this.onLane, lane, label);
      this.queue.push(paidKey, label);
    }
  }

  private choicesOf(step: FareStep): readonly FareChoice[] {
    if (this.aim.followsTickets) return step.choices;
    this.single[0].pence = step.pence;
    return this.single;
  }

  private flatStep(fareState: number, run: number, call: number): FareStep {
    const { runs, pricing } = this.problem;
    const { route, ofCall } = this.timetable.patterns;
    const steps = (this.flatSteps[fareState] ??= new Map<number, FareStep>());
    let step = steps.get(route[ofCall[call]]);
    if (!step)
      steps.set(
        route[ofCall[call]],
        (step = fareAfter(runs, pricing, fareState, stretchOf(runs, run, call, call + 1))),
      );
    return step;
  }

  private ride(aboard: number): void {
    const { labels, bounds, problem } = this;
    const { runs } = problem;
    const { weights, prices, lastArrival } = this.aim;
    const { callNode, arriveSec } = runs.side;
    const run = labels.time[aboard];
    const boardedAt = labels.place[aboard];
    const isFlat = this.isFlat(this.timetable.patterns.ofCall[boardedAt]);
    const start = runs.start[run];
    const shift = runs.timingShift[run];
    const finish: Finish = { aboard, call: NONE, exit: null, arrival: 0, cost: this.cutOff };
    const [base, fareState] = [labels.base[aboard], labels.fareState[aboard]];
    let mayFall = false;

    for (let call = boardedAt + 1, lastCall = labels.lastCall[aboard]; call <= lastCall; call++) {
      const node = callNode[call];
      const time = start + arriveSec[shift + call];
      const least = this.keyOf(
        base + weights.second * time,
        bounds.arrived[node],
        fareState,
        true,
        isFlat ? node : NONE,
      );
      if (time > (lastArrival ? lastArrival[node] : problem.limit) || least >= this.cutOff) continue;
      if (isFlat) {
        this.alight(finish, call, time, base, fareState, false);
        continue;
      }
      const step = fareAfter(runs, problem.pricing, fareState, stretchOf(runs, run, boardedAt, call));
      mayFall ||= step.mayFall;
      for (const { state, pence, isOpen } of this.choicesOf(step)) {
        this.alight(finish, call, time, base + costOfFare(weights, pence), state, isOpen);
      }
    }
    if (finish.exit) {
      this.finishes.push({ ...finish, exit: finish.exit });
      this.cutOff = Math.min(this.cutOff, this.aim.slack?.(finish.cost) ?? finish.cost);
    }

    // The first run that can be caught is the best, unless a later one lets the traveller set off later or pay less.
    const ready = labels.parent[aboard];
    if (mayFall && prices) this.boardLater(ready, run, boardedAt, 0);
    else if (labels.stage[ready] === Stage.atEntry && weights.secondAtDoor < weights.second) {
      this.boardLater(ready, run, boardedAt, this.aim.departureStepSec);
    }
  }

  private alight(finish: Finish, call: number, time: number, base: number, fareState: number, isOpen: boolean): void {
    const { labels, bounds, arrivedAt, problem } = this;
    const { aboard } = finish;
    const node = problem.runs.side.callNode[call];
    const cost = base + this.aim.weights.second * time;
    const leaving = bounds.leaving[this.timetable.nodes.stop[node]];
    if (!isOpen && leaving < NEVER && cost + leaving < finish.cost) this.tryExits(finish, call, time, base);
    if (labels.vehicles[aboard] >= problem.maxVehicles) return;
    const key = this.keyOf(cost, bounds.arrived[node], fareState, true, node);
    if (key >= this.cutOff || labels.isCovered(arrivedAt[node], time, base, fareState)) return;
    const label = labels.add(Stage.arrived, call, time, base, fareState, aboard, labels.vehicles[aboard]);
    labels.isOpen[label] = Number(isOpen);
    labels.join(arrivedAt, node, label);
    this.queue.push(key, label);
  }

  private boardLater(ready: number, run: number, call: number, bySec: number): void {
    const { runs } = this.problem;
    let lane = runs.firstLane[this.timetable.patterns.ofCall[call]];
    while (runs.firstRun[lane + 1] <= run) lane++;
    this.board(ready, lane, run + 1, call, departureAt(runs, run, call) + bySec);
  }

  private tryExits(best: Finish, call: number, time: number, base: number): void {
    const { problem } = this;
    const { weights } = this.aim;
    const node = problem.runs.side.callNode[call];
    const stop = this.timetable.nodes.stop[node];
    for (const paths of problem.exits) {
      for (const exit of paths.at(stop)) {
        const seconds = secondsAt(problem, exit, node, false);
        const arrival = firstStart(problem.runs, exit, seconds, time) + seconds;
        const cost = base + weights.second * arrival + surchargeOf(weights, exit);
        if (arrival > problem.limit || cost >= best.cost || problem.admits?.(exit) === false) continue;
        if (this.labels.vehicles[best.aboard] + exit.vehicles > problem.maxVehicles) continue;
        Object.assign(best, { call, exit, arrival, cost });
      }
    }
  }

  private change(arrived: number): void {
    const { labels, bounds, readyAt, cutOff } = this;
    const { runs, changes } = this.problem;
    const { prices, weights } = this.aim;
    const { second, effort } = weights;
    const from = runs.side.callNode[labels.place[arrived]];
    const fareState = labels.fareState[arrived];
    const isOpen = labels.isOpen[arrived];
    const arrival = labels.time[arrived];

    for (let change = changes.first[from], end = changes.first[from + 1]; change < end; change++) {
      const node = changes.toNode[change];
      if (isOpen && !prices?.goesThrough(node)) continue;
      const time = arrival + changes.seconds[change];
      const base = labels.base[arrived] + effort * changes.walkSec[change];
      const key = this.keyOf(base + second * time, bounds.ready[node], fareState, false, node);
      if (key >= cutOff || labels.isCovered(readyAt[node], time, base, fareState)) continue;
      const label = labels.add(Stage.ready, node, time, base, fareState, arrived, labels.vehicles[arrived]);
      labels.join(readyAt, node, label);
      this.queue.push(key, label);
    }
  }

  /** A pattern that passengers sit through from trip to trip is priced ride by ride. */
  private isFlat(pattern: number): boolean {
    const route = this.timetable.patterns.route[pattern];
    return route !== NONE && this.problem.pricing.isFlat(route);
  }

  private trace({ aboard, call, exit, arrival, cost }: (typeof this.finishes)[number]): Solution {
    const { parent, place, time, stage } = this.labels;
    const { runs } = this.problem;
    const stretches: Stretch[] = [];
    for (;;) {
      stretches.unshift(stretchOf(runs, time[aboard], place[aboard], call));
      const ready = parent[aboard];
      if (stage[ready] === Stage.atEntry) {
        const entry = this.entries[parent[ready]];
        const departure = settingOff(this.problem, entry, place[ready], departureAt(runs, time[aboard], place[aboard]));
        return { entry, exit, departure, arrival, cost, stretches };
      }
      call = place[parent[ready]];
      aboard = parent[parent[ready]];
    }
  }
}
