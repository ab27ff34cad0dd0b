import { isClosed } from '../../operators/protocol';
import { type BookingRecord, currentParts, openParts, type Part, spansOf } from './record';

function leansOn(part: Part, seller: Part): boolean {
  return part.legs.some(({ coveredBy = [] }) => seller.legs.some(({ legId }) => coveredBy.includes(legId)));
}

/**
 * A return or a day ticket can be sold by one operator and cover another's ride. Once it is cancelled and refunded, that
 * ride is not paid for, so its part goes too, with all that was paid for it.
 */
export function cancelUnpaidFor(booking: BookingRecord, now: Date): void {
  const closed = currentParts(booking).filter(({ status }) => isClosed(status));
  for (const part of openParts(booking)) {
    const isAhead = spansOf(booking, [part]).every(({ departMs }) => departMs > now.getTime());
    if (part.cancelRequest || part.cancelRefusal || !isAhead || !closed.some((seller) => leansOn(part, seller)))
      continue;
    part.cancelRequest = {
      refundPence: Math.min(part.pricePence, part.paidPence - part.refundedPence),
      requestedAt: now.toISOString(),
      cause: 'unpaid',
    };
  }
}
