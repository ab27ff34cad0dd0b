import { bookingSchema } from '@/lib/domain/booking/booking';
import { waysOnRequestSchema, waysOnSchema } from '@/lib/domain/rescue/ways-on';

import type { Api } from '../../http/api';
import { recordParams as params } from '../../http/records';
import type { BookingContext } from '../context';
import { type OwnedBooking, rescueUnderWay } from '../record/record';
import { keyedHeaders as headers } from '../routes/booking-routes';
import { bookingView } from '../view';
import { noteNews } from './news';
import { needsRebooking, rebook, rebookingKey } from './rebooking';
import { type Caller, contactOf, type RescueBody, rescueBodySchema, startRescue } from './starting';
import { failRescue } from './switching';
import { Remedies } from './ways-on';

/** Each is up to four searches, and a quote for each way. */
const WAYS_RATE = { rateLimit: { max: 60, timeWindow: '1 minute' } };

/** Once for each key. Gives the id of the booking that now has the choice. */
async function takeChoice(context: BookingContext, id: string, caller: Caller, body: RescueBody): Promise<string> {
  const [{ store }, { uid, key }] = [context, caller];
  const takenBy = async ({ rescues }: OwnedBooking): Promise<string | undefined> =>
    rescues.some((rescue) => rescue.key === key) ? id : (await store.findByKey(uid, rebookingKey(id, key)))?.id;
  const seen = await store.owned(uid, id);
  const earlier = await takenBy(seen);
  if (earlier) return earlier;
  try {
    if (needsRebooking(seen)) return await rebook(context, seen, caller, body);
    await startRescue(context, seen, caller, body);
    return id;
  } catch (error) {
    // A second tap finds the booking changed by the first.
    const twin = await takenBy(await store.owned(uid, id));
    if (twin) return twin;
    throw error;
  }
}

export function registerRescueRoutes(api: Api, context: BookingContext): void {
  const { authenticate, store, settler } = context;

  const ways = { params, body: waysOnRequestSchema.nullish(), response: { 200: waysOnSchema } };
  api.post('/bookings/:id/ways-on', { schema: ways, config: WAYS_RATE }, async (request) => {
    const booking = await store.owned(await authenticate(request), request.params.id);
    await noteNews(context, booking);
    const hasPhone = Boolean((await contactOf(context, booking))?.phone);
    return new Remedies(context, booking).all(request.body?.preferences, hasPhone, request.ip);
  });

  const response = { 200: bookingSchema };
  api.post(
    '/bookings/:id/rescue',
    { schema: { params, headers, body: rescueBodySchema, response } },
    async (request) => {
      const { 'idempotency-key': key, origin } = request.headers;
      const caller = { uid: await authenticate(request), key, origin };
      const id = await takeChoice(context, request.params.id, caller, request.body);
      await settler.settle(id);
      return bookingView(context, await store.owned(caller.uid, id));
    },
  );

  api.delete('/bookings/:id/rescue', { schema: { params, response } }, async (request) => {
    const [uid, { id }] = [await authenticate(request), request.params];
    await store.changeOwned(uid, id, (booking) => {
      const rescue = rescueUnderWay(booking);
      if (rescue) failRescue(booking, rescue, null);
    });
    await settler.settle(id);
    return bookingView(context, await store.owned(uid, id));
  });
}
