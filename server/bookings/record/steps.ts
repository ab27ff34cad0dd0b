import { isClosed } from '../../operators/protocol';
import type { LedgerEntry, Payment } from '../../storage/schema/payments';
import { isDisputed, isSecured } from '../money/ledger';
import { wantsPickupDetails } from './disclosures';
import {
  type BookingRecord,
  fellThrough,
  isPaid,
  type Part,
  type Purchase,
  purchaseUnderWay,
  refundDuePence,
  wasTrimmed,
} from './record';

// What is owed follows from the record alone, so any instance can take up a booking after any fault.

/** A call that is owed to an operator. */
export interface Step {
  kind: 'hold' | 'offer' | 'commit' | 'release' | 'cancel' | 'trim' | 'update_traveller' | 'erase_traveller';
  part: Part;
}

/** A call that is owed to a payment's gateway. */
export type MoneyStep = { payment: Payment } & (
  { kind: 'open' | 'capture' | 'release' } | { kind: 'move'; entry: LedgerEntry }
);

/** Hold all, secure all the money, ask the hosted firms, and commit all. Only then is the card charged. */
function stepsWhilePending({ parts, payments }: Purchase): Step[] {
  const stepsFor = (kind: Step['kind'], status: Part['status']): Step[] =>
    parts.filter((part) => part.status === status).map((part) => ({ kind, part }));
  const has = (status: Part['status']): boolean => parts.some((part) => part.status === status);

  if (has(null)) return stepsFor('hold', null);
  if (!payments.every(isSecured) || parts.some((part) => part.paidTo === 'operator' && !isPaid(part))) return [];
  if (has('held') || has('offered')) {
    // Pickups last, so that no driver is asked to meet a train that has been refused.
    const offers = stepsFor('offer', 'held');
    const ofTickets = offers.filter(({ part }) => !wantsPickupDetails(part));
    return ofTickets.length > 0 ? ofTickets : offers;
  }
  // One at a time and pickups last, so that a driver gets no phone number for a booking that then fails.
  // Among equals, those that may yet refuse go first.
  const turn = (part: Part): number => 2 * Number(wantsPickupDetails(part)) + Number(part.paidTo !== 'operator');
  const [part] = parts.filter(({ status }) => status !== 'committed').sort((a, b) => turn(a) - turn(b));
  return part ? [{ kind: 'commit', part }] : [];
}

/** A rescue has given up some legs of an order, which still has tickets for them. */
function needsTrimming(booking: BookingRecord, part: Part): boolean {
  const isKept = (id: string): boolean => part.legs.some(({ legId }) => legId === id);
  return wasTrimmed(booking, part) && part.tickets.some(({ legIds }) => !legIds.every(isKept));
}

function kindOwed(booking: BookingRecord, part: Part): Step['kind'] | null {
  const isRefundDue = part.paidTo === 'operator' && refundDuePence(booking, part) > 0;
  if (fellThrough(booking, part)) {
    if (!isClosed(part.status) || isRefundDue) return 'release';
  } else if (isClosed(part.status)) {
    if (isRefundDue) return part.cancelRequest ? 'cancel' : 'trim';
  } else {
    if (needsTrimming(booking, part)) return 'trim';
    if (part.cancelRequest) return 'cancel';
    if (booking.contact && !part.disclosures.at(-1)?.deliveredAt) return 'update_traveller';
    if (isRefundDue) return 'trim';
  }
  return null;
}

export function stepsOwed(booking: BookingRecord): Step[] {
  const purchase = purchaseUnderWay(booking);
  const settled = booking.parts.filter((part) => !purchase?.parts.includes(part));
  const steps = settled.flatMap((part) => {
    // Erasure waits only for the operator to know of the order, so that no late hold can undo it.
    const owesErasure = !booking.contact && part.status !== null && !part.erasedByOperator;
    const kinds = [kindOwed(booking, part), owesErasure ? ('erase_traveller' as const) : null];
    return kinds.flatMap((kind) => (kind ? { kind, part } : []));
  });
  return purchase ? [...stepsWhilePending(purchase), ...steps] : steps;
}

function moneyStepsOwed(booking: BookingRecord): MoneyStep[] {
  const isAgreed = purchaseUnderWay(booking)?.parts.every(({ status }) => status === 'committed');
  return booking.payments.flatMap((payment): MoneyStep[] => {
    const { status, entries } = payment;
    if (status === 'new') return [{ kind: 'open', payment }];
    if (status === 'released' || isDisputed(payment)) return [];
    if (status === 'captured') {
      return entries.filter((entry) => entry.status === 'owed').map((entry) => ({ kind: 'move', payment, entry }));
    }
    if (fellThrough(booking, payment)) return [{ kind: 'release', payment }];
    return status === 'authorised' && isAgreed ? [{ kind: 'capture', payment }] : [];
  });
}

export function allOwed(booking: BookingRecord): (Step | MoneyStep)[] {
  return [...stepsOwed(booking), ...moneyStepsOwed(booking)];
}

/** Equal for two steps that would send the same thing. */
export function stepKey(step: Step | MoneyStep): string {
  if ('part' in step)
    return `${step.kind} ${step.part.id} ${step.part.disclosures.at(-1)?.version} ${step.part.paidPence} ${step.part.legs.length}`;
  return `${step.kind} ${step.kind === 'move' ? step.entry.id : step.payment.id} ${step.payment.status}`;
}
