import { and, isNull, lt } from 'drizzle-orm';

import type { BookingPrivacy } from '../accounts/privacy-routes';
import { bookings } from '../storage/schema/bookings';
import type { BookingContext } from './context';
import { disclosuresOf } from './disclosure-view';
import { stillOpen } from './record/listings';
import { isUpcoming } from './record/record';
import { bookingView } from './view';

const ACCOUNTING_YEARS = 7;

export function bookingPrivacy(context: BookingContext): BookingPrivacy {
  const { store, clock } = context;
  return {
    exportFor: async (uid) => {
      const owned = await store.allOwned(uid);
      return { bookings: owned.map((booking) => bookingView(context, booking)), disclosures: disclosuresOf(owned) };
    },
    blockingDeletion: async (tx, uid) =>
      (await store.within(tx).allOwned(uid, stillOpen(clock.now())))
        .filter((booking) => isUpcoming(booking, clock.now()))
        .map(({ id }) => id),
    anonymise: (tx, uid) => store.within(tx).anonymiseAll(uid),
  };
}

export async function purgeAccountingRows({ storage, clock }: BookingContext): Promise<void> {
  const cutOff = new Date(clock.now());
  cutOff.setUTCFullYear(cutOff.getUTCFullYear() - ACCOUNTING_YEARS);
  await storage.db.delete(bookings).where(and(isNull(bookings.uid), lt(bookings.createdAt, cutOff)));
}
