import { isTrain, NONE, type Schedule } from '../../model/schedule';
import { Memo, oncePer } from '../memo';

/** One way that trains call. A season ticket has no direction, so each is held both ways round. */
interface Pattern {
  stations: number[];
  distanceM: Int32Array;
}

/** The last ride of the best way yet to a station. */
interface Reach {
  distanceM: number;
  from: number;
}

export function stationOf({ stops }: Schedule, stop: number): number {
  return stops.parent[stop] === NONE ? stop : stops.parent[stop];
}

/** The stations that trains call at, and which lie between which. */
class Railway {
  readonly stationsById = new Map<string, number>();
  /** Of those that run trains. Their replacement buses take rail tickets too. */
  readonly operatorIds: Set<string>;
  private readonly patterns: Pattern[] = [];
  private readonly routes = new Memo<string, Set<number>>();

  constructor(schedule: Schedule) {
    const { trips, routes, calls, stops, agencies } = schedule;
    this.operatorIds = new Set(routes.filter(isTrain).map((route) => agencies[route.agency].operatorId));
    const seen = new Set<number>();
    for (let trip = 0; trip < trips.count; trip++) {
      const first = trips.firstCall[trip];
      if (!isTrain(routes[trips.route[trip]]) || seen.has(first)) continue;
      seen.add(first);
      const end = first + trips.callCount[trip];
      const stations = Array.from(calls.stop.subarray(first, end), (stop) => stationOf(schedule, stop));
      const distanceM = calls.distanceM.subarray(first, end);
      const otherWay = { stations: stations.toReversed(), distanceM: distanceM.toReversed().map((metres) => -metres) };
      this.patterns.push({ stations, distanceM }, otherWay);
      for (const station of stations) this.stationsById.set(stops.id[station], station);
    }
  }

  /** The stations of direct trains between two, or where there is none, of the shortest way with the fewest changes. */
  stationsBetween(one: number, other: number): Set<number> {
    const key = `${one} ${other}`;
    return this.routes.get(key) ?? this.routes.keep(key, this.findStations(one, other));
  }

  private findStations(origin: number, destination: number): Set<number> {
    const reached = new Map<number, Reach>([[origin, { distanceM: 0, from: NONE }]]);
    for (let known = 0; !reached.has(destination) && reached.size > known;) {
      known = reached.size;
      for (const [station, reach] of this.oneRideOn(reached)) reached.set(station, reach);
    }

    const between = new Set([origin, destination]);
    for (let to = destination, reach = reached.get(to); reach; to = reach.from, reach = reached.get(to)) {
      for (const { stations } of this.patterns) {
        const [a, b] = [stations.indexOf(reach.from), stations.indexOf(to)];
        if (a === -1 || b === -1) continue;
        for (const station of stations.slice(Math.min(a, b), Math.max(a, b) + 1)) between.add(station);
      }
    }
    return between;
  }

  private oneRideOn(reached: ReadonlyMap<number, Reach>): Map<number, Reach> {
    const next = new Map<number, Reach>();
    for (const { stations, distanceM } of this.patterns) {
      let from = NONE;
      let offsetM = Infinity;
      stations.forEach((station, position) => {
        const known = reached.get(station);
        if (known && known.distanceM - distanceM[position] < offsetM) {
          [from, offsetM] = [station, known.distanceM - distanceM[position]];
        }
        const soFarM = offsetM + distanceM[position];
        if (!known && soFarM < (next.get(station)?.distanceM ?? Infinity))
          next.set(station, { distanceM: soFarM, from });
      });
    }
    return next;
  }
}

export const railwayOf = oncePer((schedule: Schedule) => new Railway(schedule));
