import { addEntry } from '../bookings/money/balancing';
import {
  type Account,
  accountsOf,
  entriesOf,
  isDisputed,
  keptPence,
  promisedPence,
  returningPence,
  sumOf,
} from '../bookings/money/ledger';
import type { BookingRecord, Part } from '../bookings/record/record';
import { pounds } from '../pages/words';
import { SetupError } from '../setup-error';
import type { RefundRequest } from './requests';

function partsNamed({ parts }: BookingRecord, name = ''): Part[] {
  const named = parts.filter((part) =>
    `${part.operatorName} ${part.operatorId}`.toLowerCase().includes(name.toLowerCase()),
  );
  if (named.length > 0) return named;
  throw new SetupError(
    `No operator of this booking is called "${name}". It has ${parts.map((part) => part.operatorName).join(', ')}.`,
  );
}

/** Enters the refund, and says what was entered. It comes out of the operator's share. */
export function enterRefund(booking: BookingRecord, request: RefundRequest, now: Date): string {
  const parts = partsNamed(booking, request.operator);
  const accounts = accountsOf(booking).filter(({ part }) => parts.includes(part));
  if (accounts.length === 0) {
    const own = parts.find(({ paidTo, paidPence }) => paidTo === 'operator' && paidPence > 0);
    throw new SetupError(
      own
        ? `${own.operatorName} took that payment itself, so only it can refund.`
        : 'Forthway has taken no money for that.',
    );
  }
  if (accounts.some(({ payment }) => isDisputed(payment))) {
    throw new SetupError('The payment is in dispute, so nothing can be refunded. Answer the dispute in Stripe.');
  }

  const mostOf = (account: Account): number => {
    if (!request.paidAnotherWay) return keptPence(booking, account);
    const isBeingSent = entriesOf(account, 'refund').some(({ status }) => status === 'owed');
    return isBeingSent ? 0 : Math.max(0, promisedPence(booking, account) - returningPence(account));
  };
  const open = accounts.filter((account) => mostOf(account) > 0);
  const mostPence = sumOf(open, mostOf);
  const pence = request.pence ?? mostPence;
  if (mostPence === 0)
    throw new SetupError(
      request.paidAnotherWay
        ? 'No refund of this booking has failed and is waiting.'
        : 'It is all refunded already, or on its way.',
    );
  if (pence > mostPence) throw new SetupError(`The most that is left is ${pounds(mostPence)}.`);
  if (pence < mostPence && new Set(open.map(({ part }) => part)).size > 1) {
    throw new SetupError(
      `Say whose fare it comes from, with --operator: ${open.map(({ part }) => part.operatorName).join(' or ')}.`,
    );
  }

  const [kind, reason] = request.paidAnotherWay
    ? (['refund', 'paid another way'] as const)
    : (['credit', 'by staff'] as const);
  let leftPence = pence;
  for (const account of open) {
    const share = Math.min(leftPence, mostOf(account));
    if (share > 0) addEntry(account, { kind, reason, pence: share, status: 'made' }, now);
    leftPence -= share;
  }
  return request.paidAnotherWay
    ? `recorded ${pounds(pence)} as paid another way`
    : `asked for a refund of ${pounds(pence)}`;
}
