import { IndexSet } from './index-set';
import type { PatternChoice } from './pattern-choice';
import type { End } from './problem';
import type { Runs } from './runs';
import { CallRule } from './schedule';
import type { Timetable } from './timetable';
import { NEVER } from './timing';

/** A bound's level is the number of counted rides still to take: none, one, two, or any more. */
export const LEVELS = 4;

/**
 * Whether someone at a berth or call could still make one of the deadlines, which are by level.
 * The sign bits are combined because this is asked so often, and a branch on each would be hard to predict.
 */
export function isInTime(bounds: Int32Array, place: number, time: number, deadlines: readonly number[]): boolean {
  const at = place * LEVELS;
  const spare =
    (deadlines[0] - time - bounds[at]) &
    (deadlines[1] - time - bounds[at + 1]) &
    (deadlines[2] - time - bounds[at + 2]) &
    (deadlines[3] - time - bounds[at + 3]);
  return spare >= 0;
}

/**
 * The least time from each berth to the destination, if nobody ever waited, by level.
 * Knowing time and rides together prunes far more than knowing each apart.
 */
export class LowerBounds {
  /** At `berth * LEVELS + level`: for someone just set down, and for someone ready to board. */
  readonly afterArrival: Int32Array;
  readonly whenReady: Int32Array;
  /** At `call * LEVELS + level`: for someone who boards there, this ride included. */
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

  measure(runs: Runs, exits: readonly End[], { counted, uncounted }: PatternChoice, mostRides: number): void {
    this.fromBoarding.fill(NEVER);
    this.arrived.fill(NEVER);
    this.ready.fill(NEVER);
    for (const { berth, seconds } of exits) this.arrived[berth] = Math.min(this.arrived[berth], seconds);

    for (let rides = 0; rides <= Math.max(mostRides, LEVELS - 1); rides++) {
      const level = Math.min(rides, LEVELS - 1);
      if (rides > 0 && rides <= mostRides && !this.addRide(runs, counted, level) && rides > level) break;
      for (let more = rides; more < mostRides && this.addRide(runs, uncounted, level); more++);
      if (rides < LEVELS - 1) this.keep(level);
    }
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
  private addRide({ side, sign }: Runs, patterns: readonly number[], level: number): boolean {
    const { arrived, ready, improved, fromBoarding } = this;
    const { callBerth, callRules, leastHopSec } = side;
    const { firstCall } = this.timetable.patterns;
    const { noPickup, noDropOff } = CallRule;
    for (const pattern of patterns) {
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
