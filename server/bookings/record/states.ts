import type { BookingStatus } from '@/lib/domain/booking/booking';

import { isClosed, type Order } from '../../operators/protocol';
import { dropTravelDetails } from './erasure';
import { type BookingRecord, expiresAt, isOwned, type Part, partOf } from './record';

const EXPIRED = 'The booking was not completed within 20 minutes.';

function end(booking: BookingRecord, status: BookingStatus, reason: string | null): void {
  booking.status = status;
  booking.failureReason = reason;
}

export function isPaid(part: Part): boolean {
  return part.status === 'paid' || part.status === 'committed';
}

function failureOf(part: Part): string | null {
  if (isClosed(part.status)) return `${part.operatorName}: ${part.notice ?? 'The booking was not accepted.'}`;
  const isMispaid = isPaid(part) && part.paidPence - part.refundedPence !== part.pricePence;
  return isMispaid ? `${part.operatorName} took a different amount from the price agreed.` : null;
}

function judgePending(booking: BookingRecord, now: Date): void {
  const failure = booking.parts.map(failureOf).find((reason) => reason !== null);
  if (now >= expiresAt(booking)) end(booking, 'expired', EXPIRED);
  else if (failure) end(booking, 'failed', failure);
  else if (booking.parts.every((part) => part.status === 'committed')) {
    booking.status = 'confirmed';
    booking.confirmedAt = now;
  }
}

/**
 * Moves a booking on by the time and by its parts. The only moves are from pending to any other
 * state, and from confirmed to cancelled.
 */
export function judge(booking: BookingRecord, now: Date): void {
  if (booking.status === 'pending') judgePending(booking, now);
  if (booking.status === 'confirmed' && booking.parts.every((part) => isClosed(part.status))) {
    const byOperator = booking.parts.find((part) => !part.cancelRequest && part.notice);
    end(booking, 'cancelled', byOperator ? failureOf(byOperator) : null);
  }
}

/** Takes an operator's word on an order, unless it is old news. */
export function noteOrder(booking: BookingRecord, order: Order): void {
  const part = partOf(booking, order.id);
  if (order.version <= part.version) return;
  // Until confirmation anything goes, since a payment on a closed order must be seen to be refunded.
  const goesBack = !isClosed(order.status) && (order.status !== 'committed' || isClosed(part.status));
  if (booking.confirmedAt && goesBack) return;
  Object.assign(part, order);
  if (!isOwned(booking)) dropTravelDetails(part);
}
