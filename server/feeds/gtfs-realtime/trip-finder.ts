import { endOf, type RunName, startOf } from '../../model/live';
import { dayOfDate, NONE } from '../../model/schedule';
import { DAY_SEC, serviceDayAt } from '../../model/service-day';
import type { ScheduleNames } from '../live/schedule-names';
import { given, type TripMessage } from './message';

/** Null if there is none, and NaN if it can't be read, so that it matches nothing. */
export function dayNamed({ startDate }: Pick<TripMessage, 'startDate'>): number | null {
  return startDate ? dayOfDate(startDate.trim().replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')) : null;
}

export function startNamed({ startTime }: Pick<TripMessage, 'startTime'>): number | null {
  if (!startTime) return null;
  const [hours, minutes, seconds = 0] = startTime.split(':').map(Number);
  return hours * 3600 + minutes * 60 + seconds;
}

/** Finds the runs of one feed by the descriptions that GTFS-Realtime gives them. */
export class TripFinder {
  constructor(
    readonly names: ScheduleNames,
    readonly feed: number,
  ) {}

  /** Those of the description's route and direction. */
  onRoute(named: TripMessage): number[] {
    const { direction } = this.names.schedule.trips;
    const wanted = given(named, 'directionId');
    return this.names.routesById
      .find(this.feed, named.routeId)
      .flatMap((route) => [...this.names.tripsOf(route)])
      .filter((trip) => wanted === null || direction[trip] === NONE || direction[trip] === wanted);
  }

  /** The trips that a description fits, on whichever day. Ids change with each export, so an unknown one is passed over. */
  described(named: TripMessage): number[] {
    const startSec = startNamed(named);
    const byId = this.names.tripsById.find(this.feed, named.tripId);
    if (byId.length === 1 || startSec === null) return byId;

    const { headwaySec } = this.names.schedule.trips;
    const offSec = (trip: number): number =>
      Math.abs(this.offSec(trip, startSec) - DAY_SEC * this.daysOff(trip, startSec));
    // Seconds are often dropped, and where only a frequency is promised, a vehicle may start at any time.
    const near = (byId.length > 0 ? byId : this.onRoute(named)).filter(
      (trip) => offSec(trip) < Math.max(60, headwaySec[trip] / 2 + 1),
    );
    const leastSec = Math.min(...near.map(offSec));
    return near.filter((trip) => offSec(trip) === leastSec);
  }

  /** The runs that it may mean: of its date, or else of the day whose run is nearest to `now`. */
  runs(named: TripMessage, now: number): RunName[] {
    const { schedule } = this.names;
    const [dated, startSec] = [dayNamed(named), startNamed(named)];
    const today = serviceDayAt(schedule.timeZone, now);
    const daysOf = (trip: number): number[] => {
      if (dated === null) return [today - 1, today, today + 1];
      const day = dated - schedule.trips.daysEarlier[trip];
      // A 24:30 is also given as 00:30, with its own date or the next.
      return [...new Set([day, day + (startSec === null ? 0 : this.daysOff(trip, startSec))])].filter(Number.isFinite);
    };
    const secondsFromNow = (run: RunName): number =>
      Math.max(startOf(schedule, run) - now, now - endOf(schedule, run), 0);
    const runs = this.described(named)
      .flatMap((trip) => daysOf(trip).map((day) => ({ trip: this.names.runningOn(trip, day), day })))
      .filter(({ trip }) => trip !== NONE)
      .sort((a, b) => secondsFromNow(a) - secondsFromNow(b));
    return runs.filter(({ day }) => day === runs[0].day);
  }

  /** Null if none fits, or if several do. */
  find(named: TripMessage, now: number): RunName | null {
    const runs = this.runs(named, now);
    return runs.length === 1 ? runs[0] : null;
  }

  private offSec(trip: number, startSec: number): number {
    const { trips } = this.names.schedule;
    return startSec - (trips.startSec[trip] - trips.shiftSec[trip]);
  }

  /** The whole days by which a start time differs from the trip's. */
  private daysOff(trip: number, startSec: number): number {
    return Math.round(this.offSec(trip, startSec) / DAY_SEC);
  }
}
