import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { AssistanceNeed } from '@/lib/domain/contact/contact';

import { bookingParts } from './bookings';
import { instant } from './columns';
import type { StoredFeederNews, StoredHold, StoredHostedStatus, StoredMovedPickup, StoredTraveller } from './formats';

type Hold = Omit<StoredHold, 'callbackUrl' | 'returnUrl' | 'expiresAt'> & { reference: string; paidInVehicle: boolean };

interface Offer {
  usefulUntil: string;
  assistance: AssistanceNeed[];
  rides: { legId: string; fromName: string; toName: string; connection: string | null }[];
}

/** Hosted operators' own records of their orders. */
export const hostedOrders = pgTable(
  'hosted_orders',
  {
    id: uuid('id')
      .primaryKey()
      .references(() => bookingParts.id, { onDelete: 'cascade' }),
    firmId: text('firm_id').notNull(),
    version: integer('version').notNull().default(0),
    status: text('status').$type<StoredHostedStatus>().notNull().default('held'),
    ending: text('ending').$type<'by_firm' | 'by_passenger' | 'unanswered' | 'too_late' | 'released' | 'exchanged'>(),
    reference: text('reference'),
    /** Null if the order was released before it was held. */
    hold: jsonb('hold').$type<Hold>(),
    offer: jsonb('offer').$type<Offer>(),
    traveller: jsonb('traveller').$type<StoredTraveller>(),
    feederNews: jsonb('feeder_news').$type<StoredFeederNews>(),
    movedPickups: jsonb('moved_pickups').$type<StoredMovedPickup[]>().notNull().default([]),
    notice: text('notice'),
    /** When its first and last rides leave. */
    firstAt: instant('first_at'),
    lastAt: instant('last_at'),
    answerBy: instant('answer_by'),
    committedAt: instant('committed_at'),
    checkedAt: instant('checked_at'),
    closedAt: instant('closed_at'),
    erased: boolean('erased').notNull().default(false),
  },
  (table) => [
    index('hosted_orders_firm').on(table.firmId, table.lastAt),
    index('hosted_orders_reference').on(table.reference),
  ],
);

/** Firms' sign-in links and sessions, stored as their SHA-256. */
export const firmTokens = pgTable('firm_tokens', {
  hash: text('hash').primaryKey(),
  kind: text('kind').$type<'link' | 'session'>().notNull(),
  firmId: text('firm_id').notNull(),
  email: text('email').notNull(),
  expiresAt: instant('expires_at').notNull(),
});
