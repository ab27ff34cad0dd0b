import type { NamedPoint } from '@/lib/domain/places/place';
import type { AreaCode } from '@/lib/domain/region/council-area';
import type { Region } from '@/lib/domain/region/region';

import { append, type Groups, groupIndexes, membersOf } from '../model/groups';
import { CallRule, isTrain, NONE, type Schedule } from '../model/schedule';
import type { Hop } from '../routing/transit/request';
import { PatternKind, type Timetable } from '../routing/transit/timetable/timetable';
import { nameOfStop } from './options/ref-text';
import { lineOf } from './transit/lines';

/** What the planner asks about stops: where they are, and what calls at them. */
export class StopIndex {
  /** By stop: 1 if anything calls there, and 1 if a train does. */
  readonly isServed: Uint8Array;
  readonly isStation: Uint8Array;
  /** By pattern: the line of its first trip. */
  readonly lineOfPattern: string[];
  readonly takesBikes: boolean;
  private readonly schedule: Schedule;
  private readonly callsByStation: Groups;
  private readonly points: NamedPoint[];
  private byName?: Map<string, number[]>;
  private readonly areas: (AreaCode | null | undefined)[];

  constructor(
    private readonly timetable: Timetable,
    private readonly region: Region,
  ) {
    const { schedule, patterns, workings, nodes, forward } = timetable;
    const { stops, trips, routes } = (this.schedule = schedule);
    const routeOf = (pattern: number): number =>
      trips.route[workings.trip[workings.firstTrip[patterns.firstWorking[pattern]]]];
    const stopOfCall = forward.callNode.map((node) => nodes.stop[node]);
    this.isServed = new Uint8Array(stops.count);
    this.isStation = new Uint8Array(stops.count);
    stopOfCall.forEach((stop, call) => {
      this.isServed[stop] = stops.located[stop];
      if (isTrain(routes[routeOf(patterns.ofCall[call])])) this.isStation[stop] = stops.located[stop];
    });
    this.lineOfPattern = Array.from(patterns.kind, (_, pattern) => lineOf(schedule, routeOf(pattern)));
    this.takesBikes = patterns.kind.some((kind) => (kind & PatternKind.refusesBikes) === 0);
    this.callsByStation = groupIndexes(
      stopOfCall.map((stop) => this.stationOf(stop)),
      stops.count,
    );
    this.points = stops.name.map((name, stop) => ({ name, lat: stops.lat[stop], lon: stops.lon[stop] }));
    this.areas = this.points.map(() => undefined);
  }

  /** Always the same object for one stop, so that work can be kept by its identity. */
  point(stop: number): NamedPoint {
    return this.points[stop];
  }

  areaOf(stop: number): AreaCode | null {
    if (this.areas[stop] === undefined) this.areas[stop] = this.region.locate(this.points[stop])?.code ?? null;
    return this.areas[stop];
  }

  /** The stops that a ref could mean. */
  named(name: string): number[] {
    if (!this.byName) {
      const byName = (this.byName = new Map<string, number[]>());
      this.points.forEach((_, stop) => append(byName, nameOfStop(this.schedule, stop), stop));
    }
    return this.byName.get(name) ?? [];
  }

  /** The stop itself, unless it is a platform or stance. */
  stationOf(stop: number): number {
    const parent = this.schedule.stops.parent[stop];
    return parent === NONE ? stop : parent;
  }

  /** A stop, and any others of its station. */
  platformsOf(stop: number): number[] {
    const { nodes, forward } = this.timetable;
    const calls = membersOf(this.callsByStation, this.stationOf(stop));
    return [...new Set(calls.map((call) => nodes.stop[forward.callNode[call]]))];
  }

  /** Each way for one vehicle to go from a stop's station to another's. */
  hopsBetween(fromStop: number, toStop: number): Hop[] {
    const { patterns, forward } = this.timetable;
    const [boarding, leaving] = [fromStop, toStop].map((stop) => membersOf(this.callsByStation, this.stationOf(stop)));
    return [...boarding].flatMap((call) => {
      const pattern = patterns.ofCall[call];
      const isOnward = (later: number): boolean =>
        later > call && patterns.ofCall[later] === pattern && !(forward.callRules[later] & CallRule.noDropOff);
      const to = forward.callRules[call] & CallRule.noPickup ? undefined : leaving.find(isOnward);
      return to === undefined
        ? []
        : { pattern, from: call - patterns.firstCall[pattern], to: to - patterns.firstCall[pattern] };
    });
  }
}
