import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

import { between, distanceM, type LatLon } from '@/lib/domain/geo';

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

/** Null unless it is on the road. It goes at an even speed from call to call. */
function positionOf({ line, direction, calls }: SampleTrip, minutes: number): LatLon | null {
  const next = calls.findIndex((call) => call.minutes > minutes);
  if (next < 1) return null;
  const [from, to] = [calls[next - 1], calls[next]];
  let leftM = 1000 * (from.km + ((to.km - from.km) * (minutes - from.minutes)) / (to.minutes - from.minutes));
  const places = (direction === 0 ? line.route : line.route.toReversed()).map(({ place }) => place);
  for (let at = 1; at < places.length; at++) {
    const lengthM = distanceM(places[at - 1], places[at]);
    if (leftM <= lengthM) return between(places[at - 1], places[at], leftM / lengthM);
    leftM -= lengthM;
  }
  return null;
}

function entitiesOf(trip: SampleTrip, day: number, running: Running, nowMin: number): transit_realtime.IFeedEntity[] {
  const update = updateOf(trip, day, running);
  const at = running === 'cancelled' ? null : positionOf(trip, nowMin - trip.startMin - running);
  if (!at) return [update];
  const vehicle = { trip: update.tripUpdate?.trip, position: { latitude: at.lat, longitude: at.lon } };
  return [update, { id: `vehicle-${update.id}`, vehicle }];
}

/** A GTFS-Realtime feed for the sample's timetables, with its vehicles. The same trips are late every day. */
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
      return entitiesOf(trip, day, staged ?? DELAYS_MIN[(trip.startMin + trip.direction) % DELAYS_MIN.length], nowMin);
    });
  }
}
