import { z } from 'zod';

import { type Booking, bookingSchema, disclosureSchema } from '@/lib/domain/booking/booking';
import type { Contact } from '@/lib/domain/contact/contact';
import { contactInputSchema } from '@/lib/domain/contact/phone';

import { readUser } from '../../accounts/users';
import type { Api } from '../../http/api';
import { recordParams as params } from '../../http/records';
import { Refusal } from '../../refusal';
import type { BookingContext } from '../context';
import { queueContact, requirePhone, wantsPickupDetails } from '../record/disclosures';
import { openParts, type OwnedBooking, type Part, upcomingPickup } from '../record/record';
import { bookingView, disclosuresOf } from '../view';

function partsAwaitingPickup(booking: OwnedBooking, now: Date): Part[] {
  return openParts(booking).filter((part) => upcomingPickup(booking, part, now));
}

function followsProfile(booking: OwnedBooking, now: Date): boolean {
  return !booking.travel.forSomeoneElse && partsAwaitingPickup(booking, now).length > 0;
}

/** A driver whose pickup has passed is told nothing new. An operator without one hears only of a new name. */
function setContact(booking: OwnedBooking, contact: Contact, now: Date): void {
  requirePhone(contact);
  booking.contact = contact;
  const awaiting = partsAwaitingPickup(booking, now);
  for (const part of openParts(booking)) {
    if (awaiting.includes(part) || !wantsPickupDetails(part)) queueContact(part, contact);
  }
}

export function registerContactRoutes(api: Api, context: BookingContext): void {
  const { authenticate, store, settler, storage, clock } = context;

  /** The first try at delivery is made at once. A job keeps trying if it fails. */
  async function deliver(uid: string, id: string): Promise<Booking> {
    await settler.settle(id);
    return bookingView(context, await store.owned(uid, id));
  }

  const body = z.object({ contact: contactInputSchema, forSomeoneElse: z.boolean().optional() });
  api.put('/bookings/:id/contact', { schema: { params, body, response: { 200: bookingSchema } } }, async (request) => {
    const uid = await authenticate(request);
    await store.changeOwned(uid, request.params.id, (booking, now) => {
      if (partsAwaitingPickup(booking, now).length === 0) {
        const message = 'This booking has no pickup still to come, so its contact can’t be changed.';
        throw new Refusal(409, { code: 'pickup_passed', message });
      }
      const { contact, forSomeoneElse = booking.travel.forSomeoneElse } = request.body;
      booking.travel = { ...booking.travel, forSomeoneElse };
      setContact(booking, contact, now);
    });
    return deliver(uid, request.params.id);
  });

  api.post('/bookings/contact', { schema: { response: { 200: z.array(bookingSchema) } } }, async (request) => {
    const uid = await authenticate(request);
    const upcoming = (await store.allOwned(uid)).filter((booking) => followsProfile(booking, clock.now()));
    await storage.db.transaction(async (tx) => {
      const { displayName: name, phone, reachBy } = await readUser(tx, uid);
      for (const { id } of upcoming) {
        await store.within(tx).changeOwned(uid, id, (booking, now) => {
          if (!booking.contact || !followsProfile(booking, now)) return;
          setContact(booking, { ...booking.contact, name, phone, reachBy }, now);
        });
      }
    });
    return Promise.all(upcoming.map(({ id }) => deliver(uid, id)));
  });

  api.get('/bookings/disclosures', { schema: { response: { 200: z.array(disclosureSchema) } } }, async (request) =>
    disclosuresOf(await store.allOwned(await authenticate(request))),
  );
}
