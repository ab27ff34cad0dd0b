import { and, gt, inArray, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { BookingsQuery } from '@/lib/domain/booking/booking';
import { UPCOMING_AFTER_ARRIVAL_MS } from '@/lib/domain/booking/trips';

import { bookingParts, bookings } from '../../storage/schema/bookings';
import { eraseAtAfter } from './erasure';

/** Which of an account's bookings, and in what order. No two bookings are equal in all of `by`. */
export interface Listing {
  where?: SQL;
  by: PgColumn[];
  descending?: boolean;
}

/** A contact is erased a fixed time after arrival, so that column orders bookings by arrival. */
const ARRIVAL = [bookings.eraseAt, bookings.position];
const IS_OPEN = inArray(bookings.status, ['pending', 'confirmed']);

export const NEWEST_FIRST: Listing = { by: [bookings.position], descending: true };

export const AWAITING_PROFILE: Listing = { where: isNotNull(bookings.nextContact), by: ARRIVAL };

/** Those of which an operator has been sent some personal detail. */
export const DISCLOSED: Listing = {
  ...NEWEST_FIRST,
  where: sql`exists (select from ${bookingParts} where ${bookingParts.bookingId} = ${bookings.id}
    and jsonb_path_exists(${bookingParts.disclosures}, '$[*] ? (@.sentAt != null)'))`,
};

/** Soonest first. It goes well past arrival, since an operator may have moved a pickup. */
export function stillOpen(now: Date): Listing {
  return { where: and(IS_OPEN, gt(bookings.eraseAt, now)), by: ARRIVAL };
}

export function listingOf(when: BookingsQuery['when'], now: Date): Listing {
  if (!when) return NEWEST_FIRST;
  const upcoming = sql`(${IS_OPEN} and ${gt(bookings.eraseAt, eraseAtAfter(now.getTime() - UPCOMING_AFTER_ARRIVAL_MS))})`;
  return when === 'upcoming'
    ? { where: upcoming, by: ARRIVAL }
    : { where: not(upcoming), by: ARRIVAL, descending: true };
}

/** Upcoming, for the account's holder, and with a driver: only then does a booking hold a phone number. */
export function ownPickups(now: Date): Listing {
  const { where, by } = listingOf('upcoming', now);
  const isOwn = sql`${bookings.travel} ->> 'forSomeoneElse' = 'false' and ${bookings.contact} ->> 'phone' is not null`;
  return { where: and(where, isOwn), by };
}
