import { isClosed } from '../operators/protocol';
import { wantsPickupDetails } from './sendings';
import { type BookingRecord, fellThrough, type Part } from './record';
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
  if (fellThrough(booking)) {
    if (!isClosed(part.status) || part.refundedPence < part.paidPence) return 'release';
  } else if (part.status === 'committed') {
    if (part.cancelRequest) return 'cancel';
    if (booking.contact && !part.sendings.at(-1)?.deliveredAt) return 'update_traveller';
  }
  return !booking.contact && !part.erasedByOperator ? 'erase_traveller' : null;
}

/** What is owed follows from the record alone, so any instance can take up a booking after any fault. */
export function stepsOwed(booking: BookingRecord): Step[] {
  if (booking.status === 'pending') return stepsWhilePending(booking);
  return booking.parts.flatMap((part) => {
    const kind = kindOwed(booking, part);
    return kind ? [{ kind, part }] : [];
  });
}

/** Equal for two steps that would send the same thing. */
export function stepKey({ kind, part }: Step): string {
  return `${kind} ${part.id} ${part.sendings.at(-1)?.version} ${part.paidPence}`;
}
