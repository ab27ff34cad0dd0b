import { isNotNull } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import type { BookingStatus, PaidTo } from '@/lib/domain/booking/booking';
import type { Contact } from '@/lib/domain/contact/contact';
import { upgradeQuotedLeg } from '@/lib/domain/stored/booking';

import { users } from './accounts';
import { instant, upgraded, upgradedList } from './columns';
import * as formats from './formats';
import type { Payment } from './payments';
import type { CancelRequest, Rescue } from './rescues';

export const bookings = pgTable(
  'bookings',
  {
    id: uuid('id').primaryKey(),
    position: integer('position').generatedByDefaultAsIdentity(),
    reference: text('reference').notNull(),
    /** No cascade: deleting a user fails until their bookings have been made anonymous. */
    uid: uuid('uid').references(() => users.id),
    idempotencyKey: text('idempotency_key'),
    requestHash: text('request_hash'),
    status: text('status').$type<BookingStatus>().notNull(),
    failureReason: text('failure_reason'),
    totalPence: integer('total_pence').notNull(),
    payments: jsonb('payments').$type<Payment[]>().notNull().default([]),
    /** Oldest first. Only the last can be pending. */
    rescues: jsonb('rescues').$type<Rescue[]>().notNull().default([]),
    /** Set while a refund, a transfer or a dispute is outstanding. */
    owingSince: instant('owing_since'),
    /** Null once the account is deleted. */
    travel: upgraded('itinerary', formats.upgradeTravel),
    /** Null once erased. */
    contact: upgraded('contact', formats.upgradeBookedContact),
    /** The profile's details, which a job has yet to put on the booking. */
    nextContact: jsonb('next_contact').$type<Pick<Contact, 'name' | 'phone' | 'reachBy'>>(),
    eraseAt: instant('erase_at').notNull(),
    confirmedAt: instant('confirmed_at'),
    createdAt: instant('created_at').notNull(),
    updatedAt: instant('updated_at').notNull(),
  },
  (table) => [
    unique('bookings_idempotency').on(table.uid, table.idempotencyKey),
    index('bookings_reference').on(table.reference),
    index('bookings_owing').on(table.owingSince).where(isNotNull(table.owingSince)),
  ],
);

/** One operator's share of a booking. Its id is the order's id at the operator. */
export const bookingParts = pgTable(
  'booking_parts',
  {
    id: uuid('id').primaryKey(),
    bookingId: uuid('booking_id')
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
    sellerId: text('seller_id').notNull(),
    operatorId: text('operator_id').notNull(),
    operatorName: text('operator_name').notNull(),
    paidTo: text('paid_to').$type<PaidTo>().notNull().default('operator'),
    legs: upgradedList('legs', upgradeQuotedLeg).notNull(),
    pricePence: integer('price_pence').notNull(),

    // The order, as the operator last described it. The status is null until it has.
    version: integer('version').notNull().default(0),
    status: text('status').$type<formats.StoredOrderStatus | formats.StoredHostedStatus>(),
    answerBy: instant('answer_by'),
    /** For a part that is paid to Forthway, these two are the ledger's totals. */
    paidPence: integer('paid_pence').notNull().default(0),
    refundedPence: integer('refunded_pence').notNull().default(0),
    reference: text('reference'),
    checkoutUrl: text('checkout_url'),
    orderUrl: text('order_url'),
    tickets: upgradedList('tickets', formats.upgradeTicket).notNull().default([]),
    movedPickups: jsonb('moved_pickups').$type<formats.StoredMovedPickup[]>().notNull().default([]),
    notice: text('notice'),

    cancelRequest: jsonb('cancel_request').$type<CancelRequest>(),
    cancelRefusal: text('cancel_refusal'),
    /** Oldest first. The last is what the operator should have. */
    disclosures: upgradedList('sendings', formats.upgradeDisclosure).notNull(),
    /** The last that its operator acknowledged. */
    feederNews: jsonb('feeder_news').$type<formats.StoredFeederNews>(),
    erasedByOperator: boolean('erased_by_operator').notNull().default(false),
  },
  (table) => [index('booking_parts_booking').on(table.bookingId)],
);

/** What has happened to each booking, for support. It holds no personal data, and is only ever added to. */
export const bookingHistory = pgTable(
  'booking_history',
  {
    position: bigint('position', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    bookingId: uuid('booking_id')
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    at: instant('at').notNull(),
    text: text('text').notNull(),
    /** For a mail: its kind, and a digest of what it told. */
    mailed: text('mailed'),
  },
  (table) => [index('booking_history_booking').on(table.bookingId)],
);
