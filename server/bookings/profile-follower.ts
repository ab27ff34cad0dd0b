import { and, eq } from 'drizzle-orm';

import { readUser } from '../accounts/users';
import type { Enqueue } from '../storage/jobs';
import { bookings } from '../storage/schema/bookings';
import type { BookingContext } from './context';
import { takeNextContact } from './record/contact-change';
import { requirePhone } from './record/disclosures';
import { AWAITING_PROFILE, ownPickups } from './record/listings';

const BOOKINGS_PER_TURN = 5;
/** Leaves the database and the operators to other travellers for most of the time. */
const REST_MS = 600;

/** Gives the profile's name and number to its holder's upcoming pickups, a few at a time and the soonest first. */
export class ProfileFollower {
  private readonly carryOn: Enqueue<string>;

  constructor(private readonly context: BookingContext) {
    this.carryOn = context.storage.jobs.define('follow-profile', async (uid: string) =>
      (await this.takeTurn(uid)).length > 0 ? new Date(context.clock.now().getTime() + REST_MS) : undefined,
    );
  }

  /** Marks every booking at once. The first few are changed, and their operators tried, before it resolves. */
  async follow(uid: string): Promise<void> {
    const { storage, settler, clock } = this.context;
    const changed = await storage.db.transaction(async (tx) => {
      const { displayName: name, phone, reachBy } = await readUser(tx, uid);
      const marked = await tx
        .update(bookings)
        .set({ nextContact: { name, phone, reachBy } })
        .where(and(eq(bookings.uid, uid), ownPickups(clock.now()).where))
        .returning({ id: bookings.id });
      if (marked.length > 0) requirePhone({ phone });
      if (marked.length > BOOKINGS_PER_TURN) await this.carryOn(tx, uid, clock.now());
      return this.takeTurn(uid, this.context.store.within(tx));
    });
    await Promise.all(changed.map((id) => settler.settle(id)));
  }

  private async takeTurn(uid: string, store = this.context.store): Promise<string[]> {
    const ids = await store.idsOwned(uid, AWAITING_PROFILE, { limit: BOOKINGS_PER_TURN });
    for (const id of ids) await store.change(id, takeNextContact);
    return ids;
  }
}
