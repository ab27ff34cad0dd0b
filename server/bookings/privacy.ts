import { and, isNull, lt } from 'drizzle-orm';

import type { Booking, Disclosure } from '@/lib/domain/booking/booking';

import type { Database } from '../storage/database';
import { bookings } from '../storage/schema/bookings';
import type { BookingContext } from './context';
import { anonymise } from './erasure';
import { isUpcoming } from './record';
import { bookingView, disclosuresOf } from './view';

const ACCOUNTING_YEARS = 7;

/** What downloading and deleting an account need of its bookings. */
export class BookingPrivacy {
  constructor(private readonly context: BookingContext) {}

  async exportFor(uid: string): Promise<{ bookings: Booking[]; disclosures: Disclosure[] }> {
    const owned = await this.context.store.allOwned(uid);
    return { bookings: owned.map((booking) => bookingView(this.context, booking)), disclosures: disclosuresOf(owned) };
  }

  /** The ids of those that are pending, or confirmed and not yet travelled. */
  async blockingDeletion(tx: Database, uid: string): Promise<string[]> {
    const owned = await this.context.store.within(tx).allOwned(uid);
    return owned.filter((booking) => isUpcoming(booking, this.context.clock.now())).map(({ id }) => id);
  }

  /** Call it in the transaction that deletes the user, with their row locked. Operators are then told to erase. */
  async anonymise(tx: Database, uid: string): Promise<void> {
    const store = this.context.store.within(tx);
    for (const { id } of await store.allOwned(uid)) await store.change(id, anonymise);
  }

  async purgeAccountingRows(): Promise<void> {
    const cutOff = new Date(this.context.clock.now());
    cutOff.setUTCFullYear(cutOff.getUTCFullYear() - ACCOUNTING_YEARS);
    await this.context.storage.db.delete(bookings).where(and(isNull(bookings.uid), lt(bookings.createdAt, cutOff)));
  }
}
