import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

import type { Clock } from '../clock';
import type { LiveSource } from '../live/live-source';
import { dateOfDay, weekdayBit } from '../model/schedule';
import { serviceDayAt, serviceDayStart } from '../model/service-day';
import { sampleLines } from './line';
import { SAMPLE_FEED_ID, SAMPLE_TIME_ZONE, type SampleTrip, sampleTrips } from './timetable-feed';

const { FeedMessage, TripDescriptor } = bindings.transit_realtime;

/** A vehicle is tracked from this long before it sets off, until this long after it is due to finish. */
const TRACKED_MIN = 45;
const SUNDAY_BIT = 1 << 6;
/** Taken in turn by the minute of departure, so that about one trip in seven is late enough to show. */
const DELAYS_MIN = [0, 0, 1, 0, 0, 4, 0, 0, 0, 1, 0, 0, 2];

type Running = number | 'cancelled';

function updateOf(trip: SampleTrip, day: number, running: Running): transit_realtime.IFeedEntity {
  const run = { tripId: trip.id, startDate: dateOfDay(day).replaceAll('-', '') };
  const tripUpdate =
    running === 'cancelled'
      ? { trip: { ...run, scheduleRelationship: TripDescriptor.ScheduleRelationship.CANCELED } }
      : {
          trip: run,
          stopTimeUpdate: [{ stopSequence: 1, arrival: { delay: running * 60 }, departure: { delay: running * 60 } }],
        };
  return { id: `${run.startDate}-${trip.id}`, tripUpdate };
}

/** A GTFS-Realtime feed for the sample's timetables. The same trips are late every day. */
export class SampleLiveFeed implements LiveSource {
  readonly feedId = SAMPLE_FEED_ID;
  private readonly trips = sampleTrips(sampleLines());
  private readonly staged = new Map<string, Running>();

  constructor(private readonly clock: Clock) {}

  delay(tripId: string, minutes: number): void {
    this.staged.set(tripId, minutes);
  }

  cancel(tripId: string): void {
    this.staged.set(tripId, 'cancelled');
  }

  async read(): Promise<Uint8Array> {
    const timestamp = Math.floor(this.clock.now().getTime() / 1000);
    const today = serviceDayAt(SAMPLE_TIME_ZONE, timestamp);
    const entity = [today - 1, today].flatMap((day) => this.updatesOn(day, timestamp));
    return FeedMessage.encode({ header: { gtfsRealtimeVersion: '2.0', timestamp }, entity }).finish();
  }

  private updatesOn(day: number, now: number): transit_realtime.IFeedEntity[] {
    const nowMin = (now - serviceDayStart(SAMPLE_TIME_ZONE, day)) / 60;
    const dayType = weekdayBit(day) === SUNDAY_BIT ? 'sun' : 'mon-sat';
    return this.trips.flatMap((trip) => {
      const endMin = trip.startMin + trip.calls[trip.calls.length - 1].minutes;
      if (trip.dayType !== dayType || nowMin > endMin + TRACKED_MIN) return [];
      const staged = this.staged.get(trip.id);
      if (staged === undefined && nowMin < trip.startMin - TRACKED_MIN) return [];
      return [updateOf(trip, day, staged ?? DELAYS_MIN[(trip.startMin + trip.direction) % DELAYS_MIN.length])];
    });
  }
}
