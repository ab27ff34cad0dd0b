import { append } from '../../model/groups';
import { dayOfDate, NONE, runsOn, type Schedule } from '../../model/schedule';
import { serviceDayAt, serviceDayStart } from '../../model/service-day';
import type { TripMessage } from './message';

export interface RunName {
  trip: number;
  day: number;
}

/** Null if there is none, and NaN if it can't be read, so that it matches nothing. */
function dayNamed({ startDate }: TripMessage): number | null {
  return startDate ? dayOfDate(startDate.trim().replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')) : null;
}

function startNamed({ startTime }: TripMessage): number | null {
  if (!startTime) return null;
  const [hours, minutes, seconds = 0] = startTime.split(':').map(Number);
  return hours * 3600 + minutes * 60 + seconds;
}

/** Finds the timetable's runs by the names that live feeds give them. */
export class TripFinder {
  private readonly byId = new Map<string, number[]>();
  private readonly byRouteId = new Map<string, number[]>();

  constructor(readonly schedule: Schedule) {
    const { trips, routes } = schedule;
    for (let trip = 0; trip < trips.count; trip++) {
      append(this.byId, trips.id[trip], trip);
      append(this.byRouteId, routes[trips.route[trip]].id, trip);
    }
  }

  /** In any feed. A trip that repeats has one for each departure. */
  withId(tripId: string): readonly number[] {
    return this.byId.get(tripId) ?? [];
  }

  /** The trips of a feed that a description fits, on whichever day. */
  described(feed: number, named: TripMessage): number[] {
    const { trips, routes } = this.schedule;
    const startSec = startNamed(named);
    const alike = named.tripId ? this.withId(named.tripId) : (this.byRouteId.get(named.routeId ?? '') ?? []);
    const own = alike.filter((trip) => routes[trips.route[trip]].feed === feed);
    if (named.tripId && (own.length === 1 || startSec === null)) return own;
    return own.filter((trip) => trips.startSec[trip] - trips.shiftSec[trip] === startSec);
  }

  /** The trip that stands for this one on a day, or `NONE` if neither it nor another feed's copy runs. */
  runningOn(trip: number, day: number): number {
    const { trips, services } = this.schedule;
    const copy = trips.sameAs[trip] === NONE ? NONE : this.runningOn(trips.sameAs[trip], day);
    return copy === NONE && runsOn(services, trips.service[trip], day) ? trip : copy;
  }

  /** The service days that a description may mean, if it is about the present. */
  daysMeant(named: TripMessage, now: number): number[] {
    const day = dayNamed(named);
    const today = serviceDayAt(this.schedule.timeZone, now);
    return day === null ? [today - 1, today, today + 1] : [day].filter(Number.isFinite);
  }

  /** Without a date it is the run nearest to `now`. Null if none fits, or if several trips do. */
  find(feed: number, named: TripMessage, now: number): RunName | null {
    const described = this.described(feed, named);
    const [nearest, next] = this.daysMeant(named, now)
      .flatMap((day) => described.map((trip) => ({ trip, day: day - this.schedule.trips.daysEarlier[trip] })))
      .map(({ trip, day }) => ({ trip: this.runningOn(trip, day), day }))
      .filter(({ trip }) => trip !== NONE)
      .sort((a, b) => this.secondsFrom(a, now) - this.secondsFrom(b, now));
    const isAmbiguous = next !== undefined && next.day === nearest.day;
    return nearest && !isAmbiguous ? nearest : null;
  }

  startOf({ trip, day }: RunName): number {
    return serviceDayStart(this.schedule.timeZone, day) + this.schedule.trips.startSec[trip];
  }

  endOf(run: RunName): number {
    const { trips, calls } = this.schedule;
    return this.startOf(run) + calls.arriveSec[trips.firstCall[run.trip] + trips.callCount[run.trip] - 1];
  }

  private secondsFrom(run: RunName, now: number): number {
    return Math.max(this.startOf(run) - now, now - this.endOf(run), 0);
  }
}
