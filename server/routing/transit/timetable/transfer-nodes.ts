import { groupIndexes } from '../../../model/groups';
import { isTrain, NONE, type Schedule, type Transfer } from '../../../model/schedule';
import type { TransferNodes, ChangeTimes } from './timetable';
import { firstOfEachId, type Part } from './workings';

export interface TransferNode {
  stop: number;
  isTrain: boolean;
  /** `NONE` unless a transfer rule names it at this stop. */
  route: number;
  trip: number;
}

export function isChangeRule({ kind }: Transfer): boolean {
  return kind !== 'stay_aboard' && kind !== 'must_alight';
}

/** Numbers the nodes as trips are found to call at them. */
export class TransferNodeList {
  readonly all: TransferNode[] = [];
  private readonly numbers = new Map<number | string, number>();
  private readonly namedAt = new Map<number, { routes: Set<number>; trips: Set<number> }>();
  private readonly namedTrips = new Set<number>();
  private readonly firstOfId: Int32Array;

  constructor(private readonly schedule: Schedule) {
    this.firstOfId = firstOfEachId(schedule.trips);
    for (const rule of schedule.transfers.filter(isChangeRule)) {
      this.name(rule.fromStop, rule.fromRoute, rule.fromTrip);
      this.name(rule.toStop, rule.toRoute, rule.toTrip);
    }
  }

  private name(stop: number, route: number, trip: number): void {
    if (route === NONE && trip === NONE) return;
    const named = this.namedAt.get(stop) ?? { routes: new Set(), trips: new Set() };
    this.namedAt.set(stop, named);
    named.routes.add(route);
    named.trips.add(trip);
    this.namedTrips.add(trip);
  }

  /** The trip by which transfer rules name this one, or `NONE` if they don't. */
  nameOf(trip: number): number {
    return this.namedTrips.has(this.firstOfId[trip]) ? this.firstOfId[trip] : NONE;
  }

  nodesOf({ trip, fromPosition, toPosition }: Part): number[] {
    const { trips, calls, routes } = this.schedule;
    const route = trips.route[trip];
    const byTrain = isTrain(routes[route]);
    const stops = calls.stop.subarray(trips.firstCall[trip] + fromPosition, trips.firstCall[trip] + toPosition + 1);
    const name = this.nameOf(trip);

    return Array.from(stops, (stop) => {
      const named = this.namedAt.get(stop);
      const node = {
        stop,
        isTrain: byTrain,
        route: named?.routes.has(route) ? route : NONE,
        trip: named?.trips.has(name) ? name : NONE,
      };
      const key = named ? Object.values(node).join() : stop * 2 + Number(byTrain);
      if (!this.numbers.has(key)) this.numbers.set(key, this.all.push(node) - 1);
      return this.numbers.get(key) ?? NONE;
    });
  }

  columns({ changeSec, ontoTrainSec }: ChangeTimes): TransferNodes {
    const stop = Int32Array.from(this.all, (node) => node.stop);
    return {
      count: stop.length,
      stop,
      changeSec: Int32Array.from(this.all, (node) => (node.isTrain ? ontoTrainSec : changeSec)),
      byStop: groupIndexes(stop, this.schedule.stops.count),
    };
  }
}
