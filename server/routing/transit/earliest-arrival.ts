import { IndexSet } from './index-set';
import { firstOpen, type Problem } from './problem';
import { firstLeaving, type Runs } from './runs';
import type { Timetable } from './timetable';
import { NEVER } from './timing';

/** RAPTOR (Delling, Pajor and Werneck, 2012), for the time alone. Each round adds one vehicle. */
export class EarliestArrival {
  /** By berth: the earliest that a vehicle has set anyone down, and that anyone is ready to board. */
  private readonly arrived: Int32Array;
  private readonly ready: Int32Array;
  /** `ready` where the last round improved it, and `NEVER` elsewhere. */
  private readonly newlyReady: Int32Array;
  private readonly arrivedBerths: IndexSet;
  private readonly readyBerths: IndexSet;
  private readonly patterns: IndexSet;
  /** By pattern: the first and last calls at which someone is newly ready. */
  private readonly firstMarked: Int32Array;
  private readonly lastMarked: Int32Array;
  /** Only what comes before this can matter. */
  private cutOff = 0;

  constructor({ berths, patterns }: Timetable) {
    this.arrived = new Int32Array(berths.count);
    this.ready = new Int32Array(berths.count);
    this.newlyReady = new Int32Array(berths.count).fill(NEVER);
    this.arrivedBerths = new IndexSet(berths.count);
    this.readyBerths = new IndexSet(berths.count);
    this.patterns = new IndexSet(patterns.count);
    this.firstMarked = new Int32Array(patterns.count);
    this.lastMarked = new Int32Array(patterns.count);
  }

  /** Null if nothing arrives by the limit. */
  solve(problem: Problem): number | null {
    const { runs, entries, exits, time, limit, maxVehicles } = problem;
    const leastExitSec = exits.reduce((least, { seconds }) => Math.min(least, seconds), NEVER);
    let best = limit + 1;
    this.cutOff = best - leastExitSec;
    this.arrived.fill(NEVER);
    this.ready.fill(NEVER);

    for (let vehicles = 1; vehicles <= maxVehicles; vehicles++) {
      this.change(runs);
      for (const entry of entries) {
        if (entry.vehicles === vehicles - 1) this.offerReady(entry.berth, firstOpen(entry, time) + entry.seconds);
      }
      this.ride(runs, problem.barredKinds);
      for (const exit of exits) {
        if (vehicles + exit.vehicles > maxVehicles) continue;
        best = Math.min(best, firstOpen(exit, this.arrived[exit.berth]) + exit.seconds);
      }
      this.cutOff = best - leastExitSec;
    }
    this.arrivedBerths.clear();
    return best <= limit ? best : null;
  }

  private offerReady(berth: number, time: number): void {
    if (time >= this.ready[berth]) return;
    this.ready[berth] = time;
    this.newlyReady[berth] = time;
    this.readyBerths.add(berth);
  }

  private change({ side }: Runs): void {
    const { arrived, arrivedBerths, cutOff } = this;
    const { first, toBerth, seconds } = side.changes;
    for (let index = 0; index < arrivedBerths.size; index++) {
      const berth = arrivedBerths.members[index];
      const arrival = arrived[berth];
      for (let change = first[berth], end = first[berth + 1]; change < end; change++) {
        const time = arrival + seconds[change];
        if (time >= cutOff) break;
        this.offerReady(toBerth[change], time);
      }
    }
    arrivedBerths.clear();
  }

  private ride(runs: Runs, barredKinds: number): void {
    const { patterns, readyBerths, firstMarked, lastMarked } = this;
    const { first, member } = runs.side.boardings;
    const { ofCall, kind } = runs.timetable.patterns;
    for (let index = 0; index < readyBerths.size; index++) {
      const berth = readyBerths.members[index];
      for (let boarding = first[berth], end = first[berth + 1]; boarding < end; boarding++) {
        const call = member[boarding];
        const pattern = ofCall[call];
        if (patterns.add(pattern)) firstMarked[pattern] = lastMarked[pattern] = call;
        else if (call < firstMarked[pattern]) firstMarked[pattern] = call;
        else if (call > lastMarked[pattern]) lastMarked[pattern] = call;
      }
    }

    for (let index = 0; index < patterns.size; index++) {
      const pattern = patterns.members[index];
      if (kind[pattern] & barredKinds) continue;
      for (let lane = runs.firstLane[pattern]; lane < runs.firstLane[pattern + 1]; lane++)
        this.scan(runs, pattern, lane);
    }
    patterns.clear();
    for (let index = 0; index < readyBerths.size; index++) this.newlyReady[readyBerths.members[index]] = NEVER;
    readyBerths.clear();
  }

  private scan(runs: Runs, pattern: number, lane: number): void {
    const { arrived, newlyReady, arrivedBerths, cutOff } = this;
    const { start, timingShift } = runs;
    const { callBerth, arriveSec, departSec } = runs.side;
    const firstRun = runs.firstRun[lane];
    const endCall = runs.timetable.patterns.firstCall[pattern + 1];
    const lastMarked = this.lastMarked[pattern];
    let run = runs.firstRun[lane + 1];
    let runStart = NEVER;
    let shift = timingShift[firstRun];

    for (let call = this.firstMarked[pattern]; call < endCall; call++) {
      const berth = callBerth[call];
      const arrival = runStart + arriveSec[shift + call];
      if (arrival < cutOff) {
        if (arrival < arrived[berth]) {
          arrived[berth] = arrival;
          arrivedBerths.add(berth);
        }
      } else if (call > lastMarked && runStart + departSec[shift + call] >= cutOff) return;

      const ready = newlyReady[berth];
      if (ready < cutOff && run > firstRun && start[run - 1] + departSec[timingShift[run - 1] + call] >= ready) {
        if (runStart === NEVER) run = firstLeaving(runs, firstRun, run - 1, call, ready);
        else
          do run--;
          while (run > firstRun && start[run - 1] + departSec[timingShift[run - 1] + call] >= ready);
        runStart = start[run];
        shift = timingShift[run];
      }
    }
  }
}
