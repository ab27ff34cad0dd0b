import { randomUUID } from 'node:crypto';

import { isClosed } from '../../operators/protocol';
import type { LedgerEntry, Payment } from '../../storage/schema/payments';
import { type BookingRecord, fellThrough, type Part, partOf, refundDuePence, wasTrimmed } from '../record/record';

// What the ledger says. Nothing here changes it.

/** One part's share of one captured payment, and all that has happened to it since. */
export interface Account {
  payment: Payment;
  part: Part;
  chargedPence: number;
}

export function sumOf<Item>(items: Item[], pence: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + pence(item), 0);
}

/** One payment for all of these parts that are paid to Forthway, or none if they cost nothing. */
export function paymentFor(
  parts: Pick<Part, 'id' | 'paidTo' | 'pricePence'>[],
  gateway: Payment['gateway'],
): Payment[] {
  const shares = parts
    .filter(({ paidTo, pricePence }) => paidTo === 'forthway' && pricePence > 0)
    .map(({ id: partId, pricePence: pence }) => ({ partId, pence }));
  const unopened = { status: 'new', ref: null, pageUrl: null, authorisedAt: null, readAt: null } as const;
  return shares.length > 0 ? [{ id: randomUUID(), gateway, ...unopened, shares, entries: [] }] : [];
}

export function totalOf(payment: Payment): number {
  return sumOf(payment.shares, ({ pence }) => pence);
}

export function paymentOf(booking: BookingRecord, paymentId: string): Payment {
  const payment = booking.payments.find(({ id }) => id === paymentId);
  if (!payment) throw new Error(`Booking ${booking.id} has no payment ${paymentId}.`);
  return payment;
}

export function isSecured({ status }: Payment): boolean {
  return status === 'authorised' || status === 'captured';
}

export function accountsOf(booking: BookingRecord, only?: Part): Account[] {
  return booking.payments
    .filter(({ status }) => status === 'captured')
    .flatMap((payment) =>
      payment.shares.map(({ partId, pence }) => ({ payment, part: partOf(booking, partId), chargedPence: pence })),
    )
    .filter(({ part }) => !only || part.id === only.id);
}

export function entriesOf({ payment, part }: Account, ...kinds: LedgerEntry['kind'][]): LedgerEntry[] {
  return payment.entries.filter(({ partId, kind }) => partId === part.id && kinds.includes(kind));
}

export function penceIn(entries: LedgerEntry[], ...statuses: LedgerEntry['status'][]): number {
  return sumOf(entries, ({ status, pence }) => (statuses.includes(status) ? pence : 0));
}

export function isDisputed({ entries }: Payment): boolean {
  return entries.some(({ kind, status }) => kind === 'chargeback' && status === 'pending');
}

/** What the traveller should have back in the end: all of a ride that is off, and else whatever was promised. */
export function promisedPence(booking: BookingRecord, account: Account): number {
  if (fellThrough(booking, account.part) || isClosed(account.part.status)) return account.chargedPence;
  return Math.min(account.chargedPence, penceIn(entriesOf(account, 'credit'), 'made'));
}

/** What the traveller has back now. */
export function returnedPence(account: Account): number {
  return penceIn(entriesOf(account, 'refund', 'chargeback'), 'made');
}

/** With what the gateway has accepted, and is still sending. */
export function returningPence(account: Account): number {
  return returnedPence(account) + penceIn(entriesOf(account, 'refund'), 'pending');
}

/** The operator's: whatever the traveller has paid, and neither has nor will have back. */
export function keptPence(booking: BookingRecord, account: Account): number {
  return Math.max(0, account.chargedPence - Math.max(promisedPence(booking, account), returningPence(account)));
}

export function transferredPence(account: Account): number {
  return penceIn(entriesOf(account, 'transfer'), 'made') - penceIn(entriesOf(account, 'reversal'), 'made');
}

/** Owed to the traveller, by Forthway or by an operator with its own checkout. */
export function refundOwedPence(booking: BookingRecord, part: Part): number {
  if (part.paidTo === 'operator') return refundDuePence(booking, part);
  const accounts = accountsOf(booking, part);
  return sumOf(accounts, (account) => Math.max(0, promisedPence(booking, account) - returnedPence(account)));
}

/** What could yet be given back for a hosted part. */
export function refundablePence(booking: BookingRecord, part: Part): number {
  return sumOf(accountsOf(booking, part), (account) => keptPence(booking, account));
}

/** The most that cancelling can bring. An operator's offer may include a trim's refund, which is owed already. */
export function mostRefundPence(booking: BookingRecord, part: Part): number {
  if (part.paidTo !== 'operator') return refundablePence(booking, part);
  return wasTrimmed(booking, part) ? part.pricePence : Infinity;
}
