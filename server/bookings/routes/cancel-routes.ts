import {
  bookingSchema,
  type CancellationTerms,
  cancellationTermsSchema,
  cancelRequestSchema,
  type CancelScope,
  cancelScopeSchema,
} from '@/lib/domain/booking/booking';
import { isBackLeg } from '@/lib/domain/booking/both-ways';

import type { Api } from '../../http/api';
import { recordParams as params } from '../../http/records';
import { Refusal } from '../../refusal';
import type { BookingContext } from '../context';
import { mostRefundPence, sumOf } from '../money/ledger';
import { askOperator } from '../orders/ask-operator';
import {
  cancelBy,
  currentParts,
  hasDeparted,
  isOpen,
  openParts,
  type OwnedBooking,
  type Part,
  partOf,
  partsBack,
} from '../record/record';
import { bookingView } from '../view';

type Offer = { part: Part; refundPence: number };
type Asked = CancelScope & { refundPence?: number };

function conflict(code: string, message: string): Refusal {
  return new Refusal(409, { code, message });
}

function partsIn(booking: OwnedBooking, { only, partId }: CancelScope): Part[] {
  if (partId) return booking.status === 'confirmed' ? openParts(booking).filter(({ id }) => id === partId) : [];
  return only ? partsBack(booking) : openParts(booking);
}

function isAlreadyAsked(booking: OwnedBooking, scope: CancelScope): boolean {
  const parts = partsIn(booking, scope);
  const isMeant = ({ id, legs }: Part): boolean => (scope.partId ? id === scope.partId : isBackLeg(legs[0].legId));
  const wasAsked = booking.parts.some((part) => part.cancelRequest && isMeant(part));
  if (booking.status === 'cancelled') return true;
  return parts.length > 0 ? parts.every(({ cancelRequest }) => cancelRequest) : wasAsked;
}

function checkCancellable(booking: OwnedBooking, scope: CancelScope, now: Date): void {
  if (!isOpen(booking)) throw conflict('not_cancellable', 'This booking has already ended.');
  const parts = partsIn(booking, scope);
  if (parts.length === 0) {
    const message = scope.only
      ? 'Nothing here is booked for the way back alone, so it can’t be cancelled alone.'
      : 'There is no such ticket left to cancel.';
    throw conflict('not_cancellable', message);
  }
  if (booking.status === 'confirmed' && now >= cancelBy(booking, parts)) {
    if (scope.partId) throw conflict('departed', 'A ticket can’t be cancelled once its first ride has left.');
    throw conflict('departed', 'A booking can’t be cancelled after departure.');
  }
}

/** A pending booking gives everything back. A confirmed one needs every operator to be willing. */
function refundOffers(context: BookingContext, booking: OwnedBooking, scope: CancelScope): Promise<Offer[]> {
  checkCancellable(booking, scope, context.clock.now());
  return Promise.all(
    partsIn(booking, scope).map(async (part) => {
      if (booking.status === 'pending') return { part, refundPence: part.paidPence };
      const { refundPence } = await askOperator(context.log, part.operatorName, 'cancel_refused', () =>
        context.operators.seller(part).refundOffer(part.id),
      );
      return { part, refundPence: Math.min(refundPence, mostRefundPence(booking, part)) };
    }),
  );
}

function termsOf(offers: Offer[]): CancellationTerms {
  const parts = offers.map(({ part: { operatorName, paidPence }, refundPence }) => ({
    operatorName,
    paidPence,
    refundPence,
  }));
  return {
    paidPence: sumOf(parts, (part) => part.paidPence),
    refundPence: sumOf(parts, (part) => part.refundPence),
    parts,
  };
}

/** Offers that were made before a confirmation or a rescue are for another booking. */
function standingOf({ status, rescues }: OwnedBooking): string {
  return `${status} ${rescues.filter((rescue) => rescue.status === 'made').length}`;
}

/** Puts the wish on record, so that it is carried out whatever happens to this request. */
async function requestCancellation(context: BookingContext, seen: OwnedBooking, asked: Asked): Promise<void> {
  const offers = await refundOffers(context, seen, asked);
  const terms = termsOf(offers);
  if (terms.refundPence < (asked.refundPence ?? 0)) {
    const message = 'The refund has changed. Check the new one before you cancel.';
    throw new Refusal(409, { code: 'refund_changed', message, terms });
  }

  let hasMovedOn = false;
  await context.store.changeOwned(seen.uid, seen.id, (booking, now) => {
    if (isAlreadyAsked(booking, asked)) return;
    checkCancellable(booking, asked, now);
    if (booking.status === 'pending') booking.status = 'cancelled';
    else if (standingOf(booking) !== standingOf(seen)) hasMovedOn = true;
    else {
      const keepsBooking = Boolean(asked.partId) && hasDeparted(booking, now);
      for (const { part, refundPence } of offers) {
        const cancelRequest = { refundPence, requestedAt: now.toISOString(), keepsBooking };
        Object.assign(partOf(booking, part.id), { cancelRequest, cancelRefusal: null });
      }
    }
  });
  if (hasMovedOn) await requestCancellation(context, await context.store.owned(seen.uid, seen.id), asked);
}

/** An operator that was willing a moment ago can still refuse, after another has agreed. */
function checkNoneRefused(booking: OwnedBooking, scope: CancelScope): void {
  const refuser = partsIn(booking, scope).find((part) => part.cancelRefusal);
  if (!refuser) return;
  const rest =
    !scope.partId && currentParts(booking).some((part) => part.cancelRequest)
      ? ' The rest of the booking is being cancelled.'
      : '';
  throw conflict('cancel_refused', `${refuser.operatorName}: ${refuser.cancelRefusal}${rest}`);
}

export function registerCancelRoutes(api: Api, context: BookingContext): void {
  const { authenticate, store, settler } = context;

  const preview = { params, querystring: cancelScopeSchema, response: { 200: cancellationTermsSchema } };
  api.get('/bookings/:id/cancellation', { schema: preview }, async (request) => {
    const booking = await store.owned(await authenticate(request), request.params.id);
    return termsOf(await refundOffers(context, booking, request.query));
  });

  const schema = { params, body: cancelRequestSchema.nullish(), response: { 200: bookingSchema } };
  api.post('/bookings/:id/cancel', { schema }, async (request) => {
    const seen = await store.owned(await authenticate(request), request.params.id);
    const asked = request.body ?? {};
    try {
      if (!isAlreadyAsked(seen, asked)) await requestCancellation(context, seen, asked);
    } catch (error) {
      // A second tap finds no refund on offer if the first has just been granted.
      if (!isAlreadyAsked(await store.owned(seen.uid, seen.id), asked)) throw error;
    }
    await settler.settle(seen.id);
    const booking = await store.owned(seen.uid, seen.id);
    checkNoneRefused(booking, asked);
    return bookingView(context, booking);
  });
}
