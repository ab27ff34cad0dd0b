import type { LatLon } from '@/lib/domain/geo';

import { MinHeap } from '../min-heap';
import type { StreetMode } from '../street-route';
import { isLand, nearestLand, staysOnLand } from './coast';
import { type LandMap, SHORE_TOLERANCE_M, grazes } from './land-map';
import { type Position, apartM, nearestOnSegment, project } from './plane';

const BRIDGE_TOLERANCE_M = 300;
const NONE = -1;
const UNREACHED = 2 ** 30;

/** The shortest ways from one footing to every waypoint. */
interface WaysRound {
  metres: Int32Array;
  previous: Int32Array;
}

/** Where a point stands on the land map: itself, or the shore or bridge beside it. It keeps what it works out. */
export class Footing {
  private inSight: number[] | undefined;
  private readonly waysRound: Partial<Record<StreetMode, WaysRound>> = {};

  private constructor(
    private readonly map: LandMap,
    readonly position: Position,
    private readonly bridge: number,
  ) {}

  /** Null in open water. */
  static at(map: LandMap, point: LatLon): Footing | null {
    const position = project(point, map.xScale);
    if (isLand(map.coast, position)) return new Footing(map, position, NONE);
    const shore = nearestLand(map.coast, position, SHORE_TOLERANCE_M);
    let nearest = shore && new Footing(map, shore, NONE);
    let nearestM = Math.min(BRIDGE_TOLERANCE_M, shore ? apartM(position, shore) : Infinity);
    map.bridges.forEach(({ ends }, bridge) => {
      const deck = nearestOnSegment(position, map.waypoints[ends[0]], map.waypoints[ends[1]]);
      if (apartM(position, deck) >= nearestM) return;
      nearest = new Footing(map, deck, bridge);
      nearestM = apartM(position, deck);
    });
    return nearest;
  }

  /** False on a bridge that is closed to the mode. */
  isOpenTo(mode: StreetMode): boolean {
    return this.bridge === NONE || this.map.bridges[this.bridge].modes.includes(mode);
  }

  sees(other: Footing): boolean {
    if (this.bridge !== NONE || other.bridge !== NONE) return this.bridge === other.bridge;
    return staysOnLand(this.map.coast, this.position, other.position);
  }

  /** The bends in the shortest way to a footing that is out of sight, or null if there is no way. */
  bendsTo(other: Footing, mode: StreetMode): Position[] | null {
    const { waypoints } = this.map;
    const { metres, previous } = (this.waysRound[mode] ??= this.findWaysRound(mode));
    let last = NONE;
    let leastM = UNREACHED;
    for (const waypoint of other.waypointsInSight()) {
      const totalM = metres[waypoint] + apartM(waypoints[waypoint], other.position);
      if (totalM >= leastM) continue;
      last = waypoint;
      leastM = totalM;
    }
    if (last === NONE) return null;
    const bends: Position[] = [];
    for (let waypoint = last; waypoint !== NONE; waypoint = previous[waypoint]) bends.push(waypoints[waypoint]);
    return bends.reverse();
  }

  private waypointsInSight(): readonly number[] {
    const { waypoints, bridges, coast } = this.map;
    if (this.bridge !== NONE) return bridges[this.bridge].ends;
    if (!this.inSight) {
      this.inSight = [];
      for (let at = 0; at < waypoints.length; at++) {
        const waypoint = waypoints[at];
        if (grazes(waypoint, this.position) && staysOnLand(coast, this.position, waypoint)) this.inSight.push(at);
      }
    }
    return this.inSight;
  }

  private findWaysRound(mode: StreetMode): WaysRound {
    const { waypoints, bridges } = this.map;
    const metres = new Int32Array(waypoints.length).fill(UNREACHED);
    const previous = new Int32Array(waypoints.length);
    const relax = (waypoint: number, from: number, start: Position, soFarM: number): void => {
      // Rounding up keeps a chain of short steps from beating the straight line past them.
      const totalM = soFarM + Math.ceil(apartM(start, waypoints[waypoint]));
      if (totalM >= metres[waypoint]) return;
      metres[waypoint] = totalM;
      previous[waypoint] = from;
      queue.push(totalM, waypoint);
    };
    for (const waypoint of this.waypointsInSight()) relax(waypoint, NONE, this.position, 0);
    while (queue.size > 0) {
      const soFarM = queue.leastKey;
      const from = queue.pop();
      if (soFarM > metres[from]) continue;
      const here = waypoints[from];
      for (const waypoint of here.neighbours) relax(waypoint, from, here, soFarM);
      if (here.shore) continue;
      for (const { ends, modes } of bridges) {
        if (ends.includes(from) && modes.includes(mode)) relax(ends[0] + ends[1] - from, from, here, soFarM);
      }
    }
    return { metres, previous };
  }
}

const queue = new MinHeap();
