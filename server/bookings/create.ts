import { createHash, randomUUID } from 'node:crypto';

import type { z } from 'zod';

import { newBookingSchema } from '@/lib/domain/booking/booking';
import { lastArrivalMs } from '@/lib/domain/booking/both-ways';
import type { Contact } from '@/lib/domain/contact/contact';
import { contactInputSchema } from '@/lib/domain/contact/phone';
import { hasPickup } from '@/lib/domain/mode';
import type { Trouble } from '@/lib/domain/rescue/trouble';

import { readUser, type User } from '../accounts/users';
import { newReference } from '../operators/conduct';
import { Refusal } from '../refusal';
import { UNMENDED } from '../storage/schema/formats';
import { checkNotBooked } from './already-booked';
import type { BookingContext } from './context';
import { paymentFor } from './money/ledger';
import { FIRST_LOOK_MS } from './orders/watch';
import { chosenLegs, quoteFor } from './quote';
import { isSomeoneElse, newDisclosure, requirePhone, withNotes } from './record/disclosures';
import { eraseAtAfter } from './record/erasure';
import type { BookingRecord } from './record/record';

export const bookingRequestSchema = newBookingSchema.extend({ contact: contactInputSchema.nullish() });
type BookingRequest = z.infer<typeof bookingRequestSchema>;

interface Caller {
  uid: string;
  idempotencyKey: string;
  origin: string | undefined;
  /** The journey of a cancelled booking, for which this one stands in. */
  inPlaceOf?: Trouble;
}

function idOfRepeat(earlier: BookingRecord, requestHash: string): string {
  if (earlier.requestHash === requestHash) return earlier.id;
  const message = 'That Idempotency-Key was used for a different booking. Look in Trips before you book again.';
  throw new Refusal(422, { code: 'idempotency_key_reused', message });
}

/** Assistance needs are never taken from the profile: they go only where the traveller has put them. */
function contactFor({ displayName, phone, reachBy }: User, request: BookingRequest): Contact {
  if (request.contact) return request.contact;
  if (request.forSomeoneElse) {
    throw new Refusal(422, { code: 'invalid_input', message: 'Say who is travelling.', field: 'contact' });
  }
  return { name: displayName, phone, reachBy, assistance: [], note: '' };
}

/** Records a pending booking and gives its id. No operator holds anything for it yet. */
export async function createBooking(context: BookingContext, caller: Caller, request: BookingRequest): Promise<string> {
  const { uid, idempotencyKey, inPlaceOf } = caller;
  const requestHash = createHash('sha256').update(JSON.stringify(request)).digest('base64url');
  // Before any check that the passing of time could make fail.
  const earlier = await context.store.findByKey(uid, idempotencyKey);
  if (earlier) return idOfRepeat(earlier, requestHash);

  const legs = chosenLegs(context, request);
  const holder = await readUser(context.storage.db, uid);
  const given = contactFor(holder, request);
  const pickupIds = legs.filter((leg) => hasPickup(leg.mode)).map((leg) => leg.id);
  if (pickupIds.length > 0) requirePhone(given);
  const notes = request.pickupNotes ?? pickupIds.slice(0, 1).map((legId) => ({ legId, note: given.note }));
  const contact = withNotes(given, notes, pickupIds);
  const forSomeoneElse = request.forSomeoneElse || isSomeoneElse(contact, [holder.displayName]);
  const { quote, parts } = await quoteFor(context, request, legs);
  if (quote.totalPence !== request.totalPence) {
    const message = 'The price has changed. Check the new one before you pay.';
    throw new Refusal(409, { code: 'price_changed', message, quote });
  }

  const { journey, back, fromName, toName, fromLabel = '', toLabel = '' } = request;
  const returnBase = context.urls.returnBase(request.returnTo, caller.origin);
  return context.storage.db.transaction(async (tx) => {
    const store = context.store.within(tx);
    // With the user's row locked, two taps take turns, and the second finds the first.
    await readUser(tx, uid);
    const twin = await store.findByKey(uid, idempotencyKey);
    if (twin) return idOfRepeat(twin, requestHash);

    if (!request.bookAgain)
      await checkNotBooked(
        { ...context, store },
        { uid, name: contact.name, forSomeoneElse },
        request,
        legs,
        inPlaceOf,
      );

    const id = randomUUID();
    const now = context.clock.now();
    const rows = parts.map((part, position) => ({
      ...part,
      id: randomUUID(),
      bookingId: id,
      position,
      disclosures: [newDisclosure(contact, part, part.hasPickup)],
    }));
    await store.insert(
      {
        id,
        reference: newReference(),
        uid,
        idempotencyKey,
        requestHash,
        status: 'pending',
        totalPence: quote.totalPence,
        payments: paymentFor(rows, context.gateways.current),
        travel: {
          journey,
          back: back ? { journey: back.journey } : null,
          fromName,
          toName,
          fromLabel,
          toLabel,
          party: quote.party,
          travellers: quote.travellers,
          forSomeoneElse,
          returnBase,
          ...UNMENDED,
        },
        contact,
        eraseAt: eraseAtAfter(lastArrivalMs(request)),
        createdAt: now,
        updatedAt: now,
      },
      rows,
    );
    await context.watchFrom(tx, id, new Date(now.getTime() + FIRST_LOOK_MS));
    return id;
  });
}
