import { append } from '../../../model/groups';
import { NONE } from '../../../model/schedule';
import { basketAfter, hopOf } from '../hops';
import { departureAt, type Runs } from '../runs/runs';
import { NEVER } from '../timetable/timing';
import { CALL, type DepartureBoards, LANE, ROW } from './departure-boards';
import type { Departure } from './departures';
import type { Front, Outcome } from './front';
import type { Labels } from './labels';
import { isInTime, LEVELS, type LowerBounds } from './lower-bounds';
import type { End, RangeProblem } from './problem';
import type { Standing, Standings } from './standings';

/**
 * A journey that is behind on every count may still win later, with a through ticket or a transfer that has time left.
 * Such hopes multiply with every change, so past this many labels two of them no longer both survive. On a few lines
 * there is time to follow them much further.
 */
function fewLabels({ laneCallCount }: Runs): number {
  return laneCallCount < 300 ? 50_000 : 2000;
}

/** What the sweeps of one search share. */
export interface SweepTools {
  problem: RangeProblem;
  departures: readonly Departure[];
  standings: Standings;
  front: Front;
  labels: Labels;
  boards: DepartureBoards;
  bounds: LowerBounds;
  /** By pattern. */
  isFlat: Uint8Array;
  /** By node, with every bag empty. */
  arrivalBags: Int32Array;
  readyBags: Int32Array;
}

/**
 * Multi-criteria range RAPTOR towards one kind of exit. Departures are taken latest first and labels are kept from
 * each to the next, so only what a departure improves is ever looked at. A round follows the runs that were just
 * boarded, rather than whole patterns, because the lower bounds leave so few.
 */
export class Sweep {
  readonly outcomes: Outcome[] = [];
  private readonly laneBags: Int32Array;
  private readonly exitsAt = new Map<number, End[]>();

  constructor(
    private readonly tools: SweepTools,
    exits: readonly End[],
  ) {
    this.laneBags = new Int32Array(tools.problem.runs.firstRun.length).fill(NONE);
    for (const exit of exits) append(this.exitsAt, exit.node, exit);
  }

  /** `rivals` are the journeys of earlier sweeps, latest first. `standingAt` has each entry's. */
  run(standingAt: readonly Standing[], rivals: readonly Outcome[]): void {
    const { labels, front, problem, departures } = this.tools;
    let rival = 0;
    for (let index = 0; index < departures.length;) {
      const { time, entry } = departures[index];
      while (rival < rivals.length && rivals[rival].departure >= time) front.add(rivals[rival++]);

      const first = labels.count;
      const isLastPass = first > problem.labelBudget && time < problem.windowEnd;
      for (; index < departures.length; index++) {
        const standing = standingAt[departures[index].entry];
        if (!isLastPass && (departures[index].time !== time || standing.needs !== standingAt[entry].needs)) break;
        this.setOut(index, standing);
      }
      for (let next = first; next < labels.count;) next = this.round(next);
    }
  }

  private setOut(departure: number, standing: Standing): void {
    const { front, problem, departures, bounds } = this.tools;
    const { lane, run, call } = departures[departure];
    const leaves = departureAt(problem.runs, run, call);
    if (!isInTime(bounds.fromBoarding, call * LEVELS, leaves, front.deadlines(standing))) return;
    if (standing.ridesLeft > 0) this.board(lane, run, call, standing, ~departure);
  }

  /** Takes the aboard labels from `first` on through one ride and one change. Returns the first of the next. */
  private round(first: number): number {
    const { labels } = this.tools;
    const firstArrival = labels.count;
    if (firstArrival > fewLabels(this.tools.problem.runs)) this.tools.standings.weighsOpenTickets = false;
    for (let label = first; label < firstArrival; label++) if (!labels.isBeaten(label)) this.ride(label);
    const firstReady = labels.count;
    for (let label = firstArrival; label < firstReady; label++) if (!labels.isBeaten(label)) this.leave(label);
    for (let label = firstArrival; label < firstReady; label++) if (!labels.isBeaten(label)) this.change(label);
    const firstAboard = labels.count;
    for (let label = firstReady; label < firstAboard; label++) if (!labels.isBeaten(label)) this.catchRuns(label);
    return firstAboard;
  }

  private paying(
    { family, basket }: Standing,
    vehicles: number,
    run: number,
    from: number,
    to: number,
    isOpen: boolean,
  ): Standing {
    const { standings, problem } = this.tools;
    const hop = hopOf(problem.runs, run, from, to);
    return standings.of(family, vehicles, basketAfter(problem.runs, standings.pricing, basket, hop), isOpen);
  }

