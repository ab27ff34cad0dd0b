import { boolean, index, integer, jsonb, pgTable, text, doublePrecision, uuid } from 'drizzle-orm/pg-core';

import type { LinkResult } from '@/lib/domain/contact/account';
import type { AssistanceNeed, ReachBy } from '@/lib/domain/contact/contact';
import type { Preferences } from '@/lib/domain/journey/preferences';
import type { Traveller } from '@/lib/domain/journey/travellers';
import type { Mode } from '@/lib/domain/mode';

import { instant } from './columns';

const reachBy = text('reach_by').$type<ReachBy>().notNull().default('call');
const assistance = text('assistance').array().$type<AssistanceNeed[]>().notNull().default([]);
const traveller = jsonb('traveller').$type<Traveller>();

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  emailConfirmed: boolean('email_confirmed').notNull().default(false),
  passwordHash: text('password_hash'),
  displayName: text('display_name').notNull(),
  phone: text('phone'),
  reachBy,
  assistance,
  defaultModes: text('default_modes').array().$type<Mode[]>().notNull(),
  preferences: jsonb('preferences').$type<Preferences>().notNull().default({}),
  traveller,
  createdAt: instant('created_at').notNull(),
});

/** The columns of every row that belongs to a user, and goes when they do. */
const owned = {
  id: uuid('id').primaryKey().defaultRandom(),
  uid: uuid('uid')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  createdAt: instant('created_at').notNull(),
};

/** One for each signed-in device. Tokens are stored as their SHA-256. */
export const sessions = pgTable(
  'sessions',
  {
    ...owned,
    accessHash: text('access_hash').notNull().unique(),
    refreshHash: text('refresh_hash').notNull().unique(),
    /** Works until `refreshHash` is used, since the reply that carried that one may have been lost. */
    previousRefreshHash: text('previous_refresh_hash').unique(),
    refreshedAt: instant('refreshed_at').notNull(),
    /** Began with an e-mail link, which for a few minutes is proof enough to change the account. */
    fromLink: boolean('from_link').notNull(),
    /** Expo's address for the phone. It is here so that whatever ends the sign-in ends its notifications. */
    pushToken: text('push_token').unique(),
  },
  (table) => [index('sessions_uid').on(table.uid)],
);

export const emailLinks = pgTable(
  'email_links',
  {
    ...owned,
    codeHash: text('code_hash').notNull().unique(),
    address: text('address').notNull(),
    purpose: text('purpose').$type<LinkResult['purpose']>().notNull(),
  },
  (table) => [index('email_links_uid').on(table.uid)],
);

/** Mail not yet sent. Its job names a row here, so that the queue holds no address. */
export const outbox = pgTable('outbox', {
  ...owned,
  /** Null for mail to an operator. */
  uid: uuid('uid').references(() => users.id, { onDelete: 'cascade' }),
  address: text('address').notNull(),
  kind: text('kind').notNull(),
  /** The ids from which it will be worded. */
  about: jsonb('about'),
});

/** Counts tries at signing in, across instances. The key is a keyed hash, and names nobody. */
export const attempts = pgTable('attempts', {
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  since: instant('since').notNull(),
});

export const savedPlaces = pgTable(
  'saved_places',
  {
    ...owned,
    position: integer('position').generatedAlwaysAsIdentity(),
    label: text('label').notNull(),
    name: text('name').notNull(),
    lat: doublePrecision('lat').notNull(),
    lon: doublePrecision('lon').notNull(),
  },
  (table) => [index('saved_places_uid').on(table.uid)],
);

export const savedPassengers = pgTable(
  'saved_passengers',
  {
    ...owned,
    name: text('name').notNull(),
    phone: text('phone').notNull(),
    reachBy,
    assistance,
    note: text('note').notNull().default(''),
    traveller,
  },
  (table) => [index('saved_passengers_uid').on(table.uid)],
);
