import { z } from 'zod';

import { bookingSchema, disclosureSchema, pageSchema } from '@/lib/domain/booking/booking';
import { pickupNotesSchema } from '@/lib/domain/contact/contact';
import { contactInputSchema } from '@/lib/domain/contact/phone';

import { readUser } from '../../accounts/users';
import type { Api } from '../../http/api';
import { recordParams as params } from '../../http/records';
import type { BookingContext } from '../context';
import { disclosuresOf } from '../disclosure-view';
import { ProfileFollower } from '../profile-follower';
import { changeContact, followsProfile } from '../record/contact-change';
import { DISCLOSED, ownPickups } from '../record/listings';
import { bookingView } from '../view';

export function registerContactRoutes(api: Api, context: BookingContext): void {
  const { authenticate, store, settler, storage, clock } = context;
  const follower = new ProfileFollower(context);

  const body = z.object({
    contact: contactInputSchema,
    pickupNotes: pickupNotesSchema.optional(),
    forSomeoneElse: z.boolean().optional(),
  });
  api.put('/bookings/:id/contact', { schema: { params, body, response: { 200: bookingSchema } } }, async (request) => {
    const uid = await authenticate(request);
    const { id } = request.params;
    const { displayName } = await readUser(storage.db, uid);
    await store.changeOwned(uid, id, (booking, now) => changeContact(booking, request.body, displayName, now));
    // The first try at delivery is made at once. A job keeps trying if it fails.
    await settler.settle(id);
    return bookingView(context, await store.owned(uid, id));
  });

  const schema = { querystring: pageSchema.pick({ limit: true }), response: { 200: z.array(bookingSchema) } };
  api.post('/bookings/contact', { schema }, async (request) => {
    const uid = await authenticate(request);
    await follower.follow(uid);
    const now = clock.now();
    const own = await store.allOwned(uid, ownPickups(now), request.query);
    return own.filter((booking) => followsProfile(booking, now)).map((booking) => bookingView(context, booking));
  });

  const list = { querystring: pageSchema, response: { 200: z.array(disclosureSchema) } };
  api.get('/bookings/disclosures', { schema: list }, async (request) =>
    disclosuresOf(await store.allOwned(await authenticate(request), DISCLOSED, request.query)),
  );
}
