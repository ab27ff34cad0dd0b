import { NONE } from '../../../model/schedule';
import { MinHeap } from '../../min-heap';
import { fareAfter, type Stretch, stretchOf } from '../stretches';
import { type FareStep, NO_TICKETS } from '../pricing';
import { departureAt, firstLeaving } from '../runs/runs';
import type { Timetable } from '../timetable/timetable';
import { Labels, Stage } from './labels';
import type { LowerBounds } from './lower-bounds';
import { costOfFare, firstStart, lastStart, type Problem, secondsAt, surchargeOf } from './problem';

/** A whole journey, on the search's clock. `stretches` are in the order in which the search met them. */
export interface Solution {
  entry: number;
  exit: number;
  departure: number;
  arrival: number;
  cost: number;
  stretches: Stretch[];
}

type Finish = Pick<Solution, 'exit' | 'arrival' | 'cost'> & { aboard: number; call: number };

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
  /** By fare state, and then by route. */
  private readonly flatSteps: (Map<number, FareStep> | undefined)[] = [];
  private finishes: Finish[] = [];
  private cutOff = 0;

  constructor(
    private readonly timetable: Timetable,
    private readonly bounds: LowerBounds,
  ) {
    this.arrivedAt = new Int32Array(timetable.nodes.count);
    this.readyAt = new Int32Array(timetable.nodes.count);
  }

  /** For each run that leads to an exit within the cut-off, the best journey that ends on it. The best is first. */
  solve(problem: Problem): Solution[] {
    const { labels, queue } = this;
    this.start(problem);
    for (let entry = 0; entry < problem.entries.length; entry++) this.enter(entry);
    const maxLabels = labels.count + problem.maxLabels;
    while (queue.size > 0 && queue.leastKey < this.cutOff && labels.count < maxLabels) {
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

  private start(problem: Problem): void {
    const { weights, isExactInPrice, pricing, runs } = problem;
    this.problem = problem;
    this.cutOff = problem.maxCost;
    this.flatSteps.length = 0;
    this.finishes = [];
    this.queue.clear();
    this.labels.count = 0;
    this.labels.handicap = isExactInPrice ? (a, b) => weights.penny * pricing.handicapPence(a, b) : () => 0;
    if (this.onLane.length < runs.firstRun.length) this.onLane = new Int32Array(runs.firstRun.length);
    for (const sets of [this.arrivedAt, this.readyAt, this.onLane]) sets.fill(NONE);
  }

  /** What a label has cost by a time, less whatever its tickets may give back. */
  private costAt(time: number, base: number, fareState: number): number {
    const { weights, isExactInPrice, pricing } = this.problem;
    const cost = base + weights.second * time;
    return isExactInPrice ? cost - weights.penny * pricing.refundPence(fareState) : cost;
  }

  /** The `base` of a label that sets off at a time, by an entry with this surcharge. */
  private baseFrom(departure: number, surcharge: number): number {
    const { second, secondAtDoor } = this.problem.weights;
    return surcharge + secondAtDoor * (departure - this.problem.time) - second * departure;
  }

  private enter(entry: number): void {
    const { problem, labels, readyAt } = this;
    const { weights } = problem;
    const path = problem.entries[entry];
    const { first, member } = this.timetable.nodes.byStop;
    for (let at = first[path.stop]; at < first[path.stop + 1]; at++) {
      const node = member[at];
      const bound = this.bounds.ready[node];
      if (weights.second * path.seconds + bound >= this.cutOff) continue;
      const seconds = secondsAt(problem, path, node, true);
      const departure = firstStart(problem.runs, path, seconds, problem.time);
      if (departure >= problem.windowEnd) continue;
      const base = this.baseFrom(departure, surchargeOf(weights, path));
      const key = base + weights.second * (departure + seconds) + bound;
      if (key >= this.cutOff) continue;
      const label = labels.add(Stage.atEntry, node, departure + seconds, base, NO_TICKETS, entry, path.vehicles);
      labels.join(readyAt, node, label);
      this.queue.push(key, label);
    }
  }

  private catchRuns(ready: number): void {
    const { labels, bounds } = this;
    const { runs } = this.problem;
    const { first, member } = runs.side.boardings;
    const { ofCall } = this.timetable.patterns;
    const node = labels.place[ready];
    const time = labels.time[ready];
    const cost = this.costAt(time, labels.base[ready], labels.fareState[ready]);

    for (let at = first[node], end = first[node + 1]; at < end; at++) {
      const call = member[at];
      if (cost + bounds.boarding[call] >= this.cutOff) continue;
      const pattern = ofCall[call];
      for (let lane = runs.firstLane[pattern]; lane < runs.firstLane[pattern + 1]; lane++) {
        const run = firstLeaving(runs, runs.firstRun[lane], runs.firstRun[lane + 1], call, time);
        if (run < runs.firstRun[lane + 1]) this.board(ready, lane, run, call);
      }
    }
  }

  /** A flat fare is paid on boarding, and any other on alighting. */
  private board(ready: number, lane: number, run: number, call: number): void {
    const { labels, bounds, problem } = this;
    const { runs } = problem;
    const { ofCall, firstCall } = this.timetable.patterns;
    const pattern = ofCall[call];
    const leaves = departureAt(runs, run, call);
    let base = labels.base[ready];
    const fareState = labels.fareState[ready];
    if (labels.stage[ready] === Stage.atEntry) {
      const departure = this.settingOff(ready, leaves);
      if (departure >= problem.windowEnd) return;
      base = this.baseFrom(departure, surchargeOf(problem.weights, problem.entries[labels.parent[ready]]));
    }
    const key = this.costAt(leaves, base, fareState) + bounds.boarding[call];
    if (key >= this.cutOff || leaves > problem.limit) return;

    base += problem.weights.vehicle;
    if (this.fareBasis(pattern) !== 'route') {
      const label = labels.add(Stage.aboard, call, run, base, fareState, ready, labels.vehicles[ready] + 1);
      labels.lastCall[label] = firstCall[pattern + 1] - 1;
      return this.queue.push(key, label);
    }
    const step = this.flatStep(fareState, run, call);
    this.boardPaying(ready, lane, run, call, base, step);
    if (step.others && problem.isExactInPrice)
      for (const way of step.others) this.boardPaying(ready, lane, run, call, base, way);
  }

  private boardPaying(
    ready: number,
    lane: number,
    run: number,
    call: number,
    before: number,
    { state, pence }: FareStep,
  ): void {
    const { labels, bounds, problem } = this;
    const { ofCall, firstCall } = this.timetable.patterns;
    const pattern = ofCall[call];
    const base = before + costOfFare(problem.weights, pence);
    const key =
      this.costAt(departureAt(problem.runs, run, call), base, state) + bounds.boarding[call] - bounds.toBoard[pattern];
    if (key >= this.cutOff) return;
    const lastCall = labels.worthRidingTo(this.onLane[lane], firstCall[pattern + 1] - 1, run, base, state);
    if (lastCall <= call) return;
    const label = labels.add(Stage.aboard, call, run, base, state, ready, labels.vehicles[ready] + 1);
    labels.lastCall[label] = lastCall;
    labels.joinLane(this.onLane, lane, label);
    this.queue.push(key, label);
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

  private settingOff(atEntry: number, leaves: number): number {
    const { labels, problem } = this;
    const path = problem.entries[labels.parent[atEntry]];
    const seconds = secondsAt(problem, path, labels.place[atEntry], true);
    return lastStart(problem.runs, path, seconds, leaves - seconds);
  }

  private ride(aboard: number): void {
    const { labels, bounds, problem } = this;
    const { runs } = problem;
    const { callNode, arriveSec } = runs.side;
    const run = labels.time[aboard];
    const boardedAt = labels.place[aboard];
    const basis = this.fareBasis(this.timetable.patterns.ofCall[boardedAt]);
    const start = runs.start[run];
    const shift = runs.timingShift[run];
    const finish = { aboard, call: NONE, exit: NONE, arrival: 0, cost: this.cutOff };
    let mayFall = false;

    for (let call = boardedAt + 1, lastCall = labels.lastCall[aboard]; call <= lastCall; call++) {
      const node = callNode[call];
      const time = start + arriveSec[shift + call];
      const base = labels.base[aboard];
      const fareState = labels.fareState[aboard];
      if (time > problem.limit || this.costAt(time, base, fareState) + bounds.arrived[node] >= this.cutOff) continue;
      const step =
        basis === 'route' ? null : fareAfter(runs, problem.pricing, fareState, stretchOf(runs, run, boardedAt, call));
      const paid = step ? base + costOfFare(problem.weights, step.pence) : base;
      mayFall ||= step?.mayFall === true;
      this.tryExits(finish, call, time, paid);
      if (labels.vehicles[aboard] >= problem.maxVehicles) continue;
      this.alight(aboard, call, time, paid, step?.state ?? fareState);
      if (!step?.others || !problem.isExactInPrice) continue;
      for (const way of step.others)
        this.alight(aboard, call, time, base + costOfFare(problem.weights, way.pence), way.state);
    }
    if (finish.exit !== NONE) {
      this.finishes.push(finish);
      this.cutOff = Math.min(this.cutOff, problem.slack?.(finish.cost) ?? finish.cost);
    }

    // The first run that can be caught is the best, unless a later one lets the traveller set off later or pay less.
    const ready = labels.parent[aboard];
    const mayGain =
      (labels.stage[ready] === Stage.atEntry && problem.weights.secondAtDoor < problem.weights.second) ||
      (mayFall && problem.isExactInPrice);
    if (mayGain) this.boardNext(ready, run, boardedAt);
  }

  private alight(aboard: number, call: number, time: number, base: number, fareState: number): void {
    const { labels, arrivedAt } = this;
    const node = this.problem.runs.side.callNode[call];
    const key = this.costAt(time, base, fareState) + this.bounds.arrived[node];
    if (key >= this.cutOff || labels.isCovered(arrivedAt[node], time, base, fareState)) return;
    const label = labels.add(Stage.arrived, call, time, base, fareState, aboard, labels.vehicles[aboard]);
    labels.join(arrivedAt, node, label);
    this.queue.push(key, label);
  }

  private boardNext(ready: number, run: number, call: number): void {
    const { firstLane, firstRun } = this.problem.runs;
    let lane = firstLane[this.timetable.patterns.ofCall[call]];
    while (firstRun[lane + 1] <= run) lane++;
    if (run + 1 < firstRun[lane + 1]) this.board(ready, lane, run + 1, call);
  }

  private tryExits(best: Finish, call: number, time: number, base: number): void {
    const { problem, bounds } = this;
    const { runs, exits } = problem;
    const node = runs.side.callNode[call];
    for (let exit = bounds.firstExit[this.timetable.nodes.stop[node]]; exit !== NONE; exit = bounds.nextExit[exit]) {
      const path = exits[exit];
      const seconds = secondsAt(problem, path, node, false);
      const arrival = firstStart(runs, path, seconds, time) + seconds;
      const cost = base + problem.weights.second * arrival + surchargeOf(problem.weights, path);
      if (arrival > problem.limit || cost >= best.cost || problem.admits?.(path) === false) continue;
      if (this.labels.vehicles[best.aboard] + path.vehicles > problem.maxVehicles) continue;
      best.call = call;
      best.exit = exit;
      best.arrival = arrival;
      best.cost = cost;
    }
  }

  private change(arrived: number): void {
    const { labels, bounds, readyAt, cutOff } = this;
    const { runs, changes, weights } = this.problem;
    const { second, effort } = weights;
    const from = runs.side.callNode[labels.place[arrived]];
    const fareState = labels.fareState[arrived];
    const arrival = labels.time[arrived];
    const cost = this.costAt(arrival, labels.base[arrived], fareState);

    for (let change = changes.first[from], end = changes.first[from + 1]; change < end; change++) {
      const node = changes.toNode[change];
      const surcharge = effort * changes.walkSec[change];
      const key = cost + second * changes.seconds[change] + surcharge + bounds.ready[node];
      if (key >= cutOff) continue;
      const time = arrival + changes.seconds[change];
      const base = labels.base[arrived] + surcharge;
      if (labels.isCovered(readyAt[node], time, base, fareState)) continue;
      const label = labels.add(Stage.ready, node, time, base, fareState, arrived, labels.vehicles[arrived]);
      labels.join(readyAt, node, label);
      this.queue.push(key, label);
    }
  }

  /** A pattern that passengers sit through from trip to trip is priced ride by ride. */
  private fareBasis(pattern: number): ReturnType<Problem['pricing']['dependsOn']> {
    const route = this.timetable.patterns.route[pattern];
    return route === NONE ? 'stops' : this.problem.pricing.dependsOn(route);
  }

  private trace({ aboard, call, exit, arrival, cost }: Finish): Solution {
    const { parent, place, time, stage } = this.labels;
    const { runs } = this.problem;
    const stretches: Stretch[] = [];
    for (;;) {
      stretches.unshift(stretchOf(runs, time[aboard], place[aboard], call));
      const ready = parent[aboard];
      if (stage[ready] === Stage.atEntry) {
        const departure = this.settingOff(ready, departureAt(runs, time[aboard], place[aboard]));
        return { entry: parent[ready], exit, departure, arrival, cost, stretches };
      }
      call = place[parent[ready]];
      aboard = parent[parent[ready]];
    }
  }
}
