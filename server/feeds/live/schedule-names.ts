import { append, type Groups, groupIndexes, membersOf } from '../../model/groups';
import { endOf, type RunName } from '../../model/live';
import { NONE, runsOn, type Schedule } from '../../model/schedule';
import { serviceDayAt, serviceDayStart } from '../../model/service-day';

/** A bus may be waiting at its first stop this long before it leaves, and still be on the road this long after its end. */
const OUT_SEC = { before: 20 * 60, after: 60 * 60 };
const LONGEST_TRIP_SEC = 24 * 3600;

/** Live systems are set up apart from timetables, and differ from them in case, spacing and leading zeros. */
export function loosely(name: string): string {
  return name
    .replace(/[\s_]/g, '')
    .replace(/^0+(?=.)/, '')
    .toUpperCase();
}

/** Those that fit, if any does. A hint that fits nothing is taken to be wrong. */
export function narrowed<Item>(items: Item[], fits: (item: Item) => boolean): Item[] {
  const fitting = items.filter(fits);
  return fitting.length > 0 ? fitting : items;
}

/** Indexes by a name, within each feed. */
class Index {
  private readonly byName = new Map<string, number[]>();

  constructor(
    names: readonly string[],
    private readonly feedOf: (index: number) => number,
    private readonly spelling = (name: string): string => name,
  ) {
    names.forEach((name, index) => name && append(this.byName, spelling(name), index));
  }

  find(feed: number, name: string | null | undefined): number[] {
    return (name ? (this.byName.get(this.spelling(name.trim())) ?? []) : []).filter((at) => this.feedOf(at) === feed);
  }
}

/** Finds the timetable's trips, routes and stops by the names that live feeds give them. */
export class ScheduleNames {
  readonly tripsById: Index;
  readonly routesById: Index;
  readonly routesByName: Index;
  private readonly stopIndexes: Index[];
  private readonly tripsByRoute: Groups;
  private readonly platforms: Groups;

  constructor(readonly schedule: Schedule) {
    const { trips, routes, stops } = schedule;
    const ofRoute = (route: number): number => routes[route].feed;
    const ofStop = (stop: number): number => stops.feed[stop];
    this.tripsById = new Index(trips.id, (trip) => ofRoute(trips.route[trip]));
    this.routesById = new Index(
      routes.map(({ id }) => id),
      ofRoute,
    );
    this.routesByName = new Index(
      routes.map(({ name }) => name),
      ofRoute,
      loosely,
    );
    this.stopIndexes = [
      new Index(stops.id, ofStop),
      new Index(stops.id, ofStop, loosely),
      new Index(stops.code, ofStop, loosely),
    ];
    this.tripsByRoute = groupIndexes(trips.route, routes.length);
    this.platforms = groupIndexes(stops.parent, stops.count);
  }

  routesOf(feed: number): number[] {
    return this.schedule.routes.flatMap((route, index) => (route.feed === feed ? index : []));
  }

  tripsOf(route: number): Int32Array {
    return membersOf(this.tripsByRoute, route);
  }

  /** By its id, or else its code. `NONE` unless one stop or station is meant. */
  stop(feed: number, name: string | null | undefined): number {
    for (const index of this.stopIndexes) {
      const found = index.find(feed, name);
      if (found.length === 0) continue;
      const stations = new Set(found.map((stop) => this.stationOf(stop)));
      return found.length === 1 ? found[0] : stations.size === 1 ? this.stationOf(found[0]) : NONE;
    }
    return NONE;
  }

  /** The stop, and if it is a station, its platforms. */
  stopsAt(feed: number, name: string): number[] {
    const stop = this.stop(feed, name);
    return stop === NONE ? [] : [stop, ...membersOf(this.platforms, stop)];
  }

  stationOf(stop: number): number {
    const parent = this.schedule.stops.parent[stop];
    return parent === NONE ? stop : parent;
  }

  /** The trip that stands for this one on a day, or `NONE` if neither it nor another feed's copy runs. */
  runningOn(trip: number, day: number): number {
    const { trips, services } = this.schedule;
    const copy = trips.sameAs[trip] === NONE ? NONE : this.runningOn(trips.sameAs[trip], day);
    return copy === NONE && runsOn(services, trips.service[trip], day) ? trip : copy;
  }

  /** The runs of some trips that are timetabled to start from one instant to another. */
  runsStarting(among: Iterable<number>, from: number, until: number): RunName[] {
    const { timeZone, trips } = this.schedule;
    const runs: RunName[] = [];
    for (let day = serviceDayAt(timeZone, from) - 1, last = serviceDayAt(timeZone, until); day <= last; day++) {
      const dayStart = serviceDayStart(timeZone, day);
      for (const named of among) {
        const startAt = dayStart + trips.startSec[named];
        const trip = startAt >= from && startAt <= until ? this.runningOn(named, day) : NONE;
        if (trip !== NONE) runs.push({ trip, day });
      }
    }
    return runs;
  }

  /** The runs of some trips that a vehicle could be working at an instant. */
  runsOut(among: Iterable<number>, instant: number): RunName[] {
    return this.runsStarting(among, instant - LONGEST_TRIP_SEC, instant + OUT_SEC.before).filter(
      (run) => endOf(this.schedule, run) + OUT_SEC.after >= instant,
    );
  }
}
