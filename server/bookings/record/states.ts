import type { BookingStatus } from '@/lib/domain/booking/booking';

import { isClosed } from '../../operators/protocol';
import type { OrderState } from '../../operators/seller';
import type { Payment } from '../../storage/schema/payments';
import { balance } from '../money/balancing';
import { isFunded } from '../rescue/carrying';
import { failRescue, makeRescue } from '../rescue/switching';
import { dropTravelDetails } from './erasure';
import {
  type BookingRecord,
  currentParts,
  isCancelling,
  isOwned,
  isPaid,
  type Part,
  partOf,
  type Purchase,
  purchaseUnderWay,
  rescueUnderWay,
  wasConfirmed,
} from './record';
import { cancelUnpaidFor } from './shared-tickets';

const EXPIRED = 'The booking was not completed within 20 minutes.';
const OVERTAKEN = 'The booking changed while the new way was being booked.';

type Outcome = { status: BookingStatus; reason: string | null };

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

/** How a purchase has ended, if it has. */
function outcomeOf({ parts, payments, expiresAt }: Purchase, now: Date): Outcome | null {
  const failure = [...parts.map(failureOf), ...payments.map(failureToPay)].find((reason) => reason !== null);
  if (now >= expiresAt) return { status: 'expired', reason: EXPIRED };
  if (failure) return { status: 'failed', reason: failure };
  const isWhole =
    parts.every(({ status }) => status === 'committed') && payments.every(({ status }) => status === 'captured');
  return isWhole ? { status: 'confirmed', reason: null } : null;
}

function judgePurchase(booking: BookingRecord, purchase: Purchase, now: Date): void {
  const [outcome, rescue] = [outcomeOf(purchase, now), rescueUnderWay(booking)];
  if (rescue && isOwned(booking)) {
    const isOvertaken = isCancelling(booking) || isAllOff(booking) || !isFunded(booking, rescue);
    if (isOvertaken) failRescue(booking, rescue, OVERTAKEN);
    else if (outcome?.status === 'confirmed') makeRescue(booking, rescue, now);
    else if (outcome) failRescue(booking, rescue, outcome.reason);
  } else if (outcome) {
    end(booking, outcome.status, outcome.reason);
    if (outcome.status === 'confirmed') booking.confirmedAt = now;
  }
}

/** A journey that a rescue has left with nothing to book is still on. So is one that was given up after departure. */
function isAllOff(booking: BookingRecord): boolean {
  const parts = currentParts(booking);
  return (
    parts.length > 0 && parts.every(({ status, cancelRequest }) => isClosed(status) && !cancelRequest?.keepsBooking)
  );
}

/**
 * Moves a booking on by the time, its parts and its payments. The only moves are from pending to any other
 * state, and from confirmed to cancelled.
 */
export function judge(booking: BookingRecord, now: Date): void {
  const purchase = purchaseUnderWay(booking);
  if (purchase) judgePurchase(booking, purchase, now);
  if (booking.status === 'confirmed') cancelUnpaidFor(booking, now);
  if (booking.status === 'confirmed' && isAllOff(booking)) {
    const byOperator = currentParts(booking).find((part) => !part.cancelRequest && part.notice);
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
  if (wasConfirmed(booking, part) && goesBack) return;
  Object.assign(part, order);
  if (!isOwned(booking)) dropTravelDetails(part);
}
