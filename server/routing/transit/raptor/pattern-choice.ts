import { NONE } from '../../../model/schedule';
import type { Runs } from '../runs/runs';
import type { RangeProblem } from './problem';

/** The patterns that a search may ride, and that run during it. */
export interface PatternChoice {
  /** By pattern. */
  usable: Uint8Array;
  isFlat: Uint8Array;
  /**
   * Each ride at a flat fare raises the least that a journey can cost, where one on a through ticket may not. So where
   * flat fares are the rule, lower bounds count just those rides. Elsewhere they count all, and say little of price.
   */
  countsFlatRides: boolean;
  counted: number[];
  uncounted: number[];
}

function isOnRoad(runs: Runs, pattern: number, from: number, until: number): boolean {
  const { firstLane, firstRun, start } = runs;
  const reachSec = runs.timetable.patterns.longestSec[pattern] + runs.driftSec;
  for (let run = firstRun[firstLane[pattern]]; run < firstRun[firstLane[pattern + 1]]; run++) {
    if (start[run] + reachSec >= from && start[run] - reachSec <= until) return true;
  }
  return false;
}

export function choosePatterns({ runs, time, limit, barredKinds, pricing }: RangeProblem): PatternChoice {
  const { count, kind, route, firstCall } = runs.timetable.patterns;
  const usable = new Uint8Array(count);
  const isFlat = new Uint8Array(count);
  const flat: number[] = [];
  const other: number[] = [];
  let flatCallsAhead = 0;
  for (let pattern = 0; pattern < count; pattern++) {
    if (kind[pattern] & barredKinds || !isOnRoad(runs, pattern, time, limit)) continue;
    usable[pattern] = 1;
    isFlat[pattern] = Number(route[pattern] !== NONE && pricing.isFlat(route[pattern]));
    (isFlat[pattern] ? flat : other).push(pattern);
    flatCallsAhead += (isFlat[pattern] ? 1 : -1) * (firstCall[pattern + 1] - firstCall[pattern]);
  }
  return flatCallsAhead > 0
    ? { usable, isFlat, countsFlatRides: true, counted: flat, uncounted: other }
    : { usable, isFlat, countsFlatRides: false, counted: flat.concat(other), uncounted: [] };
}
