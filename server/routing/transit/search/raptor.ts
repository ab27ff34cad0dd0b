import { NONE } from '../../../model/schedule';
import { NO_WEIGHTS, type AccessEgress } from '../request';
import { departureAt, firstLeaving } from '../runs/runs';
import { type Stretch, stretchOf } from '../stretches';
import type { Timetable } from '../timetable/timetable';
import { NEVER } from '../timetable/timing';
import { firstStart, type Problem, secondsAt, settingOff, type Solution } from './problem';
import { Improved, least, MANY_IMPROVED } from './scanning';

const BY_VEHICLES = { ...NO_WEIGHTS, vehicle: 1 };

/**
 * The fields of a boarding. It follows another, whose run was left at `LEFT_AT`. The first of a journey follows
 * `NONE`, and there `LEFT_AT` is its entry.
 */
const [RUN, CALL, FOLLOWS, LEFT_AT, BOARDING_SIZE] = [0, 1, 2, 3, 4];

/** The best journey so far with some number of vehicles. */
interface Finish {
  boarding: number;
  call: number;
  exit: AccessEgress;
  arrival: number;
}

/** The earliest time at each transfer node, and the boarding and call that it came by. */
class Arrivals {
  readonly time: Int32Array;
  readonly boarding: Int32Array;
  readonly call: Int32Array;
  readonly improved: Improved;

  constructor(nodeCount: number) {
    [this.time, this.boarding, this.call] = [0, 1, 2].map(() => new Int32Array(nodeCount));
    this.improved = new Improved(nodeCount);
  }

  clear(): void {
    this.time.fill(NEVER);
    this.improved.take();
  }

  improve(node: number, time: number, boarding: number, call: number): void {
    this.time[node] = time;
    this.boarding[node] = boarding;
    this.call[node] = call;
    this.improved.add(node);
  }
}

/** RAPTOR (Delling, Pajor and Werneck, 2012), with one round for each vehicle. It weighs nothing else but time. */
export class Raptor {
  private readonly arrived: Arrivals;
  private readonly ready: Arrivals;
  private readonly isExit: Uint8Array;
  /** By transfer node, whether it improved in the last round. By pattern, a call no later than the first such. */
  private readonly isMarked: Uint8Array;
  private readonly firstMarked: Int32Array;
  private boardings = new Int32Array(0);
  private boardingsEnd = 0;
  private problem!: Problem;
  private entries: AccessEgress[] = [];
  /** By number of vehicles. */
  private finishes: (Finish | undefined)[] = [];
  /** Only what is earlier than this can be of use. */
  private cutOff = 0;

  constructor(private readonly timetable: Timetable) {
    const { nodes, patterns, schedule } = timetable;
    this.arrived = new Arrivals(nodes.count);
    this.ready = new Arrivals(nodes.count);
    this.isExit = new Uint8Array(schedule.stops.count);
    this.isMarked = new Uint8Array(nodes.count);
    this.firstMarked = new Int32Array(patterns.count);
  }

  /** The earliest arrival with each number of vehicles, where that is earlier than with fewer. The fewest are first. */
  solve(problem: Problem): Solution[] {
    this.start(problem);
    const solutions: Solution[] = [];
    for (let vehicles = 1; vehicles <= problem.maxVehicles; vehicles++) {
      if (vehicles <= 2) this.enter(vehicles - 1);
      const hasImproved = this.mark();
      if (!hasImproved && vehicles >= Math.max(2, this.finishes.length)) break;
      this.cutOff = Math.min(this.cutOff, this.finishes[vehicles]?.arrival ?? NEVER);
      for (const pattern of problem.patterns) if (this.firstMarked[pattern] !== NEVER) this.scan(pattern);

      const nodes = this.arrived.improved.take();
      this.tryExits(nodes, vehicles);
      const finish = this.finishes[vehicles];
      if (finish && finish.arrival < (solutions.at(-1)?.arrival ?? NEVER)) solutions.push(this.trace(finish));
      if (vehicles < problem.maxVehicles) this.change(nodes);
    }
    return solutions;
  }

  /** By transfer node, the earliest that anyone is set down there or ready to board, when every round has been run. */
  spread(problem: Problem): { arrived: Int32Array; ready: Int32Array } {
    this.solve({ ...problem, exits: [], maxVehicles: Infinity, windowEnd: Infinity });
    return { arrived: this.arrived.time, ready: this.ready.time };
  }

  private start(problem: Problem): void {
    this.problem = problem;
    this.cutOff = problem.limit + 1;
    this.entries = [];
    this.finishes = [];
    this.boardingsEnd = 0;
    this.arrived.clear();
    this.ready.clear();
    this.isExit.fill(0);
    for (const exits of problem.exits) {
      exits.forEachStop(BY_VEHICLES, problem.maxVehicles, (stop) => (this.isExit[stop] = 1));
    }
  }

  /** Sets off by the entries that take this many vehicles. */
  private enter(vehicles: number): void {
    const { problem, ready } = this;
    const { first, member } = this.timetable.nodes.byStop;
    for (const entries of problem.entries) {
      entries.forEachStop(BY_VEHICLES, vehicles + 1, (stop) => {
        for (const path of entries.at(stop)) {
          for (let at = first[stop]; path.vehicles === vehicles && at < first[stop + 1]; at++) {
            const seconds = secondsAt(problem, path, member[at], true);
            const departure = firstStart(problem.runs, path, seconds, problem.time);
            if (departure >= problem.windowEnd || departure + seconds >= ready.time[member[at]]) continue;
            ready.improve(member[at], departure + seconds, NONE, this.entries.push(path) - 1);
          }
        }
      });
    }
  }

