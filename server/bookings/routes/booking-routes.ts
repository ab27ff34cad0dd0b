import { z } from 'zod';

import {
  alreadyBookedSchema,
  bookingSchema,
  bookingsQuerySchema,
  createdBookingSchema,
  priceChangedSchema,
  quoteRequestSchema,
  quoteSchema,
} from '@/lib/domain/booking/booking';
import { refusalSchema } from '@/lib/domain/refusal';

import type { Api } from '../../http/api';
import { recordParams as params } from '../../http/records';
import type { BookingContext } from '../context';
import { bookingRequestSchema, createBooking } from '../create';
import { chosenLegs, quoteFor } from '../quote';
import { listingOf } from '../record/listings';
import { bookingView } from '../view';

const NEEDS_KEY = 'Send an Idempotency-Key header of up to 255 characters, new for each booking.';
export const keyedHeaders = z.looseObject({
  'idempotency-key': z.string(NEEDS_KEY).min(1, NEEDS_KEY).max(255, NEEDS_KEY),
});

/** A guest may ask for one. */
export function registerQuoteRoute(api: Api, context: BookingContext): void {
  const schema = { body: quoteRequestSchema, response: { 200: quoteSchema } };
  api.post('/bookings/quote', { schema }, async ({ body }) => {
    const { quote } = await quoteFor(context, body, chosenLegs(context, body));
    return quote;
  });
}

export function registerBookingRoutes(api: Api, context: BookingContext): void {
  const { authenticate, store, settler, urls } = context;

  const response = {
    200: createdBookingSchema,
    409: z.union([priceChangedSchema, alreadyBookedSchema, refusalSchema]),
  };
  const schema = { headers: keyedHeaders, body: bookingRequestSchema, response };
  api.post('/bookings', { schema }, async (request) => {
    const uid = await authenticate(request);
    const { 'idempotency-key': idempotencyKey, origin } = request.headers;
    const id = await createBooking(context, { uid, idempotencyKey, origin }, request.body);
    await settler.settle(id);
    return { id, checkoutUrl: urls.checkout(id), status: (await store.owned(uid, id)).status };
  });

  const list = { querystring: bookingsQuerySchema, response: { 200: z.array(bookingSchema) } };
  api.get('/bookings', { schema: list }, async (request) => {
    const { when, ...page } = request.query;
    const bookings = await store.allOwned(await authenticate(request), listingOf(when, context.clock.now()), page);
    return bookings.map((booking) => bookingView(context, booking));
  });

  api.get('/bookings/:id', { schema: { params, response: { 200: bookingSchema } } }, async (request) =>
    bookingView(context, await store.owned(await authenticate(request), request.params.id)),
  );
}
