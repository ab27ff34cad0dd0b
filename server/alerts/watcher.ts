import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { and, arrayOverlaps, eq, gt, inArray, isNull, lte } from 'drizzle-orm';

import { lastArrivalMs } from '@/lib/domain/booking/both-ways';
import { UPCOMING_AFTER_ARRIVAL_MS } from '@/lib/domain/booking/trips';
import { HOUR_MS } from '@/lib/domain/instant';

import type { BookingContext } from '../bookings/context';
import { eraseAtAfter } from '../bookings/record/erasure';
import { isCancelling, isOwned, type OwnedBooking } from '../bookings/record/record';
import { bookingView } from '../bookings/view';
import type { LiveFeeds } from '../live/live-feeds';
import { dayOfDate } from '../model/schedule';
import type { Database } from '../storage/database';
import type { Enqueue } from '../storage/jobs';
import { users } from '../storage/schema/accounts';
import { bookingWatches as watches } from '../storage/schema/alerts';
import { bookings } from '../storage/schema/bookings';
import { firmNews } from './feeders';
import type { Messenger } from './messenger';
import { type Hear, type News, newsOf, NOTHING_TOLD, type Told } from './news';
import { remindersOf } from './reminders';

export const LOOK_JOB = 'look-at-journey';

const SWEEP_EVERY_MS = 10_000;
/** So that a storm holds up neither a shutdown nor payments. What is left waits for the next. */
const LONGEST_SWEEP_MS = 20_000;
const TRIPS_AT_ONCE = 200;
const BOOKINGS_AT_ONCE = 200;

function* inPieces<T>(all: T[], size: number): Generator<T[]> {
  for (let start = 0; start < all.length; start += size) yield all.slice(start, start + size);
}

/**
 * Watches booked journeys against live data. Each instance sweeps for what it has heard, since another may be cut off
 * from the feed. What has been told is in the database, so none repeats another.
 */
export class Watcher {
  private readonly db: Database;
  private readonly lookLater: Enqueue<string>;
  /** Taken from the live feeds, and not yet dealt with. */
  private readonly changedTrips = new Set<string>();
  private readonly unseenBookings = new Set<string>();

  constructor(
    private readonly context: BookingContext,
    private readonly live: () => LiveFeeds,
    private readonly messenger: Messenger,
  ) {
    this.db = context.storage.db;
    this.lookLater = context.storage.jobs.queueFor(LOOK_JOB);
  }

  start(): void {
    const { jobs } = this.context.storage;
    jobs.define(LOOK_JOB, (id: string) => this.look(id));
    jobs.everyHere('sweep-journeys', SWEEP_EVERY_MS, () => this.sweep());
    jobs.every('tidy-watches', HOUR_MS, () => this.tidy());
  }

  /** Most changes to a trip are no news to anyone, so it only reads until it finds one that is. */
  private async sweep(): Promise<void> {
    const { db, changedTrips, unseenBookings } = this;
    const stopAtMs = performance.now() + LONGEST_SWEEP_MS;
    for (const tripId of this.live().takeChanged()) changedTrips.add(tripId);
    for (const tripIds of inPieces([...changedTrips], TRIPS_AT_ONCE)) {
      const onBoard = await db
        .select({ id: watches.bookingId })
        .from(watches)
        .where(arrayOverlaps(watches.tripIds, tripIds));
      for (const { id } of onBoard) unseenBookings.add(id);
      for (const tripId of tripIds) changedTrips.delete(tripId);
    }
    for (const ids of inPieces([...unseenBookings], BOOKINGS_AT_ONCE)) {
      const rows = await db.select().from(watches).where(inArray(watches.bookingId, ids));
      const toldOf = new Map(rows.map(({ bookingId, told }) => [bookingId, told]));
      for await (const booking of this.context.store.each(inArray(bookings.id, ids))) {
        const told = toldOf.get(booking.id);
        if (told && isOwned(booking)) await this.lookIfNews(booking, told);
        unseenBookings.delete(booking.id);
        if (performance.now() > stopAtMs) return;
        await setImmediate();
      }
      for (const id of ids) unseenBookings.delete(id);
    }
  }

