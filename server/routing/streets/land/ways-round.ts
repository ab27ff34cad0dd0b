import type { StreetMode } from '../../../model/streets/street-mode';
import { MinHeap } from '../min-heap';
import type { LandMap } from './land-map';
import { type Position, apartM } from './plane';

const NONE = -1;
const UNREACHED = 2 ** 30;
/** Most ways round are round a harbour or a small bay. */
const FIRST_RADIUS_M = 2000;

/** The shortest ways from one position round the water: Dijkstra's search, which goes only as far as it must. */
export class WaysRound {
  private readonly metres: Int32Array;
  private readonly previous: Int32Array;
  private readonly queue = new MinHeap();

  constructor(
    private readonly map: LandMap,
    private readonly mode: StreetMode,
    start: Position,
    inSight: readonly number[],
  ) {
    this.metres = new Int32Array(map.waypoints.length).fill(UNREACHED);
    this.previous = new Int32Array(map.waypoints.length);
    for (const waypoint of inSight) this.relax(waypoint, NONE, start, 0);
  }

  /** The bends on the way to a position that has these waypoints in sight, or null if there is no way. */
  bendsTo(end: Position, inSight: readonly number[]): Position[] | null {
    const { waypoints } = this.map;
    let last = NONE;
    let leastM = UNREACHED;
    for (let radiusM = FIRST_RADIUS_M; ; radiusM = Math.min(2 * radiusM, leastM)) {
      this.settleWithin(radiusM);
      for (const waypoint of inSight) {
        const totalM = this.metres[waypoint] + apartM(waypoints[waypoint], end);
        if (totalM >= leastM) continue;
        last = waypoint;
        leastM = totalM;
      }
      if (this.queue.size === 0 || this.queue.leastKey >= leastM) break;
    }
    const bends: Position[] = [];
    for (let waypoint = last; waypoint !== NONE; waypoint = this.previous[waypoint]) bends.push(waypoints[waypoint]);
    return bends.length > 0 ? bends.reverse() : null;
  }

  private settleWithin(radiusM: number): void {
    const { queue, map } = this;
    while (queue.size > 0 && queue.leastKey < radiusM) {
      const soFarM = queue.leastKey;
      const from = queue.pop();
      if (soFarM > this.metres[from]) continue;
      const here = map.waypoints[from];
      for (const waypoint of here.neighbours) this.relax(waypoint, from, here, soFarM);
      if (here.shore) continue;
      for (const { ends, modes } of map.bridges) {
        if (ends.includes(from) && modes.includes(this.mode)) this.relax(ends[0] + ends[1] - from, from, here, soFarM);
      }
    }
  }

  private relax(waypoint: number, from: number, start: Position, soFarM: number): void {
    // Rounding up keeps a chain of short steps from beating the straight line past them.
    const totalM = soFarM + Math.ceil(apartM(start, this.map.waypoints[waypoint]));
    if (totalM >= this.metres[waypoint]) return;
    this.metres[waypoint] = totalM;
    this.previous[waypoint] = from;
    this.queue.push(totalM, waypoint);
  }
}
