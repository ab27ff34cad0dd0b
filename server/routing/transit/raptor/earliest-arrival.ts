import { firstLeaving, type Runs } from '../runs/runs';
import type { Timetable } from '../timetable/timetable';
import { NEVER } from '../timetable/timing';
import { IndexSet } from './index-set';
import { firstOpen, type Problem } from './problem';

/** RAPTOR (Delling, Pajor and Werneck, 2012), for the time alone. Each round adds one vehicle. */
export class EarliestArrival {
  /** By node: the earliest that a vehicle has set anyone down, and that anyone is ready to board. */
  private readonly arrived: Int32Array;
  private readonly ready: Int32Array;
  /** `ready` where the last round improved it, and `NEVER` elsewhere. */
  private readonly newlyReady: Int32Array;
  private readonly arrivedNodes: IndexSet;
  private readonly readyNodes: IndexSet;
  private readonly patterns: IndexSet;
  /** By pattern: the first and last calls at which someone is newly ready. */
  private readonly firstMarked: Int32Array;
  private readonly lastMarked: Int32Array;
  /** Only what comes before this can matter. */
  private cutOff = 0;

  constructor({ nodes, patterns }: Timetable) {
    this.arrived = new Int32Array(nodes.count);
    this.ready = new Int32Array(nodes.count);
    this.newlyReady = new Int32Array(nodes.count).fill(NEVER);
    this.arrivedNodes = new IndexSet(nodes.count);
    this.readyNodes = new IndexSet(nodes.count);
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
        if (entry.vehicles === vehicles - 1) this.offerReady(entry.node, firstOpen(entry, time) + entry.seconds);
      }
      this.ride(runs, problem.barredKinds);
      for (const exit of exits) {
        if (vehicles + exit.vehicles > maxVehicles) continue;
        best = Math.min(best, firstOpen(exit, this.arrived[exit.node]) + exit.seconds);
      }
      this.cutOff = best - leastExitSec;
    }
    this.arrivedNodes.clear();
    return best <= limit ? best : null;
  }

  private offerReady(node: number, time: number): void {
    if (time >= this.ready[node]) return;
    this.ready[node] = time;
    this.newlyReady[node] = time;
    this.readyNodes.add(node);
  }

  private change({ side }: Runs): void {
    const { arrived, arrivedNodes, cutOff } = this;
    const { first, toNode, seconds } = side.changes;
    for (let index = 0; index < arrivedNodes.size; index++) {
      const node = arrivedNodes.members[index];
      const arrival = arrived[node];
      for (let change = first[node], end = first[node + 1]; change < end; change++) {
        const time = arrival + seconds[change];
        if (time >= cutOff) break;
        this.offerReady(toNode[change], time);
      }
    }
    arrivedNodes.clear();
  }

  private ride(runs: Runs, barredKinds: number): void {
    const { patterns, readyNodes, firstMarked, lastMarked } = this;
    const { first, member } = runs.side.boardings;
    const { ofCall, kind } = runs.timetable.patterns;
    for (let index = 0; index < readyNodes.size; index++) {
      const node = readyNodes.members[index];
      for (let boarding = first[node], end = first[node + 1]; boarding < end; boarding++) {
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
    for (let index = 0; index < readyNodes.size; index++) this.newlyReady[readyNodes.members[index]] = NEVER;
    readyNodes.clear();
  }

  private scan(runs: Runs, pattern: number, lane: number): void {
    const { arrived, newlyReady, arrivedNodes, cutOff } = this;
    const { start, timingShift } = runs;
    const { callNode, arriveSec, departSec } = runs.side;
    const firstRun = runs.firstRun[lane];
    const endCall = runs.timetable.patterns.firstCall[pattern + 1];
    const lastMarked = this.lastMarked[pattern];
    let run = runs.firstRun[lane + 1];
    let runStart = NEVER;
    let shift = timingShift[firstRun];

    for (let call = this.firstMarked[pattern]; call < endCall; call++) {
      const node = callNode[call];
      const arrival = runStart + arriveSec[shift + call];
      if (arrival < cutOff) {
        if (arrival < arrived[node]) {
          arrived[node] = arrival;
          arrivedNodes.add(node);
        }
      } else if (call > lastMarked && runStart + departSec[shift + call] >= cutOff) return;

      const ready = newlyReady[node];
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