  /** One booking's fault holds up no other: its own job retries it. */
  private async lookIfNews(booking: OwnedBooking, told: Told): Promise<void> {
    try {
      if (!isDeepStrictEqual(this.newsOf(booking, told).told, told)) await this.look(booking.id);
    } catch {
      await this.lookLater(this.db, booking.id);
    }
  }

  private newsOf(booking: OwnedBooking, told: Told): News {
    const live = this.live();
    const hear: Hear = ({ tripId, serviceDate, operatorId, stops }) => {
      const ends = [stops[0], stops[stops.length - 1]].map(({ departAt }) => Date.parse(departAt) / 1000);
      const updates = live
        .updates([tripId!], [dayOfDate(serviceDate!)], ends)
        .filter((each) => each.operatorId === operatorId);
      return { updates, atMs: Math.max(live.heardAtMs(tripId!), updates[0] ? Date.parse(updates[0].receivedAt) : 0) };
    };
    const view = bookingView(this.context, booking);
    const news = newsOf(view, told, hear, this.context.clock.now().getTime());
    news.told.firms = firmNews(view, news.told);
    // As it would be read back, with nothing undefined.
    return { ...news, told: JSON.parse(JSON.stringify(news.told)) as Told };
  }

  /** Tells whatever there is to tell, and gives the time of the next reminder. */
  private look(id: string): Promise<Date | void> {
    return this.db.transaction(async (tx) => {
      // The account's row makes looks take turns, and keeps the account until what they queue is in.
      const owner = tx.select({ uid: bookings.uid }).from(bookings).where(eq(bookings.id, id));
      await tx.select({ id: users.id }).from(users).where(inArray(users.id, owner)).for('no key update');
      const booking = await this.context.store.within(tx).find(id);
      if (!booking?.confirmedAt || !isOwned(booking) || isCancelling(booking)) return;

      const nowMs = this.context.clock.now().getTime();
      const until = new Date(lastArrivalMs(booking.travel) + UPCOMING_AFTER_ARRIVAL_MS);
      if (nowMs >= until.getTime()) return;

      const [watch] = await tx.select().from(watches).where(eq(watches.bookingId, id));
      const before = watch?.told ?? NOTHING_TOLD;
      const news = this.newsOf(booking, before);
      const { told, journeys, wanted, trouble } = news;
      const times = { confirmedMs: booking.confirmedAt.getTime(), remindedMs: told.remindedMs, nowMs };
      const reminders = remindersOf(journeys, times).filter(({ ride }) => wanted.includes(ride));
      const due = reminders.find(
        ({ dueMs, ride: { leg } }) => dueMs <= nowMs && !leg.cancelled && leg.id !== trouble?.leg.id,
      );
      if (due) told.remindedMs = due.leaveMs;

      const row = { tripIds: wanted.flatMap(({ leg }) => leg.tripId ?? []), told, until };
      await tx
        .insert(watches)
        .values({ bookingId: id, uid: booking.uid, ...row })
        .onConflictDoUpdate({ target: watches.bookingId, set: row });
      await this.messenger.tell(tx, booking, { news, reminder: due, firmsHad: before.firms, until });
      const next = reminders.find(({ dueMs }) => dueMs > nowMs);
      return next && new Date(next.dueMs);
    });
  }

  /** It also takes up bookings that were confirmed before there was any watching. */
  private async tidy(): Promise<void> {
    const { db } = this;
    const now = this.context.clock.now();
    await db.delete(watches).where(lte(watches.until, now));
    const isAhead = and(eq(bookings.status, 'confirmed'), gt(bookings.eraseAt, eraseAtAfter(now.getTime())));
    const unwatched = await db
      .select({ id: bookings.id })
      .from(bookings)
      .leftJoin(watches, eq(watches.bookingId, bookings.id))
      .where(and(isAhead, isNull(watches.bookingId)));
    for (const { id } of unwatched) await this.lookLater(db, id, now);
  }
}
