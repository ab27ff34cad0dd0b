import { concatenated } from '../../../model/groups';
import { type LiveRun, type LiveRuns, NO_DATA, NO_LIVE_RUNS, runKey } from '../../../model/live';
import { CallRule, type Schedule } from '../../../model/schedule';
import type { Part } from './workings';

/** Later than any time in a search, and small enough that a few of them add up within 31 bits. */
export const NEVER = 1 << 28;

/**
 * A working's times, from its scheduled start. Where nobody may alight it arrives `NEVER` later, and where nobody may
 * board it has left `NEVER` earlier, so a search obeys those rules without looking at them.
 */
export interface Timing {
  arriveSec: Int32Array;
  departSec: Int32Array;
}

function bare(sec: number): number {
  return sec - Math.round(sec / NEVER) * NEVER;
}

/** One trip's times from its scheduled start, never going backwards. */
function tripTiming({ trips, calls }: Schedule, trip: number, run?: LiveRun): Timing {
  const first = trips.firstCall[trip];
  const count = trips.callCount[trip];
  const arriveSec = calls.arriveSec.slice(first, first + count);
  const departSec = calls.departSec.slice(first, first + count);
  if (!run) return { arriveSec, departSec };

  // A call without data keeps its scheduled time, as far as the reports before and after it allow.
  let laterSec = NEVER;
  const reported = (sec: number, delaySec: number): number =>
    delaySec === NO_DATA ? Math.min(sec, laterSec) : sec + delaySec;
  for (let position = count - 1; position >= 0; position--) {
    laterSec = departSec[position] = reported(departSec[position], run.departDelaySec[position]);
    laterSec = arriveSec[position] = reported(arriveSec[position], run.arriveDelaySec[position]);
  }
  let earlierSec = -NEVER;
  for (let position = 0; position < count; position++) {
    earlierSec = arriveSec[position] = Math.max(earlierSec, arriveSec[position]);
    earlierSec = departSec[position] = Math.max(earlierSec, departSec[position]);
  }
  return { arriveSec, departSec };
}

/** Null if live data says that the trips can't be ridden: one is cancelled, or leaves before the one before it is in. */
export function liveTiming(schedule: Schedule, parts: readonly Part[], day: number, live: LiveRuns): Timing | null {
  const { trips, calls } = schedule;
  const timings: Timing[] = [];
  let endSec = -NEVER;
  for (let part = 0; part < parts.length; part++) {
    const { trip, fromPosition, toPosition } = parts[part];
    const run = live.get(runKey(trip, day));
    const whole = tripTiming(schedule, trip, run);
    const arriveSec = whole.arriveSec.subarray(fromPosition, toPosition + 1);
    const departSec = whole.departSec.subarray(fromPosition, toPosition + 1);
    const offsetSec = trips.startSec[trip] - trips.startSec[parts[0].trip];
    const last = arriveSec.length - 1;
    arriveSec[0] = departSec[0];
    departSec[last] = arriveSec[last];
    if (run?.cancelled || offsetSec + departSec[0] < endSec) return null;
    endSec = offsetSec + arriveSec[last];

    for (let position = 0; position <= last; position++) {
      const barred = run?.barred?.[fromPosition + position] ?? 0;
      const rules = calls.rules[trips.firstCall[trip] + fromPosition + position] | barred;
      const stops = !run?.skipped[fromPosition + position];
      const setsDown = stops && part === parts.length - 1 && position > 0 && !(rules & CallRule.noDropOff);
      const picksUp = stops && part === 0 && position < last && !(rules & CallRule.noPickup);
      arriveSec[position] += offsetSec + (setsDown ? 0 : NEVER);
      departSec[position] += offsetSec - (picksUp ? 0 : NEVER);
    }
    timings.push({ arriveSec, departSec });
  }
  return timings.length === 1 ? timings[0] : endToEnd(timings);
}

export function endToEnd(timings: readonly Timing[]): Timing {
  return {
    arriveSec: concatenated(timings.map(({ arriveSec }) => arriveSec)),
    departSec: concatenated(timings.map(({ departSec }) => departSec)),
  };
}

export function scheduledTiming(schedule: Schedule, parts: readonly Part[]): Timing {
  const timing = liveTiming(schedule, parts, 0, NO_LIVE_RUNS);
  if (!timing) throw new RangeError('The trips of a working must follow one another');
  return timing;
}

export function mirroredTiming({ arriveSec, departSec }: Timing): Timing {
  return { arriveSec: departSec.map((sec) => -sec).reverse(), departSec: arriveSec.map((sec) => -sec).reverse() };
}

export function rulesAt({ arriveSec, departSec }: Timing, position: number): number {
  return (
    (arriveSec[position] > NEVER / 2 ? CallRule.noDropOff : 0) |
    (departSec[position] < -NEVER / 2 ? CallRule.noPickup : 0)
  );
}

export function firstSec({ departSec }: Timing): number {
  return bare(departSec[0]);
}

export function lastSec({ arriveSec }: Timing): number {
  return bare(arriveSec[arriveSec.length - 1]);
}

/** Lowers a pattern's least times between calls to this timing's, where it is quicker. */
export function lowerHops(leastHopSec: Int32Array, firstCall: number, { arriveSec, departSec }: Timing): void {
  for (let position = 1; position < arriveSec.length; position++) {
    const hopSec = bare(arriveSec[position]) - bare(departSec[position - 1]);
    leastHopSec[firstCall + position] = Math.min(leastHopSec[firstCall + position], hopSec);
  }
}
