import { departureAt, firstLeaving, type Runs } from './runs';
import { NONE } from './schedule';
import type { Standing, Standings } from './standings';
import { NEVER } from './timing';

const RUN = 0;
const LEAVES = 1;
const MISSED_LEAVES = 2;
const STANDING = 3;
const FIELDS = 4;

/**
 * Remembers the run last caught at each call of each lane. A sweep comes back to the same calls again and again, a
 * little earlier each time, and mostly catches the same run.
 */
export class Catches {
  private last = new Int32Array();

  clear({ laneCallCount }: Runs): void {
    if (this.last.length < laneCallCount * FIELDS) this.last = new Int32Array(laneCallCount * FIELDS);
    this.last.fill(NONE, 0, laneCallCount * FIELDS);
  }

  /** The first run to leave at or after a time. `NONE` if there is none, or if someone as well placed has caught it. */
  next(runs: Runs, standings: Standings, lane: number, call: number, time: number, standing: Standing): number {
    const { last } = this;
    const at = (runs.laneCallShift[lane] + call) * FIELDS;
    const endRun = runs.firstRun[lane + 1];
    let run = last[at + RUN];
    if (run !== NONE && time > last[at + MISSED_LEAVES]) {
      if (standings.covers(standings.all[last[at + STANDING]], standing)) return NONE;
      if (time <= last[at + LEAVES]) {
        last[at + STANDING] = standing.id;
        return run < endRun ? run : NONE;
      }
    }

    const firstRun = runs.firstRun[lane];
    if (run === NONE) run = firstLeaving(runs, firstRun, endRun, call, time);
    while (run < endRun && departureAt(runs, run, call) < time) run++;
    while (run > firstRun && departureAt(runs, run - 1, call) >= time) run--;
    last[at + RUN] = run;
    last[at + LEAVES] = run < endRun ? departureAt(runs, run, call) : NEVER;
    last[at + MISSED_LEAVES] = run > firstRun ? departureAt(runs, run - 1, call) : -NEVER;
    last[at + STANDING] = standing.id;
    return run < endRun ? run : NONE;
  }
}
