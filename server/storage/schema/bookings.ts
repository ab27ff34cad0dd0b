import { boolean, index, integer, jsonb, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

import type { BookingStatus, DisclosedField, QuotedLeg } from '@/lib/domain/booking/booking';
import type { Contact } from '@/lib/domain/contact/contact';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import type { Party } from '@/lib/domain/journey/party';

import type { CancelOrder, Order, OrderStatus } from '../../operators/protocol';
import { users } from './accounts';

const WITH_ZONE = { withTimezone: true };

/** Who goes where. It leaves the booking when the account is deleted. */
export interface Itinerary {
  journey: JourneyOption;
  fromName: string;
  toName: string;
  party: Party;
  forSomeoneElse: boolean;
  /** Where checkout ends, less the booking's own path. */
  returnBase: string;
}

/** One version of the traveller's details, for one operator. */
export interface Sending {
  id: string;
  version: number;
  fields: DisclosedField[];
  /** Null once erased. */
  contact: Contact | null;
  /** Set before the first try, since a call that times out may still have arrived. */
  sentAt: string | null;
  deliveredAt: string | null;
}

export const bookings = pgTable(
  'bookings',
  {
    id: uuid('id').primaryKey(),
    position: integer('position').generatedByDefaultAsIdentity(),
    /** No cascade: deleting a user fails until their bookings have been made anonymous. */
    uid: uuid('uid').references(() => users.id),
    idempotencyKey: text('idempotency_key'),
    requestHash: text('request_hash'),
    status: text('status').$type<BookingStatus>().notNull(),
    failureReason: text('failure_reason'),
    totalPence: integer('total_pence').notNull(),
    itinerary: jsonb('itinerary').$type<Itinerary>(),
    /** Null once erased. */
    contact: jsonb('contact').$type<Contact>(),
    eraseAt: timestamp('erase_at', WITH_ZONE).notNull(),
    confirmedAt: timestamp('confirmed_at', WITH_ZONE),
    createdAt: timestamp('created_at', WITH_ZONE).notNull(),
    updatedAt: timestamp('updated_at', WITH_ZONE).notNull(),
  },
  (table) => [unique('bookings_idempotency').on(table.uid, table.idempotencyKey)],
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
    legs: jsonb('legs').$type<QuotedLeg[]>().notNull(),
    pricePence: integer('price_pence').notNull(),

    // The order, as the operator last described it. The status is null until it has.
    version: integer('version').notNull().default(0),
    status: text('status').$type<OrderStatus>(),
    paidPence: integer('paid_pence').notNull().default(0),
    refundedPence: integer('refunded_pence').notNull().default(0),
    reference: text('reference'),
    checkoutUrl: text('checkout_url'),
    orderUrl: text('order_url'),
    tickets: jsonb('tickets').$type<Order['tickets']>().notNull().default([]),
    movedPickups: jsonb('moved_pickups').$type<Order['movedPickups']>().notNull().default([]),
    notice: text('notice'),

    cancelRequest: jsonb('cancel_request').$type<CancelOrder>(),
    cancelRefusal: text('cancel_refusal'),
    /** Oldest first. The last is what the operator should have. */
    sendings: jsonb('sendings').$type<Sending[]>().notNull(),
    erasedByOperator: boolean('erased_by_operator').notNull().default(false),
  },
  (table) => [index('booking_parts_booking').on(table.bookingId)],
);
