import { isClosed } from '../../operators/protocol';
import { wantsPickupDetails } from './disclosures';
import { type BookingRecord, fellThrough, type Part, refundDuePence } from './record';
import { isPaid } from './states';

/** A call that is owed to an operator. */
export interface Step {
  kind: 'hold' | 'commit' | 'release' | 'cancel' | 'update_traveller' | 'erase_traveller';
  part: Part;
}

function stepsWhilePending({ parts }: BookingRecord): Step[] {
  if (!parts.every(isPaid)) return parts.filter((part) => part.status === null).map((part) => ({ kind: 'hold', part }));
  // One at a time and pickups last, so that a driver gets no phone number for a booking that then fails.
  const uncommitted = parts.filter((part) => part.status === 'paid');
  const part = uncommitted.find((candidate) => !wantsPickupDetails(candidate)) ?? uncommitted[0];
  return [{ kind: 'commit', part }];
}

function kindOwed(booking: BookingRecord, part: Part): Step['kind'] | null {
  const isRefundDue = refundDuePence(booking, part) > 0;
  if (fellThrough(booking)) {
    if (!isClosed(part.status) || isRefundDue) return 'release';
  } else if (isClosed(part.status)) {
    if (isRefundDue) return 'cancel';
  } else {
    if (part.cancelRequest) return 'cancel';
    if (booking.contact && !part.disclosures.at(-1)?.deliveredAt) return 'update_traveller';
  }
  return null;
}

/** What is owed follows from the record alone, so any instance can take up a booking after any fault. */
export function stepsOwed(booking: BookingRecord): Step[] {
  if (booking.status === 'pending') return stepsWhilePending(booking);
  return booking.parts.flatMap((part) => {
    // Erasure waits only for the operator to know of the order, so that no late hold can undo it.
    const owesErasure = !booking.contact && part.status !== null && !part.erasedByOperator;
    const kinds = [kindOwed(booking, part), owesErasure ? ('erase_traveller' as const) : null];
    return kinds.flatMap((kind) => (kind ? { kind, part } : []));
  });
}

/** Equal for two steps that would send the same thing. */
export function stepKey({ kind, part }: Step): string {
  return `${kind} ${part.id} ${part.disclosures.at(-1)?.version} ${part.paidPence}`;
}
