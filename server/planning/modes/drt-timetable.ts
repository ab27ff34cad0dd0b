import { type LatLon, METRES_PER_DEGREE, distanceM } from '@/lib/domain/geo';
import { Outline } from '@/lib/domain/region/outline';

import { bookingTerms } from '../../model/booking-terms';
import type { DrtCall, DrtPlace, DrtStop, DrtTrip, FlexFeed } from '../../model/flex';
import { append } from '../../model/groups';
import { type Schedule, runsOn } from '../../model/schedule';
import { DAY_SEC, serviceDayAt, serviceDayStart } from '../../model/service-day';
import type { Span } from '../../model/span';
import { NOTICE_SEC } from '../time';

/** When one trip can pick up, on one service day. */
export interface DrtWindow {
  trip: DrtTrip;
  /** With the number to book on, where the booking rule has its own. */
  operator: DrtTrip['operator'];
  /** The feed's ids for the two places, which its fares may name. */
  fromId: string;
  toId: string;
  serviceDay: number;
  /** Pickup can be at any time from `from` to `until`, and can still be booked. */
  from: number;
  until: number;
  /** How long the ride is planned to take. */
  seconds: number;
  noticeSec: number;
  /** Null where notice alone counts. */
  deadline: number | null;
}

interface Ride {
  trip: DrtTrip;
  pickup: DrtCall;
  dropOff: DrtCall;
}

/** A point this close to a named stop is at it. */
const AT_STOP_M = 30;

/** Answers for the demand responsive services of a network. Keep one: it indexes their zones. */
export class DrtTimetable {
  /** The boarding points that a traveller outside every zone could walk to. */
  readonly stops: DrtStop[];
  private readonly rides = new Map<DrtPlace, Map<DrtPlace, Ride[]>>();
  private readonly placesAtPoint = new WeakMap<LatLon, DrtPlace[]>();
  private readonly places: { place: DrtPlace; zone: Outline | null }[];

  constructor(
    feeds: readonly FlexFeed[],
    private readonly schedule: Pick<Schedule, 'timeZone' | 'services'>,
  ) {
    const trips = feeds.flatMap((feed) => feed.trips);
    const places = [...new Set(trips.flatMap((trip) => trip.calls.map((call) => call.place)))];
    this.places = places.map((place) => ({ place, zone: place.zone && new Outline([place.zone]) }));
    this.stops = [...new Set(places.flatMap((place) => place.stops))];
    for (const trip of trips) {
      trip.calls.forEach((pickup, at) => {
        for (const dropOff of trip.calls.slice(at + 1)) {
          if (pickup.picksUp && dropOff.dropsOff && !(pickup.isTimed && dropOff.isTimed)) {
            this.add({ trip, pickup, dropOff });
          }
        }
      });
    }
  }

  serves(point: LatLon): boolean {
    return this.placesAt(point).length > 0;
  }

  /** How far, as the crow flies, a ride into or out of a zone can take someone who is at a point. */
  reachM(point: LatLon): number {
    const here = this.placesAt(point);
    const joined = this.places.filter(({ place }) =>
      here.some((own) => this.rides.get(own)?.has(place) || this.rides.get(place)?.has(own)),
    );
    const corners = joined.flatMap(({ place }) => place.zone?.flat(2) ?? []);
    return corners.reduce((most, [lon, lat]) => Math.max(most, distanceM(point, { lat, lon })), 0);
  }

  /** Whether any service, on any day, goes from one to the other. */
  connects(from: LatLon, to: LatLon): boolean {
    return this.ridesBetween(from, to).length > 0;
  }

  /** The times, within `span`, at which a passenger could be picked up if they booked `now`. Earliest first. */
  windows(from: LatLon, to: LatLon, driveSeconds: number, span: Span, now: number): DrtWindow[] {
    const { timeZone, services } = this.schedule;
    const [firstDay, lastDay] = [span.from, span.until].map((instant) => serviceDayAt(timeZone, instant));
    const windows: DrtWindow[] = [];
    for (const ride of this.ridesBetween(from, to)) {
      // A window that runs past 24:00 belongs to the day before, and that day may have been an hour short.
      const daysBack = Math.floor((ride.pickup.untilSec + 3600) / DAY_SEC);
      for (let day = firstDay - daysBack; day <= lastDay; day++) {
        if (!runsOn(services, ride.trip.service, day)) continue;
        const window = this.windowOn(day, ride, driveSeconds);
        window.from = Math.max(window.from, span.from, now + Math.max(window.noticeSec, NOTICE_SEC));
        window.until = Math.min(window.until, span.until);
        if (window.from <= window.until && now <= (window.deadline ?? Infinity)) windows.push(window);
      }
    }
    return windows.sort((a, b) => a.from - b.from);
  }

  /** The last moment at which a pickup can be booked. */
  bookBy(window: DrtWindow, pickupAt: number): number {
    return Math.min(pickupAt - window.noticeSec, window.deadline ?? Infinity);
  }

  private windowOn(serviceDay: number, { trip, pickup, dropOff }: Ride, driveSeconds: number): DrtWindow {
    const seconds = Math.max(driveSeconds, Math.round(driveSeconds * trip.duration.factor + trip.duration.offsetSec));
    const dayStart = serviceDayStart(this.schedule.timeZone, serviceDay);
    const { phone, noticeSec, deadline } = bookingTerms(this.schedule, serviceDay, [
      pickup.pickupRule,
      dropOff.dropOffRule,
    ]);
    return {
      trip,
      operator: { ...trip.operator, phone: phone ?? trip.operator.phone },
      fromId: pickup.place.id,
      toId: dropOff.place.id,
      serviceDay,
      from: dayStart + Math.max(pickup.fromSec, dropOff.fromSec - seconds),
      until: dayStart + Math.min(pickup.untilSec, dropOff.untilSec - seconds),
      seconds,
      noticeSec,
      deadline,
    };
  }

  private add(ride: Ride): void {
    const onward = this.rides.get(ride.pickup.place) ?? new Map<DrtPlace, Ride[]>();
    this.rides.set(ride.pickup.place, onward);
    append(onward, ride.dropOff.place, ride);
  }

  private ridesBetween(from: LatLon, to: LatLon): Ride[] {
    const starts = this.placesAt(from);
    const ends = starts.length > 0 ? this.placesAt(to) : [];
    return starts.flatMap((start) => ends.flatMap((end) => this.rides.get(start)?.get(end) ?? []));
  }

  /** A stop's point is always the same object. */
  private placesAt(point: LatLon): DrtPlace[] {
    const known = this.placesAtPoint.get(point);
    if (known) return known;
    const isAt = (stop: DrtStop): boolean =>
      Math.abs(stop.lat - point.lat) * METRES_PER_DEGREE <= AT_STOP_M && distanceM(stop, point) <= AT_STOP_M;
    const places: DrtPlace[] = [];
    for (const { place, zone } of this.places) {
      if (zone ? zone.indexAt(point) === 0 : place.stops.some(isAt)) places.push(place);
    }
    this.placesAtPoint.set(point, places);
    return places;
  }
}
