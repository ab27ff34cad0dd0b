import { CallRule } from '../../../model/schedule';
import type { Runs } from '../runs/runs';
import type { Timetable } from '../timetable/timetable';
import { NEVER } from '../timetable/timing';
import type { PatternChoice } from './pattern-choice';
import type { End } from './problem';

/** A bound's level is the number of counted rides still to take: none, one, two, or any more. */
export const LEVELS = 4;

/**
 * Whether someone whose bounds begin at `at` could still make one of the deadlines, which are by level.
 * The sign bits are combined because this is asked so often, and a branch on each would be hard to predict.
 */
export function isInTime(bounds: Int32Array, at: number, time: number, deadlines: readonly number[]): boolean {
  const spare =
    (deadlines[0] - time - bounds[at]) &
    (deadlines[1] - time - bounds[at + 1]) &
    (deadlines[2] - time - bounds[at + 2]) &
    (deadlines[3] - time - bounds[at + 3]);
  return spare >= 0;
}

const { noPickup: NO_PICKUP, noDropOff: NO_DROP_OFF } = CallRule;

/** `Math.min` without its branch. */
function least(a: number, b: number): number {
  return (b + ((a - b) & ((a - b) >> 31))) | 0;
}

/**
 * The least time from each node to the destination, if nobody ever waited, by level.
 * Knowing time and rides together prunes far more than knowing each apart.
 */
export class LowerBounds {
  /** At `node * LEVELS + level`: for someone just set down, and for someone ready to board. */
  readonly afterArrival: Int32Array;
  readonly whenReady: Int32Array;
  /** At `call * LEVELS + level`: for someone who boards there, this ride included. */
  readonly fromBoarding: Int32Array;
  private readonly arrived: Int32Array;
  private readonly ready: Int32Array;
  private readonly readyBefore: Int32Array;

  constructor(private readonly timetable: Timetable) {
    const { count } = timetable.nodes;
    this.afterArrival = new Int32Array(count * LEVELS);
    this.whenReady = new Int32Array(count * LEVELS);
    this.fromBoarding = new Int32Array(timetable.patterns.ofCall.length * LEVELS);
    this.arrived = new Int32Array(count);
    this.ready = new Int32Array(count);
    this.readyBefore = new Int32Array(count);
  }

  measure(runs: Runs, exits: readonly End[], { counted, uncounted }: PatternChoice, mostRides: number): void {
    this.fromBoarding.fill(NEVER);
    this.arrived.fill(NEVER);
    this.ready.fill(NEVER);
    for (const { node, seconds } of exits) this.arrived[node] = Math.min(this.arrived[node], seconds);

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
    for (let node = 0; node < arrived.length; node++) {
      afterArrival[node * LEVELS + level] = arrived[node];
      whenReady[node * LEVELS + level] = ready[node];
    }
  }

  /** False if it improved nothing. */
  private addRide({ side, sign }: Runs, patterns: readonly number[], level: number): boolean {
    if (patterns.length === 0) return false;
    const { arrived, ready, readyBefore, fromBoarding } = this;
    const { callNode, callRules, leastHopSec } = side;
    const { firstCall } = this.timetable.patterns;
    readyBefore.set(ready);
    for (const pattern of patterns) {
      let aboard = NEVER;
      for (let call = firstCall[pattern + 1] - 1, first = firstCall[pattern]; call >= first; call--) {
        const node = callNode[call];
        const rules = callRules[call];
        fromBoarding[call * LEVELS + level] = aboard;
        ready[node] = least(ready[node], aboard + (rules & NO_PICKUP) * NEVER);
        aboard = least(aboard, arrived[node] + (rules & NO_DROP_OFF) * NEVER) + leastHopSec[call];
      }
    }

    const { first, toNode, seconds } = (sign > 0 ? this.timetable.mirrored : this.timetable.forward).changes;
    let hasImproved = false;
    for (let node = 0; node < ready.length; node++) {
      const readySec = ready[node];
      if (readySec === readyBefore[node]) continue;
      hasImproved = true;
      for (let change = first[node], end = first[node + 1]; change < end; change++) {
        const to = toNode[change];
        arrived[to] = least(arrived[to], readySec + seconds[change]);
      }
    }
    return hasImproved;
  }
}
