import { randomUUID } from 'node:crypto';

import type { Movement, PaymentState } from '../../payments/gateway';
import type { LedgerEntry, Payment } from '../../storage/schema/payments';
import { type BookingRecord, openParts, spansOf } from '../record/record';
import { addEntry } from './balancing';
import { type Account, accountsOf, entriesOf, keptPence, paymentOf, promisedPence, returningPence } from './ledger';

// How the gateway's word gets into the ledger. Two reads can overtake each other, so nothing final is ever undone.

/** A refund that was made can still fail, but none comes back from failure. */
const PROGRESS: LedgerEntry['status'][] = ['owed', 'pending', 'made', 'failed'];

function update(entry: LedgerEntry, { ref, status, reason }: Movement, now: Date): void {
  // An entry with no `ref` was given up, and has arrived after all. A dispute can be reopened.
  const isNews =
    entry.ref === null || entry.kind === 'chargeback' || PROGRESS.indexOf(status) > PROGRESS.indexOf(entry.status);
  if (!isNews || (entry.status === status && entry.ref === ref)) return;
  Object.assign(entry, { ref, status, reason, at: now.toISOString() });
}

function accountsIn(booking: BookingRecord, payment: Payment): Account[] {
  return accountsOf(booking).filter((account) => account.payment === payment);
}

/** The gateway knows nothing of parts. So its sum goes first to what was owed, and then to each part in turn. */
function spread(booking: BookingRecord, accounts: Account[], movement: Movement, now: Date): void {
  const { kind, ref, status, reason } = movement;
  let leftPence = movement.pence;
  const take = (mostPence: number): number => {
    const pence = Math.max(0, Math.min(leftPence, mostPence));
    leftPence -= pence;
    return pence;
  };
  const owed = accounts.map((account) => take(promisedPence(booking, account) - returningPence(account)));
  accounts.forEach((account, index) => {
    const extraPence = take(index === accounts.length - 1 ? Infinity : keptPence(booking, account));
    const pence = owed[index] + extraPence;
    // A refund by hand is a promise too, so it is chased if it fails.
    if (kind === 'refund' && extraPence > 0) {
      addEntry(account, { kind: 'credit', pence: extraPence, status: 'made', reason: 'refunded at the gateway' }, now);
    }
    if (pence > 0) addEntry(account, { kind, pence, ref, status, reason }, now);
  });
}

export function noteMovement(booking: BookingRecord, payment: Payment, movement: Movement, now: Date): void {
  const ordered = payment.entries.find(({ id }) => id === movement.entryId);
  const known = payment.entries.filter((entry) => entry.ref === movement.ref || (entry === ordered && !entry.ref));
  for (const entry of known) update(entry, movement, now);
  if (ordered && known.length === 0) {
    // One instruction was carried out twice. With both on record, the accounts are put right like any other gap.
    const { ref, status } = movement;
    payment.entries.push({ ...ordered, id: randomUUID(), ref, status, reason: 'made twice', at: now.toISOString() });
    return;
  }
  const isToTraveller = movement.kind === 'refund' || movement.kind === 'chargeback';
  if (known.length > 0 || !isToTraveller || movement.status === 'failed') return;
  spread(booking, accountsIn(booking, payment), movement, now);
}

/** A bank may charge back more than a part was due. If another's refund then bounces, that surplus has made it good. */
function shareOutSurplus(accounts: Account[], now: Date): void {
  const roomPence = (account: Account): number => account.chargedPence - returningPence(account);
  for (const from of accounts) {
    for (const lost of entriesOf(from, 'chargeback').filter(({ status }) => status === 'made')) {
      for (const to of accounts) {
        const pence = Math.min(lost.pence, -roomPence(from), roomPence(to));
        if (pence <= 0) continue;
        lost.pence -= pence;
        addEntry(to, { kind: 'chargeback', pence, ref: lost.ref, status: 'made', reason: lost.reason }, now);
      }
    }
  }
}

/** No ticket is unpaid, so a ride that is still to come goes with its fare. */
function cancelChargedBack(booking: BookingRecord, payment: Payment, now: Date): void {
  for (const account of accountsIn(booking, payment)) {
    const { part } = account;
    const isLost = payment.entries.some((e) => e.partId === part.id && e.kind === 'chargeback' && e.status === 'made');
    const isAhead = spansOf(booking, [part]).some(({ departMs }) => departMs > now.getTime());
    if (
      isLost &&
      isAhead &&
      keptPence(booking, account) === 0 &&
      openParts(booking).includes(part) &&
      !part.cancelRefusal
    ) {
      part.cancelRequest ??= { refundPence: 0, requestedAt: now.toISOString() };
    }
  }
}

/** `askedAt` is when the call began, which is as late as its answer can be trusted to be. */
export function notePayment(booking: BookingRecord, id: string, state: PaymentState, askedAt: Date, now: Date): void {
  const payment = paymentOf(booking, id);
  if (payment.status !== 'captured' && (state.status !== 'open' || payment.ref === null)) {
    Object.assign(payment, { status: state.status, ref: state.ref, pageUrl: state.pageUrl });
  }
  if (state.wasAuthorised) payment.authorisedAt ??= now.toISOString();
  if (state.status !== 'captured') return;

  for (const movement of state.movements) noteMovement(booking, payment, movement, now);
  if (!payment.readAt || askedAt > new Date(payment.readAt)) payment.readAt = askedAt.toISOString();
  shareOutSurplus(accountsIn(booking, payment), now);
  cancelChargedBack(booking, payment, now);
}
