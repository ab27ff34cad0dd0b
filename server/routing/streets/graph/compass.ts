import { LANDMARKS } from './landmarks';
import type { Ramp } from './ramps';
import { type Landmarks, UNREACHED } from './street-graph';

/**
 * Lower bounds on the cost to one target. By the triangle inequality, a junction is at least as far from the target as
 * the difference between their distances from any landmark.
 */
export class Compass {
  /** By landmark, in the table's units: the target is `middle` from it, give or take `spread`. */
  private readonly middle = new Int32Array(LANDMARKS);
  private readonly spread = new Int32Array(LANDMARKS);

  constructor(private readonly table: Landmarks) {}

  aim(ends: readonly Ramp[]): void {
    const { costs, unit } = this.table;
    for (let landmark = 0; landmark < LANDMARKS; landmark++) {
      let least = UNREACHED;
      let most = -UNREACHED;
      for (const { junction, cost } of ends) {
        // One less, because the table is rounded down.
        const ramp = Math.floor(cost / unit) - 1;
        least = Math.min(least, costs[junction * LANDMARKS + landmark] + ramp);
        most = Math.max(most, costs[junction * LANDMARKS + landmark] - ramp);
      }
      this.middle[landmark] = (least + most) >> 1;
      this.spread[landmark] = most - this.middle[landmark];
    }
  }

  boundFrom(junction: number): number {
    const { middle, spread } = this;
    const { costs, unit } = this.table;
    const row = (junction * LANDMARKS) | 0;
    let bound = 0;
    for (let landmark = 0; landmark < middle.length; landmark++) {
      // `Math.abs` and `Math.max` by sign bits, as the processor would often mispredict their branches.
      const difference = (costs[(row + landmark) | 0] - middle[landmark]) | 0;
      const gain = ((difference ^ (difference >> 31)) - (difference >> 31) - spread[landmark] - bound) | 0;
      bound = (bound + (gain & ~(gain >> 31))) | 0;
    }
    return bound * unit;
  }
}