  /** A flat fare is paid on boarding, and any other on alighting. */
  private board(lane: number, run: number, call: number, before: Standing, parent: number): void {
    const { labels, standings, problem } = this.tools;
    const { route, firstCall, ofCall } = problem.runs.timetable.patterns;
    const pattern = ofCall[call];
    const isFlat = this.tools.isFlat[pattern] === 1;
    const standing = isFlat
      ? (before.aboard[route[pattern]] ??= this.paying(before, before.vehicles + 1, run, call, call + 1, false))
      : standings.of(before.family, before.vehicles + 1, before.basket, before.isOpen);
    labels.offerAboard(standings, this.laneBags, lane, run, standing, call, firstCall[pattern + 1] - 1, isFlat, parent);
  }

  private ride(aboard: number): void {
    const { labels, standings, front, problem, arrivalBags } = this.tools;
    const { afterArrival } = this.tools.bounds;
    const { runs } = problem;
    const { callNode, arriveSec } = runs.side;
    const run = labels.time[aboard];
    const boardedAt = labels.place[aboard];
    const lastCall = labels.lastCall[aboard];
    const standing = standings.all[labels.standing[aboard]];
    const isFlat = this.tools.isFlat[runs.timetable.patterns.ofCall[boardedAt]];
    const deadlines = front.deadlines(standing);
    const start = runs.start[run];
    const shift = runs.timingShift[run];
    // Pricing a ride is slow, and hardly ever makes a journey cheaper than it was before it.
    const checksBeforePaying = !isFlat && !standings.weighsOpenTickets;
    labels.markRidden(aboard);

    for (let call = boardedAt + 1; call <= lastCall; call++) {
      const node = callNode[call];
      const time = start + arriveSec[shift + call];
      if (!isInTime(afterArrival, node * LEVELS, time, deadlines)) continue;
      if (checksBeforePaying && labels.isCovered(standings, arrivalBags[node], time, standing)) continue;
      const paid = isFlat ? standing : this.paying(standing, standing.vehicles, run, boardedAt, call, true);
      labels.offer(standings, arrivalBags, node, time, paid, call, aboard);
    }
  }

  private leave(arrival: number): void {
    const { labels, standings, front, problem, bounds } = this.tools;
    const node = problem.runs.side.callNode[labels.place[arrival]];
    const time = labels.time[arrival];
    const standing = standings.all[labels.standing[arrival]];
    const exits = bounds.afterArrival[node * LEVELS] < NEVER && this.exitsAt.get(node);
    if (!exits) return;

    let label = arrival;
    while (label >= 0) label = labels.parent[label];
    for (const exit of exits) {
      const outcome = front.finish(this.tools.departures[~label], standing, arrival, time, exit);
      if (outcome) this.outcomes.push(outcome);
    }
  }

  private change(arrival: number): void {
    const { labels, standings, front, problem, readyBags } = this.tools;
    const { whenReady, afterArrival } = this.tools.bounds;
    const { callNode, changes } = problem.runs.side;
    const node = callNode[labels.place[arrival]];
    const arrivedAt = labels.time[arrival];
    const standing = standings.all[labels.standing[arrival]];
    const deadlines = front.deadlines(standing);
    if (standing.ridesLeft <= 0 || !isInTime(afterArrival, node * LEVELS, arrivedAt, deadlines)) return;

    for (let change = changes.first[node], end = changes.first[node + 1]; change < end; change++) {
      const to = changes.toNode[change];
      const time = arrivedAt + changes.seconds[change];
      if (isInTime(whenReady, to * LEVELS, time, deadlines))
        labels.offer(standings, readyBags, to, time, standing, to, arrival);
    }
  }

  private catchRuns(ready: number): void {
    const { labels, standings, problem, front, bounds, boards } = this.tools;
    const { rows } = boards;
    const node = labels.place[ready];
    const time = labels.time[ready];
    const standing = standings.all[labels.standing[ready]];
    const deadlines = front.deadlines(standing);
    if (boards.first[node] === NONE) boards.putUp(problem.runs, node, bounds.fromBoarding);

    for (let row = boards.first[node], end = boards.end[node]; row < end; row += ROW) {
      if (!isInTime(rows, row, time, deadlines)) continue;
      const run = boards.catch(problem.runs, standings, row, time, standing);
      if (run === NONE) continue;
      const call = rows[row + CALL];
      if (!isInTime(rows, row, departureAt(problem.runs, run, call), deadlines)) continue;
      this.board(rows[row + LANE], run, call, standing, labels.parent[ready]);
    }
  }
}
