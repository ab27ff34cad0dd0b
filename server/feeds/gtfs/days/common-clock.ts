import { BRITISH_TIME_ZONE } from '../../british-isles';
import { type ImportReport, note } from '../../import-report';
import type { Departure, Feed, FeedService, FeedTrip } from '../feed';
import { DayShift } from './day-shift';

/** Britain's if any operator keeps it, and otherwise the first's. */
export function commonTimeZone(feeds: readonly Feed[]): string {
  const zones = feeds.flatMap((feed) => [...feed.agencies.values()].map((agency) => agency.timeZone));
  return zones.includes(BRITISH_TIME_ZONE) ? BRITISH_TIME_ZONE : zones[0];
}

/** Puts every departure on the service days of one time zone, at the same instants. */
export class CommonClock {
  private readonly shifts = new Map<string, DayShift>();

  constructor(
    readonly timeZone: string,
    private readonly report: ImportReport,
  ) {}

  adopt(feed: Feed): void {
    const foreign = [...feed.agencies.values()].filter((agency) => agency.timeZone !== this.timeZone);
    if (foreign.length === 0 && feed.nextDayTrips.size === 0) return;
    const what = `operators with another time zone, whose times are given in ${this.timeZone}`;
    for (const { name } of foreign) note(this.report.read, `${feed.id}/agency.txt`, what, name);
    for (const trip of feed.trips.values()) {
      trip.departures = this.shifted(trip, trip.departures, Number(feed.nextDayTrips.has(trip)));
      trip.onDemand = this.shifted(trip, trip.onDemand, 0);
    }
  }

  /** Those that the departures which it moved now run on. */
  get services(): FeedService[] {
    return [...this.shifts.values()].flatMap((shift) => shift.services);
  }

  private shifted(trip: FeedTrip, departures: readonly Departure[], daysEarlier: number): readonly Departure[] {
    const zone = trip.route.agency.timeZone;
    if (zone === this.timeZone && daysEarlier === 0) return departures;
    return departures.flatMap((departure) => {
      // No time may come before the start of its service day.
      const isTooEarly = departure.startSec + this.shiftFrom(zone, daysEarlier).leastSec < 0;
      const shift = this.shiftFrom(zone, daysEarlier + Number(isTooEarly));
      return shift.of(departure.service).map(({ service, shiftSec }) => ({
        ...departure,
        service,
        startSec: departure.startSec + shiftSec,
        shiftSec,
        daysEarlier: shift.daysEarlier,
      }));
    });
  }

  private shiftFrom(zone: string, daysEarlier: number): DayShift {
    const key = `${zone} ${daysEarlier}`;
    const shift = this.shifts.get(key) ?? new DayShift(zone, this.timeZone, daysEarlier);
    this.shifts.set(key, shift);
    return shift;
  }
}
