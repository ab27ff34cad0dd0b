import { z } from 'zod';

import { type Api, httpRefusal, NO_CONTENT } from '../../http/api';
import { parseInput } from '../../http/parse-input';
import { keepBodiesAsText, parseJson } from '../../http/raw-json';
import { recordNotFound, recordParams as params } from '../../http/records';
import { orderEventSchema } from '../../operators/protocol';
import { Refusal } from '../../refusal';
import type { BookingContext } from '../context';
import { isSecured } from '../money/ledger';
import { awaitedParts, isOwned, isPaid, type OwnedBooking, purchaseUnderWay } from '../record/record';
import { noteOrder } from '../record/states';

const MAX_CALLBACK_BYTES = 256_000;

/** The next page to pay on, or else the app. A browser that comes back without paying is not sent round again. */
function nextStop(booking: OwnedBooking, afterId: string | undefined): string {
  const result = `${booking.travel.returnBase}booking/${booking.id}`;
  const { parts = [], payments = [] } = purchaseUnderWay(booking) ?? {};
  const unpaid = [
    ...payments.filter((payment) => !isSecured(payment)),
    ...parts
      .filter((part) => part.paidTo === 'operator' && !isPaid(part))
      .map(({ id, checkoutUrl }) => ({ id, pageUrl: checkoutUrl })),
  ];
  const canPay = parts.every(({ status }) => status) && unpaid.every(({ id }) => id !== afterId);
  return (canPay && unpaid[0]?.pageUrl) || result;
}

/** The redirect that leads a browser through Forthway's payment page, and then each other operator's. */
export function registerCheckoutRoute(api: Api, { store, settler, urls }: BookingContext): void {
  const querystring = z.object({ token: z.string(), after: z.string().optional() });
  const schema = { params, querystring, response: { 303: z.undefined() } };

  api.get('/bookings/:id/checkout', { schema }, async ({ params: { id }, query }, reply) => {
    const booking = urls.opensCheckout(id, query.token) ? await store.find(id) : undefined;
    if (!booking || !isOwned(booking)) throw recordNotFound('booking');
    // The browser often beats the callback, and says nothing that can be trusted.
    await settler.refresh(awaitedParts(booking).filter((part) => part.id === query.after && !isPaid(part)));
    await settler.refreshPayments(booking);
    await settler.settle(id);
    const location = nextStop(await store.owned(booking.uid, id), query.after);
    return reply.header('cache-control', 'no-store').redirect(location, 303);
  });
}

/** Register it in a scope of its own. */
export function registerCallbackRoute(api: Api, { store, operators }: BookingContext): void {
  keepBodiesAsText(api);
  const options = {
    schema: { params: z.object({ sellerId: z.string() }), response: NO_CONTENT },
    bodyLimit: MAX_CALLBACK_BYTES,
    config: { rateLimit: false },
  } as const;
  api.post('/operators/:sellerId/callbacks', options, async (request) => {
    const { sellerId } = request.params;
    const text = typeof request.body === 'string' ? request.body : '';
    if (!operators.findClient(sellerId)?.signed(text, request.headers as Record<string, string>)) {
      throw new Refusal(401, { code: 'bad_signature', message: 'The signature is wrong, or over five minutes old.' });
    }
    const { data: order } = parseInput(orderEventSchema, parseJson(text));
    const part = await store.findPart(order.id);
    if (part?.sellerId !== sellerId || part.paidTo !== 'operator') throw httpRefusal(404);
    await store.change(part.bookingId, (booking) => noteOrder(booking, order));
  });
}
