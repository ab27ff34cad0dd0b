import { type Alert, isWithin, type Subject } from '../../model/alerts';
import { append } from '../../model/groups';
import { endOf, type LiveRun, type RunName, startOf } from '../../model/live';
import { NONE, type Schedule } from '../../model/schedule';

interface Entry extends Subject {
  alert: Alert;
}

/** An alert that is in force at a call. */
export interface Notice {
  alert: Alert;
  isAboutStop: boolean;
}

/** Finds the alerts that concern a run or a stop. */
export class AlertIndex {
  private readonly byTrip = new Map<number, Entry[]>();
  private readonly byStop = new Map<number, Entry[]>();
  private readonly byRoute = new Map<number, Entry[]>();
  /** For a trip that two feeds have: those that it stands for, whose own feed's alerts are about it too. */
  private readonly originals = new Map<number, number[]>();

  /** Trips from `timetabledCount` up were added by live data. */
  constructor(
    private readonly schedule: Schedule,
    private readonly timetabledCount: number,
    alerts: readonly Alert[],
  ) {
    for (const alert of alerts) {
      for (const subject of alert.subjects) {
        const entry = { ...subject, alert };
        const index = subject.trips ? this.byTrip : subject.stops ? this.byStop : this.byRoute;
        for (const key of subject.trips ?? subject.stops ?? subject.routes ?? []) append(index, key, entry);
      }
    }
    const { sameAs } = schedule.trips;
    for (let trip = 0; alerts.length > 0 && trip < sameAs.length; trip++) {
      if (sameAs[trip] !== NONE) append(this.originals, sameAs[trip], trip);
    }
  }

  noticesAt(run: RunName, position: number): Notice[] {
    const instant = this.timeAt(run, position);
    return this.entriesAt(run, position)
      .filter(({ alert, day }) => day !== undefined || isWithin(alert.periods, instant))
      .map(({ alert, stops }) => ({ alert, isAboutStop: stops !== undefined }));
  }

  /** Those that are about the stop whatever calls there. */
  ofStop(stop: number, instant: number): Alert[] {
    const entries = this.byStop.get(stop) ?? [];
    return entries.filter(({ routes, alert }) => !routes && isWithin(alert.periods, instant)).map(({ alert }) => alert);
  }

  /**
   * What closures do to a run, or null if nothing. It is cancelled if it would set off while its line is closed, and
   * otherwise misses the calls that are closed when it is due.
   */
  closureOf(run: RunName): (Pick<LiveRun, 'cancelled' | 'skipped'> & { reportedAt: number }) | null {
    const { schedule } = this;
    const closure = {
      cancelled: false,
      skipped: new Uint8Array(schedule.trips.callCount[run.trip]),
      reportedAt: -Infinity,
    };
    for (let position = 0; position < closure.skipped.length; position++) {
      for (const { alert, trips, stops, day, direction } of this.entriesAt(run, position)) {
        // An added trip is put on in the knowledge of what is closed, and often in its place.
        if (!trips && run.trip >= this.timetabledCount) continue;
        if (!stops && direction !== undefined && schedule.trips.direction[run.trip] === NONE) continue;
        const isWholeTrip = trips && !stops;
        const isClosed = isWholeTrip
          ? alert.closedIn.some(({ from, until }) => from <= endOf(schedule, run) && startOf(schedule, run) < until)
          : isWithin(alert.closedIn, this.timeAt(run, position));
        if (!isClosed && day === undefined) continue;
        if (!stops && position === 0) closure.cancelled = true;
        else closure.skipped[position] = 1;
        closure.reportedAt = Math.max(closure.reportedAt, alert.reportedAt);
      }
      if (closure.cancelled) break;
    }
    return closure.reportedAt > -Infinity ? closure : null;
  }

  /** Every trip that an alert may concern on some day. */
  trips(): Int32Array {
    const { trips, calls } = this.schedule;
    if (this.byTrip.size + this.byRoute.size + this.byStop.size === 0) return new Int32Array();
    const callsAtOne = new Map<number, boolean>();
    const isNamed = (trip: number): boolean => {
      const first = trips.firstCall[trip];
      if (this.byTrip.has(trip) || this.byRoute.has(trips.route[trip])) return true;
      if (!callsAtOne.has(first)) {
        callsAtOne.set(
          first,
          calls.stop.subarray(first, first + trips.callCount[trip]).some((stop) => this.byStop.has(stop)),
        );
      }
      return callsAtOne.get(first) === true;
    };
    return trips.route
      .map((_, trip) => trip)
      .filter((trip) => isNamed(trip) || this.originals.get(trip)?.some(isNamed));
  }

  private timeAt(run: RunName, position: number): number {
    const { trips, calls } = this.schedule;
    return startOf(this.schedule, run) + calls.departSec[trips.firstCall[run.trip] + position];
  }

  private entriesAt(run: RunName, position: number): Entry[] {
    const { trips, calls } = this.schedule;
    const copies = [run.trip, ...(this.originals.get(run.trip) ?? [])];
    const stops = copies.map((trip) => calls.stop[trips.firstCall[trip] + position]);
    const entries: Entry[] = [];
    copies.forEach((trip, copy) => {
      const [route, direction] = [trips.route[trip], trips.direction[trip]];
      for (const listed of [this.byTrip.get(trip), this.byStop.get(stops[copy]), this.byRoute.get(route)]) {
        for (const entry of listed ?? []) {
          const fits =
            (entry.day ?? run.day) === run.day &&
            (direction === NONE || (entry.direction ?? direction) === direction) &&
            (!entry.stops ||
              (stops.some((stop) => entry.stops?.includes(stop)) && entry.routes?.includes(route) !== false));
          if (fits) entries.push(entry);
        }
      }
    });
    return entries;
  }
}
