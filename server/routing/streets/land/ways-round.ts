import type { StreetMode } from '../../../model/streets/street-mode';
import { MinHeap } from '../../min-heap';
import type { LandMap } from './land-map';
import { townMetres } from './pace';
import { type Position, apartM } from './plane';

const NONE = -1;
const UNREACHED = 2 ** 30;
/** Most ways round are round a harbour or a small bay. */
const FIRST_RADIUS_M = 2000;

/** The shortest ways from one position round the water: Dijkstra's search, which goes only as far as it must. */
export class WaysRound {
  /** By waypoint, for the way there: its length with each step rounded up, its true length, and how much is built up. */
  readonly metres: Int32Array;
  readonly exactM: Float64Array;
  readonly townM: Float64Array;
  private readonly previous: Int32Array;
  private readonly queue = new MinHeap();

  constructor(
    private readonly map: LandMap,
    private readonly mode: StreetMode,
    private readonly start: Position,
    inSight: readonly number[],
  ) {
    this.metres = new Int32Array(map.waypoints.length).fill(UNREACHED);
    this.townM = new Float64Array(map.waypoints.length);
    this.exactM = new Float64Array(map.waypoints.length);
    this.previous = new Int32Array(map.waypoints.length);
    for (const waypoint of inSight) this.relax(waypoint, NONE, start, 0);
  }

  /** The last waypoint on the way to a position that has these in sight, or null if there is no way. */
  lastBendTo(end: Position, inSight: readonly number[]): number | null {
    const { waypoints } = this.map;
    let last = NONE;
    let leastM = UNREACHED;
    for (let radiusM = Math.max(FIRST_RADIUS_M, apartM(this.start, end)); ; radiusM = Math.min(2 * radiusM, leastM)) {
      this.settleWithin(radiusM);
      for (const waypoint of inSight) {
        if (this.metres[waypoint] >= leastM) continue;
        const totalM = this.metres[waypoint] + apartM(waypoints[waypoint], end);
        if (totalM >= leastM) continue;
        last = waypoint;
        leastM = totalM;
      }
      if (this.queue.size === 0 || this.queue.leastKey > leastM) break;
    }
    return last === NONE ? null : last;
  }

  bendsTo(end: Position, inSight: readonly number[]): Position[] {
    const bends: Position[] = [];
    for (let at = this.lastBendTo(end, inSight) ?? NONE; at !== NONE; at = this.previous[at])
      bends.push(this.map.waypoints[at]);
    return bends.reverse();
  }

  private settleWithin(radiusM: number): void {
    const { queue, map } = this;
    while (queue.size > 0 && queue.leastKey <= radiusM) {
      const soFarM = queue.leastKey;
      const from = queue.pop();
      if (soFarM > this.metres[from]) continue;
      const here = map.waypoints[from];
      this.measureTo(from);
      for (const waypoint of here.neighbours) this.relax(waypoint, from, here, soFarM);
      if (here.shore) continue;
      for (const { ends, modes } of map.bridges) {
        if (ends.includes(from) && modes.includes(this.mode)) this.relax(ends[0] + ends[1] - from, from, here, soFarM);
      }
    }
  }

  private measureTo(waypoint: number): void {
    const before = this.previous[waypoint];
    const [from, here] = [before === NONE ? this.start : this.map.waypoints[before], this.map.waypoints[waypoint]];
    this.exactM[waypoint] = (before === NONE ? 0 : this.exactM[before]) + apartM(from, here);
    this.townM[waypoint] = (before === NONE ? 0 : this.townM[before]) + townMetres(this.map, from, here);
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
