import type { Leg } from '@/lib/domain/journey/journey';

import { append } from '../model/groups';
import { dayOfDate, runsOn, type Schedule } from '../model/schedule';
import { serviceDayStart } from '../model/service-day';
import type { Ride } from '../routing/transit/request';
import { secondsOf } from './time';

/** Finds a leg in the timetable in force, which may be newer than the one that it was planned on. */
export class RideFinder {
  private tripsById?: Map<string, number[]>;

  constructor(private readonly schedule: Schedule) {}

  /** As timetabled. Null unless the trip still runs that day, between the same stops at the same times. */
  rideOf(leg: Leg): Ride | null {
    if (leg.tripId === null || leg.serviceDate === null || leg.stops.length < 2) return null;
    const { trips, routes, agencies, calls, stops, services, timeZone } = this.schedule;
    const day = dayOfDate(leg.serviceDate);
    const [departAt, arriveAt] = [secondsOf(leg.departAt), secondsOf(leg.arriveAt)];

    for (const trip of this.index().get(leg.tripId) ?? []) {
      const { operatorId } = agencies[routes[trips.route[trip]].agency];
      if (operatorId !== leg.operatorId || !runsOn(services, trips.service[trip], day)) continue;
      const first = trips.firstCall[trip];
      const stopAt = calls.stop.subarray(first, first + trips.callCount[trip]);
      const startAt = serviceDayStart(timeZone, day) + trips.startSec[trip];
      const fromPosition = stopAt.findIndex(
        (stop, i) => stops.id[stop] === leg.stops[0].stopId && startAt + calls.departSec[first + i] === departAt,
      );
      const toPosition = stopAt.findIndex(
        (stop, i) =>
          i > fromPosition &&
          stops.id[stop] === leg.stops.at(-1)?.stopId &&
          startAt + calls.arriveSec[first + i] === arriveAt,
      );
      if (fromPosition < 0 || toPosition < 0) continue;
      const [fromStop, toStop] = [stopAt[fromPosition], stopAt[toPosition]];
      return {
        trip,
        day,
        fromPosition,
        toPosition,
        fromStop,
        toStop,
        departAt,
        arriveAt,
        departDelaySec: null,
        arriveDelaySec: null,
      };
    }
    return null;
  }

  private index(): Map<string, number[]> {
    if (!this.tripsById) {
      const index = (this.tripsById = new Map<string, number[]>());
      this.schedule.trips.id.forEach((id, trip) => append(index, id, trip));
    }
    return this.tripsById;
  }
}
