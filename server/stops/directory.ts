import Flatbush from 'flatbush';

import { distanceM, type LatLon } from '@/lib/domain/geo';
import type { NearbyStop, Stop } from '@/lib/domain/stops/stop';

import { append, groupIndexes, type Groups, membersOf } from '../model/groups';
import { mercatorX, mercatorY } from '../model/mercator';
import { NONE, type Schedule } from '../model/schedule';
import type { Timetable } from '../routing/transit/timetable/timetable';
import { type Boarding, boardingsAt, destinationAt } from './boardings';
import { sameStops } from './same-stops';

/** In the hills the nearest stop may be this far off, and still be worth knowing. */
const NEARBY_M = 25_000;

function commonestFirst<Key>(counted: readonly [key: Key, count: number][]): Key[] {
  const totals = new Map<Key, number>();
  for (const [key, count] of counted) totals.set(key, (totals.get(key) ?? 0) + count);
  return [...totals].sort(([, a], [, b]) => b - a).map(([key]) => key);
}

/** As at one side of a street: the mean of their headings, each of length 1, is over half of that. */
function leaveOneWay({ trips, calls, stops }: Schedule, boardings: readonly Boarding[]): boolean {
  let [east, south, count] = [0, 0, 0];
  for (const { trips: alike, position } of boardings) {
    const [from, to] = calls.stop.subarray(trips.firstCall[alike[0]] + position);
    const x = mercatorX(stops.lon[to]) - mercatorX(stops.lon[from]);
    const y = mercatorY(stops.lat[to]) - mercatorY(stops.lat[from]);
    const weight = alike.length / (Math.hypot(x, y) || Infinity);
    [east, south, count] = [east + weight * x, south + weight * y, count + alike.length];
  }
  return Math.hypot(east, south) > count / 2;
}

/** Stops as travellers know them: a station is one with its platforms, and a stop is one however many feeds list it. */
export class StopDirectory {
  private readonly schedule: Schedule;
  private readonly byId = new Map<string, number[]>();
  /** By stop: the one that stands for it and its copies. The groups are of those. */
  private readonly first: Int32Array;
  private readonly copies: Groups;
  private readonly platforms: Groups;
  /** The stations and lone stops at which something can be boarded, in the order of `index`. */
  private readonly listed: number[];
  private readonly index: Flatbush | null;

  constructor(readonly timetable: Timetable) {
    const { schedule, nodes, forward } = timetable;
    const { stops } = (this.schedule = schedule);
    stops.id.forEach((id, stop) => append(this.byId, id, stop));
    const first = (this.first = sameStops(schedule, this.byId));
    const stationOf = stops.parent.map((parent) => (parent === NONE ? NONE : first[parent]));
    this.copies = groupIndexes(first, stops.count);
    this.platforms = groupIndexes(stationOf, stops.count);

    const listed = new Set<number>();
    nodes.stop.forEach((stop, node) => {
      if (membersOf(forward.boardings, node).length === 0) return;
      const inStation = membersOf(this.copies, first[stop]).find((copy) => stationOf[copy] !== NONE);
      listed.add(inStation === undefined ? first[stop] : stationOf[inStation]);
    });
    this.listed = [...listed].filter((stop) => stops.located[stop]);
    this.index = this.listed.length > 0 ? new Flatbush(this.listed.length) : null;
    for (const stop of this.listed) this.index?.add(mercatorX(stops.lon[stop]), mercatorY(stops.lat[stop]));
    this.index?.finish();
  }

  /** By its `stop_id`, or by `feedId:stop_id`. `NONE` if there is no such stop. */
  find(id: string): number {
    const { stops, feedIds } = this.schedule;
    const [feedId] = id.split(':', 1);
    const stop =
      this.byId.get(id)?.[0] ??
      this.byId.get(id.slice(feedId.length + 1))?.find((each) => feedIds[stops.feed[each]] === feedId);
    return stop === undefined ? NONE : this.first[stop];
  }

  idOf(stop: number): string {
    const { stops, feedIds } = this.schedule;
    return this.find(stops.id[stop]) === this.first[stop]
      ? stops.id[stop]
      : `${feedIds[stops.feed[stop]]}:${stops.id[stop]}`;
  }

  /** All whose departures are on this stop's board. */
  partsOf(stop: number): number[] {
    const own = [stop, ...membersOf(this.platforms, stop)];
    return [...new Set(own.flatMap((each) => [...membersOf(this.copies, this.first[each])]))];
  }

  boardingsAt(stop: number): Boarding[] {
    return this.partsOf(stop).flatMap((part) => boardingsAt(this.timetable, part));
  }

  describe(stop: number): Stop {
    const { schedule } = this;
    const { stops, trips, routes } = schedule;
    const boardings = this.boardingsAt(stop);
    const commonest = <Key>(keyOf: (trip: number, position: number) => Key): Key[] =>
      commonestFirst(boardings.map((each) => [keyOf(each.trips[0], each.position), each.trips.length]));
    const lines = commonest((trip) => routes[trips.route[trip]]);
    return {
      id: this.idOf(stop),
      name: stops.name[stop],
      lat: stops.lat[stop],
      lon: stops.lon[stop],
      mode: lines.at(0)?.mode ?? 'bus',
      vehicle: lines.at(0)?.vehicle ?? null,
      lines: [...new Set(lines.map(({ name }) => name))],
      towards: leaveOneWay(schedule, boardings) ? commonest((trip, at) => destinationAt(schedule, trip, at))[0] : null,
    };
  }

  nearby(point: LatLon, count: number): NearbyStop[] {
    return (this.index?.neighbors(mercatorX(point.lon), mercatorY(point.lat), count) ?? [])
      .map((item) => this.describe(this.listed[item]))
      .map((stop) => ({ ...stop, distanceM: distanceM(point, stop) }))
      .filter((stop) => stop.distanceM <= NEARBY_M)
      .sort((a, b) => a.distanceM - b.distanceM)
      .map((stop) => ({ ...stop, distanceM: Math.round(stop.distanceM) }));
  }
}