  private mark(): boolean {
    const { isMarked, firstMarked, cutOff } = this;
    const { first, member } = this.problem.runs.side.boardings;
    const { ofCall, firstCall } = this.timetable.patterns;
    const { time } = this.ready;
    const nodes = this.ready.improved.take();
    isMarked.fill(0);
    const scansAll = nodes.length > MANY_IMPROVED * isMarked.length;
    if (scansAll) firstMarked.set(firstCall.subarray(0, firstMarked.length));
    else firstMarked.fill(NEVER);
    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index];
      if (time[node] >= cutOff) continue;
      isMarked[node] = 1;
      if (scansAll) continue;
      for (let at = first[node], end = first[node + 1]; at < end; at++) {
        const call = member[at];
        const pattern = ofCall[call];
        firstMarked[pattern] = least(firstMarked[pattern], call);
      }
    }
    return nodes.length > 0;
  }

  private scan(pattern: number): void {
    const { arrived, isMarked, cutOff } = this;
    const { runs } = this.problem;
    const { start, timingShift, firstRun, firstLane } = runs;
    const { callNode, arriveSec, departSec } = runs.side;
    const [arrivedAt, readyAt] = [arrived.time, this.ready.time];
    const endCall = this.timetable.patterns.firstCall[pattern + 1];
    for (let lane = firstLane[pattern]; lane < firstLane[pattern + 1]; lane++) {
      const lowest = firstRun[lane];
      // The run in hand, and the one before it, which is the latest that it would pay to change onto.
      let [boarding, runStart, shift] = [NONE, NEVER, timingShift[lowest]];
      let before = firstRun[lane + 1] - 1;
      for (let call = this.firstMarked[pattern]; call < endCall; call++) {
        const node = callNode[call];
        const time = runStart + arriveSec[shift + call];
        if (time < arrivedAt[node] && time < cutOff) arrived.improve(node, time, boarding, call);
        if (!isMarked[node] || before < lowest) continue;
        if (start[before] + departSec[timingShift[before] + call] < readyAt[node]) continue;

        const run = firstLeaving(runs, lowest, before, call, readyAt[node]);
        const next = this.board(run, call, node);
        if (next === NONE) continue;
        boarding = next;
        runStart = start[run];
        shift = timingShift[run];
        before = run - 1;
      }
    }
  }

  /** `NONE` if that would mean setting off after the window. */
  private board(run: number, call: number, node: number): number {
    const { ready, problem } = this;
    const follows = ready.boarding[node];
    if (follows === NONE && problem.windowEnd < Infinity) {
      const leaves = departureAt(problem.runs, run, call);
      if (settingOff(problem, this.entries[ready.call[node]], node, leaves) >= problem.windowEnd) return NONE;
    }
    const boarding = this.boardingsEnd;
    this.boardingsEnd += BOARDING_SIZE;
    if (this.boardingsEnd > this.boardings.length) {
      const longer = new Int32Array(2 * this.boardingsEnd);
      longer.set(this.boardings);
      this.boardings = longer;
    }
    const { boardings } = this;
    boardings[boarding + RUN] = run;
    boardings[boarding + CALL] = call;
    boardings[boarding + FOLLOWS] = follows;
    boardings[boarding + LEFT_AT] = ready.call[node];
    return boarding;
  }

  private tryExits(nodes: Int32Array, vehicles: number): void {
    const { problem, arrived, finishes, isExit } = this;
    const { stop } = this.timetable.nodes;
    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index];
      if (!isExit[stop[node]] || arrived.time[node] >= this.cutOff) continue;
      for (const exits of problem.exits) {
        for (const exit of exits.at(stop[node])) {
          const seconds = secondsAt(problem, exit, node, false);
          const arrival = firstStart(problem.runs, exit, seconds, arrived.time[node]) + seconds;
          const all = vehicles + exit.vehicles;
          if (arrival >= Math.min(this.cutOff, finishes[all]?.arrival ?? NEVER)) continue;
          if (all > problem.maxVehicles || problem.admits?.(exit) === false) continue;
          finishes[all] = { boarding: arrived.boarding[node], call: arrived.call[node], exit, arrival };
          if (all === vehicles) this.cutOff = arrival;
        }
      }
    }
  }

  private change(nodes: Int32Array): void {
    const { arrived, ready, cutOff } = this;
    const { first, toNode, seconds } = this.problem.changes;
    const readyAt = ready.time;
    for (let index = 0; index < nodes.length; index++) {
      const from = nodes[index];
      const arrival = arrived.time[from];
      for (let change = first[from], end = first[from + 1]; change < end; change++) {
        const time = arrival + seconds[change];
        if (time >= cutOff) break;
        if (time < readyAt[toNode[change]]) {
          ready.improve(toNode[change], time, arrived.boarding[from], arrived.call[from]);
        }
      }
    }
  }

  private trace({ boarding, call: leftAt, exit, arrival }: Finish): Solution {
    const { boardings, problem } = this;
    const { runs } = problem;
    const stretches: Stretch[] = [];
    for (;;) {
      const [run, call] = [boardings[boarding + RUN], boardings[boarding + CALL]];
      stretches.unshift(stretchOf(runs, run, call, leftAt));
      leftAt = boardings[boarding + LEFT_AT];
      boarding = boardings[boarding + FOLLOWS];
      if (boarding !== NONE) continue;
      const entry = this.entries[leftAt];
      const departure = settingOff(problem, entry, runs.side.callNode[call], departureAt(runs, run, call));
      return { entry, exit, departure, arrival, cost: arrival - problem.time, stretches };
    }
  }
}
