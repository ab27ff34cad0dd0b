import { IndexSet } from './index-set';
import type { End, Problem } from './problem';
import type { Runs } from './runs';
import { CallRule } from './schedule';
import type { Timetable } from './timetable';
import { NEVER } from './timing';

/** Bounds are kept for no more rides, one, two, and any number. */
export const LEVELS = 4;

/**
 * Whether someone at a berth or call could still make one of the deadlines, which are by further rides from `skip` on.
 * The sign bits are combined because this is asked so often, and a branch on each would be hard to predict.
 */
export function isInTime(
  bounds: Int32Array,
  place: number,
  time: number,
  deadlines: readonly number[],
  skip: number,
): boolean {
  const at = place * LEVELS;
  const spare =
    (deadlines[skip] - time - bounds[at]) &
    (deadlines[skip + 1] - time - bounds[at + 1]) &
    (deadlines[skip + 2] - time - bounds[at + 2]) &
    (deadlines[skip + 3] - time - bounds[at + 3]);
  return spare >= 0;
}

function isOnRoad(runs: Runs, pattern: number, from: number, until: number): boolean {
  const { firstLane, firstRun, start } = runs;
  const reachSec = runs.timetable.patterns.longestSec[pattern] + runs.driftSec;
  for (let run = firstRun[firstLane[pattern]]; run < firstRun[firstLane[pattern + 1]]; run++) {
    if (start[run] + reachSec >= from && start[run] - reachSec <= until) return true;
  }
  return false;
}

/** The patterns that the search may ride, and that run during it. */
export function usablePatterns({ runs, time, limit, barredKinds }: Problem): Uint8Array {
  return runs.timetable.patterns.kind.map((kind, pattern) =>
    Number(!(kind & barredKinds) && isOnRoad(runs, pattern, time, limit)),
  );
}

/**
 * The least time from each berth to the destination, if nobody ever waited, by the number of rides still to take.
 * Knowing the two together prunes far more than knowing each apart.
 */
export class LowerBounds {
  /** At `berth * LEVELS + rides`: for someone just set down, and for someone ready to board. */
  readonly afterArrival: Int32Array;
  readonly whenReady: Int32Array;
  /** At `call * LEVELS + rides`: for someone who boards there, this ride included. */
  readonly fromBoarding: Int32Array;
  private readonly arrived: Int32Array;
  private readonly ready: Int32Array;
  private readonly improved: IndexSet;

  constructor(private readonly timetable: Timetable) {
    const { count } = timetable.berths;
    this.afterArrival = new Int32Array(count * LEVELS);
    this.whenReady = new Int32Array(count * LEVELS);
    this.fromBoarding = new Int32Array(timetable.patterns.ofCall.length * LEVELS);
    this.arrived = new Int32Array(count);
    this.ready = new Int32Array(count);
    this.improved = new IndexSet(count);
  }

  measure({ runs, maxVehicles }: Problem, exits: readonly End[], usable: Uint8Array): void {
    this.fromBoarding.fill(NEVER);
    this.arrived.fill(NEVER);
    this.ready.fill(NEVER);
    for (const { berth, seconds } of exits) this.arrived[berth] = Math.min(this.arrived[berth], seconds);

    for (let level = 0; level < LEVELS - 1; level++) {
      this.keep(level);
      this.addRide(runs, usable, level + 1);
    }
    for (let rides = LEVELS; rides <= maxVehicles && this.addRide(runs, usable, LEVELS - 1); rides++);
    this.keep(LEVELS - 1);
  }

  private keep(level: number): void {
    const { arrived, ready, afterArrival, whenReady } = this;
    for (let berth = 0; berth < arrived.length; berth++) {
      afterArrival[berth * LEVELS + level] = arrived[berth];
      whenReady[berth * LEVELS + level] = ready[berth];
    }
  }

  /** False if it improved nothing. */
  private addRide({ side, sign }: Runs, usable: Uint8Array, level: number): boolean {
    const { arrived, ready, improved, fromBoarding } = this;
    const { callBerth, callRules, leastHopSec } = side;
    const { firstCall } = this.timetable.patterns;
    const { noPickup, noDropOff } = CallRule;
    for (let pattern = 0; pattern < usable.length; pattern++) {
      if (!usable[pattern]) continue;
      let aboard = NEVER;
      for (let call = firstCall[pattern + 1] - 1, first = firstCall[pattern]; call >= first; call--) {
        const berth = callBerth[call];
        fromBoarding[call * LEVELS + level] = aboard;
        if (aboard < ready[berth] && !(callRules[call] & noPickup)) {
          ready[berth] = aboard;
          improved.add(berth);
        }
        if (arrived[berth] < aboard && !(callRules[call] & noDropOff)) aboard = arrived[berth];
        aboard += leastHopSec[call];
      }
    }

    const { first, toBerth, seconds } = (sign > 0 ? this.timetable.mirrored : this.timetable.forward).changes;
    const count = improved.size;
    for (let index = 0; index < count; index++) {
      const berth = improved.members[index];
      const readySec = ready[berth];
      for (let change = first[berth], end = first[berth + 1]; change < end; change++) {
        const total = readySec + seconds[change];
        if (total < arrived[toBerth[change]]) arrived[toBerth[change]] = total;
      }
    }
    improved.clear();
    return count > 0;
  }
}
