import { type LiveRuns, NO_DATA, NO_LIVE_RUNS, runKey } from './live';
import { CallRule, type Schedule } from './schedule';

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

/** Null if live data says that the trips can't be ridden: one is cancelled, or leaves before the last is in. */
export function liveTiming(schedule: Schedule, parts: ArrayLike<number>, day: number, live: LiveRuns): Timing | null {
  const { trips, calls } = schedule;
  let callCount = 0;
  for (let part = 0; part < parts.length; part++) callCount += trips.callCount[parts[part]];
  const arriveSec = new Int32Array(callCount);
  const departSec = new Int32Array(callCount);

  let at = 0;
  let reachedSec = -NEVER;
  for (let part = 0; part < parts.length; part++) {
    const trip = parts[part];
    const run = live.get(runKey(trip, day));
    if (run?.cancelled) return null;
    const offsetSec = trips.startSec[trip] - trips.startSec[parts[0]];
    const last = trips.callCount[trip] - 1;
    for (let position = 0; position <= last; position++, at++) {
      const call = trips.firstCall[trip] + position;
      const departure = offsetSec + calls.departSec[call] + delayOrZero(run?.departDelaySec[position]);
      const arrival = offsetSec + calls.arriveSec[call] + delayOrZero(run?.arriveDelaySec[position]);
      if (position === 0 && departure < reachedSec) return null;

      // Where live data starts or stops part way along, times can step back. A vehicle's can't.
      const reachedAt = position === 0 ? departure : Math.max(reachedSec, arrival);
      const rules = calls.rules[call] | (run?.skipped[position] ? CallRule.noPickup | CallRule.noDropOff : 0);
      const setsDown = part === parts.length - 1 && position > 0 && !(rules & CallRule.noDropOff);
      const picksUp = part === 0 && position < last && !(rules & CallRule.noPickup);
      reachedSec = position === last ? reachedAt : Math.max(reachedAt, departure);
      arriveSec[at] = reachedAt + (setsDown ? 0 : NEVER);
      // Nobody is promised a departure later than the one that they are shown.
      departSec[at] = Math.min(reachedSec, departure) - (picksUp ? 0 : NEVER);
    }
  }
  return { arriveSec, departSec };
}

function delayOrZero(delaySec: number | undefined): number {
  return delaySec === undefined || delaySec === NO_DATA ? 0 : delaySec;
}

export function scheduledTiming(schedule: Schedule, parts: ArrayLike<number>): Timing {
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
  let leftSec = bare(departSec[0]);
  for (let position = 1; position < arriveSec.length; position++) {
    const reachedSec = bare(arriveSec[position]);
    leastHopSec[firstCall + position] = Math.min(leastHopSec[firstCall + position], Math.max(0, reachedSec - leftSec));
    leftSec = Math.max(reachedSec, bare(departSec[position]));
  }
}
