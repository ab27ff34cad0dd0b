import { z } from 'zod';

import { type Api, httpRefusal, NO_CONTENT } from '../../http/api';
import { parseInput } from '../../http/parse-input';
import { recordNotFound, recordParams as params } from '../../http/records';
import { orderEventSchema } from '../../operators/protocol';
import { Refusal } from '../../refusal';
import type { BookingContext } from '../context';
import { isOwned, openParts, type OwnedBooking } from '../record/record';
import { isPaid, noteOrder } from '../record/states';

const MAX_CALLBACK_BYTES = 256_000;

/** The next operator's page, or else the app. A browser that comes back without paying is not sent round again. */
function nextStop(booking: OwnedBooking, afterPartId: string | undefined): string {
  const result = `${booking.travel.returnBase}booking/${booking.id}`;
  const unpaid = booking.parts.filter((part) => !isPaid(part));
  const canPay = unpaid.every((part) => part.status === 'held' && part.id !== afterPartId);
  return (booking.status === 'pending' && canPay && unpaid[0]?.checkoutUrl) || result;
}

/** The redirect that leads a browser through each operator's payment page. */
export function registerCheckoutRoute(api: Api, { store, settler, urls }: BookingContext): void {
  const querystring = z.object({ token: z.string(), after: z.string().optional() });
  const schema = { params, querystring, response: { 303: z.undefined() } };

  api.get('/bookings/:id/checkout', { schema }, async ({ params: { id }, query }, reply) => {
    const booking = urls.opensCheckout(id, query.token) ? await store.find(id) : undefined;
    if (!booking || !isOwned(booking)) throw recordNotFound('booking');
    // The browser often beats the callback, and says nothing that can be trusted.
    await settler.refresh(openParts(booking).filter((part) => part.id === query.after && !isPaid(part)));
    await settler.settle(id);
    const location = nextStop(await store.owned(booking.uid, id), query.after);
    return reply.header('cache-control', 'no-store').redirect(location, 303);
  });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw httpRefusal(400);
  }
}

/** Register it in a scope of its own: a signature covers the body's exact text, so nothing may parse it first. */
export function registerCallbackRoute(api: Api, { store, operators }: BookingContext): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, text, done) => done(null, text));

  const options = {
    schema: { params: z.object({ sellerId: z.string() }), response: NO_CONTENT },
    bodyLimit: MAX_CALLBACK_BYTES,
    config: { rateLimit: false },
  } as const;
  api.post('/operators/:sellerId/callbacks', options, async (request) => {
    const { sellerId } = request.params;
    const text = typeof request.body === 'string' ? request.body : '';
    if (!operators.find(sellerId)?.signed(text, request.headers as Record<string, string>)) {
      throw new Refusal(401, { code: 'bad_signature', message: 'The signature is wrong, or over five minutes old.' });
    }
    const { data: order } = parseInput(orderEventSchema, parseJson(text));
    const bookingId = await store.bookingIdOfOrder(sellerId, order.id);
    if (!bookingId) throw httpRefusal(404);
    await store.change(bookingId, (booking) => noteOrder(booking, order));
  });
}
