import { type LatLon, METRES_PER_DEGREE, metresPerDegreeOfLongitude } from '@/lib/domain/geo';
import type { NamedPoint } from '@/lib/domain/places/place';

import { type Groups, groupIndexes, membersOf } from '../model/groups';
import { CallRule, isTrain, type Route, type Schedule } from '../model/schedule';
import type { Timetable } from '../routing/transit/timetable/timetable';

/** Which end of a journey: the way to its first ride, or the way from its last. */
export type End = 'access' | 'egress';

/** What the planner asks about stops: where they are, and what calls at them. */
export class StopIndex {
  /** The stop of each of the timetable's pattern calls. */
  readonly stopOfCall: Int32Array;
  /** The stops at which a train calls. */
  readonly stations: number[];
  private readonly schedule: Schedule;
  private readonly callsByStop: Groups;
  private readonly points = new Map<number, NamedPoint>();

  constructor(private readonly timetable: Timetable) {
    this.schedule = timetable.schedule;
    this.stopOfCall = timetable.forward.callNode.map((node) => timetable.nodes.stop[node]);
    this.callsByStop = groupIndexes(this.stopOfCall, this.schedule.stops.count);
    this.stations = [
      ...new Set(this.stopOfCall.filter((_, call) => isTrain(this.routeOf(timetable.patterns.ofCall[call])))),
    ];
  }

  /** Always the same object for one stop, so that work can be kept by its identity. */
  point(stop: number): NamedPoint {
    let point = this.points.get(stop);
    if (!point) {
      const { name, lat, lon } = this.schedule.stops;
      point = { name: name[stop], lat: lat[stop], lon: lon[stop] };
      this.points.set(stop, point);
    }
    return point;
  }

  /** Whether a pattern's call can be the first boarding of a journey, or its last alighting. */
  serves(call: number, end: End): boolean {
    const { patterns, forward } = this.timetable;
    const pattern = patterns.ofCall[call];
    return end === 'access'
      ? call < patterns.firstCall[pattern + 1] - 1 && !(forward.callRules[call] & CallRule.noPickup)
      : call > patterns.firstCall[pattern] && !(forward.callRules[call] & CallRule.noDropOff);
  }

  patternsAt(stop: number, end: End): number[] {
    const found: number[] = [];
    for (const call of membersOf(this.callsByStop, stop)) {
      if (this.serves(call, end)) found.push(this.timetable.patterns.ofCall[call]);
    }
    return found;
  }

  /** The routes that pick up at one stop and set down at another, in either order. */
  routesBetween(fromStop: number, toStop: number): number[] {
    const settingDown = this.patternsAt(toStop, 'egress');
    const patterns = this.patternsAt(fromStop, 'access').filter((pattern) => settingDown.includes(pattern));
    return [...new Set(patterns.map((pattern) => this.routeIndexOf(pattern)))];
  }

  routeOf(pattern: number): Route {
    return this.schedule.routes[this.routeIndexOf(pattern)];
  }

  /** To every stop as the crow flies, on a flat plan: good enough to choose among them. Infinite where misplaced. */
  distancesM(point: LatLon): Float32Array {
    const { count, lat, lon, located } = this.schedule.stops;
    const metresPerLon = metresPerDegreeOfLongitude(point.lat);
    const distances = new Float32Array(count);
    for (let stop = 0; stop < count; stop++) {
      const north = (lat[stop] - point.lat) * METRES_PER_DEGREE;
      const east = (lon[stop] - point.lon) * metresPerLon;
      distances[stop] = located[stop] ? Math.sqrt(north * north + east * east) : Infinity;
    }
    return distances;
  }

  private routeIndexOf(pattern: number): number {
    const { patterns, workings } = this.timetable;
    return this.schedule.trips.route[workings.trip[workings.firstTrip[patterns.firstWorking[pattern]]]];
  }
}
