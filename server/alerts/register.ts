import type { BookingContext } from '../bookings/context';
import type { Follower } from '../bookings/record/events';
import type { LiveFeeds } from '../live/live-feeds';
import type { Outbox } from '../mail/outbox';
import type { Jobs } from '../storage/jobs';
import { Messenger } from './messenger';
import { PushService, type PushSettings } from './push/push-service';
import { Pushes } from './push/pushes';
import { LOOK_JOB, Watcher } from './watcher';

interface AlertsDeps {
  bookings: BookingContext;
  outbox: Outbox;
  live(): LiveFeeds;
  push: PushSettings;
}

/** Has a booking looked at again whenever it changes. */
export function followForAlerts(jobs: Jobs): Follower {
  const look = jobs.queueFor<string>(LOOK_JOB);
  return (tx, { bookingId }) => look(tx, bookingId);
}

/** Adds the jobs that watch booked journeys, and tell their travellers and firms. */
export function registerAlerts({ bookings, outbox, live, push }: AlertsDeps): void {
  const pushes = new Pushes(bookings.storage, bookings.clock, new PushService(push), bookings.log);
  new Watcher(bookings, live, new Messenger(bookings, outbox, pushes)).start();
}
