import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { sessions, users } from './accounts';
import { bookings } from './bookings';
import { instant } from './columns';
import type { StoredFeederNews } from './formats';

/** What live data said of a ride, and when. */
interface RideNews extends Record<'delayMin' | 'arrivalDelayMin', number | null> {
  cancelled: boolean;
  platform?: string;
  atMs: number;
}

/** What a booking's traveller and firms have been told. */
interface Told {
  /** By leg id. A ride that is absent stands as it was booked. */
  rides: Record<string, RideNews>;
  trouble: { kind: string; legId: string } | null;
  /** The times of pickups that have been moved, by leg id. */
  pickups: Record<string, string>;
  /** The time to leave of which they were last reminded. */
  remindedMs: number;
  /** By part id. */
  firms: Record<string, StoredFeederNews>;
}

/** One for each confirmed booking that is still to be travelled. */
export const bookingWatches = pgTable(
  'booking_watches',
  {
    bookingId: uuid('booking_id')
      .primaryKey()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    uid: uuid('uid')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tripIds: text('trip_ids').array().notNull(),
    until: instant('until').notNull(),
    told: jsonb('told').$type<Told>().notNull(),
    /** The latest for which a mail was queued, and how many there have been. */
    message: jsonb('message').$type<{ title: string; body: string }>(),
    messages: integer('messages').notNull().default(0),
  },
  (table) => [index('booking_watches_trips').using('gin', table.tripIds), index('booking_watches_uid').on(table.uid)],
);

/** A notification for one phone, until its receipt has been read. */
export const pushes = pgTable(
  'pushes',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    token: text('token').notNull(),
    title: text('title').notNull(),
    body: text('body').notNull(),
    /** The screen that a tap opens. */
    path: text('path').notNull(),
    expiresAt: instant('expires_at').notNull(),
    /** Both null until the push service has taken it. */
    ticketId: text('ticket_id'),
    sentAt: instant('sent_at'),
  },
  (table) => [index('pushes_session').on(table.sessionId)],
);
