import { eq } from 'drizzle-orm';

import { proofSchema } from '@/lib/domain/contact/account';

import { NO_CONTENT, type Api } from '../http/api';
import type { SavedPlaces } from '../places/saved-places';
import { Refusal } from '../refusal';
import type { Database } from '../storage/database';
import { emailLinks, sessions as sessionRows, users } from '../storage/schema/accounts';
import { pushes } from '../storage/schema/alerts';
import type { AccountsContext } from './context';
import { listPassengers } from './passenger-routes';
import { requireProof } from './proof';
import { profileOf, readUser } from './users';

/** What downloading and deleting an account need of its bookings. */
export interface BookingPrivacy {
  exportFor(uid: string): Promise<object>;
  /** The ids of those that are pending, or confirmed and not yet travelled. */
  blockingDeletion(tx: Database, uid: string): Promise<string[]>;
  /** Call it in the transaction that deletes the user, with their row locked. Operators are then told to erase. */
  anonymise(tx: Database, uid: string): Promise<void>;
}

/** Downloading everything that is held about a user, and deleting it. */
export function registerPrivacyRoutes(
  api: Api,
  context: AccountsContext,
  { places, bookings }: { places: SavedPlaces; bookings: BookingPrivacy },
): void {
  const { db, clock, sessions } = context;

  api.get('/me/export', { schema: { summary: 'Everything that is held about the user' } }, async (request) => {
    const { uid } = await sessions.of(request);
    return {
      exportedAt: clock.now(),
      profile: profileOf(await readUser(db, uid)),
      places: await places.list(uid),
      passengers: await listPassengers(db, uid),
      signIns: await db
        .select({
          since: sessionRows.createdAt,
          lastRefreshedAt: sessionRows.refreshedAt,
          pushToken: sessionRows.pushToken,
        })
        .from(sessionRows)
        .where(eq(sessionRows.uid, uid)),
      notifications: await db
        .select({ title: pushes.title, body: pushes.body, sentAt: pushes.sentAt })
        .from(pushes)
        .innerJoin(sessionRows, eq(sessionRows.id, pushes.sessionId))
        .where(eq(sessionRows.uid, uid)),
      unusedLinks: await db
        .select({ address: emailLinks.address, purpose: emailLinks.purpose, sentAt: emailLinks.createdAt })
        .from(emailLinks)
        .where(eq(emailLinks.uid, uid)),
      ...(await bookings.exportFor(uid)),
    };
  });

  api.delete('/account', { schema: { body: proofSchema.nullish(), response: NO_CONTENT } }, async (request) => {
    const { user } = await requireProof(context, request, request.body ?? {});
    await db.transaction(async (tx) => {
      // Making a booking takes the same lock, so none slips in between the check and the deletion.
      await readUser(tx, user.id);
      const bookingIds = await bookings.blockingDeletion(tx, user.id);
      if (bookingIds.length > 0) {
        const message = 'You have upcoming bookings. Cancel them, or wait until you have travelled.';
        throw new Refusal(409, { code: 'upcoming_bookings', message, bookingIds });
      }
      await bookings.anonymise(tx, user.id);
      await tx.delete(users).where(eq(users.id, user.id));
    });
  });
}
