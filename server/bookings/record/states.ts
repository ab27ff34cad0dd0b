import type { BookingStatus } from '@/lib/domain/booking/booking';

import { isClosed } from '../../operators/protocol';
import type { OrderState } from '../../operators/seller';
import type { Payment } from '../../storage/schema/payments';
import { balance } from '../money/balancing';
import { dropTravelDetails } from './erasure';
import { type BookingRecord, expiresAt, isOwned, isPaid, type Part, partOf } from './record';
import { cancelUnpaidFor } from './shared-tickets';

const EXPIRED = 'The booking was not completed within 20 minutes.';

function end(booking: BookingRecord, status: BookingStatus, reason: string | null): void {
  booking.status = status;
  booking.failureReason = reason;
}

function failureOf(part: Part): string | null {
  if (isClosed(part.status)) return `${part.operatorName}: ${part.notice ?? 'The booking was not accepted.'}`;
  const isMispaid =
    part.paidTo === 'operator' && isPaid(part) && part.paidPence - part.refundedPence !== part.pricePence;
  return isMispaid ? `${part.operatorName} took a different amount from the price agreed.` : null;
}

function failureToPay({ status, authorisedAt }: Payment): string | null {
  if (status !== 'released') return null;
  return authorisedAt ? 'The payment could not be taken.' : 'The payment was declined.';
}

function judgePending(booking: BookingRecord, now: Date): void {
  const { parts, payments } = booking;
  const failure = [...parts.map(failureOf), ...payments.map(failureToPay)].find((reason) => reason !== null);
  if (now >= expiresAt(booking)) end(booking, 'expired', EXPIRED);
  else if (failure) end(booking, 'failed', failure);
  else if (
    parts.every(({ status }) => status === 'committed') &&
    payments.every(({ status }) => status === 'captured')
  ) {
    booking.status = 'confirmed';
    booking.confirmedAt = now;
  }
}

/**
 * Moves a booking on by the time, its parts and its payments. The only moves are from pending to any other
 * state, and from confirmed to cancelled.
 */
export function judge(booking: BookingRecord, now: Date): void {
  if (booking.status === 'pending') judgePending(booking, now);
  if (booking.status === 'confirmed') cancelUnpaidFor(booking, now);
  if (booking.status === 'confirmed' && booking.parts.every((part) => isClosed(part.status))) {
    const byOperator = booking.parts.find((part) => !part.cancelRequest && part.notice);
    end(booking, 'cancelled', byOperator ? failureOf(byOperator) : null);
  }
  balance(booking, now);
}

/** Takes an operator's word on an order, unless it is old news. */
export function noteOrder(booking: BookingRecord, order: OrderState): void {
  const part = partOf(booking, order.id);
  if (order.version <= part.version) return;
  // Until confirmation anything goes, since a payment on a closed order must be seen to be refunded.
  const goesBack = !isClosed(order.status) && (order.status !== 'committed' || isClosed(part.status));
  if (booking.confirmedAt && goesBack) return;
  Object.assign(part, order);
  if (!isOwned(booking)) dropTravelDetails(part);
}
