import { NONE } from '../../../model/schedule';
import { departureAt, firstLeaving, type Runs } from '../runs/runs';
import { NEVER } from '../timetable/timing';
import { LEVELS } from './lower-bounds';
import type { Standing, Standings } from './standings';

// A row starts with the lower bounds for boarding it.
export const LANE = LEVELS;
export const CALL = LEVELS + 1;
const RUN = LEVELS + 2;
const MISSED_LEAVES = LEVELS + 3;
const STANDING = LEVELS + 4;
export const ROW = LEVELS + 5;

/**
 * For each node that a sweep reaches, a row for every lane that leaves it, side by side in memory. Each remembers the
 * run last caught: a sweep comes back again and again, a little earlier each time, and mostly catches the same one.
 */
export class DepartureBoards {
  rows = new Int32Array();
  /** By node: where its rows start and end. */
  readonly first: Int32Array;
  readonly end: Int32Array;
  private length = 0;

  constructor(nodeCount: number) {
    this.first = new Int32Array(nodeCount);
    this.end = new Int32Array(nodeCount);
  }

  clear({ laneCallCount }: Runs): void {
    if (this.rows.length < laneCallCount * ROW) this.rows = new Int32Array(laneCallCount * ROW);
    this.first.fill(NONE);
    this.length = 0;
  }

  putUp(runs: Runs, node: number, fromBoarding: Int32Array): void {
    const { rows } = this;
    const { first, member } = runs.side.boardings;
    let row = (this.first[node] = this.length);
    for (let boarding = first[node]; boarding < first[node + 1]; boarding++) {
      const call = member[boarding];
      const pattern = runs.timetable.patterns.ofCall[call];
      for (let lane = runs.firstLane[pattern]; lane < runs.firstLane[pattern + 1]; lane++) {
        let least = NEVER;
        for (let level = 0; level < LEVELS; level++) {
          least = Math.min(least, (rows[row + level] = fromBoarding[call * LEVELS + level]));
        }
        rows[row + LANE] = lane;
        rows[row + CALL] = call;
        rows[row + RUN] = NONE;
        if (least < NEVER) row += ROW;
      }
    }
    this.length = this.end[node] = row;
  }

  /** The row's first run to leave at or after a time. `NONE` if there is none, or if someone as well placed has caught it. */
  catch(runs: Runs, standings: Standings, row: number, time: number, standing: Standing): number {
    const { rows } = this;
    let run = rows[row + RUN];
    const isNoEarlier = run !== NONE && time > rows[row + MISSED_LEAVES];
    if (isNoEarlier && standings.covers(standings.all[rows[row + STANDING]], standing)) return NONE;

    const call = rows[row + CALL];
    const firstRun = runs.firstRun[rows[row + LANE]];
    const endRun = runs.firstRun[rows[row + LANE] + 1];
    if (run === NONE) run = firstLeaving(runs, firstRun, endRun, call, time);
    while (run < endRun && departureAt(runs, run, call) < time) run++;
    while (run > firstRun && departureAt(runs, run - 1, call) >= time) run--;
    rows[row + RUN] = run;
    rows[row + MISSED_LEAVES] = run > firstRun ? departureAt(runs, run - 1, call) : -NEVER;
    rows[row + STANDING] = standing.id;
    return run < endRun ? run : NONE;
  }
}
