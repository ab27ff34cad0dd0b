import type { LatLon } from '@/lib/domain/geo';

import type { StreetMode } from '../../../model/streets/street-mode';
import { isLand, nearestLand, staysOnLand, STEP_INLAND_M } from './coast';
import { Horizon } from './horizon';
import { type LandMap, SHORE_TOLERANCE_M, grazes } from './land-map';
import { type Position, apartM, nearestOnSegment, project } from './plane';
import { WaysRound } from './ways-round';

export const BRIDGE_TOLERANCE_M = 300;
const NONE = -1;

const SQUARE_M = 800;
/** More than there are squares across the world. */
const SQUARES_ACROSS = 2 ** 16;

/** What a way is like, beside the straight line between its ends. */
export interface Course {
  detourM: number;
  townShare: number;
}

/** Where a point stands on the land map: itself, or the shore or bridge beside it. It keeps what it works out. */
export class LandPoint {
  private inSight: number[] | undefined;
  private horizon: Horizon | undefined = undefined;
  private knownMiddle: LandPoint | undefined = undefined;
  private readonly courses: Partial<Record<StreetMode, Map<number, Course | null>>> = {};
  private readonly ways: Partial<Record<StreetMode, WaysRound>> = {};

  private constructor(
    private readonly map: LandMap,
    readonly position: Position,
    private readonly bridge: number,
    /** The square that it is the middle of, or `NONE`. */
    readonly square = NONE,
  ) {}

  /** Null in open water. */
  static at(map: LandMap, point: LatLon): LandPoint | null {
    const position = project(point, map.xScale);
    if (isLand(map.coast, position)) {
      // From the shoreline itself, rounding decides what can be seen.
      return new LandPoint(map, nearestLand(map.coast, position, STEP_INLAND_M / 2) ?? position, NONE);
    }
    const shore = nearestLand(map.coast, position, SHORE_TOLERANCE_M);
    let nearest = shore && new LandPoint(map, shore, NONE);
    let nearestM = Math.min(BRIDGE_TOLERANCE_M, shore ? apartM(position, shore) : Infinity);
    map.bridges.forEach(({ ends }, bridge) => {
      const deck = nearestOnSegment(position, map.waypoints[ends[0]], map.waypoints[ends[1]]);
      if (apartM(position, deck) >= nearestM) return;
      nearest = new LandPoint(map, deck, bridge);
      nearestM = apartM(position, deck);
    });
    return nearest;
  }

  /** The middle of its square on a grid, or itself where there is water between. */
  middle(): LandPoint {
    if (this.knownMiddle) return this.knownMiddle;
    const [column, row] = [this.position.x, this.position.y].map((metres) => Math.floor(metres / SQUARE_M));
    const position = { x: SQUARE_M * (column + 0.5), y: SQUARE_M * (row + 0.5) };
    const middle = new LandPoint(this.map, position, NONE, (row * SQUARES_ACROSS + column) & 0x3fffffff);
    return (this.knownMiddle = this.sees(middle) ? middle : this);
  }

  /** Those found so far, by the square that they lead to. */
  coursesBy(mode: StreetMode): Map<number, Course | null> {
    return (this.courses[mode] ??= new Map());
  }

  /** False on a bridge that is closed to the mode. */
  isOpenTo(mode: StreetMode): boolean {
    return this.bridge === NONE || this.map.bridges[this.bridge].modes.includes(mode);
  }

  sees(other: LandPoint): boolean {
    if (this.bridge !== NONE || other.bridge !== NONE) return this.bridge === other.bridge;
    return this.horizon?.holds(other.position) || staysOnLand(this.map.coast, this.position, other.position);
  }

  /** Worth the work before asking what it sees of many others. */
  scanHorizon(): void {
    this.horizon ??= new Horizon(this.map.coast, this.position);
  }

  waysRound(mode: StreetMode): WaysRound {
    return (this.ways[mode] ??= new WaysRound(this.map, mode, this.position, this.waypointsInSight()));
  }

  waypointsInSight(): readonly number[] {
    const { waypoints, bridges, coast } = this.map;
    if (this.bridge !== NONE) return bridges[this.bridge].ends;
    if (!this.inSight) {
      this.inSight = [];
      for (let at = 0; at < waypoints.length; at++) {
        const waypoint = waypoints[at];
        if (grazes(waypoint, this.position) && staysOnLand(coast, waypoint, this.position)) this.inSight.push(at);
      }
    }
    return this.inSight;
  }
}
